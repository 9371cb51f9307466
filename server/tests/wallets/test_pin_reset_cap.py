from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.gateways.payment_provider import PaymentKind
from tests.helpers.accounts import reset_pin
from tests.helpers.concurrency import run_concurrently
from tests.helpers.requests import (
    post_airtime,
    post_bank_transfer,
    post_deposit,
    post_wallet_transfer,
)
from tests.helpers.state import get_balance_kobo


@pytest.fixture
def customer(client, time_machine):
    """A customer who spent ₦30,000 of ₦100,000, and then reset the PIN at 09:00 UTC."""
    time_machine.move_to(datetime(2027, 1, 8, 8, 0, tzinfo=UTC), tick=False)
    customer = create_customer(balance_kobo=10_000_000)
    post_airtime(client, customer, 3_000_000)
    time_machine.shift(timedelta(hours=1))
    return reset_pin(client, customer)


def test_outflow_above_the_cap_is_refused(client, customer):
    post_wallet_transfer(client, customer, create_customer().phone, 1_500_000)

    error = post_airtime(client, customer, 500_001).json

    assert (error["code"], error["cappedUntil"]) == ("DAILY_LIMIT_EXCEEDED", "2027-01-09T09:00:00Z")
    assert (error["limitKobo"], error["remainingKobo"]) == (2_000_000, 500_000)


def test_outflow_before_the_reset_does_not_count(client, customer):
    assert post_airtime(client, customer, 2_000_000).json["status"] == "successful"


def test_deposit_is_capped(client, customer):
    response = post_deposit(client, customer, create_card(2_500_000).card_pin)

    assert response.json["code"] == "DAILY_LIMIT_EXCEEDED"


def test_payment_response_shows_the_remaining_cap(client, customer):
    wallet = post_airtime(client, customer, 500_000).json["wallet"]

    assert wallet["remainingDailyLimitKobo"] == 1_500_000


def test_received_and_refunded_money_does_not_count(client, customer, payment_provider):
    post_wallet_transfer(client, create_customer(balance_kobo=500_000), customer.phone, 500_000)
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)
    post_bank_transfer(client, customer, 500_000)

    wallet = client.get("/wallet", headers=customer.headers).json

    assert wallet["remainingDailyLimitKobo"] == 2_000_000


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(86_399, 422), (86_400, 200)])
def test_cap_lasts_24_hours_across_midnight(
    client, customer, time_machine, elapsed_seconds, expected_status
):
    post_airtime(client, customer, 2_000_000)
    time_machine.shift(elapsed_seconds)

    assert post_airtime(client, customer, 5_000).status_code == expected_status


def test_concurrent_payments_cannot_exceed_the_cap(client, customer):
    run_concurrently([partial(post_airtime, client, customer, 500_000)] * 10)

    assert get_balance_kobo(customer) == 5_000_000
