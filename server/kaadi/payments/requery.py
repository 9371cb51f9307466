"""Asks the provider for the status of payments that are pending or still lack their token."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import structlog
from celery import shared_task
from sqlalchemy import Connection, RowMapping, select

from kaadi.alerts.recording import commit_alert
from kaadi.clock import get_current_time
from kaadi.clock_check import check_host_clock
from kaadi.db.models.transactions import Transaction, TransactionStatus
from kaadi.gateways.payment_provider import (
    PaymentKind,
    ProviderOutcome,
    ProviderResult,
    ProviderUnavailableError,
    StatusQuery,
)
from kaadi.payment_types import PAYMENT_KIND_BY_TYPE
from kaadi.payments.settlement import apply_provider_result
from kaadi.runtime import get_runtime, open_connection
from kaadi.task_queue import enqueue_task
from kaadi.transactions.schemas import TransactionResponse

logger = structlog.get_logger()

REQUERY_INTERVAL_SECONDS = 60
REQUERY_MIN_AGE = timedelta(minutes=10)
EARLY_REQUERY_DELAYS_SECONDS = (5, 10, 20, 45, 90, 180)
ALERT_MIN_AGE = timedelta(hours=1)


class _PayoutReceivedError(Exception):
    """A concurrent query found the payout."""


def requery_transaction(transaction_id: UUID) -> TransactionResponse:
    """Query the status of one external payment and apply it."""
    with open_connection() as connection:
        payment = _read_payment(connection, transaction_id)
    result = query_provider_status(payment)
    if result.outcome is ProviderOutcome.NOT_FOUND and _is_unsent_payout(payment):
        transaction = _refund_unsent_payout(transaction_id, result)
    else:
        transaction = apply_provider_result(transaction_id, result)
    _alert_if_overdue(transaction)
    return transaction


def list_unresolved_ids(min_age: timedelta) -> Sequence[UUID]:
    """Return the least recently queried first, so that a backlog starves no transaction."""
    with open_connection() as connection:
        return connection.scalars(
            select(Transaction.id)
            .where(Transaction.is_unresolved)
            .where(Transaction.created_at <= get_current_time() - min_age)
            .order_by(Transaction.provider_checked_at.asc().nulls_first())
        ).all()


def schedule_early_requery(transaction: TransactionResponse, attempt_index: int = 0) -> None:
    """Enqueue the next of a few quick re-queries, so that users rarely wait REQUERY_MIN_AGE."""
    if transaction.is_unresolved and attempt_index < len(EARLY_REQUERY_DELAYS_SECONDS):
        enqueue_task(
            run_requery.name,
            str(transaction.id),
            attempt_index,
            delay_seconds=EARLY_REQUERY_DELAYS_SECONDS[attempt_index],
        )


@shared_task(name="kaadi.payments.requery.run_requery")
def run_requery(transaction_id: str, early_attempt_index: int | None = None) -> None:
    transaction = requery_transaction(UUID(transaction_id))
    if early_attempt_index is not None:
        schedule_early_requery(transaction, early_attempt_index + 1)


@shared_task(name="kaadi.payments.requery.requery_pending_transactions")
def requery_pending_transactions() -> None:
    """Enqueue one task per transaction, so that one failure does not stop the others."""
    for transaction_id in list_unresolved_ids(REQUERY_MIN_AGE):
        enqueue_task(run_requery.name, str(transaction_id), expiry_seconds=REQUERY_INTERVAL_SECONDS)


def query_provider_status(payment: RowMapping) -> ProviderResult:
    check_host_clock()
    query = StatusQuery(
        transaction_id=payment["id"],
        kind=PAYMENT_KIND_BY_TYPE[payment["type"]],
        amount_kobo=payment["amount_kobo"],
        provider_ref=payment["provider_ref"],
        stored_response=payment["provider_response"],
    )
    try:
        return get_runtime().gateways.payment_provider.get_payment_status(query)
    except Exception as error:
        logger.warning("status_query_failed", transaction_id=str(payment["id"]), error=repr(error))
        alert = error.alert if isinstance(error, ProviderUnavailableError) else None
        return ProviderResult(ProviderOutcome.PENDING, alert=alert)


def _read_payment(connection: Connection, transaction_id: UUID) -> RowMapping:
    statement = select(Transaction).where(Transaction.id == transaction_id)
    return connection.execute(statement).mappings().one()


def _refund_unsent_payout(transaction_id: UUID, not_found: ProviderResult) -> TransactionResponse:
    """Decide again under the account's lock, because the payout was read before the query."""

    def check_still_unsent(connection: Connection) -> None:
        if not _is_unsent_payout(_read_payment(connection, transaction_id)):
            raise _PayoutReceivedError

    failure = replace(not_found, outcome=ProviderOutcome.FAILED)
    try:
        return apply_provider_result(transaction_id, failure, check_still_unsent)
    except _PayoutReceivedError:
        return apply_provider_result(transaction_id, not_found)


def _is_unsent_payout(payment: RowMapping) -> bool:
    """Return whether one more "not found" proves that the provider never received the payment.

    That holds for payouts only. A purchase can be delivered and still not be found by its
    reference, so it is left for the operator.
    """
    return bool(
        PAYMENT_KIND_BY_TYPE[payment["type"]] is PaymentKind.PAYOUT
        and payment["status"] is TransactionStatus.PENDING
        and payment["provider_ref"] is None
        and payment["not_found_count"] > 0
        and get_current_time() - payment["created_at"] > REQUERY_MIN_AGE
    )


def _alert_if_overdue(transaction: TransactionResponse) -> None:
    if transaction.is_unresolved and get_current_time() - transaction.created_at > ALERT_MIN_AGE:
        commit_alert(
            f"unresolved_transaction:{transaction.id}",
            f"Transaction {transaction.receipt_number} ({transaction.type}, "
            f"{transaction.amount_kobo} kobo) is pending or has no token after one hour. Find its "
            "outcome in the provider's dashboard, then run 'transactions resolve'.",
        )
