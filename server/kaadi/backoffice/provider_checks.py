"""Compares the provider's account and catalogue with what Kaadi expects. Moves no money."""

import re
from collections.abc import Callable, Iterator
from enum import StrEnum

from kaadi.gateways.banks import BANKS_BY_CODE
from kaadi.gateways.payment_provider import (
    BillCategory,
    Biller,
    Network,
    PaymentProvider,
    ProviderUnavailableError,
)
from kaadi.money import format_naira


class Severity(StrEnum):
    OK = "ok"
    WARNING = "warning"
    ERROR = "error"


Finding = tuple[Severity, str]


def check_provider(provider: PaymentProvider) -> list[tuple[Severity, str, str]]:
    """Return the severity, check name and detail of each finding."""
    checks = {
        "credentials": _check_credentials,
        "banks": _check_banks,
        "networks": _check_networks,
        "billers": _check_billers,
    }
    return [
        (severity, name, detail)
        for name, check in checks.items()
        for severity, detail in _run_check(check, provider)
    ]


def _run_check(
    check: Callable[[PaymentProvider], Iterator[Finding]], provider: PaymentProvider
) -> Iterator[Finding]:
    try:
        yield from check(provider)
    except ProviderUnavailableError as error:
        yield Severity.ERROR, str(error)


def _check_credentials(provider: PaymentProvider) -> Iterator[Finding]:
    yield Severity.OK, f"Accepted; the balance is {format_naira(provider.get_balance_kobo())}"


def _check_banks(provider: PaymentProvider) -> Iterator[Finding]:
    provider_names = provider.list_banks()
    match_count = 0
    for code, bank in BANKS_BY_CODE.items():
        if code not in provider_names:
            yield Severity.ERROR, f"{code} {bank.name} is not in the provider's list"
        elif _normalize_name(bank.name) not in _normalize_name(provider_names[code]):
            yield Severity.WARNING, f"{code} {bank.name} is {provider_names[code]} at the provider"
        else:
            match_count += 1
    yield Severity.OK, f"{match_count} of {len(BANKS_BY_CODE)} match by code and name"


def _normalize_name(name: str) -> str:
    return re.sub(r"\W", "", name).casefold()


def _check_networks(provider: PaymentProvider) -> Iterator[Finding]:
    for network in Network:
        yield _check_airtime(provider, network)
        plan_count = len(provider.list_plans(network))
        severity = Severity.OK if plan_count else Severity.ERROR
        yield severity, f"{network} has {plan_count} data plans"


def _check_airtime(provider: PaymentProvider, network: Network) -> Finding:
    try:
        plan = provider.get_airtime_plan(network)
    except ProviderUnavailableError as error:
        return Severity.ERROR, str(error)
    minimum = f", from {format_naira(plan.minimum_kobo)}" if plan.minimum_kobo else ""
    return Severity.OK, f"{network} airtime is {plan.name} ({plan.code}){minimum}"


def _check_billers(provider: PaymentProvider) -> Iterator[Finding]:
    for category in BillCategory:
        billers = provider.list_billers(category)
        if billers:
            yield Severity.OK, f"{category}: {', '.join(biller.name for biller in billers)}"
        else:
            yield Severity.ERROR, f"{category} has no billers"
        for biller in billers:
            yield from _check_biller_plans(provider, biller)


def _check_biller_plans(provider: PaymentProvider, biller: Biller) -> Iterator[Finding]:
    plans = provider.list_plans(biller)
    if not plans:
        yield Severity.WARNING, f"{biller.name} has no plans"
    for plan in plans:
        if biller.category is BillCategory.ELECTRICITY and plan.meter_type is None:
            yield Severity.WARNING, f"{biller.name}: {plan.name} is neither prepaid nor postpaid"
