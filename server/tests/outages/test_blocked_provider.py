from concurrent.futures import ThreadPoolExecutor
from threading import Barrier, Event

import pytest

from dev.factories import create_customer
from dev.processes import WAIT_TIMEOUT_SECONDS
from tests.helpers.requests import (
    generate_reference,
    post_airtime,
    post_bank_transfer,
    post_bill,
    post_wallet_transfer,
)

# More than the connections of both pools together.
BLOCKED_PAYMENT_COUNT = 12
PAYMENTS_BY_PROVIDER_METHOD = {
    "lookup_account": post_bank_transfer,
    "payout": post_bank_transfer,
    "top_up": post_airtime,
    "validate_customer": post_bill,
    "pay_bill": post_bill,
}


@pytest.fixture(params=PAYMENTS_BY_PROVIDER_METHOD)
def blocked_payer(request, client, payment_provider, monkeypatch):
    """A customer whose payments are all inside one provider method until the test ends."""
    customer = create_customer(balance_kobo=1_000_000)
    call_provider = getattr(payment_provider, request.param)
    all_calls_started, can_respond = Barrier(BLOCKED_PAYMENT_COUNT + 1), Event()

    def call_after_release(*arguments):
        all_calls_started.wait(WAIT_TIMEOUT_SECONDS)
        can_respond.wait()
        return call_provider(*arguments)

    monkeypatch.setattr(payment_provider, request.param, call_after_release)
    with ThreadPoolExecutor(BLOCKED_PAYMENT_COUNT) as executor:
        for _ in range(BLOCKED_PAYMENT_COUNT):
            executor.submit(PAYMENTS_BY_PROVIDER_METHOD[request.param], client, customer, 50_000)
        all_calls_started.wait(WAIT_TIMEOUT_SECONDS)
        yield customer
        can_respond.set()


def test_reads_are_not_blocked(client, blocked_payer):
    paths = ["/wallet", "/home", "/transactions", f"/transactions?reference={generate_reference()}"]

    responses = [client.get(path, headers=blocked_payer.headers) for path in paths]

    assert [response.status_code for response in responses] == [200] * 4


def test_wallet_is_not_locked(client, blocked_payer):
    response = post_wallet_transfer(client, blocked_payer, create_customer().phone, 10_000)

    assert response.json["status"] == "successful"
