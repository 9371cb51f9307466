"""Writes CSV that a spreadsheet opens without changing or evaluating any value."""

import csv
from collections.abc import Iterable, Sequence
from functools import lru_cache
from pathlib import Path

from kaadi.text import normalize_text

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
# Names, IDs and dates repeat on many rows.
CACHED_CELL_COUNT = 10_000


@lru_cache(maxsize=CACHED_CELL_COUNT)
def escape_cell(value: str) -> str:
    """Prefix text that a spreadsheet would read as a formula, or as a number that loses digits."""
    text = normalize_text(value)
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) or text.isdecimal() else text


def write_csv_file(
    output_path: Path, column_names: Sequence[str], rows: Iterable[Sequence[object]]
) -> int:
    """Create `output_path` and return its row count. A failure leaves no incomplete file."""
    row_count = 0
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    output_file = output_path.open("x", encoding="utf-8-sig", newline="")
    try:
        with output_file:
            writer = csv.writer(output_file, quoting=csv.QUOTE_NONNUMERIC)
            writer.writerow(column_names)
            for row in rows:
                writer.writerow(
                    [escape_cell(value) if isinstance(value, str) else value for value in row]
                )
                row_count += 1
    except BaseException:
        output_path.unlink()
        raise
    return row_count
