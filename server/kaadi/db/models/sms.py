"""Outgoing SMS."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kaadi.db.models.base import Base, PrimaryKey


class SmsStatus(StrEnum):
    UNREPORTED = "unreported"
    ACCEPTED = "accepted"
    FAILED = "failed"


class SmsAttempt(Base):
    """A recent send, kept only for the failure rate. It stores no phone number or text."""

    __tablename__ = "sms_attempts"

    # Known only to the gateway, so it also authenticates the delivery report.
    id: Mapped[PrimaryKey]
    status: Mapped[SmsStatus]
    created_at: Mapped[datetime]


class QueuedSms(Base):
    """A message that the worker has yet to send."""

    __tablename__ = "queued_sms"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    failure_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]
