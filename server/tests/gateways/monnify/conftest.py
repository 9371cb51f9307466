from datetime import UTC, datetime

import pytest
from responses import RequestsMock

from dev.fakes.monnify_responses import (
    build_account,
    build_biller,
    build_login,
    build_page,
    build_product,
    build_validation,
)
from tests.helpers import monnify_account as account


@pytest.fixture
def monnify_api():
    with RequestsMock(assert_all_requests_are_fired=False) as mock:
        mock.post(account.LOGIN_URL, json=build_login("first-token"))
        yield mock


@pytest.fixture
def provider(monnify_api):
    return account.create_monnify_provider()


@pytest.fixture
def use_monnify(override_gateways, provider, monnify_api, time_machine):
    """Replaces the fake provider with the Monnify adapter."""
    time_machine.move_to(datetime(2027, 1, 8, 9, tzinfo=UTC))
    override_gateways(payment_provider=provider)
    product = build_product("ikedc-prepaid", "ELECTRICITY")
    monnify_api.get(account.ACCOUNT_URL, json=build_account("ADAEZE OKAFOR"))
    monnify_api.get(account.BILLERS_URL, json=build_page([build_biller("ikedc", "ELECTRICITY")]))
    monnify_api.get(account.PRODUCTS_URL, json=build_page([product]))
    monnify_api.post(account.VALIDATION_URL, json=build_validation())
