"""This process simulates a host whose clock differs from PostgreSQL's."""

from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.db.models.cards import CardStatus
from kaadi.errors import ApiError
from kaadi.gateways.payment_provider import PaymentKind, ProviderOutcome, ProviderResult
from kaadi.payments.requery import requery_transaction
from tests.helpers.agents import add_cards, post_allocation, post_loss, post_sale
from tests.helpers.network import post_remittance
from tests.helpers.requests import (
    generate_reference,
    post_bank_transfer,
    post_deposit,
)
from tests.helpers.state import get_balance_kobo, get_transaction, list_alert_causes


@pytest.fixture
def allow_clock_skew():
    """Overrides the fixture that disables the clock check."""


@pytest.fixture
def unrecorded_payouts(payment_provider, monkeypatch):
    """The provider accepts each payout without answering, and does not find it yet."""
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.TIMEOUT)
    not_found = ProviderResult(ProviderOutcome.NOT_FOUND)
    monkeypatch.setattr(payment_provider, "get_payment_status", Mock(return_value=not_found))


def skew_clock(seconds):
    return time_machine.travel(timedelta(seconds=seconds))


@pytest.mark.usefixtures("unrecorded_payouts")
def test_deposit_first_sent_to_a_slow_host_is_paid_once_and_not_refunded(client, payment_provider):
    customer, card_pin = create_customer(), create_card(1_000_000).card_pin
    reference = generate_reference()

    with skew_clock(-660):
        refusal = post_deposit(client, customer, card_pin, reference=reference)
    deposit = post_deposit(client, customer, card_pin, reference=reference).json
    for _ in range(2):
        requery_transaction(deposit["id"])

    assert refusal.status_code == 503
    assert [payment.call_count for payment in payment_provider.list_payments()] == [1]
    assert get_balance_kobo(customer) == 0


@pytest.mark.usefixtures("unrecorded_payouts")
def test_fast_host_does_not_refund_a_recent_payout(client):
    transfer = post_bank_transfer(client, create_customer(100_000), 50_000).json
    requery_transaction(transfer["id"])

    with skew_clock(660), pytest.raises(ApiError, match="clock"):
        requery_transaction(transfer["id"])

    assert get_transaction(transfer["id"]).status == "pending"


@pytest.mark.parametrize(
    ("skew_seconds", "expected_status"), [(-40, 503), (-20, 200), (20, 200), (40, 503)]
)
def test_host_is_ready_within_30_seconds_of_the_database(client, skew_seconds, expected_status):
    with skew_clock(skew_seconds):
        assert client.get("/ready").status_code == expected_status


def test_slow_host_refuses_a_sale(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)

    with skew_clock(-660):
        assert post_sale(client, group.agent, serial).status_code == 503


@pytest.mark.parametrize("send_request", [post_allocation, post_loss, post_remittance])
def test_slow_host_refuses_a_super_agents_write(client, group, send_request):
    add_cards(group, 1, CardStatus.ISSUED)

    with skew_clock(-660):
        assert send_request(client, group, 1).status_code == 503


def test_skew_alerts_the_operator(client):
    with skew_clock(660):
        client.get("/ready")

    assert [cause.partition(":")[0] for cause in list_alert_causes()] == ["clock_skew"]


@pytest.mark.parametrize("skew_seconds", [2, 55])
def test_token_from_a_host_with_a_fast_clock_is_accepted(client, skew_seconds):
    with skew_clock(skew_seconds):
        customer = create_customer()

    assert client.get("/me", headers=customer.headers).status_code == 200
