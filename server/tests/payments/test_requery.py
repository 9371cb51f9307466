from datetime import UTC, datetime, timedelta
from unittest.mock import DEFAULT, Mock

import pytest
from sqlalchemy.exc import OperationalError

from dev.factories import create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.gateways.payment_provider import (
    PaymentKind,
    ProviderOutcome,
    ProviderResult,
    ProviderUnavailableError,
)
from kaadi.payments.requery import requery_pending_transactions, requery_transaction
from kaadi.payments.settlement import apply_provider_result
from tests.helpers.requests import post_airtime, post_bank_transfer
from tests.helpers.state import get_transaction, list_alert_causes


@pytest.fixture
def customer(time_machine, payment_provider):
    """A customer whose payments stay pending until the test changes the provider's mode."""
    time_machine.move_to(datetime(2027, 1, 8, 9, 0, tzinfo=UTC), tick=False)
    for kind in PaymentKind:
        payment_provider.set_mode(kind, FakeMode.PENDING)
    return create_customer(balance_kobo=100_000)


@pytest.fixture
def run_scheduled_requery(enqueued_tasks, run_enqueued_tasks):
    def run_job():
        enqueued_tasks.clear()
        requery_pending_transactions()
        run_enqueued_tasks()

    return run_job


@pytest.fixture
def drop_orders(payment_provider, monkeypatch):
    """Orders never reach the provider, as after a crash between the commit and the call."""
    for method_name in ["payout", "top_up"]:
        monkeypatch.setattr(
            payment_provider, method_name, Mock(side_effect=ProviderUnavailableError)
        )


@pytest.fixture
def fail_database_after_order(monkeypatch):
    outage = OperationalError("SELECT 1", None, ConnectionError())
    monkeypatch.setattr("kaadi.payments.pipeline.apply_provider_result", Mock(side_effect=outage))


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, "pending"), (11, "successful")])
def test_job_settles_payments_older_than_ten_minutes(
    client,
    customer,
    payment_provider,
    time_machine,
    run_scheduled_requery,
    age_minutes,
    expected_status,
):
    transfer = post_bank_transfer(client, customer, 10_000).json
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.SUCCESSFUL)
    time_machine.shift(timedelta(minutes=age_minutes))

    run_scheduled_requery()

    assert get_transaction(transfer["id"]).status == expected_status


def test_failing_query_does_not_stop_other_queries(
    client, customer, payment_provider, time_machine, run_scheduled_requery
):
    transfer = post_bank_transfer(client, customer, 10_000).json
    airtime = post_airtime(client, customer, 10_000).json
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.TIMEOUT)
    payment_provider.set_mode(PaymentKind.TOP_UP, FakeMode.FAILED)
    time_machine.shift(timedelta(minutes=11))

    run_scheduled_requery()

    assert get_transaction(transfer["id"]).status == "pending"
    assert get_transaction(airtime["id"]).status == "reversed"


def test_requery_never_resends_order(client, customer, payment_provider):
    requery_transaction(post_bank_transfer(client, customer, 10_000).json["id"])

    assert [payment.call_count for payment in payment_provider.list_payments()] == [1]


def test_pending_payment_is_requeried_at_increasing_delays(
    client, customer, enqueued_tasks, run_enqueued_tasks
):
    post_airtime(client, customer, 10_000)

    delays = []
    while enqueued_tasks:
        delays.append(enqueued_tasks[0].delay_seconds)
        run_enqueued_tasks()

    assert delays == [5, 10, 20, 45, 90, 180]


def test_early_requeries_stop_when_payment_settles(
    client, customer, payment_provider, enqueued_tasks, run_enqueued_tasks
):
    post_airtime(client, customer, 10_000)
    payment_provider.set_mode(PaymentKind.TOP_UP, FakeMode.SUCCESSFUL)

    run_enqueued_tasks()

    assert enqueued_tasks == []


@pytest.mark.usefixtures("fail_database_after_order")
def test_payment_whose_result_is_not_stored_is_returned_as_pending(client):
    assert post_airtime(client, create_customer(100_000), 10_000).json["status"] == "pending"


