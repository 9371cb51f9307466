"""The agents of a super agent, each with stock and today's sales."""

import re
from datetime import date
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Connection,
    FromClause,
    RowMapping,
    bindparam,
    func,
    literal,
    select,
    tuple_,
)

from kaadi.agents.daily_sales import SOLD_AMOUNT_KOBO, SOLD_CARD_COUNT
from kaadi.agents.membership import build_agent_not_found_error
from kaadi.agents.schemas import (
    AgentDetailResponse,
    AgentPage,
    AgentQuery,
    AgentSummary,
    SalesTotal,
    StockCount,
)
from kaadi.agents.stock import list_stock_items, match_agent_stock
from kaadi.api.fields import MAX_JSON_INTEGER
from kaadi.api.pagination import decode_cursor, encode_cursor
from kaadi.clock import get_lagos_today
from kaadi.db.models.agents import DailySale
from kaadi.db.models.users import User
from kaadi.db.models.wallets import Wallet, WalletStatus
from kaadi.runtime import open_connection
from kaadi.transactions.search import fold_text, match_words

_CURSOR_ADAPTER: TypeAdapter[tuple[int, UUID]] = TypeAdapter(
    tuple[Annotated[int, Field(ge=0, le=MAX_JSON_INTEGER)], UUID]
)
_PHONE_SEARCH = re.compile(r"[\W\d]*\d[\W\d]*")
# Without a plus sign, 234 is the calling code only before a complete number.
_CALLING_CODE = re.compile(r"^\+2340?|^2340?(?=\d{10})")

_IS_GROUP_MEMBER = User.super_agent_id == bindparam("super_agent_id")
_COUNT_AGENTS = select(func.count()).where(_IS_GROUP_MEMBER)

_sales = (
    select(DailySale.agent_id, SOLD_CARD_COUNT, SOLD_AMOUNT_KOBO)
    .where(
        DailySale.super_agent_id == bindparam("super_agent_id"),
        DailySale.sale_date == bindparam("today"),
    )
    .group_by(DailySale.agent_id)
    .subquery("sales")
)
_agents = (
    select(
        User.id,
        User.phone,
        User.full_name.label("name"),
        func.coalesce(_sales.c.card_count, 0).label("sold_count"),
        func.coalesce(_sales.c.amount_kobo, 0).label("sold_kobo"),
    )
    .outerjoin(_sales, _sales.c.agent_id == User.id)
    .where(_IS_GROUP_MEMBER)
    .cte("agents")
)


def count_agents(connection: Connection, super_agent_id: UUID) -> int:
    return connection.execute(_COUNT_AGENTS, {"super_agent_id": super_agent_id}).scalar_one()


def list_agents(super_agent_id: UUID, query: AgentQuery) -> AgentPage:
    conditions = []
    if query.search:
        conditions.append(_match_search(query.search))
    if query.cursor is not None:
        conditions.append(_match_after_cursor(query.cursor))
    with open_connection() as connection:
        agents = _fetch_agents(connection, super_agent_id, conditions, query.limit + 1)
    items = agents[: query.limit]
    next_cursor = _build_cursor(items[-1]) if len(agents) > query.limit else None
    return AgentPage(items=items, next_cursor=next_cursor)


def read_agent(super_agent_id: UUID, agent_id: UUID) -> AgentDetailResponse:
    with open_connection() as connection:
        agents = _fetch_agents(connection, super_agent_id, [_agents.c.id == agent_id], limit=1)
        if not agents:
            raise build_agent_not_found_error(agent_id)
        stock_items = list_stock_items(connection, match_agent_stock(agent_id))
    return AgentDetailResponse(**vars(agents[0]), stock_items=stock_items)


def _fetch_agents(
    connection: Connection, super_agent_id: UUID, conditions: list[ColumnElement[bool]], limit: int
) -> list[AgentSummary]:
    """Run one statement, which counts the cards of the returned agents only."""
    page = (
        select(_agents).where(*conditions).order_by(*_list_sort_keys(_agents)).limit(limit)
    ).subquery("page")
    stock_count = select(func.count()).where(match_agent_stock(page.c.id)).label("stock_count")
    wallet_status = select(Wallet.status).where(Wallet.user_id == page.c.id).label("wallet_status")
    statement = select(page, stock_count, wallet_status).order_by(*_list_sort_keys(page))
    today = get_lagos_today()
    rows = connection.execute(statement, {"super_agent_id": super_agent_id, "today": today})
    return [_build_summary(row, today) for row in rows.mappings()]


def _build_summary(row: RowMapping, today: date) -> AgentSummary:
    return AgentSummary(
        id=row["id"],
        name=row["name"],
        phone=row["phone"],
        is_frozen=row["wallet_status"] is WalletStatus.FROZEN,
        stock=StockCount(card_count=row["stock_count"]),
        sales_today=SalesTotal(
            sale_date=today, card_count=row["sold_count"], amount_kobo=row["sold_kobo"]
        ),
    )


def _list_sort_keys(agents: FromClause) -> list[ColumnElement[Any]]:  # Any: the key types differ.
    return [-agents.c.sold_kobo, fold_text(agents.c.name), agents.c.id]


def _build_cursor(agent: AgentSummary) -> str:
    return encode_cursor(_CURSOR_ADAPTER, (agent.sales_today.amount_kobo, agent.id))


def _match_after_cursor(cursor: str) -> ColumnElement[bool]:
    # The cursor holds the agent's sales when the page was read, so a later sale repeats no row.
    sold_kobo, agent_id = decode_cursor(_CURSOR_ADAPTER, cursor)
    last_agent = _agents.alias("last_agent")
    last_name = select(last_agent.c.name).where(last_agent.c.id == agent_id).scalar_subquery()
    last_keys = (literal(-sold_kobo, BigInteger), fold_text(last_name), literal(agent_id))
    return tuple_(*_list_sort_keys(_agents)) > tuple_(*last_keys)


def _match_search(search: str) -> ColumnElement[bool]:
    if _PHONE_SEARCH.fullmatch(search):
        digits = _CALLING_CODE.sub("0", re.sub(r"[^\d+]", "", search))
        return func.strpos(func.replace(_agents.c.phone, "+234", "0"), digits) > 0
    return match_words(_agents.c.name, search)
