"""Finds a day or a month in search text, written as rows and receipts show it."""

from calendar import day_abbr, month_abbr, month_name, monthrange
from contextlib import suppress
from datetime import date, timedelta
from typing import NamedTuple

import regex

from kaadi.clock import get_lagos_today

_MONTHS_BY_NAME = {
    names[month].lower(): month for names in (month_name, month_abbr) for month in range(1, 13)
}
_AGES_BY_NAME = {"today": timedelta(days=0), "yesterday": timedelta(days=1)}
_WEEKDAY = "|".join(day_abbr).lower()
_DAY = r"(?P<day>[0-2]?[0-9]|3[01])(?:st|nd|rd|th)?"
_MONTH = rf"(?P<month>{'|'.join(_MONTHS_BY_NAME)})"
# Any other four digits, such as 2000, are an amount.
_YEAR = r"(?P<year>20[2-9][0-9])"
_DATE = regex.compile(
    rf"(?<![^ (])(?:(?P<relative_day>{'|'.join(_AGES_BY_NAME)})"
    rf"|(?:(?:{_WEEKDAY}),? )?(?:{_DAY} {_MONTH}|{_MONTH}(?: {_DAY})?)(?:,? {_YEAR})?)"
    r"(?![.,:]?\w)"
)
_LEAP_YEAR_INTERVAL = 4


class DateMatch(NamedTuple):
    start_date: date
    # Exclusive.
    end_date: date
    remaining_search: str


def extract_date(search: str) -> DateMatch | None:
    """A date without a year is its latest occurrence."""
    match = _DATE.search(search.lower())
    if match is None or (start_date := _find_start_date(match)) is None:
        return None
    is_month = match["month"] and not match["day"]
    day_count = monthrange(start_date.year, start_date.month)[1] if is_month else 1
    remaining_search = _DATE.sub("", match.string, count=1).strip()
    return DateMatch(start_date, start_date + timedelta(days=day_count), remaining_search)


def _find_start_date(match: regex.Match[str]) -> date | None:
    today = get_lagos_today()
    if match["relative_day"]:
        return today - _AGES_BY_NAME[match["relative_day"]]
    recent_years = [today.year - age for age in range(_LEAP_YEAR_INTERVAL + 1)]
    for year in [int(match["year"])] if match["year"] else recent_years:
        with suppress(ValueError):
            start_date = date(year, _MONTHS_BY_NAME[match["month"]], int(match["day"] or 1))
            if start_date <= today:
                return start_date
    return None
