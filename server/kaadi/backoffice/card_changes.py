"""Voids cards, and redeems a card whose PIN cannot be read."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import ColumnElement, Connection, func, select, update

from kaadi.accounts.locking import Account
from kaadi.agents.sale_reversal import reverse_sale
from kaadi.backoffice.account_lookup import check_profile_complete
from kaadi.backoffice.errors import CommandError
from kaadi.cards.redemption import Card, find_card_by_serial
from kaadi.clock import get_current_time
from kaadi.db.database import disable_timeouts
from kaadi.db.models.cards import CardStatus, ScratchCard
from kaadi.db.models.wallets import WalletStatus
from kaadi.payments.funding import redeem_into_wallet
from kaadi.transactions.posting import Posting

UNSOLD_STATUSES = [CardStatus.ISSUED, CardStatus.ALLOCATED]


@dataclass(frozen=True)
class VoidSummary:
    voided_count: int
    redeemed_count: int
    sold_serials: Sequence[str]


def require_card(connection: Connection, serial: str) -> Card:
    card = find_card_by_serial(connection, serial)
    if card is None:
        raise CommandError(f"No card has the serial {serial}")
    return card


def void_card(connection: Connection, serial: str, *, allow_sold: bool) -> None:
    if _void_cards(connection, ScratchCard.serial == serial, UNSOLD_STATUSES) == 1:
        return
    if allow_sold and _void_cards(connection, ScratchCard.serial == serial, [CardStatus.SOLD]) == 1:
        reverse_sale(connection, require_card(connection, serial).id)
        return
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

    voided_count = _void_cards(connection, is_in_range, UNSOLD_STATUSES)
    redeemed_count = connection.execute(
        select(func.count()).where(is_in_range, ScratchCard.status == CardStatus.REDEEMED)
    ).scalar_one()
    sold_serials = connection.scalars(
        select(ScratchCard.serial)
        .where(is_in_range, ScratchCard.status == CardStatus.SOLD)
        .order_by(ScratchCard.serial)
    ).all()
    return VoidSummary(voided_count, redeemed_count, sold_serials)


def redeem_damaged_card(connection: Connection, account: Account, serial: str) -> Posting:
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


def _void_cards(
    connection: Connection, condition: ColumnElement[bool], statuses: list[CardStatus]
) -> int:
    return connection.execute(
        update(ScratchCard)
        .where(condition, ScratchCard.status.in_(statuses))
        .values(status=CardStatus.VOID, voided_at=get_current_time())
    ).rowcount
