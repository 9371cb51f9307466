"""Payments from the wallet."""

from uuid import UUID

from sqlalchemy import Connection

from kaadi.accounts.locking import Account
from kaadi.auth.transaction_pin import check_outflow_allowed
from kaadi.db.models.transactions import TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.payments.deposits import check_free_resend
from kaadi.payments.schemas import TransferRequest, WalletPaymentRequest
from kaadi.payments.types import PAYMENT_TYPES
from kaadi.transactions.counterparties import Recipient
from kaadi.transactions.posting import AccountUpdate, NewTransaction, post_transaction
from kaadi.wallets import limits


def pay_from_wallet(
    connection: Connection,
    account: Account,
    request: WalletPaymentRequest,
    transaction_type: TransactionType,
    recipient: Recipient,
) -> AccountUpdate:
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
    if isinstance(request, TransferRequest) and request.failed_deposit_id is not None:
        check_free_resend(connection, account, request.failed_deposit_id, amount_kobo)
        fee_kobo, linked_transaction_id = 0, request.failed_deposit_id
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
