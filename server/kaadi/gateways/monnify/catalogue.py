"""Billers and their products."""

import re
from collections.abc import Iterator
from typing import Literal, TypeVar

import structlog
from pydantic import Field, ValidationError

from kaadi.gateways.monnify.amounts import KoboFromNaira
from kaadi.gateways.monnify.client import MonnifyClient
from kaadi.gateways.monnify.conditions import create_condition_alert
from kaadi.gateways.monnify.envelope import MonnifyModel
from kaadi.gateways.payment_provider import (
    BillCategory,
    Biller,
    MeterType,
    Network,
    Plan,
    ProviderCondition,
    ProviderUnavailableError,
)

logger = structlog.get_logger()

BILLS_PATH = "/api/v1/vas/bills-payment"
PAGE_SIZE = 100
MAX_PAGE_COUNT = 50

AIRTIME_CATEGORY_CODE = "AIRTIME"
DATA_BUNDLE_CATEGORY_CODE = "DATA_BUNDLE"
CATEGORY_CODES = {
    BillCategory.TV: "CABLE_TV",
    BillCategory.ELECTRICITY: "ELECTRICITY",
    BillCategory.INTERNET: "DATA",
}
NETWORK_BILLER_CODES = {
    Network.MTN: "MTN",
    Network.AIRTEL: "AIRTEL",
    Network.GLO: "GLO",
    Network.NINE_MOBILE: "9MOBILE",
}
TOP_UP_PATTERN = re.compile(r"top.?up|\bairtime\b|\bvtu\b", re.IGNORECASE)
DAYS_BY_DURATION_UNIT = {"DAILY": 1, "WEEKLY": 7, "MONTHLY": 30, "YEARLY": 365}
# No field holds the meter type. It appears in a product's name or code: "product-ikedc-pre".
METER_TYPE_PATTERNS = {
    MeterType.PREPAID: re.compile(r"pre.?paid|\bpre\b", re.IGNORECASE),
    MeterType.POSTPAID: re.compile(r"post.?paid|\bpost\b", re.IGNORECASE),
}


class _Page(MonnifyModel):
    content: list[object]
    next_page: int | None = None


class _Code(MonnifyModel):
    code: str


class _Item(MonnifyModel):
    """A biller or a product. The sandbox sends `category`; the API reference, `categories`."""

    code: str
    name: str
    category: _Code | None = None
    categories: list[_Code] | None = None

    def has_category(self, category_code: str) -> bool:
        return _Code(code=category_code) in [self.category, *(self.categories or [])]


class _Metadata(MonnifyModel):
    duration: int | None = None
    duration_unit: str | None = None


class _Product(_Item):
    price_type: Literal["FIXED", "OPEN"]
    price_kobo: KoboFromNaira | None = Field(default=None, alias="price")
    minimum_kobo: KoboFromNaira | None = Field(default=None, alias="minAmount")
    maximum_kobo: KoboFromNaira | None = Field(default=None, alias="maxAmount")
    metadata: _Metadata | None = None


ItemT = TypeVar("ItemT", bound=_Item)


def list_billers(client: MonnifyClient, category: BillCategory) -> list[Biller]:
    category_code = CATEGORY_CODES[category]
    return [
        Biller(item.code, item.name, category)
        for item in _iterate_items(client, "billers", _Item, category_code=category_code)
        if item.has_category(category_code)
    ]


def list_data_plans(client: MonnifyClient, network: Network) -> list[Plan]:
    return [
        _convert_to_plan(product)
        for product in _list_products(client, NETWORK_BILLER_CODES[network])
        if product.has_category(DATA_BUNDLE_CATEGORY_CODE) and product.price_type == "FIXED"
    ]


def list_biller_plans(client: MonnifyClient, biller: Biller) -> list[Plan]:
    has_meters = biller.category is BillCategory.ELECTRICITY
    return [
        _convert_to_plan(product, _find_meter_type(product) if has_meters else None)
        for product in _list_products(client, biller.code)
    ]


def get_airtime_plan(client: MonnifyClient, network: Network) -> Plan:
    """Voice bundles are open-priced airtime too, so only its name identifies the top-up."""
    products = [
        product
        for product in _list_products(client, NETWORK_BILLER_CODES[network])
        if product.has_category(AIRTIME_CATEGORY_CODE) and product.price_type == "OPEN"
    ]
    top_ups = [product for product in products if TOP_UP_PATTERN.search(product.name)]
    if len(top_ups) != 1:
        names = ", ".join(f"{product.name} ({product.code})" for product in products)
        raise ProviderUnavailableError(
            f"{network} must have one top-up product, but has {len(top_ups)} among [{names}]",
            create_condition_alert(ProviderCondition.AIRTIME_PRODUCT_UNKNOWN),
        )
    return _convert_to_plan(top_ups[0])


def _list_products(client: MonnifyClient, biller_code: str) -> list[_Product]:
    products = _iterate_items(client, "biller-products", _Product, biller_code=biller_code)
    return [product for product in products if product.price_type == "OPEN" or product.price_kobo]


def _iterate_items(
    client: MonnifyClient, resource: str, model: type[ItemT], **query: str
) -> Iterator[ItemT]:
    """Yield the items of every page. One malformed item does not hide the others."""
    for page_index in range(MAX_PAGE_COUNT):
        envelope = client.get(f"{BILLS_PATH}/{resource}", **query, page=page_index, size=PAGE_SIZE)
        page = envelope.parse_body(_Page)
        for item in page.content:
            try:
                yield model.model_validate(item)
            except ValidationError as error:
                logger.warning("catalogue_item_skipped", error=str(error), **query)
        if page.next_page is None:
            return
    raise ProviderUnavailableError(f"{resource} has more than {MAX_PAGE_COUNT} pages")


def _convert_to_plan(product: _Product, meter_type: MeterType | None = None) -> Plan:
    return Plan(
        product.code,
        product.name,
        price_kobo=product.price_kobo if product.price_type == "FIXED" else None,
        minimum_kobo=product.minimum_kobo or None,
        maximum_kobo=product.maximum_kobo or None,
        validity_days=_calculate_validity_days(product.metadata or _Metadata()),
        meter_type=meter_type,
    )


def _calculate_validity_days(metadata: _Metadata) -> int | None:
    unit_days = DAYS_BY_DURATION_UNIT.get(metadata.duration_unit or "")
    return metadata.duration * unit_days if metadata.duration and unit_days else None


def _find_meter_type(product: _Product) -> MeterType | None:
    for meter_type, pattern in METER_TYPE_PATTERNS.items():
        if pattern.search(f"{product.name} {product.code}"):
            return meter_type
    return None
