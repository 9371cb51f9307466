"""Keyed hashes of secrets. The key is held outside the database."""

import hmac
from enum import StrEnum

from kaadi.runtime import get_runtime


class HashPurpose(StrEnum):
    """Separates the hashes of equal values. Stored hashes depend on these strings."""

    KEY_FINGERPRINT = "key_fingerprint"
    OTP = "otp"
    TRANSACTION_PIN = "transaction_pin"
    PIN_RESET_CODE = "pin_reset_code"
    DEVICE_KEY = "device_key"
    CARD_PIN = "card_pin"
    CARD_RECOVERY = "card_recovery"
    REQUEST = "request"
    RECEIPT = "receipt"


def hash_secret(purpose: HashPurpose, secret: str, owner: object = "") -> bytes:
    """Return the HMAC-SHA256 of `secret`, bound to `purpose` and to a phone number or user ID."""
    key = get_runtime().settings.hmac_key.get_secret_value()
    return hmac.digest(key.encode(), f"{purpose}:{owner}:{secret}".encode(), "sha256")


def matches_hash(
    stored_hash: bytes | None, purpose: HashPurpose, secret: str, owner: object = ""
) -> bool:
    return hmac.compare_digest(stored_hash or b"", hash_secret(purpose, secret, owner))
