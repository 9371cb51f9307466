"""The support thread."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kaadi.db.models.base import Base, PrimaryKey


class SupportTopic(StrEnum):
    NO_CARDS = "no_cards"
    TRANSACTION = "transaction"
    OTHER = "other"


class SupportMessage(Base):
    __tablename__ = "support_messages"
    __table_args__ = (
        Index("ix_support_messages_thread", "user_id", "created_at", "id"),
        Index(
            "ix_support_messages_unread",
            "user_id",
            postgresql_where=text("from_staff AND read_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    topic: Mapped[SupportTopic]
    body: Mapped[str]
    area: Mapped[str | None]
    from_staff: Mapped[bool]
    # When the user read this staff reply.
    read_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
