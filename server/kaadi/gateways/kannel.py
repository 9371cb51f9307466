"""SmsSender for the `sendsms` HTTP interface of Kannel."""

from http import HTTPStatus

import requests
import structlog
from pydantic import HttpUrl, SecretStr

from kaadi.gateways.sms_sender import SmsNotSentError
from kaadi.settings import EnvironmentSettings

logger = structlog.get_logger()

# Connect and read timeouts, which together stay below the app's request timeout.
TIMEOUT_SECONDS = (3, 7)
QUEUED_RESPONSE_PREFIX = "3:"
# Without both parameters, Kannel replaces a character such as "₦" with "?".
UNICODE_PARAMETERS = {"coding": "2", "charset": "UTF-8"}


class KannelSettings(EnvironmentSettings):
    kannel_url: HttpUrl
    kannel_username: str
    kannel_password: SecretStr
    kannel_sender_id: str = "Kaadi"


class KannelSmsSender:
    def __init__(self, settings: KannelSettings) -> None:
        self._settings = settings

    def send_sms(self, phone: str, text: str) -> None:
        parameters = {
            "username": self._settings.kannel_username,
            "password": self._settings.kannel_password.get_secret_value(),
            "from": self._settings.kannel_sender_id,
            "to": phone,
            "text": text,
            **({} if text.isascii() else UNICODE_PARAMETERS),
        }
        try:
            response = requests.get(
                str(self._settings.kannel_url),
                params=parameters,
                timeout=TIMEOUT_SECONDS,
                allow_redirects=False,
            )
        except requests.RequestException as error:
            # The message of `error` contains the URL, and so the password and the text.
            raise SmsNotSentError(f"The Kannel request raised {type(error).__name__}") from None
        if response.status_code != HTTPStatus.ACCEPTED:
            raise SmsNotSentError(f"Kannel returned HTTP {response.status_code}")
        if response.text.startswith(QUEUED_RESPONSE_PREFIX):
            logger.warning("sms_queued_while_network_link_is_down")
