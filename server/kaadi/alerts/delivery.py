"""Emails stored alerts to the operator."""

import structlog
from celery import shared_task
from sqlalchemy import select, update

from kaadi.clock import get_current_time
from kaadi.db.database import disable_timeouts
from kaadi.db.models.alerts import OperatorAlert
from kaadi.gateways.mail_sender import MailMessage, MailNotSentError
from kaadi.runtime import begin_transaction, get_runtime

logger = structlog.get_logger()

DELIVERY_INTERVAL_SECONDS = 30


@shared_task(name="kaadi.alerts.delivery.send_operator_alerts")
def send_operator_alerts() -> None:
    """Email every unsent alert. After a mail failure, the next scheduled run continues."""
    try:
        while _send_oldest_alert():
            pass
    except MailNotSentError as error:
        logger.error("operator_alert_not_sent", error=str(error))


def _send_oldest_alert() -> bool:
    """Return whether there was an alert to send. Its row lock excludes a concurrent run."""
    with begin_transaction() as connection:
        # The SMTP session can exceed the idle transaction timeout.
        disable_timeouts(connection)
        alert = connection.execute(
            select(OperatorAlert.cause, OperatorAlert.message)
            .where(OperatorAlert.sent_at.is_(None))
            .order_by(OperatorAlert.created_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        ).one_or_none()
        if alert is None:
            return False
        _send_alert_mail(alert.cause, alert.message)
        connection.execute(
            update(OperatorAlert)
            .where(OperatorAlert.cause == alert.cause)
            .values(sent_at=get_current_time())
        )
    return True


def _send_alert_mail(cause: str, message: str) -> None:
    """A cause is "<kind>:<date or ID>", and its kind becomes the subject."""
    runtime = get_runtime()
    subject = "Kaadi alert: " + cause.partition(":")[0].replace("_", " ")
    runtime.gateways.mail_sender.send_mail(
        MailMessage(runtime.settings.operator_email, subject, f"{message}\n\nCause: {cause}")
    )
