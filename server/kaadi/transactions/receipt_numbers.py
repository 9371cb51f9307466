"""Receipt numbers such as KD-7Q4M-X2PA: unique, and short enough to read over the phone.

A receipt number is the transaction's sequence number in Crockford's base 32. The number is first
multiplied by an odd constant modulo 2**40, which is reversible and spreads consecutive values
apart, so that a misheard character is unlikely to name another transaction. The SQL function
`build_search_tags` computes the same encoding.
"""

import re
from base64 import b32hexdecode, b32hexencode

_BYTE_COUNT = 5
_MODULUS = 2**40
_MULTIPLIER = 0x9E3779B97F
_INVERSE_MULTIPLIER = pow(_MULTIPLIER, -1, _MODULUS)

_BASE32HEX_ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUV"
_CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
_TO_CROCKFORD = str.maketrans(_BASE32HEX_ALPHABET, _CROCKFORD_ALPHABET)
# O, I and L are read as the digits that they resemble.
_FROM_CROCKFORD = str.maketrans(_CROCKFORD_ALPHABET + "OIL", _BASE32HEX_ALPHABET + "011")
# A line copied from a shared receipt has its label before the prefix.
_RECEIPT_NUMBER = re.compile(r"(?:.*KD)?([0-9A-TV-Z]{8})")
_FRAGMENT = re.compile(r"([0-9A-TV-Z]{1,8})")


def format_receipt_number(sequence_number: int) -> str:
    value = sequence_number * _MULTIPLIER % _MODULUS
    code = b32hexencode(value.to_bytes(_BYTE_COUNT)).decode().translate(_TO_CROCKFORD)
    return f"KD-{code[:4]}-{code[4:]}"


def parse_receipt_number(text: str) -> int | None:
    """Return the sequence number, or None unless `text` has the form of a receipt number."""
    match = _RECEIPT_NUMBER.fullmatch(re.sub(r"\W", "", text).upper())
    if match is None:
        return None
    value = int.from_bytes(b32hexdecode(match[1].translate(_FROM_CROCKFORD)))
    return value * _INVERSE_MULTIPLIER % _MODULUS


def format_receipt_fragment(text: str) -> str | None:
    """Return one or both groups of a receipt number, or their start, with a hyphen before each."""
    match = _FRAGMENT.fullmatch(re.sub("[ -]", "", text).upper())
    if match is None:
        return None
    code = match[1].translate(_FROM_CROCKFORD).translate(_TO_CROCKFORD)
    return f"-{code[:4]}-{code[4:]}".rstrip("-")
