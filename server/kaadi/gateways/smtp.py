"""MailSender for an SMTP server, on Flask-Mail."""

import smtplib
import ssl
from contextlib import closing, suppress
from email import charset
from typing import Literal, Self

from flask import Flask
from flask_mail import Connection, Mail, Message
from pydantic import Field, SecretStr, model_validator

from kaadi.gateways.mail_sender import MailMessage, MailNotSentError
from kaadi.settings import EnvironmentSettings

TIMEOUT_SECONDS = 10

# Importing Flask-Mail turns body encoding off, so a long line would exceed SMTP's 998-byte limit.
charset.add_charset("utf-8", charset.SHORTEST, charset.BASE64, "utf-8")


class SmtpSettings(EnvironmentSettings):
    mail_server: str
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_encryption: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_sender: str = Field(pattern="@")

    @model_validator(mode="after")
    def check_mail_credentials(self) -> Self:
        if bool(self.mail_username) != bool(self.mail_password):
            raise ValueError("MAIL_USERNAME and MAIL_PASSWORD must be set together")
        return self


class _VerifiedConnection(Connection):
    """Adds a socket timeout and certificate verification, which Flask-Mail has no options for."""

    def configure_host(self) -> smtplib.SMTP:
        mail = self.mail
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(mail.server, mail.port, timeout=TIMEOUT_SECONDS, context=context)
            if mail.use_ssl
            else smtplib.SMTP(mail.server, mail.port, timeout=TIMEOUT_SECONDS)
        )
        if mail.use_tls:
            host.starttls(context=context)
        if mail.username:
            host.login(mail.username, mail.password)
        return host

    def __exit__(self, *exception_info: object) -> None:
        """The reply to DATA decides whether mail was sent, so an error in QUIT is ignored."""
        if self.host is not None:
            with closing(self.host), suppress(OSError):
                self.host.quit()


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def init_app(self, app: Flask) -> None:
        settings = self._settings
        app.config.update(
            MAIL_SERVER=settings.mail_server,
            MAIL_PORT=settings.mail_port,
            MAIL_USE_TLS=settings.mail_encryption == "starttls",
            MAIL_USE_SSL=settings.mail_encryption == "tls",
            MAIL_USERNAME=settings.mail_username,
            MAIL_PASSWORD=settings.mail_password.get_secret_value(),
            MAIL_DEFAULT_SENDER=settings.mail_sender,
        )
        self._mail = Mail(app)

    def send_mail(self, message: MailMessage) -> None:
        single_line_subject = " ".join(message.subject.split())
        email = Message(single_line_subject, [message.recipient], message.body)
        for attachment in message.attachments:
            email.attach(attachment.filename, attachment.content_type, attachment.content)
        try:
            with _VerifiedConnection(self._mail) as connection:
                connection.send(email)
        except OSError as error:
            raise MailNotSentError(f"The SMTP session raised {error!r}") from error
