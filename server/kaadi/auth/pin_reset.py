"""Replaces a forgotten PIN with a code that the operator issues after verifying the user."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Connection, delete, insert, update

from kaadi.accounts.locking import lock_account
from kaadi.accounts.schemas import PinResetRequest
from kaadi.auth.random_digits import generate_digits
from kaadi.auth.transaction_pin import store_transaction_pin
from kaadi.clock import get_current_time
from kaadi.db.models.users import PinResetCode
from kaadi.errors import ApiError, ErrorCode
from kaadi.hashing import HashPurpose, hash_secret, matches_hash
from kaadi.idempotency import claim_reference, is_replay
from kaadi.runtime import begin_transaction

RESET_CODE_LENGTH = 6
RESET_CODE_LIFETIME = timedelta(minutes=15)
MAX_RESET_ATTEMPTS = 5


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


def reset_transaction_pin(user_id: UUID, request: PinResetRequest) -> None:
    with begin_transaction() as connection:
        lock_account(connection, user_id)
        if is_replay(connection, user_id, request):
            return
        refusal = _check_reset_code(connection, user_id, request.reset_code)
        if refusal is None:
            claim_reference(connection, user_id, request)
            _delete_reset_code(connection, user_id)
            store_transaction_pin(connection, user_id, request.new_pin)
    if refusal is not None:
        raise refusal


def _check_reset_code(connection: Connection, user_id: UUID, reset_code: str) -> ApiError | None:
    stored_code = connection.execute(
        update(PinResetCode)
        .where(
            PinResetCode.user_id == user_id,
            PinResetCode.attempts_remaining > 0,
            PinResetCode.expires_at > get_current_time(),
        )
        .values(attempts_remaining=PinResetCode.attempts_remaining - 1)
        .returning(PinResetCode.code_hash, PinResetCode.attempts_remaining)
    ).first()
    code_hash, attempts_remaining = stored_code or (None, 0)
    if not matches_hash(code_hash, HashPurpose.PIN_RESET_CODE, reset_code, user_id):
        return ApiError(
            ErrorCode.RESET_CODE_INVALID,
            "resetCode is wrong, expired or already used",
            attempts_remaining=attempts_remaining,
        )
    return None


def _delete_reset_code(connection: Connection, user_id: UUID) -> None:
    connection.execute(delete(PinResetCode).where(PinResetCode.user_id == user_id))
