"""Names and dates as receipts and statements show them."""

import re
import unicodedata
from datetime import date, datetime

from kaadi.clock import LAGOS
from kaadi.text import normalize_text

_WORD = re.compile(r"[^\s,.&/()-]+")
_VOWEL = re.compile("[aeiouy]")
# Any other word without a vowel is an initialism, such as MTN or PLC.
TITLE_CASE_ABBREVIATIONS = ("dr", "ltd", "mr", "mrs", "ms", "st")
INITIALISMS_WITH_VOWELS = (
    "aedc",
    "eedc",
    "ekedc",
    "ibedc",
    "ikedc",
    "jamb",
    "nysc",
    "uba",
    "waec",
)


def format_date(value: date) -> str:
    """Return a date such as "8 Jan 2027"."""
    return f"{value.day} {value:%b %Y}"


def format_lagos_time(instant: datetime) -> str:
    """Return a date and time such as "8 Jan 2027, 09:41"."""
    lagos_time = instant.astimezone(LAGOS)
    return f"{format_date(lagos_time)}, {lagos_time:%H:%M}"


def format_account_name(name: str) -> str:
    """Convert a name from a bank or biller to title case, as the app's formatAccountName does."""
    return _WORD.sub(lambda match: _format_word(match[0]), normalize_text(name))


def shorten_name(name: str) -> str:
    """Reduce every word but the first to its initial: "Musa Bello" becomes "Musa B."."""
    words = re.findall(r"\w[^\s,]*", normalize_text(name))
    return " ".join([*words[:1], *(f"{word[0]}." for word in words[1:])])


def _format_word(word: str) -> str:
    lowercase_word = word.lower()
    has_vowel = _VOWEL.search(unicodedata.normalize("NFD", lowercase_word))
    is_initialism = (
        lowercase_word in INITIALISMS_WITH_VOWELS
        if has_vowel
        else lowercase_word not in TITLE_CASE_ABBREVIATIONS
    )
    is_mixed_case = word not in (lowercase_word, word.upper())
    return word if is_initialism or is_mixed_case else word.capitalize()
