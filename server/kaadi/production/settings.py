"""Every environment variable of a production process, validated before it starts."""

from typing import Self

from pydantic import Field, SecretStr, ValidationError, field_validator, model_validator

from kaadi.gateways.kannel import KannelSettings
from kaadi.gateways.monnify.settings import MonnifySettings
from kaadi.gateways.smtp import SmtpSettings
from kaadi.settings import Settings

MIN_DISTINCT_KEY_CHARACTERS = 8
# A randomly generated key contains none of these words; the development keys do.
PLACEHOLDER_KEY_WORDS = ("insecure", "development", "example", "changeme", "password")


class InvalidSettingsError(Exception):
    """Its message is one line that names each invalid variable and quotes no value."""


class ProductionSettings(SmtpSettings, KannelSettings, MonnifySettings, Settings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://.*/.+", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    operator_email: str = Field(pattern="@")
    support_email: str = Field(pattern="@")

    @field_validator("jwt_secret_key", "hmac_key")
    @classmethod
    def check_key_is_random(cls, key: SecretStr) -> SecretStr:
        value = key.get_secret_value().lower()
        is_placeholder = any(word in value for word in PLACEHOLDER_KEY_WORDS)
        if is_placeholder or len(set(value)) < MIN_DISTINCT_KEY_CHARACTERS:
            raise ValueError("must be random, such as the output of `openssl rand -hex 32`")
        return key

    @model_validator(mode="after")
    def check_keys_differ(self) -> Self:
        if self.jwt_secret_key == self.hmac_key:
            raise ValueError("JWT_SECRET_KEY and HMAC_KEY must differ")
        return self


def load_production_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        messages = [_describe_error(detail["loc"], detail["msg"]) for detail in error.errors()]
        raise InvalidSettingsError(f"Invalid settings: {'; '.join(messages)}") from None


def _describe_error(location: tuple[int | str, ...], message: str) -> str:
    variable_names = [str(name).upper() for name in location]
    return ": ".join([*variable_names, message.removeprefix("Value error, ")])
