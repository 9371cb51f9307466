"""`flask cards`."""

import sys
from collections.abc import Iterable, Iterator
from datetime import datetime
from functools import partial
from pathlib import Path
from threading import Event
from uuid import UUID, uuid4

import click

from kaadi.agents.live_updates import emit_to_users
from kaadi.backoffice.account_lookup import lock_account_by_phone, require_account
from kaadi.backoffice.batches import issue_batch_to_file, read_serial_range, recover_print_file
from kaadi.backoffice.card_changes import (
    VoidSummary,
    redeem_damaged_card,
    void_card,
    void_range,
    void_sales,
)
from kaadi.backoffice.card_history import read_card_history
from kaadi.backoffice.errors import CommandError
from kaadi.backoffice.print_files import is_pdf_path
from kaadi.cards.issuing import BatchOrder, PrintedCard
from kaadi.cli.audit_recording import record_audit, record_credit_alert
from kaadi.cli.card_history import print_card_history
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.interruption import defer_stop_signals
from kaadi.cli.output import format_user, print_fields
from kaadi.cli.parameters import (
    BATCH_SIZE,
    FILE_PATH,
    LAGOS_TIME,
    NAIRA_AS_KOBO,
    PHONE,
    RECORD_ID,
    SERIAL,
    require_reason,
)
from kaadi.money import format_naira
from kaadi.runtime import begin_transaction, open_connection
from kaadi.transactions.posting import emit_account_update

card_commands = CommandGroup("cards", help="Issue, inspect, void and redeem scratch cards.")


@card_commands.command("issue")
@click.option(
    "--super-agent", "super_agent_phone", type=PHONE, required=True, help="Who gets the batch."
)
@click.option(
    "--denomination",
    "denomination_kobo",
    type=NAIRA_AS_KOBO,
    required=True,
    help="The value of each card, in whole naira from 100 to 200,000.",
)
@click.option("--quantity", type=BATCH_SIZE, required=True, help="The card count.")
@click.option(
    "--output", "output_path", type=FILE_PATH, required=True, help="A new .csv or .pdf file."
)
def run_issue_command(
    super_agent_phone: str, denomination_kobo: int, quantity: int, output_path: Path
) -> None:
    """Issue a batch to a super agent and write its print file.

    A .pdf file has print-ready A4 sheets of up to 5,000 cards; any other file is CSV. It holds the
    only copy of the PINs. Do not open a CSV file in a spreadsheet program, which rounds 16-digit
    numbers and removes leading zeros.
    """
    with open_connection() as connection:
        super_agent = require_account(connection, super_agent_phone)
    order = BatchOrder(uuid4(), super_agent.user_id, denomination_kobo, quantity)
    record_issue = partial(
        record_audit,
        user_id=super_agent.user_id,
        batch_id=order.id,
        denomination_kobo=denomination_kobo,
        quantity=quantity,
        output_path=click.format_filename(output_path.absolute()),
    )
    with defer_stop_signals() as stop_event:
        issue_batch_to_file(
            order,
            output_path,
            before_issue=record_issue,
            track_progress=lambda cards: _track_progress(cards, quantity, stop_event),
        )
        # Reported before the next query, whose failure must not suggest that no batch exists.
        click.echo(
            f"Issued {quantity:,} card(s) of {format_naira(denomination_kobo)} to "
            f"{format_user(super_agent.full_name, super_agent.phone)}."
        )
    with open_connection() as connection:
        serial_range = " to ".join(read_serial_range(connection, order.id))
    print_fields({"Batch": order.id, "Serials": serial_range, "Print file": output_path})
    click.echo(
        "Print the sheets at 100% scale, and cover each grey panel with scratch-off foil."
        if is_pdf_path(output_path)
        else "Do not open the print file in a spreadsheet program: it corrupts 16-digit PINs."
    )


@card_commands.command("recover-file")
@click.argument("output_path", type=FILE_PATH)
def run_recover_file_command(output_path: Path) -> None:
    """Complete or clean up after an `issue` that was killed.

    Renames OUTPUT_PATH.partial to OUTPUT_PATH if its batch exists, and deletes it otherwise, so
    run it on the same database.
    """
    if recover_print_file(output_path):
        click.echo(f"The batch was issued, and its print file is {output_path}.")
    else:
        click.echo("The batch was not issued, and its partial file is deleted.")


@card_commands.command("show")
@click.argument("serial", type=SERIAL)
def run_show_command(serial: str) -> None:
    """Show a card's status, batch and history."""
    with open_connection() as connection:
        history = read_card_history(connection, serial)
    print_card_history(history)


