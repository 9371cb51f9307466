"""Click parameter types that accept values as people type or paste them."""

import re
from collections.abc import Callable
from datetime import date, datetime
from pathlib import Path
from typing import TypeVar
from uuid import UUID

import click
from pydantic import TypeAdapter, ValidationError
from stdnum import luhn

from kaadi.accounts.names import FullName
from kaadi.api.fields import normalize_phone, parse_line, remove_separators
from kaadi.backoffice.batches import MAX_BATCH_SIZE
from kaadi.backoffice.transaction_lookup import TransactionKey
from kaadi.cards.serials import SERIAL_PATTERN
from kaadi.clock import LAGOS
from kaadi.money import KOBO_PER_NAIRA
from kaadi.text import normalize_text
from kaadi.transactions.receipt_numbers import parse_receipt_number

MAX_LINE_LENGTH = 200

_NAIRA_AMOUNT = re.compile(
    r"(?:₦|NGN|N)?\s*(?P<naira>[0-9]{1,12}|[0-9]{1,3}(?:,[0-9]{3}){1,3})(?:\.(?P<kobo>[0-9]{1,2}))?",
    re.IGNORECASE,
)
_QUANTITY = re.compile(r"[0-9]{1,12}|[0-9]{1,3}(?:,[0-9]{3}){1,3}")
# What the shell passes for an unquoted 0803 000 0001, +234 803 000 0001 or 2701 0000 0008.
_FIRST_DIGIT_GROUP = re.compile(r"\+?[0-9]{3,4}")

Value = TypeVar("Value")


class ParsedType(click.ParamType[Value, str]):
    """Converts text with a function that raises ValueError for invalid input."""

    def __init__(self, name: str, parse_text: Callable[[str], Value]) -> None:
        self.name = name
        self._parse_text = parse_text

    def convert(
        self, value: str, param: click.Parameter | None, ctx: click.Context | None
    ) -> Value:
        try:
            return self._parse_text(normalize_text(str(value)).strip())
        except ValueError as error:
            self.fail(str(error), param, ctx)


def add_normalization(click_type: click.ParamType[Value, str]) -> ParsedType[Value]:
    return ParsedType(click_type.name, lambda text: click_type.convert(text, None, None))


def _parse_amount_kobo(text: str) -> int:
    match = _NAIRA_AMOUNT.fullmatch(text)
    if match is None:
        raise ValueError(
            f"expected naira with at most two decimals, such as 500 or 1,024.35, got {text!r}"
        )
    kobo = int((match["kobo"] or "").ljust(2, "0"))
    return int(match["naira"].replace(",", "")) * KOBO_PER_NAIRA + kobo


def _parse_batch_size(text: str) -> int:
    quantity = int(text.replace(",", "")) if _QUANTITY.fullmatch(text) else 0
    if not 1 <= quantity <= MAX_BATCH_SIZE:
        raise ValueError(f"expected a whole number from 1 to {MAX_BATCH_SIZE:,}, got {text!r}")
    return quantity


def _check_not_split_by_shell(text: str) -> None:
    if _FIRST_DIGIT_GROUP.fullmatch(text):
        raise ValueError(f"{text!r} is incomplete; put quotes around a value that contains spaces")


def _parse_phone(text: str) -> str:
    _check_not_split_by_shell(text)
    return normalize_phone(text)


def _parse_serial(text: str) -> str:
    _check_not_split_by_shell(text)
    serial = str(remove_separators(text))
    if not re.fullmatch(SERIAL_PATTERN, serial):
        # The text is not repeated, because it may be a card PIN pasted by mistake.
        raise ValueError("serial must have 12 digits")
    if not luhn.is_valid(serial):
        raise ValueError(f"serial {serial} has a wrong check digit, so a digit is mistyped")
    return serial


def _parse_date(text: str) -> date:
    try:
        return date.fromisoformat(text)
    except ValueError:
        raise ValueError(f"expected a date as YYYY-MM-DD, got {text!r}") from None


def _parse_lagos_time(text: str) -> datetime:
    try:
        instant = datetime.fromisoformat(text)
    except ValueError:
        raise ValueError(f"expected 'YYYY-MM-DD HH:MM' or YYYY-MM-DD, got {text!r}") from None
    return instant if instant.tzinfo else instant.replace(tzinfo=LAGOS)


def _parse_transaction_key(text: str) -> TransactionKey:
    sequence_number = parse_receipt_number(text)
    if sequence_number is not None:
        return sequence_number
    try:
        return UUID(text)
    except ValueError:
        raise ValueError(
            f"expected a receipt number such as KD-7Q4M-X2PA or a transaction ID, got {text!r}"
        ) from None


def _parse_text_line(text: str) -> str:
    line = str(parse_line(text))
    if not 1 <= len(line) <= MAX_LINE_LENGTH:
        raise ValueError(f"text must have 1 to {MAX_LINE_LENGTH} characters, got {len(line)}")
    return line


def _parse_full_name(text: str) -> str:
    try:
        return TypeAdapter[str](FullName).validate_python(text)
    except ValidationError as error:
        raise ValueError(error.errors()[0]["msg"].removeprefix("Value error, ")) from None


FULL_NAME = ParsedType("name", _parse_full_name)
PHONE = ParsedType("phone", _parse_phone)
NAIRA_AS_KOBO = ParsedType("naira", _parse_amount_kobo)
BATCH_SIZE = ParsedType("integer", _parse_batch_size)
SERIAL = ParsedType("serial", _parse_serial)
LAGOS_DATE = ParsedType("YYYY-MM-DD", _parse_date)
LAGOS_TIME = ParsedType("YYYY-MM-DD HH:MM", _parse_lagos_time)
TRANSACTION_KEY = ParsedType("transaction", _parse_transaction_key)
TEXT_LINE = ParsedType("text", _parse_text_line)
RECORD_ID = add_normalization(click.UUID)
FILE_PATH = click.Path(dir_okay=False, readable=False, path_type=Path)

require_reason = click.option(
    "--reason", type=TEXT_LINE, required=True, help="Why; stored in the audit record."
)
