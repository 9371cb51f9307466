"""Requests and responses of the /dev routes."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from dev.fakes.payment_provider import FakeMode
from kaadi.api.fields import MAX_JSON_INTEGER, AmountKobo, Phone
from kaadi.api.models import ApiModel
from kaadi.db.models.users import Role

MAX_CARD_QUANTITY = 100_000


class LoginQuery(ApiModel):
    role: Role


class LoginResponse(ApiModel):
    phone: str
    transaction_pin: str


class SmsQuery(ApiModel):
    phone: Phone


class SmsResponse(ApiModel):
    otp_code: str


class NewUserRequest(ApiModel):
    role: Role
    super_agent_id: UUID | None = None
    full_name: str | None = None
    balance_kobo: Annotated[int, Field(strict=True, ge=0, le=MAX_JSON_INTEGER)] = 0
    credit_limit_kobo: int | None = None


class NewUserResponse(ApiModel):
    id: UUID
    phone: str
    transaction_pin: str
    access_token: str


class NewCardsRequest(ApiModel):
    value_kobo: AmountKobo
    quantity: Annotated[int, Field(strict=True, ge=1, le=MAX_CARD_QUANTITY)]
    status: Literal["issued", "allocated", "sold"]
    super_agent_id: UUID | None = None
    agent_id: UUID | None = None


class NewCard(ApiModel):
    serial: str
    card_pin: str


class NewCardsResponse(ApiModel):
    items: list[NewCard]


class ProviderModesRequest(ApiModel):
    payout: FakeMode | None = None
    top_up: FakeMode | None = None
    pay_bill: FakeMode | None = None


class UserProviderModeRequest(ApiModel):
    user_id: UUID
    mode: FakeMode


class RequeryQuery(ApiModel):
    user_id: UUID | None = None
