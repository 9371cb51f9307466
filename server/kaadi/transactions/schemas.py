"""Requests and responses of the transaction routes."""

from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field, model_validator

from kaadi.api.fields import SINGLE_LINE_TEXT, NormalizedText
from kaadi.api.models import ApiModel
from kaadi.api.pagination import PageQuery
from kaadi.db.models.transactions import TransactionStatus, TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.hashing import HashPurpose, hash_secret
from kaadi.transactions.counterparties import Counterparty
from kaadi.transactions.receipt_numbers import format_receipt_number

MAX_RANGE_DAY_COUNT = 366
_SIGNATURE_BYTE_COUNT = 16

# The bounds keep date arithmetic and time zone conversion from overflowing.
LagosDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2999, 12, 31))]
SearchText = Annotated[str, StringConstraints(max_length=100), SINGLE_LINE_TEXT]


class TransactionResponse(ApiModel):
    id: UUID
    sequence_number: int = Field(exclude=True)
    is_unresolved: bool = Field(description="True while it is pending or awaits its token.")
    reference: UUID
    type: TransactionType
    status: TransactionStatus
    direction: Direction
    amount_kobo: int
    fee_kobo: int
    counterparty: Counterparty
    narration: NormalizedText | None
    token: str | None
    units: str | None = Field(description="The electricity units of a prepaid bill.")
    session_id: str | None = Field(description="The interbank session ID of a payout.")
    card_count: int = Field(description="The number of cards in a deposit or its refund, else 1.")
    card_used_at: datetime | None = Field(
        default=None, description="When the card of a sale was redeemed."
    )
    provider_fee_kobo: int | None = Field(exclude=True)
    provider_commission_kobo: int | None = Field(exclude=True)
    balance_after_kobo: int | None = Field(
        description="The balance after the debit, credit or refund; null if it did not change."
    )
    linked_transaction_id: UUID | None = Field(
        description="Links a failed deposit and its refund, the two sides of a wallet transfer, "
        "or a free resend to its deposit."
    )
    version: int = Field(description="Increases when the status or token changes.")
    created_at: datetime
    completed_at: datetime | None

    @computed_field  # type: ignore[prop-decorator]  # mypy does not support decorated properties.
    @property
    def receipt_number(self) -> str:
        return format_receipt_number(self.sequence_number)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def verification_path(self) -> str:
        """The path of a page on this server that shows the live status without sign-in."""
        signature = hash_secret(HashPurpose.RECEIPT, self.id.hex)[:_SIGNATURE_BYTE_COUNT]
        return f"/r/{self.receipt_number}-{signature.hex()}"


class TransactionPage(ApiModel):
    items: list[TransactionResponse]
    next_cursor: str | None


class TransactionScope(StrEnum):
    WALLET = "wallet"
    SALES = "sales"


class ScopeQuery(ApiModel):
    scope: TransactionScope | None = Field(
        default=None,
        description="`wallet` omits card sales. `sales` is the card sales of an agent, or of a "
        "super agent's group. The default is all of the caller's own transactions.",
    )
    agent_id: UUID | None = Field(default=None, description="Implies the scope `sales`.")


class TransactionQuery(ScopeQuery, PageQuery):
    type: list[TransactionType] = Field(default=[], description="Repeat it to match several types.")
    status: list[TransactionStatus] = Field(
        default=[], description="Repeat it to match several statuses."
    )
    direction: Direction | None = None
    start_date: LagosDate | None = None
    end_date: LagosDate | None = None
    reference: UUID | None = Field(
        default=None,
        description="An empty result after a payment's `expiresAt` proves that it was not made.",
    )
    search: SearchText | None = Field(
        default=None,
        description="Words, numbers, amounts and a date that a row or receipt shows, in any order.",
    )

    @model_validator(mode="after")
    def check_date_range(self) -> Self:
        if self.start_date and self.end_date and self.start_date > self.end_date:
            raise ValueError(f"startDate {self.start_date} is after endDate {self.end_date}")
        return self


class DateRangeQuery(ApiModel):
    start_date: LagosDate
    end_date: LagosDate

    @model_validator(mode="after")
    def check_day_count(self) -> Self:
        day_count = (self.end_date - self.start_date).days + 1
        if not 1 <= day_count <= MAX_RANGE_DAY_COUNT:
            raise ValueError(
                f"startDate to endDate must span 1 to {MAX_RANGE_DAY_COUNT} days, got {day_count}"
            )
        return self


class StatisticsQuery(DateRangeQuery, ScopeQuery):
    pass


class Total(ApiModel):
    amount_kobo: int
    count: int


class TypeTotal(Total):
    type: TransactionType


class DayTotal(Total):
    date: date


class FlowTotal(Total):
    """The money that moved in one direction."""

    by_type: list[TypeTotal] = Field(description="Largest amount first.")
    by_day: list[DayTotal] = Field(description="Oldest first; omits days without transactions.")


class DenominationTotal(Total):
    denomination_kobo: int


class AgentTotal(Total):
    agent_id: UUID
    full_name: NormalizedText


class StatisticsResponse(ApiModel):
    """Totals of successful transactions. Amounts exclude fees."""

    total_kobo: int
    count: int
    money_in_kobo: int
    money_out_kobo: int
    fee_kobo: int
    by_type: list[TypeTotal] = Field(description="Largest amount first.")
    by_day: list[DayTotal] = Field(description="Oldest first; omits days without transactions.")
    by_denomination: list[DenominationTotal] = Field(description="Sales, largest amount first.")
    by_agent: list[AgentTotal] = Field(
        description="Largest amount first; empty unless the scope is a super agent's group."
    )
    inflow: FlowTotal = Field(description="Credits and, unlike moneyInKobo, deposited cards.")
    outflow: FlowTotal = Field(description="Debits, including deposits.")
