"""`flask provider`."""

from datetime import timedelta
from pathlib import Path

import click

from kaadi.backoffice.errors import CommandError
from kaadi.backoffice.missing_banks import format_bank_table, list_missing_banks
from kaadi.backoffice.provider_checks import Severity, check_provider
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.options import require_date_range
from kaadi.cli.output import print_fields, print_table
from kaadi.cli.parameters import FILE_PATH
from kaadi.clock import DateRange, get_lagos_today
from kaadi.db.database import disable_timeouts
from kaadi.db.models.ledger import AccountKind
from kaadi.ledger.accounts import read_account_balance
from kaadi.money import format_naira
from kaadi.payments.payout_matching import PayoutPair, match_payouts
from kaadi.runtime import begin_transaction, get_runtime
from kaadi.transactions.receipt_numbers import format_receipt_number

MAX_RECONCILED_DAYS = 366

provider_commands = CommandGroup("provider", help="Check and reconcile the payment provider.")


@provider_commands.command("check")
@click.option(
    "--output",
    "output_path",
    type=FILE_PATH,
    help="A new file for banks not in banks.json.",
)
def run_check_command(output_path: Path | None) -> None:
    """Check the credentials, and compare the bank list and billers with the provider's.

    Moves no money. Exits with code 1 if any line is an error.
    """
    provider = get_runtime().gateways.payment_provider
    rows = check_provider(provider)
    print_table(["Result", "Check", "Detail"], rows)
    if output_path is not None:
        banks = list_missing_banks(provider.list_banks())
        with output_path.open("x", encoding="utf-8") as output_file:
            output_file.write(format_bank_table(banks))
        click.echo(f"Wrote {len(banks)} bank(s) to {output_path}.")
    if any(severity is Severity.ERROR for severity, _, _ in rows):
        raise CommandError("The provider check found errors")


@provider_commands.command("reconcile")
@require_date_range
def run_reconcile_command(date_range: DateRange) -> None:
    """Match payouts with the provider's, and compare the float with its current balance.

    Moves no money. Exits with code 1 if a payout does not match.
    """
    start_date, end_date = date_range.start_date, date_range.end_date
    day_count = (min(end_date, get_lagos_today()) - start_date).days + 1
    if not 1 <= day_count <= MAX_RECONCILED_DAYS:
        raise click.UsageError(
            f"--from {start_date} --to {end_date} must cover 1 to {MAX_RECONCILED_DAYS} "
            "days up to today"
        )
    payout_count = 0
    mismatches: list[PayoutPair] = []
    for day_index in range(day_count):
        pairs = match_payouts(start_date + timedelta(days=day_index))
        payout_count += len(pairs)
        mismatches += [pair for pair in pairs if pair.mismatch]
    click.echo(f"{payout_count - len(mismatches)} of {payout_count} payout(s) match.")
    if mismatches:
        print_mismatches(mismatches)
    _print_float_comparison()
    if mismatches:
        raise CommandError(f"{len(mismatches)} payout(s) do not match")


def print_mismatches(pairs: list[PayoutPair]) -> None:
    headers = ["Mismatch", "Reference", "Created", "Receipt", "In Kaadi", "At the provider"]
    rows = [_describe_pair(pair) for pair in pairs]
    print_table(headers, ([row.get(header) for header in headers] for row in rows))


def _describe_pair(pair: PayoutPair) -> dict[str, object]:
    cells: dict[str, object] = {"Mismatch": pair.mismatch}
    if reported := pair.reported:
        cells |= {
            "Reference": reported.reference,
            "Created": reported.created_at,
            "At the provider": f"{format_naira(reported.amount_kobo)} {reported.outcome}",
        }
    if stored := pair.stored:
        cells |= {
            "Reference": stored.id.hex,
            "Created": stored.created_at,
            "Receipt": format_receipt_number(stored.sequence_number),
            "In Kaadi": f"{format_naira(stored.amount_kobo)} {stored.status}",
        }
    return cells


def _print_float_comparison() -> None:
    # Read first, because the ledger's scan is slow and sees the entries as of its start.
    provider_balance_kobo = get_runtime().gateways.payment_provider.get_balance_kobo()
    with begin_transaction() as connection:
        disable_timeouts(connection)
        float_kobo = read_account_balance(connection, AccountKind.PROVIDER_FLOAT)
        pending_kobo = read_account_balance(connection, AccountKind.PROVIDER_PENDING)
    print_fields(
        {
            "Float in the ledger": format_naira(float_kobo),
            "Balance at the provider": format_naira(provider_balance_kobo),
            "Provider minus ledger": format_naira(provider_balance_kobo - float_kobo),
            "Pending, possibly debited": format_naira(pending_kobo),
        }
    )
