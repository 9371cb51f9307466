"""Masks card PINs in a user's text. It looks up no card, so it confirms no guessed PIN."""

import re
from itertools import accumulate, count

from kaadi.cards.pins import CARD_PIN_LENGTH

MASK_CHARACTER = "•"
MASKED_DIGIT_COUNT = CARD_PIN_LENGTH - 4

# Groups of digits joined by anything but letters, such as commas, dots or line breaks.
_DIGIT_RUN = re.compile(r"\d+(?:[\W_]+\d+)*")
# Groups of digits joined only by spaces or hyphens, which is how most people type one number.
_SPACED_NUMBER = re.compile(r"\d+(?:[ -]+\d+)*")
# Five groups of four digits, unless the first or last is a card's value next to its PIN.
_ELECTRICITY_TOKEN = re.compile(r"(?!\d\d00)\d{4}(?:[ -]\d{4}){4}(?<!00)")


def mask_card_pins(text: str) -> str:
    """Mask all but the last four digits of every 16-digit number, however it is spaced."""
    return _DIGIT_RUN.sub(_mask_digit_run, text)


def _mask_digit_run(run: re.Match[str]) -> str:
    """Prefer a spaced number inside `run`, so that a serial after a comma stays readable."""
    for number in _SPACED_NUMBER.finditer(run[0]):
        masked_number = _mask_number(number)
        if masked_number != number[0]:
            prefix, suffix = run[0][: number.start()], run[0][number.end() :]
            return mask_card_pins(prefix) + masked_number + mask_card_pins(suffix)
    return _mask_number(run)


def _mask_number(number: re.Match[str]) -> str:
    if _ELECTRICITY_TOKEN.fullmatch(number[0]):
        return number[0]
    masked_indexes = {
        index
        for start_index in _find_pin_start_indexes(number[0])
        for index in range(start_index, start_index + MASKED_DIGIT_COUNT)
    }
    digit_indexes = count()
    return re.sub(
        r"\d",
        lambda digit: MASK_CHARACTER if next(digit_indexes) in masked_indexes else digit[0],
        number[0],
    )


def _find_pin_start_indexes(number: str) -> set[int]:
    """Return the index of each digit at which whole groups add up to the length of a PIN."""
    boundaries = set(accumulate(map(len, re.findall(r"\d+", number)), initial=0))
    start_indexes = {index for index in boundaries if index + CARD_PIN_LENGTH in boundaries}
    consecutive_indexes = set(range(0, max(boundaries), CARD_PIN_LENGTH))
    return consecutive_indexes if consecutive_indexes <= start_indexes else start_indexes
