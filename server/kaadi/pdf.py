"""The font, brand art and QR codes that every PDF shares. Lengths are in millimetres."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import groupby

import fontpkg
import segno
from fpdf import FPDF
from fpdf.enums import StrokeCapStyle, StrokeJoinStyle, TextMode
from fpdf.pattern import LinearGradient

from kaadi.brand import (
    BRAND_GRADIENT_COLORS,
    FONT_FAMILY,
    LOGO_POINTS,
    LOGO_SIZE,
    LOGO_STROKE_WIDTH,
    ON_BRAND_COLOR,
    WATERMARK_OPACITY,
)

_SEMIBOLD_STROKE_RATIO = 0.035


def create_pdf(title: str) -> FPDF:
    """Return an A4 document with no pages, whose font is Inter."""
    pdf = FPDF()
    pdf.set_title(title)
    # By default, "{nb}" in any text is replaced with the page count.
    pdf.alias_nb_pages("")
    set_font_family(pdf, FONT_FAMILY)
    return pdf


def set_font_family(pdf: FPDF, family: str) -> None:
    """Add the font on its first use, because each added font is subset and embedded."""
    if family.lower() not in pdf.fonts:
        pdf.add_font(family, fname=fontpkg.path(family))
    pdf.set_font(family)


@contextmanager
def use_semibold_text(pdf: FPDF, size_pt: float, color: str) -> Iterator[None]:
    """Stroke the glyphs, because deriving a second weight of the variable font takes seconds."""
    with pdf.local_context(
        font_size_pt=size_pt,
        text_color=color,
        draw_color=color,
        text_mode=TextMode.FILL_STROKE,
        line_width=size_pt / pdf.k * _SEMIBOLD_STROKE_RATIO,
    ):
        yield


def draw_logo(pdf: FPDF, x: float, y: float, size: float, color: str) -> None:
    scale = size / LOGO_SIZE
    with pdf.local_context(
        draw_color=color,
        line_width=LOGO_STROKE_WIDTH * scale,
        stroke_cap_style=StrokeCapStyle.ROUND,
        stroke_join_style=StrokeJoinStyle.ROUND,
    ):
        pdf.polyline([(x + left * scale, y + top * scale) for left, top in LOGO_POINTS])


def draw_brand_background(pdf: FPDF, x: float, y: float, width: float, height: float) -> None:
    """Fill a rectangle with the green gradient, and the logo as a watermark at its right."""
    gradient = LinearGradient(
        x, y, x + width, y + height, BRAND_GRADIENT_COLORS, extend_before=True, extend_after=True
    )
    with pdf.use_pattern(gradient):
        pdf.rect(x, y, width, height, style="F")
    with pdf.rect_clip(x, y, width, height), pdf.local_context(stroke_opacity=WATERMARK_OPACITY):
        draw_logo(pdf, x + width - height * 0.95, y - height * 0.1, height * 1.15, ON_BRAND_COLOR)


def draw_qr_code(pdf: FPDF, content: str, x: float, y: float, size: float) -> None:
    """Draw a QR code, including its quiet zone, on a white square."""
    rows = list(segno.make_qr(content).matrix_iter())
    module_size = size / len(rows)
    with pdf.local_context(fill_color="#FFFFFF"):
        pdf.rect(x, y, size, size, style="F", round_corners=True, corner_radius=module_size * 2)
    for index, row in enumerate(rows):
        draw_modules(pdf, row, x, y + index * module_size, module_size, module_size)


def draw_modules(
    pdf: FPDF, modules: Iterable[int], x: float, y: float, module_width: float, height: float
) -> None:
    """Draw one row of a barcode, in which 1 is a black module and 0 is a gap."""
    pdf.set_fill_color(0)
    for is_black, run in groupby(modules):
        run_width = len(list(run)) * module_width
        if is_black:
            pdf.rect(x, y, run_width, height, style="F")
        x += run_width
