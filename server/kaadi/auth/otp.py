"""Sign-in with a one-time code sent by SMS."""

import math
from datetime import datetime, timedelta
from typing import NoReturn

import structlog
from sqlalchemy import Connection, RowMapping, func, select, update
from sqlalchemy.dialects.postgresql import insert

from kaadi.accounts.records import create_account
from kaadi.auth.lockouts import check_not_locked
from kaadi.auth.random_digits import generate_digits
from kaadi.auth.sessions import SessionUser, read_session_user, rotate_auth_id
from kaadi.clock import get_current_time
from kaadi.db.models.users import OtpChallenge, User
from kaadi.errors import ApiError, ErrorCode
from kaadi.gateways.sms_sender import SmsNotSentError
from kaadi.hashing import HashPurpose, hash_secret, matches_hash
from kaadi.runtime import begin_transaction, get_runtime

logger = structlog.get_logger()

OTP_LENGTH = 6
OTP_LIFETIME = timedelta(minutes=5)
MAX_FAILURES = 5
LOCK_DURATION = timedelta(minutes=15)
MAX_SENDS_PER_WINDOW = 5
SEND_WINDOW = timedelta(minutes=15)
SMS_TEMPLATE = "{otp_code} is your Kaadi code. It expires in 5 minutes. Never share it with anyone."


def send_otp(phone: str) -> None:
    """Send a new code to `phone`. A gateway failure leaves the previous code valid."""
    send_time = _reserve_send(phone)
    otp_code = generate_digits(OTP_LENGTH)
    try:
        get_runtime().gateways.sms_sender.send_sms(phone, SMS_TEMPLATE.format(otp_code=otp_code))
    except SmsNotSentError as error:
        logger.error("otp_not_sent", error=str(error))
        _release_send(phone, send_time)
        raise ApiError(ErrorCode.SMS_NOT_SENT, "The code was not sent; try again") from None
    with begin_transaction() as connection:
        _update_challenge(
            connection,
            phone,
            code_hash=hash_secret(HashPurpose.OTP, otp_code, phone),
            expires_at=send_time + OTP_LIFETIME,
        )


def sign_in(phone: str, otp_code: str) -> SessionUser:
    """Consume the code, create the account if it is new, and revoke any earlier session."""
    with begin_transaction() as connection:
        challenge = _lock_challenge(connection, phone)
        is_match = matches_hash(challenge["code_hash"], HashPurpose.OTP, otp_code, phone)
        if not is_match or challenge["expires_at"] <= get_current_time():
            _reject_code(connection, phone, challenge["failure_count"] + 1)
        _update_challenge(connection, phone, code_hash=None, failure_count=0, send_times=[])

        user_id = connection.scalar(select(User.id).where(User.phone == phone).with_for_update())
        auth_id = rotate_auth_id(connection, user_id or create_account(connection, phone))
        return read_session_user(connection, auth_id)


def _reserve_send(phone: str) -> datetime:
    """Count one send against the limit of `phone`, and return its time."""
    with begin_transaction() as connection:
        challenge = _lock_challenge(connection, phone)
        now = get_current_time()
        send_times = [time for time in challenge["send_times"] if time > now - SEND_WINDOW]
        if len(send_times) >= MAX_SENDS_PER_WINDOW:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                "Too many codes were requested for this phone number",
                retry_after_seconds=math.ceil((send_times[0] + SEND_WINDOW - now).total_seconds()),
            )
        _update_challenge(connection, phone, send_times=[*send_times, now])
    return now


def _release_send(phone: str, send_time: datetime) -> None:
    with begin_transaction() as connection:
        send_times = func.array_remove(OtpChallenge.send_times, send_time)
        _update_challenge(connection, phone, send_times=send_times)


def _reject_code(connection: Connection, phone: str, failure_count: int) -> NoReturn:
    error = ApiError(
        ErrorCode.OTP_INVALID,
        "The code is wrong or has expired",
        attempts_remaining=MAX_FAILURES - failure_count,
    )
    if failure_count < MAX_FAILURES:
        _update_challenge(connection, phone, failure_count=failure_count)
    else:
        locked_until = get_current_time() + LOCK_DURATION
        error.details["locked_until"] = locked_until
        _update_challenge(
            connection, phone, failure_count=0, code_hash=None, locked_until=locked_until
        )
    connection.commit()
    raise error


def _lock_challenge(connection: Connection, phone: str) -> RowMapping:
    """Insert or lock the row of `phone`, and raise OTP_LOCKED during a lockout."""
    upsert = (
        insert(OtpChallenge)
        .values(phone=phone)
        .on_conflict_do_update(index_elements=[OtpChallenge.phone], set_={"phone": phone})
        .returning(OtpChallenge)
    )
    challenge = connection.execute(upsert).mappings().one()
    check_not_locked(challenge["locked_until"], ErrorCode.OTP_LOCKED)
    return challenge


def _update_challenge(connection: Connection, phone: str, **column_values: object) -> None:
    connection.execute(
        update(OtpChallenge).where(OtpChallenge.phone == phone).values(**column_values)
    )
