"""The interface to the SMS gateway."""

from dataclasses import dataclass, field
from datetime import timedelta
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class OutgoingSms:
    # Identifies the message in its delivery reports.
    id: UUID
    # In E.164 format.
    phone: str
    text: str = field(repr=False)
    # A message that is still undelivered after this long is discarded.
    validity: timedelta


class SmsNotSentError(Exception):
    """The gateway did not accept the message."""


class SmsUnconfirmedError(Exception):
    """The gateway received the request but did not answer, so the message may be delivered."""


class SmsSender(Protocol):
    def send_sms(self, message: OutgoingSms) -> None:
        """Send `message`, or raise SmsNotSentError or SmsUnconfirmedError."""
