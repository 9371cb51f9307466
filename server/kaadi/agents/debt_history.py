"""Records and lists the history of debts. Record an event after its ledger entries are posted."""

from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Connection,
    SQLColumnExpression,
    bindparam,
    case,
    func,
    insert,
    select,
    update,
)

from kaadi.agents.credit import read_seller
from kaadi.agents.debt_schemas import DebtEventPage, DebtEventResponse, DebtHistoryQuery, DebtScope
from kaadi.api.fields import MAX_JSON_INTEGER
from kaadi.api.pagination import decode_cursor, encode_cursor
from kaadi.auth.sessions import SessionUser
from kaadi.clock import get_current_time, get_day_start, to_lagos_date
from kaadi.db.models.agents import DebtEvent, DebtEventKind
from kaadi.db.models.ledger import Debt
from kaadi.db.models.users import Role, User
from kaadi.runtime import open_connection
from kaadi.transactions.scopes import check_agent_visible

REMITTANCE_REVERSAL_WINDOW = timedelta(hours=24)

_CURSOR_ADAPTER: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, le=MAX_JSON_INTEGER)])

_IS_AGENT_DEBT = Debt.debtor_id != Debt.super_agent_id
IS_UNREVERSED_REMITTANCE = (DebtEvent.kind == DebtEventKind.REMITTANCE) & DebtEvent.reversed_at.is_(
    None
)
_reversible_until = case(
    (_IS_AGENT_DEBT & IS_UNREVERSED_REMITTANCE, DebtEvent.created_at + REMITTANCE_REVERSAL_WINDOW)
)
SELECT_DEBT_EVENTS = (
    select(
        DebtEvent,
        User.id.label("agent_id"),
        User.full_name.label("agent_name"),
        _reversible_until.label("reversible_until"),
    )
    .join(Debt, Debt.id == DebtEvent.debt_id)
    .outerjoin(User, (User.id == Debt.debtor_id) & _IS_AGENT_DEBT)
)

_latest_event_id = (
    select(DebtEvent.id)
    .where(DebtEvent.debt_id == bindparam("sold_debt_id"))
    .order_by(DebtEvent.sequence_number.desc())
    .limit(1)
    .scalar_subquery()
)
_EXTEND_LATEST_SALES = (
    update(DebtEvent)
    .where(
        DebtEvent.id == _latest_event_id,
        DebtEvent.kind == DebtEventKind.SALES,
        DebtEvent.created_at >= bindparam("day_start"),
    )
    .values(
        card_count=DebtEvent.card_count + 1,
        amount_kobo=DebtEvent.amount_kobo + bindparam("value_kobo"),
        balance_after_kobo=DebtEvent.balance_after_kobo + bindparam("value_kobo"),
    )
)


def record_debt_event(
    connection: Connection,
    debt_id: UUID,
    kind: DebtEventKind,
    amount_kobo: int,
    **column_values: object,
) -> None:
    debt = connection.execute(select(Debt).where(Debt.id == debt_id)).one()
    event = {
        "debt_id": debt_id,
        "super_agent_id": debt.super_agent_id,
        "kind": kind,
        "amount_kobo": amount_kobo,
        "balance_after_kobo": debt.balance_kobo,
        "created_at": get_current_time(),
    }
    connection.execute(insert(DebtEvent), event | column_values)


def record_sale_event(
    connection: Connection, debt_id: UUID, value_kobo: int, sold_at: datetime
) -> None:
    """Add the sale to the debt's latest event if that holds the same day's sales."""
    day_start = get_day_start(to_lagos_date(sold_at))
    parameters = {"sold_debt_id": debt_id, "value_kobo": value_kobo, "day_start": day_start}
    if connection.execute(_EXTEND_LATEST_SALES, parameters).rowcount == 0:
        record_debt_event(
            connection, debt_id, DebtEventKind.SALES, value_kobo, card_count=1, created_at=sold_at
        )


def select_last_remittance_time(debt_id: SQLColumnExpression[UUID]) -> ColumnElement[datetime]:
    return (
        select(func.max(DebtEvent.created_at))
        .where(DebtEvent.debt_id == debt_id, IS_UNREVERSED_REMITTANCE)
        .label("last_remittance_at")
    )


def list_debt_events(user: SessionUser, query: DebtHistoryQuery) -> DebtEventPage:
    statement = SELECT_DEBT_EVENTS.order_by(DebtEvent.sequence_number.desc()).limit(query.limit + 1)
    if query.cursor is not None:
        last_number = decode_cursor(_CURSOR_ADAPTER, query.cursor)
        statement = statement.where(DebtEvent.sequence_number < last_number)
    with open_connection() as connection:
        rows = connection.execute(statement.where(_match_scope(connection, user, query))).all()
    page_rows = rows[: query.limit]
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = encode_cursor(_CURSOR_ADAPTER, page_rows[-1].sequence_number)
    items = [DebtEventResponse(**row._asdict()) for row in page_rows]
    return DebtEventPage(items=items, next_cursor=next_cursor)


def _match_scope(
    connection: Connection, user: SessionUser, query: DebtHistoryQuery
) -> ColumnElement[bool]:
    if query.agent_id is not None:
        check_agent_visible(connection, user, query.agent_id)
    if user.role is Role.AGENT:
        return _match_debt(user.id, read_seller(connection, user.id).super_agent_id)
    if query.agent_id is None and query.scope is DebtScope.AGENTS:
        return (DebtEvent.super_agent_id == user.id) & _IS_AGENT_DEBT
    return _match_debt(query.agent_id or user.id, user.id)


def _match_debt(debtor_id: UUID, super_agent_id: UUID) -> ColumnElement[bool]:
    # As a subquery, the ID lets PostgreSQL read the debt's index in order and stop at the limit.
    debt_id = select(Debt.id).where(
        Debt.debtor_id == debtor_id, Debt.super_agent_id == super_agent_id
    )
    return DebtEvent.debt_id == debt_id.correlate(None).scalar_subquery()
