from kaadi.alerts.delivery import send_operator_alerts
from kaadi.alerts.recording import commit_alert
from kaadi.gateways.mail_sender import MailMessage
from tests.helpers.concurrency import run_concurrently


def store_alert(cause):
    commit_alert(cause, "Check the dashboard.")


def test_alert_is_emailed_to_the_operator(mail_sender):
    store_alert("provider_balance_low:2027-01-08")

    send_operator_alerts()

    assert mail_sender.messages == [
        MailMessage(
            "operator@kaadi.example",
            "Kaadi alert: provider balance low",
            "Check the dashboard.\n\nCause: provider_balance_low:2027-01-08",
        )
    ]


def test_repeated_cause_is_emailed_once(mail_sender):
    store_alert("unresolved_transaction:1")
    send_operator_alerts()
    store_alert("unresolved_transaction:1")

    send_operator_alerts()

    assert len(mail_sender.messages) == 1


def test_alert_is_emailed_after_a_mail_outage(mail_sender):
    store_alert("unresolved_transaction:1")
    mail_sender.is_available = False
    send_operator_alerts()
    mail_sender.is_available = True

    send_operator_alerts()

    assert len(mail_sender.messages) == 1


def test_concurrent_runs_email_each_alert_once(runtime, mail_sender):
    for index in range(20):
        store_alert(f"unresolved_transaction:{index}")

    run_concurrently([runtime.celery.tasks[send_operator_alerts.name]] * 4)

    assert len(mail_sender.messages) == 20
    assert len(set(mail_sender.messages)) == 20
