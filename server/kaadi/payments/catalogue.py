"""The provider's billers and plans, cached in each process."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Lock

import structlog
from cachetools import TTLCache, cached

from kaadi.alerts.recording import commit_alert
from kaadi.errors import ApiError, ErrorCode
from kaadi.gateways.payment_provider import (
    BillCategory,
    BillCustomer,
    Biller,
    Network,
    PaymentProvider,
    Plan,
    ProviderUnavailableError,
)
from kaadi.runtime import get_runtime
from kaadi.wallets.limits import check_amount_range

logger = structlog.get_logger()

CACHE_TTL_SECONDS = 600
CACHE_MAX_ENTRIES = 512


@contextmanager
def use_provider_for_lookup(
    unavailable_code: ErrorCode = ErrorCode.PROVIDER_UNAVAILABLE,
) -> Iterator[PaymentProvider]:
    """Yield the provider for a call that moves no money, so that an outage is a refusal."""
    try:
        yield get_runtime().gateways.payment_provider
    except ProviderUnavailableError as error:
        logger.warning("provider_lookup_failed", error=str(error))
        if error.alert is not None:
            commit_alert(error.alert.cause, error.alert.message)
        raise ApiError(unavailable_code, "The payment provider's lookup is unavailable") from None


@cached(TTLCache(CACHE_MAX_ENTRIES, CACHE_TTL_SECONDS), lock=Lock())
def list_billers(category: BillCategory) -> list[Biller]:
    with use_provider_for_lookup() as provider:
        return provider.list_billers(category)


@cached(TTLCache(CACHE_MAX_ENTRIES, CACHE_TTL_SECONDS), lock=Lock())
def list_plans(seller: Network | Biller) -> list[Plan]:
    with use_provider_for_lookup() as provider:
        return provider.list_plans(seller)


def get_biller(biller_code: str) -> Biller:
    for category in BillCategory:
        for biller in list_billers(category):
            if biller.code == biller_code:
                return biller
    raise ApiError(ErrorCode.NOT_FOUND, "billerCode is not in the catalogue")


def get_plan(seller: Network | Biller, plan_code: str) -> Plan:
    for plan in list_plans(seller):
        if plan.code == plan_code:
            return plan
    raise ApiError(ErrorCode.PLAN_NOT_FOUND, "planCode is not in the catalogue")


def get_airtime_plan(network: Network) -> Plan:
    with use_provider_for_lookup() as provider:
        return provider.get_airtime_plan(network)


def check_plan_amount(plan: Plan, customer: BillCustomer, amount_kobo: int) -> None:
    """A price that the provider states for `customer` replaces the catalogue's."""
    price_kobo = customer.price_kobo or plan.price_kobo
    if price_kobo is None:
        check_amount_range(amount_kobo, plan.minimum_kobo, plan.maximum_kobo)
    elif amount_kobo != price_kobo:
        message = f"amountKobo must equal the price {price_kobo}, got {amount_kobo}"
        raise ApiError(ErrorCode.PRICE_CHANGED, message, price_kobo=price_kobo)
    check_amount_range(amount_kobo, customer.minimum_kobo, customer.maximum_kobo)
