"""Finds a damaged card from its serial and the readable digits of its PIN."""

import time
from itertools import product
from string import digits
from uuid import UUID

from kaadi.accounts.locking import lock_account, read_account
from kaadi.auth.request_queue import queue_expensive_request
from kaadi.cards.entry_lock import check_card_entry_allowed, count_wrong_card_pin
from kaadi.cards.pins import UNREADABLE_DIGIT, hash_card_pin
from kaadi.cards.redemption import Card, find_card_by_serial
from kaadi.cards.serials import check_serial
from kaadi.runtime import begin_transaction, open_connection

HASHES_PER_PAUSE = 200
PAUSE_SECONDS = 0.001


def verify_partial_card_pin(user_id: UUID, serial: str, partial_card_pin: str) -> Card:
    """Like verify_card_pin, for a PIN with unreadable digits. A mismatch reveals nothing."""
    with queue_expensive_request():
        with open_connection() as connection:
            check_card_entry_allowed(read_account(connection, user_id))
        check_serial(serial)
        # Every candidate is hashed, so that the response time does not show whether serial exists.
        candidate_hashes = _hash_candidate_pins(partial_card_pin)

    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        check_card_entry_allowed(account)
        card = find_card_by_serial(connection, serial)
        if card is not None and card.pin_hash in candidate_hashes:
            return card
        refusal = count_wrong_card_pin(connection, account)
    raise refusal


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
