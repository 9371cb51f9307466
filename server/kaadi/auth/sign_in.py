"""Starts a session. Numbers are swapped and recycled, so a new device also needs the PIN."""

from sqlalchemy import Connection, select

from kaadi.accounts.locking import Account, lock_account, lock_account_of_phone
from kaadi.accounts.records import create_account, update_user
from kaadi.auth.otp import check_otp, consume_otp
from kaadi.auth.pin_reset import apply_pin_reset, check_sign_in_reset_code
from kaadi.auth.schemas import VerifyRequest
from kaadi.auth.sessions import SessionUser, read_session_user, rotate_auth_id
from kaadi.auth.transaction_pin import is_current_pin
from kaadi.clock import get_current_time
from kaadi.db.models.users import User
from kaadi.errors import ApiError, ErrorCode
from kaadi.hashing import HashPurpose, hash_secret
from kaadi.runtime import begin_transaction

MAX_SIGN_IN_PIN_FAILURES = 5


def sign_in(request: VerifyRequest) -> SessionUser:
    """Create the account if it is new, and revoke any earlier session.

    A refusal changes only a failure count: the code stays valid and the session continues.
    """
    with begin_transaction() as connection:
        result = _authenticate(connection, request)
    if isinstance(result, ApiError):
        raise result
    return result


def _authenticate(connection: Connection, request: VerifyRequest) -> SessionUser | ApiError:
    if refusal := check_otp(connection, request.phone, request.otp_code):
        return refusal
    account = lock_account_of_phone(connection, request.phone)
    if account is None:
        account = lock_account(connection, create_account(connection, request.phone))
    device_key_hash = _hash_device_key(account, request)
    is_new_device = _is_new_device(connection, account, device_key_hash)

    if request.reset_code is not None:
        refusal = _reset_pin(connection, account, request.reset_code, request.new_pin)
    elif is_new_device:
        refusal = _check_sign_in_pin(connection, account, request.transaction_pin)
    if refusal is not None:
        return refusal

    consume_otp(connection, request.phone)
    update_user(connection, account.user_id, device_key_hash=device_key_hash)
    if is_new_device:
        update_user(connection, account.user_id, device_changed_at=get_current_time())
    return read_session_user(connection, rotate_auth_id(connection, account.user_id))


def _hash_device_key(account: Account, request: VerifyRequest) -> bytes | None:
    if request.device_key is None:
        return None
    return hash_secret(HashPurpose.DEVICE_KEY, str(request.device_key), account.user_id)


def _is_new_device(connection: Connection, account: Account, device_key_hash: bytes | None) -> bool:
    """No device is new to an account that has no PIN yet."""
    if account.pin_hash is None:
        return False
    stored_hash = connection.scalar(select(User.device_key_hash).where(User.id == account.user_id))
    return device_key_hash is None or device_key_hash != stored_hash


def _reset_pin(
    connection: Connection, account: Account, reset_code: str, new_pin: str | None
) -> ApiError | None:
    if refusal := check_sign_in_reset_code(connection, account.user_id, reset_code):
        return refusal
    if new_pin is None:
        return ApiError(ErrorCode.PIN_REQUIRED, "newPin is required with resetCode")
    apply_pin_reset(connection, account, new_pin)
    return None


def _check_sign_in_pin(
    connection: Connection, account: Account, transaction_pin: str | None
) -> ApiError | None:
    """These failures have their own count, so that a stranger cannot lock the owner's wallet."""
    fail_count = connection.execute(
        select(User.sign_in_pin_fail_count).where(User.id == account.user_id)
    ).scalar_one()
    lock_error = ApiError(ErrorCode.RESET_CODE_REQUIRED, "Too many wrong PINs; contact support")
    if fail_count >= MAX_SIGN_IN_PIN_FAILURES:
        return lock_error
    if transaction_pin is None:
        return ApiError(ErrorCode.PIN_REQUIRED, "transactionPin is required on a new device")
    if is_current_pin(account, transaction_pin):
        update_user(connection, account.user_id, sign_in_pin_fail_count=0)
        return None

    update_user(connection, account.user_id, sign_in_pin_fail_count=fail_count + 1)
    attempts_remaining = MAX_SIGN_IN_PIN_FAILURES - (fail_count + 1)
    if attempts_remaining == 0:
        return lock_error
    return ApiError(
        ErrorCode.PIN_INVALID, "Wrong transaction PIN", attempts_remaining=attempts_remaining
    )
