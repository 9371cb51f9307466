"""Senders that print each message, so that a developer can read it in the terminal."""

from textwrap import indent

from dev.fakes.sms_sender import FakeSmsSender
from kaadi.gateways.mail_sender import MailMessage


class ConsoleSmsSender(FakeSmsSender):
    def send_sms(self, phone: str, text: str) -> None:
        super().send_sms(phone, text)
        print(f"SMS to {phone}: {text}", flush=True)


class ConsoleMailSender:
    def send_mail(self, message: MailMessage) -> None:
        lines = [
            f"Email to {message.recipient}: {message.subject}",
            indent(message.body, "  "),
            *(f"  Attachment: {attachment.filename}" for attachment in message.attachments),
        ]
        print("\n".join(lines), flush=True)
