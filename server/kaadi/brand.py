"""The colours, logo and typeface of every image, page and PDF that the server draws."""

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


def remove_missing_glyphs(text: str) -> str:
    """Remove what FONT_FAMILY would draw as a box, such as emoji and Arabic, and format marks."""
    code_points = _load_font_code_points()
    characters = (character for character in normalize_text(text) if ord(character) in code_points)
    return " ".join("".join(characters).split())


def wrap_text(text: str, measure_width: Callable[[str], float], max_width: float) -> list[str]:
    """Split the drawable part of `text` into lines that fit, inside a word if necessary."""
    text = remove_missing_glyphs(text)
    lines = [text] if text else []
    while long_lines := [
        (line, width) for line in lines if (width := measure_width(line)) > max_width
    ]:
        line_length = min(int(len(line) * max_width / width) for line, width in long_lines)
        lines = textwrap.wrap(text, line_length)
    return lines


@cache
def _load_font_code_points() -> frozenset[int]:
    return frozenset(uharfbuzz.Face(fontpkg.path(FONT_FAMILY).read_bytes()).unicodes)
