"""Sends and checks the one-time code that proves possession of a phone number."""

import math
import secrets
from datetime import datetime, timedelta
from functools import partial

import structlog
from celery import shared_task
from flask_limiter import RateLimitExceeded
from sqlalchemy import Connection, RowMapping, all_, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from kaadi.api.after_response import run_after_response
from kaadi.api.rate_limits import limiter
from kaadi.auth.lockouts import check_not_locked
from kaadi.auth.random_digits import generate_digits
from kaadi.auth.schemas import OtpResponse
from kaadi.auth.sign_up_quota import consume_sign_up_quota, is_phone_registered
from kaadi.clock import get_current_time
from kaadi.db.database import disable_timeouts
from kaadi.db.models.users import OtpChallenge
from kaadi.errors import ApiError, ErrorCode
from kaadi.gateways.sms_sender import SmsNotSentError
from kaadi.hashing import HashPurpose, hash_secret, matches_hash
from kaadi.runtime import begin_transaction, open_connection
from kaadi.sms.delivery import send_sms

logger = structlog.get_logger()

OTP_LENGTH = 6
OTP_LIFETIME = timedelta(minutes=5)
MAX_FAILURES = 5
LOCK_DURATION = timedelta(minutes=15)
MAX_SENDS_PER_WINDOW = 5
SEND_WINDOW = timedelta(minutes=15)
CHALLENGE_RETENTION = timedelta(days=1)
INVALID_CODE_MESSAGE = "The code is wrong or has expired"
SMS_TEMPLATE = "{otp_code} is your Kaadi code. It expires in 5 minutes. Never share it with anyone."
# High, because carrier-grade NAT gives many subscribers the same IP address.
SIGN_IN_LIMIT_PER_NETWORK = "300/minute"

_network_limit = limiter.shared_limit(SIGN_IN_LIMIT_PER_NETWORK, scope="otp")


def send_otp(phone: str) -> OtpResponse:
    """Send a new code to `phone`. A refusal by the gateway leaves the previous code valid.

    While sign-ups are paused, the previous code is always cancelled, and only a registered number
    gets a new one, after the response. Neither the response nor its time then reveals an account.
    """
    send_time = _reserve_send(phone)
    sign_up_pause_seconds = consume_sign_up_quota()
    if sign_up_pause_seconds is None:
        otp_code = generate_digits(OTP_LENGTH)
        _send_code_or_release(phone, otp_code, send_time)
        _store_code(phone, otp_code, send_time)
    else:
        # No guess matches this value, but each is counted as it is against a code.
        _store_code(phone, secrets.token_hex(), send_time)
        run_after_response(partial(_send_code_if_registered, phone, send_time))
    return OtpResponse(
        expires_in_seconds=int(OTP_LIFETIME.total_seconds()),
        sign_up_pause_seconds=sign_up_pause_seconds,
    )


def is_otp_pending(phone: str) -> bool:
    """Return whether a code was sent to `phone` and not used."""
    with open_connection() as connection:
        statement = select(OtpChallenge).where(OtpChallenge.phone == phone)
        challenge = connection.execute(statement).mappings().first()
    return challenge is not None and _has_unused_code(challenge)


def check_otp(connection: Connection, phone: str, otp_code: str) -> ApiError | None:
    """Lock the challenge of `phone`, and return the refusal of a wrong, expired or used code.

    A failure counts only against a code that was sent and not used.
    """
    statement = select(OtpChallenge).where(OtpChallenge.phone == phone).with_for_update()
    challenge = connection.execute(statement).mappings().first()
    if challenge is None:
        return ApiError(ErrorCode.OTP_INVALID, INVALID_CODE_MESSAGE)
    check_not_locked(challenge["locked_until"], ErrorCode.OTP_LOCKED)

    is_match = matches_hash(challenge["code_hash"], HashPurpose.OTP, otp_code, phone)
    if is_match and challenge["is_used"]:
        message = "The code was already used; request a new one"
        return ApiError(ErrorCode.OTP_INVALID, message, is_code_used=True)
    if not _has_unused_code(challenge):
        return ApiError(ErrorCode.OTP_INVALID, INVALID_CODE_MESSAGE)
    if not is_match or challenge["expires_at"] <= get_current_time():
        return _count_failure(connection, phone, challenge["failure_count"] + 1)
    return None


