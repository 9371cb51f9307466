"""Issues a batch together with its print file, so that a failure leaves both or neither."""

from collections.abc import Callable, Iterable
from pathlib import Path
from uuid import UUID

from sqlalchemy import Connection, func, select
from sqlalchemy.exc import DBAPIError

from kaadi.backoffice.errors import CommandError
from kaadi.backoffice.print_files import (
    MAX_PDF_CARD_COUNT,
    check_path_unused,
    get_partial_path,
    is_pdf_path,
    match_partial_file_cards,
    publish_print_file,
    write_partial_file,
)
from kaadi.cards.issuing import BatchOrder, PrintedCard, issue_batch, lock_batches
from kaadi.db.database import disable_timeouts
from kaadi.db.models.cards import ScratchCard
from kaadi.db.models.users import Role, User
from kaadi.money import KOBO_PER_NAIRA, format_naira
from kaadi.payment_types import MAX_PAYMENT_KOBO, MIN_TRANSFER_KOBO
from kaadi.runtime import begin_transaction

MAX_BATCH_SIZE = 1_000_000


def issue_batch_to_file(
    order: BatchOrder,
    output_path: Path,
    *,
    before_issue: Callable[[Connection], None],
    track_progress: Callable[[Iterable[PrintedCard]], Iterable[PrintedCard]],
) -> None:
    """`before_issue` runs in the batch's database transaction. Either callback may raise."""
    _check_denomination(order.denomination_kobo)
    if is_pdf_path(output_path) and order.quantity > MAX_PDF_CARD_COUNT:
        raise CommandError(
            f"--quantity must be at most {MAX_PDF_CARD_COUNT:,} for a PDF, got {order.quantity:,}; "
            "issue several batches, or write a CSV file"
        )
    is_file_written = False
    try:
        with begin_transaction() as connection:
            disable_timeouts(connection)
            # A super agent's role changes only under this lock, so the account can stay unlocked.
            lock_batches(connection)
            _check_owner(connection, order)
            check_path_unused(output_path)
            before_issue(connection)
            cards = track_progress(issue_batch(connection, order))
            write_partial_file(output_path, order.id, cards)
            is_file_written = True
    except DBAPIError:
        # A commit that reports an error may still have taken effect.
        if not is_file_written or not _recover_after_commit_error(output_path):
            raise
    else:
        publish_print_file(output_path)


def recover_print_file(output_path: Path) -> bool:
    """Publish the partial file and return True if its batch exists. Otherwise delete the file."""
    with begin_transaction() as connection:
        # Waits for a commit that is still in progress.
        lock_batches(connection)
        cards = select(ScratchCard.id).where(match_partial_file_cards(output_path))
        is_issued = connection.scalar(cards.limit(1)) is not None
    if is_issued:
        publish_print_file(output_path)
    else:
        get_partial_path(output_path).unlink()
    return is_issued


def read_serial_range(connection: Connection, batch_id: UUID) -> tuple[str, str]:
    """Return the first and last serial of a batch."""
    serial_range = connection.execute(
        select(func.min(ScratchCard.serial), func.max(ScratchCard.serial))
        .where(ScratchCard.batch_id == batch_id)
        .group_by(ScratchCard.batch_id)
    ).first()
    if serial_range is None:
        raise CommandError(f"No batch has the ID {batch_id}")
    first_serial, last_serial = serial_range
    return first_serial, last_serial


def _check_denomination(denomination_kobo: int) -> None:
    """A deposit pays out a card's whole value, so the value must be a valid payout."""
    is_whole_naira = denomination_kobo % KOBO_PER_NAIRA == 0
    if not (is_whole_naira and MIN_TRANSFER_KOBO <= denomination_kobo <= MAX_PAYMENT_KOBO):
        raise CommandError(
            f"The denomination must be whole naira from {format_naira(MIN_TRANSFER_KOBO)} to "
            f"{format_naira(MAX_PAYMENT_KOBO)}, got {format_naira(denomination_kobo)}"
        )


def _check_owner(connection: Connection, order: BatchOrder) -> None:
    role = connection.scalar(select(User.role).where(User.id == order.super_agent_id))
    if role is not Role.SUPER_AGENT:
        raise CommandError(f"The batch's owner must have the role super_agent, got {role}")


def _recover_after_commit_error(output_path: Path) -> bool:
    try:
        return recover_print_file(output_path)
    except DBAPIError as error:
        raise CommandError(
            "The database did not confirm whether the batch was issued. Do not print "
            f"{get_partial_path(output_path)}; when the database is available, "
            f"run 'cards recover-file {output_path}'"
        ) from error
