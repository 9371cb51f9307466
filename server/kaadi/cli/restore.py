"""`flask restore`."""

from datetime import date, timedelta

import click

from kaadi.backoffice.errors import CommandError
from kaadi.backoffice.restoration import revoke_all_credentials, skip_receipt_numbers, skip_serials
from kaadi.cli.audit_recording import record_audit
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.parameters import LAGOS_DATE, add_normalization, require_reason
from kaadi.cli.provider import MAX_RECONCILED_DAYS, print_mismatches
from kaadi.clock import get_lagos_today
from kaadi.db.database import disable_timeouts
from kaadi.payments.payout_matching import match_payouts
from kaadi.runtime import begin_transaction

SKIP_COUNT = add_normalization(click.IntRange(1, 100_000_000))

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
            "so the cards and balances that paid for them can be spent again"
        )
    click.echo(f"The database has all of the provider's payouts since {backup_date}.")
