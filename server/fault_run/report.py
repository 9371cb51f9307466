"""Prints the figures of a run."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence

import click

from fault_run.balances import calculate_expected_balances
from fault_run.faults import Fault
from fault_run.records import Records

MAX_PRINTED_VIOLATIONS = 3


def print_progress(message: str) -> None:
    click.echo(message, err=True)


def print_figures(
    records: Records, faults: Sequence[Fault], network_counts: Mapping[str, int]
) -> None:
    payments = records.accepted_payments_by_id
    transactions = [row for row in records.server.transactions_by_id.values() if row.id in payments]
    refused_outcomes = [outcome for outcome in records.outcomes if not outcome.receipts]
    _print_counts("Faults", (fault.description for fault in faults))
    _print_counts("Accepted payments", (payment.type for payment in payments.values()))
    _print_counts("Final statuses", (transaction.status for transaction in transactions))
    _print_counts(
        "Deposits of several cards",
        (row.status for row in transactions if len(payments[row.id].instruction.card_pins) > 1),
    )
    _print_counts(
        "Free resends",
        (row.status for row in transactions if payments[row.id].instruction.failed_deposit_id),
    )
    _print_counts("Payments not made", (str(outcome.results[-1]) for outcome in refused_outcomes))
    _print_counts(
        "Payments with a lost response",
        (
            "accepted" if outcome.receipts else "not made"
            for outcome in records.outcomes
            if outcome.lost_response_count > 0
        ),
    )
    _print_counts("Orders at the provider", (order.behaviour for order in records.orders))
    _print_counts(
        "Orders that never connected", (row.status for row in records.unsent_transactions)
    )
    _print_table("Card network", network_counts)
    _print_table("Kobo", _calculate_totals(records))


def print_violations(violations_by_rule: Mapping[str, list[str]]) -> None:
    _print_table("Violations", {rule: len(found) for rule, found in violations_by_rule.items()})
    for violations in violations_by_rule.values():
        for violation in violations[:MAX_PRINTED_VIOLATIONS]:
            click.echo(violation)


def _calculate_totals(records: Records) -> dict[str, int]:
    delivered_orders = [order for order in records.orders if order.is_delivered]
    return {
        "delivered by the provider": sum(order.amount_kobo for order in delivered_orders),
        "expected in wallets": sum(calculate_expected_balances(records).values()),
        "stored in wallets": sum(records.server.balances_by_phone.values()),
    }


def _print_counts(title: str, labels: Iterable[str]) -> None:
    counts = Counter(labels)
    _print_table(f"{title}: {counts.total():,}", dict(counts.most_common()))


def _print_table(title: str, values_by_label: Mapping[str, int]) -> None:
    click.echo(f"\n{title}")
    for label, value in values_by_label.items():
        click.echo(f"  {label:<56}{value:>15,}")
