"""Requests and responses of the name lookups and the catalogue."""

from pydantic import ConfigDict, Field

from kaadi.api.fields import NormalizedText, Phone
from kaadi.api.models import ApiModel
from kaadi.gateways.payment_provider import BillCategory, MeterType, Network
from kaadi.payments.schemas import CatalogueCode


class WalletLookupRequest(ApiModel):
    phone: Phone


class BillCustomerResponse(ApiModel):
    customer_name: NormalizedText
    price_kobo: int | None = Field(description="If set, it replaces the price of `planCode`.")
    minimum_kobo: int | None
    maximum_kobo: int | None


class DataPlanQuery(ApiModel):
    network: Network


class BillerQuery(ApiModel):
    category: BillCategory


class BillerPath(ApiModel):
    code: CatalogueCode


class BillerResponse(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    code: str
    name: NormalizedText
    category: BillCategory


class BillerList(ApiModel):
    items: list[BillerResponse]


class PlanResponse(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    code: str
    name: NormalizedText
    price_kobo: int | None = Field(description="Null if the user enters the amount.")
    minimum_kobo: int | None
    maximum_kobo: int | None
    validity_days: int | None
    meter_type: MeterType | None


class PlanList(ApiModel):
    items: list[PlanResponse]
