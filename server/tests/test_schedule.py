import pytest
from celery.schedules import crontab

from kaadi.alerts.delivery import send_operator_alerts
from kaadi.payments.late_reversals import check_recent_payouts
from kaadi.payments.monitoring import check_ledger, check_provider_balance
from kaadi.payments.requery import requery_pending_transactions
from kaadi.sms.delivery import check_sms_delivery
from kaadi.sms.outbox import send_queued_sms
from kaadi.support.emails import email_support_messages


@pytest.mark.parametrize(
    ("task_name", "expected_schedule"),
    [
        (requery_pending_transactions.name, 60),
        (send_operator_alerts.name, 30),
        (send_queued_sms.name, 10),
        (check_sms_delivery.name, 30),
        (email_support_messages.name, 60),
        (check_provider_balance.name, crontab(minute="*/15")),
        (check_recent_payouts.name, crontab(hour=1, minute=0)),
        (check_ledger.name, crontab(hour=3, minute=0)),
    ],
)
def test_job_is_scheduled(runtime, task_name, expected_schedule):
    entries = runtime.celery.conf.beat_schedule.values()

    schedules = [entry["schedule"] for entry in entries if entry["task"] == task_name]

    assert schedules == [expected_schedule]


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
