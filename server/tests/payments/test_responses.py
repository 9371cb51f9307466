"""A payment's response carries the wallet, so that the app needs no second request."""

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.gateways.payment_provider import PaymentKind
from tests.helpers.requests import (
    generate_reference,
    post_airtime,
    post_bank_transfer,
    post_redemption,
    post_wallet_transfer,
)


def test_funding_returns_the_credited_wallet(client):
    response = post_redemption(client, create_customer(), create_card(100_000).card_pin)

    assert response.json["wallet"]["balanceKobo"] == 100_000


def test_wallet_transfer_returns_the_wallet_of_the_sender(client):
    sender = create_customer(balance_kobo=100_000)

    wallet = post_wallet_transfer(client, sender, create_customer().phone, 30_000).json["wallet"]

    assert (wallet["balanceKobo"], wallet["remainingDailyLimitKobo"]) == (70_000, 49_970_000)


def test_failed_payment_returns_the_wallet_after_its_refund(client, payment_provider):
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)

    response = post_bank_transfer(client, create_customer(balance_kobo=100_000), 50_000)

    assert response.json["wallet"]["balanceKobo"] == 100_000


def test_replay_returns_the_current_wallet(client):
    customer, reference = create_customer(balance_kobo=100_000), generate_reference()
    post_airtime(client, customer, 10_000, reference=reference)
    post_airtime(client, customer, 20_000)

    replay = post_airtime(client, customer, 10_000, reference=reference).json

    assert (replay["balanceAfterKobo"], replay["wallet"]["balanceKobo"]) == (90_000, 70_000)
