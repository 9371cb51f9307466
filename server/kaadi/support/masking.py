"""Masks card PINs in a user's text. It looks up no card, so it confirms no guessed PIN."""

import re
from collections.abc import Container
from itertools import accumulate, count, pairwise

from kaadi.cards.pins import CARD_PIN_LENGTH

MASK_CHARACTER = "•"
VISIBLE_DIGIT_COUNT = 4

# Groups of digits joined by anything but letters, such as commas, dots or line breaks.
_DIGIT_RUN = re.compile(r"\d+(?:[\W_]+\d+)*")
# Groups of digits joined only by spaces or hyphens, which is how most people type one number.
# It does not end inside four groups of four with any one separator, such as a PIN with dots.
_SPACED_NUMBER = re.compile(r"(?:\d{4}([\W_]+)(?:\d{4}\1){2,}(?=\d{4}(?!\d))|\d+[ -]+)*\d+")
# A PIN in groups of four, with more digits joined to its first or last group.
_JOINED_PIN = re.compile(r"\b(?:(?:\d{4}[ ./-]){3}\d{5,}|\d{5,}(?:[ ./-]\d{4}){3})\b")


def mask_card_pins(text: str, exempt_numbers: Container[str] = ()) -> str:
    """Mask all but the last four digits of whatever could contain a PIN, however it is spaced.

    `exempt_numbers` holds the digits of the numbers that are known not to be PINs.
    """
    return _DIGIT_RUN.sub(lambda run: _mask_digit_run(run[0], exempt_numbers), text)


def list_long_numbers(text: str) -> list[str]:
    """Return the digits of each number in `text` that is at least as long as a PIN."""
    numbers = (_extract_digits(number[0]) for number in _SPACED_NUMBER.finditer(text))
    return [number for number in numbers if len(number) >= CARD_PIN_LENGTH]


def _extract_digits(number: str) -> str:
    return re.sub(r"\D", "", number)


def _mask_digit_run(run: str, exempt_numbers: Container[str]) -> str:
    """Prefer a spaced number inside `run`, so that a serial after a comma stays readable."""
    for number in _SPACED_NUMBER.finditer(run):
        is_exempt = _extract_digits(number[0]) in exempt_numbers
        if is_exempt or _find_pin_spans(number[0]):
            prefix = mask_card_pins(run[: number.start()], exempt_numbers)
            suffix = mask_card_pins(run[number.end() :], exempt_numbers)
            return prefix + (number[0] if is_exempt else _mask_number(number[0])) + suffix
    return _mask_number(run)


def _mask_number(number: str) -> str:
    masked_indexes = {
        index
        for start, end in _find_pin_spans(number)
        for index in range(start, end - VISIBLE_DIGIT_COUNT)
    }
    digit_indexes = count()
    return re.sub(
        r"\d",
        lambda digit: MASK_CHARACTER if next(digit_indexes) in masked_indexes else digit[0],
        number,
    )


def _find_pin_spans(number: str) -> list[tuple[int, int]]:
    """Return the digit ranges of whole groups that add up to a PIN, and of any longer group."""
    boundaries = list(accumulate(map(len, re.findall(r"\d+", number)), initial=0))
    start_indexes = {index for index in boundaries if index + CARD_PIN_LENGTH in boundaries}
    consecutive_indexes = set(range(0, boundaries[-1], CARD_PIN_LENGTH))
    if consecutive_indexes <= start_indexes:
        start_indexes = consecutive_indexes
    if not start_indexes and _JOINED_PIN.search(number):
        return [(0, boundaries[-1])]
    return [
        *((start, start + CARD_PIN_LENGTH) for start in start_indexes),
        *((start, end) for start, end in pairwise(boundaries) if end - start > CARD_PIN_LENGTH),
    ]
