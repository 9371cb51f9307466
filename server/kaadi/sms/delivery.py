"""Sends an SMS, stores its delivery reports, and alerts when too many fail.

The gateway accepts a message before the network does, so only the reports reveal, for example,
that the SMS credit is exhausted.
"""

from datetime import timedelta
from uuid import UUID

import structlog
from celery import shared_task
from sqlalchemy import delete, func, insert, select, update

from kaadi.alerts.recording import record_alert
from kaadi.clock import format_lagos_hour, get_current_time, get_lagos_today
from kaadi.db.models.sms import SmsAttempt, SmsStatus
from kaadi.gateways.sms_sender import OutgoingSms, SmsNotSentError, SmsUnconfirmedError
from kaadi.runtime import begin_transaction, get_runtime

logger = structlog.get_logger()

SMS_CHECK_INTERVAL_SECONDS = 30
RATE_WINDOW_MINUTES = 15
REPORT_TIMEOUT = timedelta(minutes=2)
ALERT_MIN_COUNT = 5
ALERT_MIN_RATE = 0.3


def send_sms(phone: str, text: str, validity: timedelta) -> None:
    """Raises SmsNotSentError only if the message will certainly not arrive."""
    with begin_transaction() as connection:
        attempt_id = connection.execute(
            insert(SmsAttempt)
            .values(status=SmsStatus.UNREPORTED, created_at=get_current_time())
            .returning(SmsAttempt.id)
        ).scalar_one()
    try:
        get_runtime().gateways.sms_sender.send_sms(OutgoingSms(attempt_id, phone, text, validity))
    except SmsUnconfirmedError as error:
        logger.warning("sms_unconfirmed", error=str(error))
    except SmsNotSentError:
        store_sms_status(attempt_id, SmsStatus.FAILED)
        raise


def store_sms_status(attempt_id: UUID, status: SmsStatus) -> None:
    """A failure is final, because reports can arrive out of order."""
    with begin_transaction() as connection:
        connection.execute(
            update(SmsAttempt)
            .where(SmsAttempt.id == attempt_id, SmsAttempt.status != SmsStatus.FAILED)
            .values(status=status)
        )


@shared_task(name="kaadi.sms.check_sms_delivery")
def check_sms_delivery() -> None:
    """Delete the attempts that left the window, and alert on the rates among the others."""
    now = get_current_time()
    window_start = now - timedelta(minutes=RATE_WINDOW_MINUTES)
    is_overdue = (SmsAttempt.status == SmsStatus.UNREPORTED) & (
        SmsAttempt.created_at <= now - REPORT_TIMEOUT
    )
    with begin_transaction() as connection:
        connection.execute(delete(SmsAttempt).where(SmsAttempt.created_at <= window_start))
        total_count, failed_count, overdue_count = connection.execute(
            select(
                func.count(),
                func.count().filter(SmsAttempt.status == SmsStatus.FAILED),
                func.count().filter(is_overdue),
            )
        ).one()
        alert_count = max(ALERT_MIN_COUNT, total_count * ALERT_MIN_RATE)
        sample = f"of {total_count} SMS in the last {RATE_WINDOW_MINUTES} minutes"
        if failed_count >= alert_count:
            record_alert(
                connection,
                f"sms_failing:{format_lagos_hour(now)}",
                f"{failed_count} {sample} failed, so users cannot sign in. Check the SMS credit, "
                "the sender ID and Kannel.",
            )
        if overdue_count >= alert_count:
            record_alert(
                connection,
                f"sms_reports_missing:{get_lagos_today()}",
                f"{overdue_count} {sample} have no delivery report. Check Kannel's link to the "
                "network, and that Kannel reaches Kaadi at KANNEL_REPORT_ORIGIN.",
            )
