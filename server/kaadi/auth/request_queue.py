"""Bounds the share of a worker that one user's expensive requests can take."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Semaphore
from uuid import UUID
from weakref import WeakValueDictionary

from kaadi.auth.access import get_current_user
from kaadi.errors import ApiError, ErrorCode

QUEUE_TIMEOUT_SECONDS = 10
QUEUED_REQUEST_DELAY_SECONDS = 0.2

_locks_by_user_id: WeakValueDictionary[UUID, Semaphore] = WeakValueDictionary()


@contextmanager
def queue_expensive_request() -> Iterator[None]:
    """Run one expensive request of the current user at a time. Also works as a view decorator.

    Excess requests wait instead of being refused at once, because a client that resends after
    each refusal would keep the worker busy. So enter it before any rate limit, and before
    opening a database connection.
    """
    lock = _locks_by_user_id.setdefault(get_current_user().id, Semaphore())
    is_queued = not lock.acquire(blocking=False)
    if is_queued and not lock.acquire(timeout=QUEUE_TIMEOUT_SECONDS):
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            "Too many concurrent requests",
            retry_after_seconds=QUEUE_TIMEOUT_SECONDS,
        )
    try:
        if is_queued:
            # The worker serves other users during this delay.
            time.sleep(QUEUED_REQUEST_DELAY_SECONDS)
        yield
    finally:
        lock.release()
