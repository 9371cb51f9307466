import socket
from dataclasses import replace

import pytest
from flask import Flask

from dev.fakes.smtp_server import SMTP_PASSWORD, SMTP_USERNAME, SmtpServer, run_smtp_server
from kaadi.gateways import smtp
from kaadi.gateways.mail_sender import MailAttachment, MailMessage, MailNotSentError
from kaadi.gateways.smtp import SmtpMailSender, SmtpSettings

MESSAGE = MailMessage("operator@kaadi.test", "Message from Ọlá", "I sent ₦500 for <b>rent</b>")


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


def send_mail(port, message, **setting_overrides):
    settings = {
        "mail_server": "127.0.0.1",
        "mail_port": port,
        "mail_encryption": "none",
        "mail_username": SMTP_USERNAME,
        "mail_password": SMTP_PASSWORD,
        "mail_sender": "Kaadi <no-reply@kaadi.test>",
    }
    app = Flask(__name__)
    sender = SmtpMailSender(SmtpSettings(**settings | setting_overrides))
    sender.init_app(app)
    with app.app_context():
        sender.send_mail(message)


def test_message_has_its_headers(smtp_server):
    send_mail(smtp_server.port, MESSAGE)

    [email] = smtp_server.messages
    assert email["From"] == "Kaadi <no-reply@kaadi.test>"
    assert email["To"] == "operator@kaadi.test"
    assert email["Subject"] == "Message from Ọlá"


def test_body_is_plain_text(smtp_server):
    send_mail(smtp_server.port, MESSAGE)

    [email] = smtp_server.messages
    assert email.get_content_type() == "text/plain"
    assert email.get_content().strip() == "I sent ₦500 for <b>rent</b>"


def test_body_may_exceed_the_smtp_line_limit(smtp_server):
    send_mail(smtp_server.port, replace(MESSAGE, body="ọ" * 1000))

    assert smtp_server.messages[0].get_content().strip() == "ọ" * 1000


def test_long_unicode_subject_is_delivered(smtp_server):
    subject = "New support message from Olúwadámilọ́lá Adébáyọ̀ Chukwuemeka Ọ̀ṣúnbádé"

    send_mail(smtp_server.port, replace(MESSAGE, subject=subject))

    assert smtp_server.messages[0]["Subject"] == subject


def test_attachment_is_delivered(smtp_server):
    attachment = MailAttachment("card.jpg", "image/jpeg", b"\xff\xd8\xff")

    send_mail(smtp_server.port, replace(MESSAGE, attachments=(attachment,)))

    [part] = smtp_server.messages[0].iter_attachments()
    assert (part.get_filename(), part.get_content()) == ("card.jpg", b"\xff\xd8\xff")


def test_line_break_in_subject_adds_no_header(smtp_server):
    send_mail(smtp_server.port, replace(MESSAGE, subject="Hello\r\nBcc: other@kaadi.test"))

    assert smtp_server.messages[0]["Subject"] == "Hello Bcc: other@kaadi.test"


def test_wrong_password_is_reported_as_not_sent(smtp_server):
    with pytest.raises(MailNotSentError, match="SMTPAuthenticationError"):
        send_mail(smtp_server.port, MESSAGE, mail_password="wrong-password")


def test_server_without_starttls_is_refused(smtp_server):
    with pytest.raises(MailNotSentError, match="STARTTLS"):
        send_mail(smtp_server.port, MESSAGE, mail_encryption="starttls")


def test_unresponsive_server_times_out(monkeypatch):
    monkeypatch.setattr(smtp, "TIMEOUT_SECONDS", 0.1)

    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(MailNotSentError, match="timed out"),
    ):
        send_mail(listener.getsockname()[1], MESSAGE)


def test_connection_dropped_at_quit_is_not_a_failure(monkeypatch):
    async def drop_connection(self, server, session, envelope):
        server.transport.abort()

    monkeypatch.setattr(SmtpServer, "handle_QUIT", drop_connection, raising=False)

    with run_smtp_server() as smtp_server:
        send_mail(smtp_server.port, MESSAGE)

    assert len(smtp_server.messages) == 1
