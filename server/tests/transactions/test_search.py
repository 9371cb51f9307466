import pytest

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.gateways.payment_provider import PaymentKind
from kaadi.transactions.counterparties import CardCounterparty, WalletCounterparty
from tests.helpers.history import add_transaction, list_history_ids, list_history_values
from tests.helpers.requests import (
    post_airtime,
    post_bank_transfer,
    post_bill,
    post_data,
    post_deposit,
)


@pytest.fixture
def customer():
    """A customer with one transfer and one card funding that no search should match."""
    customer = create_customer(balance_kobo=1_000_000)
    add_transaction(customer)
    return customer


def add_transfer(customer, full_name="Tunde Adeyemi"):
    recipient = WalletCounterparty(phone="+2348030000001", full_name=full_name)
    return add_transaction(customer, counterparty=recipient)


@pytest.mark.parametrize(
    ("full_name", "search"),
    [
        ("Tunde Adeyemi", "  TUND "),
        ("Tunde Adeyemi", "adeyemi tunde"),
        ("Ọláolúwa Adébáyọ̀", "olaoluwa adebayo"),
        ("OLAOLUWA ADEBAYO", "Adébáyọ̀"),
        ("Sa'adatu Ɗanjuma", "saadatu danjuma"),
        ("Sa'adatu Ɗanjuma", "Sa’adatu"),
        ("Chịọma Ṅwosu", "chioma nwosu"),
        ("Bisi Akinwale", "Akinwale"),
    ],
)
def test_finds_a_name_as_people_type_it(client, customer, full_name, search):
    transfer = add_transfer(customer, full_name)

    assert list_history_ids(client, customer, search=search) == [transfer]


@pytest.mark.parametrize(
    "search",
    [
        "0803 000 0001",
        "8030000001",
        "+234 803 000 0001",
        "2348030000001",
        "+234 (0) 803-000-0001",
        "+234 0803 000 0001",
        "\u202a+234 803 000 0001\u202c",
        "0803 00",
    ],
)
def test_finds_a_phone_number_as_people_type_it(client, customer, search):
    transfer = add_transfer(customer)

    assert list_history_ids(client, customer, search=search) == [transfer]


@pytest.mark.parametrize(
    ("search", "expected_type"),
    [
        ("MTN airtime", "airtime"),
        ("MTN data", "data"),
        ("Scratch card", "card_fund"),
        ("Deposit", "card_deposit"),
    ],
)
def test_finds_a_type_by_its_label_in_the_app(client, customer, search, expected_type):
    post_airtime(client, customer, 10_000)
    post_data(client, customer)
    post_deposit(client, customer, create_card().card_pin)

    assert list_history_values(client, customer, "type", search=search) == [expected_type]


def test_finds_the_refund_of_a_failed_deposit(client, customer, payment_provider):
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)
    refund_id = post_deposit(client, customer, create_card().card_pin).json["linkedTransactionId"]

    assert list_history_ids(client, customer, search="Deposit refund") == [refund_id]


def test_finds_an_account_number(client, customer):
    transfer = post_bank_transfer(client, customer, 50_000).json

    assert list_history_ids(client, customer, search="012 345 6789") == [transfer["id"]]


def test_finds_a_meter_number(client, customer):
    bill = post_bill(client, customer, 100_000).json

    assert list_history_ids(client, customer, search="4501 2345 678") == [bill["id"]]


def test_finds_a_card_serial(client, customer):
    funding = add_transaction(customer, counterparty=CardCounterparty(serial="270100044191"))

    assert list_history_ids(client, customer, search="2701-0004-4191") == [funding]


def test_finds_a_receipt_number_in_lower_case_with_spaces(client, customer):
    payment = post_airtime(client, customer, 10_000).json
    search = payment["receiptNumber"].lower().replace("-", " ")

    assert list_history_ids(client, customer, search=search) == [payment["id"]]


def test_finds_a_receipt_number_without_its_prefix(client, customer):
    payment = post_airtime(client, customer, 10_000).json
    search = payment["receiptNumber"].removeprefix("KD-")

    assert list_history_ids(client, customer, search=search) == [payment["id"]]


@pytest.mark.parametrize("template", ["Receipt no.: {}", "{}.", "\u202a{}\u202c"])
def test_finds_a_pasted_receipt_number(client, customer, template):
    payment = post_airtime(client, customer, 10_000).json
    search = template.format(payment["receiptNumber"])

    assert list_history_ids(client, customer, search=search) == [payment["id"]]


def test_receipt_number_of_another_user_finds_nothing(client, customer):
    payment = post_airtime(client, create_customer(balance_kobo=10_000), 10_000).json

    assert list_history_ids(client, customer, search=payment["receiptNumber"]) == []


@pytest.mark.parametrize("search", ["%", "_", "\\", "100%", "<b>rent</b>", "=1+1"])
def test_special_characters_match_only_themselves(client, customer, search):
    transfer = add_transaction(customer, narration="<b>rent</b> =1+1 100% a_b c\\d")

    assert list_history_ids(client, customer, search=search) == [transfer]


def test_blank_search_lists_everything(client, customer):
    assert len(list_history_ids(client, customer, search="  ")) == 2
