"""Builds a payment from the wallet, and checks any payment against its payer's limits."""

from sqlalchemy import Connection

from kaadi.accounts.locking import Account
from kaadi.auth.transaction_pin import check_outflow_allowed
from kaadi.db.models.transactions import TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.payment_types import PAYMENT_TYPES, FundingSource
from kaadi.payments.schemas import WalletPaymentRequest
from kaadi.transactions.counterparties import Recipient
from kaadi.transactions.posting import NewTransaction
from kaadi.wallets import limits


def build_wallet_debit(
    request: WalletPaymentRequest, transaction_type: TransactionType, recipient: Recipient
) -> NewTransaction:
    return NewTransaction(
        reference=request.reference,
        type=transaction_type,
        direction=Direction.DEBIT,
        amount_kobo=request.amount_kobo,
        fee_kobo=PAYMENT_TYPES[transaction_type].calculate_fee(request.amount_kobo),
        counterparty=recipient,
    )


def check_payment_allowed(
    connection: Connection, account: Account, payment: NewTransaction
) -> None:
    """Check the locks, the limits and the balance of the locked `account`."""
    payment_type = PAYMENT_TYPES[payment.type]
    amount_kobo = payment.amount_kobo
    check_outflow_allowed(account)
    limits.check_amount_range(amount_kobo, payment_type.minimum_kobo, payment_type.maximum_kobo)
    limits.check_daily_limit(connection, account, amount_kobo)
    if payment_type.funding_source is FundingSource.WALLET:
        limits.check_balance(account, amount_kobo + payment.fee_kobo)
