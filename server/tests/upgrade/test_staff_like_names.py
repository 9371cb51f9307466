"""Upgrades a database of release 1.0.0 in which the recipient is named "Kaadi Support"."""

import pytest

from tests.helpers.release_1_0_0 import DUMP, LOGINS, upgrade_dump

CUSTOMER, RECIPIENT = LOGINS["customer"], LOGINS["recipient"]


@pytest.fixture(autouse=True)
def upgraded_database(time_machine):
    time_machine.move_to("2026-12-01T12:00:00Z")
    with upgrade_dump(
        DUMP.replace("Adébáyọ̀ Ògúnlẹ́yẹ", "Kaadi Support").replace("Amaka Obi", "Анна Оби")
    ):
        yield


def test_lookup_shows_the_replacement(client):
    body = {"phone": RECIPIENT.phone}

    response = client.post("/lookups/wallet", json=body, headers=CUSTOMER.headers)

    assert response.json["fullName"] == "Unnamed user"


def read_wallet_transfer(client, user):
    history = client.get("/transactions", headers=user.headers).json["items"]
    [transfer_id] = [item["id"] for item in history if item["type"] == "transfer_wallet"]
    return client.get(f"/transactions/{transfer_id}", headers=user.headers).json


def test_past_receipts_keep_the_name_of_their_time(client):
    assert read_wallet_transfer(client, CUSTOMER)["counterparty"]["fullName"] == "Kaadi Support"
    assert read_wallet_transfer(client, RECIPIENT)["ownerName"] == "Kaadi Support"


def test_cyrillic_name_is_kept(client):
    assert client.get("/me", headers=CUSTOMER.headers).json["fullName"] == "Анна Оби"
