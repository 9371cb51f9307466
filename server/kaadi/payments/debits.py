"""The two ways to pay: from the wallet, or with a scratch card."""

from uuid import UUID

from sqlalchemy import Connection

from kaadi.accounts.locking import Account
from kaadi.auth.transaction_pin import (
    check_outflow_allowed,
)
from kaadi.cards.redemption import Card, check_redeemable, redeem_card
from kaadi.db.models.transactions import TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.payments.schemas import DepositRequest, TransferRequest, WalletPaymentRequest
from kaadi.payments.types import PAYMENT_TYPES
from kaadi.transactions.counterparties import Recipient
from kaadi.transactions.posting import NewTransaction, Posting, post_transaction
from kaadi.wallets import limits


def pay_from_wallet(
    connection: Connection,
    account: Account,
    request: WalletPaymentRequest,
    transaction_type: TransactionType,
    recipient: Recipient,
) -> Posting:
    debit = authorize_wallet_debit(connection, account, request, transaction_type, recipient)
    return post_transaction(connection, account, debit)


def authorize_wallet_debit(
    connection: Connection,
    account: Account,
    request: WalletPaymentRequest,
    transaction_type: TransactionType,
    recipient: Recipient,
    linked_transaction_id: UUID | None = None,
) -> NewTransaction:
    """Check the locks, the limits and the balance, and return the transaction to post."""
    check_outflow_allowed(account)
    payment_type = PAYMENT_TYPES[transaction_type]
    amount_kobo = request.amount_kobo
    fee_kobo = payment_type.calculate_fee(amount_kobo)
    limits.check_amount_range(amount_kobo, payment_type.minimum_kobo, payment_type.maximum_kobo)
    limits.check_daily_limit(connection, account, amount_kobo)
    limits.check_balance(account, amount_kobo + fee_kobo)

    return NewTransaction(
        reference=request.reference,
        type=transaction_type,
        direction=Direction.DEBIT,
        amount_kobo=amount_kobo,
        fee_kobo=fee_kobo,
        counterparty=recipient,
        narration=request.narration if isinstance(request, TransferRequest) else None,
        linked_transaction_id=linked_transaction_id,
    )


def pay_with_card(
    connection: Connection,
    account: Account,
    request: DepositRequest,
    card: Card,
    recipient: Recipient,
) -> Posting:
    check_outflow_allowed(account)
    check_redeemable(card)
    limits.check_daily_limit(connection, account, card.value_kobo)

    deposit = NewTransaction(
        reference=request.reference,
        type=TransactionType.CARD_DEPOSIT,
        direction=Direction.DEBIT,
        amount_kobo=card.value_kobo,
        counterparty=recipient,
        narration=request.narration,
        card_id=card.id,
    )
    redeem_card(connection, card, account.user_id, deposit.id)
    return post_transaction(connection, account, deposit)
