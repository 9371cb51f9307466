"""Queues an SMS in the database transaction of its cause, for the worker to send."""

from datetime import timedelta
from uuid import UUID

import structlog
from celery import shared_task
from sqlalchemy import Connection, delete, insert, select, update

from kaadi.clock import get_current_time
from kaadi.db.database import disable_timeouts
from kaadi.db.models.sms import QueuedSms
from kaadi.db.models.users import User
from kaadi.gateways.sms_sender import SmsNotSentError
from kaadi.runtime import begin_transaction
from kaadi.sms.delivery import send_sms

logger = structlog.get_logger()

OUTBOX_INTERVAL_SECONDS = 10
QUEUED_SMS_VALIDITY = timedelta(days=1)


def queue_sms(connection: Connection, user_id: UUID, text: str) -> None:
    connection.execute(
        insert(QueuedSms).values(user_id=user_id, text=text, created_at=get_current_time())
    )


@shared_task(name="kaadi.sms.send_queued_sms")
def send_queued_sms() -> None:
    """Send every unexpired message. After a gateway failure, the next scheduled run continues."""
    with begin_transaction() as connection:
        expiry_cutoff = get_current_time() - QUEUED_SMS_VALIDITY
        connection.execute(delete(QueuedSms).where(QueuedSms.created_at <= expiry_cutoff))
    while _send_next_message():
        pass


def _send_next_message() -> bool:
    """Return whether a message was sent. Its row lock excludes a concurrent run."""
    with begin_transaction() as connection:
        # The gateway call can exceed the idle transaction timeout.
        disable_timeouts(connection)
        message = connection.execute(
            select(QueuedSms.id, QueuedSms.text, User.phone)
            .join_from(QueuedSms, User)
            # A message that the gateway keeps refusing must not block the others.
            .order_by(QueuedSms.failure_count, QueuedSms.created_at)
            .limit(1)
            .with_for_update(of=QueuedSms, skip_locked=True)
        ).one_or_none()
        if message is None:
            return False
        is_message = QueuedSms.id == message.id
        try:
            send_sms(message.phone, message.text, QUEUED_SMS_VALIDITY)
        except SmsNotSentError as error:
            logger.error("queued_sms_not_sent", error=str(error))
            connection.execute(
                update(QueuedSms)
                .where(is_message)
                .values(failure_count=QueuedSms.failure_count + 1)
            )
            return False
        connection.execute(delete(QueuedSms).where(is_message))
    return True
