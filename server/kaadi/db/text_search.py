"""Matches search text, as people type it, against the `search_text` column of a table.

The column has a space before each word. The SQL function `fold_text` drops case, tone marks, hooks,
hyphens and apostrophes from it and from each term. Every term must match, in any order and anywhere
in a word, so "bayo" finds Adébáyọ̀. A search of one or two letters matches the start of a word, and
an amount with ₦ or decimals does not match a larger amount.

The columns are generated and stored, so a migration that changes one of their functions must drop
and add them again.
"""

import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

import regex
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, func, or_, select, true

_ZERO_AFTER_CALLING_CODE = regex.compile(r"(?<=\b234) ?\(0\)|(?<=\+234\W*)0")
_NAIRA_AFTER_AMOUNT = regex.compile(r"(?<=\d) ?naira\b", regex.IGNORECASE)
_SEPARATOR = r"[ ().\p{Dash}]"
_END_OF_NUMBER = r"(?![.,]?\d|\w)"
_PHONE = rf"(?:\+?234|0){_SEPARATOR}*[789][01](?:{_SEPARATOR}*\d){{8}}{_END_OF_NUMBER}"
# On a keyboard without ₦, people type N or #.
_AMOUNT = (
    r"\+?(?:(?P<currency>₦|NGN|N|#) ?|(?=[\d,]+\.\d|\d+,\d))"
    rf"(?P<naira>\d+(?:,\d+)*)(?:\.(?P<kobo>\d\d?))?{_END_OF_NUMBER}"
)
_TIME = r"(?P<hour>\d\d?):(?P<minute>\d\d)\b"
_DIGIT_GROUPS = rf"\+?\d+(?:{_SEPARATOR}+(?!{_PHONE}|{_AMOUNT}|{_TIME})\d+)*{_END_OF_NUMBER}"
_WORD = r"[^ ().,:;·\"“”\p{Dash}]+"
_TERM = regex.compile(
    rf"{_TIME}|{_AMOUNT}|(?P<number>(?P<phone>{_PHONE})|{_DIGIT_GROUPS})"
    rf"|{_WORD}(?:(?<=\d)\.{_WORD})?",
    regex.IGNORECASE,
)
_SHORT_WORD = regex.compile(r"\p{Letter}{1,2}")
# The start of a word is a trigram too. Whether other scripts have any depends on LC_CTYPE.
_TRIGRAM = regex.compile(r"[ (.:&/][a-zA-Z0-9]|(?:[a-zA-Z0-9][\u0300-\u036f]*){3}")
# Most rows have the trigrams of a round number, such as 500 and 000 for 5000.
_ROUND_NUMBER = regex.compile(r" ?\d[0,.]{3,}")
_LIKE_METACHARACTER = regex.compile(r"[\\%_]")
_REGEX_METACHARACTER = regex.compile(r"[\\^$.|?*+()[\]{}]")
_ESCAPED_MATCH = r"\\\g<0>"
_NATIONAL_NUMBER_LENGTH = 10

SearchTerm = regex.Match[str]
SearchColumn = SQLColumnExpression[str | None]


@dataclass(frozen=True)
class Clause:
    """Matches text that contains any of `substrings`, once folded, or any of `tags`, as it is."""

    substrings: Sequence[str]
    tags: Sequence[str] = ()

    @property
    def is_indexable(self) -> bool:
        """Without a selective trigram in each substring, a trigram index returns most rows."""
        return all(
            _TRIGRAM.search(unicodedata.normalize("NFD", text))
            and not _ROUND_NUMBER.fullmatch(text)
            for text in self.substrings
        )


def match_search(column: SearchColumn, search: str) -> ColumnElement[bool]:
    clauses = (clause for term in split_terms(search) for clause in build_clauses(term))
    return match_clauses(column, clauses)


def split_terms(search: str) -> list[SearchTerm]:
    """Split `search` into times, amounts, numbers and words. A number may contain spaces."""
    compatible_search = _NAIRA_AFTER_AMOUNT.sub("", unicodedata.normalize("NFKC", search))
    return list(_TERM.finditer(_ZERO_AFTER_CALLING_CODE.sub("", compatible_search)))


def build_clauses(term: SearchTerm, tags: Sequence[str] = ()) -> list[Clause]:
    """Return clauses that all match a text with `term` or with one of `tags`."""
    if _SHORT_WORD.fullmatch(term.string):
        return [Clause([f" {term[0]}"], tags)]
    if term["number"]:
        return _build_number_clauses(term, tags)
    if term["currency"] or term["kobo"]:
        # The space and the point keep ₦500 from matching 1500.00 and 5000.00. A narration may
        # contain the amount as it was typed, such as Rent:N500 or (2.5 litres).
        typed_amount = term[0] if term["currency"] else f"({term[0]}"
        return [Clause([f" {term['naira']}.{term['kobo'] or ''}", typed_amount], tags)]
    return [Clause([term["naira"] or term[0]], tags)]


def match_clauses(column: SearchColumn, clauses: Iterable[Clause]) -> ColumnElement[bool]:
    """Build the condition that is fastest to evaluate on many rows. It uses no index."""
    return and_(true(), *(_match_clause(column, clause) for clause in clauses))


def match_trigrams(column: SearchColumn, clause: Clause) -> ColumnElement[bool]:
    """Build the condition for a trigram index. Unlike OR, it shares one index scan with others."""
    if len(clause.substrings) == 1 and not clause.tags:
        # LIKE is several times faster than a regular expression on each row that the index returns.
        escaped_substring = _LIKE_METACHARACTER.sub(_ESCAPED_MATCH, clause.substrings[0])
        return column.like(_fold_text(f"%{escaped_substring}%"))
    alternatives = (_escape_regex(substring) for substring in clause.substrings)
    tag_alternatives = "".join(f"|{_escape_regex(tag)}" for tag in clause.tags)
    return column.regexp_match(_fold_text("|".join(alternatives)) + tag_alternatives)


def _build_number_clauses(term: SearchTerm, tags: Sequence[str]) -> list[Clause]:
    groups = regex.findall(r"\d+", term["number"])
    digits = "".join(groups)
    # A narration may have a phone number with another prefix, such as 0 or +234 (0).
    substrings = [digits[-_NATIONAL_NUMBER_LENGTH:] if term["phone"] else digits]
    if regex.search(r"[.()]", term["number"]):
        # The column keeps these separators in a narration, such as 12.03.2026.
        substrings.append(regex.sub(r"(?<=\d) (?=\d)", "", term["number"]))
    if term["phone"] or len(groups) == 1:
        return [Clause(substrings, tags)]
    # The groups are one number, or each starts its own. The last rules out the most rows.
    return [Clause([*substrings, f" {group}"], tags) for group in reversed(groups)]


def _match_clause(column: SearchColumn, clause: Clause) -> ColumnElement[bool]:
    # Without the subquery, a prepared statement would fold the substring again for each row.
    substrings = (select(_fold_text(text)).scalar_subquery() for text in clause.substrings)
    return or_(*(func.strpos(column, text) > 0 for text in (*clause.tags, *substrings)))


def _fold_text(text: str) -> ColumnElement[str]:
    return func.fold_text(text, type_=Text)


def _escape_regex(text: str) -> str:
    """Unlike `regex.escape`, escape no character that `fold_text` then drops."""
    return _REGEX_METACHARACTER.sub(_ESCAPED_MATCH, text)
