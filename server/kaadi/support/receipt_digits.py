"""Recognizes the long numbers of a user's own receipts, which support must be able to read."""

from uuid import UUID

from sqlalchemy import Connection, func, select

from kaadi.db.models.transactions import Transaction
from kaadi.payment_types import EXTERNAL_TYPES
from kaadi.support.masking import list_long_numbers


def find_receipt_digits(connection: Connection, user_id: UUID, text: str) -> set[str]:
    """Return the digits of the user's electricity tokens and session IDs that occur in `text`."""
    numbers = list_long_numbers(text)
    if not numbers:
        return set()
    # A payment has at most one of the two.
    value = func.coalesce(Transaction.token, Transaction.session_id)
    digits = func.regexp_replace(value, "[^0-9]", "", "g")
    statement = select(digits).where(
        Transaction.user_id == user_id, Transaction.type.in_(EXTERNAL_TYPES), digits.in_(numbers)
    )
    return set(connection.scalars(statement))
