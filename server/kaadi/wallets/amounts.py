"""Converts kobo to naira for display."""

from decimal import Decimal


def to_decimal_naira(amount_kobo: int) -> Decimal:
    """Return the exact amount with two decimal places."""
    return Decimal(amount_kobo).scaleb(-2)


def format_naira(amount_kobo: int) -> str:
    return f"₦{to_decimal_naira(amount_kobo):,}"
