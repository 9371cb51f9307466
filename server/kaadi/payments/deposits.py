"""Deposits of one or several cards, and the free resend of a deposit that failed."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import Connection, exists, select

from kaadi.accounts.locking import Account
from kaadi.auth.transaction_pin import check_outflow_allowed
from kaadi.cards.redemption import Card, check_redeemable, redeem_card, verify_card_pin
from kaadi.db.models.transactions import (
    IS_FREE_RESEND,
    Transaction,
    TransactionStatus,
    TransactionType,
)
from kaadi.db.models.wallets import Direction
from kaadi.errors import ApiError, ErrorCode
from kaadi.payments.schemas import DepositRequest
from kaadi.payments.types import PAYMENT_TYPES
from kaadi.transactions.counterparties import Recipient
from kaadi.transactions.posting import AccountUpdate, NewTransaction, post_transaction
from kaadi.wallets import limits


def verify_card_pins(user_id: UUID, request: DepositRequest) -> list[Card]:
    """Stop at the first wrong PIN, so that one request is one guess."""
    cards: list[Card] = []
    for card_index, card_pin in enumerate([request.card_pin, *request.additional_card_pins]):
        with _attach_card_index(card_index):
            card = verify_card_pin(user_id, card_pin)
            if card.id in {earlier_card.id for earlier_card in cards}:
                raise ApiError(ErrorCode.CARD_DUPLICATE, "This card is already in the deposit")
        cards.append(card)
    return cards


def pay_with_cards(
    connection: Connection,
    account: Account,
    request: DepositRequest,
    cards: list[Card],
    recipient: Recipient,
) -> AccountUpdate:
    check_outflow_allowed(account)
    for card_index, card in enumerate(cards):
        with _attach_card_index(card_index):
            check_redeemable(card)
    total_kobo = sum(card.value_kobo for card in cards)
    payment_type = PAYMENT_TYPES[TransactionType.CARD_DEPOSIT]
    limits.check_amount_range(total_kobo, payment_type.minimum_kobo, payment_type.maximum_kobo)
    limits.check_daily_limit(connection, account, total_kobo)

    deposit = NewTransaction(
        reference=request.reference,
        type=TransactionType.CARD_DEPOSIT,
        direction=Direction.DEBIT,
        amount_kobo=total_kobo,
        counterparty=recipient,
        narration=request.narration,
        card_id=cards[0].id,
        card_count=len(cards),
    )
    # Lock rows in card ID order to prevent a deadlock with another deposit or a void.
    for card in sorted(cards, key=lambda card: card.id):
        with _attach_card_index(cards.index(card)):
            redeem_card(connection, card, account.user_id, deposit.id)
    return post_transaction(connection, account, deposit)


def read_resendable_amount(connection: Connection, user_id: UUID, deposit_id: UUID) -> int:
    """Return the amount of a failed deposit until a resend of it stands, and otherwise 0."""
    deposit = connection.execute(
        select(Transaction.status, Transaction.amount_kobo).where(
            Transaction.id == deposit_id,
            Transaction.user_id == user_id,
            Transaction.type == TransactionType.CARD_DEPOSIT,
        )
    ).one_or_none()
    if deposit is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Deposit {deposit_id} was not found")
    is_resent = connection.scalar(
        select(exists().where(Transaction.linked_transaction_id == deposit_id, IS_FREE_RESEND))
    )
    is_resendable = deposit.status is TransactionStatus.FAILED and not is_resent
    return deposit.amount_kobo if is_resendable else 0


def check_free_resend(
    connection: Connection, account: Account, deposit_id: UUID, amount_kobo: int
) -> None:
    resendable_kobo = read_resendable_amount(connection, account.user_id, deposit_id)
    if resendable_kobo == 0:
        message = f"Deposit {deposit_id} has not failed, or has already been resent"
        raise ApiError(ErrorCode.RESEND_UNAVAILABLE, message)
    limits.check_amount_range(amount_kobo, minimum_kobo=None, maximum_kobo=resendable_kobo)


@contextmanager
def _attach_card_index(card_index: int) -> Iterator[None]:
    try:
        yield
    except ApiError as error:
        error.details["card_index"] = card_index
        raise
