"""Card PINs, which are stored only as keyed hashes."""

from kaadi.hashing import HashPurpose, hash_secret

CARD_PIN_LENGTH = 16
UNREADABLE_DIGIT = "?"
MAX_UNREADABLE_DIGITS = 4


def hash_card_pin(card_pin: str) -> bytes:
    return hash_secret(HashPurpose.CARD_PIN, card_pin)
