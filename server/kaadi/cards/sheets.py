"""Draws scratch cards on A4 sheets for a printer. Lengths are in millimetres."""

from collections.abc import Iterable
from itertools import cycle
from textwrap import wrap

from barcode import Code128
from fpdf import FPDF

from kaadi.brand import (
    ON_BRAND_COLOR,
    ON_BRAND_SECONDARY_COLOR,
    SECONDARY_TEXT_COLOR,
    TEXT_COLOR,
)
from kaadi.cards.issuing import PrintedCard
from kaadi.money import KOBO_PER_NAIRA
from kaadi.pdf import (
    create_pdf,
    draw_brand_background,
    draw_logo,
    draw_modules,
    draw_qr_code,
    use_semibold_text,
)

# ISO/IEC 7810 ID-1
CARD_WIDTH = 85.6
CARD_HEIGHT = 53.98

_BLEED = 3
_PADDING = 4.5
_CROP_MARK_LENGTH = 5
_COLUMN_LEFTS = [16.4 + index * (CARD_WIDTH + 2 * _BLEED) for index in range(2)]
_ROW_TOPS = [31.5 + index * (CARD_HEIGHT + 2 * _BLEED) for index in range(4)]
_CARD_POSITIONS = [(left, top) for top in _ROW_TOPS for left in _COLUMN_LEFTS]

_PANEL_TOP = 14.5
_PANEL_HEIGHT = 15
_PANEL_COLOR = "#E4E7E4"
_QR_CODE_SIZE = 13
_INSTRUCTIONS_TOP = 33.2
_INSTRUCTIONS = (
    "Check that the silver panel is whole, then scratch it gently.",
    "In the Kaadi app, tap Deposit or Fund wallet.",
    "Scan the code or type the PIN. Keep it secret, like cash.",
)
_SERIAL_BAND_TOP = 41.2
_BARCODE_MODULE_WIDTH = 0.42


def render_card_sheets(cards: Iterable[PrintedCard], title: str) -> bytes:
    pdf = create_pdf(title)
    for card, position in zip(cards, cycle(_CARD_POSITIONS)):
        if position == _CARD_POSITIONS[0]:
            _add_sheet(pdf, title)
        _draw_card(pdf, card, *position)
    return bytes(pdf.output())


def _add_sheet(pdf: FPDF, title: str) -> None:
    """Add a page with its caption, and crop marks in its margins."""
    pdf.add_page()
    _draw_text(pdf, _COLUMN_LEFTS[0], 16, f"{title} · sheet {pdf.page}", 8, SECONDARY_TEXT_COLOR)
    pdf.set_line_width(0.1)
    cut_xs = [left + offset for left in _COLUMN_LEFTS for offset in (0, CARD_WIDTH)]
    cut_ys = [top + offset for top in _ROW_TOPS for offset in (0, CARD_HEIGHT)]
    start, end = _BLEED + 1, _BLEED + 1 + _CROP_MARK_LENGTH
    for x in cut_xs:
        pdf.line(x, cut_ys[0] - start, x, cut_ys[0] - end)
        pdf.line(x, cut_ys[-1] + start, x, cut_ys[-1] + end)
    for y in cut_ys:
        pdf.line(cut_xs[0] - start, y, cut_xs[0] - end, y)
        pdf.line(cut_xs[-1] + start, y, cut_xs[-1] + end, y)


def _draw_card(pdf: FPDF, card: PrintedCard, x: float, y: float) -> None:
    draw_brand_background(
        pdf, x - _BLEED, y - _BLEED, CARD_WIDTH + 2 * _BLEED, _SERIAL_BAND_TOP + _BLEED
    )
    left, right = x + _PADDING, x + CARD_WIDTH - _PADDING
    _draw_header(pdf, card.value_kobo, left, right, y)
    _draw_scratch_panel(pdf, card.card_pin, left, right, y + _PANEL_TOP)
    for index, instruction in enumerate(_INSTRUCTIONS):
        baseline = y + _INSTRUCTIONS_TOP + index * 2.8
        _draw_text(pdf, left, baseline, str(index + 1), 6, ON_BRAND_SECONDARY_COLOR)
        _draw_text(pdf, left + 3, baseline, instruction, 6, ON_BRAND_COLOR)
    _draw_serial(pdf, card.serial, left, right, y + _SERIAL_BAND_TOP)


def _draw_header(pdf: FPDF, value_kobo: int, left: float, right: float, top: float) -> None:
    draw_logo(pdf, left - 0.6, top + 4.3, 7, ON_BRAND_COLOR)
    with use_semibold_text(pdf, 14, ON_BRAND_COLOR):
        pdf.text(left + 7.4, top + 9.6, "Kaadi")
    value = f"₦{value_kobo // KOBO_PER_NAIRA:,}"
    with use_semibold_text(pdf, 25, ON_BRAND_COLOR):
        pdf.text(right - pdf.get_string_width(value), top + 11, value)


def _draw_scratch_panel(pdf: FPDF, card_pin: str, left: float, right: float, top: float) -> None:
    """Draw the area that the printer covers with foil, which holds everything secret."""
    pdf.set_fill_color(_PANEL_COLOR)
    pdf.rect(left, top, right - left, _PANEL_HEIGHT, style="F", round_corners=True, corner_radius=2)
    _draw_text(pdf, left + 3, top + 5, "Card PIN", 6, SECONDARY_TEXT_COLOR)
    with use_semibold_text(pdf, 14, TEXT_COLOR):
        pdf.text(left + 3, top + 11, _group_digits(card_pin))
    inset = (_PANEL_HEIGHT - _QR_CODE_SIZE) / 2
    draw_qr_code(pdf, card_pin, right - inset - _QR_CODE_SIZE, top + inset, _QR_CODE_SIZE)


def _draw_serial(pdf: FPDF, serial: str, left: float, right: float, top: float) -> None:
    [modules] = Code128(serial).build()
    draw_modules(pdf, map(int, modules), left, top + 2, _BARCODE_MODULE_WIDTH, height=8)
    text_left = right - 27
    _draw_text(pdf, text_left, top + 4.6, "Serial number", 6, SECONDARY_TEXT_COLOR)
    _draw_text(pdf, text_left, top + 8.8, _group_digits(serial), 9.5, TEXT_COLOR)


def _draw_text(pdf: FPDF, x: float, baseline: float, text: str, size_pt: float, color: str) -> None:
    with pdf.local_context(font_size_pt=size_pt, text_color=color):
        pdf.text(x, baseline, text)


def _group_digits(digits: str) -> str:
    return " ".join(wrap(digits, width=4))
