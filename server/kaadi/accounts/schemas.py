"""Requests and responses of the account routes."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, StringConstraints

from kaadi.api.fields import SINGLE_LINE_TEXT, NewPin, SixDigitCode, TransactionPin
from kaadi.api.models import ApiModel, WriteRequest
from kaadi.db.models.users import Role

MIN_NAME_LENGTH = 2
MAX_NAME_LENGTH = 80


def _require_letter(full_name: str) -> str:
    if not any(character.isalpha() for character in full_name):
        raise ValueError("fullName must contain a letter")
    return full_name


FullName = Annotated[
    str,
    StringConstraints(min_length=MIN_NAME_LENGTH, max_length=MAX_NAME_LENGTH),
    SINGLE_LINE_TEXT,
    AfterValidator(_require_letter),
]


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


class ProfileRequest(WriteRequest):
    operation = "ProfileRequest"

    full_name: FullName
    transaction_pin: NewPin


class PinChangeRequest(WriteRequest):
    operation = "PinChangeRequest"

    current_pin: TransactionPin
    new_pin: NewPin


class PinResetRequest(WriteRequest):
    operation = "PinResetRequest"

    reset_code: SixDigitCode
    new_pin: NewPin
