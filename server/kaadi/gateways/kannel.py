"""SmsSender for the `sendsms` HTTP interface of Kannel."""

from datetime import timedelta
from enum import IntEnum
from http import HTTPStatus
from urllib.parse import urljoin

import requests
import structlog
from pydantic import HttpUrl, SecretStr
from urllib3.exceptions import ProtocolError

from kaadi.gateways.sms_sender import OutgoingSms, SmsNotSentError, SmsUnconfirmedError
from kaadi.settings import EnvironmentSettings

logger = structlog.get_logger()

# Connect and read timeouts, which together stay below the app's request timeout.
TIMEOUT_SECONDS = (3, 7)
QUEUED_RESPONSE_PREFIX = "3:"
# Without both parameters, Kannel replaces a character such as "₦" with "?".
UNICODE_PARAMETERS = {"coding": "2", "charset": "UTF-8"}
REPORT_PATH = "/webhooks/kannel"


class KannelReportStatus(IntEnum):
    """The delivery reports that Kaadi requests. Each value is a bit of `dlr-mask`."""

    DELIVERED = 1
    NOT_DELIVERED = 2
    ACCEPTED_BY_NETWORK = 8
    REJECTED_BY_NETWORK = 16

    @property
    def is_failure(self) -> bool:
        return self in (self.NOT_DELIVERED, self.REJECTED_BY_NETWORK)


class KannelSettings(EnvironmentSettings):
    kannel_url: HttpUrl
    kannel_username: str
    kannel_password: SecretStr
    kannel_sender_id: str = "Kaadi"
    # The default is the address of gunicorn on the same host as Kannel.
    kannel_report_origin: HttpUrl = HttpUrl("http://127.0.0.1:8000")


class KannelSmsSender:
    def __init__(self, settings: KannelSettings) -> None:
        self._settings = settings

    def send_sms(self, message: OutgoingSms) -> None:
        # Kannel replaces %d with the status.
        report_path = f"{REPORT_PATH}?id={message.id}&status=%d"
        parameters = {
            "username": self._settings.kannel_username,
            "password": self._settings.kannel_password.get_secret_value(),
            "from": self._settings.kannel_sender_id,
            "to": message.phone,
            "text": message.text,
            "validity": str(message.validity // timedelta(minutes=1)),
            "dlr-mask": str(sum(KannelReportStatus)),
            "dlr-url": urljoin(str(self._settings.kannel_report_origin), report_path),
            **({} if message.text.isascii() else UNICODE_PARAMETERS),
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
            description = f"The Kannel request raised {type(error).__name__}"
            if _was_connected(error):
                raise SmsUnconfirmedError(description) from None
            raise SmsNotSentError(description) from None
        if response.status_code != HTTPStatus.ACCEPTED:
            raise SmsNotSentError(f"Kannel returned HTTP {response.status_code}")
        if response.text.startswith(QUEUED_RESPONSE_PREFIX):
            logger.warning("sms_queued_while_network_link_is_down")


def _was_connected(error: requests.RequestException) -> bool:
    """ConnectionError covers both a refused and a dropped connection; its cause tells which."""
    return isinstance(error, requests.ReadTimeout) or isinstance(error.__context__, ProtocolError)
