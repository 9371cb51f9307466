from dataclasses import replace
from datetime import UTC, datetime
from functools import partial

import pytest

from dev.factories import create_customer
from kaadi.api.rate_limits import limiter
from kaadi.runtime import EXTENSION_NAME
from tests.helpers.concurrency import run_concurrently
from tests.helpers.state import list_alert_causes

ADDRESS = "198.51.100.1"
OTHER_ADDRESS = "198.51.100.200"
NEW_PHONE = "+2348060000001"


@pytest.fixture(autouse=True)
def set_budget_of_sixty_codes(app, runtime, monkeypatch, time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 9, 0, tzinfo=UTC), tick=False)
    settings = runtime.settings.model_copy(update={"sign_up_codes_per_hour": 60})
    monkeypatch.setitem(app.extensions, EXTENSION_NAME, replace(runtime, settings=settings))


def request_code(client, phone, address):
    """Return the HTTP status."""
    environ = {"REMOTE_ADDR": address}
    return client.post("/auth/otp", json={"phone": phone}, environ_base=environ).status_code


def request_sign_up_codes(client, count, address_template):
    return [
        request_code(client, f"+2348030000{index:03}", address_template.format(index=index))
        for index in range(count)
    ]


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


def test_registered_user_behind_a_flooding_address_gets_a_code(client):
    request_sign_up_codes(client, 301, ADDRESS)

    assert request_code(client, create_customer().phone, ADDRESS) == 200


def test_refused_requests_of_one_address_do_not_use_the_budget(client):
    request_sign_up_codes(client, 65, ADDRESS)

    assert request_code(client, NEW_PHONE, OTHER_ADDRESS) == 200


def test_exhausted_budget_refuses_only_unregistered_numbers(client):
    request_sign_up_codes(client, 60, "198.51.100.{index}")

    assert request_code(client, NEW_PHONE, OTHER_ADDRESS) == 429
    assert request_code(client, create_customer().phone, OTHER_ADDRESS) == 200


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

    assert request_code(client, phone, OTHER_ADDRESS) == 200
