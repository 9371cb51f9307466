"""Applies the provider's result to a transaction."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import ColumnElement, Connection, SQLColumnExpression, case, func, select

from kaadi.accounts.locking import Account, lock_account
from kaadi.alerts.recording import record_alert
from kaadi.beneficiaries.records import save_beneficiary
from kaadi.clock import get_current_time
from kaadi.db.models.ledger import AccountKind, LedgerEvent
from kaadi.db.models.transactions import Transaction, TransactionStatus
from kaadi.gateways.payment_provider import ProviderOutcome, ProviderResult
from kaadi.ledger.journal import (
    Entry,
    build_credit,
    build_debit,
    post_entries,
    read_entries,
    reverse_entries,
)
from kaadi.payments.late_outcomes import queue_late_outcome_sms
from kaadi.payments.refunds import refund_payment
from kaadi.payments.types import EXTERNAL_TYPES
from kaadi.realtime.events import LiveEvent, emit_event
from kaadi.runtime import begin_transaction
from kaadi.transactions.posting import AccountUpdate, emit_account_update
from kaadi.transactions.records import update_transaction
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
        account = lock_account(connection, _read_payer_id(connection, transaction_id))
        if before_apply is not None:
            before_apply(connection)
        previous = _store_provider_details(connection, transaction_id, result)
        transaction = previous
        if previous.status in REFUNDED_STATUSES:
            _record_loss_if_delivered(connection, previous, result)
        elif result.outcome is ProviderOutcome.SUCCESSFUL:
            transaction = _complete_payment(connection, account, previous, result.token)
        elif result.outcome is ProviderOutcome.FAILED:
            _reverse_any_success(connection, previous)
            transaction, refund = refund_payment(connection, account, previous)
            _alert_if_closed(connection, account, transaction)
        queue_late_outcome_sms(connection, account, previous, transaction)

    if transaction.version != previous.version:
        _emit_settlement(account, transaction, refund)
    return transaction


def _read_payer_id(connection: Connection, transaction_id: UUID) -> UUID:
    return connection.execute(
        select(Transaction.user_id).where(
            Transaction.id == transaction_id, Transaction.type.in_(EXTERNAL_TYPES)
        )
    ).scalar_one()


def _store_provider_details(
    connection: Connection, transaction_id: UUID, result: ProviderResult
) -> TransactionResponse:
    if result.alert is not None:
        record_alert(connection, result.alert.cause, result.alert.message)
    is_not_found = result.outcome is ProviderOutcome.NOT_FOUND
    return update_transaction(
        connection,
        transaction_id,
        provider_ref=func.coalesce(result.provider_ref, Transaction.provider_ref),
        provider_response=func.coalesce(result.response_body, Transaction.provider_response),
        provider_fee_kobo=_merge_charge(result.fee_kobo, Transaction.provider_fee_kobo),
        provider_commission_kobo=_merge_charge(
            result.commission_kobo, Transaction.provider_commission_kobo
        ),
        session_id=func.coalesce(result.session_id, Transaction.session_id),
        units=func.coalesce(result.units, Transaction.units),
        provider_checked_at=get_current_time(),
        not_found_count=Transaction.not_found_count + 1 if is_not_found else 0,
    )


def _merge_charge(
    reported_kobo: int | None, stored_kobo: SQLColumnExpression[int | None]
) -> ColumnElement[int | None]:
    """A successful payment keeps the charges that were posted, so that a reversal mirrors them."""
    is_posted = Transaction.status == TransactionStatus.SUCCESSFUL
    return case((is_posted, stored_kobo), else_=func.coalesce(reported_kobo, stored_kobo))


def _complete_payment(
    connection: Connection, account: Account, transaction: TransactionResponse, token: str | None
) -> TransactionResponse:
    changes: dict[str, object] = {}
    if transaction.status is TransactionStatus.PENDING:
        changes.update(status=TransactionStatus.SUCCESSFUL, completed_at=get_current_time())
        entries = _build_delivery_entries(transaction, AccountKind.PROVIDER_PENDING)
        post_entries(connection, LedgerEvent.PROVIDER_SUCCESS, entries, transaction.id)
        save_beneficiary(connection, account.user_id, transaction.counterparty)
    if token and transaction.token is None:
        changes.update(token=token)
    if not changes:
        return transaction
    return update_transaction(
        connection, transaction.id, version=transaction.version + 1, **changes
    )


def _reverse_any_success(connection: Connection, payment: TransactionResponse) -> None:
    if payment.status is TransactionStatus.SUCCESSFUL:
        entries = _build_delivery_entries(payment, AccountKind.PROVIDER_PENDING)
        reverse_entries(connection, LedgerEvent.PROVIDER_REVERSAL, entries, payment.id)


def _record_loss_if_delivered(
    connection: Connection, refunded: TransactionResponse, result: ProviderResult
) -> None:
    if result.outcome is not ProviderOutcome.SUCCESSFUL:
        return
    if not read_entries(connection, LedgerEvent.SUCCESS_AFTER_REFUND, refunded.id):
        entries = _build_delivery_entries(refunded, AccountKind.ADJUSTMENTS)
        post_entries(connection, LedgerEvent.SUCCESS_AFTER_REFUND, entries, refunded.id)
        record_alert(
            connection,
            f"success_after_refund:{refunded.id}",
            f"The provider reports success for {refunded.receipt_number} "
            f"({refunded.amount_kobo} kobo), which was already refunded.",
        )


def _build_delivery_entries(payment: TransactionResponse, source: AccountKind) -> list[Entry]:
    """The provider takes the amount and its fee from the float, and adds the commission."""
    fee_kobo = payment.provider_fee_kobo or 0
    commission_kobo = payment.provider_commission_kobo or 0
    return [
        build_debit(source, payment.amount_kobo),
        build_debit(AccountKind.PROVIDER_FEES, fee_kobo),
        build_credit(AccountKind.PROVIDER_FLOAT, payment.amount_kobo + fee_kobo - commission_kobo),
        build_credit(AccountKind.PROVIDER_COMMISSION, commission_kobo),
    ]


def _alert_if_closed(
    connection: Connection, account: Account, refunded: TransactionResponse
) -> None:
    if account.phone is None:
        record_alert(
            connection,
            f"refund_to_closed_account:{refunded.id}",
            f"{refunded.receipt_number} was refunded to the closed account {account.user_id}. "
            "Run 'accounts reopen' so that its owner can withdraw the money.",
        )


def _emit_settlement(
    account: Account, transaction: TransactionResponse, refund: AccountUpdate | None
) -> None:
    # The update of a reversal already contains the payment; a deposit's refund is a second one.
    if refund is None or refund.transaction.id != transaction.id:
        emit_event(account.auth_id, LiveEvent.TRANSACTION_UPDATED, transaction)
    if refund is not None:
        emit_account_update(refund)
