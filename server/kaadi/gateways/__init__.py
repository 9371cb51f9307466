"""Interfaces to external services. Each entry point passes its implementations to the app."""

from dataclasses import dataclass

from kaadi.gateways.mail_sender import MailSender
from kaadi.gateways.payment_provider import PaymentProvider
from kaadi.gateways.sms_sender import SmsSender


@dataclass(frozen=True)
class Gateways:
    payment_provider: PaymentProvider
    sms_sender: SmsSender
    mail_sender: MailSender
