"""The print file of a batch, which holds the only clear copy of its PINs.

It is written under a partial name and gets its final name only after the batch is committed.
"""

import csv
import os
from collections.abc import Iterable
from pathlib import Path

from kaadi.backoffice.errors import CommandError
from kaadi.cards.issuing import PrintedCard
from kaadi.money import to_decimal_naira

COLUMN_NAMES = ["serial", "pin", "value"]
FILE_MODE = 0o600


def get_partial_path(output_path: Path) -> Path:
    return Path(f"{output_path}.partial")


def check_path_unused(output_path: Path) -> None:
    if os.path.lexists(output_path):
        raise CommandError(f"{output_path} exists, and a print file is never overwritten")
    if os.path.lexists(get_partial_path(output_path)):
        raise CommandError(
            f"An earlier command left {get_partial_path(output_path)}; "
            f"run 'cards recover-file {output_path}'"
        )


def write_partial_file(output_path: Path, cards: Iterable[PrintedCard], value_kobo: int) -> None:
    """Write `cards` durably, or leave no file."""
    partial_path = get_partial_path(output_path)
    value_naira = to_decimal_naira(value_kobo)
    descriptor = os.open(partial_path, os.O_WRONLY | os.O_CREAT | os.O_EXCL, FILE_MODE)
    try:
        with os.fdopen(descriptor, "w", encoding="ascii", newline="") as partial_file:
            writer = csv.writer(partial_file, lineterminator="\n")
            writer.writerow(COLUMN_NAMES)
            writer.writerows((card.serial, card.card_pin, value_naira) for card in cards)
            partial_file.flush()
            os.fsync(descriptor)
        _sync_directory(partial_path.parent)
    except BaseException:
        partial_path.unlink()
        raise


def read_first_card(output_path: Path) -> PrintedCard | None:
    """Return the first card of the partial file, or None if no card was written."""
    partial_path = get_partial_path(output_path)
    with partial_path.open(encoding="ascii", errors="replace", newline="") as partial_file:
        reader = csv.DictReader(partial_file, restval="")
        if reader.fieldnames not in (None, COLUMN_NAMES):
            raise CommandError(f"{partial_path} is not a print file")
        row = next(reader, None)
    return PrintedCard(row["serial"], row["pin"]) if row else None


def publish_print_file(output_path: Path) -> None:
    """Give the partial file its final name."""
    partial_path = get_partial_path(output_path)
    try:
        # Unlike a rename, a hard link fails if the name exists.
        output_path.hardlink_to(partial_path)
    except OSError as error:
        raise CommandError(
            f"The batch was issued, but its print file could not be named {output_path} "
            f"({error.strerror}). The complete print file is {partial_path}; rename it"
        ) from error
    partial_path.unlink()
    _sync_directory(output_path.parent)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
