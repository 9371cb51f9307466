"""A mail server that keeps messages in memory."""

from kaadi.gateways.mail_sender import MailMessage, MailNotSentError


class FakeMailSender:
    def __init__(self) -> None:
        self.messages: list[MailMessage] = []
        self.is_available = True

    def send_mail(self, message: MailMessage) -> None:
        if not self.is_available:
            raise MailNotSentError("The fake mail server is unavailable")
        self.messages.append(message)
