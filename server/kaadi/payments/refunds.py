"""Returns the money of a failed payment to the payer's wallet."""

from sqlalchemy import Connection, select

from kaadi.accounts.locking import Account
from kaadi.clock import get_current_time
from kaadi.db.models.cards import ScratchCard
from kaadi.db.models.ledger import AccountKind, LedgerEvent
from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.ledger.journal import build_debit, post_entries
from kaadi.payment_types import PAYMENT_TYPES, FundingSource
from kaadi.transactions.counterparties import CardCounterparty
from kaadi.transactions.posting import (
    AccountUpdate,
    NewTransaction,
    build_wallet_entry,
    insert_transactions,
    reverse_transactions,
)
from kaadi.transactions.records import update_transaction
from kaadi.transactions.schemas import TransactionResponse
from kaadi.wallets.balances import remove_outflow


def refund_payment(
    connection: Connection, account: Account, payment: TransactionResponse
) -> tuple[TransactionResponse, AccountUpdate]:
    """Return the payment in its final status, and the update that credited the wallet."""
    if PAYMENT_TYPES[payment.type].funding_source is FundingSource.CARD:
        return _fail_deposit(connection, account, payment)
    [refund] = reverse_transactions(connection, [(account, payment)])
    return refund.transaction, refund


def _fail_deposit(
    connection: Connection, account: Account, deposit: TransactionResponse
) -> tuple[TransactionResponse, AccountUpdate]:
    card_fund = _build_card_fund(connection, deposit)
    entries = [
        build_debit(AccountKind.PROVIDER_PENDING, deposit.amount_kobo),
        build_wallet_entry(account, card_fund),
    ]
    balances = post_entries(connection, LedgerEvent.TRANSACTION_REVERSAL, entries, deposit.id)
    remove_outflow(connection, account.user_id, deposit.amount_kobo, deposit.created_at)
    [refund] = insert_transactions(connection, [(account, card_fund)], balances)
    failed_deposit = update_transaction(
        connection,
        deposit.id,
        status=TransactionStatus.FAILED,
        balance_after_kobo=refund.wallet.balance_kobo,
        linked_transaction_id=card_fund.id,
        completed_at=get_current_time(),
        version=deposit.version + 1,
    )
    return failed_deposit, refund


def _build_card_fund(connection: Connection, deposit: TransactionResponse) -> NewTransaction:
    card = connection.execute(
        select(ScratchCard.id, ScratchCard.serial)
        .join_from(Transaction, ScratchCard)
        .where(Transaction.id == deposit.id)
    ).one()
    return NewTransaction(
        type=TransactionType.CARD_FUND,
        direction=Direction.CREDIT,
        amount_kobo=deposit.amount_kobo,
        counterparty=CardCounterparty(serial=card.serial),
        card_id=card.id,
        card_count=deposit.card_count,
        linked_transaction_id=deposit.id,
    )
