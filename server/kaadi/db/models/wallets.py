"""Wallets."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kaadi.db.models.base import Base, Kobo, PrimaryKey


class WalletStatus(StrEnum):
    ACTIVE = "active"
    FROZEN = "frozen"


class Direction(StrEnum):
    DEBIT = "debit"
    CREDIT = "credit"


class Wallet(Base):
    __tablename__ = "wallets"
    __table_args__ = (CheckConstraint("balance_kobo >= 0", "balance_not_negative"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    # Changed only by the trigger on ledger_entries.
    balance_kobo: Mapped[Kobo] = mapped_column(server_default="0")
    currency: Mapped[str] = mapped_column(server_default="NGN")
    status: Mapped[WalletStatus] = mapped_column(server_default=WalletStatus.ACTIVE.value)
    # outflow_kobo is the total of the pending and successful outflows created on outflow_date.
    outflow_kobo: Mapped[Kobo] = mapped_column(server_default="0")
    outflow_date: Mapped[date]
    # Incremented by every update, so that clients can discard an event that arrives late.
    version: Mapped[int] = mapped_column(server_default="1")
    updated_at: Mapped[datetime]
