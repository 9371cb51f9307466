"""Requests and responses of the outlet routes."""

from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, StrictBool, StringConstraints

from kaadi.api.fields import SINGLE_LINE_TEXT
from kaadi.api.models import ApiModel, WriteRequest
from kaadi.api.pagination import PageQuery
from kaadi.outlets.states import StateName, parse_state_name
from kaadi.transactions.schemas import SearchText

MIN_OUTLET_TEXT_LENGTH = 2
MAX_OUTLET_NAME_LENGTH = 60
MAX_OUTLET_TOWN_LENGTH = 40
MAX_OUTLET_ADDRESS_LENGTH = 120

State = Annotated[StateName, BeforeValidator(parse_state_name)]


class OutletRequest(WriteRequest):
    operation = "OutletRequest"

    name: Annotated[
        str,
        StringConstraints(min_length=MIN_OUTLET_TEXT_LENGTH, max_length=MAX_OUTLET_NAME_LENGTH),
        SINGLE_LINE_TEXT,
    ]
    state: State
    town: Annotated[
        str,
        StringConstraints(min_length=MIN_OUTLET_TEXT_LENGTH, max_length=MAX_OUTLET_TOWN_LENGTH),
        SINGLE_LINE_TEXT,
    ]
    address: Annotated[
        str,
        StringConstraints(min_length=MIN_OUTLET_TEXT_LENGTH, max_length=MAX_OUTLET_ADDRESS_LENGTH),
        SINGLE_LINE_TEXT,
    ]
    is_listed: StrictBool


class OutletResponse(ApiModel):
    name: str
    state: StateName
    town: str
    address: str
    is_listed: bool


class OwnOutletResponse(ApiModel):
    outlet: OutletResponse | None


class OutletQuery(PageQuery):
    state: State
    search: SearchText = Field(default="", description="Part of a town, name or address.")


class ListedOutlet(ApiModel):
    id: UUID
    name: str
    town: str
    address: str
    phone: str
    denominations_kobo: list[int] = Field(description="What the agent can sell now, ascending.")


class OutletPage(ApiModel):
    items: list[ListedOutlet]
    next_cursor: str | None
