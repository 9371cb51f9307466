"""Finds accounts by phone number, which is how the operator names them."""

from sqlalchemy import Connection

from kaadi.accounts.locking import Account, find_account_by_phone, lock_accounts
from kaadi.backoffice.errors import CommandError


def require_account(connection: Connection, phone: str) -> Account:
    """Read an account without locking it."""
    account = find_account_by_phone(connection, phone)
    if account is None:
        raise CommandError(f"No account has the phone number {phone}")
    return account


def lock_accounts_by_phone(connection: Connection, phones: list[str]) -> list[Account]:
    """Lock the accounts in one statement, and return them in the order of `phones`."""
    user_ids = [require_account(connection, phone).user_id for phone in phones]
    accounts_by_id = lock_accounts(connection, user_ids)
    accounts = [accounts_by_id[user_id] for user_id in user_ids]
    if [account.phone for account in accounts] != phones:
        raise CommandError("Another command changed the phone number; run this command again")
    return accounts


def lock_account_by_phone(connection: Connection, phone: str) -> Account:
    return lock_accounts_by_phone(connection, [phone])[0]


def check_profile_complete(account: Account) -> None:
    if account.full_name is None:
        raise CommandError(
            f"Account {account.phone} has no name or PIN; the user must finish signing up first"
        )
