"""Reads the Home screens of an agent and of a super agent."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Connection, bindparam, select

from kaadi.agents.credit import (
    find_sales_block,
    read_agent_debt,
    read_seller,
    read_super_agent_debt,
    sum_agent_debts,
)
from kaadi.agents.daily_sales import sum_sales_today
from kaadi.agents.group import count_agents
from kaadi.agents.schemas import AgentHomeResponse, Contact, StockLevel, SuperAgentHomeResponse
from kaadi.agents.stock import list_stock_levels
from kaadi.clock import get_lagos_today
from kaadi.db.models.agents import DailySale
from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.errors import SalesBlock
from kaadi.runtime import open_connection
from kaadi.transactions.records import SELECT_TRANSACTIONS, build_transaction_response

RECENT_SALE_COUNT = 5
# A sold-out denomination is listed for this long after its last sale.
SOLD_OUT_RETENTION = timedelta(days=7)

_SELECT_RECENT_SALES = (
    SELECT_TRANSACTIONS.where(
        Transaction.user_id == bindparam("agent_id"),
        Transaction.type == TransactionType.CARD_SALE,
        Transaction.status == TransactionStatus.SUCCESSFUL,
    )
    .order_by(Transaction.created_at.desc(), Transaction.id.desc())
    .limit(RECENT_SALE_COUNT)
)


def read_agent_home(agent_id: UUID) -> AgentHomeResponse:
    with open_connection() as connection:
        rows = connection.execute(_SELECT_RECENT_SALES, {"agent_id": agent_id}).mappings().all()
        seller = read_seller(connection, agent_id)
        stock_levels = _list_agent_stock_levels(connection, agent_id)
        values_kobo = [level.denomination_kobo for level in stock_levels if level.card_count]
        min_value_kobo = min(values_kobo, default=1)
        debt = read_agent_debt(connection, seller)
        sales_block = find_sales_block(seller, min_value_kobo)
        if sales_block is None and min_value_kobo > debt.available_kobo:
            sales_block = SalesBlock.PIN_RESET_CAP
        return AgentHomeResponse(
            sales_today=sum_sales_today(connection, DailySale.agent_id == agent_id),
            stock_levels=stock_levels,
            recent_sales=[build_transaction_response(row) for row in rows],
            debt=debt,
            super_agent=Contact(name=seller.super_agent_name, phone=seller.super_agent_phone),
            sales_block=sales_block,
        )


def read_super_agent_home(super_agent_id: UUID) -> SuperAgentHomeResponse:
    with open_connection() as connection:
        return SuperAgentHomeResponse(
            sales_today=sum_sales_today(connection, DailySale.super_agent_id == super_agent_id),
            stock_levels=list_stock_levels(connection, super_agent_id),
            agent_count=count_agents(connection, super_agent_id),
            debt=read_super_agent_debt(connection, super_agent_id),
            agents_debt_kobo=connection.scalar(select(sum_agent_debts(super_agent_id))),
        )


def _list_agent_stock_levels(connection: Connection, agent_id: UUID) -> list[StockLevel]:
    recent_denominations = connection.scalars(
        select(DailySale.denomination_kobo).where(
            DailySale.agent_id == agent_id,
            DailySale.sale_date >= get_lagos_today() - SOLD_OUT_RETENTION,
        )
    )
    card_counts = dict.fromkeys(recent_denominations, 0) | {
        level.denomination_kobo: level.card_count
        for level in list_stock_levels(connection, agent_id)
    }
    return [
        StockLevel(denomination_kobo=denomination_kobo, card_count=card_count)
        for denomination_kobo, card_count in sorted(card_counts.items())
    ]
