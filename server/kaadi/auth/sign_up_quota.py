"""Limits the codes sent to unregistered numbers, which anyone can request at Kaadi's cost.

Every request counts, so that the state of the quota reveals nothing about any number. Once it is
exhausted, only registered numbers get a code, so their owners can sign in during a flood.
"""

from flask_limiter import RateLimitExceeded, RequestLimit

from kaadi.accounts.locking import find_account_by_phone
from kaadi.alerts.recording import commit_alert
from kaadi.api.rate_limits import get_retry_after_seconds, limiter
from kaadi.clock import format_lagos_hour, get_current_time
from kaadi.runtime import get_runtime, open_connection


def consume_sign_up_quota() -> int | None:
    """Count one code. If the quota is exhausted, return the seconds until it is renewed."""
    try:
        # In this order, a request that its network's limit refuses uses none of the shared budget.
        with _network_limit, _hourly_budget:
            return None
    except RateLimitExceeded:
        return get_retry_after_seconds()


def is_phone_registered(phone: str) -> bool:
    with open_connection() as connection:
        account = find_account_by_phone(connection, phone)
    return account is not None and account.pin_hash is not None


def _get_network_limit() -> str:
    return get_runtime().settings.sign_up_limit_per_network


def _get_hourly_budget() -> str:
    return f"{get_runtime().settings.sign_up_codes_per_hour}/hour"


def _alert_budget_exhausted(breached_limit: RequestLimit) -> None:
    commit_alert(
        f"sign_up_sms_budget_exhausted:{format_lagos_hour(get_current_time())}",
        f"Over {breached_limit.limit.amount} sign-in codes were requested in an hour, so "
        "new users cannot sign up until it ends. Registered users can sign in. Block the source "
        "at the proxy, or raise SIGN_UP_CODES_PER_HOUR if the demand is real.",
    )


_network_limit = limiter.shared_limit(_get_network_limit, scope="sign_up")
_hourly_budget = limiter.shared_limit(
    _get_hourly_budget, scope="sign_up", key_func=lambda: "all", on_breach=_alert_budget_exhausted
)
