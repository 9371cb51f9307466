import base64
from datetime import UTC, datetime

import pytest
import time_machine

from dev.fakes.monnify_responses import build_error, build_login, build_success
from kaadi.gateways.payment_provider import ProviderUnavailableError
from tests.helpers.monnify_account import BANKS_URL, LOGIN_URL


def test_login_uses_basic_authentication(provider, monnify_api):
    monnify_api.get(BANKS_URL, json=build_success([]))

    provider.list_banks()

    credentials = monnify_api.calls[0].request.headers["Authorization"].removeprefix("Basic ")
    assert base64.b64decode(credentials) == b"MK_TEST_KEY:test-secret-key"


@pytest.mark.parametrize(("elapsed_seconds", "expected_login_count"), [(3539, 1), (3540, 2)])
def test_token_is_cached_until_one_minute_before_expiry(
    provider, monnify_api, elapsed_seconds, expected_login_count
):
    monnify_api.get(BANKS_URL, json=build_success([]))

    with time_machine.travel(datetime(2027, 1, 8, tzinfo=UTC), tick=False) as clock:
        provider.list_banks()
        clock.shift(elapsed_seconds)
        provider.list_banks()

    assert monnify_api.assert_call_count(LOGIN_URL, expected_login_count)


def test_rejected_token_is_replaced(provider, monnify_api):
    monnify_api.post(LOGIN_URL, json=build_login("second-token"))
    monnify_api.get(BANKS_URL, status=401, json={"error": "invalid_token"})
    monnify_api.get(BANKS_URL, json=build_success([]))

    provider.list_banks()

    assert monnify_api.calls[-1].request.headers["Authorization"] == "Bearer second-token"


def test_rejected_token_is_replaced_only_once(provider, monnify_api):
    banks_route = monnify_api.get(BANKS_URL, status=401, json={"error": "invalid_token"})

    with pytest.raises(ProviderUnavailableError):
        provider.list_banks()

    assert banks_route.call_count == 2


def test_wrong_credentials_raise_access_denied(provider, monnify_api):
    monnify_api.replace("POST", LOGIN_URL, status=401, json=build_error("99"))

    with pytest.raises(ProviderUnavailableError, match="HTTP 401") as raised:
        provider.list_banks()

    assert raised.value.alert.cause.startswith("provider_access_denied:")
