"""`flask ledger`."""

from pathlib import Path

import click

from kaadi.backoffice.bookkeeping import CASH_ACCOUNTS, post_cash_change
from kaadi.backoffice.errors import CommandError
from kaadi.cli.audit_recording import record_audit
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.options import require_change, require_date_range
from kaadi.cli.output import print_table
from kaadi.cli.parameters import FILE_PATH, NAIRA_AS_KOBO, require_reason
from kaadi.clock import DateRange, to_lagos_date
from kaadi.db.database import disable_timeouts
from kaadi.db.models.ledger import AccountKind, LedgerEvent
from kaadi.ledger.reconciliation import reconcile_ledger
from kaadi.ledger.reports import ReportLine, read_opening_time, read_report
from kaadi.money import format_naira, to_decimal_naira
from kaadi.runtime import begin_transaction
from kaadi.spreadsheets import write_csv_file

AMOUNT_NAMES = ["opening", "debits", "credits", "change", "closing"]
CASH_ACCOUNT = click.Choice(CASH_ACCOUNTS, case_sensitive=False)

ledger_commands = CommandGroup("ledger", help="Check and report the ledger; record cash movements.")


@ledger_commands.command("reconcile")
def run_reconcile_command() -> None:
    """Check that no money was created or lost.

    Lists each discrepancy and exits with code 1 if there is any.
    """
    discrepancies = reconcile_ledger()
    if discrepancies:
        click.echo("\n".join(discrepancies))
        raise CommandError("The ledger does not balance")
    click.echo("The ledger balances.")


@ledger_commands.command("report")
@require_date_range
@click.option("--output", "output_path", type=FILE_PATH, help="Write a new CSV file instead.")
def run_report_command(date_range: DateRange, output_path: Path | None) -> None:
    """Report each kind of account, the income, and whether assets cover liabilities."""
    with begin_transaction() as connection:
        disable_timeouts(connection)
        opening_time = read_opening_time(connection)
        if opening_time is not None and date_range.end_time < opening_time:
            raise CommandError(
                f"--to is before {to_lagos_date(opening_time)}, when the ledger opens"
            )
        report = read_report(connection, date_range)
    if output_path is None:
        _print_report(report)
    else:
        _write_report(report, output_path)
    surplus_kobo = report["surplus"].closing_kobo
    verb, noun = ("cover", "surplus") if surplus_kobo >= 0 else ("do not cover", "shortfall")
    click.echo(
        f"The provider float, bank and debts {verb} the wallets, unredeemed cards and pending "
        f"payments: the {noun} is {format_naira(abs(surplus_kobo))}."
    )


@ledger_commands.command("record-capital")
@click.argument("amount_kobo", metavar="AMOUNT", type=NAIRA_AS_KOBO)
@click.option(
    "--account",
    type=CASH_ACCOUNT,
    default="operator_bank",
    show_default=True,
    help="Where the money is.",
)
@click.option("--withdrawal", "is_withdrawal", is_flag=True, help="The owner took the money out.")
@require_reason
def run_record_capital_command(
    amount_kobo: int, account: AccountKind, is_withdrawal: bool, reason: str
) -> None:
    """Record an opening balance or the owner's capital."""
    change_kobo = -amount_kobo if is_withdrawal else amount_kobo
    _record_cash_change(LedgerEvent.CAPITAL, account, change_kobo, reason)


@ledger_commands.command("fund-provider")
@click.argument("amount_kobo", metavar="AMOUNT", type=NAIRA_AS_KOBO)
@click.option(
    "--withdrawal", "is_withdrawal", is_flag=True, help="The money went back to the bank."
)
@require_reason
def run_fund_provider_command(amount_kobo: int, is_withdrawal: bool, reason: str) -> None:
    """Record a transfer from the operator's bank account to the payment provider.

    Make the transfer at the bank first; this command only records it.
    """
    change_kobo = -amount_kobo if is_withdrawal else amount_kobo
    _record_cash_change(
        LedgerEvent.PROVIDER_FUNDING, AccountKind.PROVIDER_FLOAT, change_kobo, reason
    )


@ledger_commands.command("adjust")
@click.argument("account", type=CASH_ACCOUNT)
@require_change
@require_reason
def run_adjust_command(account: AccountKind, change_kobo: int, reason: str) -> None:
    """Correct the bank or provider balance, for example for a bank charge."""
    _record_cash_change(LedgerEvent.CORRECTION, account, change_kobo, reason)


def _record_cash_change(
    event: LedgerEvent, account: AccountKind, change_kobo: int, reason: str
) -> None:
    with begin_transaction() as connection:
        post_cash_change(connection, event, account, change_kobo, reason)
        record_audit(connection, None, account=account, change_kobo=change_kobo, reason=reason)
    verb = "Increased" if change_kobo > 0 else "Reduced"
    click.echo(f"{verb} {account} by {format_naira(abs(change_kobo))}.")


def _list_amounts(line: ReportLine) -> list[int]:
    return [
        line.opening_kobo,
        line.debit_kobo,
        line.credit_kobo,
        line.change_kobo,
        line.closing_kobo,
    ]


def _print_report(report: dict[str, ReportLine]) -> None:
    print_table(
        ["Section", "Item", *map(str.capitalize, AMOUNT_NAMES)],
        (
            [line.section, name, *map(format_naira, _list_amounts(line))]
            for name, line in report.items()
        ),
        right_aligned_count=len(AMOUNT_NAMES),
    )
    click.echo()


def _write_report(report: dict[str, ReportLine], output_path: Path) -> None:
    write_csv_file(
        output_path,
        ["section", "item", *(f"{name}_naira" for name in AMOUNT_NAMES)],
        (
            [line.section, name, *map(to_decimal_naira, _list_amounts(line))]
            for name, line in report.items()
        ),
    )
    click.echo(f"Wrote {output_path}.")
