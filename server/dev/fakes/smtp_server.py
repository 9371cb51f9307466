"""An SMTP server on loopback that checks a password and keeps what it receives."""

import email
import email.policy
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, AuthResult, Envelope, LoginPassword, Session

from dev.processes import LOOPBACK_ADDRESS, WAIT_TIMEOUT_SECONDS, find_free_ports

SMTP_USERNAME = "kaadi"
SMTP_PASSWORD = "smtp-test-password"


@dataclass
class SmtpServer:
    port: int
    messages: list[EmailMessage] = field(default_factory=list)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(
            email.message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
        )
        return "250 OK"


def _check_credentials(
    server: SMTP, session: Session, envelope: Envelope, mechanism: str, credentials: object
) -> AuthResult:
    expected_credentials = LoginPassword(SMTP_USERNAME.encode(), SMTP_PASSWORD.encode())
    return AuthResult(success=credentials == expected_credentials, handled=False)


@contextmanager
def run_smtp_server() -> Iterator[SmtpServer]:
    [port] = find_free_ports(1)
    server = SmtpServer(port)
    controller = Controller(
        server,
        LOOPBACK_ADDRESS,
        port,
        ready_timeout=WAIT_TIMEOUT_SECONDS,
        authenticator=_check_credentials,
        auth_require_tls=False,
    )
    controller.start()
    try:
        yield server
    finally:
        controller.stop()
