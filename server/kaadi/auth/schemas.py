"""Requests and responses of the sign-in routes."""

from uuid import UUID

from pydantic import Field

from kaadi.accounts.schemas import UserResponse
from kaadi.api.fields import CodeDigits, Phone, PinDigits, SixDigitCode
from kaadi.api.models import ApiModel


class OtpRequest(ApiModel):
    phone: Phone


class OtpResponse(ApiModel):
    expires_in_seconds: int
    sign_up_pause_seconds: int | None = Field(
        description="If set, only registered numbers get a code for this long. It does not depend "
        "on the requested number."
    )


class VerifyRequest(ApiModel):
    phone: Phone
    otp_code: SixDigitCode
    device_key: UUID | None = Field(
        default=None,
        repr=False,
        description="A random value that the device keeps across sign-outs.",
    )
    transaction_pin: PinDigits | None = Field(
        default=None,
        repr=False,
        description="Required unless deviceKey is that of the last sign-in.",
    )
    reset_code: CodeDigits | None = Field(
        default=None, repr=False, description="With newPin, replaces a forgotten transactionPin."
    )
    new_pin: PinDigits | None = Field(default=None, repr=False)


class SessionResponse(ApiModel):
    access_token: str
    user: UserResponse
