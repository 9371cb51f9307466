"""Settles a payment on the operator's decision, when the provider's API gives no final status."""

from collections.abc import Callable
from dataclasses import dataclass, field, replace
from datetime import timedelta

from sqlalchemy import Connection, RowMapping

from kaadi.backoffice.errors import CommandError
from kaadi.backoffice.transaction_lookup import require_transaction
from kaadi.clock import get_current_time
from kaadi.db.models.transactions import TransactionStatus
from kaadi.gateways.payment_provider import ProviderOutcome, ProviderResult
from kaadi.payment_types import EXTERNAL_TYPES
from kaadi.payments.requery import REQUERY_MIN_AGE, query_provider_status
from kaadi.payments.settlement import REFUNDED_STATUSES, apply_provider_result
from kaadi.transactions.schemas import TransactionResponse

FINAL_OUTCOMES = (ProviderOutcome.SUCCESSFUL, ProviderOutcome.FAILED)


@dataclass(frozen=True)
class Resolution:
    """`is_confirmed` means that the provider's staff confirmed `outcome` outside the API."""

    outcome: ProviderOutcome
    is_confirmed: bool
    token: str | None = field(repr=False)
    fee_kobo: int | None = None
    commission_kobo: int | None = None


def resolve_payment(
    payment: RowMapping, resolution: Resolution, before_apply: Callable[[Connection], None]
) -> TransactionResponse:
    """`before_apply` runs in the database transaction that settles the payment."""
    _check_applicable(payment, resolution)
    provider_result = query_provider_status(payment)
    _check_against_provider(payment, resolution, provider_result)

    def prepare_settlement(connection: Connection) -> None:
        current = require_transaction(connection, payment["sequence_number"])
        if current["version"] != payment["version"]:
            raise CommandError(
                f"The payment changed during this command and is now {current['status']}"
            )
        before_apply(connection)

    result = replace(
        provider_result,
        outcome=resolution.outcome,
        token=provider_result.token or resolution.token,
        fee_kobo=provider_result.fee_kobo or resolution.fee_kobo,
        commission_kobo=provider_result.commission_kobo or resolution.commission_kobo,
    )
    return apply_provider_result(payment["id"], result, prepare_settlement)


def _check_applicable(payment: RowMapping, resolution: Resolution) -> None:
    is_success = resolution.outcome is ProviderOutcome.SUCCESSFUL
    if payment["type"] not in EXTERNAL_TYPES:
        raise CommandError(f"A {payment['type']} transaction has no provider result to resolve")
    if payment["status"] in REFUNDED_STATUSES:
        raise CommandError(f"The payment is already {payment['status']} and refunded")
    if resolution.token is not None and not (is_success and payment["requires_token"]):
        raise CommandError("--token applies only to a successful prepaid electricity payment")
    if is_success and payment["status"] is TransactionStatus.SUCCESSFUL:
        if not payment["is_unresolved"]:
            raise CommandError("The payment is already successful")
        if resolution.token is None:
            raise CommandError("The payment is successful but has no token; add --token")


def _check_against_provider(
    payment: RowMapping, resolution: Resolution, provider_result: ProviderResult
) -> None:
    if provider_result.outcome is resolution.outcome:
        return
    if provider_result.outcome in FINAL_OUTCOMES:
        raise CommandError(
            f"The provider reports the payment as {provider_result.outcome}, "
            f"so it cannot be resolved as {resolution.outcome}"
        )
    if payment["status"] is TransactionStatus.PENDING:
        _check_not_in_progress(payment, resolution, provider_result)
    elif resolution.outcome is ProviderOutcome.FAILED:
        raise CommandError(
            "The provider delivered this payment and reports no reversal, so it cannot be refunded"
        )


def _check_not_in_progress(
    payment: RowMapping, resolution: Resolution, provider_result: ProviderResult
) -> None:
    if get_current_time() - payment["created_at"] <= REQUERY_MIN_AGE:
        raise CommandError(
            f"The payment is less than {REQUERY_MIN_AGE // timedelta(minutes=1)} minutes old "
            "and may still be in progress"
        )
    if resolution.is_confirmed:
        return
    # The provider can deliver a purchase and still not find it by its reference.
    provider_state = (
        "has no record of the payment, which does not prove that it was not delivered"
        if provider_result.outcome is ProviderOutcome.NOT_FOUND
        else "reports the payment as pending, or did not answer"
    )
    raise CommandError(
        f"The provider {provider_state}. "
        "Confirm the outcome with the provider, then add --confirmed-by-provider"
    )
