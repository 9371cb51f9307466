"""The support thread."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kaadi.db.models.base import Base, PrimaryKey

MAX_BODY_LENGTH = 1000


class SupportTopic(StrEnum):
    NO_CARDS = "no_cards"
    TRANSACTION = "transaction"
    OTHER = "other"


class SupportMessage(Base):
    __tablename__ = "support_messages"
    __table_args__ = (
        CheckConstraint(f"char_length(body) <= {MAX_BODY_LENGTH}", "body_length"),
        Index("ix_support_messages_thread", "user_id", "created_at", "id"),
        Index(
            "ix_support_messages_unread",
            "user_id",
            postgresql_where=text("from_staff AND read_at IS NULL"),
        ),
        Index(
            "ix_support_messages_unanswered",
            "user_id",
            postgresql_where=text("NOT from_staff AND answered_at IS NULL"),
        ),
        Index(
            "ix_support_messages_not_emailed",
            "email_failure_count",
            "created_at",
            postgresql_where=text("NOT from_staff AND emailed_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reference: Mapped[UUID] = mapped_column(unique=True)
    topic: Mapped[SupportTopic]
    body: Mapped[str]
    area: Mapped[str | None]
    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))
    from_staff: Mapped[bool]
    created_at: Mapped[datetime]
    # Set on each unanswered message that `support show` displayed.
    shown_at: Mapped[datetime | None]
    # Staff replies only.
    read_at: Mapped[datetime | None]
    # Users' messages only.
    answered_at: Mapped[datetime | None]
    emailed_at: Mapped[datetime | None]
    email_failure_count: Mapped[int] = mapped_column(server_default="0")


class SupportPhoto(Base):
    """The photo of a message, re-encoded as JPEG."""

    __tablename__ = "support_photos"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("support_messages.id", ondelete="CASCADE"), primary_key=True
    )
    file_name: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    content: Mapped[bytes]
