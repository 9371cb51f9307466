"""The staff's side of a thread."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Connection, func, insert, select, update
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


def insert_reply(connection: Connection, user_id: UUID, body: str) -> SupportMessageResponse:
    """Store a reply. The caller locks the account first, and emits the reply after the commit."""
    reference = uuid4()
    connection.execute(
        insert(SupportMessage).values(
            user_id=user_id,
            reference=reference,
            topic=SupportTopic.OTHER,
            body=body,
            from_staff=True,
            created_at=get_current_time(),
        )
    )
    mark_thread_answered(connection, user_id)
    return read_message_by_reference(connection, reference)


def mark_thread_answered(connection: Connection, user_id: UUID) -> int:
    """Return the number of messages that were unanswered."""
    return connection.execute(
        update(SupportMessage)
        .where(SupportMessage.user_id == user_id, _IS_UNANSWERED)
        .values(answered_at=get_current_time())
    ).rowcount
