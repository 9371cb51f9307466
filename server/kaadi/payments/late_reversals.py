"""Finds payouts that the bank reversed after their success, in case the webhook was missed."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import Row, select, tuple_

from kaadi.alerts.recording import commit_alert
from kaadi.clock import get_current_time
from kaadi.db.models.transactions import Transaction, TransactionStatus
from kaadi.payments.requery import run_requery
from kaadi.payments.types import PAYOUT_TYPES
from kaadi.runtime import open_connection
from kaadi.task_queue import enqueue_task
from kaadi.transactions.schemas import TransactionResponse

# An assumption: the provider states no limit on how late it can reverse a successful payout.
REVERSAL_WINDOW = timedelta(days=3)
JOB_INTERVAL = timedelta(days=1)
BATCH_SIZE = 50


@shared_task(name="kaadi.payments.late_reversals.requery_recent_payouts")
def requery_recent_payouts() -> None:
    _enqueue_batch(get_current_time() - REVERSAL_WINDOW, UUID(int=0))


@shared_task(name="kaadi.payments.late_reversals.requery_next_payouts")
def requery_next_payouts(last_completed_at: str, last_id: str) -> None:
    _enqueue_batch(datetime.fromisoformat(last_completed_at), UUID(last_id))


def alert_if_outside_reversal_window(payment: TransactionResponse) -> None:
    """If a webhook's status query fails, the nightly job repeats it for recent payouts only."""
    if payment.status is not TransactionStatus.SUCCESSFUL or payment.completed_at is None:
        return
    if get_current_time() - payment.completed_at > REVERSAL_WINDOW - JOB_INTERVAL:
        commit_alert(
            f"late_payout_notification:{payment.id}",
            f"The provider sent a notification about {payment.receipt_number} more than two "
            "days after its success, which suggests a reversal. If it is still successful, run "
            f"'transactions resolve {payment.receipt_number} failed', which refunds it only if "
            "the provider reports the reversal.",
        )


def _enqueue_batch(last_completed_at: datetime, last_id: UUID) -> None:
    """Enqueue one batch at a time, so that the job does not starve other status queries."""
    payouts = _list_successful_payouts(last_completed_at, last_id)
    for payout in payouts:
        enqueue_task(run_requery.name, str(payout.id))
    if len(payouts) == BATCH_SIZE:
        last_payout = payouts[-1]
        enqueue_task(
            requery_next_payouts.name, last_payout.completed_at.isoformat(), str(last_payout.id)
        )


def _list_successful_payouts(
    last_completed_at: datetime, last_id: UUID
) -> Sequence[Row[datetime | None, UUID]]:
    sort_key = (Transaction.completed_at, Transaction.id)
    with open_connection() as connection:
        return connection.execute(
            select(*sort_key)
            .where(Transaction.status == TransactionStatus.SUCCESSFUL)
            .where(Transaction.type.in_(PAYOUT_TYPES))
            .where(tuple_(*sort_key) > (last_completed_at, last_id))
            .order_by(*sort_key)
            .limit(BATCH_SIZE)
        ).all()
