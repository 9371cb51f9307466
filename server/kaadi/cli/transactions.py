"""`flask transactions`."""

from collections.abc import Sequence
from functools import partial

import click
from sqlalchemy import RowMapping

from kaadi.backoffice.resolution import FINAL_OUTCOMES, Resolution, resolve_payment
from kaadi.backoffice.transaction_lookup import (
    TransactionKey,
    list_unresolved_transactions,
    require_transaction,
)
from kaadi.cli.audit_recording import record_audit
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.output import format_user, print_fields, print_table
from kaadi.cli.parameters import TEXT_LINE, TRANSACTION_KEY, require_reason
from kaadi.db.models.transactions import TransactionStatus
from kaadi.gateways.payment_provider import ProviderOutcome
from kaadi.money import format_naira
from kaadi.runtime import open_connection
from kaadi.transactions.receipt_numbers import format_receipt_number

transaction_commands = CommandGroup("transactions", help="Inspect and resolve transactions.")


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
    """Show a transaction and the provider's stored response."""
    with open_connection() as connection:
        transaction = require_transaction(connection, transaction_key)
    counterparty = transaction["counterparty"]
    print_fields(
        _summarize_transaction(transaction)
        | {
            "Fee": format_naira(transaction["fee_kobo"]),
            "Counterparty": ", ".join(
                f"{name}={value}" for name, value in counterparty.items() if value
            ),
            "Completed": transaction["completed_at"],
            "Transaction ID": transaction["id"],
            "Provider reference": transaction["provider_ref"],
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
    is_confirmed: bool,
    reason: str,
) -> None:
    """Settle a payment, or supply its missing token.

    The outcome "failed" refunds the payer. The command queries the provider first, and refuses an
    outcome that contradicts its answer.
    """
    with open_connection() as connection:
        payment = require_transaction(connection, transaction_key)
    record_resolution = partial(
        record_audit,
        user_id=payment["user_id"],
        receipt_number=format_receipt_number(payment["sequence_number"]),
        outcome=outcome,
        has_token=token is not None,
        is_confirmed_by_provider=is_confirmed,
        reason=reason,
    )
    resolved = resolve_payment(payment, Resolution(outcome, is_confirmed, token), record_resolution)
    status = _describe_status(resolved.status, resolved.is_unresolved)
    click.echo(f"{resolved.receipt_number} is now {status}.")
    if outcome is ProviderOutcome.FAILED:
        click.echo(f"Refunded {format_naira(resolved.amount_kobo + resolved.fee_kobo)}.")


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


def _describe_status(status: TransactionStatus, is_unresolved: bool) -> str:
    is_token_missing = is_unresolved and status is TransactionStatus.SUCCESSFUL
    return "successful, without token" if is_token_missing else status
