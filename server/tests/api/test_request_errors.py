from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from dev.factories import create_customer
from tests.helpers.requests import post_airtime, post_bank_transfer, post_redemption


def test_unknown_path_is_coded_404(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "NOT_FOUND")


def test_wrong_method_is_coded_405(client):
    response = client.get("/auth/otp")

    assert (response.status_code, response.json["code"]) == (405, "METHOD_NOT_ALLOWED")


def test_oversized_webhook_body_is_coded_413(client):
    """The webhook is not in openapi.json, so the contract tests do not call it."""
    response = client.post("/webhooks/payment-provider", data=" " * 100_000)

    assert (response.status_code, response.json["code"]) == (413, "PAYLOAD_TOO_LARGE")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b"\xff", b"[" * 50_000, b'{"phone": "\\ud800"}'],
    ids=["empty", "truncated", "array", "null", "invalid UTF-8", "deep nesting", "lone surrogate"],
)
def test_malformed_body_fails_validation(client, body):
    response = client.post("/auth/otp", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "VALIDATION_FAILED")


@pytest.mark.parametrize("amount_kobo", [True, 1.5, 5000.0, "5000", None, 0, -5, 2**64])
def test_amount_must_be_positive_integer(client, amount_kobo):
    assert list(post_airtime(client, create_customer(), amount_kobo).json["fields"]) == [
        "amountKobo"
    ]


@pytest.mark.parametrize("narration", ["a\x00b", "a" * 101])
def test_invalid_narration_fails_validation(client, narration):
    response = post_bank_transfer(client, create_customer(), 10_000, narration=narration)

    assert list(response.json["fields"]) == ["narration"]


def test_validation_error_does_not_echo_secrets(client):
    response = post_redemption(client, create_customer(), "482109375512660", transactionPin="73915")

    assert "482109375512660" not in response.text
    assert "73915" not in response.text


def test_database_outage_is_coded_503(client, runtime, monkeypatch):
    customer = create_customer()
    outage = OperationalError("SELECT 1", None, ConnectionError())
    monkeypatch.setattr(runtime.database.read_engine, "connect", Mock(side_effect=outage))

    response = client.get("/wallet", headers=customer.headers)

    assert (response.status_code, response.json["code"]) == (503, "SERVICE_UNAVAILABLE")


def test_unexpected_error_is_coded_500_without_details(client, payment_provider, monkeypatch):
    monkeypatch.setattr(payment_provider, "list_plans", Mock(side_effect=KeyError("internal")))

    response = client.get("/data/plans?network=mtn", headers=create_customer().headers)

    assert response.json == {"code": "INTERNAL_ERROR", "message": "Unexpected server error"}
