"""Prints the word lists that the app bundles: `python -m kaadi.word_lists`."""

import json
from typing import get_args

from kaadi.outlets.states import StateName
from kaadi.receipts.formatting import INITIALISMS_WITH_VOWELS, TITLE_CASE_ABBREVIATIONS

WORD_LISTS = {
    "states": get_args(StateName),
    "initialismsWithVowels": INITIALISMS_WITH_VOWELS,
    "titleCaseAbbreviations": TITLE_CASE_ABBREVIATIONS,
}

if __name__ == "__main__":
    print(json.dumps(WORD_LISTS, indent=2))
