"""The unsold cards that an agent holds, or the unallocated cards of a super agent."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Connection,
    Integer,
    Select,
    SQLColumnExpression,
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import INT8MULTIRANGE

from kaadi.accounts.locking import Account
from kaadi.agents.schemas import StockItem, StockLevel, StockResponse
from kaadi.agents.serial_ranges import build_serial_ranges
from kaadi.db.models.cards import CardStatus, ScratchCard, StockHolding
from kaadi.runtime import open_connection

_range = func.unnest(StockHolding.sequence_numbers).column_valued(joins_implicitly=True)
_card_count = func.coalesce(func.sum(func.upper(_range) - func.lower(_range)), 0).cast(Integer)
_SELECT_COUNT = select(_card_count.label("card_count")).select_from(StockHolding)
_SELECT_LEVELS = (
    _SELECT_COUNT.add_columns(StockHolding.denomination_kobo)
    .where(StockHolding.holder_id == bindparam("holder_id"))
    .group_by(StockHolding.denomination_kobo)
    .order_by(StockHolding.denomination_kobo)
)
_SELECT_ITEMS = _SELECT_LEVELS.add_columns(
    func.range_agg(_range, type_=INT8MULTIRANGE).label("sequence_numbers")
)


def match_agent_stock(agent_id: UUID) -> ColumnElement[bool]:
    return (ScratchCard.agent_id == agent_id) & _match_status(CardStatus.ALLOCATED)


def match_unallocated_stock(super_agent_id: UUID) -> ColumnElement[bool]:
    return (ScratchCard.super_agent_id == super_agent_id) & _match_status(CardStatus.ISSUED)


def select_stock_count(holder_id: UUID | SQLColumnExpression[UUID]) -> Select[int]:
    return _SELECT_COUNT.where(StockHolding.holder_id == holder_id)


def count_stock(connection: Connection, account: Account) -> int:
    return connection.execute(select_stock_count(account.user_id)).scalar_one()


def list_stock_levels(connection: Connection, holder_id: UUID) -> list[StockLevel]:
    rows = connection.execute(_SELECT_LEVELS, {"holder_id": holder_id}).mappings()
    return [StockLevel.model_validate(row) for row in rows]


def list_stock_items(connection: Connection, holder_id: UUID) -> list[StockItem]:
    rows = connection.execute(_SELECT_ITEMS, {"holder_id": holder_id})
    return [
        StockItem(**row._asdict(), serial_ranges=build_serial_ranges(row.sequence_numbers))
        for row in rows
    ]


def read_own_stock(user_id: UUID) -> StockResponse:
    with open_connection() as connection:
        return StockResponse(items=list_stock_items(connection, user_id))


def _match_status(status: CardStatus) -> ColumnElement[bool]:
    # The generic plan of a prepared statement cannot use a partial index if status is a parameter.
    return ScratchCard.status == literal_column(f"'{status}'")
