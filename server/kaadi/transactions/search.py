"""Converts search text to a condition on transactions. docs/database.md explains the design.

The conditions use only columns that the search indexes include.
"""

from collections.abc import Collection
from contextlib import suppress
from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, and_, or_, true

from kaadi.clock import LAGOS, get_day_start, get_lagos_today
from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.db.text_search import match_term, split_terms
from kaadi.payment_types import PAYMENT_TYPES
from kaadi.transactions.receipt_numbers import parse_receipt_number

_IS_CREDIT = Transaction.direction == Direction.CREDIT
_IS_LINKED = Transaction.linked_transaction_id.is_not(None)
# The fixed words of rows and receipts: the type that shows them, its condition, and the words.
_LABELS = (
    *((key, true(), payment_type.search_words) for key, payment_type in PAYMENT_TYPES.items()),
    (TransactionType.CARD_FUND, true(), "card serial added to your wallet"),
    (TransactionType.CARD_FUND, ~_IS_LINKED, "scratch cards funding"),
    (TransactionType.CARD_FUND, _IS_LINKED, "deposits refunds"),
    (TransactionType.TRANSFER_WALLET, ~_IS_CREDIT, "sent to"),
    (TransactionType.TRANSFER_WALLET, _IS_CREDIT, "received from"),
    (TransactionType.CARD_SALE, true(), "scratch cards sales sold serial agent"),
    (TransactionType.ADJUSTMENT, true(), "kaadi balance adjustments"),
)
# Whole words only, because Success is a name. A failed wallet payment has the status reversed.
_STATUSES_BY_WORD = {status.value: [status] for status in TransactionStatus} | {
    "failed": [TransactionStatus.FAILED, TransactionStatus.REVERSED]
}
_DATE_FORMATS = ("%d %b %Y", "%d %B %Y", "%d %b %Y, %H:%M")


def build_search_condition(search: str, types: Collection[TransactionType]) -> ColumnElement[bool]:
    """Match every term of `search`, or all of it as a receipt number or a date."""
    sequence_number = parse_receipt_number(search)
    # Without its prefix, a receipt number may also be a name or a number of eight characters.
    if sequence_number is not None and search.upper().startswith("KD"):
        return Transaction.sequence_number == sequence_number
    term_conditions = (
        or_(*_match_labels(term[0].lower(), types), match_term(Transaction.search_text, term))
        for term in split_terms(search)
    )
    condition = and_(true(), *term_conditions)
    if sequence_number is not None:
        condition |= Transaction.sequence_number == sequence_number
    if day := _parse_date(search):
        start_time, end_time = get_day_start(day), get_day_start(day + timedelta(days=1))
        condition |= (Transaction.created_at >= start_time) & (Transaction.created_at < end_time)
    return condition


def _match_labels(word: str, types: Collection[TransactionType]) -> list[ColumnElement[bool]]:
    """Labels outside `types` are omitted, because an alternative rules out the trigram index."""
    conditions: list[ColumnElement[bool]] = [
        (Transaction.type == label_type) & condition
        for label_type, condition, label in _LABELS
        if label_type in types and f" {word}" in f" {label}"
    ]
    if word in _STATUSES_BY_WORD:
        conditions.append(Transaction.status.in_(_STATUSES_BY_WORD[word]))
    return conditions


def _parse_date(search: str) -> date | None:
    """Parse a date as a receipt shows it. The default year is the current one."""
    for text in (search, f"{search} {get_lagos_today().year}"):
        for date_format in _DATE_FORMATS:
            with suppress(ValueError):
                day = datetime.strptime(text, date_format).replace(tzinfo=LAGOS).date()
                return day if date.min < day < date.max else None
    return None