@pytest.mark.usefixtures("fail_database_after_order")
def test_payment_whose_result_is_not_stored_is_requeried(client, run_enqueued_tasks):
    airtime = post_airtime(client, create_customer(100_000), 10_000).json

    run_enqueued_tasks()

    assert get_transaction(airtime["id"]).status == "successful"


def test_failure_is_stored_after_a_brief_database_outage(client, payment_provider, monkeypatch):
    payment_provider.set_mode(PaymentKind.TOP_UP, FakeMode.FAILED)
    outage = OperationalError("SELECT 1", None, ConnectionError())
    fail_once = Mock(wraps=apply_provider_result, side_effect=[outage, DEFAULT])
    monkeypatch.setattr("kaadi.payments.pipeline.apply_provider_result", fail_once)

    assert post_airtime(client, create_customer(100_000), 10_000).json["status"] == "reversed"


@pytest.mark.usefixtures("drop_orders")
def test_unknown_payout_is_refunded_after_two_consecutive_queries(client, customer, time_machine):
    transfer = post_bank_transfer(client, customer, 10_000).json
    time_machine.shift(timedelta(minutes=11))

    statuses = [requery_transaction(transfer["id"]).status for _ in range(2)]

    assert statuses == ["pending", "reversed"]


@pytest.mark.usefixtures("drop_orders")
def test_unknown_payout_is_not_refunded_within_ten_minutes(client, customer, time_machine):
    transfer = post_bank_transfer(client, customer, 10_000).json
    time_machine.shift(timedelta(minutes=9))

    assert {requery_transaction(transfer["id"]).status for _ in range(3)} == {"pending"}


def test_acknowledged_payout_is_not_refunded_when_not_found(
    client, customer, payment_provider, time_machine, monkeypatch
):
    acknowledgement = ProviderResult(ProviderOutcome.PENDING, provider_ref="P-1")
    monkeypatch.setattr(payment_provider, "payout", Mock(return_value=acknowledgement))
    transfer = post_bank_transfer(client, customer, 10_000).json
    time_machine.shift(timedelta(minutes=11))

    assert {requery_transaction(transfer["id"]).status for _ in range(3)} == {"pending"}


@pytest.mark.usefixtures("drop_orders")
def test_successful_payout_without_provider_ref_is_not_refunded_when_not_found(
    client, customer, time_machine
):
    transfer = post_bank_transfer(client, customer, 10_000).json
    time_machine.shift(timedelta(minutes=11))
    apply_provider_result(transfer["id"], ProviderResult(ProviderOutcome.SUCCESSFUL))

    assert {requery_transaction(transfer["id"]).status for _ in range(3)} == {"successful"}


@pytest.mark.usefixtures("drop_orders")
def test_stale_not_found_does_not_refund_payout_that_succeeded_meanwhile(
    client, customer, payment_provider, time_machine, monkeypatch
):
    transfer = post_bank_transfer(client, customer, 10_000).json
    time_machine.shift(timedelta(minutes=11))
    requery_transaction(transfer["id"])

    def respond_after_concurrent_success(query):
        apply_provider_result(query.transaction_id, ProviderResult(ProviderOutcome.SUCCESSFUL))
        return ProviderResult(ProviderOutcome.NOT_FOUND)

    monkeypatch.setattr(payment_provider, "get_payment_status", respond_after_concurrent_success)

    assert requery_transaction(transfer["id"]).status == "successful"


@pytest.mark.usefixtures("drop_orders")
def test_unknown_purchase_is_left_for_operator(client, customer, time_machine):
    airtime = post_airtime(client, customer, 10_000).json
    time_machine.shift(timedelta(days=1))

    assert {requery_transaction(airtime["id"]).status for _ in range(3)} == {"pending"}


@pytest.mark.parametrize(("age_minutes", "expected_alert_count"), [(59, 0), (61, 1)])
def test_payment_unresolved_after_one_hour_alerts_once(
    client, customer, time_machine, run_scheduled_requery, age_minutes, expected_alert_count
):
    post_airtime(client, customer, 10_000)
    time_machine.shift(timedelta(minutes=age_minutes))

    run_scheduled_requery()
    run_scheduled_requery()

    assert len(list_alert_causes()) == expected_alert_count
