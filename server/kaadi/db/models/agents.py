"""Records of the agent network."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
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


class StockMovement(Base):
    """Cards of one denomination that a super agent allocated to, or recalled from, an agent."""

    __tablename__ = "stock_movements"
    __table_args__ = (
        Index(None, "super_agent_id", "created_at", "id"),
        Index(None, "agent_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    reference: Mapped[UUID] = mapped_column(unique=True)
    kind: Mapped[MovementKind]
    super_agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    denomination_kobo: Mapped[Kobo]
    quantity: Mapped[int]
    # The serials of the cards, without their check digits.
    sequence_numbers: Mapped[list[Range[int]]] = mapped_column(INT8MULTIRANGE)
    created_at: Mapped[datetime]
