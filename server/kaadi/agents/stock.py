"""The unsold cards that an agent or a super agent holds."""

from uuid import UUID

from sqlalchemy import ColumnElement, Connection, SQLColumnExpression, func, literal_column, select

from kaadi.accounts.locking import Account
from kaadi.agents.schemas import StockItem, StockLevel, StockResponse
from kaadi.agents.serial_ranges import aggregate_serials, build_serial_ranges
from kaadi.auth.sessions import SessionUser
from kaadi.db.models.cards import CardStatus, ScratchCard
from kaadi.db.models.users import Role
from kaadi.runtime import open_connection

_SELECT_LEVELS = (
    select(ScratchCard.value_kobo.label("denomination_kobo"), func.count().label("card_count"))
    .group_by(ScratchCard.value_kobo)
    .order_by(ScratchCard.value_kobo)
)
_SELECT_ITEMS = _SELECT_LEVELS.add_columns(
    aggregate_serials(ScratchCard.serial).label("sequence_numbers")
)


def match_agent_stock(agent_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return (ScratchCard.agent_id == agent_id) & _match_status(CardStatus.ALLOCATED)


def match_unallocated_stock(super_agent_id: UUID) -> ColumnElement[bool]:
    return (ScratchCard.super_agent_id == super_agent_id) & _match_status(CardStatus.ISSUED)


def match_own_stock(role: Role, user_id: UUID) -> ColumnElement[bool]:
    """Match a super agent's unallocated cards, or an agent's unsold cards."""
    if role is Role.SUPER_AGENT:
        return match_unallocated_stock(user_id)
    return match_agent_stock(user_id)


def count_stock(connection: Connection, account: Account) -> int:
    statement = select(func.count()).where(match_own_stock(account.role, account.user_id))
    return connection.execute(statement).scalar_one()


def list_stock_levels(connection: Connection, condition: ColumnElement[bool]) -> list[StockLevel]:
    rows = connection.execute(_SELECT_LEVELS.where(condition)).mappings()
    return [StockLevel.model_validate(row) for row in rows]


def list_stock_items(connection: Connection, condition: ColumnElement[bool]) -> list[StockItem]:
    rows = connection.execute(_SELECT_ITEMS.where(condition))
    return [
        StockItem(**row._asdict(), serial_ranges=build_serial_ranges(row.sequence_numbers))
        for row in rows
    ]


def read_own_stock(user: SessionUser) -> StockResponse:
    condition = match_own_stock(user.role, user.id)
    with open_connection() as connection:
        return StockResponse(items=list_stock_items(connection, condition))


def _match_status(status: CardStatus) -> ColumnElement[bool]:
    # The generic plan of a prepared statement cannot use a partial index if status is a parameter.
    return ScratchCard.status == literal_column(f"'{status}'")
