"""Card fields, and the request and response of the card lookup."""

from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from kaadi.api.fields import WITHOUT_SEPARATORS
from kaadi.api.models import ApiModel
from kaadi.cards.pins import MAX_UNREADABLE_DIGITS, UNREADABLE_DIGIT
from kaadi.cards.serials import SERIAL_PATTERN


def _limit_unreadable_digits(partial_card_pin: str) -> str:
    if partial_card_pin.count(UNREADABLE_DIGIT) > MAX_UNREADABLE_DIGITS:
        raise ValueError(f"at most {MAX_UNREADABLE_DIGITS} digits may be '{UNREADABLE_DIGIT}'")
    return partial_card_pin


Serial = Annotated[str, StringConstraints(pattern=SERIAL_PATTERN), WITHOUT_SEPARATORS]
CardPinDigits = Annotated[str, StringConstraints(pattern=r"^[0-9]{16}$"), WITHOUT_SEPARATORS]
CardPin = Annotated[CardPinDigits, Field(repr=False)]
PartialCardPin = Annotated[
    str,
    StringConstraints(pattern=r"^[0-9?]{16}$"),
    WITHOUT_SEPARATORS,
    AfterValidator(_limit_unreadable_digits),
    Field(
        repr=False, description="The card PIN with '?' for each of up to four unreadable digits."
    ),
]


class CardLookupRequest(ApiModel):
    card_pin: CardPin


class CardLookupResponse(ApiModel):
    value_kobo: int
