from datetime import timedelta

import pytest
import time_machine

from dev.factories import create_customer


@pytest.mark.parametrize("skew_seconds", [2, 55])
def test_token_from_a_host_with_a_fast_clock_is_accepted(client, skew_seconds):
    with time_machine.travel(timedelta(seconds=skew_seconds)):
        customer = create_customer()

    assert client.get("/me", headers=customer.headers).status_code == 200
