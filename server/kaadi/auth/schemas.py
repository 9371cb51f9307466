"""Requests and responses of the account routes."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, StringConstraints

from kaadi.api.fields import SINGLE_LINE_TEXT, NewPin, Phone, SixDigitCode, TransactionPin
from kaadi.api.models import ApiModel, WriteRequest
from kaadi.db.models.users import Role


def _require_letter(full_name: str) -> str:
    if not any(character.isalpha() for character in full_name):
        raise ValueError("fullName must contain a letter")
    return full_name


FullName = Annotated[
    str,
    StringConstraints(min_length=2, max_length=80),
    SINGLE_LINE_TEXT,
    AfterValidator(_require_letter),
]


class OtpRequest(ApiModel):
    phone: Phone


class OtpResponse(ApiModel):
    expires_in_seconds: int


class VerifyRequest(ApiModel):
    phone: Phone
    otp_code: SixDigitCode


class UserResponse(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    phone: str
    full_name: str | None
    role: Role
    is_profile_complete: bool
    pin_locked_until: datetime | None
    card_entry_locked_until: datetime | None
    created_at: datetime


class SessionResponse(ApiModel):
    access_token: str
    user: UserResponse


class ProfileRequest(WriteRequest):
    full_name: FullName
    transaction_pin: NewPin


class PinChangeRequest(WriteRequest):
    current_pin: TransactionPin
    new_pin: NewPin


class PinResetRequest(WriteRequest):
    reset_code: SixDigitCode
    new_pin: NewPin
