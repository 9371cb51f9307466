"""The current time, and calendar days in Africa/Lagos."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

LAGOS = ZoneInfo("Africa/Lagos")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_lagos_date(instant: datetime) -> date:
    return instant.astimezone(LAGOS).date()


def get_lagos_today() -> date:
    return to_lagos_date(get_current_time())


def get_day_start(lagos_date: date) -> datetime:
    return datetime.combine(lagos_date, time.min, LAGOS)
