"""Requests and responses of the account routes."""

from datetime import datetime
from uuid import UUID

from pydantic import ConfigDict, Field

from kaadi.accounts.names import FullName
from kaadi.api.fields import (
    MAX_JSON_INTEGER,
    NewPin,
    NormalizedText,
    SixDigitCode,
    TransactionPin,
)
from kaadi.api.models import ApiModel, WriteRequest
from kaadi.db.models.users import Role
from kaadi.errors import ClosureBlocker


class UserResponse(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    phone: str
    full_name: NormalizedText | None
    role: Role
    is_profile_complete: bool
    pin_locked_until: datetime | None
    card_entry_locked_until: datetime | None
    capped_until: datetime | None = Field(description="The end of the cap after a PIN reset.")
    name_change_available_at: datetime | None = Field(description="Null if it is available now.")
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


class PinCheckRequest(ApiModel):
    transaction_pin: TransactionPin


class ResetCodeCheckRequest(ApiModel):
    reset_code: SixDigitCode


class NameChangeRequest(WriteRequest):
    operation = "NameChangeRequest"

    transaction_pin: TransactionPin
    full_name: FullName


class ClosureRequest(WriteRequest):
    operation = "ClosureRequest"

    transaction_pin: TransactionPin
    forfeited_kobo: int = Field(
        default=0,
        strict=True,
        ge=0,
        le=MAX_JSON_INTEGER,
        description="The whole balance, if it is under ₦100 and the user gives it up.",
    )


class ClosurePreviewResponse(ApiModel):
    blocker: ClosureBlocker | None
    available_at: datetime | None = Field(description="Set if the blocker ends by itself.")
    balance_kobo: int = Field(description="With no blocker, the required forfeitedKobo.")
