"""Finds a sold card from what the customer entered, and redeems it."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, Connection, select, update

from kaadi.accounts.locking import lock_account
from kaadi.cards.entry_lock import check_card_entry_allowed, count_wrong_card_pin
from kaadi.cards.pins import hash_card_pin
from kaadi.clock import get_current_time
from kaadi.db.models.cards import CardStatus, ScratchCard
from kaadi.errors import ApiError, ErrorCode
from kaadi.runtime import begin_transaction


@dataclass(frozen=True)
class Card:
    id: UUID
    serial: str
    value_kobo: int
    status: CardStatus
    pin_hash: bytes = field(repr=False)


def look_up_card_value(user_id: UUID, card_pin: str) -> int:
    card = verify_card_pin(user_id, card_pin)
    check_redeemable(card)
    return card.value_kobo


def verify_card_pin(user_id: UUID, card_pin: str) -> Card:
    """Return the card with this PIN, whatever its status.

    An unknown PIN is counted in a database transaction of its own, so call this before beginning
    the write.
    """
    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        check_card_entry_allowed(account)
        if card := _find_card(connection, ScratchCard.pin_hash == hash_card_pin(card_pin)):
            return card
        refusal = count_wrong_card_pin(connection, account)
    raise refusal


def check_redeemable(card: Card) -> None:
    if card.status is not CardStatus.SOLD:
        raise _build_status_error(card.status)


def find_card_by_serial(connection: Connection, serial: str) -> Card | None:
    return _find_card(connection, ScratchCard.serial == serial)


def redeem_card(connection: Connection, card: Card, user_id: UUID, transaction_id: UUID) -> None:
    """Change the card from sold to redeemed. Of concurrent calls, exactly one succeeds."""
    result = connection.execute(
        update(ScratchCard)
        .where(ScratchCard.id == card.id, ScratchCard.status == CardStatus.SOLD)
        .values(
            status=CardStatus.REDEEMED,
            redeemed_at=get_current_time(),
            redeemed_by=user_id,
            redeem_transaction_id=transaction_id,
        )
    )
    if result.rowcount == 0:
        current_status = connection.execute(
            select(ScratchCard.status).where(ScratchCard.id == card.id)
        ).scalar_one()
        raise _build_status_error(current_status)


def _find_card(connection: Connection, condition: ColumnElement[bool]) -> Card | None:
    row = connection.execute(
        select(
            ScratchCard.id,
            ScratchCard.serial,
            ScratchCard.value_kobo,
            ScratchCard.status,
            ScratchCard.pin_hash,
        ).where(condition)
    ).first()
    return Card(**row._asdict()) if row else None


def _build_status_error(status: CardStatus) -> ApiError:
    if status is CardStatus.REDEEMED:
        return ApiError(ErrorCode.CARD_USED, "This card has already been used")
    if status is CardStatus.VOID:
        return ApiError(ErrorCode.CARD_VOID, "This card has been cancelled")
    return ApiError(ErrorCode.CARD_NOT_ACTIVE, "Card not activated; ask your agent")