def consume_otp(connection: Connection, phone: str) -> None:
    _update_challenge(connection, phone, is_used=True, failure_count=0, send_times=[])


@shared_task(name="kaadi.auth.otp.delete_stale_challenges")
def delete_stale_challenges() -> None:
    """Anyone can create a challenge for any number, so the table would otherwise only grow."""
    now = get_current_time()
    cutoff_time = literal(now - CHALLENGE_RETENTION, OtpChallenge.expires_at.type)
    with begin_transaction() as connection:
        disable_timeouts(connection)
        connection.execute(
            delete(OtpChallenge).where(
                func.greatest(OtpChallenge.expires_at, OtpChallenge.locked_until) < cutoff_time,
                cutoff_time > all_(OtpChallenge.send_times),
            )
        )


def _store_code(phone: str, otp_code: str, send_time: datetime) -> None:
    with begin_transaction() as connection:
        _update_challenge(
            connection,
            phone,
            code_hash=hash_secret(HashPurpose.OTP, otp_code, phone),
            expires_at=send_time + OTP_LIFETIME,
            is_used=False,
        )


def _send_code(phone: str, otp_code: str) -> None:
    # Counted last, so that requests refused by another limit cannot exhaust it.
    with _network_limit:
        send_sms(phone, SMS_TEMPLATE.format(otp_code=otp_code), validity=OTP_LIFETIME)


def _send_code_or_release(phone: str, otp_code: str, send_time: datetime) -> None:
    try:
        _send_code(phone, otp_code)
    except RateLimitExceeded:
        _release_send(phone, send_time)
        raise
    except SmsNotSentError as error:
        logger.error("otp_not_sent", error=str(error))
        _release_send(phone, send_time)
        raise ApiError(ErrorCode.SMS_NOT_SENT, "The code was not sent; try again") from None


def _send_code_if_registered(phone: str, send_time: datetime) -> None:
    """A failed send stays counted, as the request of an unregistered number does."""
    if not is_phone_registered(phone):
        return
    otp_code = generate_digits(OTP_LENGTH)
    _store_code(phone, otp_code, send_time)
    try:
        _send_code(phone, otp_code)
    except (RateLimitExceeded, SmsNotSentError) as error:
        logger.error("otp_not_sent", error=str(error))


def _reserve_send(phone: str) -> datetime:
    """Count one send against the limit of `phone`, and return its time."""
    with begin_transaction() as connection:
        challenge = _lock_challenge(connection, phone)
        now = get_current_time()
        send_times = [time for time in challenge["send_times"] if time > now - SEND_WINDOW]
        if len(send_times) >= MAX_SENDS_PER_WINDOW:
            raise _build_send_limit_error(challenge, send_times[0] + SEND_WINDOW)
        _update_challenge(connection, phone, send_times=[*send_times, now])
    return now


def _release_send(phone: str, send_time: datetime) -> None:
    with begin_transaction() as connection:
        send_times = func.array_remove(OtpChallenge.send_times, send_time)
        _update_challenge(connection, phone, send_times=send_times)


def _build_send_limit_error(challenge: RowMapping, next_send_time: datetime) -> ApiError:
    now = get_current_time()
    error = ApiError(
        ErrorCode.RATE_LIMITED,
        "Too many codes were requested for this phone number",
        retry_after_seconds=math.ceil((next_send_time - now).total_seconds()),
    )
    if _has_unused_code(challenge) and challenge["expires_at"] > now:
        remaining_lifetime = challenge["expires_at"] - now
        error.details["code_expires_in_seconds"] = math.ceil(remaining_lifetime.total_seconds())
    return error


def _has_unused_code(challenge: RowMapping) -> bool:
    return challenge["code_hash"] is not None and not challenge["is_used"]


def _count_failure(connection: Connection, phone: str, failure_count: int) -> ApiError:
    error = ApiError(
        ErrorCode.OTP_INVALID, INVALID_CODE_MESSAGE, attempts_remaining=MAX_FAILURES - failure_count
    )
    if failure_count < MAX_FAILURES:
        _update_challenge(connection, phone, failure_count=failure_count)
    else:
        locked_until = get_current_time() + LOCK_DURATION
        error.details["locked_until"] = locked_until
        _update_challenge(
            connection, phone, failure_count=0, code_hash=None, locked_until=locked_until
        )
    return error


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
