"""Requests and responses of the agent and super agent routes."""

from datetime import date, datetime
from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field

from kaadi.agents.serial_ranges import SerialBounds, SerialRange
from kaadi.api.fields import SINGLE_LINE_TEXT, AmountKobo
from kaadi.api.models import ApiModel, WriteRequest
from kaadi.api.pagination import PageQuery
from kaadi.cards.schemas import Serial
from kaadi.db.models.agents import MovementKind
from kaadi.transactions.schemas import TransactionResponse

LOW_STOCK_THRESHOLD = 10
MAX_MOVEMENT_QUANTITY = 10_000


class SerialPath(ApiModel):
    serial: Serial


class SaleRequest(WriteRequest):
    operation = "SaleRequest"

    serial: Serial


class SellableCardResponse(ApiModel):
    serial: str
    value_kobo: int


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


class AgentHomeResponse(ApiModel):
    sales_today: SalesTotal
    stock_levels: list[StockLevel] = Field(
        description="Includes recently sold denominations whose cardCount is 0."
    )
    recent_sales: list[TransactionResponse]


class SuperAgentHomeResponse(ApiModel):
    sales_today: SalesTotal
    stock_levels: list[StockLevel] = Field(description="The unallocated cards.")
    agent_count: int


class AgentQuery(PageQuery):
    search: Annotated[str, StringConstraints(max_length=80), SINGLE_LINE_TEXT] = Field(
        default="", description="Part of a name or phone number."
    )


class AgentSummary(ApiModel):
    id: UUID
    name: str
    phone: str
    is_frozen: bool
    stock: StockCount
    sales_today: SalesTotal


class AgentPage(ApiModel):
    items: list[AgentSummary]
    next_cursor: str | None


class AgentDetailResponse(AgentSummary):
    stock_items: list[StockItem]


class StockSelection(ApiModel):
    """The `quantity` lowest serials of a denomination, starting from `firstSerial` if given."""

    agent_id: UUID
    denomination_kobo: AmountKobo
    quantity: int = Field(strict=True, ge=1, le=MAX_MOVEMENT_QUANTITY)
    first_serial: Serial | None = None


class MovementRequest(WriteRequest, StockSelection):
    kind: ClassVar[MovementKind]

    expected_serial_ranges: list[SerialBounds] | None = Field(
        default=None, description="The previewed ranges. Any difference is STOCK_CHANGED."
    )


class AllocationRequest(MovementRequest):
    operation = "AllocationRequest"
    kind = MovementKind.ALLOCATION


class RecallRequest(MovementRequest):
    operation = "RecallRequest"
    kind = MovementKind.RECALL


class MovementPreviewResponse(ApiModel):
    serial_ranges: list[SerialRange]


class MovementResponse(ApiModel):
    id: UUID
    reference: UUID
    kind: MovementKind
    agent_id: UUID
    agent_name: str
    super_agent_name: str
    denomination_kobo: int
    quantity: int
    serial_ranges: list[SerialRange]
    created_at: datetime


class MovementQuery(PageQuery):
    agent_id: UUID | None = None


class MovementPage(ApiModel):
    items: list[MovementResponse]
    next_cursor: str | None
