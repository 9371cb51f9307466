import pytest
from pydantic import SecretStr


@pytest.fixture
def use_hmac_key(override_settings):
    return lambda hmac_key: override_settings(hmac_key=SecretStr(hmac_key))
