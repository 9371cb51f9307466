import json
from dataclasses import replace
from datetime import UTC, datetime

import pytest
import requests
import time_machine

from dev.fakes.monnify_responses import REFERENCE, TRANSACTION_ID, build_error, build_payout
from kaadi.gateways.payment_provider import (
    PaymentKind,
    PayoutOrder,
    ProviderUnavailableError,
    StatusQuery,
)
from tests.helpers.monnify_account import LOGIN_URL, PAYOUT_STATUS_URL, PAYOUT_URL

ORDER = PayoutOrder(TRANSACTION_ID, 100_000, "058", "0123456785", "ADAEZE OKAFOR", "Rent")
QUERY = StatusQuery(TRANSACTION_ID, PaymentKind.PAYOUT, 100_000, provider_ref=None)

STATUS_CASES = [
    ("SUCCESS", "successful"),
    ("COMPLETED", "successful"),
    ("FAILED", "failed"),
    ("REVERSED", "failed"),
    ("EXPIRED", "failed"),
    ("PENDING", "pending"),
    ("AWAITING_PROCESSING", "pending"),
    ("IN_PROGRESS", "pending"),
    ("PENDING_AUTHORIZATION", "pending"),
    ("OTP_EMAIL_DISPATCH_FAILED", "pending"),
    ("PENDING_BATCH_AUTHORIZATION", "pending"),
    ("ON_HOLD", "pending"),
    (None, "pending"),
]


def test_payout_sends_the_documented_fields(provider, monnify_api):
    route = monnify_api.post(PAYOUT_URL, json=build_payout("SUCCESS"))

    provider.payout(ORDER)

    assert json.loads(route.calls[0].request.body) == {
        "amount": 1000,
        "reference": "5b0c9a3e7d414f6a9c582e1d3f4a6b70",
        "narration": "Rent",
        "destinationBankCode": "058",
        "destinationAccountNumber": "0123456785",
        "destinationAccountName": "ADAEZE OKAFOR",
        "currency": "NGN",
        "sourceAccountNumber": "3000000001",
    }


def test_payout_waits_30_seconds_for_the_response(provider, monnify_api):
    route = monnify_api.post(PAYOUT_URL, json=build_payout("SUCCESS"))

    provider.payout(ORDER)

    assert route.calls[0].request.req_kwargs["timeout"] == (5, 30)


@pytest.mark.parametrize(("status", "expected_outcome"), STATUS_CASES)
def test_payout_maps_status(provider, monnify_api, status, expected_outcome):
    monnify_api.post(PAYOUT_URL, json=build_payout(status))

    assert provider.payout(ORDER).outcome == expected_outcome


@pytest.mark.parametrize(
    ("code", "expected_outcome"),
    [
        ("D03", "failed"),
        ("D04", "failed"),
        ("D06", "failed"),
        ("99", "pending"),
        (99, "pending"),
        ("D02", "pending"),
        ("D05", "pending"),
        ("D42", "pending"),
    ],
)
def test_payout_maps_error_code(provider, monnify_api, code, expected_outcome):
    monnify_api.post(PAYOUT_URL, status=400, json=build_error(code, "Transaction failed"))

    assert provider.payout(ORDER).outcome == expected_outcome


@pytest.mark.parametrize("code", ["D01", "D07"])
@pytest.mark.parametrize(
    ("status_response", "expected_outcome"),
    [
        ({"status": 404, "json": build_error("D02")}, "failed"),
        ({"json": build_payout("FAILED")}, "failed"),
        ({"json": build_payout("SUCCESS")}, "successful"),
        ({"json": build_payout("IN_PROGRESS")}, "pending"),
        ({"status": 503}, "pending"),
    ],
)
def test_status_query_decides_an_unconfirmed_failure(
    provider, monnify_api, code, status_response, expected_outcome
):
    monnify_api.post(PAYOUT_URL, status=400, json=build_error(code))
    monnify_api.get(PAYOUT_STATUS_URL, **status_response)

    assert provider.payout(ORDER).outcome == expected_outcome


@time_machine.travel(datetime(2027, 1, 7, 23, 30, tzinfo=UTC))
@pytest.mark.parametrize(
    ("body", "expected_cause"),
    [
        (build_error("D04"), "provider_balance_low:2027-01-08"),
        (build_error("D06"), "provider_address_not_allowed:2027-01-08"),
        (build_error("D07"), "provider_duplicate_detection_enabled:2027-01-08"),
        (build_payout("PENDING_AUTHORIZATION"), "provider_payout_otp_enabled:2027-01-08"),
        (build_payout("OTP_EMAIL_DISPATCH_FAILED"), "provider_payout_otp_enabled:2027-01-08"),
        (build_payout("ON_HOLD"), f"provider_response_needs_review:{TRANSACTION_ID}"),
    ],
)
def test_payout_alerts_the_operator(provider, monnify_api, body, expected_cause):
    monnify_api.post(PAYOUT_URL, json=body)
    monnify_api.get(PAYOUT_STATUS_URL, status=404, json=build_error("D02"))

    assert provider.payout(ORDER).alert.cause == expected_cause


