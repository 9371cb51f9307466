"""The two ways to pay: from the wallet, or with a scratch card."""

from uuid import UUID

from sqlalchemy import Connection

from kaadi.accounts.locking import Account
from kaadi.auth.transaction_pin import (
    check_outflow_allowed,
    commit_pin_check_on_refusal,
    verify_transaction_pin,
)
from kaadi.cards.redemption import redeem_card, verify_card_pin
from kaadi.db.models.transactions import TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.payments.schemas import DepositRequest, TransferRequest, WalletPaymentRequest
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
    """Check the PIN, the limits and the balance, and return the transaction to post."""
    verify_transaction_pin(connection, account, request.transaction_pin, request.reference)
    amount_kobo = request.amount_kobo
    fee_kobo = limits.calculate_fee(transaction_type, amount_kobo)
    minimum_kobo = limits.MINIMUM_KOBO_BY_TYPE.get(transaction_type)
    with commit_pin_check_on_refusal(connection, request.reference):
        limits.check_amount_range(amount_kobo, minimum_kobo, limits.MAX_PAYMENT_KOBO)
        limits.check_daily_limit(account, amount_kobo)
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
    connection: Connection, account: Account, request: DepositRequest, recipient: Recipient
) -> Posting:
    check_outflow_allowed(account)
    card = verify_card_pin(connection, account, request.card_pin, request.reference)
    limits.check_daily_limit(account, card.value_kobo)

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
