from functools import partial

import pytest

from dev.factories import add_funds, create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.gateways.payment_provider import PaymentKind
from kaadi.ledger.reconciliation import reconcile_ledger
from tests.helpers.concurrency import run_concurrently
from tests.helpers.requests import post_bank_transfer, post_deposit, post_wallet_transfer
from tests.helpers.state import get_balance_kobo

OTHER_ACCOUNT = {"kind": "bank", "bankCode": "057", "accountNumber": "2088413952"}


@pytest.fixture
def customer():
    return create_customer()


@pytest.fixture
def deposit_id(client, customer, payment_provider):
    """A failed deposit of ₦2,000."""
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)
    deposit = post_deposit(client, customer, create_card(200_000).card_pin).json
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.SUCCESSFUL)
    return deposit["id"]


@pytest.fixture
def post_resend(client, customer, deposit_id):
    return partial(
        post_bank_transfer, client, customer, failedDepositId=deposit_id, recipient=OTHER_ACCOUNT
    )


def get_resendable_amount(client, customer, deposit_id):
    return client.get(f"/deposits/{deposit_id}/resend", headers=customer.headers).json["amountKobo"]


def test_whole_refund_is_sent_to_another_account_without_a_fee(customer, post_resend):
    transfer = post_resend(200_000).json

    assert (transfer["status"], transfer["feeKobo"]) == ("successful", 0)
    assert get_balance_kobo(customer) == 0
    assert reconcile_ledger() == []


def test_resend_above_the_deposit_is_refused(customer, post_resend):
    add_funds(customer.id, 100_000)

    error = post_resend(200_001).json

    assert (error["code"], error["limitKobo"]) == ("AMOUNT_ABOVE_MAXIMUM", 200_000)


@pytest.mark.parametrize(
    ("first_mode", "expected_code"),
    [
        (FakeMode.SUCCESSFUL, "RESEND_UNAVAILABLE"),
        (FakeMode.PENDING, "RESEND_UNAVAILABLE"),
        (FakeMode.FAILED, None),
    ],
)
def test_second_resend_requires_a_reversed_first(
    payment_provider, post_resend, first_mode, expected_code
):
    payment_provider.set_mode(PaymentKind.PAYOUT, first_mode)
    post_resend(100_000)

    assert post_resend(100_000).json.get("code") == expected_code


def test_concurrent_resends_have_one_winner(post_resend):
    responses = run_concurrently([partial(post_resend, 100_000)] * 2)

    assert {response.json.get("code") for response in responses} == {None, "RESEND_UNAVAILABLE"}


def test_successful_deposit_has_no_resend(client):
    customer = create_customer(balance_kobo=200_000)
    deposit = post_deposit(client, customer, create_card(200_000).card_pin).json

    response = post_bank_transfer(client, customer, 100_000, failedDepositId=deposit["id"])

    assert response.json["code"] == "RESEND_UNAVAILABLE"


def test_deposit_of_another_user_is_not_found(client, deposit_id):
    other_customer = create_customer(balance_kobo=200_000)

    response = post_bank_transfer(client, other_customer, 100_000, failedDepositId=deposit_id)

    assert response.status_code == 404


def test_resend_to_a_wallet_is_invalid(client, customer, deposit_id):
    phone = create_customer().phone

    response = post_wallet_transfer(client, customer, phone, 100_000, failedDepositId=deposit_id)

    assert response.json["code"] == "VALIDATION_FAILED"


def test_resendable_amount_is_the_deposit(client, customer, deposit_id):
    assert get_resendable_amount(client, customer, deposit_id) == 200_000


def test_resendable_amount_is_zero_after_a_resend(client, customer, deposit_id, post_resend):
    post_resend(100_000)

    assert get_resendable_amount(client, customer, deposit_id) == 0
