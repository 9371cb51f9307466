"""Records the sale of a card, which activates it and adds its value to two debts."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Connection, bindparam, insert, select, update

from kaadi.accounts.locking import Account, lock_accounts, read_account
from kaadi.accounts.records import update_user
from kaadi.agents.credit import Seller, alert_if_near_limit, check_sale_not_blocked, read_seller
from kaadi.agents.daily_sales import increment_daily_sales
from kaadi.agents.debt_history import record_sale_event
from kaadi.agents.membership import check_active_role
from kaadi.agents.schemas import SaleRequest, SellableCardResponse
from kaadi.api.models import ApiModel
from kaadi.auth.transaction_pin import check_outflow_allowed, verify_transaction_pin
from kaadi.cards.serials import check_serial
from kaadi.clock import get_current_time, to_lagos_date
from kaadi.db.models.cards import CardStatus, ScratchCard
from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.db.models.users import Role
from kaadi.db.models.wallets import Direction
from kaadi.errors import ApiError, ErrorCode
from kaadi.idempotency import claim_reference
from kaadi.ledger.debts import lock_debt, post_sale
from kaadi.money import KOBO_PER_NAIRA
from kaadi.realtime.events import LiveEvent, emit_event
from kaadi.runtime import begin_transaction, open_connection
from kaadi.transactions.counterparties import CardCounterparty
from kaadi.transactions.records import (
    TRANSACTION_COLUMNS,
    build_transaction_response,
    read_transaction_by_reference,
)
from kaadi.transactions.schemas import TransactionResponse
from kaadi.wallets.pin_reset_cap import IS_SALE, check_pin_reset_cap

MAX_SALES_WITHOUT_PIN_KOBO = 20_000 * KOBO_PER_NAIRA

_HAS_SERIAL = ScratchCard.serial == bindparam("serial")
_SELECT_SUPER_AGENT_ID = select(ScratchCard.super_agent_id).where(_HAS_SERIAL)
_SELECT_CARD = select(ScratchCard).where(_HAS_SERIAL, ScratchCard.agent_id == bindparam("agent_id"))
_LOCK_CARD = _SELECT_CARD.with_for_update(key_share=True)
_UPDATE_CARD = update(ScratchCard).where(ScratchCard.id == bindparam("card_id"))
_INSERT_SALE = insert(Transaction).returning(*TRANSACTION_COLUMNS)


class _UnsoldCard(NamedTuple):
    id: UUID
    value_kobo: int
    super_agent_id: UUID


def read_sellable_card(agent_id: UUID, serial: str) -> SellableCardResponse:
    """Return the card, or raise the error with which its sale would be refused."""
    check_serial(serial)
    with open_connection() as connection:
        card = _require_unsold_card(connection, agent_id, serial)
        seller = _authorize_sale(connection, read_account(connection, agent_id), card)
    return SellableCardResponse(
        serial=serial, value_kobo=card.value_kobo, requires_pin=_requires_pin(seller, card)
    )


def record_sale(agent_id: UUID, request: SaleRequest) -> TransactionResponse:
    check_serial(request.serial)
    if request.transaction_pin is not None:
        verify_transaction_pin(agent_id, request.transaction_pin, request.reference)
    with begin_transaction() as connection:
        super_agent_ids = connection.scalars(_SELECT_SUPER_AGENT_ID, {"serial": request.serial})
        accounts = lock_accounts(connection, [agent_id, *super_agent_ids])
        if not claim_reference(connection, agent_id, request):
            return read_transaction_by_reference(connection, request.reference)
        agent = accounts[agent_id]
        check_active_role(agent, Role.AGENT)
        card = _require_unsold_card(connection, agent_id, request.serial, for_update=True)
        seller = _authorize_sale(connection, agent, card)
        _count_sale_without_pin(connection, seller, card, request)
        sale = _insert_sale(connection, agent, request, card, get_current_time())
        _apply_sale(connection, seller, card, sale)
        alert_if_near_limit(connection, seller, card.value_kobo)
    emit_event(agent.auth_id, LiveEvent.TRANSACTION_UPDATED, sale)
    for account in accounts.values():
        emit_event(account.auth_id, LiveEvent.NETWORK_UPDATED, ApiModel())
    return sale


def _require_unsold_card(
    connection: Connection, agent_id: UUID, serial: str, *, for_update: bool = False
) -> _UnsoldCard:
    """Another holder's card is indistinguishable from no card."""
    statement = _LOCK_CARD if for_update else _SELECT_CARD
    card = connection.execute(statement, {"serial": serial, "agent_id": agent_id}).first()
    if card is None:
        raise ApiError(ErrorCode.CARD_NOT_IN_STOCK, f"Card {serial} is not in the agent's stock")
    if card.status is CardStatus.VOID:
        raise ApiError(ErrorCode.CARD_VOID, f"Card {serial} is void")
    if card.status is not CardStatus.ALLOCATED:
        message = f"Card {serial} is already sold"
        raise ApiError(
            ErrorCode.CARD_ALREADY_SOLD, message, sold_at=card.sold_at, used_at=card.redeemed_at
        )
    return _UnsoldCard(card.id, card.value_kobo, card.super_agent_id)


