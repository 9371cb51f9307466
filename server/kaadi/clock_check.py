"""Stops a host with a wrong clock from moving money.

A payout that the provider does not know is refunded by its age, which one host's clock starts and
another's measures. A slow host would also accept a request after its `expiresAt`, when the client
has concluded that it was not made. PostgreSQL's clock is the reference for every host.
"""

import socket
import time
from contextlib import suppress
from datetime import datetime, timedelta
from threading import Lock

from cachetools import TTLCache, cached
from celery import shared_task
from sqlalchemy import func, select

from kaadi.alerts.recording import commit_alert
from kaadi.clock import get_current_time, to_lagos_date
from kaadi.errors import ApiError, ErrorCode
from kaadi.runtime import open_connection

MAX_CLOCK_SKEW = timedelta(seconds=30)
SAMPLE_LIFETIME_SECONDS = 5


def check_host_clock() -> None:
    """Alert the operator and raise SERVICE_UNAVAILABLE if the skew exceeds MAX_CLOCK_SKEW."""
    sample_time, sample_monotonic_seconds = _sample_database_clock()
    database_time = sample_time + timedelta(seconds=time.monotonic() - sample_monotonic_seconds)
    skew = get_current_time() - database_time
    if abs(skew) <= MAX_CLOCK_SKEW:
        return
    host_name = socket.gethostname()
    commit_alert(
        f"clock_skew:{host_name}:{to_lagos_date(database_time)}",
        f"The clock of {host_name} differs from PostgreSQL's by {skew.total_seconds():+.0f} "
        "seconds. That host refuses payments and status queries until the clocks agree. "
        "Check NTP on both hosts.",
    )
    raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The host's clock differs from the database's")


@shared_task(name="kaadi.payments.check_worker_clock")
def check_worker_clock() -> None:
    """A worker with a fast clock discards status queries as expired, so they raise no alert."""
    with suppress(ApiError):
        check_host_clock()


@cached(TTLCache(maxsize=1, ttl=SAMPLE_LIFETIME_SECONDS), lock=Lock())
def _sample_database_clock() -> tuple[datetime, float]:
    """Return PostgreSQL's time with the monotonic time, which no change of the clock affects."""
    with open_connection() as connection:
        return connection.execute(select(func.now())).scalar_one(), time.monotonic()
