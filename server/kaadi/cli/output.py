"""Formats values for the terminal."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime

import click

from kaadi.clock import LAGOS


def format_time(instant: datetime) -> str:
    """Return `instant` in Lagos time."""
    return instant.astimezone(LAGOS).strftime("%Y-%m-%d %H:%M:%S")


def format_cell(value: object) -> str:
    """Return `value` on one line, without characters that a terminal would interpret."""
    if value is None:
        return "-"
    if isinstance(value, datetime):
        return format_time(value)
    return "".join(character if character.isprintable() else " " for character in str(value))


def format_user(full_name: str | None, phone: str | None) -> str:
    return format_cell(f"{full_name or 'Unnamed user'} ({phone or 'closed account'})")


def print_table(
    headers: Sequence[str], rows: Iterable[Sequence[object]], right_aligned_count: int = 0
) -> None:
    """The last `right_aligned_count` columns are aligned to the right."""
    _print_columns([headers, *rows], right_aligned_count)


def print_fields(values_by_label: Mapping[str, object]) -> None:
    _print_columns((f"{label}:", value) for label, value in values_by_label.items())


def _print_columns(rows: Iterable[Sequence[object]], right_aligned_count: int = 0) -> None:
    cell_rows = [[format_cell(value) for value in row] for row in rows]
    widths = [max(map(len, column)) for column in zip(*cell_rows, strict=True)]
    alignments = "<" * (len(widths) - right_aligned_count) + ">" * right_aligned_count
    for cells in cell_rows:
        padded_cells = (
            f"{cell:{alignment}{width}}"
            for cell, alignment, width in zip(cells, alignments, widths, strict=True)
        )
        click.echo("  ".join(padded_cells).rstrip())
