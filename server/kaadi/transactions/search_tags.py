"""The tags in a transaction's `search_text` that a search term may stand for.

The SQL function `build_search_tags` stores a tag for the type, status, balance, time and receipt
number, so that one index finds them together with the text. A tag is in upper case, so no folded
term matches it by accident. The words of a label are not stored, so changing them needs no
migration; a new transaction type needs one for its tag.
"""

import re
from string import digits

from kaadi.db.models.transactions import TransactionType
from kaadi.db.text_search import SearchTerm
from kaadi.payment_types import PAYMENT_TYPES
from kaadi.transactions.receipt_numbers import format_receipt_fragment

UNUSED_CARD_TAG = "#ZCN"

_WALLET_TRANSFER_WORDS = PAYMENT_TYPES[TransactionType.TRANSFER_WALLET].search_words
# The fixed words of rows and receipts. A term matches the start of one.
_TYPE_WORDS_BY_TAG = {
    "#XCF": "scratch cards funding serial added to your wallet paid with kaadi",
    "#XDR": "deposits refunds cards serial added to your wallet paid with kaadi",
    "#XCD": PAYMENT_TYPES[TransactionType.CARD_DEPOSIT].search_words,
    "#XWD": f"{_WALLET_TRANSFER_WORDS} sent to",
    "#XWC": f"{_WALLET_TRANSFER_WORDS} received from",
    "#XBT": PAYMENT_TYPES[TransactionType.TRANSFER_BANK].search_words,
    "#XAT": PAYMENT_TYPES[TransactionType.AIRTIME].search_words,
    "#XDB": PAYMENT_TYPES[TransactionType.DATA].search_words,
    "#XBP": PAYMENT_TYPES[TransactionType.BILL].search_words,
    "#XCS": "scratch cards sales sold serial agent",
    "#XAJ": "kaadi balance adjustments",
}
# Whole words only, because Success is a name. A failed wallet payment has the status reversed.
_STATE_TAGS_BY_WORD = {
    "pending": ["#ZSP"],
    "successful": ["#ZSS"],
    "failed": ["#ZSF", "#ZSR"],
    "reversed": ["#ZSR"],
    "cancelled": ["#ZSR"],
    "used": ["#ZCU"],
    "unused": [UNUSED_CARD_TAG],
    "free": ["#ZFF"],
}
# A balance or a time is stored in letters, so that 500 does not find a balance of ₦12,500.
_DIGITS_TO_LETTERS = str.maketrans(digits, "BCDFGHJKLM")
# A longer number is an account number, a phone number or a serial.
_PLAIN_AMOUNT = re.compile(r"[1-9][0-9]{0,8}")
_WHOLE_FRAGMENT_LENGTHS = (len("-7Q4M"), len("-7Q4M-X2PA"))


def list_tags(term: SearchTerm, *, follows_receipt_prefix: bool) -> list[str]:
    if term["hour"]:
        return [f"@{term['hour']:0>2}{term['minute']}".translate(_DIGITS_TO_LETTERS)]
    word = term[0].lower()
    tags = [tag for tag, words in _TYPE_WORDS_BY_TAG.items() if f" {word}" in f" {words}"]
    tags += _STATE_TAGS_BY_WORD.get(word, [])
    if term["naira"] or _PLAIN_AMOUNT.fullmatch(word):
        naira = (term["naira"] or word).replace(",", "")
        tags.append(f"={naira}.{term['kobo'] or ''}".translate(_DIGITS_TO_LETTERS))
    fragment = format_receipt_fragment(word)
    # Without the prefix, a few characters would match the receipt numbers of unrelated rows.
    if fragment and (follows_receipt_prefix or len(fragment) in _WHOLE_FRAGMENT_LENGTHS):
        tags.append(fragment)
    return tags
