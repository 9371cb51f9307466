"""`flask transactions`."""

import sys
from collections.abc import Sequence
from pathlib import Path

import click
from sqlalchemy import Connection, RowMapping

from kaadi.backoffice.bookkeeping import reverse_wallet_transfer
from kaadi.backoffice.resolution import FINAL_OUTCOMES, Resolution, resolve_payment
from kaadi.backoffice.transaction_export import (
    COLUMN_NAMES,
    count_transactions,
    describe_counterparty,
    stream_export_rows,
)
from kaadi.backoffice.transaction_lookup import (
    TransactionKey,
    list_unresolved_transactions,
    require_transaction,
)
from kaadi.cli.audit_recording import record_audit, record_credit_alert
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.options import require_date_range
from kaadi.cli.output import format_user, print_fields, print_table
from kaadi.cli.parameters import (
    FILE_PATH,
    NAIRA_AS_KOBO,
    TEXT_LINE,
    TRANSACTION_KEY,
    require_reason,
)
from kaadi.clock import DateRange
from kaadi.db.database import disable_timeouts
from kaadi.db.models.transactions import TransactionStatus
from kaadi.gateways.payment_provider import ProviderOutcome
from kaadi.money import format_naira
from kaadi.runtime import begin_transaction, open_connection
from kaadi.spreadsheets import write_csv_file
from kaadi.transactions.posting import emit_account_update
from kaadi.transactions.receipt_numbers import format_receipt_number

transaction_commands = CommandGroup(
    "transactions", help="Inspect, export and correct transactions."
)


@transaction_commands.command("list-unresolved")
def run_list_unresolved_command() -> None:
    """List payments that are pending or have no token, oldest first."""
    with open_connection() as connection:
        transactions = list_unresolved_transactions(connection)
    if transactions:
        print_transactions(transactions)
    else:
        click.echo("No unresolved transactions.")


@transaction_commands.command("show")
@click.argument("transaction_key", metavar="RECEIPT_OR_ID", type=TRANSACTION_KEY)
def run_show_command(transaction_key: TransactionKey) -> None:
    """Show a transaction, by receipt number or ID, and the provider's stored response.

    If an electricity payment has no token, look for it in that response.
    """
    with open_connection() as connection:
        transaction = require_transaction(connection, transaction_key)
    print_fields(
        _summarize_transaction(transaction)
        | {
            "Fee": format_naira(transaction["fee_kobo"]),
            "Counterparty": describe_counterparty(transaction["counterparty"]),
            "Completed": transaction["completed_at"],
            "Transaction ID": transaction["id"],
            "Provider reference": transaction["provider_ref"],
            "Provider fee": _format_charge(transaction["provider_fee_kobo"]),
            "Provider commission": _format_charge(transaction["provider_commission_kobo"]),
            "Session ID": transaction["session_id"],
            "Provider last queried": transaction["provider_checked_at"],
            "Not-found answers": transaction["not_found_count"],
            "Provider response": transaction["provider_response"],
        }
    )


@transaction_commands.command("resolve")
@click.argument("transaction_key", metavar="RECEIPT_OR_ID", type=TRANSACTION_KEY)
@click.argument("outcome", type=click.Choice(FINAL_OUTCOMES, case_sensitive=False))
@click.option("--token", type=TEXT_LINE, help="The token of a prepaid electricity payment.")
@click.option(
    "--provider-fee", "fee_kobo", type=NAIRA_AS_KOBO, help="Used if the API reports no fee."
)
@click.option(
    "--commission", "commission_kobo", type=NAIRA_AS_KOBO, help="Used if the API reports none."
)
@click.option(
    "--confirmed-by-provider",
    "is_confirmed",
    is_flag=True,
    help="The provider confirmed the outcome, although its API gives no final answer.",
)
@require_reason
def run_resolve_command(
    transaction_key: TransactionKey,
    outcome: ProviderOutcome,
    token: str | None,
    fee_kobo: int | None,
    commission_kobo: int | None,
    is_confirmed: bool,
    reason: str,
) -> None:
    """Settle a payment, or supply its missing token.

    The outcome "failed" refunds the payer. The command queries the provider first, and refuses an
    outcome that contradicts its answer. Without a final answer, a pending payment must be over
    10 minutes old and needs --confirmed-by-provider. A successful payment is refunded only if the
    provider reports it as failed.
    """
    with open_connection() as connection:
        payment = require_transaction(connection, transaction_key)
    refund_kobo = payment["amount_kobo"] + payment["fee_kobo"]

    def record_resolution(connection: Connection) -> None:
        record_audit(
            connection,
            payment["user_id"],
            receipt_number=format_receipt_number(payment["sequence_number"]),
            outcome=outcome,
            has_token=token is not None,
            is_confirmed_by_provider=is_confirmed,
            reason=reason,
        )
        if outcome is ProviderOutcome.FAILED:
            record_credit_alert(connection, payment["user_id"], refund_kobo, reason)

    resolution = Resolution(outcome, is_confirmed, token, fee_kobo, commission_kobo)
    resolved = resolve_payment(payment, resolution, record_resolution)
    status = _describe_status(resolved.status, resolved.is_unresolved)
    click.echo(f"{resolved.receipt_number} is now {status}.")
    if outcome is ProviderOutcome.FAILED:
        click.echo(f"Refunded {format_naira(refund_kobo)}.")


