"""Refuses an HMAC_KEY other than the database's, under which every PIN and card would be wrong."""

import time
from collections.abc import Callable
from functools import cache
from uuid import UUID

import structlog
from flask import Flask, request
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import OperationalError

from kaadi.db.models.deployment import HmacKeyFingerprint
from kaadi.db.models.users import User
from kaadi.errors import ApiError, ErrorCode
from kaadi.hashing import HashPurpose, hash_secret, matches_hash
from kaadi.runtime import begin_transaction, get_runtime, open_connection

logger = structlog.get_logger()

PIN_SAMPLE_SIZE = 5
RETRY_DELAY_SECONDS = 2


class WrongKeyError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, "HMAC_KEY is not the key of this database")


def require_database_key(app: Flask, waits_for_database: bool) -> None:
    """Raise WrongKeyError.

    If the database is unreachable, either wait for it, or check before each request and command.
    """
    # An exception is not cached, so the check repeats until it passes.
    check_once = cache(check_hmac_key)
    with app.app_context():
        while not _try_check(check_once) and waits_for_database:
            time.sleep(RETRY_DELAY_SECONDS)
        # Celery forks after this, and processes must not share a connection.
        get_runtime().database.dispose()

    for command_group in app.cli.commands.values():
        command_group.callback = check_once

    @app.before_request
    def check_before_request() -> None:
        if request.path != "/health":
            check_once()


def check_hmac_key() -> None:
    """Compare the key with the database's fingerprint, which the first call records."""
    fingerprint = hash_secret(HashPurpose.KEY_FINGERPRINT, "")
    if _read_fingerprint() is None and _matches_stored_pins():
        with begin_transaction() as connection:
            connection.execute(
                insert(HmacKeyFingerprint)
                .values(id=1, fingerprint=fingerprint)
                .on_conflict_do_nothing()
            )
    if _read_fingerprint() != fingerprint:
        raise WrongKeyError


def _try_check(check: Callable[[], None]) -> bool:
    """Return whether the database was reachable."""
    try:
        check()
    except OperationalError as error:
        logger.warning("hmac_key_not_checked", error=str(error.orig))
        return False
    return True


def _read_fingerprint() -> bytes | None:
    with open_connection() as connection:
        return connection.scalar(select(HmacKeyFingerprint.fingerprint))


def _matches_stored_pins() -> bool:
    """Test the key of a database without a fingerprint against its oldest users' PIN hashes.

    Half of them suffice, because a host with another key may have stored some.
    """
    with open_connection() as connection:
        users = connection.execute(
            select(User.id, User.pin_hash)
            .where(User.pin_hash.is_not(None))
            .order_by(User.created_at)
            .limit(PIN_SAMPLE_SIZE)
        ).all()
    match_count = sum(_matches_any_pin(user.id, user.pin_hash) for user in users)
    return match_count >= len(users) / 2


def _matches_any_pin(user_id: UUID, pin_hash: bytes) -> bool:
    return any(
        matches_hash(pin_hash, HashPurpose.TRANSACTION_PIN, f"{number:04}", user_id)
        for number in range(10_000)
    )
