from uuid import UUID

import pytest

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.db.models.transactions import TransactionType
from kaadi.gateways.payment_provider import PaymentKind
from kaadi.receipts.content import get_receipt_title
from kaadi.transactions.history import read_own_transaction
from tests.helpers.history import add_transaction, list_history_ids, list_history_values
from tests.helpers.requests import (
    post_airtime,
    post_bank_transfer,
    post_bill,
    post_data,
    post_deposit,
)

pytestmark = pytest.mark.usefixtures("search_index")


@pytest.mark.parametrize(
    ("search", "expected_types"),
    [
        ("MTN airtime", {"airtime"}),
        ("MTN data", {"data"}),
        ("Scratch card", {"card_fund"}),
        ("Deposit", {"card_deposit"}),
        ("wallet", {"transfer_wallet", "card_fund"}),
        ("transfer", {"transfer_wallet", "transfer_bank"}),
        ("bank transf", {"transfer_bank"}),
        ("electricity", {"bill"}),
        ("Bill payment", {"bill"}),
        ("prepaid meter", {"bill"}),
    ],
)
def test_finds_a_type_by_its_label_in_the_app(client, customer, search, expected_types):
    post_airtime(client, customer, 10_000)
    post_data(client, customer)
    post_deposit(client, customer, create_card().card_pin)
    post_bank_transfer(client, customer, 50_000)
    post_bill(client, customer, 100_000)

    assert set(list_history_values(client, customer, "type", search=search)) == expected_types


@pytest.mark.parametrize("transaction_type", TransactionType)
def test_finds_each_type_by_the_title_of_its_receipt(client, transaction_type):
    user = create_customer()
    transaction_id = add_transaction(user, type=transaction_type)
    title = get_receipt_title(read_own_transaction(user.id, UUID(transaction_id)))

    assert list_history_ids(client, user, search=title) == [transaction_id]


def test_received_finds_only_incoming_transfers(client, customer):
    credit = add_transaction(customer, direction="credit")

    assert list_history_ids(client, customer, search="Received from Ngozi") == [credit]


@pytest.mark.parametrize(
    ("search", "expected_statuses"),
    [
        ("Pending", {"pending"}),
        ("Pending — not confirmed yet", {"pending"}),
        ("successful", {"successful"}),
        ("reversed transfer", {"reversed"}),
        ("failed", {"failed", "reversed"}),
        ("Success", set()),
    ],
)
def test_finds_a_status_by_its_whole_word(client, customer, search, expected_statuses):
    for status in ("pending", "failed", "reversed"):
        add_transaction(customer, type="transfer_bank", status=status)

    assert set(list_history_values(client, customer, "status", search=search)) == expected_statuses


def test_finds_the_refund_of_a_failed_deposit(client, customer, payment_provider):
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)
    refund_id = post_deposit(client, customer, create_card().card_pin).json["linkedTransactionId"]

    assert list_history_ids(client, customer, search="Deposit refund") == [refund_id]


@pytest.mark.parametrize("search", ["Free", "Paid with 1 Kaadi card"])
def test_finds_a_deposit_by_the_fixed_values_on_its_receipt(client, customer, search):
    add_transaction(customer, type="transfer_bank", fee_kobo=1_000)
    deposit = add_transaction(customer, type="card_deposit")

    assert list_history_ids(client, customer, search=f"{search} bank") == [deposit]
