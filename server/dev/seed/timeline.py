"""Runs actions at past times, in chronological order."""

from collections.abc import Callable
from datetime import datetime, timedelta

import time_machine

from kaadi.clock import get_current_time, get_day_start, to_lagos_date

OPENING_HOUR = 8
CLOSING_HOUR = 20
HISTORY_DAY_COUNT = 28

Action = Callable[[], object]


class Timeline:
    def __init__(self) -> None:
        self._now = get_current_time()
        self._events: list[tuple[datetime, Action]] = []

    def add_event(self, days_ago: int, hour: float, action: Action) -> None:
        """Schedule `action` at `hour` in Lagos, between OPENING_HOUR and CLOSING_HOUR."""
        day_start = get_day_start(to_lagos_date(self._now) - timedelta(days=days_ago))
        # Today's business hours are compressed into the part of the day that has elapsed.
        elapsed_hours = (self._now - day_start) / timedelta(hours=1)
        first_hour = min(OPENING_HOUR, elapsed_hours * 0.75)
        last_hour = min(CLOSING_HOUR, elapsed_hours)
        fraction = (hour - OPENING_HOUR) / (CLOSING_HOUR - OPENING_HOUR)
        offset = timedelta(hours=first_hour + fraction * (last_hour - first_hour))
        self._events.append((day_start + offset, action))

    def run_events(self) -> None:
        for event_time, action in sorted(self._events, key=lambda event: event[0]):
            with time_machine.travel(event_time.timestamp()):
                action()
