"""Checks and stores the transaction PIN."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Connection

from kaadi.accounts.freezing import check_not_frozen, set_wallet_status
from kaadi.accounts.locking import Account, lock_account
from kaadi.accounts.records import update_user
from kaadi.auth.lockouts import build_lock_error, check_not_locked
from kaadi.clock import get_current_time
from kaadi.db.models.wallets import WalletStatus
from kaadi.errors import ApiError, ErrorCode
from kaadi.hashing import HashPurpose, hash_secret, matches_hash
from kaadi.idempotency import is_reference_claimed
from kaadi.runtime import begin_transaction

FAILURES_PER_LOCK = 3
FAILURES_TO_FREEZE = 15
LOCK_DURATION = timedelta(minutes=30)
ASCENDING_DIGITS = "01234567890"


class PinFreezeError(ApiError):
    """The refusal of the wrong PIN that froze `account`."""

    def __init__(self, account: Account) -> None:
        super().__init__(ErrorCode.WALLET_FROZEN, "Too many wrong PINs; contact support")
        self.account = account


def verify_transaction_pin(user_id: UUID, transaction_pin: str, reference: UUID | None) -> None:
    """Raise unless the PIN is correct and the account is neither locked nor frozen.

    The attempt is counted in a database transaction of its own, so call this before beginning the
    write. The write then locks the account, claims `reference` and calls `check_outflow_allowed`.
    A `reference` that is already claimed needs no PIN, because its write cannot run again.
    """
    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if is_pin_accepted(account, transaction_pin):
            return
        if reference is not None and is_reference_claimed(connection, reference):
            return
        refusal = _check_pin(connection, account, transaction_pin)
    if refusal is not None:
        raise refusal


def is_pin_accepted(account: Account, transaction_pin: str) -> bool:
    """Return whether `verify_transaction_pin` would pass without changing the failure count.

    The caller must hold the lock of `account`, so that concurrent guesses are counted in turn.
    """
    return (
        account.wallet_status is WalletStatus.ACTIVE
        and account.pin_fail_count == 0
        and account.pin_locked_until is None
        and is_current_pin(account, transaction_pin)
    )


def check_outflow_allowed(account: Account) -> None:
    check_not_frozen(account)
    check_not_locked(account.pin_locked_until, ErrorCode.PIN_LOCKED)


def is_current_pin(account: Account, transaction_pin: str) -> bool:
    return matches_hash(
        account.pin_hash, HashPurpose.TRANSACTION_PIN, transaction_pin, account.user_id
    )


def check_new_pin(account: Account, new_pin: str) -> None:
    """Call only for a verified user, because PIN_UNCHANGED reveals the current PIN."""
    is_run = new_pin in ASCENDING_DIGITS or new_pin in ASCENDING_DIGITS[::-1]
    if is_run or len(set(new_pin)) == 1:
        message = "A new PIN must not be one repeated digit or a run such as 1234"
        raise ApiError(ErrorCode.PIN_TOO_SIMPLE, message)
    if is_current_pin(account, new_pin):
        raise ApiError(ErrorCode.PIN_UNCHANGED, "newPin must differ from the current PIN")


def store_transaction_pin(connection: Connection, user_id: UUID, transaction_pin: str) -> None:
    pin_hash = hash_secret(HashPurpose.TRANSACTION_PIN, transaction_pin, user_id)
    update_user(connection, user_id, pin_hash=pin_hash, pin_fail_count=0, pin_locked_until=None)


def _check_pin(connection: Connection, account: Account, transaction_pin: str) -> ApiError | None:
    """Update the failure count, and return the refusal of a wrong PIN."""
    check_outflow_allowed(account)
    if not is_current_pin(account, transaction_pin):
        return _count_wrong_pin(connection, account)
    update_user(connection, account.user_id, pin_fail_count=0, pin_locked_until=None)
    return None


def _count_wrong_pin(connection: Connection, account: Account) -> ApiError:
    fail_count = account.pin_fail_count + 1
    failures_since_lock = fail_count % FAILURES_PER_LOCK
    locked_until = get_current_time() + LOCK_DURATION if failures_since_lock == 0 else None
    update_user(
        connection, account.user_id, pin_fail_count=fail_count, pin_locked_until=locked_until
    )
    if fail_count >= FAILURES_TO_FREEZE:
        set_wallet_status(connection, account, WalletStatus.FROZEN)
        return PinFreezeError(account)
    if locked_until is not None:
        return build_lock_error(ErrorCode.PIN_LOCKED, locked_until)
    return ApiError(
        ErrorCode.PIN_INVALID,
        "Wrong transaction PIN",
        attempts_remaining=FAILURES_PER_LOCK - failures_since_lock,
        attempts_until_freeze=FAILURES_TO_FREEZE - fail_count,
    )
