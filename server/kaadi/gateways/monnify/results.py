"""The rules that payouts and vends share for converting a payment record to a result."""

from collections.abc import Callable, Mapping
from uuid import UUID

import structlog

from kaadi.gateways.monnify.amounts import KoboFromNaira
from kaadi.gateways.monnify.envelope import Envelope, MonnifyModel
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


def find_record_problem(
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
    envelope: Envelope, query: StatusQuery, provider_ref: str, problem: str
) -> ProviderResult:
    """Leave the transaction as it is and ask the operator to review it."""
    alert = ProviderAlert(
        f"provider_response_needs_review:{query.transaction_id}",
        f"For transaction {query.transaction_id}, Monnify reported {problem}. No refund was made. "
        f"Look up reference {provider_ref} in the Monnify dashboard.",
    )
    return ProviderResult(
        ProviderOutcome.PENDING, provider_ref, response_body=envelope.text, alert=alert
    )


def create_unsent_result(transaction_id: UUID, error: Exception) -> ProviderResult:
    """A step before the order failed, so Monnify never received it and a refund is safe."""
    logger.warning("order_not_sent", transaction_id=str(transaction_id), error=repr(error))
    return ProviderResult(ProviderOutcome.FAILED)


def confirm_refusal(
    refusal: Envelope, query_status: Callable[[], ProviderResult]
) -> ProviderResult:
    """A refused order has failed only if a status query then finds it failed, or not at all."""
    try:
        result = query_status()
    except ProviderUnavailableError:
        return ProviderResult(ProviderOutcome.PENDING, response_body=refusal.text)
    if result.outcome is ProviderOutcome.NOT_FOUND:
        return ProviderResult(ProviderOutcome.FAILED, response_body=refusal.text)
    return result
