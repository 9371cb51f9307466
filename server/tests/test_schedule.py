import pytest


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
