"""Settings that every process needs, read from environment variables."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_KEY_LENGTH = 32
APP_VERSION_PATTERN = r"^[0-9]{1,5}\.[0-9]{1,5}\.[0-9]{1,5}$"
RATE_LIMIT_PATTERN = r"^[1-9][0-9]*/(minute|hour|day)(;[1-9][0-9]*/(minute|hour|day))*$"


class EnvironmentSettings(BaseSettings):
    """An empty variable counts as missing, and no error quotes a value."""

    model_config = SettingsConfigDict(frozen=True, hide_input_in_errors=True, env_ignore_empty=True)


class Settings(EnvironmentSettings):
    database_url: str = Field(repr=False)
    redis_url: str = Field(repr=False)
    jwt_secret_key: SecretStr = Field(min_length=MIN_KEY_LENGTH)
    hmac_key: SecretStr = Field(min_length=MIN_KEY_LENGTH)
    operator_email: str
    support_email: str
    support_phone: str | None = None

    low_provider_balance_kobo: int = Field(default=100_000_000, ge=0)
    provider_keeps_fee_on_failure: bool = False
    min_app_version: str = Field(default="2.0.0", pattern=APP_VERSION_PATTERN)
    sign_up_codes_per_hour: int = Field(default=2_000, ge=1)
    sign_up_limit_per_network: str = Field(default="50/minute;300/hour", pattern=RATE_LIMIT_PATTERN)
    trusted_proxy_count: int = Field(default=0, ge=0)
    database_pool_size: int = Field(default=5, ge=1)
    database_statement_timeout_ms: int = Field(default=10_000, ge=1)
    database_lock_timeout_ms: int = Field(default=5_000, ge=1)
