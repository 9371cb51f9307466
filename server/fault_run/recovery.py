"""Lets the scheduled jobs settle the payments that the faults interrupted."""

import time
from collections.abc import Callable

from sqlalchemy import update

from fault_run.checks import find_violations
from fault_run.records import Records
from fault_run.report import print_progress
from kaadi.db.models.transactions import Transaction
from kaadi.payments.late_reversals import check_recent_payouts
from kaadi.payments.requery import ALERT_MIN_AGE
from kaadi.runtime import begin_transaction, get_runtime
from kaadi.task_queue import enqueue_task

RECOVERY_TIMEOUT_SECONDS = 420
POLL_INTERVAL_SECONDS = 10


def start_recovery() -> None:
    """Skip the waiting: age each unresolved transaction by an hour, and start the nightly job."""
    # This process's connections date from before the faults.
    get_runtime().database.dispose()
    with begin_transaction() as connection:
        connection.execute(
            update(Transaction)
            .where(Transaction.is_unresolved)
            .values(created_at=Transaction.created_at - ALERT_MIN_AGE)
        )
    enqueue_task(check_recent_payouts.name)


def wait_for_recovery(read_records: Callable[[], Records]) -> Records:
    """Return the records when they satisfy every rule, or after RECOVERY_TIMEOUT_SECONDS."""
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    while True:
        records = read_records()
        difference_count = sum(map(len, find_violations(records).values()))
        if difference_count == 0 or time.monotonic() > deadline:
            return records
        print_progress(f"Waiting for the scheduled jobs; {difference_count:,} differences remain")
        time.sleep(POLL_INTERVAL_SECONDS)
