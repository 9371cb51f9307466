"""Reads everything that happened to one card."""

from dataclasses import dataclass

from sqlalchemy import Connection, RowMapping, select
from sqlalchemy.orm import aliased

from kaadi.agents.movement_history import list_card_movements
from kaadi.agents.schemas import MovementResponse
from kaadi.backoffice.card_changes import require_card
from kaadi.db.models.cards import CardBatch, ScratchCard
from kaadi.db.models.transactions import Transaction
from kaadi.db.models.users import User


@dataclass(frozen=True)
class CardHistory:
    card: RowMapping
    movements: list[MovementResponse]


_super_agent = aliased(User)
_agent = aliased(User)
_customer = aliased(User)
_SELECT_CARD = (
    select(
        ScratchCard.serial,
        ScratchCard.value_kobo,
        ScratchCard.status,
        ScratchCard.batch_id,
        CardBatch.created_at.label("issued_at"),
        ScratchCard.sold_at,
        ScratchCard.redeemed_at,
        ScratchCard.voided_at,
        _super_agent.full_name.label("super_agent_name"),
        _super_agent.phone.label("super_agent_phone"),
        _agent.full_name.label("agent_name"),
        _agent.phone.label("agent_phone"),
        _customer.full_name.label("customer_name"),
        _customer.phone.label("customer_phone"),
        Transaction.sequence_number.label("redemption_sequence_number"),
        Transaction.type.label("redemption_type"),
        Transaction.status.label("redemption_status"),
    )
    .join_from(ScratchCard, CardBatch)
    .join(_super_agent, _super_agent.id == ScratchCard.super_agent_id)
    .outerjoin(_agent, _agent.id == ScratchCard.agent_id)
    .outerjoin(_customer, _customer.id == ScratchCard.redeemed_by)
    .outerjoin(Transaction, Transaction.id == ScratchCard.redeem_transaction_id)
)


def read_card_history(connection: Connection, serial: str) -> CardHistory:
    card_id = require_card(connection, serial).id
    card = connection.execute(_SELECT_CARD.where(ScratchCard.id == card_id)).mappings().one()
    return CardHistory(card, list_card_movements(connection, serial))
