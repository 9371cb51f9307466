"""Undoes the sale of a card that the operator voids."""

from uuid import UUID

from sqlalchemy import Connection, delete, select, update

from kaadi.agents.debt_history import record_debt_event
from kaadi.clock import get_current_time, to_lagos_date
from kaadi.db.models.agents import DailySale, DebtEventKind
from kaadi.db.models.cards import ScratchCard
from kaadi.db.models.ledger import LedgerEvent
from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.ledger.debts import build_debtless_sale_entries
from kaadi.ledger.journal import read_entries, reverse_entries
from kaadi.transactions.records import update_transaction
from kaadi.transactions.schemas import TransactionResponse


def reverse_sale(connection: Connection, card_id: UUID) -> TransactionResponse | None:
    """Call when the card changes from sold to void. Return its sale, if one was recorded."""
    card = connection.execute(select(ScratchCard).where(ScratchCard.id == card_id)).one()
    # card_id has no index, so the other conditions select one entry of the history index.
    sale_id = connection.scalar(
        select(Transaction.id).where(
            Transaction.user_id == card.agent_id,
            Transaction.type == TransactionType.CARD_SALE,
            Transaction.status == TransactionStatus.SUCCESSFUL,
            Transaction.created_at == card.sold_at,
            Transaction.card_id == card_id,
        )
    )
    source_id = sale_id or card_id
    stored_entries = read_entries(connection, LedgerEvent.CARD_SALE, source_id)
    entries = stored_entries or build_debtless_sale_entries(card.value_kobo)
    reverse_entries(connection, LedgerEvent.SALE_REVERSAL, entries, source_id)
    for entry in entries:
        if entry.debt_id is not None:
            record_debt_event(
                connection,
                entry.debt_id,
                DebtEventKind.VOID,
                -card.value_kobo,
                card_count=1,
                serial=card.serial,
            )
    if sale_id is None:
        return None

    is_counter_of_sale = (
        (DailySale.agent_id == card.agent_id)
        & (DailySale.sale_date == to_lagos_date(card.sold_at))
        & (DailySale.super_agent_id == card.super_agent_id)
        & (DailySale.denomination_kobo == card.value_kobo)
    )
    connection.execute(
        update(DailySale).where(is_counter_of_sale).values(card_count=DailySale.card_count - 1)
    )
    connection.execute(delete(DailySale).where(is_counter_of_sale, DailySale.card_count == 0))
    return update_transaction(
        connection,
        sale_id,
        status=TransactionStatus.REVERSED,
        completed_at=get_current_time(),
        version=Transaction.version + 1,
    )
