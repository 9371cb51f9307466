"""Senders that print each message, so that a developer can read it in the terminal."""

from textwrap import indent

from dev.fakes.sms_sender import FakeSmsSender
from kaadi.db.models.sms import SmsStatus
from kaadi.gateways.mail_sender import MailMessage
from kaadi.gateways.sms_sender import OutgoingSms
from kaadi.sms.delivery import store_sms_status


class ConsoleSmsSender(FakeSmsSender):
    def send_sms(self, message: OutgoingSms) -> None:
        super().send_sms(message)
        print(f"SMS to {message.phone}: {message.text}", flush=True)
        store_sms_status(message.id, SmsStatus.ACCEPTED)


class ConsoleMailSender:
    def send_mail(self, message: MailMessage) -> None:
        lines = [
            f"Email to {message.recipient}: {message.subject}",
            indent(message.body, "  "),
            *(f"  Attachment: {attachment.filename}" for attachment in message.attachments),
        ]
        print("\n".join(lines), flush=True)
