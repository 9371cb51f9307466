"""Field types that normalize input as people type or paste it."""

from typing import Annotated

import phonenumbers
import regex
from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints

from kaadi.text import normalize_text

# The largest integer that JavaScript represents exactly.
MAX_JSON_INTEGER = 2**53 - 1
NIGERIA_CALLING_CODE = 234

_DIGIT_SEPARATORS = regex.compile(r"[\s\p{Dash}]")
_CONTROL_OR_SURROGATE = regex.compile(r"(?![\t\n\r])[\p{Control}\p{Surrogate}]")
_INVALID_PHONE_MESSAGE = "phone must be a Nigerian mobile number, such as 0803 000 0001"


def normalize_phone(text: str) -> str:
    """Return `text` in E.164 format, or raise ValueError unless it is a Nigerian mobile number."""
    text = normalize_text(text)
    # phonenumbers would convert letters to keypad digits, turning a typo into another number.
    if any(character.isalpha() for character in text):
        raise ValueError(_INVALID_PHONE_MESSAGE)
    try:
        number = phonenumbers.parse(text, "NG")
    except phonenumbers.NumberParseException:
        raise ValueError(_INVALID_PHONE_MESSAGE) from None
    is_mobile = phonenumbers.number_type(number) == phonenumbers.PhoneNumberType.MOBILE
    if number.country_code != NIGERIA_CALLING_CODE or not is_mobile:
        raise ValueError(_INVALID_PHONE_MESSAGE)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_national_phone(e164_phone: str) -> str:
    """Return a result of `normalize_phone` as people write it, such as 0803 000 0001."""
    national_number = int(e164_phone.removeprefix(f"+{NIGERIA_CALLING_CODE}"))
    number = phonenumbers.PhoneNumber(NIGERIA_CALLING_CODE, national_number)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)


def remove_separators(value: object) -> object:
    return _DIGIT_SEPARATORS.sub("", normalize_text(value)) if isinstance(value, str) else value


def parse_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if _CONTROL_OR_SURROGATE.search(value):
        raise ValueError("text must not contain control characters or lone surrogates")
    return normalize_text(value).strip()


def parse_line(value: object) -> object:
    text = parse_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


# List these after a field's length or pattern constraints, which then apply to the result.
WITHOUT_SEPARATORS = BeforeValidator(remove_separators)
MULTILINE_TEXT = BeforeValidator(parse_text)
SINGLE_LINE_TEXT = BeforeValidator(parse_line)

# For a response field whose value comes from the provider or may have been stored unnormalized.
NormalizedText = Annotated[str, AfterValidator(normalize_text)]

AmountKobo = Annotated[int, Field(strict=True, gt=0, le=MAX_JSON_INTEGER)]
Phone = Annotated[
    str, Field(max_length=32, examples=["08030000001"]), AfterValidator(normalize_phone)
]
CodeDigits = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), WITHOUT_SEPARATORS]
PinDigits = Annotated[str, StringConstraints(pattern=r"^[0-9]{4}$")]
# Pydantic ignores `repr` and `exclude` inside a union, so an optional field sets them itself.
SixDigitCode = Annotated[CodeDigits, Field(repr=False)]
NewPin = Annotated[PinDigits, Field(repr=False)]
# Excluded from serialization, and therefore from the fingerprint of a request.
TransactionPin = Annotated[NewPin, Field(exclude=True)]
