"""The gateways of the current app, typed as the fakes that every dev entry point passes in."""

from dev.fakes.payment_provider import FakePaymentProvider
from dev.fakes.sms_sender import FakeSmsSender
from kaadi.runtime import get_runtime


def get_fake_payment_provider() -> FakePaymentProvider:
    payment_provider = get_runtime().gateways.payment_provider
    assert isinstance(payment_provider, FakePaymentProvider)
    return payment_provider


def get_fake_sms_sender() -> FakeSmsSender:
    sms_sender = get_runtime().gateways.sms_sender
    assert isinstance(sms_sender, FakeSmsSender)
    return sms_sender
