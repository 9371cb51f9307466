from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.factories import create_card, create_customer
from kaadi.db.models.cards import CardBatch, CardStatus
from kaadi.ledger.reconciliation import reconcile_ledger
from tests.helpers.agents import (
    add_agent,
    add_cards,
    count_cards_by_status,
    create_group,
    post_allocation,
    post_recall,
    post_sale,
)
from tests.helpers.commands import run_command, run_with_reason
from tests.helpers.requests import post_redemption
from tests.helpers.state import fetch_rows, freeze_wallet, get_balance_kobo, list_alert_causes


def run_redeem(serial, customer):
    return run_with_reason("cards", "redeem", serial, "--customer", customer.phone)


def test_history_lists_every_event_in_lagos_time(client, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 9, tzinfo=UTC), tick=False)
    group = create_group()
    other_group = add_agent(group, "Bola Ade")
    [serial] = add_cards(group, 1, CardStatus.ISSUED)
    for run_step in [
        lambda: post_allocation(client, group, 1),
        lambda: post_recall(client, group, 1),
        lambda: post_allocation(client, other_group, 1),
        lambda: post_sale(client, other_group.agent, serial),
        lambda: run_redeem(serial, create_customer()),
    ]:
        time_machine.shift(60)
        run_step()

    result = run_command("cards", "show", serial)

    assert [line.split(" (")[0] for line in result.stdout.splitlines()[-6:]] == [
        "2027-03-01 10:00:00  Issued to Hauwa Yusuf",
        "2027-03-01 10:01:00  Allocated to Ifeanyi Eze",
        "2027-03-01 10:02:00  Recalled from Ifeanyi Eze",
        "2027-03-01 10:03:00  Allocated to Bola Ade",
        "2027-03-01 10:04:00  Sold by Bola Ade",
        "2027-03-01 10:05:00  Redeemed by Amaka Obi",
    ]


def test_history_ends_with_voiding():
    serial = create_card(status=CardStatus.ISSUED).serial
    run_with_reason("cards", "void", serial)

    assert run_command("cards", "show", serial).stdout.endswith("Voided\n")


def test_unknown_serial_is_reported():
    result = run_command("cards", "show", "2701 0000 0008")

    assert result.stderr == "Error: No card has the serial 270100000008\n"


def test_voided_card_cannot_be_sold(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)

    run_with_reason("cards", "void", serial)

    assert post_sale(client, group.agent, serial).json["code"] == "CARD_VOID"


def test_sold_card_is_not_voided_by_default():
    result = run_with_reason("cards", "void", create_card().serial)

    assert "add --allow-sold" in result.stderr
    assert count_cards_by_status() == {"sold": 1}


def test_allow_sold_voids_a_sold_card(client):
    card = create_card()

    run_with_reason("cards", "void", card.serial, "--allow-sold")

    assert post_redemption(client, create_customer(), card.card_pin).json["code"] == "CARD_VOID"


def test_redeemed_card_cannot_be_voided():
    serial = create_card().serial
    run_redeem(serial, create_customer())

    result = run_with_reason("cards", "void", serial, "--allow-sold")

    assert "is already redeemed" in result.stderr


def test_range_includes_both_ends_and_nothing_else():
    serials = add_cards(create_group(), 5, CardStatus.ISSUED)

    result = run_with_reason("cards", "void-range", serials[1], serials[3])

    assert result.stdout == "Voided 3 card(s).\n"
    assert count_cards_by_status() == {"issued": 2, "void": 3}


def test_range_skips_and_lists_sold_cards(client, group):
    serials = add_cards(group, 4, CardStatus.ALLOCATED)
    post_sale(client, group.agent, serials[1])
    post_sale(client, group.agent, serials[2])
    run_redeem(serials[2], create_customer())

    result = run_with_reason("cards", "void-range", serials[0], serials[3])

    assert result.stdout.splitlines() == [
        "Voided 2 card(s).",
        "Skipped 1 redeemed card(s).",
        "Skipped 1 sold card(s), which remain redeemable:",
        "270100000016",
    ]
    assert count_cards_by_status() == {"void": 2, "sold": 1, "redeemed": 1}


def test_reversed_range_is_refused():
    first_serial, last_serial = add_cards(create_group(), 2, CardStatus.ISSUED)

    result = run_with_reason("cards", "void-range", last_serial, first_serial)

    assert "is after the last" in result.stderr


def test_range_across_super_agents_is_refused():
    serials = [create_card(status=CardStatus.ISSUED).serial for _ in range(2)]

    result = run_with_reason("cards", "void-range", *serials)

    assert "cards of 2 super agents" in result.stderr
    assert count_cards_by_status() == {"issued": 2}


def test_voiding_a_batch_skips_sold_cards_and_other_batches(client, group):
    serials = add_cards(group, 3, CardStatus.ALLOCATED)
    [batch] = fetch_rows(select(CardBatch))
    add_cards(group, 4, CardStatus.ISSUED)
    post_sale(client, group.agent, serials[0])

    result = run_with_reason("cards", "void-batch", batch.id)

    assert result.stdout.endswith("270100000008\n")
    assert count_cards_by_status() == {"sold": 1, "void": 2, "issued": 4}


def test_unknown_batch_is_reported():
    assert "No batch has the ID" in run_with_reason("cards", "void-batch", uuid4()).stderr


def test_damaged_card_credits_the_wallet():
    customer = create_customer()

    run_redeem(create_card(200_000).serial, customer)

    assert get_balance_kobo(customer) == 200_000
    assert reconcile_ledger() == []


def test_redemption_alerts_the_operator():
    run_redeem(create_card().serial, create_customer())

    [cause] = list_alert_causes()
    assert cause.startswith("operator_credit:")


def test_redemption_sends_live_updates(emitted_events):
    run_redeem(create_card().serial, create_customer())

    assert [event.name for event in emitted_events] == ["transaction.updated", "wallet.updated"]


def test_damaged_card_is_credited_once():
    customer = create_customer()
    serial = create_card(200_000).serial
    run_redeem(serial, customer)

    assert "is redeemed" in run_redeem(serial, customer).stderr
    assert get_balance_kobo(customer) == 200_000


@pytest.mark.parametrize("status", [CardStatus.ISSUED, CardStatus.ALLOCATED, CardStatus.VOID])
def test_only_a_sold_card_is_redeemed(status):
    result = run_redeem(create_card(status=status).serial, create_customer())

    assert "only a sold card can be redeemed" in result.stderr


def test_card_is_not_redeemed_into_a_frozen_wallet():
    customer = create_customer()
    freeze_wallet(customer)

    assert "is frozen" in run_redeem(create_card().serial, customer).stderr
    assert count_cards_by_status() == {"sold": 1}
