"""Locks card entry for a user who guesses PINs."""

from datetime import datetime, timedelta

from sqlalchemy import Connection, select

from kaadi.accounts.locking import Account
from kaadi.accounts.records import update_user
from kaadi.auth.lockouts import build_lock_error, check_not_locked
from kaadi.clock import get_current_time
from kaadi.db.models.users import User
from kaadi.errors import ApiError, ErrorCode

MAX_FAILURES = 5
FAILURE_WINDOW = timedelta(hours=1)
LOCK_DURATION = timedelta(hours=1)


def check_card_entry_allowed(account: Account) -> None:
    check_not_locked(account.card_entry_locked_until, ErrorCode.CARD_ENTRY_LOCKED)


def count_wrong_card_pin(connection: Connection, account: Account) -> ApiError:
    """Count the attempt and return its refusal. A correct PIN does not reset the count."""
    now = get_current_time()
    failure_times = [*read_recent_failure_times(connection, account), now]
    locked_until = now + LOCK_DURATION if len(failure_times) >= MAX_FAILURES else None
    update_user(
        connection,
        account.user_id,
        card_failure_times=failure_times,
        card_entry_locked_until=locked_until,
    )
    if locked_until is not None:
        return build_lock_error(ErrorCode.CARD_ENTRY_LOCKED, locked_until)
    return build_wrong_pin_error(len(failure_times))


def read_recent_failure_times(connection: Connection, account: Account) -> list[datetime]:
    failure_times = connection.execute(
        select(User.card_failure_times).where(User.id == account.user_id)
    ).scalar_one()
    return [time for time in failure_times if time > get_current_time() - FAILURE_WINDOW]


def build_wrong_pin_error(failure_count: int) -> ApiError:
    return ApiError(
        ErrorCode.CARD_INVALID,
        "No card has this PIN",
        attempts_remaining=MAX_FAILURES - failure_count,
    )
