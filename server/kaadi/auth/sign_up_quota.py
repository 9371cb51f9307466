"""Limits the codes sent to unregistered numbers, which anyone can request at Kaadi's cost.

Registered numbers are outside these limits, so their owners can sign in during a flood.
"""

from flask_limiter import RequestLimit

from kaadi.accounts.locking import find_account_by_phone
from kaadi.alerts.recording import commit_alert
from kaadi.api.rate_limits import limiter
from kaadi.clock import format_lagos_hour, get_current_time
from kaadi.runtime import get_runtime, open_connection


def consume_sign_up_quota(phone: str) -> None:
    """Count a code for `phone` unless it is registered. Raises RateLimitExceeded."""
    with open_connection() as connection:
        account = find_account_by_phone(connection, phone)
    if account is not None and account.pin_hash is not None:
        return
    # In this order, a request that its network's limit refuses uses none of the shared budget.
    with _network_limit:
        pass
    with _hourly_budget:
        pass


def _get_network_limit() -> str:
    return get_runtime().settings.sign_up_limit_per_network


def _get_hourly_budget() -> str:
    return f"{get_runtime().settings.sign_up_codes_per_hour}/hour"


def _alert_budget_exhausted(breached_limit: RequestLimit) -> None:
    commit_alert(
        f"sign_up_sms_budget_exhausted:{format_lagos_hour(get_current_time())}",
        f"Unregistered numbers requested over {breached_limit.limit.amount} codes in an hour, so "
        "new users cannot sign up until it ends. Registered users can sign in. Block the source "
        "at the proxy, or raise SIGN_UP_CODES_PER_HOUR if the demand is real.",
    )


_network_limit = limiter.shared_limit(_get_network_limit, scope="sign_up")
_hourly_budget = limiter.shared_limit(
    _get_hourly_budget, scope="sign_up", key_func=lambda: "all", on_breach=_alert_budget_exhausted
)
