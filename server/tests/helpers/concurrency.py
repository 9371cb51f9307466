"""Runs calls at the same time."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import text

from dev.processes import wait_until
from kaadi.runtime import begin_transaction
from tests.helpers.state import fetch_rows

SELECT_BLOCKED_SESSIONS = text(
    "SELECT pid FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def run_concurrently(calls):
    """Start every call at once, each in its own thread, and return their results in order."""
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))


def send_during_write(statement, send_request):
    """Commit `statement` only once the request waits for its row lock; return the response."""
    with ThreadPoolExecutor(1) as executor, begin_transaction() as connection:
        connection.execute(statement)
        response = executor.submit(send_request)
        wait_until_blocked_or_done(response)
    return response.result()


def wait_until_blocked_or_done(future):
    wait_until(
        lambda: future.done() or fetch_rows(SELECT_BLOCKED_SESSIONS),
        "the call to block on a row lock or return",
    )
