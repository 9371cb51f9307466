"""Upgrades a database of release 1.0.0 in which the recipient is named "Kaadi Support"."""

import pytest

from tests.helpers.commands import list_audit_records
from tests.helpers.release_1_0_0 import DUMP, LOGINS, upgrade_dump

CUSTOMER, RECIPIENT = LOGINS["customer"], LOGINS["recipient"]


@pytest.fixture(autouse=True)
def upgraded_database(time_machine):
    time_machine.move_to("2026-12-01T12:00:00Z")
    with upgrade_dump(DUMP.replace("Adébáyọ̀ Ògúnlẹ́yẹ", "Kaadi Support")):
        yield


def test_lookup_shows_the_replacement(client):
    body = {"phone": RECIPIENT.phone}

    response = client.post("/lookups/wallet", json=body, headers=CUSTOMER.headers)

    assert response.json["fullName"] == "Unnamed user"


@pytest.mark.parametrize("path", ["/transactions", "/beneficiaries"])
def test_stored_copy_is_replaced(client, path):
    text = client.get(path, headers=CUSTOMER.headers).text

    assert ("Unnamed user" in text, "Kaadi Support" in text) == (True, False)


def test_only_that_name_is_replaced_and_audited():
    records = [record for record in list_audit_records() if record.command == "alembic upgrade"]

    assert [record.parameters for record in records] == [{"replaced_name": "Kaadi Support"}]
