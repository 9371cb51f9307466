"""Settings for development and tests. The keys are public, so they protect nothing."""

import os

from pydantic import SecretStr

from kaadi.settings import Settings

DEFAULT_REDIS_URL = "redis://localhost:6379/0"


def build_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        jwt_secret_key=SecretStr("insecure-development-jwt-secret-key"),
        hmac_key=SecretStr("insecure-development-hmac-secret-key"),
        operator_email="operator@kaadi.example",
        support_email="support@kaadi.example",
    )
