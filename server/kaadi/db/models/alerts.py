"""Alerts for the operator."""

from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kaadi.db.models.base import Base


class OperatorAlert(Base):
    __tablename__ = "operator_alerts"
    __table_args__ = (
        Index("ix_operator_alerts_unsent", "created_at", postgresql_where=text("sent_at IS NULL")),
    )

    cause: Mapped[str] = mapped_column(primary_key=True)
    message: Mapped[str]
    created_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
