"""Freezes, renumbers, closes and reopens accounts. An `account` argument must be locked."""

from uuid import UUID

from sqlalchemy import Connection, func, select
from sqlalchemy.exc import IntegrityError

from kaadi.accounts.freezing import set_wallet_status
from kaadi.accounts.locking import Account, lock_accounts
from kaadi.accounts.records import update_user
from kaadi.auth.sessions import rotate_auth_id
from kaadi.backoffice.errors import CommandError
from kaadi.backoffice.roles import check_no_stock_or_agents
from kaadi.clock import get_current_time, to_lagos_date
from kaadi.db.models.transactions import Transaction, TransactionStatus
from kaadi.db.models.users import Role
from kaadi.db.models.wallets import WalletStatus
from kaadi.money import format_naira
from kaadi.payments.late_reversals import REVERSAL_WINDOW
from kaadi.payments.types import EXTERNAL_TYPES


def freeze_account(connection: Connection, account: Account) -> None:
    set_wallet_status(connection, account, WalletStatus.FROZEN)
    rotate_auth_id(connection, account.user_id)


def unfreeze_account(connection: Connection, account: Account) -> None:
    if account.wallet_status is not WalletStatus.FROZEN:
        raise CommandError(f"Account {account.phone} is not frozen")
    set_wallet_status(connection, account, WalletStatus.ACTIVE)
    # Otherwise the next wrong PIN would freeze the wallet again.
    update_user(connection, account.user_id, pin_fail_count=0, pin_locked_until=None)


def change_phone(connection: Connection, account: Account, new_phone: str) -> None:
    if new_phone == account.phone:
        raise CommandError(f"The account already has the phone number {new_phone}")
    _assign_phone(connection, account, new_phone)
    rotate_auth_id(connection, account.user_id)


def close_account(connection: Connection, account: Account) -> None:
    """Release the phone number. The user, wallet, transactions and ledger entries remain."""
    if account.balance_kobo > 0:
        raise CommandError(
            f"Account {account.phone} has a balance of {format_naira(account.balance_kobo)}"
        )
    check_no_stock_or_agents(connection, account)
    if unresolved_count := count_unresolved(connection, account):
        raise CommandError(f"Account {account.phone} has {unresolved_count} unresolved payment(s)")
    _check_no_reversible_payment(connection, account)
    # Freezing also refuses a request that was authenticated before this transaction commits.
    freeze_account(connection, account)
    update_user(
        connection,
        account.user_id,
        phone=None,
        closed_at=get_current_time(),
        role=Role.CUSTOMER,
        super_agent_id=None,
    )


def reopen_account(connection: Connection, user_id: UUID, phone: str) -> Account:
    """Give a closed account a phone number. Its wallet stays frozen."""
    account = lock_accounts(connection, [user_id]).get(user_id)
    if account is None or account.phone is not None:
        raise CommandError(f"No closed account has the user ID {user_id}")
    _assign_phone(connection, account, phone)
    return account


def count_unresolved(connection: Connection, account: Account) -> int:
    return connection.execute(
        select(func.count()).where(
            Transaction.user_id == account.user_id, Transaction.is_unresolved
        )
    ).scalar_one()


def _assign_phone(connection: Connection, account: Account, phone: str) -> None:
    try:
        update_user(connection, account.user_id, phone=phone, closed_at=None)
    except IntegrityError as error:
        raise CommandError(
            f"Another account has the phone number {phone}; closing it releases the number"
        ) from error


def _check_no_reversible_payment(connection: Connection, account: Account) -> None:
    """A refund after REVERSAL_WINDOW credits the closed wallet, and requires `reopen_account`."""
    last_completed_at = connection.scalar(
        select(func.max(Transaction.completed_at)).where(
            Transaction.user_id == account.user_id,
            Transaction.type.in_(EXTERNAL_TYPES),
            Transaction.status == TransactionStatus.SUCCESSFUL,
        )
    )
    if last_completed_at is not None and get_current_time() < last_completed_at + REVERSAL_WINDOW:
        raise CommandError(
            f"Account {account.phone} has a recent payment that the provider can still reverse; "
            f"close it after {to_lagos_date(last_completed_at + REVERSAL_WINDOW)}"
        )
