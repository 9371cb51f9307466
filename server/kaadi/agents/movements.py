"""Allocates cards to an agent, recalls them, and voids those that are reported as lost."""

from uuid import UUID

from sqlalchemy import CTE, Connection, Select, insert, select, update

from kaadi.accounts.locking import Account, lock_accounts
from kaadi.agents.membership import check_active_role, require_managed_agent
from kaadi.agents.movement_history import read_movement_by_reference
from kaadi.agents.schemas import (
    CardSelection,
    LossRequest,
    MovementPreviewResponse,
    MovementRequest,
    MovementResponse,
)
from kaadi.agents.serial_ranges import SerialRange, build_serial_ranges, list_bounds
from kaadi.agents.stock import match_agent_stock, match_unallocated_stock
from kaadi.auth.transaction_pin import verify_transaction_pin
from kaadi.cards.serials import check_serial
from kaadi.clock import get_current_time
from kaadi.db.models.agents import MovementKind, StockMovement
from kaadi.db.models.cards import CardStatus, ScratchCard
from kaadi.db.models.users import Role
from kaadi.db.models.wallets import WalletStatus
from kaadi.db.multiranges import SequenceRanges, aggregate_serials
from kaadi.errors import ApiError, ErrorCode
from kaadi.idempotency import claim_reference
from kaadi.realtime.events import LiveEvent, emit_event
from kaadi.runtime import begin_transaction


def preview_movement(
    super_agent_id: UUID, kind: MovementKind, selection: CardSelection
) -> MovementPreviewResponse:
    """Return the ranges that move_stock would move now, or raise the error that it would raise."""
    with begin_transaction() as connection:
        accounts = _lock_parties(connection, super_agent_id, selection.agent_id)
        _check_parties(accounts, super_agent_id, kind, selection.agent_id)
        cards = _select_cards(super_agent_id, kind, selection).cte("selected_cards")
        serial_ranges = build_serial_ranges(_fetch_sequence_ranges(connection, cards))
    _check_selection_filled(selection, serial_ranges)
    return MovementPreviewResponse(serial_ranges=serial_ranges)


def move_stock(super_agent_id: UUID, request: MovementRequest) -> MovementResponse:
    """Move every selected card, or none: a refusal rolls the update back."""
    with begin_transaction() as connection:
        accounts = _lock_parties(connection, super_agent_id, request.agent_id)
        if not claim_reference(connection, super_agent_id, request):
            return read_movement_by_reference(connection, request.reference)
        _check_parties(accounts, super_agent_id, request.kind, request.agent_id)
        sequence_ranges = _update_cards(connection, super_agent_id, request)
        serial_ranges = build_serial_ranges(sequence_ranges)
        _check_selection_filled(request, serial_ranges)
        _check_expected_ranges(request, serial_ranges)
        _insert_movement(connection, super_agent_id, request, sequence_ranges)
        movement = read_movement_by_reference(connection, request.reference)
    for account in accounts.values():
        emit_event(account.auth_id, LiveEvent.STOCK_MOVED, movement)
    return movement


def report_loss(super_agent_id: UUID, request: LossRequest) -> MovementResponse:
    verify_transaction_pin(super_agent_id, request.transaction_pin, request.reference)
    return move_stock(super_agent_id, request)


def _lock_parties(
    connection: Connection, super_agent_id: UUID, agent_id: UUID | None
) -> dict[UUID, Account]:
    return lock_accounts(connection, [super_agent_id, agent_id] if agent_id else [super_agent_id])


def _check_parties(
    accounts: dict[UUID, Account], super_agent_id: UUID, kind: MovementKind, agent_id: UUID | None
) -> None:
    if agent_id is None:
        check_active_role(accounts[super_agent_id], Role.SUPER_AGENT)
        return
    agent = require_managed_agent(accounts, super_agent_id, agent_id)
    if kind is MovementKind.ALLOCATION and agent.wallet_status is WalletStatus.FROZEN:
        raise ApiError(ErrorCode.RECIPIENT_FROZEN, f"The account of agent {agent_id} is frozen")


def _select_cards(
    super_agent_id: UUID, kind: MovementKind, selection: CardSelection
) -> Select[str]:
    if kind is MovementKind.ALLOCATION or selection.agent_id is None:
        source = match_unallocated_stock(super_agent_id)
    else:
        is_own_batch = ScratchCard.super_agent_id == super_agent_id
        source = match_agent_stock(selection.agent_id) & is_own_batch
    if selection.first_serial is not None:
        check_serial(selection.first_serial)
        source &= ScratchCard.serial >= selection.first_serial
    return (
        select(ScratchCard.serial)
        .where(source, ScratchCard.value_kobo == selection.denomination_kobo)
        .order_by(ScratchCard.serial)
        .limit(selection.quantity)
    )


def _update_cards(
    connection: Connection, super_agent_id: UUID, request: MovementRequest
) -> SequenceRanges:
    # The row lock re-evaluates the status of a card that is voided concurrently.
    selected_cards = (
        _select_cards(super_agent_id, request.kind, request)
        .with_for_update(key_share=True)
        .cte("selected_cards")
    )
    statement = update(ScratchCard).where(ScratchCard.serial == selected_cards.c.serial)
    if request.kind is MovementKind.ALLOCATION:
        statement = statement.values(status=CardStatus.ALLOCATED, agent_id=request.agent_id)
    elif request.kind is MovementKind.RECALL:
        statement = statement.values(status=CardStatus.ISSUED, agent_id=None)
    else:
        statement = statement.values(status=CardStatus.VOID, voided_at=get_current_time())
    moved_cards = statement.returning(ScratchCard.serial).cte("moved_cards")
    return _fetch_sequence_ranges(connection, moved_cards)


def _fetch_sequence_ranges(connection: Connection, cards: CTE) -> SequenceRanges:
    return connection.scalar(select(aggregate_serials(cards.c.serial))) or []


def _check_selection_filled(selection: CardSelection, serial_ranges: list[SerialRange]) -> None:
    lowest_serial = serial_ranges[0].first_serial if serial_ranges else None
    if selection.first_serial not in (None, lowest_serial):
        raise ApiError(
            ErrorCode.CARD_NOT_IN_STOCK,
            f"firstSerial {selection.first_serial} is not an available card "
            f"of {selection.denomination_kobo} kobo",
        )
    available_count = sum(serial_range.card_count for serial_range in serial_ranges)
    if available_count < selection.quantity:
        raise ApiError(
            ErrorCode.INSUFFICIENT_STOCK,
            f"quantity must be at most {available_count}, got {selection.quantity}",
            available_count=available_count,
        )


def _check_expected_ranges(request: MovementRequest, serial_ranges: list[SerialRange]) -> None:
    expected_ranges = request.expected_serial_ranges
    if expected_ranges is not None and list_bounds(expected_ranges) != list_bounds(serial_ranges):
        message = "The available cards differ from expectedSerialRanges"
        raise ApiError(ErrorCode.STOCK_CHANGED, message)


def _insert_movement(
    connection: Connection,
    super_agent_id: UUID,
    request: MovementRequest,
    sequence_ranges: SequenceRanges,
) -> None:
    connection.execute(
        insert(StockMovement).values(
            reference=request.reference,
            kind=request.kind,
            super_agent_id=super_agent_id,
            agent_id=request.agent_id,
            denomination_kobo=request.denomination_kobo,
            quantity=request.quantity,
            sequence_numbers=sequence_ranges,
            created_at=get_current_time(),
        )
    )
