"""The agents of a super agent, each with stock, debt and today's sales.

Sales reorder the list between pages. So every page is sorted as the list was at the group's latest
ledger entry when the first page was read, which lists each agent exactly once.
"""

from datetime import date, timedelta
from functools import lru_cache
from typing import Annotated, Any, NamedTuple
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import (
    CTE,
    BigInteger,
    ColumnElement,
    Connection,
    Date,
    Executable,
    FromClause,
    RowMapping,
    and_,
    bindparam,
    case,
    func,
    literal,
    literal_column,
    select,
    tuple_,
)

from kaadi.agents.credit import SELECT_DEBTORS
from kaadi.agents.daily_sales import SOLD_AMOUNT_KOBO, SOLD_CARD_COUNT
from kaadi.agents.debt_history import select_last_remittance_time
from kaadi.agents.membership import build_agent_not_found_error
from kaadi.agents.schemas import (
    AgentDetailResponse,
    AgentPage,
    AgentQuery,
    AgentSort,
    AgentSummary,
    SalesTotal,
    StockCount,
)
from kaadi.agents.stock import list_stock_items, select_stock_count
from kaadi.api.fields import MAX_JSON_INTEGER
from kaadi.api.pagination import decode_cursor, encode_cursor
from kaadi.clock import get_day_start, get_lagos_today
from kaadi.db.models.agents import DailySale, Outlet
from kaadi.db.models.ledger import Debt, LedgerEntry, LedgerPosting
from kaadi.db.models.transactions import Transaction
from kaadi.db.models.users import User
from kaadi.db.models.wallets import Wallet, WalletStatus
from kaadi.db.text_search import match_search
from kaadi.ledger.accounts import NET_DEBIT_KOBO, sum_kobo
from kaadi.runtime import open_connection
from kaadi.transactions.schemas import LagosDate

_JsonInteger = Annotated[int, Field(ge=-MAX_JSON_INTEGER, le=MAX_JSON_INTEGER)]


class _Cursor(NamedTuple):
    entry_number: _JsonInteger
    sale_date: LagosDate
    sort_kobo: _JsonInteger
    agent_id: UUID


_CURSOR_ADAPTER = TypeAdapter(_Cursor)

_IS_GROUP_MEMBER = User.super_agent_id == bindparam("super_agent_id")
_COUNT_AGENTS = select(func.count()).where(_IS_GROUP_MEMBER)

# A group's entries commit in the order of their numbers, under the super agent's account lock.
_LATEST_ENTRY_NUMBER = (
    select(func.coalesce(func.max(Debt.last_entry_number), 0))
    .where(Debt.super_agent_id == bindparam("super_agent_id"))
    .scalar_subquery()
)

_IS_SALE_OF_DAY = and_(
    DailySale.super_agent_id == bindparam("super_agent_id"),
    # The subquery hides the date from the planner, whose statistics underestimate today's sales.
    DailySale.sale_date == select(bindparam("sale_date", type_=Date)).scalar_subquery(),
)
_is_agent_sale = _IS_SALE_OF_DAY & (DailySale.agent_id == User.id)
_SELECT_SUMMARIES = SELECT_DEBTORS.add_columns(
    select(SOLD_CARD_COUNT).where(_is_agent_sale).label("sold_count"),
    select(SOLD_AMOUNT_KOBO).where(_is_agent_sale).label("sold_kobo"),
    select_stock_count(User.id).label("stock_count"),
    select(Wallet.status).where(Wallet.user_id == User.id).label("wallet_status"),
)

_sales = (
    select(DailySale.agent_id, SOLD_AMOUNT_KOBO)
    .where(_IS_SALE_OF_DAY)
    .group_by(DailySale.agent_id)
    .subquery("sales")
)
# Reads every agent, so it has only the sort keys. PostgreSQL skips a join that no key uses.
_SELECT_MEMBERS = (
    SELECT_DEBTORS.with_only_columns(User.id, User.search_text)
    .outerjoin(_sales, _sales.c.agent_id == User.id)
    .where(_IS_GROUP_MEMBER)
)

_later_debt_change = select(sum_kobo(NET_DEBIT_KOBO)).where(
    LedgerEntry.debt_id == Debt.id,
    LedgerEntry.sequence_number > bindparam("entry_number"),
)
_later_sales_change = (
    _later_debt_change.join_from(LedgerEntry, LedgerPosting)
    .join(Transaction, Transaction.id == LedgerPosting.source_id)
    .where(
        Transaction.created_at >= bindparam("day_start"),
        Transaction.created_at < bindparam("day_end"),
    )
)
_CURRENT_KOBO = {
    AgentSort.SALES: func.coalesce(_sales.c.amount_kobo, 0),
    AgentSort.DEBT: SELECT_DEBTORS.selected_columns.debt_kobo,
}
_LATER_CHANGE_KOBO = {
    AgentSort.SALES: _later_sales_change.scalar_subquery(),
    AgentSort.DEBT: _later_debt_change.scalar_subquery(),
}


