from datetime import timedelta

import pytest

from dev.factories import create_customer
from tests.helpers.accounts import NEW_PIN, issue_reset_code, post_pin_reset
from tests.helpers.requests import (
    WRONG_PIN,
    build_wrong_code,
    generate_reference,
    post_airtime,
    post_write,
)
from tests.helpers.state import freeze_wallet


@pytest.fixture
def customer():
    return create_customer(balance_kobo=100_000)


@pytest.fixture
def reset_code(customer):
    return issue_reset_code(customer)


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


def post_code_check(client, user, reset_code):
    return post_write(client, user, "/me/reset-code-check", resetCode=reset_code)


def test_checking_a_correct_code_spends_no_attempt(client, customer, reset_code):
    statuses = [post_code_check(client, customer, reset_code).status_code for _ in range(5)]

    assert statuses == [204] * 5
    assert post_pin_reset(client, customer, reset_code).status_code == 200


def test_checking_a_wrong_code_spends_an_attempt(client, customer, reset_code):
    post_code_check(client, customer, build_wrong_code(reset_code))

    error = post_code_check(client, customer, build_wrong_code(reset_code)).json

    assert (error["code"], error["attemptsRemaining"]) == ("RESET_CODE_INVALID", 3)


@pytest.mark.parametrize(
    ("new_pin", "expected_code"), [("1234", "PIN_TOO_SIMPLE"), ("2580", "PIN_UNCHANGED")]
)
def test_refused_new_pin_leaves_the_code_usable(
    client, customer, reset_code, new_pin, expected_code
):
    refusal = post_pin_reset(client, customer, reset_code, newPin=new_pin)

    assert refusal.json["code"] == expected_code
    assert post_pin_reset(client, customer, reset_code).status_code == 200


def test_wrong_code_does_not_reveal_the_current_pin(client, customer):
    response = post_pin_reset(client, customer, "123456", newPin=customer.transaction_pin)

    assert response.json["code"] == "RESET_CODE_INVALID"
