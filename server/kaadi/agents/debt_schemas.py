"""Requests and responses of the debt routes."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kaadi.api.fields import NormalizedText, TransactionPin
from kaadi.api.models import ApiModel, ExpiringWriteRequest, WriteRequest
from kaadi.api.pagination import PageQuery
from kaadi.db.models.agents import DebtEventKind
from kaadi.money import KOBO_PER_NAIRA

# Bounds a remittance or credit limit, so that their sums stay exact as JSON numbers.
MAX_DEBT_AMOUNT_KOBO = 1_000_000_000 * KOBO_PER_NAIRA


class DebtResponse(ApiModel):
    balance_kobo: int = Field(description="Negative after an overpayment.")
    credit_limit_kobo: int
    available_kobo: int = Field(
        description="What can still be sold. For an agent, the group's limit and the cap after a "
        "PIN reset bound it too."
    )


class DebtScope(StrEnum):
    OWN = "own"
    AGENTS = "agents"


class DebtHistoryQuery(PageQuery):
    scope: DebtScope = DebtScope.OWN
    agent_id: UUID | None = Field(default=None, description="Implies the scope `agents`.")


class DebtChange(ApiModel):
    id: UUID
    balance_after_kobo: int
    created_at: datetime
    reversed_at: datetime | None
    reversible_until: datetime | None = Field(
        description="Set on an agent's remittance that is not reversed."
    )


class DebtEventResponse(DebtChange):
    """One change to a debt. Consecutive sales of one Lagos day are a single event."""

    kind: DebtEventKind
    amount_kobo: int = Field(description="Positive if it increased the debt.")
    card_count: int
    serial: str | None = Field(description="The card of a voided sale.")
    agent_id: UUID | None = Field(description="Null for a super agent's own debt.")
    agent_name: NormalizedText | None


class DebtEventPage(ApiModel):
    items: list[DebtEventResponse]
    next_cursor: str | None


class RemittanceRequest(ExpiringWriteRequest):
    operation = "RemittanceRequest"

    transaction_pin: TransactionPin
    agent_id: UUID
    amount_kobo: int = Field(strict=True, gt=0, le=MAX_DEBT_AMOUNT_KOBO)


class RemittanceReversalRequest(WriteRequest):
    operation = "RemittanceReversalRequest"

    transaction_pin: TransactionPin


class RemittanceQuery(ApiModel):
    reference: UUID


class RemittanceResponse(DebtChange):
    reference: UUID
    agent_id: UUID
    agent_name: NormalizedText
    amount_kobo: int


class RemittanceList(ApiModel):
    items: list[RemittanceResponse]
