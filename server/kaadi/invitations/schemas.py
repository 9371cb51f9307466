"""Requests and responses of the invitation routes."""

from datetime import datetime
from uuid import UUID

from kaadi.api.fields import NormalizedText, Phone, TransactionPin
from kaadi.api.models import ApiModel, WriteRequest


class InviteeQuery(ApiModel):
    phone: Phone


class InviteeResponse(ApiModel):
    name: NormalizedText
    phone: str


class InvitationRequest(WriteRequest):
    operation = "InvitationRequest"

    transaction_pin: TransactionPin
    phone: Phone


class InvitationWithdrawalRequest(WriteRequest):
    operation = "InvitationWithdrawalRequest"

    transaction_pin: TransactionPin


class InvitationAcceptanceRequest(WriteRequest):
    operation = "InvitationAcceptanceRequest"

    transaction_pin: TransactionPin


class InvitationDeclineRequest(WriteRequest):
    operation = "InvitationDeclineRequest"


class InvitationResponse(InviteeResponse):
    id: UUID
    super_agent_name: NormalizedText
    super_agent_phone: str
    created_at: datetime
    expires_at: datetime


class InvitationPage(ApiModel):
    items: list[InvitationResponse]
    next_cursor: str | None
