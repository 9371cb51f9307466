"""Finds payouts that the bank reversed after their success, in case the webhook was missed."""

from datetime import date, timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import Date, cast, func, select

from kaadi.alerts.recording import commit_alert
from kaadi.clock import LAGOS, get_current_time, get_lagos_today
from kaadi.db.models.transactions import Transaction, TransactionStatus
from kaadi.gateways.payment_provider import ProviderUnavailableError
from kaadi.payment_types import PAYOUT_TYPES
from kaadi.payments.payout_matching import match_payouts
from kaadi.payments.requery import run_requery
from kaadi.runtime import open_connection
from kaadi.task_queue import enqueue_task
from kaadi.transactions.schemas import TransactionResponse

# An assumption: the provider states no limit on how late it can reverse a successful payout.
REVERSAL_WINDOW = timedelta(days=3)
JOB_INTERVAL = timedelta(days=1)
RETRY_DELAYS_SECONDS = (10, 30, 60, 600)


@shared_task(name="kaadi.payments.late_reversals.requery_recent_payouts")
def check_recent_payouts() -> None:
    for lagos_date in _list_dates_to_check():
        enqueue_task(check_payouts_of_day.name, lagos_date.isoformat())


@shared_task(name="kaadi.payments.late_reversals.check_payouts_of_day")
def check_payouts_of_day(iso_date: str, attempt_index: int = 0) -> None:
    """Re-query each payout that the search contradicts or that lacks its fee.

    Only that query can move money. It and the search can both fail, so the check repeats.
    """
    try:
        pairs = match_payouts(date.fromisoformat(iso_date))
    except ProviderUnavailableError as error:
        _repeat_check(iso_date, attempt_index, str(error))
        return
    for pair in pairs:
        if pair.stored is None and pair.reported and pair.reported.transaction_id:
            alert_unknown_payout(pair.reported.transaction_id)
    requery_ids = [pair.stored.id for pair in pairs if pair.stored and pair.needs_status_query]
    for transaction_id in requery_ids:
        enqueue_task(run_requery.name, str(transaction_id))
    if requery_ids:
        cause = f"{len(requery_ids)} payout(s) do not match or have no fee"
        _repeat_check(iso_date, attempt_index, cause)


def alert_unknown_payout(transaction_id: UUID) -> None:
    commit_alert(
        f"unknown_payout:{transaction_id}",
        f"The provider has the payout {transaction_id.hex}, which is not in the database. If the "
        "database was restored from a backup, its card or balance can be spent again. Run "
        "'provider reconcile' to list such payouts.",
    )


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


def _list_dates_to_check() -> list[date]:
    """Return the days of the window, and the creation day of each payout completed in it."""
    creation_date = cast(func.timezone(LAGOS.key, Transaction.created_at), Date)
    with open_connection() as connection:
        creation_dates = connection.scalars(
            select(creation_date)
            .distinct()
            .where(Transaction.status == TransactionStatus.SUCCESSFUL)
            .where(Transaction.type.in_(PAYOUT_TYPES))
            .where(Transaction.completed_at > get_current_time() - REVERSAL_WINDOW)
        ).all()
    today = get_lagos_today()
    window_dates = [today - timedelta(days=age) for age in range(REVERSAL_WINDOW.days + 1)]
    return sorted({*creation_dates, *window_dates})


def _repeat_check(iso_date: str, attempt_index: int, cause: str) -> None:
    if attempt_index < len(RETRY_DELAYS_SECONDS):
        delay_seconds = RETRY_DELAYS_SECONDS[attempt_index]
        enqueue_task(
            check_payouts_of_day.name, iso_date, attempt_index + 1, delay_seconds=delay_seconds
        )
    else:
        commit_alert(
            f"payout_check_failed:{get_lagos_today()}",
            f"The nightly check of the payouts of {iso_date} failed: {cause}. "
            f"Run 'provider reconcile --from {iso_date} --to {get_lagos_today()}'.",
        )
