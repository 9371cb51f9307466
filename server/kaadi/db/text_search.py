"""Matches search text, as people type it, against text in the database."""

import unicodedata
from functools import partial

import regex
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, func, true

_ZERO_AFTER_CALLING_CODE = regex.compile(r"(?<=\b234) ?\(0\)|(?<=\+234\W*)0")
_SEPARATOR = r"[ ().\p{Dash}]"
_END_OF_NUMBER = r"(?![.,]?\d|\w)"
_PHONE = rf"(?:\+?234|0){_SEPARATOR}*[789][01](?:{_SEPARATOR}*\d){{8}}{_END_OF_NUMBER}"
_AMOUNT = (
    r"\+?(?:(?P<currency>₦|NGN|N) ?|(?=[\d,]+\.\d|\d+,\d))"
    rf"(?P<naira>\d+(?:,\d+)*)(?:\.(?P<kobo>\d\d?))?{_END_OF_NUMBER}"
)
_DIGIT_GROUPS = rf"\+?\d+(?:{_SEPARATOR}+(?!{_PHONE}|{_AMOUNT})\d+)*{_END_OF_NUMBER}"
_WORD = r"[^ ().,:;·\"“”\p{Dash}]+"
_TERM = regex.compile(
    rf"{_AMOUNT}|(?P<number>{_PHONE}|{_DIGIT_GROUPS})|{_WORD}(?:(?<=\d)\.{_WORD})?",
    regex.IGNORECASE,
)
_SHORT_WORD = regex.compile(r"\p{Letter}{1,2}")
# Has a trigram, for which the start of a word suffices, and no character that LIKE interprets.
_INDEXABLE_SUBSTRING = regex.compile(r"(?= [[:alnum:]]|.*[[:alnum:]]{3})[^%_\\]+")

SearchTerm = regex.Match[str]


def fold_text(text: SQLColumnExpression[str | None] | str) -> ColumnElement[str]:
    """Call the database function that drops case, tone marks, hooks and apostrophes."""
    return func.fold_text(text, type_=Text)


def match_search(folded_text: SQLColumnExpression[str | None], search: str) -> ColumnElement[bool]:
    """Require that `folded_text` contains each term of `search`, in any order."""
    return and_(true(), *(match_term(folded_text, term) for term in split_terms(search)))


def split_terms(search: str) -> list[SearchTerm]:
    """Split `search` into amounts, numbers and words. A number may contain spaces."""
    compatible_search = unicodedata.normalize("NFKC", search)
    return list(_TERM.finditer(_ZERO_AFTER_CALLING_CODE.sub("", compatible_search)))


def match_term(
    folded_text: SQLColumnExpression[str | None], term: SearchTerm
) -> ColumnElement[bool]:
    """`folded_text` must have a space before each word, including the first."""
    match_part = partial(_match_substring, folded_text)
    if _SHORT_WORD.fullmatch(term.string):
        return match_part(f" {term[0]}")
    # Below, a part that all alternatives share precedes them, so most rows need one comparison.
    # It avoids LIKE, whose selectivity the planner would count twice.
    if term["number"]:
        *first_groups, last_group = groups = regex.findall(r"\d+", term["number"])
        has_number = match_part("".join(groups))
        if not first_groups:
            return has_number
        has_separate_numbers = and_(*(match_part(f" {group}") for group in groups))
        return _match_unindexed(folded_text, last_group) & (has_number | has_separate_numbers)
    if term["currency"] or term["kobo"]:
        # The space and the point keep ₦500 from matching 1500.00 and 5000.00.
        has_amount = match_part(f" {term['naira']}.{term['kobo'] or ''}")
        # A narration may contain the amount as it was typed, such as N500.
        has_typed_amount = match_part(f" {term[0]}")
        return _match_unindexed(folded_text, term["naira"]) & (has_amount | has_typed_amount)
    return match_part(term["naira"] or term[0])


def _match_substring(
    folded_text: SQLColumnExpression[str | None], substring: str
) -> ColumnElement[bool]:
    """LIKE can use a trigram index, but would read all of it for a pattern without a trigram."""
    if _INDEXABLE_SUBSTRING.fullmatch(substring):
        return folded_text.like(fold_text(f"%{substring}%"))
    return _match_unindexed(folded_text, substring)


def _match_unindexed(
    folded_text: SQLColumnExpression[str | None], substring: str
) -> ColumnElement[bool]:
    return func.strpos(folded_text, fold_text(substring)) > 0
