from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.gateways.payment_provider import PaymentKind, WebhookEvent
from tests.helpers.requests import post_deposit
from tests.helpers.state import list_alert_causes


@pytest.fixture
def send_deposit_and_webhook(client, payment_provider, monkeypatch, time_machine):
    def send_requests(delay_hours):
        time_machine.move_to(datetime(2027, 1, 8, tzinfo=UTC))
        deposit = post_deposit(client, create_customer(), create_card(100_000).card_pin).json
        event = WebhookEvent(transaction_id=UUID(deposit["id"]))
        monkeypatch.setattr(payment_provider, "parse_webhook", lambda body, headers: event)
        time_machine.shift(timedelta(hours=delay_hours))
        assert client.post("/webhooks/payment-provider").status_code == 200
        return deposit

    return send_requests


def test_webhook_that_the_nightly_job_may_not_repeat_alerts_the_operator(send_deposit_and_webhook):
    deposit = send_deposit_and_webhook(delay_hours=49)

    assert list_alert_causes() == [f"late_payout_notification:{deposit['id']}"]


def test_webhook_for_a_recent_payout_records_no_alert(send_deposit_and_webhook):
    send_deposit_and_webhook(delay_hours=47)

    assert list_alert_causes() == []


def test_webhook_for_a_refunded_payout_records_no_alert(send_deposit_and_webhook, payment_provider):
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)

    send_deposit_and_webhook(delay_hours=49)

    assert list_alert_causes() == []
