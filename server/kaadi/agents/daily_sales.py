"""Sales counters per Lagos day, so that a total never reads individual sales."""

from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Connection, cast, func, select
from sqlalchemy.dialects.postgresql import insert

from kaadi.agents.schemas import SalesTotal
from kaadi.clock import get_lagos_today
from kaadi.db.models.agents import DailySale

SOLD_CARD_COUNT = func.coalesce(func.sum(DailySale.card_count), 0).label("card_count")
SOLD_AMOUNT_KOBO = cast(
    func.coalesce(func.sum(DailySale.card_count * DailySale.denomination_kobo), 0), BigInteger
).label("amount_kobo")

_INCREMENT_CARD_COUNT = (
    insert(DailySale)
    .values(card_count=1)
    .on_conflict_do_update(
        index_elements=DailySale.__table__.primary_key,
        set_={"card_count": DailySale.card_count + 1},
    )
)


def increment_daily_sales(
    connection: Connection,
    agent_id: UUID,
    super_agent_id: UUID,
    denomination_kobo: int,
    sale_date: date,
) -> None:
    connection.execute(
        _INCREMENT_CARD_COUNT,
        {
            "agent_id": agent_id,
            "super_agent_id": super_agent_id,
            "denomination_kobo": denomination_kobo,
            "sale_date": sale_date,
        },
    )


def sum_sales_today(connection: Connection, condition: ColumnElement[bool]) -> SalesTotal:
    today = get_lagos_today()
    row = connection.execute(
        select(SOLD_CARD_COUNT, SOLD_AMOUNT_KOBO).where(condition, DailySale.sale_date == today)
    ).one()
    return SalesTotal(sale_date=today, **row._asdict())
