"""Voids cards, and redeems a card whose PIN cannot be read."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Connection, func, insert, select, update

from kaadi.accounts.locking import Account, lock_accounts
from kaadi.agents.live_updates import LiveUpdate
from kaadi.agents.movement_history import read_movement_by_reference
from kaadi.agents.sale_reversal import reverse_sale
from kaadi.api.models import ApiModel
from kaadi.backoffice.account_lookup import check_profile_complete
from kaadi.backoffice.errors import CommandError
from kaadi.cards.redemption import Card, find_card_by_serial
from kaadi.clock import get_current_time
from kaadi.db.database import disable_timeouts
from kaadi.db.models.agents import MovementKind, StockMovement
from kaadi.db.models.cards import UNSOLD_STATUSES, CardStatus, ScratchCard
from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.db.models.wallets import WalletStatus
from kaadi.db.multiranges import aggregate_serials
from kaadi.payments.funding import redeem_into_wallet
from kaadi.realtime.events import LiveEvent
from kaadi.transactions.posting import AccountUpdate


@dataclass
class VoidSummary:
    voided_count: int = 0
    # The cards that were skipped.
    redeemed_serials: Sequence[str] = ()
    sold_serials: Sequence[str] = ()
    # To be sent after the commit.
    live_updates: list[LiveUpdate] = field(default_factory=list)


def require_card(connection: Connection, serial: str) -> Card:
    card = find_card_by_serial(connection, serial)
    if card is None:
        raise CommandError(f"No card has the serial {serial}")
    return card


def void_card(connection: Connection, serial: str, *, allow_sold: bool) -> VoidSummary:
    is_sold = require_card(connection, serial).status is CardStatus.SOLD
    void_cards = _void_sold_cards if is_sold and allow_sold else _void_unsold_cards
    summary = void_cards(connection, ScratchCard.serial == serial)
    if summary.voided_count == 1:
        return summary
    status = require_card(connection, serial).status
    if status is CardStatus.SOLD:
        raise CommandError(
            f"Card {serial} is sold, so a customer has paid for it; to void it, add --allow-sold"
        )
    raise CommandError(f"Card {serial} is already {status}")


def void_range(connection: Connection, first_serial: str, last_serial: str) -> VoidSummary:
    """Void the unsold cards from `first_serial` to `last_serial` inclusive."""
    if first_serial > last_serial:
        raise CommandError(f"The first serial {first_serial} is after the last, {last_serial}")
    require_card(connection, first_serial)
    require_card(connection, last_serial)
    disable_timeouts(connection)
    is_in_range = ScratchCard.serial.between(first_serial, last_serial)
    _check_single_owner(connection, is_in_range)

    summary = _void_unsold_cards(connection, is_in_range)
    summary.redeemed_serials = _list_serials(connection, is_in_range, CardStatus.REDEEMED)
    summary.sold_serials = _list_serials(connection, is_in_range, CardStatus.SOLD)
    return summary


def void_sales(connection: Connection, agent_id: UUID, start_time: datetime) -> VoidSummary:
    """Void the unredeemed cards that the agent sold at or after `start_time`."""
    disable_timeouts(connection)
    was_sold = ScratchCard.id.in_(
        select(Transaction.card_id).where(
            Transaction.user_id == agent_id,
            Transaction.type == TransactionType.CARD_SALE,
            Transaction.status == TransactionStatus.SUCCESSFUL,
            Transaction.created_at >= start_time,
        )
    )
    summary = _void_sold_cards(connection, was_sold)
    summary.redeemed_serials = _list_serials(connection, was_sold, CardStatus.REDEEMED)
    return summary


def redeem_damaged_card(connection: Connection, account: Account, serial: str) -> AccountUpdate:
    """Credit a sold card to the locked `account` without its PIN."""
    check_profile_complete(account)
    if account.wallet_status is WalletStatus.FROZEN:
        raise CommandError(f"Account {account.phone} is frozen; unfreeze it first")
    card = require_card(connection, serial)
    if card.status is not CardStatus.SOLD:
        raise CommandError(f"Card {serial} is {card.status}; only a sold card can be redeemed")
    return redeem_into_wallet(connection, account, card, reference=uuid4())


def _check_single_owner(connection: Connection, is_in_range: ColumnElement[bool]) -> None:
    """Voiding is irreversible, and no physical pack spans two super agents."""
    owner_count = connection.execute(
        select(func.count(ScratchCard.super_agent_id.distinct())).where(is_in_range)
    ).scalar_one()
    if owner_count > 1:
        raise CommandError(
            f"The range has cards of {owner_count} super agents; void each one's cards separately"
        )


def _void_unsold_cards(connection: Connection, condition: ColumnElement[bool]) -> VoidSummary:
    """Void the cards, and record a stock movement for each holder and denomination."""
    now = get_current_time()
    cards = (
        update(ScratchCard)
        .where(condition, ScratchCard.status.in_(UNSOLD_STATUSES))
        .values(status=CardStatus.VOID, voided_at=now)
        .returning(ScratchCard)
        .cte("voided_cards")
    )
    movement_keys = [
        cards.c.super_agent_id,
        cards.c.agent_id,
        cards.c.value_kobo.label("denomination_kobo"),
    ]
    movements = select(
        *movement_keys,
        func.count().label("quantity"),
        aggregate_serials(cards.c.serial).label("sequence_numbers"),
    ).group_by(*movement_keys)

    summary = VoidSummary()
    for row in connection.execute(movements).all():
        reference = uuid4()
        connection.execute(
            insert(StockMovement).values(
                **row._asdict(), reference=reference, kind=MovementKind.VOID, created_at=now
            )
        )
        movement = read_movement_by_reference(connection, reference)
        summary.voided_count += movement.quantity
        holder_ids = [row.super_agent_id, row.agent_id]
        summary.live_updates.append(LiveUpdate(holder_ids, LiveEvent.STOCK_MOVED, movement))
    return summary


def _void_sold_cards(connection: Connection, condition: ColumnElement[bool]) -> VoidSummary:
    """Void the cards that are still unredeemed, and reverse their sales."""
    is_sold = ScratchCard.status == CardStatus.SOLD
    cards = connection.execute(
        select(ScratchCard).where(condition, is_sold).order_by(ScratchCard.id)
    ).all()
    debtor_ids = list(
        {user_id for card in cards for user_id in (card.agent_id, card.super_agent_id)}
    )
    lock_accounts(connection, debtor_ids)

    summary = VoidSummary()
    for card in cards:
        result = connection.execute(
            update(ScratchCard)
            .where(ScratchCard.id == card.id, is_sold)
            .values(status=CardStatus.VOID, voided_at=get_current_time())
        )
        summary.voided_count += result.rowcount
        if result.rowcount == 1 and (sale := reverse_sale(connection, card.id)):
            summary.live_updates.append(
                LiveUpdate([card.agent_id], LiveEvent.TRANSACTION_UPDATED, sale)
            )
    summary.live_updates.append(LiveUpdate(debtor_ids, LiveEvent.NETWORK_UPDATED, ApiModel()))
    return summary


def _list_serials(
    connection: Connection, condition: ColumnElement[bool], status: CardStatus
) -> Sequence[str]:
    statement = select(ScratchCard.serial).where(condition, ScratchCard.status == status)
    return connection.scalars(statement.order_by(ScratchCard.serial)).all()
