"""Funds a wallet with a scratch card."""

from uuid import UUID

from sqlalchemy import Connection

from kaadi.accounts.locking import Account, lock_account
from kaadi.auth.transaction_pin import commit_pin_check_on_refusal, verify_transaction_pin
from kaadi.cards.redemption import Card, redeem_card, verify_card_pin, verify_partial_card_pin
from kaadi.db.models.transactions import TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.idempotency import claim_reference
from kaadi.payments.schemas import CardRecoveryRequest, RedeemRequest
from kaadi.runtime import begin_transaction
from kaadi.transactions.counterparties import CardCounterparty
from kaadi.transactions.posting import NewTransaction, Posting, emit_posting, post_transaction
from kaadi.transactions.records import read_transaction_by_reference
from kaadi.transactions.schemas import TransactionResponse


def fund_wallet(user_id: UUID, request: RedeemRequest | CardRecoveryRequest) -> TransactionResponse:
    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if not claim_reference(connection, user_id, request):
            return read_transaction_by_reference(connection, request.reference)
        verify_transaction_pin(connection, account, request.transaction_pin, request.reference)
        with commit_pin_check_on_refusal(connection, request.reference):
            card = _verify_card(connection, account, request)
        posting = redeem_into_wallet(connection, account, card, request.reference)
    emit_posting(posting)
    return posting.transaction


def redeem_into_wallet(
    connection: Connection, account: Account, card: Card, reference: UUID
) -> Posting:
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


def _verify_card(
    connection: Connection, account: Account, request: RedeemRequest | CardRecoveryRequest
) -> Card:
    if isinstance(request, RedeemRequest):
        return verify_card_pin(connection, account, request.card_pin, request.reference)
    return verify_partial_card_pin(
        connection, account, request.serial, request.partial_card_pin, request.reference
    )
