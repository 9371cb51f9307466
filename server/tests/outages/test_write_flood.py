from concurrent.futures import ThreadPoolExecutor

from dev.factories import create_customer
from dev.processes import wait_until
from kaadi.accounts.locking import lock_account
from kaadi.runtime import begin_transaction
from tests.helpers.concurrency import SELECT_BLOCKED_SESSIONS
from tests.helpers.requests import post_wallet_transfer
from tests.helpers.state import fetch_rows

# More than the connections of the write pool.
REQUEST_COUNT = 8


def test_one_user_holds_at_most_two_write_connections(client, monkeypatch):
    monkeypatch.setattr("kaadi.db.write_slots.POOL_TIMEOUT_SECONDS", 0)
    sender, recipient = create_customer(balance_kobo=100_000), create_customer()

    with ThreadPoolExecutor(REQUEST_COUNT) as executor, begin_transaction() as connection:
        lock_account(connection, sender.id)
        transfers = [
            executor.submit(post_wallet_transfer, client, sender, recipient.phone, 10_000)
            for _ in range(REQUEST_COUNT)
        ]
        wait_until(lambda: sum(transfer.done() for transfer in transfers) >= 6, "the timeouts")
        wait_until(lambda: len(fetch_rows(SELECT_BLOCKED_SESSIONS)) == 2, "two blocked writes")

    statuses = sorted(transfer.result().status_code for transfer in transfers)
    assert statuses == [200] * 2 + [503] * 6
