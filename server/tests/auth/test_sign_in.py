from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
from sqlalchemy import select

from dev.factories import create_customer
from kaadi.db.models.users import OtpChallenge
from tests.helpers.concurrency import run_concurrently
from tests.helpers.requests import build_wrong_code
from tests.helpers.state import fetch_rows

PHONE = "+2348030000001"


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 9, 0, tzinfo=UTC), tick=False)


@pytest.fixture
def receive_otp(client, sms_sender):
    def request_and_read_code(phone=PHONE):
        post_otp(client, phone)
        return sms_sender.get_latest_otp_code(phone)

    return request_and_read_code


def post_otp(client, phone=PHONE):
    return client.post("/auth/otp", json={"phone": phone})


def post_verify(client, otp_code, phone=PHONE, **fields):
    return client.post("/auth/verify", json={"phone": phone, "otpCode": otp_code, **fields})


def post_wrong_codes(client, otp_code, attempt_count):
    return [post_verify(client, build_wrong_code(otp_code)) for _ in range(attempt_count)]


def test_new_phone_number_signs_in_as_customer_without_profile(client, receive_otp):
    user = post_verify(client, receive_otp()).json["user"]

    assert (user["phone"], user["role"], user["isProfileComplete"]) == (PHONE, "customer", False)


def test_new_user_has_empty_wallet(client, receive_otp):
    access_token = post_verify(client, receive_otp()).json["accessToken"]

    wallet = client.get("/wallet", headers={"Authorization": f"Bearer {access_token}"}).json

    assert (wallet["balanceKobo"], wallet["status"]) == (0, "active")


def test_known_phone_number_signs_in_to_same_account(client, receive_otp):
    customer = create_customer()

    response = post_verify(
        client, receive_otp(customer.phone), customer.phone, transactionPin="2580"
    )

    assert response.json["user"]["id"] == str(customer.id)


def test_otp_response_is_identical_for_known_and_unknown_numbers(client):
    assert post_otp(client, create_customer().phone).data == post_otp(client, PHONE).data


def test_code_is_stored_only_as_hash(receive_otp):
    otp_code = receive_otp()

    code_hash = fetch_rows(select(OtpChallenge))[0].code_hash
    assert len(code_hash) == 32
    assert otp_code.encode() not in code_hash


def test_wrong_code_is_401(client, receive_otp):
    response = post_verify(client, build_wrong_code(receive_otp()))

    assert (response.status_code, response.json["code"]) == (401, "OTP_INVALID")
    assert response.json["attemptsRemaining"] == 4


def test_code_that_was_never_requested_is_invalid(client):
    assert post_verify(client, "123456").json["code"] == "OTP_INVALID"


def test_failures_do_not_lock_a_number_that_requested_no_code(client, receive_otp):
    post_wrong_codes(client, "123456", 5)

    assert post_verify(client, receive_otp()).status_code == 200


def test_failures_do_not_lock_a_number_whose_code_was_used(client, receive_otp):
    otp_code = receive_otp()
    post_verify(client, otp_code)
    post_wrong_codes(client, otp_code, 5)

    assert post_verify(client, receive_otp()).status_code == 200


def test_retry_after_a_lost_response_is_told_that_the_code_was_used(client, receive_otp):
    otp_code = receive_otp()
    post_verify(client, otp_code)

    assert post_verify(client, otp_code).json["isCodeUsed"] is True


def test_code_is_single_use(client, receive_otp):
    otp_code = receive_otp()
    post_verify(client, otp_code)

    assert post_verify(client, otp_code).json["code"] == "OTP_INVALID"


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(299, 200), (300, 401)])
def test_code_expires_after_five_minutes(
    client, receive_otp, time_machine, elapsed_seconds, expected_status
):
    otp_code = receive_otp()
    time_machine.shift(elapsed_seconds)

    assert post_verify(client, otp_code).status_code == expected_status


def test_five_failures_lock_number_for_fifteen_minutes(client, receive_otp):
    otp_code = receive_otp()
    post_wrong_codes(client, otp_code, 5)

    error = post_verify(client, otp_code).json

    assert (error["code"], error["lockedUntil"]) == ("OTP_LOCKED", "2027-01-08T09:15:00Z")


def test_resend_does_not_reset_failure_count(client, receive_otp):
    post_wrong_codes(client, receive_otp(), 4)
    otp_code = receive_otp()
    post_wrong_codes(client, otp_code, 1)

    assert post_verify(client, otp_code).json["code"] == "OTP_LOCKED"


def test_sign_in_succeeds_after_lock_ends(client, receive_otp, time_machine):
    post_wrong_codes(client, receive_otp(), 5)
    time_machine.shift(timedelta(minutes=15))

    assert post_verify(client, receive_otp()).status_code == 200


def test_twenty_concurrent_wrong_codes_get_five_checks(client, receive_otp):
    wrong_code = build_wrong_code(receive_otp())

    responses = run_concurrently([partial(post_verify, client, wrong_code)] * 20)

    assert [response.json["code"] for response in responses].count("OTP_INVALID") == 5


def test_sixth_send_in_fifteen_minutes_is_rate_limited(client, sms_sender):
    responses = [post_otp(client) for _ in range(6)]

    assert (responses[-1].status_code, responses[-1].json["retryAfterSeconds"]) == (429, 900)
    assert len(sms_sender.messages) == 5


@pytest.mark.parametrize(("elapsed_seconds", "expected_seconds"), [(100, 200), (300, None)])
def test_send_limit_reports_whether_the_last_code_is_valid(
    client, time_machine, elapsed_seconds, expected_seconds
):
    for _ in range(5):
        post_otp(client)
    time_machine.shift(elapsed_seconds)

    assert post_otp(client).json.get("codeExpiresInSeconds") == expected_seconds


def test_gateway_failure_is_reported(client, sms_sender):
    sms_sender.is_available = False

    assert post_otp(client).json["code"] == "SMS_NOT_SENT"


def test_gateway_failure_does_not_count_toward_send_limit(client, sms_sender):
    sms_sender.is_available = False
    for _ in range(5):
        post_otp(client)
    sms_sender.is_available = True

    assert post_otp(client).status_code == 200


def test_gateway_failure_leaves_previous_code_valid(client, receive_otp, sms_sender):
    otp_code = receive_otp()
    sms_sender.is_available = False
    post_otp(client)

    assert post_verify(client, otp_code).status_code == 200


def test_sign_in_revokes_token_of_other_device(client, receive_otp):
    customer = create_customer()

    post_verify(client, receive_otp(customer.phone), customer.phone, transactionPin="2580")

    assert client.get("/me", headers=customer.headers).json["code"] == "UNAUTHENTICATED"


def test_verifications_without_a_pending_code_are_limited_per_address(client):
    statuses = [post_verify(client, "000000").status_code for _ in range(301)]

    assert statuses[-2:] == [401, 429]


def test_holder_of_a_code_signs_in_during_a_flood_from_the_same_address(client, receive_otp):
    for _ in range(301):
        post_verify(client, "000000")

    assert post_verify(client, receive_otp()).status_code == 200
