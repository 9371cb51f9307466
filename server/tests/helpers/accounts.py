"""Steps that several tests of accounts share."""

from dataclasses import replace

from dev.gateways import get_fake_sms_sender
from kaadi.auth.pin_reset import issue_pin_reset_code
from kaadi.runtime import begin_transaction
from tests.helpers.requests import post_write

NEW_PIN = "7391"


def issue_reset_code(user):
    with begin_transaction() as connection:
        return issue_pin_reset_code(connection, user.id)


def post_pin_reset(client, user, reset_code, **overrides):
    fields = {"resetCode": reset_code, "newPin": NEW_PIN}
    return post_write(client, user, "/me/pin-reset", **fields | overrides)


def reset_pin(client, user):
    """Return the login with its new PIN."""
    post_pin_reset(client, user, issue_reset_code(user))
    return replace(user, transaction_pin=NEW_PIN)


def sign_in(client, phone, **fields):
    """Request an SMS code, and return the response to its verification."""
    client.post("/auth/otp", json={"phone": phone})
    otp_code = get_fake_sms_sender().get_latest_otp_code(phone)
    return client.post("/auth/verify", json={"phone": phone, "otpCode": otp_code, **fields})
