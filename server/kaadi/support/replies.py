"""The staff's side of a thread."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Connection, Uuid, any_, func, insert, literal, select, update
from sqlalchemy.dialects.postgresql import aggregate_order_by

from kaadi.clock import get_current_time
from kaadi.db.models.support import SupportMessage, SupportTopic
from kaadi.db.models.users import User
from kaadi.support.schemas import SupportMessageResponse
from kaadi.support.thread import read_message_by_reference

_IS_UNANSWERED = ~SupportMessage.from_staff & SupportMessage.answered_at.is_(None)


@dataclass(frozen=True)
class UnansweredThread:
    phone: str
    full_name: str
    message_count: int
    waiting_since: datetime
    first_body: str


def list_unanswered_threads(connection: Connection) -> list[UnansweredThread]:
    """List the threads of open accounts that await a reply, longest wait first."""
    bodies = func.array_agg(aggregate_order_by(SupportMessage.body, SupportMessage.created_at))
    rows = connection.execute(
        select(
            User.phone,
            User.full_name,
            func.count().label("message_count"),
            func.min(SupportMessage.created_at).label("waiting_since"),
            bodies[1].label("first_body"),
        )
        .join_from(SupportMessage, User)
        .where(_IS_UNANSWERED, User.closed_at.is_(None))
        .group_by(User.id)
        .order_by("waiting_since")
    )
    return [UnansweredThread(**row._asdict()) for row in rows]


def mark_messages_shown(connection: Connection, message_ids: list[UUID]) -> None:
    connection.execute(
        update(SupportMessage)
        .where(SupportMessage.id == any_(literal(message_ids, ARRAY(Uuid))), _IS_UNANSWERED)
        .values(shown_at=get_current_time())
    )


def insert_reply(
    connection: Connection, user_id: UUID, body: str, transaction_id: UUID | None = None
) -> SupportMessageResponse:
    """Store a reply. The caller locks the account first, and emits the reply after the commit."""
    reference = uuid4()
    connection.execute(
        insert(SupportMessage).values(
            user_id=user_id,
            reference=reference,
            topic=SupportTopic.TRANSACTION if transaction_id else SupportTopic.OTHER,
            body=body,
            transaction_id=transaction_id,
            from_staff=True,
            created_at=get_current_time(),
        )
    )
    mark_thread_answered(connection, user_id)
    return read_message_by_reference(connection, reference)


def mark_thread_answered(connection: Connection, user_id: UUID) -> int:
    """Mark the messages that `support show` displayed, and return their number."""
    return connection.execute(
        update(SupportMessage)
        .where(SupportMessage.user_id == user_id, _IS_UNANSWERED)
        .where(SupportMessage.shown_at.is_not(None))
        .values(answered_at=get_current_time())
    ).rowcount


def count_unanswered_messages(connection: Connection, user_id: UUID) -> int:
    statement = select(func.count()).where(SupportMessage.user_id == user_id, _IS_UNANSWERED)
    return connection.execute(statement).scalar_one()
