from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from dev.factories import create_card, create_customer
from kaadi.db.models.cards import CardStatus
from tests.helpers.concurrency import run_concurrently
from tests.helpers.requests import UNKNOWN_CARD_PIN, post_card_lookup, post_deposit, post_redemption

CARD_PIN_REQUESTS = [post_card_lookup, post_redemption, post_deposit]


@pytest.fixture
def customer(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 9, 0, tzinfo=UTC), tick=False)
    return create_customer()


def enter_unknown_pins(client, customer, attempt_count, post_card=post_card_lookup):
    return [post_card(client, customer, UNKNOWN_CARD_PIN).json for _ in range(attempt_count)]


@pytest.mark.parametrize("post_card", CARD_PIN_REQUESTS)
def test_five_unknown_pins_lock_card_entry_for_one_hour(client, customer, post_card):
    enter_unknown_pins(client, customer, 5, post_card)

    error = post_card(client, customer, create_card().card_pin).json

    assert (error["code"], error["lockedUntil"]) == ("CARD_ENTRY_LOCKED", "2027-01-08T10:00:00Z")


def test_unknown_pin_reports_remaining_attempts(client, customer):
    errors = enter_unknown_pins(client, customer, 4)

    assert [error["attemptsRemaining"] for error in errors] == [4, 3, 2, 1]


def test_lock_ends_after_one_hour(client, customer, time_machine):
    enter_unknown_pins(client, customer, 5)
    time_machine.shift(timedelta(hours=1))

    assert post_card_lookup(client, customer, create_card().card_pin).status_code == 200


def test_failures_older_than_one_hour_do_not_count(client, customer, time_machine):
    enter_unknown_pins(client, customer, 3)
    time_machine.shift(timedelta(minutes=40))
    enter_unknown_pins(client, customer, 1)
    time_machine.shift(timedelta(minutes=20))

    assert enter_unknown_pins(client, customer, 1)[0]["attemptsRemaining"] == 3


def test_correct_pin_does_not_reset_count(client, customer):
    enter_unknown_pins(client, customer, 4)
    post_card_lookup(client, customer, create_card().card_pin)

    assert enter_unknown_pins(client, customer, 1)[0]["code"] == "CARD_ENTRY_LOCKED"


def test_unsold_card_does_not_count(client, customer):
    post_card_lookup(client, customer, create_card(status=CardStatus.ALLOCATED).card_pin)

    assert enter_unknown_pins(client, customer, 1)[0]["attemptsRemaining"] == 4


def test_malformed_pin_does_not_count(client, customer):
    post_card_lookup(client, customer, "1234")

    assert enter_unknown_pins(client, customer, 1)[0]["attemptsRemaining"] == 4


def test_concurrent_guesses_cannot_exceed_limit(client, customer):
    responses = run_concurrently(
        [partial(post_card_lookup, client, customer, UNKNOWN_CARD_PIN)] * 20
    )

    assert [response.json["code"] for response in responses].count("CARD_INVALID") == 4
