"""The interface to the SMS gateway."""

from typing import Protocol


class SmsNotSentError(Exception):
    """The gateway did not accept the message."""


class SmsSender(Protocol):
    def send_sms(self, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`, or raise SmsNotSentError."""
