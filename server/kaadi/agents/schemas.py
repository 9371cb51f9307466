"""Requests and responses of the agent and super agent routes."""

from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import Field, StrictBool, StringConstraints, computed_field

from kaadi.agents.debt_schemas import MAX_DEBT_AMOUNT_KOBO, DebtResponse
from kaadi.agents.serial_ranges import SerialBounds, SerialRange
from kaadi.api.fields import SINGLE_LINE_TEXT, AmountKobo, NormalizedText, PinDigits, TransactionPin
from kaadi.api.models import ApiModel, ExpiringWriteRequest, WriteRequest
from kaadi.api.pagination import PageQuery
from kaadi.cards.schemas import Serial
from kaadi.db.models.agents import MovementKind
from kaadi.errors import SalesBlock
from kaadi.transactions.schemas import TransactionResponse

LOW_STOCK_THRESHOLD = 10
MAX_MOVEMENT_QUANTITY = 10_000


class SerialPath(ApiModel):
    serial: Serial


class SaleRequest(ExpiringWriteRequest):
    operation = "SaleRequest"

    serial: Serial
    transaction_pin: PinDigits | None = Field(
        default=None, repr=False, exclude=True, description="Send it after PIN_REQUIRED."
    )


class SellableCardResponse(ApiModel):
    serial: str
    value_kobo: int
    requires_pin: bool


class SalesTotal(ApiModel):
    sale_date: date = Field(description="The Lagos day that the figures cover.")
    card_count: int
    amount_kobo: int


class StockCount(ApiModel):
    card_count: int

    @computed_field  # type: ignore[prop-decorator]  # mypy does not support decorated properties.
    @property
    def is_low(self) -> bool:
        return self.card_count < LOW_STOCK_THRESHOLD


class StockLevel(StockCount):
    denomination_kobo: int


class StockItem(StockLevel):
    serial_ranges: list[SerialRange]


class StockResponse(ApiModel):
    items: list[StockItem]


class Contact(ApiModel):
    name: NormalizedText
    phone: str


class AgentHomeResponse(ApiModel):
    sales_today: SalesTotal
    stock_levels: list[StockLevel] = Field(
        description="Includes recently sold denominations whose cardCount is 0."
    )
    recent_sales: list[TransactionResponse]
    debt: DebtResponse
    super_agent: Contact
    sales_block: SalesBlock | None = Field(
        description="Why even the cheapest card in stock cannot be sold."
    )


class SuperAgentHomeResponse(ApiModel):
    sales_today: SalesTotal
    stock_levels: list[StockLevel] = Field(description="The unallocated cards.")
    agent_count: int
    debt: DebtResponse
    agents_debt_kobo: int = Field(description="The total of the agents' positive debts.")


class AgentSort(StrEnum):
    SALES = "sales"
    DEBT = "debt"


class AgentQuery(PageQuery):
    sort: AgentSort = AgentSort.SALES
    search: Annotated[str, StringConstraints(max_length=80), SINGLE_LINE_TEXT] = Field(
        default="", description="Part of a name or phone number."
    )


class AgentSummary(ApiModel):
    id: UUID
    name: NormalizedText
    phone: str
    is_frozen: bool
    is_suspended: bool
    debt_kobo: int
    stock: StockCount
    sales_today: SalesTotal


class AgentPage(ApiModel):
    items: list[AgentSummary]
    next_cursor: str | None


class OutletSummary(ApiModel):
    name: NormalizedText
    town: str


class AgentDetailResponse(AgentSummary):
    stock_items: list[StockItem]
    credit_limit_kobo: int
    last_remittance_at: datetime | None
    outlet: OutletSummary | None


class AgentUpdateRequest(WriteRequest):
    operation = "AgentUpdateRequest"

    transaction_pin: TransactionPin
    credit_limit_kobo: Annotated[int, Field(strict=True, ge=0, le=MAX_DEBT_AMOUNT_KOBO)] | None = (
        None
    )
    is_suspended: StrictBool | None = None


class AgentRemovalRequest(WriteRequest):
    operation = "AgentRemovalRequest"

    transaction_pin: TransactionPin


class CardSelection(ApiModel):
    """The `quantity` lowest serials of a denomination, starting from `firstSerial` if given."""

    agent_id: UUID | None = Field(default=None, description="Omit it for unallocated cards.")
    denomination_kobo: AmountKobo
    quantity: int = Field(strict=True, ge=1, le=MAX_MOVEMENT_QUANTITY)
    first_serial: Serial | None = None


class StockSelection(CardSelection):
    """Cards to allocate to, or recall from, an agent."""

    agent_id: UUID


class MovementRequest(ExpiringWriteRequest, CardSelection):
    kind: ClassVar[MovementKind]

    expected_serial_ranges: list[SerialBounds] | None = Field(
        default=None, description="The previewed ranges. Any difference is STOCK_CHANGED."
    )


class AllocationRequest(MovementRequest):
    operation = "AllocationRequest"
    kind = MovementKind.ALLOCATION

    agent_id: UUID


class RecallRequest(MovementRequest):
    operation = "RecallRequest"
    kind = MovementKind.RECALL

    agent_id: UUID


class LossRequest(MovementRequest):
    operation = "LossRequest"
    kind = MovementKind.LOSS

    transaction_pin: TransactionPin


class MovementPreviewResponse(ApiModel):
    serial_ranges: list[SerialRange]


class MovementResponse(ApiModel):
    id: UUID
    reference: UUID
    kind: MovementKind
    agent_id: UUID | None = Field(description="Null for a loss or void of unallocated cards.")
    agent_name: NormalizedText | None
    super_agent_name: NormalizedText
    denomination_kobo: int
    quantity: int
    serial_ranges: list[SerialRange]
    created_at: datetime


class MovementQuery(PageQuery):
    agent_id: UUID | None = None
    reference: UUID | None = Field(
        default=None,
        description="An empty result after a movement's `expiresAt` proves that it was not made.",
    )


class MovementPage(ApiModel):
    items: list[MovementResponse]
    next_cursor: str | None
