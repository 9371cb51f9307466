"""Reads and locks accounts. Every change to a user or their wallet starts by locking both."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Connection, bindparam, or_, select

from kaadi.db.models.users import Role, User
from kaadi.db.models.wallets import Wallet, WalletStatus


@dataclass(frozen=True)
class Account:
    """The values of the user and wallet rows at the time that they were read."""

    user_id: UUID
    auth_id: UUID
    phone: str | None
    full_name: str | None
    role: Role
    super_agent_id: UUID | None
    pin_hash: bytes | None
    pin_fail_count: int
    pin_locked_until: datetime | None
    card_entry_locked_until: datetime | None
    pin_reset_at: datetime | None
    wallet_id: UUID
    wallet_status: WalletStatus
    balance_kobo: int
    outflow_kobo: int
    outflow_date: date


_SELECT_ACCOUNTS = select(
    User.id.label("user_id"),
    User.auth_id,
    User.phone,
    User.full_name,
    User.role,
    User.super_agent_id,
    User.pin_hash,
    User.pin_fail_count,
    User.pin_locked_until,
    User.card_entry_locked_until,
    User.pin_reset_at,
    Wallet.id.label("wallet_id"),
    Wallet.status.label("wallet_status"),
    Wallet.balance_kobo,
    Wallet.outflow_kobo,
    Wallet.outflow_date,
).join_from(User, Wallet)
# Rows are locked in wallet ID order to prevent deadlocks. FOR NO KEY UPDATE lets other
# transactions insert rows that reference a locked user.
_LOCK_ACCOUNTS = _SELECT_ACCOUNTS.order_by(Wallet.id).with_for_update(key_share=True)
_LOCK_BY_ID = _LOCK_ACCOUNTS.where(User.id == bindparam("user_id"))
_LOCK_BY_IDS = _LOCK_ACCOUNTS.where(User.id.in_(bindparam("user_ids")))
_LOCK_BY_ID_OR_PHONE = _LOCK_ACCOUNTS.where(
    or_(User.id == bindparam("user_id"), User.phone == bindparam("phone"))
)


def read_account(connection: Connection, user_id: UUID) -> Account:
    """Read an account without locking it."""
    return Account(**connection.execute(_SELECT_ACCOUNTS.where(User.id == user_id)).one()._asdict())


def find_account_by_phone(connection: Connection, phone: str) -> Account | None:
    """Read an account without locking it."""
    row = connection.execute(_SELECT_ACCOUNTS.where(User.phone == phone)).first()
    return Account(**row._asdict()) if row else None


def lock_accounts(connection: Connection, user_ids: list[UUID]) -> dict[UUID, Account]:
    """Lock the accounts that exist among `user_ids`, and return them by user ID."""
    rows = connection.execute(_LOCK_BY_IDS, {"user_ids": user_ids})
    return {row.user_id: Account(**row._asdict()) for row in rows}


def lock_account(connection: Connection, user_id: UUID) -> Account:
    return Account(**connection.execute(_LOCK_BY_ID, {"user_id": user_id}).one()._asdict())


def lock_account_of_phone(connection: Connection, phone: str) -> Account | None:
    row = connection.execute(_LOCK_ACCOUNTS.where(User.phone == phone)).first()
    return Account(**row._asdict()) if row else None


def lock_transfer_accounts(
    connection: Connection, sender_id: UUID, recipient_phone: str
) -> tuple[Account, Account | None]:
    """Lock and return the sender, and the owner of `recipient_phone` if there is one."""
    parameters = {"user_id": sender_id, "phone": recipient_phone}
    rows = connection.execute(_LOCK_BY_ID_OR_PHONE, parameters).all()
    accounts = [Account(**row._asdict()) for row in rows]
    sender = next(account for account in accounts if account.user_id == sender_id)
    recipient = next((account for account in accounts if account.phone == recipient_phone), None)
    return sender, recipient


def wait_for_account_writes(connection: Connection, user_id: UUID) -> None:
    """Block until any database transaction that holds the account's lock has ended."""
    connection.execute(
        select(Wallet.id).where(Wallet.user_id == user_id).with_for_update(read=True)
    )