@pytest.mark.parametrize(
    "response",
    [
        pytest.param({"body": requests.ReadTimeout()}, id="timeout"),
        pytest.param({"body": requests.ConnectionError()}, id="connection error"),
        pytest.param({"status": 429, "json": build_error("99")}, id="rate limit"),
        pytest.param({"status": 500, "json": build_error("D03")}, id="server error"),
        pytest.param({"status": 307, "headers": {"Location": PAYOUT_URL}}, id="redirect"),
        pytest.param({"body": "<html>"}, id="not JSON"),
        pytest.param({"json": []}, id="not an envelope"),
        pytest.param({"json": build_payout("FAILED", amount=1000.001)}, id="fractional kobo"),
    ],
)
def test_payout_with_unknown_outcome_is_not_resent(provider, monnify_api, response):
    route = monnify_api.post(PAYOUT_URL, **response)

    with pytest.raises(ProviderUnavailableError):
        provider.payout(ORDER)

    assert route.call_count == 1


def test_payout_fails_unsent_when_login_fails(provider, monnify_api):
    monnify_api.replace("POST", LOGIN_URL, status=503)
    route = monnify_api.post(PAYOUT_URL, json=build_payout("SUCCESS"))

    assert provider.payout(ORDER).outcome == "failed"
    assert route.call_count == 0


def test_duplicate_reference_stays_pending_when_later_not_found(provider, monnify_api):
    monnify_api.post(PAYOUT_URL, status=400, json=build_error("D05"))
    monnify_api.get(PAYOUT_STATUS_URL, status=404, json=build_error("D02"))
    provider_ref = provider.payout(ORDER).provider_ref

    result = provider.get_payment_status(replace(QUERY, provider_ref=provider_ref))

    assert result.outcome == "pending"
    assert "no record of a payout that it had received" in result.alert.message


@pytest.mark.parametrize(("status", "expected_outcome"), STATUS_CASES)
def test_status_query_maps_status(provider, monnify_api, status, expected_outcome):
    monnify_api.get(f"{PAYOUT_STATUS_URL}?reference={REFERENCE}", json=build_payout(status))

    assert provider.get_payment_status(QUERY).outcome == expected_outcome


def test_status_query_returns_the_provider_reference(provider, monnify_api):
    monnify_api.get(PAYOUT_STATUS_URL, json=build_payout("SUCCESS", transactionReference="MFDS1"))

    assert provider.get_payment_status(QUERY).provider_ref == "MFDS1"


@pytest.mark.parametrize(
    ("http_status", "body"),
    [
        (404, build_error("99")),
        (400, build_error("D02")),
        (400, build_error("99", "Could not find disbursement with the given reference")),
    ],
)
def test_unknown_reference_is_not_found(provider, monnify_api, http_status, body):
    monnify_api.get(PAYOUT_STATUS_URL, status=http_status, json=body)

    assert provider.get_payment_status(QUERY).outcome == "not_found"


@pytest.mark.parametrize(
    "response",
    [
        pytest.param({"status": 404, "json": {"error": "Not Found"}}, id="404 without envelope"),
        pytest.param({"status": 400, "json": build_error("99")}, id="generic error"),
        pytest.param({"status": 400, "json": build_error("D06")}, id="address not allowed"),
    ],
)
def test_failed_status_query_has_no_outcome(provider, monnify_api, response):
    monnify_api.get(PAYOUT_STATUS_URL, **response)

    with pytest.raises(ProviderUnavailableError):
        provider.get_payment_status(QUERY)


@pytest.mark.parametrize("fields", [{"amount": "999.99"}, {"reference": "another-reference"}])
def test_record_of_another_payment_is_left_for_review(provider, monnify_api, fields):
    monnify_api.get(PAYOUT_STATUS_URL, json=build_payout("FAILED", **fields))

    result = provider.get_payment_status(QUERY)

    assert result.outcome == "pending"
    assert result.alert.cause == f"provider_response_needs_review:{TRANSACTION_ID}"


@pytest.mark.parametrize("field_name", ["totalFee", "fee"])
def test_fee_is_read_from_either_field(provider, monnify_api, field_name):
    monnify_api.post(PAYOUT_URL, json=build_payout("SUCCESS", **{field_name: 10.75}))

    assert provider.payout(ORDER).fee_kobo == 1_075


def test_session_id_keeps_its_leading_zero(provider, monnify_api):
    monnify_api.post(PAYOUT_URL, json=build_payout("SUCCESS", sessionId="090405270108"))

    assert provider.payout(ORDER).session_id == "090405270108"


def test_payout_fails_unsent_when_the_login_after_a_rejected_token_fails(provider, monnify_api):
    monnify_api.post(LOGIN_URL, status=503)
    monnify_api.post(PAYOUT_URL, status=401, json={"error": "invalid_token"})

    assert provider.payout(ORDER).outcome == "failed"


def test_processing_error_that_mentions_a_timeout_stays_pending(provider, monnify_api):
    monnify_api.post(PAYOUT_URL, status=400, json=build_error("D01", "Destination bank timeout"))
    monnify_api.get(PAYOUT_STATUS_URL, status=404, json=build_error("D02"))

    assert provider.payout(ORDER).outcome == "pending"
