"""The current time, and calendar days in Africa/Lagos."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

LAGOS = ZoneInfo("Africa/Lagos")


@dataclass(frozen=True)
class DateRange:
    """Whole Lagos days. Both dates and both times are included."""

    start_date: date
    end_date: date

    @property
    def start_time(self) -> datetime:
        return get_day_start(self.start_date)

    @property
    def end_time(self) -> datetime:
        return datetime.combine(self.end_date, time.max, LAGOS)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_lagos_date(instant: datetime) -> date:
    return instant.astimezone(LAGOS).date()


def get_lagos_today() -> date:
    return to_lagos_date(get_current_time())


def get_day_start(lagos_date: date) -> datetime:
    return datetime.combine(lagos_date, time.min, LAGOS)


def format_lagos_hour(instant: datetime) -> str:
    """Return the Lagos date and hour of `instant`, such as 2027-01-08T10."""
    return instant.astimezone(LAGOS).strftime("%Y-%m-%dT%H")
