"""Reads and changes stored state without the API."""

from sqlalchemy import select, text

from kaadi.accounts.freezing import set_wallet_status
from kaadi.accounts.locking import lock_account
from kaadi.accounts.records import update_user
from kaadi.db.models.alerts import OperatorAlert
from kaadi.db.models.base import Base
from kaadi.db.models.ledger import AccountKind, LedgerEntry
from kaadi.db.models.transactions import Transaction
from kaadi.db.models.users import User
from kaadi.db.models.wallets import Wallet, WalletStatus
from kaadi.ledger.accounts import read_account_balance
from kaadi.runtime import begin_transaction, open_connection

APPEND_ONLY_TABLE_NAMES = ("ledger_entries", "ledger_postings")


def fetch_rows(statement):
    with open_connection() as connection:
        return connection.execute(statement).all()


def execute_statement(statement):
    with begin_transaction() as connection:
        connection.execute(statement)


def set_user_columns(user, **column_values):
    with begin_transaction() as connection:
        update_user(connection, user.id, **column_values)


def get_user_row(user):
    return fetch_rows(select(User).where(User.id == user.id))[0]


def get_balance_kobo(user):
    return fetch_rows(select(Wallet).where(Wallet.user_id == user.id))[0].balance_kobo


def get_transaction(transaction_id):
    return fetch_rows(select(Transaction).where(Transaction.id == transaction_id))[0]


def list_transactions(user):
    """Return the user's transactions, oldest first."""
    statement = select(Transaction).where(Transaction.user_id == user.id)
    return fetch_rows(statement.order_by(Transaction.sequence_number))


def list_ledger_entries(transaction_id):
    """Return the (direction, amount_kobo) of each wallet entry, the debit first."""
    return fetch_rows(
        select(LedgerEntry.direction, LedgerEntry.amount_kobo)
        .where(LedgerEntry.transaction_id == transaction_id)
        .order_by(LedgerEntry.direction)
    )


def get_account_balances():
    """Return the nonzero balances of the ledger by kind of account, in kobo."""
    with open_connection() as connection:
        balances = {kind.value: read_account_balance(connection, kind) for kind in AccountKind}
    return {kind: balance_kobo for kind, balance_kobo in balances.items() if balance_kobo}


def list_alert_causes():
    return [alert.cause for alert in fetch_rows(select(OperatorAlert))]


def freeze_wallet(user):
    with begin_transaction() as connection:
        set_wallet_status(connection, lock_account(connection, user.id), WalletStatus.FROZEN)


def delete_all_rows():
    statements = [
        *(f"ALTER TABLE {name} DISABLE TRIGGER USER" for name in APPEND_ONLY_TABLE_NAMES),
        *(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)),
        *(f"ALTER TABLE {name} ENABLE TRIGGER USER" for name in APPEND_ONLY_TABLE_NAMES),
    ]
    execute_statement(text("; ".join(statements)))