def _authorize_sale(connection: Connection, agent: Account, card: _UnsoldCard) -> Seller:
    check_outflow_allowed(agent)
    seller = read_seller(connection, agent.user_id)
    check_sale_not_blocked(seller, card.value_kobo)
    check_pin_reset_cap(connection, agent, card.value_kobo, IS_SALE)
    return seller


def _requires_pin(seller: Seller, card: _UnsoldCard) -> bool:
    return seller.sold_without_pin_kobo + card.value_kobo > MAX_SALES_WITHOUT_PIN_KOBO


def _count_sale_without_pin(
    connection: Connection, seller: Seller, card: _UnsoldCard, request: SaleRequest
) -> None:
    """Add the sale to the count or, if it has the PIN, restart the count."""
    if request.transaction_pin is not None:
        total_kobo = 0
    elif _requires_pin(seller, card):
        message = f"transactionPin is required after {MAX_SALES_WITHOUT_PIN_KOBO} kobo of sales"
        raise ApiError(ErrorCode.PIN_REQUIRED, message)
    else:
        total_kobo = seller.sold_without_pin_kobo + card.value_kobo
    update_user(connection, seller.agent_id, sold_without_pin_kobo=total_kobo)


def _insert_sale(
    connection: Connection,
    agent: Account,
    request: SaleRequest,
    card: _UnsoldCard,
    sold_at: datetime,
) -> TransactionResponse:
    counterparty = CardCounterparty(serial=request.serial, agent_name=agent.full_name)
    sale = {
        "user_id": agent.user_id,
        "reference": request.reference,
        "type": TransactionType.CARD_SALE,
        "status": TransactionStatus.SUCCESSFUL,
        "direction": Direction.CREDIT,
        "amount_kobo": card.value_kobo,
        "fee_kobo": 0,
        "counterparty": counterparty.model_dump(mode="json"),
        "card_id": card.id,
        "agent_id": agent.user_id,
        "super_agent_id": card.super_agent_id,
        "requires_token": False,
        "created_at": sold_at,
        "completed_at": sold_at,
    }
    return build_transaction_response(connection.execute(_INSERT_SALE, sale).mappings().one())


def _apply_sale(
    connection: Connection, seller: Seller, card: _UnsoldCard, sale: TransactionResponse
) -> None:
    """Activate the card, and add its value to both debts and to the day's total."""
    agent_id, super_agent_id, sold_at = seller.agent_id, seller.super_agent_id, sale.created_at
    connection.execute(
        _UPDATE_CARD, {"card_id": card.id, "status": CardStatus.SOLD, "sold_at": sold_at}
    )
    # The first sale opens a debt. The super agent's account lock already covers an open one.
    agent_debt_id = seller.debt_id or lock_debt(connection, agent_id, super_agent_id).id
    group_debt_id = seller.group_debt_id or lock_debt(connection, super_agent_id, super_agent_id).id
    post_sale(connection, agent_debt_id, group_debt_id, card.value_kobo, sale.id)
    for debt_id in (agent_debt_id, group_debt_id):
        record_sale_event(connection, debt_id, card.value_kobo, sold_at)
    increment_daily_sales(
        connection, agent_id, card.super_agent_id, card.value_kobo, to_lagos_date(sold_at)
    )
