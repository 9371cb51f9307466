"""`flask provider`."""

import re
from collections.abc import Callable, Iterator
from enum import StrEnum

from kaadi.backoffice.errors import CommandError
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.output import print_table
from kaadi.gateways.banks import BANKS_BY_CODE
from kaadi.gateways.payment_provider import (
    BillCategory,
    Biller,
    Network,
    PaymentProvider,
    ProviderUnavailableError,
)
from kaadi.money import format_naira
from kaadi.runtime import get_runtime

provider_commands = CommandGroup("provider", help="Check the payment provider.")


class Severity(StrEnum):
    OK = "ok"
    WARNING = "warning"
    ERROR = "error"


Finding = tuple[Severity, str]


@provider_commands.command("check")
def run_check_command() -> None:
    """Check the credentials, and compare the bank list and billers with the provider's.

    Moves no money. Exits with code 1 if any line is an error.
    """
    provider = get_runtime().gateways.payment_provider
    checks = {
        "credentials": _check_credentials,
        "banks": _check_banks,
        "networks": _check_networks,
        "billers": _check_billers,
    }
    rows = [
        (severity, name, detail)
        for name, check in checks.items()
        for severity, detail in _run_check(check, provider)
    ]
    print_table(["Result", "Check", "Detail"], rows)
    if any(severity is Severity.ERROR for severity, _, _ in rows):
        raise CommandError("The provider check found errors")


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
