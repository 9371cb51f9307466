"""Records of the agent network."""

from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kaadi.db.models.base import Base, Kobo


class DailySale(Base):
    """The cards sold on one Lagos day, incremented in the database transaction of each sale."""

    __tablename__ = "daily_sales"
    __table_args__ = (Index(None, "super_agent_id", "sale_date"),)

    agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    sale_date: Mapped[date] = mapped_column(primary_key=True)
    super_agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    denomination_kobo: Mapped[Kobo] = mapped_column(primary_key=True)
    card_count: Mapped[int]
