"""Checks and stores the transaction PIN."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import NoReturn
from uuid import UUID

from sqlalchemy import Connection

from kaadi.accounts.freezing import check_not_frozen, set_wallet_status
from kaadi.accounts.locking import Account
from kaadi.accounts.records import update_user
from kaadi.auth.lockouts import check_not_locked
from kaadi.clock import get_current_time
from kaadi.db.models.wallets import WalletStatus
from kaadi.errors import ApiError, ErrorCode
from kaadi.hashing import HashPurpose, hash_secret, matches_hash
from kaadi.idempotency import commit_failure_count

FAILURES_PER_LOCK = 3
FAILURES_TO_FREEZE = 15
LOCK_DURATION = timedelta(minutes=30)


def check_outflow_allowed(account: Account) -> None:
    check_not_frozen(account)
    check_not_locked(account.pin_locked_until, ErrorCode.PIN_LOCKED)


def verify_transaction_pin(
    connection: Connection, account: Account, transaction_pin: str, reference: UUID
) -> None:
    """Raise unless the PIN is correct and the account is neither locked nor frozen.

    A wrong PIN commits the database transaction, so call this before any write other than
    claiming `reference`.
    """
    check_outflow_allowed(account)
    if not matches_hash(
        account.pin_hash, HashPurpose.TRANSACTION_PIN, transaction_pin, account.user_id
    ):
        _reject_pin(connection, account, reference)
    if account.pin_fail_count > 0:
        update_user(connection, account.user_id, pin_fail_count=0, pin_locked_until=None)


@contextmanager
def commit_pin_check_on_refusal(connection: Connection, reference: UUID) -> Iterator[None]:
    """Wrap the read-only checks after a correct PIN, so that a refusal still resets its count."""
    try:
        yield
    except ApiError:
        # A wrong card PIN has committed already.
        if connection.in_transaction():
            commit_failure_count(connection, reference)
        raise


def store_transaction_pin(connection: Connection, user_id: UUID, transaction_pin: str) -> None:
    pin_hash = hash_secret(HashPurpose.TRANSACTION_PIN, transaction_pin, user_id)
    update_user(connection, user_id, pin_hash=pin_hash, pin_fail_count=0, pin_locked_until=None)


def _reject_pin(connection: Connection, account: Account, reference: UUID) -> NoReturn:
    fail_count = account.pin_fail_count + 1
    failures_since_lock = fail_count % FAILURES_PER_LOCK
    locked_until = get_current_time() + LOCK_DURATION if failures_since_lock == 0 else None
    update_user(
        connection, account.user_id, pin_fail_count=fail_count, pin_locked_until=locked_until
    )
    if fail_count >= FAILURES_TO_FREEZE:
        set_wallet_status(connection, account, WalletStatus.FROZEN)
    commit_failure_count(connection, reference)

    if fail_count >= FAILURES_TO_FREEZE:
        raise ApiError(ErrorCode.WALLET_FROZEN, "Too many wrong PINs; contact support")
    check_not_locked(locked_until, ErrorCode.PIN_LOCKED)
    raise ApiError(
        ErrorCode.PIN_INVALID,
        "Wrong transaction PIN",
        attempts_remaining=FAILURES_PER_LOCK - failures_since_lock,
    )
