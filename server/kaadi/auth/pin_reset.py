"""Replaces a forgotten PIN with a code that the operator issues after verifying the user."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Connection, and_, delete, insert, select, update

from kaadi.accounts.locking import Account, lock_account
from kaadi.accounts.records import update_user, update_wallet
from kaadi.accounts.schemas import PinResetRequest
from kaadi.auth.random_digits import generate_digits
from kaadi.auth.transaction_pin import check_new_pin, store_transaction_pin
from kaadi.clock import get_current_time
from kaadi.db.models.users import PinResetCode
from kaadi.errors import ApiError, ErrorCode
from kaadi.hashing import HashPurpose, hash_secret, matches_hash
from kaadi.idempotency import claim_reference, is_replay
from kaadi.runtime import begin_transaction

RESET_CODE_LENGTH = 6
RESET_CODE_LIFETIME = timedelta(minutes=15)
MAX_RESET_ATTEMPTS = 5
INVALID_CODE_MESSAGE = "resetCode is wrong, expired or already used"


def issue_pin_reset_code(connection: Connection, user_id: UUID) -> str:
    """Return a new reset code, which replaces any earlier one."""
    reset_code = generate_digits(RESET_CODE_LENGTH)
    _delete_reset_code(connection, user_id)
    connection.execute(
        insert(PinResetCode).values(
            user_id=user_id,
            code_hash=hash_secret(HashPurpose.PIN_RESET_CODE, reset_code, user_id),
            attempts_remaining=MAX_RESET_ATTEMPTS,
            expires_at=get_current_time() + RESET_CODE_LIFETIME,
        )
    )
    return reset_code


def verify_reset_code(user_id: UUID, reset_code: str) -> None:
    """Raise unless `reset_code` is valid. The code stays usable."""
    with begin_transaction() as connection:
        lock_account(connection, user_id)
        refusal = _check_reset_code(connection, user_id, reset_code)
    if refusal is not None:
        raise refusal


def reset_transaction_pin(user_id: UUID, request: PinResetRequest) -> None:
    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if is_replay(connection, user_id, request):
            return
        refusal = _check_reset_code(connection, user_id, request.reset_code)
        if refusal is None:
            claim_reference(connection, user_id, request)
            apply_pin_reset(connection, account, request.new_pin)
    if refusal is not None:
        raise refusal


def check_sign_in_reset_code(
    connection: Connection, user_id: UUID, reset_code: str
) -> ApiError | None:
    """Count a wrong code from a caller who may hold only the SMS code, and return its refusal.

    These failures have their own count, so they cannot cancel the code for the owner's session.
    The refusal omits that count, which would reveal that a code is pending.
    """
    is_usable = _match_usable_code(user_id) & (PinResetCode.sign_in_fail_count < MAX_RESET_ATTEMPTS)
    if _is_correct_code(connection, is_usable, user_id, reset_code):
        return None
    fail_count = PinResetCode.sign_in_fail_count + 1
    connection.execute(update(PinResetCode).where(is_usable).values(sign_in_fail_count=fail_count))
    return ApiError(ErrorCode.RESET_CODE_INVALID, INVALID_CODE_MESSAGE)


def apply_pin_reset(connection: Connection, account: Account, new_pin: str) -> None:
    """Consume the checked reset code, store `new_pin` and start the cap on outflow and sales."""
    check_new_pin(account, new_pin)
    _delete_reset_code(connection, account.user_id)
    store_transaction_pin(connection, account.user_id, new_pin)
    update_user(
        connection, account.user_id, pin_reset_at=get_current_time(), sign_in_pin_fail_count=0
    )
    # The cap lowers the wallet's remaining limit, so clients must see a new version.
    update_wallet(connection, account.wallet_id)


def _check_reset_code(connection: Connection, user_id: UUID, reset_code: str) -> ApiError | None:
    """Count a wrong code against the locked account, and return its refusal."""
    is_usable = _match_usable_code(user_id)
    if _is_correct_code(connection, is_usable, user_id, reset_code):
        return None
    attempts_remaining = connection.scalar(
        update(PinResetCode)
        .where(is_usable)
        .values(attempts_remaining=PinResetCode.attempts_remaining - 1)
        .returning(PinResetCode.attempts_remaining)
    )
    return ApiError(
        ErrorCode.RESET_CODE_INVALID,
        INVALID_CODE_MESSAGE,
        attempts_remaining=attempts_remaining or 0,
    )


def _match_usable_code(user_id: UUID) -> ColumnElement[bool]:
    return and_(
        PinResetCode.user_id == user_id,
        PinResetCode.attempts_remaining > 0,
        PinResetCode.expires_at > get_current_time(),
    )


def _is_correct_code(
    connection: Connection, is_usable: ColumnElement[bool], user_id: UUID, reset_code: str
) -> bool:
    code_hash = connection.scalar(select(PinResetCode.code_hash).where(is_usable))
    return matches_hash(code_hash, HashPurpose.PIN_RESET_CODE, reset_code, user_id)


def _delete_reset_code(connection: Connection, user_id: UUID) -> None:
    connection.execute(delete(PinResetCode).where(PinResetCode.user_id == user_id))
