"""The text of a payout that appears in the recipient's bank alert."""

import unicodedata

_MAX_LENGTH = 100
_SEPARATOR = " - "
_MAX_NAME_LENGTH = 40
# These have no Unicode decomposition into ASCII.
_ASCII_EQUIVALENTS = str.maketrans("ƁɓƊɗƘƙƳƴ₦‘’ʼ–—", "BbDdKkYyN'''--")


def build_payout_narration(sender_name: str, narration: str | None, receipt_number: str) -> str:
    """Return a text such as "Amaka Obi - Rent - KD-7Q4M-X2PA", cutting `narration` to fit."""
    parts = [_convert_to_ascii(sender_name)[:_MAX_NAME_LENGTH], _convert_to_ascii(narration or "")]
    prefix = _SEPARATOR.join(filter(None, parts)) or "Kaadi"
    suffix = _SEPARATOR + receipt_number
    return prefix[: _MAX_LENGTH - len(suffix)].rstrip() + suffix


def _convert_to_ascii(text: str) -> str:
    """The provider documents no character set, and a bank's alert is usually an SMS."""
    decomposed_text = unicodedata.normalize("NFKD", text.translate(_ASCII_EQUIVALENTS))
    return " ".join(decomposed_text.encode("ascii", "ignore").decode().split())
