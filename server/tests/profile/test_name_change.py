from datetime import UTC, datetime, timedelta

import pytest

from dev.factories import create_customer
from tests.helpers.commands import list_audit_records
from tests.helpers.requests import WRONG_PIN, generate_reference
from tests.helpers.state import get_user_row, set_user_columns

NOW = datetime(2027, 1, 8, 9, 0, tzinfo=UTC)


@pytest.fixture
def customer(time_machine):
    time_machine.move_to(NOW, tick=False)
    return create_customer(full_name="Amka Obi")


def patch_name(client, user, full_name, **overrides):
    body = {"reference": generate_reference(), "transactionPin": "2580", "fullName": full_name}
    return client.patch("/me", json=body | overrides, headers=user.headers)


def test_change_returns_the_name_and_the_time_of_the_next_change(client, customer):
    user = patch_name(client, customer, " Amaka  Obi").json

    assert (user["fullName"], user["nameChangeAvailableAt"]) == (
        "Amaka Obi",
        "2027-02-07T09:00:00Z",
    )


def test_wrong_pin_keeps_the_name(client, customer):
    response = patch_name(client, customer, "Amaka Obi", transactionPin=WRONG_PIN)

    assert (response.json["code"], get_user_row(customer).full_name) == ("PIN_INVALID", "Amka Obi")


def test_second_change_is_refused(client, customer):
    patch_name(client, customer, "Amaka Obi")

    error = patch_name(client, customer, "Amaka Eze").json

    assert (error["code"], error["availableAt"]) == ("NAME_CHANGE_TOO_SOON", "2027-02-07T09:00:00Z")


def test_change_is_allowed_after_thirty_days(client, customer):
    set_user_columns(customer, name_changed_at=NOW - timedelta(days=30))

    assert patch_name(client, customer, "Amaka Obi").status_code == 200


def test_unchanged_name_starts_no_cooldown(client, customer):
    assert patch_name(client, customer, "Amka Obi").json["nameChangeAvailableAt"] is None


def test_name_of_staff_is_refused(client, customer):
    assert patch_name(client, customer, "Kaadi Support").json["code"] == "NAME_NOT_ALLOWED"


def test_previous_name_is_audited(client, customer):
    patch_name(client, customer, "Amaka Obi")

    assert list_audit_records()[0].parameters["previous_name"] == "Amka Obi"
