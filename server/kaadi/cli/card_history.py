"""Prints the history of a card."""

from collections.abc import Iterator
from datetime import datetime

import click

from kaadi.backoffice.card_history import CardHistory
from kaadi.cli.output import format_user, print_fields, print_table
from kaadi.db.models.agents import MovementKind
from kaadi.money import format_naira
from kaadi.transactions.receipt_numbers import format_receipt_number

MOVEMENT_LABELS = {MovementKind.ALLOCATION: "Allocated to", MovementKind.RECALL: "Recalled from"}


def print_card_history(history: CardHistory) -> None:
    card = history.card
    print_fields(
        {
            "Serial": card["serial"],
            "Value": format_naira(card["value_kobo"]),
            "Status": card["status"],
            "Batch": card["batch_id"],
        }
    )
    click.echo()
    print_table(["Time", "Event"], _describe_events(history))


def _describe_events(history: CardHistory) -> Iterator[tuple[datetime, str]]:
    card = history.card
    super_agent = format_user(card["super_agent_name"], card["super_agent_phone"])
    yield card["issued_at"], f"Issued to {super_agent}"
    for movement in history.movements:
        if movement.kind in MOVEMENT_LABELS:
            yield movement.created_at, f"{MOVEMENT_LABELS[movement.kind]} {movement.agent_name}"
    if card["sold_at"]:
        yield card["sold_at"], f"Sold by {format_user(card['agent_name'], card['agent_phone'])}"
    if card["redeemed_at"]:
        customer = format_user(card["customer_name"], card["customer_phone"])
        receipt_number = format_receipt_number(card["redemption_sequence_number"])
        redemption = f"{card['redemption_type']} {receipt_number}, {card['redemption_status']}"
        yield card["redeemed_at"], f"Redeemed by {customer}: {redemption}"
    if card["voided_at"]:
        is_lost = any(movement.kind is MovementKind.LOSS for movement in history.movements)
        yield card["voided_at"], f"Voided: reported lost by {super_agent}" if is_lost else "Voided"
