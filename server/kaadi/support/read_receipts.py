"""Tracks which staff replies the user has read."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection, bindparam, func, select, update

from kaadi.clock import get_current_time
from kaadi.db.models.support import SupportMessage
from kaadi.errors import ApiError, ErrorCode
from kaadi.idempotency import claim_reference
from kaadi.runtime import begin_transaction
from kaadi.support.schemas import ReadReceiptRequest

_IS_UNREAD_REPLY = SupportMessage.from_staff & SupportMessage.read_at.is_(None)
_COUNT_UNREAD_REPLIES = select(func.count()).where(
    SupportMessage.user_id == bindparam("user_id"), _IS_UNREAD_REPLY
)


def count_unread_replies(connection: Connection, user_id: UUID) -> int:
    return connection.execute(_COUNT_UNREAD_REPLIES, {"user_id": user_id}).scalar_one()


def mark_replies_read(user_id: UUID, request: ReadReceiptRequest) -> int:
    """Mark replies up to `request.last_message_id` as read, and return the unread count."""
    with begin_transaction() as connection:
        if claim_reference(connection, user_id, request):
            last_message_time = _read_message_time(connection, user_id, request.last_message_id)
            connection.execute(
                update(SupportMessage)
                .where(
                    SupportMessage.user_id == user_id,
                    SupportMessage.created_at <= last_message_time,
                    _IS_UNREAD_REPLY,
                )
                .values(read_at=get_current_time())
            )
        return count_unread_replies(connection, user_id)


def _read_message_time(connection: Connection, user_id: UUID, message_id: UUID) -> datetime:
    created_at = connection.scalar(
        select(SupportMessage.created_at).where(
            SupportMessage.id == message_id, SupportMessage.user_id == user_id
        )
    )
    if created_at is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Message {message_id} does not exist")
    return created_at
