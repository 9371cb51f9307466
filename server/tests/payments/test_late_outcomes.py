from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from dev.fakes.sms_sender import SmsMessage
from kaadi.gateways.payment_provider import PaymentKind, ProviderOutcome, ProviderResult
from kaadi.payments.settlement import apply_provider_result
from kaadi.sms.outbox import send_queued_sms
from tests.helpers.requests import post_bank_transfer, post_bill, post_deposit

FAILURE = ProviderResult(ProviderOutcome.FAILED)
SUCCESS = ProviderResult(ProviderOutcome.SUCCESSFUL)
TOKEN = ProviderResult(ProviderOutcome.SUCCESSFUL, token="1234-5678-9012-3456-7890")


@pytest.fixture
def customer(time_machine, payment_provider):
    time_machine.move_to(datetime(2027, 1, 8, 9, 0, tzinfo=UTC), tick=False)
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.PENDING)
    payment_provider.set_mode(PaymentKind.BILL, FakeMode.PENDING)
    return create_customer(balance_kobo=1_000_000)


@pytest.fixture
def settle_and_send(time_machine):
    def apply_result_and_run_worker(payment, result, delay_seconds=121):
        time_machine.shift(delay_seconds)
        apply_provider_result(UUID(payment["id"]), result)
        send_queued_sms.run()

    return apply_result_and_run_worker


def test_late_failure_is_sent_without_balance_or_recipient(
    client, customer, settle_and_send, sms_sender
):
    transfer = post_bank_transfer(client, customer, 500_000).json

    settle_and_send(transfer, FAILURE)

    expected_text = (
        "Kaadi: Your payment of NGN 5,000.00 failed. The money is in your Kaadi wallet. "
        f"Receipt {transfer['receiptNumber']}."
    )
    assert sms_sender.messages == [SmsMessage(customer.phone, expected_text)]


def test_late_token_is_sent(client, customer, settle_and_send, sms_sender):
    bill = post_bill(client, customer, 500_000).json

    settle_and_send(bill, TOKEN)

    assert [message.text for message in sms_sender.messages] == [
        f"Kaadi: Your token is 1234-5678-9012-3456-7890. Receipt {bill['receiptNumber']}."
    ]


def test_late_reversal_of_a_successful_deposit_is_sent(
    client, customer, settle_and_send, sms_sender
):
    deposit = post_deposit(client, customer, create_card().card_pin).json
    settle_and_send(deposit, SUCCESS, delay_seconds=1)

    settle_and_send(deposit, FAILURE)

    assert len(sms_sender.messages) == 1


@pytest.mark.parametrize(
    ("result", "delay_seconds"), [(FAILURE, 120), (TOKEN, 120), (SUCCESS, 121)]
)
def test_prompt_outcome_or_plain_success_is_not_sent(
    client, customer, settle_and_send, sms_sender, result, delay_seconds
):
    settle_and_send(post_bill(client, customer, 500_000).json, result, delay_seconds)

    assert sms_sender.messages == []


@pytest.mark.parametrize("result", [FAILURE, TOKEN])
def test_repeated_result_is_sent_once(client, customer, settle_and_send, sms_sender, result):
    bill = post_bill(client, customer, 500_000).json

    settle_and_send(bill, result)
    settle_and_send(bill, result)

    assert len(sms_sender.messages) == 1


def test_message_is_sent_after_a_gateway_outage(client, customer, settle_and_send, sms_sender):
    sms_sender.is_available = False
    settle_and_send(post_bill(client, customer, 500_000).json, FAILURE)
    sms_sender.is_available = True

    send_queued_sms.run()

    assert len(sms_sender.messages) == 1


def test_message_refused_for_a_day_is_discarded(
    client, customer, settle_and_send, sms_sender, time_machine
):
    sms_sender.is_available = False
    settle_and_send(post_bill(client, customer, 500_000).json, FAILURE)
    time_machine.shift(timedelta(days=1))
    sms_sender.is_available = True

    send_queued_sms.run()

    assert sms_sender.messages == []
