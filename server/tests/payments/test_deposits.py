from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.gateways.payment_provider import PaymentKind
from kaadi.ledger.reconciliation import reconcile_ledger
from kaadi.payments.requery import requery_transaction
from tests.helpers.requests import WRONG_PIN, post_airtime, post_card_lookup, post_deposit
from tests.helpers.state import freeze_wallet, get_balance_kobo, list_transactions


def test_deposit_pays_whole_card_value_without_fee(client, payment_provider):
    response = post_deposit(client, create_customer(), create_card(200_000).card_pin)

    assert (response.json["status"], response.json["feeKobo"]) == ("successful", 0)
    assert [payment.amount_kobo for payment in payment_provider.list_payments()] == [200_000]


def test_deposit_leaves_balance_unchanged(client):
    customer = create_customer(balance_kobo=5_000)

    response = post_deposit(client, customer, create_card(200_000).card_pin)

    assert response.json["balanceAfterKobo"] is None
    assert get_balance_kobo(customer) == 5_000
    assert reconcile_ledger() == []


def test_deposit_takes_account_name_from_server_lookup(client):
    card = create_card()

    response = post_deposit(client, create_customer(), card.card_pin, accountName="OTHER NAME")

    assert response.json["counterparty"] == {
        "kind": "bank",
        "bankCode": "058",
        "bankName": "GTBank",
        "accountNumber": "0123456789",
        "accountName": "CHINEDU ETIM",
    }


def test_deposited_card_cannot_be_used_again(client):
    customer, card = create_customer(), create_card()
    post_deposit(client, customer, card.card_pin)

    assert post_deposit(client, customer, card.card_pin).json["code"] == "CARD_USED"


def test_failed_deposit_credits_wallet_with_linked_card_fund(client, payment_provider):
    customer = create_customer()
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)

    response = post_deposit(client, customer, create_card(200_000).card_pin)

    deposit, refund = list_transactions(customer)
    assert (response.json["status"], response.json["balanceAfterKobo"]) == ("failed", 200_000)
    assert (refund.type, refund.status) == ("card_fund", "successful")
    assert (refund.linked_transaction_id, deposit.linked_transaction_id) == (deposit.id, refund.id)
    assert get_balance_kobo(customer) == 200_000
    assert reconcile_ledger() == []


def test_timeout_then_success_never_credits_wallet(client, payment_provider):
    customer = create_customer()
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.TIMEOUT)
    deposit = post_deposit(client, customer, create_card().card_pin).json
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.SUCCESSFUL)

    settled_deposit = requery_transaction(deposit["id"])

    assert (deposit["status"], settled_deposit.status) == ("pending", "successful")
    assert get_balance_kobo(customer) == 0


def test_unknown_account_leaves_card_unused(client):
    customer, card = create_customer(), create_card(100_000)

    response = post_deposit(client, customer, card.card_pin, accountNumber="0123450000")

    assert response.json["code"] == "ACCOUNT_NOT_FOUND"
    assert post_card_lookup(client, customer, card.card_pin).json == {"valueKobo": 100_000}


def test_pin_lock_blocks_deposit(client):
    customer = create_customer()
    for _ in range(3):
        post_airtime(client, customer, 5_000, transactionPin=WRONG_PIN)

    assert post_deposit(client, customer, create_card().card_pin).json["code"] == "PIN_LOCKED"


def test_frozen_wallet_blocks_deposit(client):
    customer = create_customer()
    freeze_wallet(customer)

    assert post_deposit(client, customer, create_card().card_pin).json["code"] == "WALLET_FROZEN"
