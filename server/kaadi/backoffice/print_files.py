"""The print file of a batch, which holds the only clear copy of its PINs.

It is written under a partial name and gets its final name only after the batch is committed.
"""

import csv
import os
import re
from collections.abc import Iterable
from io import TextIOWrapper
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import ColumnElement, false

from kaadi.backoffice.errors import CommandError
from kaadi.cards.issuing import PrintedCard
from kaadi.cards.pins import hash_card_pin
from kaadi.db.models.cards import ScratchCard
from kaadi.money import to_decimal_naira

COLUMN_NAMES = ["serial", "pin", "value"]
FILE_MODE = 0o600
MAX_PDF_CARD_COUNT = 5_000
PDF_TITLE_PREFIX = "Kaadi batch "


def is_pdf_path(output_path: Path) -> bool:
    return output_path.suffix.lower() == ".pdf"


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


def write_partial_file(output_path: Path, batch_id: UUID, cards: Iterable[PrintedCard]) -> None:
    """Write `cards` durably, as sheets if `output_path` ends in .pdf, or leave no file."""
    partial_path = get_partial_path(output_path)
    descriptor = os.open(partial_path, os.O_WRONLY | os.O_CREAT | os.O_EXCL, FILE_MODE)
    try:
        with os.fdopen(descriptor, "wb") as partial_file:
            if is_pdf_path(output_path):
                _write_pdf(partial_file, batch_id, cards)
            else:
                _write_csv(partial_file, cards)
            partial_file.flush()
            os.fsync(descriptor)
        _sync_directory(partial_path.parent)
    except BaseException:
        partial_path.unlink()
        raise


def match_partial_file_cards(output_path: Path) -> ColumnElement[bool]:
    """Build a condition that a stored card satisfies only if the file's batch was committed."""
    partial_path = get_partial_path(output_path)
    return (_match_pdf_cards if is_pdf_path(output_path) else _match_csv_cards)(partial_path)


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


def _write_pdf(partial_file: BinaryIO, batch_id: UUID, cards: Iterable[PrintedCard]) -> None:
    # Imported here, so that web workers and other commands do not load fpdf2.
    from kaadi.cards.sheets import render_card_sheets

    partial_file.write(render_card_sheets(cards, f"{PDF_TITLE_PREFIX}{batch_id}"))


def _write_csv(partial_file: BinaryIO, cards: Iterable[PrintedCard]) -> None:
    text_file = TextIOWrapper(partial_file, encoding="ascii", newline="")
    writer = csv.writer(text_file, lineterminator="\n")
    writer.writerow(COLUMN_NAMES)
    writer.writerows(
        (card.serial, card.card_pin, to_decimal_naira(card.value_kobo)) for card in cards
    )
    text_file.detach()


def _match_csv_cards(partial_path: Path) -> ColumnElement[bool]:
    with partial_path.open(encoding="ascii", errors="replace", newline="") as partial_file:
        reader = csv.DictReader(partial_file, restval="")
        if reader.fieldnames not in (None, COLUMN_NAMES):
            raise CommandError(f"{partial_path} is not a print file")
        row = next(reader, None)
    if row is None:
        return false()
    # The serial alone proves nothing: a later batch reuses the serials of one that rolled back.
    has_pin = ScratchCard.pin_hash == hash_card_pin(row["pin"])
    return has_pin & (ScratchCard.serial == str(row["serial"]))


def _match_pdf_cards(partial_path: Path) -> ColumnElement[bool]:
    content = partial_path.read_text(encoding="latin-1")
    if title := re.search(rf"/Title \({PDF_TITLE_PREFIX}([0-9a-f-]{{36}})\)", content):
        return ScratchCard.batch_id == UUID(title[1])
    # The title is near the end, so a truncated file, whose batch was not committed, has none.
    is_truncated = "%PDF".startswith(content[:4]) and "%%EOF" not in content
    if not is_truncated:
        raise CommandError(f"{partial_path} is not a print file")
    return false()


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
