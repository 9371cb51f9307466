"""Gives an open or closed account a phone number. An `account` argument must be locked."""

from uuid import UUID

from sqlalchemy import Connection
from sqlalchemy.exc import IntegrityError

from kaadi.accounts.locking import Account, lock_accounts
from kaadi.accounts.records import update_user
from kaadi.auth.sessions import rotate_auth_id
from kaadi.backoffice.errors import CommandError


def change_phone(connection: Connection, account: Account, new_phone: str) -> None:
    if new_phone == account.phone:
        raise CommandError(f"The account already has the phone number {new_phone}")
    _assign_phone(connection, account, new_phone)
    rotate_auth_id(connection, account.user_id)


def reopen_account(connection: Connection, user_id: UUID, phone: str) -> Account:
    """Give a closed account a phone number. Its wallet stays frozen."""
    account = lock_accounts(connection, [user_id]).get(user_id)
    if account is None or account.phone is not None:
        raise CommandError(f"No closed account has the user ID {user_id}")
    _assign_phone(connection, account, phone)
    return account


def _assign_phone(connection: Connection, account: Account, phone: str) -> None:
    try:
        update_user(connection, account.user_id, phone=phone, closed_at=None, device_key_hash=None)
    except IntegrityError as error:
        raise CommandError(
            f"Another account has the phone number {phone}; closing it releases the number"
        ) from error
