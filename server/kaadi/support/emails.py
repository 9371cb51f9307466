"""Emails each user's message to the support address.

A message is marked only after the mail server accepts it, and the task also runs on a schedule,
so an outage of Redis or of the mail server delays an email but loses none.
"""

from uuid import UUID

import structlog
from celery import shared_task
from sqlalchemy import Connection, select, update

from kaadi.clock import get_current_time
from kaadi.db.database import disable_timeouts
from kaadi.db.models.support import SupportMessage
from kaadi.db.models.users import User
from kaadi.gateways.mail_sender import MailAttachment, MailMessage, MailNotSentError
from kaadi.runtime import begin_transaction, get_runtime
from kaadi.support.photos import PHOTO_CONTENT_TYPE, read_photo
from kaadi.support.thread import read_message_by_reference
from kaadi.support.transcript import TOPIC_LABELS, format_message_lines
from kaadi.text import normalize_text

logger = structlog.get_logger()

EMAIL_RETRY_INTERVAL_SECONDS = 60

# Failed messages sort last, so that one which the mail server always rejects blocks no other.
# The row lock excludes a concurrent run.
_LOCK_NEXT_MESSAGE = (
    select(SupportMessage.id, SupportMessage.user_id, SupportMessage.reference)
    .where(~SupportMessage.from_staff, SupportMessage.emailed_at.is_(None))
    .order_by(SupportMessage.email_failure_count, SupportMessage.created_at)
    .limit(1)
    .with_for_update(key_share=True, skip_locked=True)
)


@shared_task(name="kaadi.support.emails.email_support_messages")
def email_support_messages() -> None:
    """Email every message not yet emailed. After a mail failure, the next run continues."""
    while _email_next_message():
        pass


def _email_next_message() -> bool:
    """Return whether an email was sent."""
    with begin_transaction() as connection:
        # The SMTP session can exceed the idle transaction timeout.
        disable_timeouts(connection)
        row = connection.execute(_LOCK_NEXT_MESSAGE).first()
        if row is None:
            return False
        email = _build_email(connection, row.user_id, row.reference)
        update_message = update(SupportMessage).where(SupportMessage.id == row.id)
        try:
            get_runtime().gateways.mail_sender.send_mail(email)
        except MailNotSentError as error:
            logger.error("support_email_not_sent", message_id=str(row.id), error=str(error))
            failure_count = SupportMessage.email_failure_count + 1
            connection.execute(update_message.values(email_failure_count=failure_count))
            return False
        connection.execute(update_message.values(emailed_at=get_current_time()))
    return True


def _build_email(connection: Connection, user_id: UUID, reference: UUID) -> MailMessage:
    """The subject contains no text that the user wrote."""
    message = read_message_by_reference(connection, reference)
    user = connection.execute(
        select(User.full_name, User.phone, User.role).where(User.id == user_id)
    ).one()
    phone = user.phone or "closed account"
    sender_line = f"From: {phone} ({user.role}), {user.full_name}"
    return MailMessage(
        recipient=get_runtime().settings.support_email,
        subject=f"Kaadi support: {TOPIC_LABELS[message.topic]} ({phone})",
        body=normalize_text("\n".join([sender_line, "", *format_message_lines(message)])),
        attachments=(_build_attachment(connection, user_id, message.id),) if message.photo else (),
    )


def _build_attachment(connection: Connection, user_id: UUID, message_id: UUID) -> MailAttachment:
    photo = read_photo(connection, user_id, message_id)
    return MailAttachment(photo.file_name, PHOTO_CONTENT_TYPE, photo.content)
