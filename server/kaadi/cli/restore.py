"""`flask restore`."""

from datetime import date, timedelta
from pathlib import Path

import click
from sqlalchemy import Connection, select

from kaadi.backoffice.errors import CommandError
from kaadi.backoffice.restoration import (
    list_lost_orders,
    revoke_all_credentials,
    skip_receipt_numbers,
    skip_serials,
)
from kaadi.cli.audit_recording import record_audit
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.output import format_user, print_table
from kaadi.cli.parameters import LAGOS_DATE, add_normalization, require_reason
from kaadi.cli.provider import MAX_RECONCILED_DAYS, print_mismatches
from kaadi.clock import get_lagos_today
from kaadi.db.database import disable_timeouts
from kaadi.db.models.users import User
from kaadi.money import format_naira
from kaadi.payments.order_log import LoggedOrder
from kaadi.payments.payout_matching import match_payouts
from kaadi.runtime import begin_transaction

SKIP_COUNT = add_normalization(click.IntRange(1, 100_000_000))
LOG_PATH = click.Path(exists=True, dir_okay=False, path_type=Path)

restore_commands = CommandGroup("restore", help="Recover from the restore of an older backup.")


@restore_commands.command("finish")
@click.option("--backup-date", type=LAGOS_DATE, required=True, help="The Lagos day of the backup.")
@click.option(
    "--skip-serials",
    "serial_count",
    type=SKIP_COUNT,
    required=True,
    help="At least the number of cards issued since the backup.",
)
@click.option(
    "--skip-receipts",
    "receipt_count",
    type=SKIP_COUNT,
    required=True,
    help="At least the number of transactions since the backup.",
)
@require_reason
def run_finish_command(
    backup_date: date, serial_count: int, receipt_count: int, reason: str
) -> None:
    """Sign every user out, skip serials and receipt numbers, and list the lost payouts.

    Run it before any other process starts on the restored database. Exits with code 1 if the
    provider has a payout that the database lacks.
    """
    day_count = (get_lagos_today() - backup_date).days + 1
    if not 1 <= day_count <= MAX_RECONCILED_DAYS:
        raise click.UsageError(
            f"--backup-date must be in the last {MAX_RECONCILED_DAYS} days, got {backup_date}"
        )
    with begin_transaction() as connection:
        disable_timeouts(connection)
        user_count = revoke_all_credentials(connection)
        skip_serials(connection, serial_count)
        skip_receipt_numbers(connection, receipt_count)
        record_audit(connection, None, **click.get_current_context().params)
    click.echo(f"Signed out {user_count:,} user(s).")
    click.echo(f"Skipped {serial_count:,} serial(s) and {receipt_count:,} receipt number(s).")

    lost_payouts = [
        pair
        for day_index in range(day_count)
        for pair in match_payouts(backup_date + timedelta(days=day_index))
        if pair.stored is None
    ]
    if lost_payouts:
        print_mismatches(lost_payouts)
        raise CommandError(
            f"{len(lost_payouts)} payout(s) are not in the database, "
            "so the cards and balances that paid for them can be spent again. "
            "Run 'restore list-payments' to name them"
        )
    click.echo(f"The database has all of the provider's payouts since {backup_date}.")


@restore_commands.command("list-payments")
@click.argument("log_paths", metavar="LOG_FILE...", type=LOG_PATH, nargs=-1, required=True)
def run_list_payments_command(log_paths: tuple[Path, ...]) -> None:
    """Name the payer and the cards of each provider payment that the restore lost.

    Pass every web instance's log since the backup. It does not state a payment's outcome; take
    that from `restore finish` or the provider's dashboard. Exits with code 1 if it lists any.
    """
    with begin_transaction() as connection:
        disable_timeouts(connection)
        orders = list_lost_orders(connection, log_paths)
        rows = [_describe_order(connection, order) for order in orders]
    if rows:
        print_table(["Reference", "Type", "Amount", "Fee", "Payer", "Cards"], rows)
        raise CommandError(f"{len(rows)} logged payment(s) are not in the database")
    click.echo("The logs name no payment that the database lacks.")


def _describe_order(connection: Connection, order: LoggedOrder) -> list[object]:
    statement = select(User.full_name, User.phone).where(User.id == order.user_id)
    payer = connection.execute(statement).first()
    return [
        order.transaction_id.hex,
        order.type,
        format_naira(order.amount_kobo),
        format_naira(order.fee_kobo),
        format_user(*payer) if payer else "signed up after the backup",
        " ".join(order.card_serials) or None,
    ]
