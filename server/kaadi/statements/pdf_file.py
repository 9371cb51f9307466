"""Draws a statement as an A4 PDF. Lengths are in millimetres.

As a program, it reads a pickled Statement from standard input and writes to standard output.
"""

import pickle
import sys
import unicodedata
from functools import cache

from fpdf import FPDF

from kaadi import brand
from kaadi.money import format_naira
from kaadi.pdf import (
    create_pdf,
    draw_brand_background,
    draw_logo,
    set_font_family,
    use_semibold_text,
)
from kaadi.receipts.formatting import format_date, format_lagos_time
from kaadi.statements.document import Statement, StatementRow
from kaadi.text_runs import split_text_runs

_LEFT, _RIGHT, _TOP, _BOTTOM = 14, 196, 14, 278
_BANNER_HEIGHT = 46
_TILE_GAP = 3
_TILE_HEIGHT = 17
_SECTION_HEADER_HEIGHT = 21
_DESCRIPTION_LEFT = 45
_DESCRIPTION_WIDTH = 77
_AMOUNT_RIGHT_EDGES = (145, 169, _RIGHT)
_LINE_HEIGHT = 3.9
_ROW_PADDING = 1.8
_FONT_SIZE_PT = 8

_WALLET_COLUMN_NAMES = ("Money out", "Money in", "Balance")
_DEPOSIT_COLUMN_NAMES = ("", "Status", "Amount")


def draw_statement_pdf(statement: Statement) -> bytes:
    period = f"{format_date(statement.start_date)} – {format_date(statement.end_date)}"
    pdf = create_pdf(f"Kaadi statement, {period}")
    pdf.set_auto_page_break(False)
    pdf.set_font_size(_FONT_SIZE_PT)
    pdf.set_draw_color(brand.BORDER_COLOR)
    pdf.set_top_margin(_TOP)
    pdf.c_margin = 0
    _add_page(pdf)
    _draw_banner(pdf, statement, period)
    _draw_totals(pdf, statement)
    _draw_section(pdf, "Wallet", _WALLET_COLUMN_NAMES, statement.wallet_rows)
    if statement.deposit_rows:
        title = "Deposits paid with cards, not from the wallet"
        _draw_section(pdf, title, _DEPOSIT_COLUMN_NAMES, statement.deposit_rows)
    return bytes(pdf.output())


def _add_page(pdf: FPDF) -> None:
    pdf.add_page()
    pdf.set_text_color(brand.SECONDARY_TEXT_COLOR)
    pdf.text(_LEFT, _BOTTOM + 9, "Times are Nigerian time. For help, quote the receipt number.")
    _draw_right_aligned(pdf, _RIGHT, _BOTTOM + 9, f"{pdf.title} · Page {pdf.page}")


def _draw_banner(pdf: FPDF, statement: Statement, period: str) -> None:
    draw_brand_background(pdf, 0, 0, pdf.w, _BANNER_HEIGHT)
    draw_logo(pdf, _LEFT - 0.5, 11, 8, brand.ON_BRAND_COLOR)
    with use_semibold_text(pdf, 17, brand.ON_BRAND_COLOR):
        pdf.text(_LEFT + 9.5, 17.2, "Kaadi")
    with use_semibold_text(pdf, 12, brand.ON_BRAND_COLOR):
        _draw_right_aligned(pdf, _RIGHT, 15, "Account statement")
        _draw_line(pdf, _LEFT, 32, brand.replace_missing_glyphs(statement.owner_name))
    with pdf.local_context(font_size_pt=9, text_color=brand.ON_BRAND_SECONDARY_COLOR):
        _draw_right_aligned(pdf, _RIGHT, 20.5, period)
        pdf.text(_LEFT, 37.5, statement.owner_phone)
        _draw_right_aligned(pdf, _RIGHT, 37.5, f"Issued {format_lagos_time(statement.created_at)}")


def _draw_totals(pdf: FPDF, statement: Statement) -> None:
    amounts_kobo = [row.amount_kobo for row in statement.wallet_rows]
    totals_kobo = {
        "Opening balance": statement.opening_balance_kobo,
        "Money in": sum(amount for amount in amounts_kobo if amount > 0),
        "Money out": -sum(amount for amount in amounts_kobo if amount < 0),
        "Closing balance": statement.closing_balance_kobo,
    }
    top = _BANNER_HEIGHT + 8
    step = (_RIGHT - _LEFT + _TILE_GAP) / len(totals_kobo)
    for index, (label, total_kobo) in enumerate(totals_kobo.items()):
        left = _LEFT + index * step
        pdf.set_fill_color(brand.SURFACE_COLOR)
        pdf.rect(
            left, top, step - _TILE_GAP, _TILE_HEIGHT, "F", round_corners=True, corner_radius=4
        )
        pdf.set_text_color(brand.SECONDARY_TEXT_COLOR)
        pdf.text(left + 4, top + 6.5, label)
        with use_semibold_text(pdf, 11.5, brand.TEXT_COLOR):
            pdf.text(left + 4, top + 12.5, format_naira(total_kobo))
    pdf.set_y(top + _TILE_HEIGHT)


