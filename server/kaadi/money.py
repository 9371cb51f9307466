"""The units of money, and the conversion of kobo to naira for display."""

from decimal import Decimal

KOBO_PER_NAIRA = 100


def to_decimal_naira(amount_kobo: int) -> Decimal:
    """Return the exact amount with two decimal places."""
    return Decimal(amount_kobo).scaleb(-2)


def format_naira(amount_kobo: int) -> str:
    sign = "-" if amount_kobo < 0 else ""
    return f"{sign}₦{to_decimal_naira(abs(amount_kobo)):,}"
