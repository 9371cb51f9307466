"""Draws a receipt as a PNG that is small enough to download on a slow network."""

import textwrap
from functools import cache
from io import BytesIO

from fontpkg.pil import truetype
from PIL import Image
from PIL.ImageDraw import ImageDraw
from PIL.ImageFont import FreeTypeFont

from kaadi.db.models.transactions import TransactionStatus
from kaadi.transactions.receipt_content import Receipt

_WIDTH = 800
_MARGIN = 56
_HEADER_HEIGHT = 136
_ROWS_TOP = 460
_ROW_PADDING = 20
_LINE_HEIGHT = 40
_VALUE_WIDTH = 490
_MAX_LINE_LENGTH = 40
_FOOTER_HEIGHT = 112
_FOOTER_TEXT = "Times are Nigerian time. For help, quote the receipt number."
_PALETTE_SIZE = 64
# Pillow does not antialias shapes, so they are drawn larger and then reduced.
_SUPERSAMPLING_FACTOR = 4

_LOGO_SIZE = 48
_LOGO_POINTS = ((8, 22), (21, 9), (11, 35), (35, 11), (23, 39), (40, 25))
_LOGO_STROKE_WIDTH = 7

_BRAND_COLOR = "#0A4631"
_ON_BRAND_SECONDARY_COLOR = "#B9DCCB"
_BACKGROUND_COLOR = "#FBFAF8"
_TEXT_COLOR = "#161816"
_SECONDARY_COLOR = "#62655F"
_BORDER_COLOR = "#E0DFD9"
# (text, background)
_STATUS_COLORS = {
    TransactionStatus.SUCCESSFUL: ("#0A6B4A", "#E0F1E8"),
    TransactionStatus.PENDING: ("#8A5300", "#FCEFD6"),
    TransactionStatus.FAILED: ("#B3301B", "#FBE6E1"),
    TransactionStatus.REVERSED: ("#B3301B", "#FBE6E1"),
}


def render_receipt_png(receipt: Receipt) -> bytes:
    rows = {label: wrap_value(value) for label, value in receipt.values_by_label.items()}
    height = _ROWS_TOP + sum(map(_get_row_height, rows.values())) + _FOOTER_HEIGHT
    image = Image.new("RGB", (_WIDTH, height), _BACKGROUND_COLOR)
    canvas = ImageDraw(image)

    _draw_header(canvas)
    _draw_summary(canvas, receipt)
    row_top = _ROWS_TOP
    for label, lines in rows.items():
        _draw_row(canvas, row_top, label, lines)
        row_top += _get_row_height(lines)
    _draw_footer(canvas, row_top)

    output = BytesIO()
    image.quantize(_PALETTE_SIZE, Image.Quantize.FASTOCTREE).save(output, "PNG")
    return output.getvalue()


def wrap_value(value: str) -> list[str]:
    """Split `value` into lines that fit the value column, inside a word if necessary."""
    font = _load_value_font()
    max_line_length = _MAX_LINE_LENGTH
    while True:
        lines = [line.strip() for line in textwrap.wrap(value, max_line_length)]
        if all(font.getlength(line) <= _VALUE_WIDTH for line in lines):
            return lines
        max_line_length -= 1


@cache
def _load_font(size: int, weight: int = 400) -> FreeTypeFont:
    font: FreeTypeFont = truetype("Inter", size, weight)
    return font


def _load_value_font() -> FreeTypeFont:
    return _load_font(28, 500)


def _get_row_height(lines: list[str]) -> int:
    return len(lines) * _LINE_HEIGHT + 2 * _ROW_PADDING


def _draw_header(canvas: ImageDraw) -> None:
    middle = _HEADER_HEIGHT // 2
    canvas.rectangle((0, 0, _WIDTH, _HEADER_HEIGHT), _BRAND_COLOR)
    logo = _create_stroke_mask((_LOGO_SIZE, _LOGO_SIZE), _LOGO_POINTS, _LOGO_STROKE_WIDTH)
    canvas.bitmap((_MARGIN, middle - _LOGO_SIZE // 2), logo, "white")
    canvas.text((_MARGIN + _LOGO_SIZE + 12, middle), "Kaadi", "white", _load_font(40, 600), "lm")
    canvas.text(
        (_WIDTH - _MARGIN, middle), "Receipt", _ON_BRAND_SECONDARY_COLOR, _load_font(28), "rm"
    )


def _draw_summary(canvas: ImageDraw, receipt: Receipt) -> None:
    center = _WIDTH // 2
    canvas.text((center, 208), receipt.title, _SECONDARY_COLOR, _load_font(30), "mm")
    canvas.text((center, 284), receipt.amount, _TEXT_COLOR, _load_font(80, 600), "mm")

    text_color, background_color = _STATUS_COLORS[receipt.status]
    font = _load_font(28, 600)
    radius = 28
    text_width = round(font.getlength(receipt.status_label))
    badge = _create_stroke_mask(
        size=(text_width + 2 * radius, 2 * radius),
        points=((radius, radius), (radius + text_width, radius)),
        stroke_width=2 * radius,
    )
    canvas.bitmap((center - badge.width // 2, 376 - radius), badge, background_color)
    canvas.text((center, 376), receipt.status_label, text_color, font, "mm")


def _draw_row(canvas: ImageDraw, top: int, label: str, lines: list[str]) -> None:
    _draw_divider(canvas, top)
    middle = top + _ROW_PADDING + _LINE_HEIGHT // 2
    canvas.text((_MARGIN, middle), label, _SECONDARY_COLOR, _load_font(28), "lm")
    for index, line in enumerate(lines):
        position = (_WIDTH - _MARGIN, middle + index * _LINE_HEIGHT)
        canvas.text(position, line, _TEXT_COLOR, _load_value_font(), "rm")


def _draw_footer(canvas: ImageDraw, top: int) -> None:
    _draw_divider(canvas, top)
    position = (_WIDTH // 2, top + _FOOTER_HEIGHT // 2)
    canvas.text(position, _FOOTER_TEXT, _SECONDARY_COLOR, _load_font(22), "mm")


def _draw_divider(canvas: ImageDraw, top: int) -> None:
    canvas.line((_MARGIN, top, _WIDTH - _MARGIN, top), _BORDER_COLOR, 2)


def _create_stroke_mask(
    size: tuple[int, int], points: tuple[tuple[int, int], ...], stroke_width: int
) -> Image.Image:
    """Return an antialiased mask of a line through `points`, with round caps and joins."""
    scale = _SUPERSAMPLING_FACTOR
    mask = Image.new("L", (size[0] * scale, size[1] * scale))
    canvas = ImageDraw(mask)
    scaled_points = [(x * scale, y * scale) for x, y in points]
    canvas.line(scaled_points, "white", stroke_width * scale + 1)
    for point in scaled_points:
        canvas.circle(point, stroke_width * scale / 2, "white")
    return mask.reduce(scale)
