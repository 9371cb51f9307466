from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
from sqlalchemy import select

from dev.factories import create_customer
from kaadi.api.rate_limits import limiter
from kaadi.auth.otp import delete_stale_challenges
from kaadi.db.models.users import OtpChallenge
from tests.helpers.concurrency import run_concurrently
from tests.helpers.state import fetch_rows, list_alert_causes

ADDRESS = "198.51.100.1"
OTHER_ADDRESS = "198.51.100.200"
NEW_PHONE = "+2348060000001"


@pytest.fixture(autouse=True)
def set_budget_of_sixty_codes(override_settings, time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 9, 0, tzinfo=UTC), tick=False)
    override_settings(sign_up_codes_per_hour=60)


def request_code(client, phone, address=OTHER_ADDRESS, *, is_closed=True):
    """With `is_closed`, the response is closed, as a server does once it has sent it."""
    environ = {"REMOTE_ADDR": address}
    return client.post("/auth/otp", json={"phone": phone}, environ_base=environ, buffered=is_closed)


def count_messages(sms_sender, phone):
    return [message.phone for message in sms_sender.messages].count(phone)


def request_sign_up_codes(client, count, address_template):
    for index in range(count):
        request_code(client, f"+2348030000{index:03}", address_template.format(index=index))


@pytest.fixture
def exhaust_budget(client):
    request_sign_up_codes(client, 60, "198.51.100.{index}")


@pytest.fixture(params=["registered", "unregistered"])
def any_phone(request):
    return create_customer().phone if request.param == "registered" else NEW_PHONE


@pytest.mark.parametrize(
    ("address_template", "expected_count"),
    [
        pytest.param(ADDRESS, 50, id="one IPv4 address"),
        pytest.param("2001:db8:0:1::{index}", 50, id="one IPv6 prefix"),
        pytest.param("2001:db8:0:{index}::1", 60, id="many IPv6 prefixes"),
        pytest.param("::ffff:198.51.100.{index}", 60, id="many mapped IPv4 addresses"),
    ],
)
def test_codes_for_unregistered_numbers_are_limited(
    client, sms_sender, address_template, expected_count
):
    request_sign_up_codes(client, 65, address_template)

    assert len(sms_sender.messages) == expected_count


def test_registered_user_behind_a_flooding_address_gets_a_code(client, sms_sender):
    phone = create_customer().phone
    request_sign_up_codes(client, 301, ADDRESS)

    request_code(client, phone, ADDRESS)

    assert count_messages(sms_sender, phone) == 1


def test_refused_requests_of_one_address_do_not_use_the_budget(client, sms_sender):
    request_sign_up_codes(client, 65, ADDRESS)

    request_code(client, NEW_PHONE)

    assert count_messages(sms_sender, NEW_PHONE) == 1


@pytest.mark.usefixtures("exhaust_budget")
def test_registered_user_signs_in_during_a_pause(client, sms_sender):
    phone = create_customer().phone
    request_code(client, phone)
    credentials = {"otpCode": sms_sender.get_latest_otp_code(phone), "transactionPin": "2580"}

    assert client.post("/auth/verify", json={"phone": phone, **credentials}).status_code == 200


@pytest.mark.usefixtures("exhaust_budget")
def test_pause_is_reported_for_any_number_before_any_sms(client, sms_sender, any_phone):
    response = request_code(client, any_phone, is_closed=False)

    assert count_messages(sms_sender, any_phone) == 0
    assert response.json == {
        "expiresInSeconds": 300,
        # Redis counts the window with its own clock.
        "signUpPauseSeconds": pytest.approx(3_600, abs=300),
    }


@pytest.mark.usefixtures("exhaust_budget")
def test_wrong_code_during_a_pause_is_counted_for_any_number(client, monkeypatch, any_phone):
    monkeypatch.setattr("kaadi.auth.otp.generate_digits", lambda length: "482913")
    request_code(client, any_phone)

    error = client.post("/auth/verify", json={"phone": any_phone, "otpCode": "000000"}).json

    assert (error["code"], error["attemptsRemaining"]) == ("OTP_INVALID", 4)


@pytest.mark.usefixtures("exhaust_budget")
def test_no_code_signs_up_a_number_that_got_no_sms(client, monkeypatch):
    monkeypatch.setattr("kaadi.auth.otp.generate_digits", lambda length: "482913")
    request_code(client, NEW_PHONE)

    response = client.post("/auth/verify", json={"phone": NEW_PHONE, "otpCode": "482913"})

    assert response.json.get("code") == "OTP_INVALID"


@pytest.mark.usefixtures("exhaust_budget")
def test_sixth_request_during_a_pause_is_refused_for_any_number(client, any_phone):
    statuses = [request_code(client, any_phone).status_code for _ in range(6)]

    assert statuses == [200] * 5 + [429]


def test_any_number_uses_the_last_code_of_the_quota(client, any_phone):
    request_sign_up_codes(client, 49, ADDRESS)
    request_code(client, any_phone, ADDRESS)

    assert request_code(client, "+2348060000002", ADDRESS).json["signUpPauseSeconds"] is not None


@pytest.mark.parametrize(("age_hours", "expected_count"), [(24, 1), (25, 0)])
def test_challenge_is_deleted_a_day_after_it_expires(
    client, time_machine, age_hours, expected_count
):
    request_code(client, NEW_PHONE)
    time_machine.shift(timedelta(hours=age_hours))

    delete_stale_challenges.run()

    assert len(fetch_rows(select(OtpChallenge))) == expected_count


def test_exhausted_budget_alerts_once(client):
    request_sign_up_codes(client, 62, "198.51.100.{index}")

    assert list_alert_causes() == ["sign_up_sms_budget_exhausted:2027-01-08T10"]


@pytest.fixture
def set_limit_of_two_codes_per_address(monkeypatch):
    network_limit = limiter.shared_limit("2/minute", scope="otp")
    monkeypatch.setattr("kaadi.auth.otp._network_limit", network_limit)


@pytest.mark.usefixtures("set_limit_of_two_codes_per_address")
def test_concurrent_requests_do_not_exceed_the_limit_per_address(client, sms_sender):
    phones = [create_customer().phone for _ in range(6)]

    run_concurrently([partial(request_code, client, phone, ADDRESS) for phone in phones])

    assert len(sms_sender.messages) == 2


@pytest.mark.usefixtures("set_limit_of_two_codes_per_address")
def test_request_refused_for_its_address_does_not_count_against_the_number(client):
    phone = create_customer().phone
    for _ in range(6):
        request_code(client, phone, ADDRESS)

    assert request_code(client, phone).status_code == 200
