from datetime import timedelta

import pytest

from dev.factories import create_customer
from kaadi import clock_check
from kaadi.clock import get_current_time
from kaadi.runtime import begin_transaction
from kaadi.sms.outbox import queue_sms


def run_unexpired_jobs(celery, skew_seconds):
    """Run the scheduled jobs that a worker accepts when its clock is `skew_seconds` fast."""
    for entry in celery.conf.beat_schedule.values():
        expiry_seconds = entry.get("options", {}).get("expires")
        if expiry_seconds is None or expiry_seconds > skew_seconds:
            celery.tasks[entry["task"]].run()


def test_every_scheduled_task_is_registered(runtime):
    task_names = {entry["task"] for entry in runtime.celery.conf.beat_schedule.values()}

    assert task_names - runtime.celery.tasks.keys() == set()


@pytest.mark.parametrize(
    "task_name",
    [
        "kaadi.alerts.delivery.send_operator_alerts",
        "kaadi.payments.late_reversals.requery_recent_payouts",
        "kaadi.payments.monitoring.check_ledger",
        "kaadi.payments.monitoring.check_provider_balance",
        "kaadi.payments.requery.requery_pending_transactions",
        "kaadi.payments.requery.run_requery",
        "kaadi.support.emails.email_support_messages",
    ],
)
def test_task_queued_by_release_1_0_0_is_registered(runtime, task_name):
    assert task_name in runtime.celery.tasks


def test_worker_with_a_tolerated_skew_sends_queued_sms(runtime, sms_sender):
    customer = create_customer()
    with begin_transaction() as connection:
        queue_sms(connection, customer.id, "Kaadi: Your token is 1234.")

    run_unexpired_jobs(runtime.celery, skew_seconds=30)

    assert [message.text for message in sms_sender.messages] == ["Kaadi: Your token is 1234."]


def test_worker_that_is_eleven_minutes_fast_emails_an_alert(
    runtime, mail_sender, monkeypatch, time_machine
):
    monkeypatch.setattr(clock_check, "MAX_CLOCK_SKEW", timedelta(seconds=30))
    time_machine.move_to(get_current_time() + timedelta(minutes=11))

    for _ in range(2):
        run_unexpired_jobs(runtime.celery, skew_seconds=660)

    assert "Kaadi alert: clock skew" in [message.subject for message in mail_sender.messages]
