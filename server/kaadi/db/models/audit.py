"""The record of operator commands that changed data."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kaadi.db.models.base import Base


class AuditRecord(Base):
    __tablename__ = "audit_records"
    __table_args__ = (Index(None, "user_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    operator_name: Mapped[str]
    # The group and name of the command, for example "accounts freeze".
    command: Mapped[str]
    parameters: Mapped[dict[str, object]] = mapped_column(JSONB)
    # The affected account, which a phone number stops identifying once it is changed or released.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
