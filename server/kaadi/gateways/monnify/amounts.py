"""Conversion between kobo and the naira amounts of Monnify's API."""

from decimal import Decimal
from typing import Annotated

from pydantic import BeforeValidator, TypeAdapter

from kaadi.money import KOBO_PER_NAIRA

_decimal_adapter = TypeAdapter(Decimal)


def convert_to_naira(amount_kobo: int) -> int | float:
    """Return the JSON number for `amount_kobo`.

    The float is only serialized, never computed with, and `json` reproduces a decimal of up to
    15 significant digits exactly.
    """
    naira, kobo = divmod(amount_kobo, KOBO_PER_NAIRA)
    return naira if kobo == 0 else amount_kobo / KOBO_PER_NAIRA


def convert_to_kobo(naira: object) -> int:
    """Convert an integer, Decimal or numeric string. A fractional kobo raises ValueError."""
    amount_kobo = _decimal_adapter.validate_python(naira) * KOBO_PER_NAIRA
    if amount_kobo != amount_kobo.to_integral_value():
        raise ValueError(f"naira must be a whole number of kobo, got {naira}")
    return int(amount_kobo)


def round_to_kobo(naira: object) -> int:
    """Convert a fee or commission, which is a percentage and can have a fractional kobo."""
    return round(_decimal_adapter.validate_python(naira) * KOBO_PER_NAIRA)


KoboFromNaira = Annotated[int, BeforeValidator(convert_to_kobo)]
RoundedKobo = Annotated[int, BeforeValidator(round_to_kobo)]
