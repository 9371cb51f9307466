import pytest

from dev.factories import create_customer
from kaadi.transactions.receipt_numbers import parse_receipt_number
from tests.helpers.history import add_transaction, list_history_ids
from tests.helpers.requests import post_airtime

pytestmark = pytest.mark.usefixtures("search_index")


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


@pytest.mark.parametrize(
    "search", ["7Q4M", "x20a", "X2OA", "KD-7Q", "kd7q4", "KD-7Q4M-X2", "ngozi X20A transfer"]
)
def test_finds_part_of_a_receipt_number(client, customer, search):
    transfer = add_transaction(customer, sequence_number=parse_receipt_number("KD-7Q4M-X20A"))

    assert list_history_ids(client, customer, search=search) == [transfer]


def test_part_of_a_group_finds_nothing_without_the_prefix(client, customer):
    add_transaction(customer, sequence_number=parse_receipt_number("KD-7Q4M-X20A"))

    assert list_history_ids(client, customer, search="7Q4") == []


def test_finds_a_receipt_number_among_words(client, customer):
    payment = post_airtime(client, customer, 10_000).json
    search = f"MTN {payment['receiptNumber']} airtime"

    assert list_history_ids(client, customer, search=search) == [payment["id"]]
