"""The address and credentials of the Monnify merchant account."""

from pydantic import Field, HttpUrl, SecretStr, field_validator

from kaadi.settings import EnvironmentSettings

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "[::1]")


class MonnifySettings(EnvironmentSettings):
    monnify_base_url: HttpUrl
    monnify_api_key: SecretStr
    monnify_secret_key: SecretStr
    monnify_wallet_account_number: str = Field(pattern=r"^[0-9]{10}$")

    @field_validator("monnify_base_url")
    @classmethod
    def check_encrypted(cls, url: HttpUrl) -> HttpUrl:
        if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
            raise ValueError("must use https unless the host is a loopback address")
        return url
