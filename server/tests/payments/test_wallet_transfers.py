from functools import partial

import pytest

from dev.factories import create_customer
from kaadi.ledger.reconciliation import reconcile_ledger
from tests.helpers.concurrency import run_concurrently
from tests.helpers.requests import post_wallet_transfer
from tests.helpers.state import freeze_wallet, get_balance_kobo, list_transactions, set_user_columns


@pytest.fixture
def sender():
    return create_customer(balance_kobo=100_000, full_name="Amaka Obi")


@pytest.fixture
def recipient():
    return create_customer(full_name="Tunde Adeyemi")


def test_transfer_moves_amount_without_fee(client, sender, recipient):
    response = post_wallet_transfer(client, sender, recipient.phone, 30_000)

    assert (response.json["status"], response.json["feeKobo"]) == ("successful", 0)
    assert (get_balance_kobo(sender), get_balance_kobo(recipient)) == (70_000, 30_000)
    assert reconcile_ledger() == []


def test_recipient_gets_linked_credit_that_names_sender(client, sender, recipient):
    debit = post_wallet_transfer(client, sender, recipient.phone, 30_000).json

    (credit,) = list_transactions(recipient)
    assert (credit.direction, str(credit.linked_transaction_id)) == ("credit", debit["id"])
    assert credit.counterparty == {"kind": "wallet", "phone": sender.phone, "fullName": "Amaka Obi"}


@pytest.mark.parametrize(
    ("narration", "expected_narration"),
    [("<b>rent</b> =1+1 100%", "<b>rent</b> =1+1 100%"), (" a\n b ", "a b"), ("  ", None)],
)
def test_narration_is_stored_as_one_line_of_text(
    client, sender, recipient, narration, expected_narration
):
    post_wallet_transfer(client, sender, recipient.phone, 30_000, narration=narration)

    assert list_transactions(recipient)[0].narration == expected_narration


def test_unknown_recipient_is_refused(client, sender):
    response = post_wallet_transfer(client, sender, "08030000001", 30_000)

    assert response.json["code"] == "RECIPIENT_NOT_FOUND"
    assert get_balance_kobo(sender) == 100_000


def test_recipient_without_profile_is_refused(client, sender, recipient):
    set_user_columns(recipient, full_name=None, pin_hash=None)

    response = post_wallet_transfer(client, sender, recipient.phone, 30_000)

    assert response.json["code"] == "RECIPIENT_NOT_FOUND"


def test_own_number_is_refused(client, sender):
    response = post_wallet_transfer(client, sender, sender.phone, 30_000)

    assert response.json["code"] == "RECIPIENT_IS_SELF"


def test_frozen_recipient_is_refused(client, sender, recipient):
    freeze_wallet(recipient)

    response = post_wallet_transfer(client, sender, recipient.phone, 30_000)

    assert response.json["code"] == "RECIPIENT_FROZEN"


def test_frozen_sender_is_refused(client, sender, recipient):
    freeze_wallet(sender)

    response = post_wallet_transfer(client, sender, recipient.phone, 30_000)

    assert response.json["code"] == "WALLET_FROZEN"


def test_crossing_transfers_never_deadlock(client):
    first, second = create_customer(1_000_000), create_customer(1_000_000)
    calls = [
        partial(post_wallet_transfer, client, first, second.phone, 10_000),
        partial(post_wallet_transfer, client, second, first.phone, 20_000),
    ]

    responses = run_concurrently(calls * 25)

    assert {response.status_code for response in responses} == {200}
    assert (get_balance_kobo(first), get_balance_kobo(second)) == (1_250_000, 750_000)
    assert reconcile_ledger() == []


def test_twenty_concurrent_transfers_with_a_wrong_pin_get_three_checks(client, sender, recipient):
    transfer = partial(
        post_wallet_transfer, client, sender, recipient.phone, 30_000, transactionPin="9713"
    )

    responses = run_concurrently([transfer] * 20)

    codes = sorted(response.json["code"] for response in responses)
    assert codes == ["PIN_INVALID"] * 2 + ["PIN_LOCKED"] * 18
    assert get_balance_kobo(sender) == 100_000


def test_transfer_succeeds_after_a_wrong_pin(client, sender, recipient):
    set_user_columns(sender, pin_fail_count=1)

    post_wallet_transfer(client, sender, recipient.phone, 30_000)

    assert (get_balance_kobo(sender), get_balance_kobo(recipient)) == (70_000, 30_000)


def test_refused_transfer_with_the_correct_pin_resets_the_failure_count(client, sender, recipient):
    set_user_columns(sender, pin_fail_count=2)
    post_wallet_transfer(client, sender, recipient.phone, 200_000)

    response = post_wallet_transfer(client, sender, recipient.phone, 30_000, transactionPin="9713")

    assert response.json["attemptsRemaining"] == 2


@pytest.mark.parametrize("transaction_pin", ["2580", "9713"])
def test_refusal_of_a_frozen_sender_does_not_depend_on_the_pin(client, sender, transaction_pin):
    freeze_wallet(sender)

    response = post_wallet_transfer(
        client, sender, "+2348099999999", 30_000, transactionPin=transaction_pin
    )

    assert response.json["code"] == "WALLET_FROZEN"
