import pytest
from responses import RequestsMock

from dev.fakes.monnify_responses import build_login
from tests.helpers.monnify_account import LOGIN_URL, create_monnify_provider


@pytest.fixture
def monnify_api():
    with RequestsMock(assert_all_requests_are_fired=False) as mock:
        mock.post(LOGIN_URL, json=build_login("first-token"))
        yield mock


@pytest.fixture
def provider(monnify_api):
    return create_monnify_provider()
