"""Returns the money of a failed payment to the payer's wallet."""

from sqlalchemy import Connection, select

from kaadi.accounts.locking import Account
from kaadi.clock import get_current_time, to_lagos_date
from kaadi.db.models.cards import ScratchCard
from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.transactions.counterparties import CardCounterparty
from kaadi.transactions.posting import NewTransaction, Posting, post_transaction
from kaadi.transactions.records import update_transaction
from kaadi.transactions.schemas import TransactionResponse
from kaadi.wallets.ledger import WalletChange, change_wallet
from kaadi.wallets.schemas import WalletResponse


def refund_payment(
    connection: Connection, account: Account, payment: TransactionResponse
) -> tuple[TransactionResponse, Posting]:
    """Return the payment in its final status, and the posting that credited the wallet."""
    if payment.type is TransactionType.CARD_DEPOSIT:
        return _fail_deposit(connection, account, payment)
    return _reverse_wallet_payment(connection, account, payment)


def _reverse_wallet_payment(
    connection: Connection, account: Account, payment: TransactionResponse
) -> tuple[TransactionResponse, Posting]:
    wallet = _undo_debit(connection, account, payment, payment.amount_kobo + payment.fee_kobo)
    reversed_payment = update_transaction(
        connection,
        payment.id,
        status=TransactionStatus.REVERSED,
        balance_after_kobo=wallet.balance_kobo,
        completed_at=get_current_time(),
        version=payment.version + 1,
    )
    return reversed_payment, Posting(account.auth_id, reversed_payment, wallet)


def _fail_deposit(
    connection: Connection, account: Account, deposit: TransactionResponse
) -> tuple[TransactionResponse, Posting]:
    card = connection.execute(
        select(ScratchCard.id, ScratchCard.serial)
        .join_from(Transaction, ScratchCard)
        .where(Transaction.id == deposit.id)
    ).one()
    _undo_debit(connection, account, deposit, credit_kobo=0)
    card_fund = NewTransaction(
        type=TransactionType.CARD_FUND,
        direction=Direction.CREDIT,
        amount_kobo=deposit.amount_kobo,
        counterparty=CardCounterparty(serial=card.serial),
        card_id=card.id,
        linked_transaction_id=deposit.id,
    )
    refund = post_transaction(connection, account, card_fund)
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


def _undo_debit(
    connection: Connection, account: Account, payment: TransactionResponse, credit_kobo: int
) -> WalletResponse:
    """Credit `credit_kobo`, and remove the payment from the daily outflow if it was made today."""
    now = get_current_time()
    today = max(to_lagos_date(now), account.outflow_date)
    was_made_today = to_lagos_date(payment.created_at) == today
    change = WalletChange(
        wallet_id=account.wallet_id,
        transaction_id=payment.id,
        direction=Direction.CREDIT,
        balance_change_kobo=credit_kobo,
        outflow_change_kobo=-payment.amount_kobo if was_made_today else 0,
        change_time=now,
        change_date=today,
    )
    return change_wallet(connection, change)
