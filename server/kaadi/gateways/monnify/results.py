"""The rules that payouts and vends share for converting a payment record to a result."""

from collections.abc import Callable, Mapping
from dataclasses import replace
from uuid import UUID

import structlog
from pydantic import ValidationError

from kaadi.gateways.monnify.amounts import KoboFromNaira
from kaadi.gateways.monnify.envelope import TIMEOUT_PATTERN, Envelope, MonnifyModel
from kaadi.gateways.payment_provider import (
    ProviderAlert,
    ProviderOutcome,
    ProviderResult,
    ProviderUnavailableError,
    StatusQuery,
)

logger = structlog.get_logger()


class PaymentRecord(MonnifyModel):
    reference: str | None = None
    status: str | None = None
    amount_kobo: KoboFromNaira | None = None


class _StoredRefusal(MonnifyModel):
    refusal: Envelope


def find_discrepancy(
    record: PaymentRecord,
    query: StatusQuery,
    expected_reference: str,
    outcomes_by_status: Mapping[str | None, ProviderOutcome],
) -> str | None:
    """Return the reason why `record` cannot decide the payment of `query`, if there is one."""
    if record.reference not in (None, expected_reference):
        return f"reference {record.reference} instead of {expected_reference}"
    if record.amount_kobo not in (None, query.amount_kobo):
        return f"an amount of {record.amount_kobo} kobo instead of {query.amount_kobo} kobo"
    if record.status not in outcomes_by_status:
        return f"the unrecognized status {record.status}"
    return None


def create_review_result(
    envelope: Envelope, query: StatusQuery, provider_ref: str, discrepancy: str
) -> ProviderResult:
    """Leave the transaction as it is and ask the operator to review it."""
    alert = ProviderAlert(
        f"provider_response_needs_review:{query.transaction_id}",
        f"For transaction {query.transaction_id}, Monnify reported {discrepancy}. "
        f"No refund was made. Look up reference {provider_ref} in the Monnify dashboard, then "
        "run 'transactions resolve'.",
    )
    return ProviderResult(
        ProviderOutcome.PENDING, provider_ref, response_body=envelope.text, alert=alert
    )


def create_unsent_result(transaction_id: UUID, error: Exception) -> ProviderResult:
    """A step before the order failed, so Monnify never received it and a refund is safe."""
    logger.warning("order_not_sent", transaction_id=str(transaction_id), error=repr(error))
    alert = error.alert if isinstance(error, ProviderUnavailableError) else None
    return ProviderResult(ProviderOutcome.FAILED, alert=alert)


def confirm_refusal(
    refusal: Envelope, query: StatusQuery, query_status: Callable[[StatusQuery], ProviderResult]
) -> ProviderResult:
    """A refused order has failed only if a status query then finds it failed, or not at all.

    The refusal is stored, so that a later query can decide if this one fails. One that mentions a
    timeout proves nothing, because the order may still be recorded.
    """
    if refusal.has_message(TIMEOUT_PATTERN):
        return ProviderResult(ProviderOutcome.PENDING, response_body=refusal.text)
    stored_refusal = _StoredRefusal(refusal=refusal).model_dump_json(by_alias=True)
    try:
        result = query_status(replace(query, stored_response=stored_refusal))
    except ProviderUnavailableError:
        result = ProviderResult(ProviderOutcome.PENDING)
    return replace(
        result,
        response_body=result.response_body or stored_refusal,
        alert=result.alert or refusal.find_alert(),
    )


def create_not_found_result(query: StatusQuery) -> ProviderResult:
    """Monnify has no record of the order, which is a definite failure if it had refused it."""
    try:
        _StoredRefusal.model_validate_json(query.stored_response or "")
    except ValidationError:
        return ProviderResult(ProviderOutcome.NOT_FOUND)
    return ProviderResult(ProviderOutcome.FAILED)
