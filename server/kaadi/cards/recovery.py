"""Finds a damaged card from its serial and the readable digits of its PIN."""

import time
from itertools import product
from string import digits
from uuid import UUID

from sqlalchemy import Connection, select, update

from kaadi.accounts.locking import Account, lock_account, read_account
from kaadi.accounts.records import update_user
from kaadi.alerts.recording import record_alert
from kaadi.cards.entry_lock import (
    MAX_FAILURES,
    build_wrong_pin_error,
    check_card_entry_allowed,
    count_wrong_card_pin,
    read_recent_failure_times,
)
from kaadi.cards.pins import UNREADABLE_DIGIT, hash_card_pin
from kaadi.cards.redemption import Card, find_card_by_serial
from kaadi.cards.serials import check_serial
from kaadi.db.models.cards import ScratchCard
from kaadi.db.models.users import User
from kaadi.hashing import HashPurpose, hash_secret
from kaadi.runtime import begin_transaction, open_connection

MAX_FAILURES_PER_CARD = 10
HASHES_PER_PAUSE = 200
PAUSE_SECONDS = 0.001


def verify_partial_card_pin(user_id: UUID, serial: str, partial_card_pin: str) -> Card:
    """Like verify_card_pin, for a PIN with unreadable digits. A mismatch reveals nothing."""
    entry_hash = hash_secret(HashPurpose.CARD_RECOVERY, serial + partial_card_pin, user_id)
    with open_connection() as connection:
        _check_entry(connection, read_account(connection, user_id), entry_hash)
    check_serial(serial)
    # Every candidate is hashed, so that the response time does not show whether serial exists.
    candidate_hashes = _hash_candidate_pins(partial_card_pin)

    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        _check_entry(connection, account, entry_hash)
        card = find_card_by_serial(connection, serial)
        if card is not None and _check_recovery(connection, card, candidate_hashes):
            return card
        failed_hashes = [*_read_failed_hashes(connection, user_id), entry_hash]
        update_user(connection, user_id, failed_recovery_hashes=failed_hashes[-MAX_FAILURES:])
        refusal = count_wrong_card_pin(connection, account)
    raise refusal


def _check_entry(connection: Connection, account: Account, entry_hash: bytes) -> None:
    """A repeated wrong entry, such as a retry after a lost response, is refused and not counted."""
    check_card_entry_allowed(account)
    if entry_hash in _read_failed_hashes(connection, account.user_id):
        raise build_wrong_pin_error(len(read_recent_failure_times(connection, account)))


def _read_failed_hashes(connection: Connection, user_id: UUID) -> list[bytes]:
    statement = select(User.failed_recovery_hashes).where(User.id == user_id)
    return connection.execute(statement).scalar_one()


def _check_recovery(connection: Connection, card: Card, candidate_hashes: set[bytes]) -> bool:
    """Return whether the card may be recovered, and count a mismatch against it.

    The count bounds guesses from many accounts. It never blocks the card's full PIN.
    """
    fail_count = connection.execute(
        select(ScratchCard.recovery_fail_count)
        .where(ScratchCard.id == card.id)
        .with_for_update(key_share=True)
    ).scalar_one()
    if card.pin_hash in candidate_hashes:
        is_full_pin = len(candidate_hashes) == 1
        return is_full_pin or fail_count < MAX_FAILURES_PER_CARD

    connection.execute(
        update(ScratchCard)
        .where(ScratchCard.id == card.id)
        .values(recovery_fail_count=fail_count + 1)
    )
    if fail_count + 1 == MAX_FAILURES_PER_CARD:
        record_alert(
            connection,
            f"card_recovery_blocked:{card.serial}",
            f"Recovery of card {card.serial} is blocked after {MAX_FAILURES_PER_CARD} wrong "
            "entries. Its full PIN still works, and 'cards redeem' credits its verified holder.",
        )
    return False


def _hash_candidate_pins(partial_card_pin: str) -> set[bytes]:
    """Hash each of the up to 10,000 PINs that agree with the readable digits."""
    choices = [digits if digit == UNREADABLE_DIGIT else digit for digit in partial_card_pin]
    hashes: set[bytes] = set()
    for candidate in product(*choices):
        hashes.add(hash_card_pin("".join(candidate)))
        if len(hashes) % HASHES_PER_PAUSE == 0:
            # Lets gevent serve the worker's other requests.
            time.sleep(PAUSE_SECONDS)
    return hashes
