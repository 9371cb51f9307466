"""Reads recorded stock movements."""

from uuid import UUID

from sqlalchemy import BigInteger, Connection, RowMapping, cast, select
from sqlalchemy.orm import aliased

from kaadi.accounts.locking import wait_for_account_writes
from kaadi.agents.schemas import MovementPage, MovementQuery, MovementResponse
from kaadi.agents.serial_ranges import build_serial_ranges
from kaadi.api.pagination import fetch_page
from kaadi.auth.sessions import SessionUser
from kaadi.cards.serials import get_sequence_number
from kaadi.db.models.agents import StockMovement
from kaadi.db.models.cards import ScratchCard
from kaadi.db.models.users import Role, User
from kaadi.runtime import open_connection

_agent = aliased(User)
_super_agent = aliased(User)
_SELECT_MOVEMENTS = (
    select(
        StockMovement,
        _agent.full_name.label("agent_name"),
        _super_agent.full_name.label("super_agent_name"),
    )
    .outerjoin(_agent, _agent.id == StockMovement.agent_id)
    .join(_super_agent, _super_agent.id == StockMovement.super_agent_id)
)


def read_movement_by_reference(connection: Connection, reference: UUID) -> MovementResponse:
    statement = _SELECT_MOVEMENTS.where(StockMovement.reference == reference)
    return _build_movement(connection.execute(statement).mappings().one())


def list_movements(user: SessionUser, query: MovementQuery) -> MovementPage:
    """List the movements to which `user` was a party, newest first."""
    party_id = StockMovement.agent_id if user.role is Role.AGENT else StockMovement.super_agent_id
    statement = _SELECT_MOVEMENTS.where(party_id == user.id)
    if query.agent_id is not None:
        statement = statement.where(StockMovement.agent_id == query.agent_id)
    with open_connection() as connection:
        if query.reference is not None:
            wait_for_account_writes(connection, user.id)
            statement = statement.where(StockMovement.reference == query.reference)
        page = fetch_page(connection, statement, query, StockMovement.created_at, StockMovement.id)
    items = [_build_movement(row) for row in page.rows]
    return MovementPage(items=items, next_cursor=page.next_cursor)


def list_card_movements(connection: Connection, serial: str) -> list[MovementResponse]:
    """List the movements that included the card, oldest first."""
    sequence_number = cast(get_sequence_number(serial), BigInteger)
    statement = (
        _SELECT_MOVEMENTS.join(
            ScratchCard, ScratchCard.super_agent_id == StockMovement.super_agent_id
        )
        .where(
            ScratchCard.serial == serial, StockMovement.sequence_numbers.contains(sequence_number)
        )
        .order_by(StockMovement.created_at)
    )
    return [_build_movement(row) for row in connection.execute(statement).mappings()]


def _build_movement(row: RowMapping) -> MovementResponse:
    serial_ranges = build_serial_ranges(row["sequence_numbers"])
    return MovementResponse.model_validate({**row, "serial_ranges": serial_ranges})
