"""Requests and responses of the sign-in routes."""

from kaadi.accounts.schemas import UserResponse
from kaadi.api.fields import Phone, SixDigitCode
from kaadi.api.models import ApiModel


class OtpRequest(ApiModel):
    phone: Phone


class OtpResponse(ApiModel):
    expires_in_seconds: int


class VerifyRequest(ApiModel):
    phone: Phone
    otp_code: SixDigitCode


class SessionResponse(ApiModel):
    access_token: str
    user: UserResponse
