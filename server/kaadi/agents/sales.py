"""Records the sale of a card, which activates it and adds its value to two debts."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Connection, insert, select, update

from kaadi.accounts.locking import Account, lock_account
from kaadi.agents.daily_sales import increment_daily_sales
from kaadi.agents.membership import check_active_role
from kaadi.agents.schemas import SaleRequest, SellableCardResponse
from kaadi.cards.serials import check_serial
from kaadi.clock import get_current_time, to_lagos_date
from kaadi.db.models.cards import CardStatus, ScratchCard
from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.db.models.users import Role
from kaadi.db.models.wallets import Direction
from kaadi.errors import ApiError, ErrorCode
from kaadi.idempotency import claim_reference
from kaadi.ledger.debts import lock_debt, post_sale
from kaadi.realtime.events import LiveEvent, emit_event
from kaadi.runtime import begin_transaction, open_connection
from kaadi.transactions.counterparties import CardCounterparty
from kaadi.transactions.records import (
    TRANSACTION_COLUMNS,
    build_transaction_response,
    read_transaction_by_reference,
)
from kaadi.transactions.schemas import TransactionResponse


class _SoldCard(NamedTuple):
    id: UUID
    value_kobo: int
    super_agent_id: UUID


def read_sellable_card(agent_id: UUID, serial: str) -> SellableCardResponse:
    """Return the card, or raise the error with which its sale would be refused."""
    check_serial(serial)
    with open_connection() as connection:
        value_kobo, status = _read_own_card(connection, agent_id, serial)
    if status is not CardStatus.ALLOCATED:
        raise _build_status_error(serial, status)
    return SellableCardResponse(serial=serial, value_kobo=value_kobo)


def record_sale(agent_id: UUID, request: SaleRequest) -> TransactionResponse:
    check_serial(request.serial)
    with begin_transaction() as connection:
        agent = lock_account(connection, agent_id)
        if not claim_reference(connection, agent_id, request):
            return read_transaction_by_reference(connection, request.reference)
        check_active_role(agent, Role.AGENT)
        sold_at = get_current_time()
        card = _mark_card_sold(connection, agent_id, request.serial, sold_at)
        sale = _insert_sale(connection, agent, request, card, sold_at)
        agent_debt = lock_debt(connection, agent_id, card.super_agent_id)
        super_agent_debt = lock_debt(connection, card.super_agent_id, card.super_agent_id)
        post_sale(connection, agent_debt, super_agent_debt, card.value_kobo, sale.id)
        increment_daily_sales(
            connection, agent_id, card.super_agent_id, card.value_kobo, to_lagos_date(sold_at)
        )
    emit_event(agent.auth_id, LiveEvent.TRANSACTION_UPDATED, sale)
    return sale


def _mark_card_sold(
    connection: Connection, agent_id: UUID, serial: str, sold_at: datetime
) -> _SoldCard:
    row = connection.execute(
        update(ScratchCard)
        .where(
            ScratchCard.serial == serial,
            ScratchCard.agent_id == agent_id,
            ScratchCard.status == CardStatus.ALLOCATED,
        )
        .values(status=CardStatus.SOLD, sold_at=sold_at)
        .returning(ScratchCard.id, ScratchCard.value_kobo, ScratchCard.super_agent_id)
    ).first()
    if row is None:
        _, status = _read_own_card(connection, agent_id, serial)
        raise _build_status_error(serial, status)
    return _SoldCard(*row)


def _insert_sale(
    connection: Connection, agent: Account, request: SaleRequest, card: _SoldCard, sold_at: datetime
) -> TransactionResponse:
    counterparty = CardCounterparty(serial=request.serial, agent_name=agent.full_name)
    statement = (
        insert(Transaction)
        .values(
            user_id=agent.user_id,
            reference=request.reference,
            type=TransactionType.CARD_SALE,
            status=TransactionStatus.SUCCESSFUL,
            direction=Direction.CREDIT,
            amount_kobo=card.value_kobo,
            fee_kobo=0,
            counterparty=counterparty.model_dump(mode="json"),
            card_id=card.id,
            agent_id=agent.user_id,
            super_agent_id=card.super_agent_id,
            requires_token=False,
            created_at=sold_at,
            completed_at=sold_at,
        )
        .returning(*TRANSACTION_COLUMNS)
    )
    return build_transaction_response(connection.execute(statement).mappings().one())


def _read_own_card(connection: Connection, agent_id: UUID, serial: str) -> tuple[int, CardStatus]:
    """Return value_kobo and status. Another holder's card is indistinguishable from no card."""
    card = connection.execute(
        select(ScratchCard.value_kobo, ScratchCard.status).where(
            ScratchCard.serial == serial, ScratchCard.agent_id == agent_id
        )
    ).first()
    if card is None:
        raise ApiError(ErrorCode.CARD_NOT_IN_STOCK, f"Card {serial} is not in the agent's stock")
    return card.value_kobo, card.status


def _build_status_error(serial: str, status: CardStatus) -> ApiError:
    if status is CardStatus.VOID:
        return ApiError(ErrorCode.CARD_VOID, f"Card {serial} is void")
    return ApiError(ErrorCode.CARD_ALREADY_SOLD, f"Card {serial} is already sold")
