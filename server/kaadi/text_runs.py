"""Splits a line that mixes Arabic and Latin text into parts that one font can shape."""

from itertools import groupby
from typing import Literal, NamedTuple

from kaadi.brand import ARABIC_FONT_FAMILY, FONT_FAMILY, find_font_family, needs_arabic_font

Direction = Literal["ltr", "rtl"]


class TextRun(NamedTuple):
    # In reading order, whatever the direction.
    text: str
    font_family: str
    direction: Direction


def split_text_runs(line: str) -> list[TextRun]:
    """Return the runs of `line` from left to right."""
    if not needs_arabic_font(line):
        return [TextRun(line, FONT_FAMILY, "ltr")]
    # Importing fpdf takes 0.4 seconds, which every process would otherwise spend at its start.
    from fpdf.bidi import BidiParagraph
    from fpdf.enums import TextDirection

    characters = BidiParagraph(line, TextDirection.LTR).get_reordered_characters()
    groups = groupby(characters, lambda item: _get_style(item.character, item.embedding_level))
    runs = []
    for style, run_characters in groups:
        indexes = sorted(character.character_index for character in run_characters)
        runs.append(TextRun("".join(line[index] for index in indexes), *style))
    return runs


def _get_style(character: str, embedding_level: int) -> tuple[str, Direction]:
    """Unicode's bidirectional algorithm gives right-to-left text an odd `embedding_level`."""
    font_family = find_font_family(character) or FONT_FAMILY
    if embedding_level % 2 == 0:
        return font_family, "ltr"
    return ARABIC_FONT_FAMILY if character == " " else font_family, "rtl"
