"""Funds a wallet with a scratch card."""

from uuid import UUID

from sqlalchemy import Connection

from kaadi.accounts.locking import Account, lock_account
from kaadi.auth.request_queue import queue_expensive_request
from kaadi.auth.transaction_pin import check_outflow_allowed, verify_transaction_pin
from kaadi.cards.recovery import verify_partial_card_pin
from kaadi.cards.redemption import Card, redeem_card, verify_card_pin
from kaadi.db.models.transactions import TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.idempotency import claim_reference
from kaadi.payments.pipeline import find_stored_payment, read_stored_payment
from kaadi.payments.schemas import CardRecoveryRequest, PaymentResponse, RedeemRequest
from kaadi.runtime import begin_transaction
from kaadi.transactions.counterparties import CardCounterparty
from kaadi.transactions.posting import (
    AccountUpdate,
    NewTransaction,
    emit_account_update,
    post_transaction,
)


def fund_wallet(user_id: UUID, request: RedeemRequest | CardRecoveryRequest) -> PaymentResponse:
    if stored_payment := find_stored_payment(user_id, request):
        return stored_payment
    card = _verify_pins(user_id, request)

    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if not claim_reference(connection, user_id, request):
            return read_stored_payment(connection, user_id, request.reference)
        check_outflow_allowed(account)
        account_update = redeem_into_wallet(connection, account, card, request.reference)
    emit_account_update(account_update)
    return PaymentResponse.from_transaction(account_update.transaction, account_update.wallet)


def redeem_into_wallet(
    connection: Connection, account: Account, card: Card, reference: UUID
) -> AccountUpdate:
    credit = NewTransaction(
        reference=reference,
        type=TransactionType.CARD_FUND,
        direction=Direction.CREDIT,
        amount_kobo=card.value_kobo,
        counterparty=CardCounterparty(serial=card.serial),
        card_id=card.id,
    )
    redeem_card(connection, card, account.user_id, credit.id)
    return post_transaction(connection, account, credit)


def _verify_pins(user_id: UUID, request: RedeemRequest | CardRecoveryRequest) -> Card:
    if isinstance(request, RedeemRequest):
        verify_transaction_pin(user_id, request.transaction_pin, request.reference)
        return verify_card_pin(user_id, request.card_pin)
    with queue_expensive_request():
        verify_transaction_pin(user_id, request.transaction_pin, request.reference)
        return verify_partial_card_pin(user_id, request.serial, request.partial_card_pin)
