"""The name lookups that payment routes make."""

from functools import partial
from unittest.mock import Mock

import pytest

from dev.factories import create_card, create_customer
from tests.helpers.concurrency import run_concurrently
from tests.helpers.requests import (
    BANK_ACCOUNT,
    UNKNOWN_CARD_PIN,
    WRONG_PIN,
    post_bank_transfer,
    post_bill,
    post_deposit,
    post_wallet_transfer,
)
from tests.helpers.state import freeze_wallet

REFUSED_PAYMENTS = {
    "bank transfer": lambda client, user: post_bank_transfer(client, user, 900_000),
    "bill": lambda client, user: post_bill(client, user, 900_000),
    "deposit": lambda client, user: post_deposit(
        client, user, create_card().card_pin, accountNumber="0123450000"
    ),
    "wallet transfer": lambda client, user: post_wallet_transfer(
        client, user, "+2348030000009", 10_000
    ),
}


@pytest.fixture
def customer(time_machine):
    time_machine.move_to("2027-01-08T09:00:00Z", tick=False)
    return create_customer(balance_kobo=500_000)


@pytest.fixture
def lookup_account(payment_provider, monkeypatch):
    spy = Mock(wraps=payment_provider.lookup_account)
    monkeypatch.setattr(payment_provider, "lookup_account", spy)
    return spy


def post_lookups(client, user, count):
    """Return the last response."""
    for _ in range(count):
        response = client.post("/lookups/bank-account", json=BANK_ACCOUNT, headers=user.headers)
    return response


@pytest.mark.parametrize("post_payment", REFUSED_PAYMENTS.values(), ids=REFUSED_PAYMENTS.keys())
def test_refused_payment_counts_as_a_lookup(client, customer, post_payment):
    post_lookups(client, customer, 29)

    responses = [post_payment(client, customer) for _ in range(2)]

    assert [response.status_code for response in responses] == [422, 429]


@pytest.mark.parametrize("post_payment", REFUSED_PAYMENTS.values(), ids=REFUSED_PAYMENTS.keys())
def test_concurrent_refusals_do_not_exceed_the_limit(app, client, customer, post_payment):
    post_lookups(client, customer, 29)

    def post_in_app_context():
        with app.app_context():
            return post_payment(client, customer)

    responses = run_concurrently([post_in_app_context] * 5)

    assert sorted(response.status_code for response in responses) == [422, 429, 429, 429, 429]


def test_server_error_past_the_limit_is_not_reported_as_a_refusal(client, customer, monkeypatch):
    def exhaust_limit_and_raise(*_arguments):
        run_concurrently([partial(post_lookups, client, customer, 30)])
        raise RuntimeError("failure after the debit")

    monkeypatch.setattr("kaadi.payments.bank_transfers.send_payment", exhaust_limit_and_raise)

    assert post_bank_transfer(client, customer, 10_000).status_code == 500


def test_accepted_payment_is_not_counted(client, customer):
    post_bank_transfer(client, customer, 10_000)

    assert post_lookups(client, customer, 30).status_code == 200


def test_payment_past_the_limit_makes_no_lookup(client, customer, lookup_account):
    post_lookups(client, customer, 30)

    response = post_bank_transfer(client, customer, 10_000)

    assert (response.json["code"], lookup_account.call_count) == ("RATE_LIMITED", 30)


def test_replay_past_the_limit_returns_the_payment(client, customer):
    transfer = post_bank_transfer(client, customer, 10_000).json
    post_lookups(client, customer, 30)

    replay = post_bank_transfer(client, customer, 10_000, reference=transfer["reference"])

    assert replay.json["id"] == transfer["id"]


def test_refusal_past_the_limit_does_not_show_that_a_wallet_exists(client, customer):
    post_lookups(client, customer, 30)

    response = post_wallet_transfer(client, customer, create_customer().phone, 900_000)

    assert response.json["code"] == "RATE_LIMITED"


def test_wrong_pin_makes_no_lookup(client, customer, lookup_account):
    post_bank_transfer(client, customer, 10_000, transactionPin=WRONG_PIN)
    post_deposit(client, customer, UNKNOWN_CARD_PIN)

    assert lookup_account.call_count == 0


def test_frozen_account_makes_no_lookup(client, customer, lookup_account):
    freeze_wallet(customer)

    post_bank_transfer(client, customer, 10_000)
    post_deposit(client, customer, create_card().card_pin)

    assert lookup_account.call_count == 0
