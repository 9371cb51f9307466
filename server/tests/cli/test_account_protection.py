"""The operator's side of new phones, PIN resets, names and recycled numbers."""

from datetime import UTC, datetime, timedelta

import pytest

from dev.factories import create_customer
from kaadi.clock import get_current_time
from tests.helpers.accounts import reset_pin, sign_in
from tests.helpers.commands import parse_fields, run_command, run_with_reason
from tests.helpers.state import get_user_row, set_user_columns
from tests.helpers.support import post_support_message

DEVICE_KEY = "7d0c1f0e-5a4b-4c3d-8e2f-000000000001"
NEW_PHONE = "+2348030000002"


@pytest.fixture
def customer(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 9, 0, tzinfo=UTC), tick=False)
    return create_customer(balance_kobo=100_000)


def test_show_prints_the_times_of_the_last_new_phone_and_reset(client, customer, time_machine):
    customer = reset_pin(client, customer)
    time_machine.shift(timedelta(hours=1))
    sign_in(client, customer.phone, deviceKey=DEVICE_KEY, transactionPin=customer.transaction_pin)
    time_machine.shift(timedelta(hours=1))
    sign_in(client, customer.phone, deviceKey=DEVICE_KEY)

    fields = parse_fields(run_command("accounts", "show", customer.phone).stdout)

    assert fields["Last PIN reset"] == "2027-01-08 10:00:00"
    assert fields["Last new phone"] == "2027-01-08 11:00:00"


def test_freeze_forgets_the_device(client, customer):
    sign_in(client, customer.phone, deviceKey=DEVICE_KEY, transactionPin="2580")

    run_with_reason("accounts", "freeze", customer.phone)

    assert sign_in(client, customer.phone, deviceKey=DEVICE_KEY).json["code"] == "PIN_REQUIRED"


def test_change_of_number_forgets_the_device(client, customer):
    sign_in(client, customer.phone, deviceKey=DEVICE_KEY, transactionPin="2580")

    run_with_reason("accounts", "change-phone", customer.phone, NEW_PHONE)

    assert sign_in(client, NEW_PHONE, deviceKey=DEVICE_KEY).json["code"] == "PIN_REQUIRED"


def test_session_revoked_by_a_freeze_is_told_the_cause(client, customer):
    run_with_reason("accounts", "freeze", customer.phone)

    response = client.get("/home", headers=customer.headers)

    assert (response.status_code, response.json["isFrozen"]) == (401, True)


def test_session_is_not_told_of_a_freeze_that_has_ended(client, customer):
    run_with_reason("accounts", "freeze", customer.phone)
    run_with_reason("accounts", "unfreeze", customer.phone)

    assert "isFrozen" not in client.get("/home", headers=customer.headers).json


def test_operator_changes_the_name_during_its_cooldown(customer):
    set_user_columns(customer, name_changed_at=get_current_time())

    run_with_reason("accounts", "change-name", customer.phone, "Amaka  Eze")

    assert get_user_row(customer).full_name == "Amaka Eze"


@pytest.mark.parametrize(
    ("full_name", "expected_error"),
    [("Kaadi Support", "must not refer to Kaadi"), ("12345", "must contain a letter")],
)
def test_operator_cannot_set_a_name_that_users_cannot(customer, full_name, expected_error):
    result = run_with_reason("accounts", "change-name", customer.phone, full_name)

    assert expected_error in result.stderr


def test_new_holder_of_a_recycled_number_gets_a_new_account(client, customer):
    run_with_reason("accounts", "close", customer.phone, "--keep-balance")

    assert sign_in(client, customer.phone).json["user"]["isProfileComplete"] is False


def test_previous_holder_of_a_recycled_number_gets_the_account_back(client, customer):
    post_support_message(client, customer)
    run_with_reason("accounts", "close", customer.phone, "--keep-balance")

    run_with_reason("accounts", "reopen", customer.id, NEW_PHONE)

    access_token = sign_in(client, NEW_PHONE, transactionPin="2580").json["accessToken"]
    headers = {"Authorization": f"Bearer {access_token}"}
    assert client.get("/wallet", headers=headers).json["balanceKobo"] == 100_000
    assert len(client.get("/support/messages", headers=headers).json["items"]) == 1


def test_audit_list_finds_a_closed_account_by_its_former_number(customer):
    run_with_reason("accounts", "close", customer.phone, "--keep-balance")

    assert str(customer.id) in run_command("audit", "list", "--phone", customer.phone).stdout
