"""The check that the OTP, transaction PIN and card entry locks share."""

from datetime import datetime

from kaadi.clock import get_current_time
from kaadi.errors import ApiError, ErrorCode


def check_not_locked(locked_until: datetime | None, code: ErrorCode) -> None:
    """Raise `code` if `locked_until` is in the future."""
    if locked_until is not None and locked_until > get_current_time():
        raise build_lock_error(code, locked_until)


def build_lock_error(code: ErrorCode, locked_until: datetime) -> ApiError:
    return ApiError(code, "Too many wrong attempts; try again later", locked_until=locked_until)
