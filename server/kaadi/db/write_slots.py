"""Keeps one user's writes, which wait for the same row lock, from filling a worker's pool."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Semaphore
from uuid import UUID
from weakref import WeakValueDictionary

from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from kaadi.db.database import POOL_TIMEOUT_SECONDS

WRITE_SLOTS_PER_USER = 2

_slots_by_user_id: WeakValueDictionary[UUID, Semaphore] = WeakValueDictionary()


@contextmanager
def hold_write_slot(user_id: UUID) -> Iterator[None]:
    slots = _slots_by_user_id.setdefault(user_id, Semaphore(WRITE_SLOTS_PER_USER))
    if not slots.acquire(timeout=POOL_TIMEOUT_SECONDS):
        raise PoolTimeoutError(f"User {user_id} held {WRITE_SLOTS_PER_USER} write connections")
    try:
        yield
    finally:
        slots.release()
