from datetime import timedelta

import pytest

from dev.factories import create_customer
from kaadi.auth.pin_reset import issue_pin_reset_code
from kaadi.runtime import begin_transaction
from tests.helpers.requests import (
    WRONG_PIN,
    build_wrong_code,
    generate_reference,
    post_airtime,
    post_write,
)
from tests.helpers.state import freeze_wallet

NEW_PIN = "7391"


@pytest.fixture
def customer():
    return create_customer(balance_kobo=100_000)


@pytest.fixture
def reset_code(customer):
    with begin_transaction() as connection:
        return issue_pin_reset_code(connection, customer.id)


def post_pin_reset(client, user, reset_code, **overrides):
    return post_write(
        client, user, "/me/pin-reset", resetCode=reset_code, newPin=NEW_PIN, **overrides
    )


def test_reset_sets_new_pin(client, customer, reset_code):
    post_pin_reset(client, customer, reset_code)

    assert post_airtime(client, customer, 5_000, transactionPin=NEW_PIN).status_code == 200


def test_reset_clears_pin_lock(client, customer, reset_code):
    for _ in range(3):
        post_airtime(client, customer, 5_000, transactionPin=WRONG_PIN)

    assert post_pin_reset(client, customer, reset_code).json["pinLockedUntil"] is None


def test_reset_does_not_unfreeze_wallet(client, customer, reset_code):
    freeze_wallet(customer)

    post_pin_reset(client, customer, reset_code)

    assert client.get("/wallet", headers=customer.headers).json["status"] == "frozen"


def test_code_is_single_use(client, customer, reset_code):
    post_pin_reset(client, customer, reset_code)

    assert post_pin_reset(client, customer, reset_code).json["code"] == "RESET_CODE_INVALID"


def test_replayed_reset_succeeds(client, customer, reset_code):
    reference = generate_reference()
    post_pin_reset(client, customer, reset_code, reference=reference)

    assert post_pin_reset(client, customer, reset_code, reference=reference).status_code == 200


def test_code_expires_after_fifteen_minutes(client, customer, reset_code, time_machine):
    time_machine.move_to(timedelta(minutes=15))

    assert post_pin_reset(client, customer, reset_code).json["code"] == "RESET_CODE_INVALID"


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(
    client, customer, reset_code, wrong_attempt_count, expected_status
):
    for _ in range(wrong_attempt_count):
        post_pin_reset(client, customer, build_wrong_code(reset_code))

    assert post_pin_reset(client, customer, reset_code).status_code == expected_status


def test_code_of_another_user_is_invalid(client, reset_code):
    response = post_pin_reset(client, create_customer(), reset_code)

    assert response.json["code"] == "RESET_CODE_INVALID"


def test_attempts_of_another_user_do_not_cancel_code(client, customer, reset_code):
    other_customer = create_customer()
    for _ in range(5):
        post_pin_reset(client, other_customer, reset_code)

    assert post_pin_reset(client, customer, reset_code).status_code == 200
