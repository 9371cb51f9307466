"""Applies the provider's result to a transaction."""

from collections.abc import Callable
from dataclasses import replace
from uuid import UUID

from sqlalchemy import Connection, func, select

from kaadi.accounts.locking import Account, lock_account
from kaadi.alerts.recording import record_alert
from kaadi.beneficiaries.records import save_beneficiary
from kaadi.clock import get_current_time
from kaadi.db.models.transactions import Transaction, TransactionStatus
from kaadi.gateways.payment_provider import ProviderOutcome, ProviderResult
from kaadi.payment_types import EXTERNAL_TYPES
from kaadi.payments.late_outcomes import queue_late_outcome_sms
from kaadi.payments.refunds import refund_payment
from kaadi.realtime.events import LiveEvent, emit_event
from kaadi.runtime import begin_transaction, get_runtime
from kaadi.transactions import deliveries
from kaadi.transactions.posting import AccountUpdate, emit_account_update
from kaadi.transactions.records import read_transaction_by_reference, update_transaction
from kaadi.transactions.schemas import TransactionResponse

REFUNDED_STATUSES = (TransactionStatus.FAILED, TransactionStatus.REVERSED)


def apply_provider_result(
    transaction_id: UUID,
    result: ProviderResult,
    before_apply: Callable[[Connection], None] | None = None,
) -> TransactionResponse:
    """Settle an external payment and return it. Applying a result again changes nothing.

    No other code changes the status of an external payment. `before_apply` runs in the
    same database transaction, with the payer's account locked, and may raise to cancel.
    """
    refund: AccountUpdate | None = None
    with begin_transaction() as connection:
        payer_id, reference = _read_payer_and_reference(connection, transaction_id)
        account = lock_account(connection, payer_id)
        if before_apply is not None:
            before_apply(connection)
        stored = read_transaction_by_reference(connection, reference)
        transaction = previous = _record_provider_details(connection, stored, result)
        is_refunded = previous.status in REFUNDED_STATUSES
        match result.outcome:
            case ProviderOutcome.SUCCESSFUL if is_refunded:
                deliveries.post_loss_once(connection, previous)
            case ProviderOutcome.FAILED if is_refunded:
                deliveries.reverse_any_loss(connection, previous)
            case ProviderOutcome.SUCCESSFUL:
                transaction = _complete_payment(connection, account, previous, result.token)
            case ProviderOutcome.FAILED:
                if previous.status is TransactionStatus.SUCCESSFUL:
                    deliveries.reverse_delivery(connection, previous)
                transaction, refund = refund_payment(connection, account, previous)
                _alert_if_closed(connection, account, transaction)
        is_fee_kept = get_runtime().settings.provider_keeps_fee_on_failure
        if result.outcome is ProviderOutcome.FAILED and is_fee_kept:
            deliveries.post_failure_fee_once(connection, transaction)
        queue_late_outcome_sms(connection, account, previous, transaction)

    if transaction.version != previous.version:
        _emit_settlement(account, transaction, refund)
    return transaction


def _read_payer_and_reference(connection: Connection, transaction_id: UUID) -> tuple[UUID, UUID]:
    payment = connection.execute(
        select(Transaction.user_id, Transaction.reference).where(
            Transaction.id == transaction_id, Transaction.type.in_(EXTERNAL_TYPES)
        )
    ).one()
    return payment.user_id, payment.reference


def _record_provider_details(
    connection: Connection, stored: TransactionResponse, result: ProviderResult
) -> TransactionResponse:
    """A posted charge never changes, so that a reversal mirrors it. A missing one is added."""
    if result.alert is not None:
        record_alert(connection, result.alert.cause, result.alert.message)
    if stored.status in REFUNDED_STATUSES and deliveries.is_failure_fee_posted(connection, stored):
        result = replace(result, fee_kobo=stored.provider_fee_kobo)
    is_pending = stored.status is TransactionStatus.PENDING
    if is_pending or not deliveries.is_delivery_posted(connection, stored):
        return _store_provider_details(connection, stored.id, result)
    merged_result = replace(
        result,
        fee_kobo=stored.provider_fee_kobo or result.fee_kobo,
        commission_kobo=stored.provider_commission_kobo or result.commission_kobo,
    )
    payment = _store_provider_details(connection, stored.id, merged_result)
    deliveries.post_late_charges(connection, stored, payment)
    return payment


def _store_provider_details(
    connection: Connection, transaction_id: UUID, result: ProviderResult
) -> TransactionResponse:
    is_not_found = result.outcome is ProviderOutcome.NOT_FOUND
    return update_transaction(
        connection,
        transaction_id,
        provider_ref=func.coalesce(result.provider_ref, Transaction.provider_ref),
        provider_response=func.coalesce(result.response_body, Transaction.provider_response),
        provider_fee_kobo=func.coalesce(result.fee_kobo, Transaction.provider_fee_kobo),
        provider_commission_kobo=func.coalesce(
            result.commission_kobo, Transaction.provider_commission_kobo
        ),
        session_id=func.coalesce(result.session_id, Transaction.session_id),
        units=func.coalesce(result.units, Transaction.units),
        provider_checked_at=get_current_time(),
        not_found_count=Transaction.not_found_count + 1 if is_not_found else 0,
    )


def _complete_payment(
    connection: Connection, account: Account, transaction: TransactionResponse, token: str | None
) -> TransactionResponse:
    changes: dict[str, object] = {}
    if transaction.status is TransactionStatus.PENDING:
        changes.update(status=TransactionStatus.SUCCESSFUL, completed_at=get_current_time())
        deliveries.post_delivery(connection, transaction)
        save_beneficiary(connection, account.user_id, transaction.counterparty)
    if token and transaction.token is None:
        changes.update(token=token)
    if not changes:
        return transaction
    return update_transaction(
        connection, transaction.id, version=transaction.version + 1, **changes
    )


def _alert_if_closed(
    connection: Connection, account: Account, refunded: TransactionResponse
) -> None:
    if account.phone is None:
        record_alert(
            connection,
            f"refund_to_closed_account:{refunded.id}",
            f"{refunded.receipt_number} was refunded to the closed account {account.user_id}. "
            "Run 'accounts reopen' and 'accounts unfreeze', so that its owner can withdraw it.",
        )


def _emit_settlement(
    account: Account, transaction: TransactionResponse, refund: AccountUpdate | None
) -> None:
    # The update of a reversal already contains the payment; a deposit's refund is a second one.
    if refund is None or refund.transaction.id != transaction.id:
        emit_event(account.auth_id, LiveEvent.TRANSACTION_UPDATED, transaction)
    if refund is not None:
        emit_account_update(refund)
