"""Records and reverses the payments that reduce a debt. The money itself moves outside Kaadi."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Connection, update

from kaadi.accounts.locking import lock_accounts, wait_for_account_writes
from kaadi.agents.debt_history import SELECT_DEBT_EVENTS, record_debt_event
from kaadi.agents.debt_schemas import (
    RemittanceRequest,
    RemittanceResponse,
    RemittanceReversalRequest,
)
from kaadi.agents.live_updates import emit_network_update, emit_to_users
from kaadi.agents.membership import require_managed_agent
from kaadi.auth.transaction_pin import verify_transaction_pin
from kaadi.clock import get_current_time
from kaadi.db.models.agents import DebtEvent, DebtEventKind
from kaadi.errors import ApiError, ErrorCode
from kaadi.idempotency import claim_reference
from kaadi.ledger.debts import LockedDebt, lock_debt, post_remittance, reverse_remittance
from kaadi.realtime.events import LiveEvent
from kaadi.runtime import begin_transaction, open_connection


def apply_remittance(
    connection: Connection, debt: LockedDebt, amount_kobo: int, reference: UUID | None = None
) -> None:
    remittance_id = uuid4()
    post_remittance(connection, debt, amount_kobo, remittance_id)
    record_debt_event(
        connection,
        debt.id,
        DebtEventKind.REMITTANCE,
        -amount_kobo,
        id=remittance_id,
        reference=reference,
    )


def apply_remittance_reversal(
    connection: Connection, debt: LockedDebt, amount_kobo: int, remittance_id: UUID
) -> None:
    reverse_remittance(connection, remittance_id)
    record_debt_event(connection, debt.id, DebtEventKind.REVERSAL, amount_kobo)
    connection.execute(
        update(DebtEvent)
        .where(DebtEvent.id == remittance_id)
        .values(reversed_at=get_current_time())
    )


def record_agent_remittance(super_agent_id: UUID, request: RemittanceRequest) -> RemittanceResponse:
    verify_transaction_pin(super_agent_id, request.transaction_pin, request.reference)
    has_reference = DebtEvent.reference == request.reference
    with begin_transaction() as connection:
        accounts = lock_accounts(connection, [super_agent_id, request.agent_id])
        if not claim_reference(connection, super_agent_id, request):
            return _read_remittance(connection, super_agent_id, has_reference)
        require_managed_agent(accounts, super_agent_id, request.agent_id)
        debt = lock_debt(connection, request.agent_id, super_agent_id)
        apply_remittance(connection, debt, request.amount_kobo, request.reference)
        remittance = _read_remittance(connection, super_agent_id, has_reference)
    _emit_remittance(super_agent_id, remittance)
    return remittance


def reverse_agent_remittance(
    super_agent_id: UUID, remittance_id: UUID, request: RemittanceReversalRequest
) -> RemittanceResponse:
    """Restore the debt. Reversing a reversed remittance changes nothing."""
    verify_transaction_pin(super_agent_id, request.transaction_pin, request.reference)
    has_id = DebtEvent.id == remittance_id
    with begin_transaction() as connection:
        agent_id = _read_remittance(connection, super_agent_id, has_id).agent_id
        accounts = lock_accounts(connection, [super_agent_id, agent_id])
        claim_reference(connection, super_agent_id, request, remittance_id)
        remittance = _read_remittance(connection, super_agent_id, has_id)
        if remittance.reversible_until is None:
            return remittance
        require_managed_agent(accounts, super_agent_id, agent_id)
        if get_current_time() >= remittance.reversible_until:
            message = (
                f"The remittance was reversible until {remittance.reversible_until.isoformat()}"
            )
            raise ApiError(ErrorCode.REVERSAL_EXPIRED, message)
        debt = lock_debt(connection, agent_id, super_agent_id)
        apply_remittance_reversal(connection, debt, remittance.amount_kobo, remittance_id)
        remittance = _read_remittance(connection, super_agent_id, has_id)
    _emit_remittance(super_agent_id, remittance)
    return remittance


def list_remittances_by_reference(
    super_agent_id: UUID, reference: UUID
) -> list[RemittanceResponse]:
    with open_connection() as connection:
        wait_for_account_writes(connection, super_agent_id)
        return _list_remittances(connection, super_agent_id, DebtEvent.reference == reference)


def _list_remittances(
    connection: Connection, super_agent_id: UUID, condition: ColumnElement[bool]
) -> list[RemittanceResponse]:
    statement = SELECT_DEBT_EVENTS.where(
        condition, DebtEvent.super_agent_id == super_agent_id, DebtEvent.reference.is_not(None)
    )
    return [
        RemittanceResponse.model_validate({**row, "amount_kobo": -row["amount_kobo"]})
        for row in connection.execute(statement).mappings()
    ]


def _read_remittance(
    connection: Connection, super_agent_id: UUID, condition: ColumnElement[bool]
) -> RemittanceResponse:
    remittances = _list_remittances(connection, super_agent_id, condition)
    if not remittances:
        raise ApiError(ErrorCode.NOT_FOUND, "The caller recorded no such remittance")
    return remittances[0]


def _emit_remittance(super_agent_id: UUID, remittance: RemittanceResponse) -> None:
    user_ids = [super_agent_id, remittance.agent_id]
    emit_to_users(user_ids, LiveEvent.REMITTANCE_UPDATED, remittance)
    emit_network_update(user_ids)
