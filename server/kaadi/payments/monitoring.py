"""Scheduled checks that alert the operator."""

from celery import shared_task
from sqlalchemy.exc import SQLAlchemyError

from kaadi.alerts.recording import commit_alert
from kaadi.clock import get_lagos_today
from kaadi.gateways.payment_provider import (
    ProviderAccessDeniedError,
    ProviderCondition,
    create_daily_alert,
)
from kaadi.money import format_naira
from kaadi.runtime import get_runtime
from kaadi.wallets.reconciliation import reconcile_ledger


@shared_task
def check_provider_balance() -> None:
    """Alert before the merchant account is empty, and if its credentials stop working."""
    runtime = get_runtime()
    try:
        balance_kobo = runtime.gateways.payment_provider.get_balance_kobo()
    except ProviderAccessDeniedError as error:
        message = f"The payment provider rejects the configured credentials: {error}."
        _commit_daily_alert(ProviderCondition.ACCESS_DENIED, message)
        return
    threshold_kobo = runtime.settings.low_provider_balance_kobo
    if balance_kobo < threshold_kobo:
        message = (
            f"The balance at the payment provider is {format_naira(balance_kobo)}, below "
            f"{format_naira(threshold_kobo)} (LOW_PROVIDER_BALANCE_KOBO). "
            "Fund it before payments fail."
        )
        _commit_daily_alert(ProviderCondition.LOW_BALANCE, message)


@shared_task
def check_ledger() -> None:
    try:
        problems = reconcile_ledger()
    except SQLAlchemyError as error:
        problems = [f"The reconciliation did not finish: it raised {type(error).__name__}"]
    if problems:
        commit_alert(f"reconciliation_failed:{get_lagos_today()}", "\n".join(problems))


def _commit_daily_alert(condition: ProviderCondition, message: str) -> None:
    alert = create_daily_alert(condition, message)
    commit_alert(alert.cause, alert.message)