def count_agents(connection: Connection, super_agent_id: UUID) -> int:
    return connection.execute(_COUNT_AGENTS, {"super_agent_id": super_agent_id}).scalar_one()


def list_agents(super_agent_id: UUID, query: AgentQuery) -> AgentPage:
    cursor = decode_cursor(_CURSOR_ADAPTER, query.cursor) if query.cursor else None
    sale_date = cursor.sale_date if cursor else get_lagos_today()
    statement = _build_page_statement(query.sort, query.search, cursor, query.limit + 1)
    parameters = {
        "super_agent_id": super_agent_id,
        "entry_number": cursor.entry_number if cursor else None,
        "sale_date": sale_date,
        "day_start": get_day_start(sale_date),
        "day_end": get_day_start(sale_date + timedelta(days=1)),
    }
    with open_connection() as connection:
        rows = connection.execute(statement, parameters).mappings().all()

    next_cursor = None
    if len(rows) > query.limit:
        last_row = rows[query.limit - 1]
        last_key = _Cursor(
            last_row["entry_number"], sale_date, last_row["sort_kobo"], last_row["id"]
        )
        next_cursor = encode_cursor(_CURSOR_ADAPTER, last_key)
    items = [_build_summary(row, sale_date) for row in rows[: query.limit]]
    return AgentPage(items=items, next_cursor=next_cursor)


def read_agent(super_agent_id: UUID, agent_id: UUID) -> AgentDetailResponse:
    summary = _SELECT_SUMMARIES.where(_IS_GROUP_MEMBER, User.id == agent_id)
    statement = summary.add_columns(select_last_remittance_time(Debt.id))
    outlet = select(Outlet.name, Outlet.town).where(Outlet.agent_id == agent_id)
    today = get_lagos_today()
    with open_connection() as connection:
        parameters = {"super_agent_id": super_agent_id, "sale_date": today}
        row = connection.execute(statement, parameters).mappings().first()
        if row is None:
            raise build_agent_not_found_error(agent_id)
        return AgentDetailResponse(
            **vars(_build_summary(row, today)),
            credit_limit_kobo=row["credit_limit_kobo"],
            last_remittance_at=row["last_remittance_at"],
            outlet=connection.execute(outlet).mappings().first(),
            stock_items=list_stock_items(connection, agent_id),
        )


@lru_cache
def _build_page_statement(
    sort: AgentSort, search: str, cursor: _Cursor | None, limit: int
) -> Executable:
    """Cached, because building the statement takes as long as running it."""
    sort_kobo = _build_earlier_sort_value(sort) if cursor else _CURRENT_KOBO[sort]
    entry_number = literal(cursor.entry_number, BigInteger) if cursor else _LATEST_ENTRY_NUMBER
    agents = _SELECT_MEMBERS.add_columns(sort_kobo.label("sort_kobo")).cte("agents")
    # With limit as a parameter, PostgreSQL overestimates the generic plan and plans every time.
    matches = select(agents).order_by(*_list_sort_keys(agents)).limit(literal_column(str(limit)))
    if search:
        matches = matches.where(match_search(agents.c.search_text, search))
    if cursor is not None:
        matches = matches.where(_match_after_cursor(agents, cursor))
    page = matches.subquery("page")
    summaries = _SELECT_SUMMARIES.join(page, page.c.id == User.id).add_columns(
        page.c.sort_kobo, entry_number.label("entry_number")
    )
    return summaries.order_by(*_list_sort_keys(page))


def _build_earlier_sort_value(sort: AgentSort) -> ColumnElement[int]:
    """Return the value by which an agent was sorted at the entry `entry_number`."""
    has_changed = Debt.last_entry_number > bindparam("entry_number")
    return _CURRENT_KOBO[sort] - case((has_changed, _LATER_CHANGE_KOBO[sort]), else_=0)


def _build_summary(row: RowMapping, sale_date: date) -> AgentSummary:
    return AgentSummary(
        id=row["id"],
        name=row["full_name"],
        phone=row["phone"],
        is_frozen=row["wallet_status"] is WalletStatus.FROZEN,
        is_suspended=row["is_suspended"],
        debt_kobo=row["debt_kobo"],
        stock=StockCount(card_count=row["stock_count"]),
        sales_today=SalesTotal(
            sale_date=sale_date, card_count=row["sold_count"], amount_kobo=row["sold_kobo"]
        ),
    )


def _list_sort_keys(agents: FromClause) -> list[ColumnElement[Any]]:  # Any: the key types differ.
    return [-agents.c.sort_kobo, agents.c.search_text, agents.c.id]


def _match_after_cursor(agents: CTE, cursor: _Cursor) -> ColumnElement[bool]:
    last_agent = agents.alias("last_agent")
    last_text = select(last_agent.c.search_text).where(last_agent.c.id == cursor.agent_id)
    return tuple_(*_list_sort_keys(agents)) > tuple_(
        literal(-cursor.sort_kobo, BigInteger),
        last_text.scalar_subquery(),
        literal(cursor.agent_id),
    )
