"""Deposits of one or several cards in a bank account."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import Connection

from kaadi.accounts.locking import lock_account, read_account
from kaadi.auth.name_lookups import limit_payment_lookup
from kaadi.auth.transaction_pin import check_outflow_allowed
from kaadi.cards.redemption import Card, check_redeemable, redeem_card, verify_card_pin
from kaadi.db.models.transactions import TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.errors import ApiError, ErrorCode
from kaadi.idempotency import claim_reference
from kaadi.payments.debits import check_payment_allowed
from kaadi.payments.pipeline import find_stored_payment, read_stored_payment, send_payment
from kaadi.payments.recipients import resolve_bank_recipient
from kaadi.payments.schemas import DepositRequest, PaymentResponse
from kaadi.runtime import begin_transaction, open_connection
from kaadi.transactions.posting import NewTransaction, post_transaction


def deposit_cards(user_id: UUID, request: DepositRequest) -> PaymentResponse:
    if stored_payment := find_stored_payment(user_id, request):
        return stored_payment
    with open_connection() as connection:
        check_outflow_allowed(read_account(connection, user_id))
    cards = _verify_card_pins(user_id, request)
    limit_payment_lookup()
    recipient = resolve_bank_recipient(request)
    deposit = NewTransaction(
        reference=request.reference,
        type=TransactionType.CARD_DEPOSIT,
        direction=Direction.DEBIT,
        amount_kobo=sum(card.value_kobo for card in cards),
        counterparty=recipient,
        narration=request.narration,
        card_id=cards[0].id,
        card_count=len(cards),
    )

    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if not claim_reference(connection, user_id, request):
            return read_stored_payment(connection, user_id, request.reference)
        _redeem_cards(connection, cards, user_id, deposit.id)
        check_payment_allowed(connection, account, deposit)
        account_update = post_transaction(connection, account, deposit)
    return send_payment(account, account_update, [card.serial for card in cards])


def _verify_card_pins(user_id: UUID, request: DepositRequest) -> list[Card]:
    """Stop at the first wrong PIN, so that one request is one guess."""
    cards: list[Card] = []
    for card_index, card_pin in enumerate([request.card_pin, *request.additional_card_pins]):
        with _attach_card_index(card_index):
            card = verify_card_pin(user_id, card_pin)
            if card.id in {earlier_card.id for earlier_card in cards}:
                raise ApiError(ErrorCode.CARD_DUPLICATE, "This card is already in the deposit")
        cards.append(card)
    return cards


def _redeem_cards(
    connection: Connection, cards: list[Card], user_id: UUID, deposit_id: UUID
) -> None:
    # Check in the request's order, so that a refusal names the first unusable card.
    for card_index, card in enumerate(cards):
        with _attach_card_index(card_index):
            check_redeemable(card)
    # Lock rows in card ID order to prevent a deadlock with another deposit or a void.
    for card in sorted(cards, key=lambda card: card.id):
        with _attach_card_index(cards.index(card)):
            redeem_card(connection, card, user_id, deposit_id)


@contextmanager
def _attach_card_index(card_index: int) -> Iterator[None]:
    try:
        yield
    except ApiError as error:
        error.details["card_index"] = card_index
        raise
