"""Draws a receipt as a PNG that is small enough to download on a slow network.

The app's PDF has the same layout, with every length halved.
"""

from functools import cache, lru_cache
from io import BytesIO

import segno
from fontpkg.pil import truetype
from PIL import Image, features
from PIL.ImageDraw import ImageDraw
from PIL.ImageFont import FreeTypeFont

from kaadi import brand
from kaadi.receipts.content import CARD_COLORS_BY_STATUS, Receipt
from kaadi.text_runs import TextRun, split_text_runs

_WIDTH = 840
_MARGIN = 40
_GAP = 24
_PADDING = 32
_RADIUS = 44
_PANEL_WIDTH = _WIDTH - 2 * _MARGIN
_TEXT_LEFT = _MARGIN + _PADDING
_TEXT_RIGHT = _WIDTH - _TEXT_LEFT

_HEADER_HEIGHT = 132
_CARD_HEIGHT = 272
_ROWS_TOP = _HEADER_HEIGHT + _CARD_HEIGHT + _GAP
_ROW_PADDING = 14
_LINE_HEIGHT = 40
# From the middle of a line.
_BASELINE_OFFSET = 10
# Fits the 30 digits of a session ID.
_VALUE_WIDTH = 546
_QR_PANEL_HEIGHT = 288
_FOOTER_HEIGHT = 96

_WATERMARK_SIZE = 400
_ON_CARD_SECONDARY_COLOR = "#D9DEDB"
_PALETTE_SIZE = 64
# Pillow does not antialias shapes, so they are drawn larger and then reduced.
_SUPERSAMPLING_FACTOR = 3

_QR_TITLE = "Scan to verify"
_QR_TEXT = "A picture can be edited. This\ncode opens the live status\non Kaadi’s own page."
_FOOTER_TEXT = "Times are Nigerian time. For help, quote the receipt number."


