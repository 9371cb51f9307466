"""Interprets the text of a history search. kaadi.db.text_search has the rules for one term."""

from dataclasses import dataclass

import regex
from sqlalchemy import ColumnElement, true

from kaadi.clock import get_day_start
from kaadi.db.models.transactions import Transaction
from kaadi.db.text_search import Clause, build_clauses, split_terms
from kaadi.transactions.receipt_numbers import parse_receipt_number
from kaadi.transactions.search_dates import extract_date
from kaadi.transactions.search_tags import UNUSED_CARD_TAG, list_tags

# The label of a line that was copied from a receipt, unless it identifies a type.
_FIELD_LABEL = regex.compile(
    r"^(?:receipt(?: no\.?| number)?|status|date|plan|customer|narration|reason|fee|total"
    r"|balance after|new balance|(?:from|to)(?=:)):? (?=.)",
    regex.IGNORECASE,
)
_STATUS_NOTE = regex.compile(r" — not (?:paid|confirmed yet)\b")
_NOT_USED = regex.compile(r"\b(?:not used(?: yet)?|(?:used:? )?not yet)\b", regex.IGNORECASE)
_RECEIPT_NUMBER = regex.compile(r"\bKD\W*\w{4}\W*\w{4}\b", regex.IGNORECASE)
# A group of four characters, or both groups, may itself start with KD.
_RECEIPT_PREFIX = regex.compile(r"\bKD(?!\w{2}\b|\w{6}\b)", regex.IGNORECASE)


@dataclass(frozen=True)
class Interpretation:
    """Matches the transactions that satisfy `condition` and all of `clauses`."""

    condition: ColumnElement[bool]
    clauses: list[Clause]


def interpret_search(search: str) -> list[Interpretation]:
    """A date or receipt number is also interpreted as text: May and KD Pharmacy are names."""
    search = _STATUS_NOTE.sub("", _FIELD_LABEL.sub("", search))
    interpretations = [Interpretation(true(), _parse_clauses(search))]
    receipt_match = _RECEIPT_NUMBER.search(search)
    if receipt_match and (sequence_number := parse_receipt_number(receipt_match[0])):
        interpretations.append(Interpretation(Transaction.sequence_number == sequence_number, []))
    if date_match := extract_date(search):
        is_in_range = (Transaction.created_at >= get_day_start(date_match.start_date)) & (
            Transaction.created_at < get_day_start(date_match.end_date)
        )
        clauses = _parse_clauses(date_match.remaining_search)
        interpretations.append(Interpretation(is_in_range, clauses))
    return interpretations


def _parse_clauses(search: str) -> list[Clause]:
    phrase_clauses = [Clause([phrase], [UNUSED_CARD_TAG]) for phrase in _NOT_USED.findall(search)]
    parts = _RECEIPT_PREFIX.split(_NOT_USED.sub("", search), maxsplit=1)
    return phrase_clauses + [
        clause
        for part_index, part in enumerate(parts)
        for term in split_terms(part)
        for clause in build_clauses(term, list_tags(term, follows_receipt_prefix=part_index > 0))
    ]
