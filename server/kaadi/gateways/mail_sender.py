"""The interface to the mail server."""

from dataclasses import dataclass
from typing import Protocol


class MailNotSentError(Exception):
    """The mail server did not accept the message."""


@dataclass(frozen=True)
class MailAttachment:
    filename: str
    content_type: str
    content: bytes


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str
    attachments: tuple[MailAttachment, ...] = ()


class MailSender(Protocol):
    def send_mail(self, message: MailMessage) -> None:
        """Send `message` as plain text, or raise MailNotSentError."""
