"""Records the operator's own money, and corrects wallets."""

from sqlalchemy import Connection

from kaadi.accounts.locking import Account, lock_accounts
from kaadi.backoffice.account_lookup import check_profile_complete
from kaadi.backoffice.errors import CommandError
from kaadi.backoffice.transaction_lookup import TransactionKey, require_transaction
from kaadi.db.models.ledger import AccountKind, LedgerEvent
from kaadi.db.models.transactions import TransactionStatus, TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.ledger.journal import build_credit, build_debit, post_entries
from kaadi.money import format_naira
from kaadi.transactions.posting import AccountUpdate, post_adjustment, reverse_transactions
from kaadi.transactions.records import read_transaction_by_reference
from kaadi.transactions.schemas import TransactionResponse

CASH_ACCOUNTS = (AccountKind.OPERATOR_BANK, AccountKind.PROVIDER_FLOAT)
_CREDITED_ACCOUNT_BY_EVENT = {
    LedgerEvent.CAPITAL: AccountKind.EQUITY,
    LedgerEvent.PROVIDER_FUNDING: AccountKind.OPERATOR_BANK,
    LedgerEvent.CORRECTION: AccountKind.ADJUSTMENTS,
}


def post_cash_change(
    connection: Connection, event: LedgerEvent, account: AccountKind, change_kobo: int, reason: str
) -> None:
    """Add the signed `change_kobo` to `account`, which is one of CASH_ACCOUNTS."""
    if change_kobo == 0:
        raise CommandError("The amount must be above 0")
    entries = [
        build_debit(account, change_kobo),
        build_credit(_CREDITED_ACCOUNT_BY_EVENT[event], change_kobo),
    ]
    post_entries(connection, event, entries, memo=reason)


def adjust_wallet(
    connection: Connection, account: Account, change_kobo: int, reason: str
) -> AccountUpdate:
    """Add the signed `change_kobo` to the wallet of the locked `account`, even if it is frozen."""
    check_profile_complete(account)
    _check_balance(account, -change_kobo)
    return post_adjustment(connection, account, change_kobo, reason)


def reverse_wallet_transfer(
    connection: Connection, key: TransactionKey
) -> list[tuple[Account, AccountUpdate]]:
    """Reverse the transfer of which `key` is either side. Return the sender's side first."""
    (sender, debit), (recipient, credit) = sides = _lock_transfer(connection, key)
    if debit.status is TransactionStatus.REVERSED:
        raise CommandError("The transfer is already reversed")
    if sender.phone is None:
        raise CommandError(f"The sender's account {sender.user_id} is closed; reopen it first")
    _check_balance(recipient, credit.amount_kobo)
    sender_update, recipient_update = reverse_transactions(connection, sides)
    return [(sender, sender_update), (recipient, recipient_update)]


def _lock_transfer(
    connection: Connection, key: TransactionKey
) -> list[tuple[Account, TransactionResponse]]:
    side = require_transaction(connection, key)
    if side["type"] is not TransactionType.TRANSFER_WALLET:
        raise CommandError(f"Only a wallet transfer can be reversed, got the type {side['type']}")
    other_side = require_transaction(connection, side["linked_transaction_id"])
    rows = [side, other_side] if side["direction"] is Direction.DEBIT else [other_side, side]
    accounts_by_id = lock_accounts(connection, [row["user_id"] for row in rows])
    # Read again, because the status may have changed before the lock was acquired.
    return [
        (
            accounts_by_id[row["user_id"]],
            read_transaction_by_reference(connection, row["reference"]),
        )
        for row in rows
    ]


def _check_balance(account: Account, debit_kobo: int) -> None:
    if debit_kobo > account.balance_kobo:
        raise CommandError(
            f"The balance of {account.phone or account.user_id} is "
            f"{format_naira(account.balance_kobo)}, so subtracting {format_naira(debit_kobo)} "
            "would make it negative"
        )