@card_commands.command("void")
@click.argument("serial", type=SERIAL)
@click.option("--allow-sold", is_flag=True, help="Void the card even if a customer paid for it.")
@require_reason
def run_void_command(serial: str, allow_sold: bool, reason: str) -> None:
    """Void one card permanently. Voiding a sold card reverses its sale."""
    with begin_transaction() as connection:
        summary = void_card(connection, serial, allow_sold=allow_sold)
        record_audit(connection, None, serial=serial, allow_sold=allow_sold, reason=reason)
    click.echo(f"Voided card {serial}.")
    _emit_void_updates(summary)


@card_commands.command("void-range")
@click.argument("first_serial", type=SERIAL)
@click.argument("last_serial", type=SERIAL)
@require_reason
def run_void_range_command(first_serial: str, last_serial: str, reason: str) -> None:
    """Void the unsold cards of a range, and list the sold ones.

    The range includes both serials. Voiding is permanent.
    """
    with begin_transaction() as connection:
        summary = void_range(connection, first_serial, last_serial)
        record_audit(
            connection,
            None,
            first_serial=first_serial,
            last_serial=last_serial,
            voided_count=summary.voided_count,
            reason=reason,
        )
    _print_void_summary(summary)
    _emit_void_updates(summary)


@card_commands.command("void-batch")
@click.argument("batch_id", type=RECORD_ID)
@require_reason
def run_void_batch_command(batch_id: UUID, reason: str) -> None:
    """Void the unsold cards of a batch, and list the sold ones.

    `cards show` prints a card's batch ID. Voiding is permanent.
    """
    with begin_transaction() as connection:
        summary = void_range(connection, *read_serial_range(connection, batch_id))
        record_audit(
            connection, None, batch_id=batch_id, voided_count=summary.voided_count, reason=reason
        )
    _print_void_summary(summary)
    _emit_void_updates(summary)


@card_commands.command("void-sales")
@click.option("--agent", "phone", type=PHONE, required=True, help="Whose sales to void.")
@click.option("--since", "start_time", type=LAGOS_TIME, required=True, help="In Lagos time.")
@require_reason
def run_void_sales_command(phone: str, start_time: datetime, reason: str) -> None:
    """Void the unredeemed cards that an agent sold since a time, and list the redeemed ones.

    Use it after the theft of a phone, once the account is frozen. Voiding is permanent.
    """
    with begin_transaction() as connection:
        agent = require_account(connection, phone)
        summary = void_sales(connection, agent.user_id, start_time)
        record_audit(
            connection,
            agent.user_id,
            phone=phone,
            start_time=start_time,
            voided_count=summary.voided_count,
            reason=reason,
        )
    _print_void_summary(summary)
    for serial in summary.redeemed_serials:
        click.echo(serial)
    _emit_void_updates(summary)


@card_commands.command("redeem")
@click.argument("serial", type=SERIAL)
@click.option("--customer", "phone", type=PHONE, required=True, help="Whose wallet to credit.")
@require_reason
def run_redeem_command(serial: str, phone: str, reason: str) -> None:
    """Redeem a damaged, sold card into a wallet without its PIN.

    A serial is not secret, so first verify the customer and that they hold the card.
    """
    with begin_transaction() as connection:
        account = lock_account_by_phone(connection, phone)
        funding = redeem_damaged_card(connection, account, serial)
        record_audit(connection, account.user_id, serial=serial, phone=phone, reason=reason)
        record_credit_alert(connection, account.user_id, funding.transaction.amount_kobo, reason)
    emit_account_update(funding)
    click.echo(
        f"Credited {format_naira(funding.transaction.amount_kobo)} to "
        f"{format_user(account.full_name, phone)}, receipt {funding.transaction.receipt_number}."
    )


def _track_progress(
    cards: Iterable[PrintedCard], quantity: int, stop_event: Event
) -> Iterator[PrintedCard]:
    """A signal takes effect only between cards, never between the commit and naming the file."""
    with click.progressbar(cards, quantity, label="Issuing cards", file=sys.stderr) as progress_bar:
        for card in progress_bar:
            if stop_event.is_set():
                raise CommandError("Stopped by a signal; no batch was issued")
            yield card


def _print_void_summary(summary: VoidSummary) -> None:
    click.echo(f"Voided {summary.voided_count:,} card(s).")
    if summary.redeemed_serials:
        click.echo(f"Skipped {len(summary.redeemed_serials):,} redeemed card(s).")
    if summary.sold_serials:
        click.echo(f"Skipped {len(summary.sold_serials):,} sold card(s), which remain redeemable:")
        click.echo("\n".join(summary.sold_serials))


def _emit_void_updates(summary: VoidSummary) -> None:
    for live_update in summary.live_updates:
        emit_to_users(*live_update)