def _draw_section(
    pdf: FPDF, title: str, column_names: tuple[str, ...], rows: list[StatementRow]
) -> None:
    """Draw `rows` from the current position, and repeat the header on each new page."""
    if not rows:
        _draw_section_header(pdf, title, column_names)
        pdf.text(_LEFT, pdf.y + 7, "No money entered or left the wallet in this period.")
        pdf.set_y(pdf.y + 10)
    for index, row in enumerate(rows):
        lines = [
            *((line, brand.TEXT_COLOR) for line in _wrap_text(pdf, _get_description(row))),
            *((line, brand.SECONDARY_TEXT_COLOR) for line in _wrap_text(pdf, row.details)),
        ]
        height = max(len(lines), 2) * _LINE_HEIGHT + 2 * _ROW_PADDING
        header_height = _SECTION_HEADER_HEIGHT if index == 0 else 0
        is_page_full = pdf.y + header_height + height > _BOTTOM
        if is_page_full:
            _add_page(pdf)
        if is_page_full or index == 0:
            _draw_section_header(pdf, title, column_names)
        bottom = pdf.y + height
        _draw_row(pdf, row, lines)
        pdf.line(_LEFT, bottom, _RIGHT, bottom)
        pdf.set_y(bottom)


def _draw_section_header(pdf: FPDF, title: str, column_names: tuple[str, ...]) -> None:
    bottom = pdf.y + _SECTION_HEADER_HEIGHT
    with use_semibold_text(pdf, 11, brand.TEXT_COLOR):
        pdf.text(_LEFT, bottom - 9, title)
    pdf.set_text_color(brand.SECONDARY_TEXT_COLOR)
    pdf.text(_LEFT, bottom - 2, "Date")
    pdf.text(_DESCRIPTION_LEFT, bottom - 2, "Description")
    for right, name in zip(_AMOUNT_RIGHT_EDGES, column_names, strict=True):
        _draw_right_aligned(pdf, right, bottom - 2, name)
    pdf.line(_LEFT, bottom, _RIGHT, bottom)
    pdf.set_y(bottom)


def _get_description(row: StatementRow) -> str:
    is_pending_debit = row.status == "Pending" and row.balance_kobo is not None
    return f"{row.description} (pending)" if is_pending_debit else row.description


def _draw_row(pdf: FPDF, row: StatementRow, lines: list[tuple[str, str]]) -> None:
    baseline = pdf.y + _ROW_PADDING + 3
    for index, (line, color) in enumerate(lines):
        pdf.set_text_color(color)
        _draw_line(pdf, _DESCRIPTION_LEFT, baseline + index * _LINE_HEIGHT, line)
    pdf.set_text_color(brand.SECONDARY_TEXT_COLOR)
    pdf.text(_LEFT, baseline + _LINE_HEIGHT, row.receipt_number)
    pdf.set_text_color(brand.TEXT_COLOR)
    pdf.text(_LEFT, baseline, format_lagos_time(row.time))

    debit_right, credit_right, balance_right = _AMOUNT_RIGHT_EDGES
    amount = format_naira(abs(row.amount_kobo))
    if row.balance_kobo is None:
        _draw_right_aligned(pdf, credit_right, baseline, row.status)
        _draw_right_aligned(pdf, balance_right, baseline, amount)
        return
    _draw_right_aligned(pdf, balance_right, baseline, format_naira(row.balance_kobo))
    is_credit = row.amount_kobo > 0
    pdf.set_text_color(brand.ACCENT_COLOR if is_credit else brand.TEXT_COLOR)
    _draw_right_aligned(pdf, credit_right if is_credit else debit_right, baseline, amount)


def _wrap_text(pdf: FPDF, text: str) -> list[str]:
    return brand.wrap_text(text, lambda line: _measure_text(pdf, line), _DESCRIPTION_WIDTH)


def _draw_right_aligned(pdf: FPDF, right: float, baseline: float, text: str) -> None:
    pdf.text(right - _measure_text(pdf, text), baseline, text)


def _measure_text(pdf: FPDF, text: str) -> float:
    """Add cached widths, because `get_string_width` costs as much as drawing the text."""
    font_size = pdf.font_size
    return sum(_measure_character(pdf, font_size, character) for character in text)


@cache
def _measure_character(pdf: FPDF, font_size: float, character: str) -> float:
    """`font_size` is the current size of `pdf`, and serves only as part of the cache key."""
    set_font_family(pdf, brand.find_font_family(character) or brand.FONT_FAMILY)
    width = pdf.get_string_width(character)
    set_font_family(pdf, brand.FONT_FAMILY)
    return width


def _draw_line(pdf: FPDF, left: float, baseline: float, text: str) -> None:
    """Shape only Arabic, and text with a tone mark to position, because shaping is slow."""
    if not any(map(unicodedata.combining, text)) and not brand.needs_arabic_font(text):
        pdf.text(left, baseline, text)
        return
    # `cell` puts the baseline 0.8 of the font size below its top.
    pdf.set_xy(left, baseline - 0.8 * pdf.font_size)
    for run in split_text_runs(text):
        set_font_family(pdf, run.font_family)
        pdf.set_text_shaping(True, direction=run.direction)
        pdf.cell(text=run.text)
    pdf.set_text_shaping(False)
    set_font_family(pdf, brand.FONT_FAMILY)


if __name__ == "__main__":
    sys.stdout.buffer.write(draw_statement_pdf(pickle.load(sys.stdin.buffer)))
