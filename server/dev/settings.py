"""Settings for development and tests. The keys are public, so they protect nothing."""

from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from kaadi.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]


class DevEnvironment(BaseSettings):
    """Read from environment variables, then the repository's `.env`, then `server/.env`."""

    model_config = SettingsConfigDict(
        env_file=(SERVER_DIRECTORY / ".env", SERVER_DIRECTORY.parent / ".env"),
        env_ignore_empty=True,
        extra="ignore",
    )

    database_url: str = "postgresql://localhost/kaadi_dev"
    redis_url: str = "redis://localhost:6379/0"
    port: str = "8000"


def build_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        redis_url=DevEnvironment().redis_url,
        jwt_secret_key=SecretStr("insecure-development-jwt-secret-key"),
        hmac_key=SecretStr("insecure-development-hmac-secret-key"),
        operator_email="operator@kaadi.example",
        support_email="support@kaadi.example",
        support_phone="+234 800 000 0000",
    )
