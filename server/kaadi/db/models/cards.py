"""Scratch cards, their batches, and the stock that they make."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import INT8MULTIRANGE, Range
from sqlalchemy.orm import Mapped, mapped_column

from kaadi.db.models.base import Base, Kobo, PrimaryKey


class CardStatus(StrEnum):
    ISSUED = "issued"
    ALLOCATED = "allocated"
    SOLD = "sold"
    REDEEMED = "redeemed"
    VOID = "void"


UNSOLD_STATUSES = [CardStatus.ISSUED, CardStatus.ALLOCATED]


class CardBatch(Base):
    __tablename__ = "card_batches"

    id: Mapped[PrimaryKey]
    denomination_kobo: Mapped[Kobo]
    quantity: Mapped[int]
    super_agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]


class ScratchCard(Base):
    __tablename__ = "scratch_cards"
    __table_args__ = (
        CheckConstraint("value_kobo > 0", "value_positive"),
        CheckConstraint(
            "(status = 'redeemed') = (redeem_transaction_id IS NOT NULL)",
            "redeemed_has_transaction",
        ),
        Index(
            "ix_scratch_cards_unallocated",
            "super_agent_id",
            "value_kobo",
            "serial",
            postgresql_where=text("status = 'issued'"),
        ),
        Index(
            "ix_scratch_cards_agent_stock",
            "agent_id",
            "value_kobo",
            "serial",
            postgresql_where=text("status = 'allocated'"),
        ),
    )

    id: Mapped[PrimaryKey]
    serial: Mapped[str] = mapped_column(unique=True)
    pin_hash: Mapped[bytes] = mapped_column(unique=True)
    value_kobo: Mapped[Kobo]
    batch_id: Mapped[UUID] = mapped_column(ForeignKey("card_batches.id"), index=True)
    # A copy of the batch's super_agent_id, so that one index serves the unallocated stock.
    super_agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[CardStatus] = mapped_column(server_default=CardStatus.ISSUED.value)
    agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    sold_at: Mapped[datetime | None]
    recovery_fail_count: Mapped[int] = mapped_column(server_default="0")
    voided_at: Mapped[datetime | None]
    redeemed_at: Mapped[datetime | None]
    redeemed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # No foreign key: transactions.card_id references this table, and a second key forms a cycle.
    redeem_transaction_id: Mapped[UUID | None]


class StockHolding(Base):
    """The unsold cards of one batch that one agent or super agent holds; never zero cards.

    Only `update_stock_holdings`, a trigger on scratch_cards, writes it. Each batch has its own
    rows, so that the long transaction that issues a batch blocks no allocation.
    """

    __tablename__ = "stock_holdings"

    holder_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    batch_id: Mapped[UUID] = mapped_column(ForeignKey("card_batches.id"), primary_key=True)
    denomination_kobo: Mapped[Kobo]
    # The serials of the cards, without their check digits.
    sequence_numbers: Mapped[list[Range[int]]] = mapped_column(INT8MULTIRANGE)
