import os
import re
from unittest.mock import patch

import pytest

from dev.settings import SERVER_DIRECTORY, build_dev_settings
from kaadi.production.settings import (
    InvalidSettingsError,
    ProductionSettings,
    load_production_settings,
)
from tests.production.environment import VALID_ENVIRONMENT

DEV_SETTINGS = build_dev_settings(VALID_ENVIRONMENT["DATABASE_URL"])


def load_settings(**overrides):
    with patch.dict(os.environ, VALID_ENVIRONMENT | overrides, clear=True):
        return load_production_settings()


def test_complete_environment_is_accepted():
    assert load_settings().monnify_wallet_account_number == "3000000001"


def test_every_missing_variable_is_named_in_one_line():
    with pytest.raises(InvalidSettingsError) as raised:
        load_settings(HMAC_KEY="", KANNEL_PASSWORD="")

    assert str(raised.value) == (
        "Invalid settings: HMAC_KEY: Field required; KANNEL_PASSWORD: Field required"
    )


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("HMAC_KEY", "c41e8b07d92f6a35"),
        ("HMAC_KEY", "ab" * 32),
        ("HMAC_KEY", DEV_SETTINGS.hmac_key.get_secret_value()),
        ("HMAC_KEY", VALID_ENVIRONMENT["JWT_SECRET_KEY"]),
        ("JWT_SECRET_KEY", DEV_SETTINGS.jwt_secret_key.get_secret_value()),
        ("DATABASE_URL", "mysql://kaadi:database-password@database.test/kaadi"),
        ("REDIS_URL", "memory://"),
        ("OPERATOR_EMAIL", "operator.kaadi.test"),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("MONNIFY_BASE_URL", "http://monnify.test"),
        ("MONNIFY_WALLET_ACCOUNT_NUMBER", "30000"),
        ("MAIL_ENCRYPTION", "ssl3"),
    ],
)
def test_invalid_variable_is_named_without_its_value(name, value):
    with pytest.raises(InvalidSettingsError, match=name) as raised:
        load_settings(**{name: value})

    assert value not in str(raised.value)


def test_mail_username_requires_a_password():
    with pytest.raises(InvalidSettingsError, match="MAIL_USERNAME and MAIL_PASSWORD"):
        load_settings(MAIL_PASSWORD="")


def test_example_file_lists_every_variable():
    example = (SERVER_DIRECTORY / ".env.example").read_text()

    listed_names = {name.lower() for name in re.findall(r"\b([A-Z_]+)=", example)}

    assert listed_names == {*ProductionSettings.model_fields, "web_concurrency"}