def render_receipt_png(receipt: Receipt, verification_url: str) -> bytes:
    lines_by_label = {
        label: lines
        for label, value in receipt.values_by_label.items()
        if (lines := brand.wrap_text(value, _measure_value, _VALUE_WIDTH))
    }
    rows_height = sum(map(_get_row_height, lines_by_label.values())) + 2 * _ROW_PADDING
    qr_panel_top = _ROWS_TOP + rows_height + _GAP
    height = qr_panel_top + _QR_PANEL_HEIGHT + _FOOTER_HEIGHT
    image = Image.new("RGB", (_WIDTH, height), "white")
    canvas = ImageDraw(image)

    _draw_header(canvas)
    card = _create_card(CARD_COLORS_BY_STATUS[receipt.status][0])
    image.paste(card, (_MARGIN, _HEADER_HEIGHT), _create_panel_mask(_CARD_HEIGHT))
    _draw_summary(canvas, receipt)
    canvas.bitmap((_MARGIN, _ROWS_TOP), _create_panel_mask(rows_height), brand.SURFACE_COLOR)
    _draw_rows(canvas, lines_by_label)
    _draw_qr_panel(canvas, qr_panel_top, verification_url)
    footer_center = (_WIDTH // 2, height - _FOOTER_HEIGHT // 2)
    canvas.text(footer_center, _FOOTER_TEXT, brand.SECONDARY_TEXT_COLOR, _load_font(22), "mm")

    output = BytesIO()
    image.quantize(_PALETTE_SIZE, Image.Quantize.FASTOCTREE).save(output, "PNG")
    return output.getvalue()


@cache
def _load_font(size: int, weight: int = 400, family: str = brand.FONT_FAMILY) -> FreeTypeFont:
    font: FreeTypeFont = truetype(family, size, weight)
    return font


def _load_value_font(run: TextRun) -> FreeTypeFont:
    return _load_font(27, 500, run.font_family)


def _measure_run(run: TextRun) -> float:
    return _load_value_font(run).getlength(run.text)


def _measure_value(line: str) -> float:
    return sum(map(_measure_run, split_text_runs(line)))


def _draw_value(canvas: ImageDraw, line: str, baseline: int) -> None:
    """Draw `line` against the right edge."""
    right: float = _TEXT_RIGHT
    for run in reversed(split_text_runs(line)):
        # Pillow's basic layout, on a host without libfribidi, accepts no direction.
        direction = run.direction if features.check("raqm") else None
        font = _load_value_font(run)
        canvas.text((right, baseline), run.text, brand.TEXT_COLOR, font, "rs", direction=direction)
        right -= _measure_run(run)


def _get_row_height(lines: list[str]) -> int:
    return len(lines) * _LINE_HEIGHT + 2 * _ROW_PADDING


def _draw_header(canvas: ImageDraw) -> None:
    middle, logo_size = 72, 56
    logo = _create_logo_mask(logo_size)
    canvas.bitmap((_MARGIN, middle - logo_size // 2), logo, brand.ACCENT_COLOR)
    name_left = _MARGIN + logo_size + 16
    canvas.text((name_left, middle), "Kaadi", brand.TEXT_COLOR, _load_font(44, 600), "lm")
    right = _WIDTH - _MARGIN
    canvas.text((right, middle), "Receipt", brand.SECONDARY_TEXT_COLOR, _load_font(28), "rm")


def _draw_summary(canvas: ImageDraw, receipt: Receipt) -> None:
    left, top = _TEXT_LEFT, _HEADER_HEIGHT
    canvas.text((left, top + 64), receipt.title, _ON_CARD_SECONDARY_COLOR, _load_font(30), "ls")

    naira, kobo = receipt.amount.split(".")
    naira_font = _load_font(88, 600)
    canvas.text((left, top + 164), naira, "white", naira_font, "ls")
    kobo_position = (left + naira_font.getlength(naira), top + 164)
    canvas.text(kobo_position, f".{kobo}", _ON_CARD_SECONDARY_COLOR, _load_font(52, 600), "ls")

    canvas.text((left, top + 232), receipt.status_label, "white", _load_font(30, 600), "ls")


def _draw_rows(canvas: ImageDraw, lines_by_label: dict[str, list[str]]) -> None:
    middle = _ROWS_TOP + 2 * _ROW_PADDING + _LINE_HEIGHT // 2
    for label, lines in lines_by_label.items():
        canvas.text((_TEXT_LEFT, middle), label, brand.SECONDARY_TEXT_COLOR, _load_font(27), "lm")
        for index, line in enumerate(lines):
            _draw_value(canvas, line, middle + _BASELINE_OFFSET + index * _LINE_HEIGHT)
        middle += _get_row_height(lines)


def _draw_qr_panel(canvas: ImageDraw, top: int, url: str) -> None:
    qr_code = segno.make_qr(url, error="m")
    module_count, _ = qr_code.symbol_size()
    qr_file = BytesIO()
    # The colours are inverted because a mask is drawn where it is white.
    scale = _QR_PANEL_HEIGHT // module_count
    qr_code.save(qr_file, "png", scale=scale, dark="white", light="black")
    with Image.open(qr_file) as mask:
        inset = (_QR_PANEL_HEIGHT - mask.height) // 2
        canvas.bitmap((_MARGIN + inset, top + inset), mask, brand.TEXT_COLOR)

    left = _MARGIN + _QR_PANEL_HEIGHT + 16
    canvas.text((left, top + 64), _QR_TITLE, brand.TEXT_COLOR, _load_font(34, 600))
    canvas.text((left, top + 116), _QR_TEXT, brand.SECONDARY_TEXT_COLOR, _load_font(26), spacing=10)
    bottom = top + _QR_PANEL_HEIGHT
    canvas.line((_MARGIN, bottom, _WIDTH - _MARGIN, bottom), brand.BORDER_COLOR, 2)


@cache
def _create_card(color: str) -> Image.Image:
    """The card has one colour, because a small palette would turn a gradient into bands."""
    card = Image.new("RGB", (_PANEL_WIDTH, _CARD_HEIGHT), color)
    watermark = _create_logo_mask(_WATERMARK_SIZE).point(
        lambda alpha: alpha * brand.WATERMARK_OPACITY
    )
    ImageDraw(card).bitmap((_PANEL_WIDTH - _WATERMARK_SIZE + 70, -46), watermark, "white")
    return card


@lru_cache(maxsize=16)
def _create_panel_mask(height: int) -> Image.Image:
    scale = _SUPERSAMPLING_FACTOR
    mask = Image.new("L", (_PANEL_WIDTH * scale, height * scale))
    ImageDraw(mask).rounded_rectangle((0, 0, *mask.size), _RADIUS * scale, "white")
    return mask.reduce(scale)


@cache
def _create_logo_mask(size: int) -> Image.Image:
    mask = Image.new("L", (size * _SUPERSAMPLING_FACTOR, size * _SUPERSAMPLING_FACTOR))
    scale = mask.width / brand.LOGO_SIZE
    points = [(x * scale, y * scale) for x, y in brand.LOGO_POINTS]
    stroke_width = round(brand.LOGO_STROKE_WIDTH * scale)
    canvas = ImageDraw(mask)
    canvas.line(points, "white", stroke_width + 1)
    for point in points:
        canvas.circle(point, stroke_width / 2, "white")
    return mask.reduce(_SUPERSAMPLING_FACTOR)
