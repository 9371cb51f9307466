"""The rules for a user's name, which other users see before they send money."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from kaadi.api.fields import SINGLE_LINE_TEXT
from kaadi.errors import ApiError, ErrorCode

MIN_NAME_LENGTH = 2
MAX_NAME_LENGTH = 80

# Whole words only, because Kaadiri and Emeka Adibe are real names.
_RESERVED_WORDS = re.compile(r"\b(k ?a ?a ?d ?[il1]|support|admin|customer ?(care|service))\b")
_RESERVED_COMPOUNDS = re.compile(
    r"kaad[il1](support|admin|customer|care|help|team|official|wallet)"
)


def _require_letter(full_name: str) -> str:
    if not any(character.isalpha() for character in full_name):
        raise ValueError("fullName must contain a letter")
    return full_name


FullName = Annotated[
    str,
    StringConstraints(min_length=MIN_NAME_LENGTH, max_length=MAX_NAME_LENGTH),
    SINGLE_LINE_TEXT,
    AfterValidator(_require_letter),
]


def check_name_allowed(full_name: str) -> None:
    """Refuse a name that could pass for Kaadi's staff."""
    ascii_name = unicodedata.normalize("NFKD", full_name).encode("ascii", "ignore").decode()
    words = re.findall(r"[a-z0-9]+", ascii_name.lower())
    if _RESERVED_WORDS.search(" ".join(words)) or _RESERVED_COMPOUNDS.search("".join(words)):
        raise ApiError(ErrorCode.NAME_NOT_ALLOWED, "fullName must not refer to Kaadi or its staff")
    # Letters of these scripts look like Latin ones, and would evade the patterns.
    if any(
        unicodedata.name(character, "").startswith(("CYRILLIC", "GREEK")) for character in full_name
    ):
        raise ApiError(
            ErrorCode.NAME_NOT_ALLOWED, "fullName must not contain Cyrillic or Greek letters"
        )
