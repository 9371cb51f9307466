import pytest

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.gateways.payment_provider import PaymentKind
from tests.helpers.requests import (
    generate_reference,
    post_airtime,
    post_bank_transfer,
    post_bill,
    post_deposit,
    post_wallet_transfer,
)


@pytest.fixture
def customer():
    return create_customer(balance_kobo=1_000_000)


@pytest.fixture
def beneficiary_path(client, customer):
    post_bank_transfer(client, customer, 10_000)
    return f"/beneficiaries/{list_beneficiaries(client, customer)[0]['id']}"


def get_page(client, user, **query):
    return client.get("/beneficiaries", query_string=query, headers=user.headers).json


def list_beneficiaries(client, user, **query):
    return get_page(client, user, **query)["items"]


def patch_label(client, user, path, label="Landlord", reference=None):
    body = {"reference": reference or generate_reference(), "label": label}
    return client.patch(path, json=body, headers=user.headers)


def delete_beneficiary(client, user, path, reference=None):
    query = {"reference": reference or generate_reference()}
    return client.delete(path, query_string=query, headers=user.headers)


def test_all_four_kinds_are_saved_most_recent_first(client, customer):
    post_deposit(client, customer, create_card().card_pin)
    post_wallet_transfer(client, customer, create_customer().phone, 10_000)
    post_airtime(client, customer, 10_000)
    post_bill(client, customer, 50_000)

    kinds = [beneficiary["kind"] for beneficiary in list_beneficiaries(client, customer)]

    assert kinds == ["biller", "phone", "wallet", "bank"]


@pytest.mark.parametrize("mode", [FakeMode.FAILED, FakeMode.PENDING])
def test_unsuccessful_payment_saves_nothing(client, customer, payment_provider, mode):
    payment_provider.set_mode(PaymentKind.PAYOUT, mode)

    post_bank_transfer(client, customer, 10_000)

    assert list_beneficiaries(client, customer) == []


@pytest.mark.usefixtures("beneficiary_path")
def test_list_is_filtered_by_kind(client, customer):
    post_airtime(client, customer, 10_000)

    (beneficiary,) = list_beneficiaries(client, customer, kind="phone")

    assert beneficiary["recipient"]["phone"] == "+2348030000001"


@pytest.mark.usefixtures("beneficiary_path")
def test_cursor_continues_after_previous_page(client, customer):
    post_airtime(client, customer, 10_000)
    cursor = get_page(client, customer, limit=1)["nextCursor"]

    page = get_page(client, customer, limit=1, cursor=cursor)

    assert ([item["kind"] for item in page["items"]], page["nextCursor"]) == (["bank"], None)


def test_repeated_payment_keeps_one_beneficiary_and_its_label(client, customer, beneficiary_path):
    patch_label(client, customer, beneficiary_path, "Landlord")

    post_bank_transfer(client, customer, 20_000)

    assert [item["label"] for item in list_beneficiaries(client, customer)] == ["Landlord"]


@pytest.mark.parametrize("label", ["", "  ", None])
def test_empty_label_clears_the_label(client, customer, beneficiary_path, label):
    patch_label(client, customer, beneficiary_path, "Landlord")

    patch_label(client, customer, beneficiary_path, label)

    assert [item["label"] for item in list_beneficiaries(client, customer)] == [None]


def test_replayed_rename_does_not_undo_later_rename(client, customer, beneficiary_path):
    reference = generate_reference()
    patch_label(client, customer, beneficiary_path, "Landlord", reference)
    patch_label(client, customer, beneficiary_path, "Supplier")

    replay = patch_label(client, customer, beneficiary_path, "Landlord", reference)

    assert replay.json["label"] == "Supplier"


def test_removed_beneficiary_is_not_listed(client, customer, beneficiary_path):
    delete_beneficiary(client, customer, beneficiary_path)

    assert list_beneficiaries(client, customer) == []


def test_replayed_removal_succeeds(client, customer, beneficiary_path):
    reference = generate_reference()
    delete_beneficiary(client, customer, beneficiary_path, reference)

    assert delete_beneficiary(client, customer, beneficiary_path, reference).status_code == 204


@pytest.mark.usefixtures("beneficiary_path")
def test_beneficiary_of_another_user_is_not_listed(client):
    assert list_beneficiaries(client, create_customer()) == []


@pytest.mark.parametrize("send_request", [patch_label, delete_beneficiary])
def test_beneficiary_of_another_user_is_not_found(client, beneficiary_path, send_request):
    assert send_request(client, create_customer(), beneficiary_path).status_code == 404