@transaction_commands.command("reverse")
@click.argument("transaction_key", metavar="RECEIPT_OR_ID", type=TRANSACTION_KEY)
@require_reason
def run_reverse_command(transaction_key: TransactionKey, reason: str) -> None:
    """Return a mistaken wallet transfer to its sender.

    Either party's receipt identifies the transfer. Both then see it as reversed. It works on a
    frozen wallet. If the recipient has spent part of it, move the rest with 'wallets adjust'.
    """
    with begin_transaction() as connection:
        sides = reverse_wallet_transfer(connection, transaction_key)
        for account, account_update in sides:
            receipt_number = account_update.transaction.receipt_number
            record_audit(connection, account.user_id, receipt_number=receipt_number, reason=reason)
        sender, refund = sides[0]
        record_credit_alert(connection, sender.user_id, refund.transaction.amount_kobo, reason)
    for account, account_update in sides:
        emit_account_update(account_update)
        click.echo(
            f"Reversed {account_update.transaction.receipt_number}. The balance of "
            f"{format_user(account.full_name, account.phone)} is now "
            f"{format_naira(account_update.wallet.balance_kobo)}."
        )


@transaction_commands.command("export")
@require_date_range
@click.option(
    "--output",
    "output_path",
    type=FILE_PATH,
    help="A new CSV file; by default transactions-FROM-TO.csv.",
)
def run_export_command(date_range: DateRange, output_path: Path | None) -> None:
    """Write every transaction created in a date range as CSV, in Lagos time."""
    output_path = output_path or Path(
        f"transactions-{date_range.start_date}-{date_range.end_date}.csv"
    )
    with begin_transaction() as connection:
        disable_timeouts(connection)
        expected_count = count_transactions(connection, date_range)
        rows = stream_export_rows(connection, date_range)
        with click.progressbar(
            rows, expected_count, label="Exporting", file=sys.stderr, update_min_steps=1_000
        ) as progress_bar:
            row_count = write_csv_file(output_path, COLUMN_NAMES, progress_bar)
    click.echo(f"Wrote {row_count} row(s) to {output_path}.")


def print_transactions(transactions: Sequence[RowMapping]) -> None:
    """Print a table of at least one transaction."""
    summaries = [_summarize_transaction(transaction) for transaction in transactions]
    print_table(list(summaries[0]), [list(summary.values()) for summary in summaries])


def _summarize_transaction(transaction: RowMapping) -> dict[str, object]:
    return {
        "Receipt": format_receipt_number(transaction["sequence_number"]),
        "Created": transaction["created_at"],
        "Type": transaction["type"],
        "Direction": transaction["direction"],
        "Amount": format_naira(transaction["amount_kobo"]),
        "Status": _describe_status(transaction["status"], transaction["is_unresolved"]),
        "User": format_user(transaction["full_name"], transaction["phone"]),
    }


def _format_charge(amount_kobo: int | None) -> str | None:
    return None if amount_kobo is None else format_naira(amount_kobo)


def _describe_status(status: TransactionStatus, is_unresolved: bool) -> str:
    is_token_missing = is_unresolved and status is TransactionStatus.SUCCESSFUL
    return "successful, without token" if is_token_missing else status
