"""The periods after a change during which an account is restricted."""

from datetime import datetime, timedelta

from kaadi.clock import get_current_time

NAME_CHANGE_COOLDOWN = timedelta(days=30)
PIN_RESET_COOLDOWN = timedelta(hours=24)


def get_cooldown_end(started_at: datetime | None, duration: timedelta) -> datetime | None:
    """Return the end of a cooldown that is still running, or else None."""
    if started_at is None or started_at + duration <= get_current_time():
        return None
    return started_at + duration
