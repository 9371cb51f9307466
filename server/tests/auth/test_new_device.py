from datetime import UTC, datetime
from functools import partial

import pytest

from dev.factories import create_customer
from tests.helpers.accounts import NEW_PIN, issue_reset_code, post_pin_reset
from tests.helpers.concurrency import run_concurrently
from tests.helpers.requests import WRONG_PIN, build_wrong_code, post_airtime
from tests.helpers.state import freeze_wallet, get_user_row

KNOWN_KEY = "7d0c1f0e-5a4b-4c3d-8e2f-000000000001"
OTHER_KEY = "7d0c1f0e-5a4b-4c3d-8e2f-000000000002"


@pytest.fixture
def customer(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 9, 0, tzinfo=UTC), tick=False)
    return create_customer(balance_kobo=100_000)


@pytest.fixture
def request_code(client, customer, sms_sender):
    """A function that requests an SMS code, and returns a function that submits it."""

    def post_verify(**fields):
        return client.post("/auth/verify", json={"phone": customer.phone, **fields})

    def request_and_bind_code():
        client.post("/auth/otp", json={"phone": customer.phone})
        return partial(post_verify, otpCode=sms_sender.get_latest_otp_code(customer.phone))

    return request_and_bind_code


def enter_wrong_pins(verify, attempt_count):
    return [verify(transactionPin=WRONG_PIN).json for _ in range(attempt_count)]


@pytest.mark.parametrize("device_key", [None, OTHER_KEY])
def test_sms_code_alone_reveals_nothing(request_code, device_key):
    request_code()(deviceKey=KNOWN_KEY, transactionPin="2580")

    assert request_code()(deviceKey=device_key).json == {
        "code": "PIN_REQUIRED",
        "message": "transactionPin is required on a new device",
    }


def test_sms_code_alone_does_not_sign_the_owner_out(client, customer, request_code):
    request_code()(deviceKey=OTHER_KEY)

    assert client.get("/me", headers=customer.headers).status_code == 200


def test_code_stays_valid_for_the_pin_step(request_code):
    verify = request_code()
    verify()
    enter_wrong_pins(verify, 4)

    assert verify(transactionPin="2580").json["user"]["fullName"] == "Amaka Obi"


def test_pin_is_not_checked_without_the_sms_code(customer, request_code):
    verify = request_code()

    response = verify(
        otpCode=build_wrong_code(verify.keywords["otpCode"]), transactionPin=WRONG_PIN
    )

    assert response.json["code"] == "OTP_INVALID"
    assert get_user_row(customer).sign_in_pin_fail_count == 0


def test_known_device_needs_no_pin(request_code):
    request_code()(deviceKey=KNOWN_KEY, transactionPin="2580")

    assert request_code()(deviceKey=KNOWN_KEY).status_code == 200


@pytest.mark.parametrize("later_key", [None, OTHER_KEY])
def test_only_the_latest_device_is_known(request_code, later_key):
    request_code()(deviceKey=KNOWN_KEY, transactionPin="2580")
    request_code()(deviceKey=later_key, transactionPin="2580")

    assert request_code()(deviceKey=KNOWN_KEY).json["code"] == "PIN_REQUIRED"


def test_wrong_pins_report_remaining_attempts(request_code):
    errors = enter_wrong_pins(request_code(), 4)

    assert [error["attemptsRemaining"] for error in errors] == [4, 3, 2, 1]


def test_five_wrong_pins_require_a_reset_code_even_with_a_new_sms_code(request_code):
    enter_wrong_pins(request_code(), 5)

    assert request_code()(transactionPin="2580").json["code"] == "RESET_CODE_REQUIRED"


def test_twenty_concurrent_wrong_pins_get_five_checks(customer, request_code):
    run_concurrently([partial(request_code(), transactionPin=WRONG_PIN)] * 20)

    assert get_user_row(customer).sign_in_pin_fail_count == 5


def test_wrong_sign_in_pins_do_not_lock_the_wallet(client, customer, request_code):
    enter_wrong_pins(request_code(), 20)

    assert post_airtime(client, customer, 5_000).json["status"] == "successful"


def test_sign_in_with_the_pin_clears_the_count(request_code):
    enter_wrong_pins(request_code(), 4)
    request_code()(transactionPin="2580")

    assert enter_wrong_pins(request_code(), 1)[0]["attemptsRemaining"] == 4


def test_known_device_signs_in_during_the_lock_without_clearing_it(request_code):
    request_code()(deviceKey=KNOWN_KEY, transactionPin="2580")
    enter_wrong_pins(request_code(), 5)

    assert request_code()(deviceKey=KNOWN_KEY).status_code == 200
    assert request_code()(deviceKey=OTHER_KEY).json["code"] == "RESET_CODE_REQUIRED"


def test_frozen_account_can_sign_in(customer, request_code):
    freeze_wallet(customer)

    assert request_code()(transactionPin="2580").status_code == 200


def test_reset_code_signs_in_and_starts_the_cap(customer, request_code):
    session = request_code()(resetCode=issue_reset_code(customer), newPin=NEW_PIN).json

    assert session["user"]["cappedUntil"] == "2027-01-09T09:00:00Z"


def test_reset_clears_the_lock_and_replaces_the_pin(customer, request_code):
    enter_wrong_pins(request_code(), 5)
    request_code()(resetCode=issue_reset_code(customer), newPin=NEW_PIN)

    assert request_code()(transactionPin=NEW_PIN).status_code == 200


def enter_wrong_reset_codes(verify, reset_code, attempt_count):
    for _ in range(attempt_count):
        verify(resetCode=build_wrong_code(reset_code), newPin=NEW_PIN)


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_sign_in_allows_five_attempts_at_a_reset_code(
    customer, request_code, wrong_attempt_count, expected_status
):
    reset_code = issue_reset_code(customer)
    enter_wrong_reset_codes(request_code(), reset_code, wrong_attempt_count)

    assert request_code()(resetCode=reset_code, newPin=NEW_PIN).status_code == expected_status


def test_sms_code_alone_does_not_cancel_the_owners_reset_code(client, customer, request_code):
    reset_code = issue_reset_code(customer)
    enter_wrong_reset_codes(request_code(), reset_code, 10)

    assert post_pin_reset(client, customer, reset_code).status_code == 200


def test_sms_code_alone_does_not_reveal_a_pending_reset_code(customer, request_code):
    wrong_code = build_wrong_code(issue_reset_code(customer))

    assert request_code()(resetCode=wrong_code).json == {
        "code": "RESET_CODE_INVALID",
        "message": "resetCode is wrong, expired or already used",
    }


@pytest.mark.parametrize(
    ("new_pin", "expected_code"), [(None, "PIN_REQUIRED"), ("1234", "PIN_TOO_SIMPLE")]
)
def test_missing_or_refused_new_pin_leaves_both_codes_valid(
    customer, request_code, new_pin, expected_code
):
    verify = partial(request_code(), resetCode=issue_reset_code(customer))

    assert verify(newPin=new_pin).json["code"] == expected_code
    assert verify(newPin=NEW_PIN).status_code == 200
