"""Converts search text, as people type it, to a condition on transactions."""

import re

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, case, func, literal_column

from kaadi.db.models.transactions import Transaction, TransactionType
from kaadi.transactions.receipt_numbers import parse_receipt_number

_NAME_KEYS = (
    "fullName",
    "accountName",
    "customerName",
    "agentName",
    "bankName",
    "billerName",
    "planName",
    "network",
    "customerRef",
)
_NUMBER_KEYS = ("phone", "accountNumber", "customerRef", "serial")
# A zero after the country code, separators, and the direction marks around a copied number.
_NUMBER_PUNCTUATION = re.compile(
    r"(?<=234)\s*\(0\)|(?<=\+234)\s*0|[\s().+\-\u2010-\u2015\u202a-\u202e]"
)

_HOOKED_LETTERS = "ƁɓƊɗƘƙƳƴ"
_PLAIN_LETTERS = "bbddkkyy"
# Combining tone marks, dots above and below, and apostrophes.
_IGNORED_CHARACTERS = "\u0300\u0301\u0302\u0303\u0304\u0307\u0308\u030c\u0323\u0329'’ʼ"

# Words that the app shows for a transaction and that no counterparty field contains.
_IS_CARD_FUND = Transaction.type == TransactionType.CARD_FUND
_TYPE_LABEL = case(
    (_IS_CARD_FUND & Transaction.linked_transaction_id.is_not(None), "deposit refund"),
    (_IS_CARD_FUND, "scratch card"),
    (Transaction.type == TransactionType.CARD_DEPOSIT, "deposit"),
    (Transaction.type == TransactionType.AIRTIME, "airtime"),
    (Transaction.type == TransactionType.DATA, "data"),
    (Transaction.type == TransactionType.ADJUSTMENT, "kaadi balance adjustment"),
)


def is_receipt_number(search: str) -> bool:
    """Require the prefix, because an eight-letter name also parses as a receipt number."""
    return search.upper().startswith("KD") and parse_receipt_number(search) is not None


def parse_digits(search: str) -> str | None:
    """Return the digits of `search`, or None if it is not a number."""
    digits = _NUMBER_PUNCTUATION.sub("", search)
    return digits if digits.isdecimal() else None


def build_search_condition(search: str) -> ColumnElement[bool]:
    sequence_number = parse_receipt_number(search)
    if is_receipt_number(search):
        return Transaction.sequence_number == sequence_number
    digits = parse_digits(search)
    condition = _match_number(digits) if digits else _match_names(search)
    if sequence_number is None:
        return condition
    return condition | (Transaction.sequence_number == sequence_number)


def fold_text(text: SQLColumnExpression[str | None] | str) -> ColumnElement[str]:
    """Convert to lower case without diacritics, so that "adebayo" equals "Adébáyọ̀"."""
    decomposed_text = func.normalize(text, literal_column("NFD"))
    # translate deletes the characters that have no counterpart in its last argument.
    return func.lower(
        func.translate(decomposed_text, _HOOKED_LETTERS + _IGNORED_CHARACTERS, _PLAIN_LETTERS),
        type_=Text,
    )


def match_words(text: SQLColumnExpression[str | None], search: str) -> ColumnElement[bool]:
    """Require that `text` contains each word of `search`, in any order."""
    return and_(*(func.strpos(fold_text(text), fold_text(word)) > 0 for word in search.split()))


def _match_number(digits: str) -> ColumnElement[bool]:
    national_phone = func.replace(Transaction.counterparty["phone"].astext, "+234", "0")
    numbers = func.concat_ws(" ", national_phone, *_list_counterparty_fields(_NUMBER_KEYS))
    return func.strpos(numbers, digits) > 0


def _match_names(search: str) -> ColumnElement[bool]:
    names = func.concat_ws(
        " ", _TYPE_LABEL, Transaction.narration, *_list_counterparty_fields(_NAME_KEYS)
    )
    return match_words(names, search)


def _list_counterparty_fields(keys: tuple[str, ...]) -> list[ColumnElement[str]]:
    return [Transaction.counterparty[key].astext for key in keys]
