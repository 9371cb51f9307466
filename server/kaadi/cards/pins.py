"""Card PINs, which are stored only as keyed hashes."""

from itertools import product
from string import digits

from kaadi.hashing import HashPurpose, hash_secret

CARD_PIN_LENGTH = 16
UNREADABLE_DIGIT = "?"
MAX_UNREADABLE_DIGITS = 4


def hash_card_pin(card_pin: str) -> bytes:
    return hash_secret(HashPurpose.CARD_PIN, card_pin)


def list_candidate_pins(partial_card_pin: str) -> list[str]:
    """Return every PIN that agrees with the readable digits of `partial_card_pin`."""
    choices = [digits if digit == UNREADABLE_DIGIT else digit for digit in partial_card_pin]
    return ["".join(candidate) for candidate in product(*choices)]
