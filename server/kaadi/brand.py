"""The colours, logo and typefaces of every image, page and PDF that the server draws."""

import textwrap
from collections.abc import Callable
from functools import cache

import fontpkg
import uharfbuzz

from kaadi.text import normalize_text

BACKGROUND_COLOR = "#FBFAF8"
SURFACE_COLOR = "#F1F0EC"
BORDER_COLOR = "#E0DFD9"
TEXT_COLOR = "#161816"
SECONDARY_TEXT_COLOR = "#62655F"
ACCENT_COLOR = "#0A6B4A"
BRAND_GRADIENT_COLORS = ("#0D5A40", "#06291E")
ON_BRAND_COLOR = "#FFFFFF"
ON_BRAND_SECONDARY_COLOR = "#B9DCCB"

# The logo is one stroke with round caps and joins, in a square of LOGO_SIZE.
LOGO_SIZE = 48
LOGO_POINTS = ((8, 22), (21, 9), (11, 35), (35, 11), (23, 39), (40, 25))
LOGO_STROKE_WIDTH = 7
WATERMARK_OPACITY = 0.09

FONT_FAMILY = "Inter"
ARABIC_FONT_FAMILY = "Noto Sans Arabic"


def find_font_family(character: str) -> str | None:
    """Return the first family that has a glyph for `character`."""
    for family in (FONT_FAMILY, ARABIC_FONT_FAMILY):
        if ord(character) in _load_font_code_points(family):
            return family
    return None


def needs_arabic_font(text: str) -> bool:
    return not text.isascii() and ARABIC_FONT_FAMILY in map(find_font_family, text)


def replace_missing_glyphs(text: str) -> str:
    """Return `text` without what the fonts would draw as a box, and without format marks."""
    return " ".join("".join(map(_replace_missing_glyph, normalize_text(text))).split())


def wrap_text(text: str, measure_width: Callable[[str], float], max_width: float) -> list[str]:
    """Split the drawable part of `text` into lines that fit, inside a word if necessary."""
    text = replace_missing_glyphs(text)
    lines = [text] if text else []
    while long_lines := [
        (line, width) for line in lines if (width := measure_width(line)) > max_width
    ]:
        line_length = min(int(len(line) * max_width / width) for line, width in long_lines)
        lines = textwrap.wrap(text, line_length)
    return lines


def _replace_missing_glyph(character: str) -> str:
    """An emoji is left out. A letter or digit is marked, so that no name changes unnoticed."""
    if character.isprintable() and find_font_family(character):
        return character
    return "?" if character.isalnum() else ""


@cache
def _load_font_code_points(family: str) -> frozenset[int]:
    return frozenset(uharfbuzz.Face(fontpkg.path(family).read_bytes()).unicodes)
