"""Scheduled checks that alert the operator."""

from celery import shared_task
from sqlalchemy.exc import SQLAlchemyError

from kaadi.alerts.recording import commit_alert
from kaadi.clock import get_lagos_today
from kaadi.gateways.payment_provider import (
    ProviderCondition,
    ProviderUnavailableError,
    create_daily_alert,
)
from kaadi.ledger.reconciliation import reconcile_ledger
from kaadi.money import format_naira
from kaadi.runtime import get_runtime
from kaadi.task_queue import enqueue_task

MAX_BALANCE_FAILURE_COUNT = 3
BALANCE_RETRY_DELAY_SECONDS = 240


@shared_task(name="kaadi.payments.monitoring.check_provider_balance")
def check_provider_balance(failure_count: int = 0) -> None:
    """Alert before the merchant account is empty, and if its balance cannot be read."""
    runtime = get_runtime()
    try:
        balance_kobo = runtime.gateways.payment_provider.get_balance_kobo()
    except ProviderUnavailableError as error:
        _handle_balance_failure(error, failure_count + 1)
        return
    threshold_kobo = runtime.settings.low_provider_balance_kobo
    if balance_kobo < threshold_kobo:
        message = (
            f"The balance at the payment provider is {format_naira(balance_kobo)}, below "
            f"{format_naira(threshold_kobo)} (LOW_PROVIDER_BALANCE_KOBO). "
            "Fund it before payments fail."
        )
        _commit_daily_alert(ProviderCondition.LOW_BALANCE, message)


@shared_task(name="kaadi.payments.monitoring.check_ledger")
def check_ledger() -> None:
    try:
        discrepancies = reconcile_ledger()
    except SQLAlchemyError as error:
        discrepancies = [f"The reconciliation did not finish: it raised {type(error).__name__}"]
    if discrepancies:
        lines = ["Run 'ledger reconcile' and investigate at once.", *discrepancies]
        commit_alert(f"reconciliation_failed:{get_lagos_today()}", "\n".join(lines))


def _handle_balance_failure(error: ProviderUnavailableError, failure_count: int) -> None:
    if error.alert is not None:
        commit_alert(error.alert.cause, error.alert.message)
    elif failure_count < MAX_BALANCE_FAILURE_COUNT:
        enqueue_task(
            check_provider_balance.name, failure_count, delay_seconds=BALANCE_RETRY_DELAY_SECONDS
        )
    else:
        message = (
            f"The provider's balance check failed {failure_count} times in a row: {error}. "
            "Run 'provider check'."
        )
        _commit_daily_alert(ProviderCondition.BALANCE_CHECK_FAILED, message)


def _commit_daily_alert(condition: ProviderCondition, message: str) -> None:
    alert = create_daily_alert(condition, message)
    commit_alert(alert.cause, alert.message)
