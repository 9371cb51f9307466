"""Records of the agent network."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import INT8MULTIRANGE, Range
from sqlalchemy.orm import Mapped, mapped_column

from kaadi.db.models.base import Base, Kobo, PrimaryKey


class DailySale(Base):
    """The cards sold on one Lagos day, incremented in the database transaction of each sale."""

    __tablename__ = "daily_sales"
    __table_args__ = (
        Index(None, "super_agent_id", "sale_date"),
        Index(None, "super_agent_id", "agent_id"),
    )

    agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    sale_date: Mapped[date] = mapped_column(primary_key=True)
    super_agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    denomination_kobo: Mapped[Kobo] = mapped_column(primary_key=True)
    card_count: Mapped[int]


class MovementKind(StrEnum):
    ALLOCATION = "allocation"
    RECALL = "recall"
    # Cards that became void: reported by the super agent, or voided by the operator.
    LOSS = "loss"
    VOID = "void"


class StockMovement(Base):
    """Unsold cards of one denomination that changed their holder or became void."""

    __tablename__ = "stock_movements"
    __table_args__ = (
        Index(None, "super_agent_id", "created_at", "id"),
        Index(None, "agent_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    reference: Mapped[UUID] = mapped_column(unique=True)
    kind: Mapped[MovementKind]
    super_agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # NULL for a loss or void of the super agent's own cards.
    agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    denomination_kobo: Mapped[Kobo]
    quantity: Mapped[int]
    # The serials of the cards, without their check digits.
    sequence_numbers: Mapped[list[Range[int]]] = mapped_column(INT8MULTIRANGE)
    created_at: Mapped[datetime]


class DebtEventKind(StrEnum):
    SALES = "sales"
    VOID = "void"
    REMITTANCE = "remittance"
    REVERSAL = "reversal"
    ADJUSTMENT = "adjustment"


class DebtEvent(Base):
    """A row of a debt's history, written with the ledger entries that it summarizes.

    The consecutive sales of one Lagos day share a row, so a page never reads individual sales.
    """

    __tablename__ = "debt_events"
    __table_args__ = (
        Index(None, "debt_id", "sequence_number"),
        Index(None, "super_agent_id", "sequence_number"),
        Index(None, "debt_id", "kind", "created_at"),
    )

    id: Mapped[PrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    debt_id: Mapped[UUID] = mapped_column(ForeignKey("debts.id"))
    # A copy of the debt's super_agent_id, so that one index serves the history of a group.
    super_agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[DebtEventKind]
    # Positive if the debt increased.
    amount_kobo: Mapped[Kobo]
    balance_after_kobo: Mapped[Kobo]
    card_count: Mapped[int] = mapped_column(server_default="0")
    # Set on a void only.
    serial: Mapped[str | None]
    # Set on an agent's remittance only.
    reference: Mapped[UUID | None] = mapped_column(unique=True)
    reversed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class InvitationStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class Invitation(Base):
    __tablename__ = "invitations"
    __table_args__ = (
        Index(None, "super_agent_id", "created_at", "id"),
        Index(None, "invitee_id", "created_at"),
    )

    id: Mapped[PrimaryKey]
    reference: Mapped[UUID] = mapped_column(unique=True)
    super_agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    invitee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Expiry is not stored; it follows from created_at.
    status: Mapped[InvitationStatus]
    created_at: Mapped[datetime]


class Outlet(Base):
    """An agent's shop."""

    __tablename__ = "outlets"
    __table_args__ = (Index(None, "state", "town", "name", "id"),)

    id: Mapped[PrimaryKey]
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    name: Mapped[str]
    state: Mapped[str]
    town: Mapped[str]
    address: Mapped[str]
    search_text: Mapped[str | None] = mapped_column(
        Text(collation="C"),
        Computed("fold_text(' ' || town || ' ' || name || ' ' || address)", persisted=True),
    )
    is_listed: Mapped[bool]
