"""Bank payouts, which Monnify calls disbursements."""

from dataclasses import replace

from pydantic import Field

from kaadi.gateways.monnify.amounts import KoboFromNaira, convert_to_naira
from kaadi.gateways.monnify.client import ORDER_READ_TIMEOUT_SECONDS, MonnifyClient
from kaadi.gateways.monnify.conditions import create_condition_alert
from kaadi.gateways.monnify.envelope import Envelope
from kaadi.gateways.monnify.results import (
    PaymentRecord,
    confirm_refusal,
    create_review_result,
    create_unsent_result,
    find_record_problem,
)
from kaadi.gateways.payment_provider import (
    PaymentKind,
    PayoutOrder,
    ProviderCondition,
    ProviderOutcome,
    ProviderResult,
    ProviderUnavailableError,
    StatusQuery,
)

PAYOUT_PATH = "/api/v2/disbursements/single"
MIN_NARRATION_LENGTH = 3
DEFAULT_NARRATION = "Kaadi transfer"

OTP_STATUSES = ("PENDING_AUTHORIZATION", "OTP_EMAIL_DISPATCH_FAILED")
OUTCOMES_BY_STATUS: dict[str | None, ProviderOutcome] = {
    "SUCCESS": ProviderOutcome.SUCCESSFUL,
    "COMPLETED": ProviderOutcome.SUCCESSFUL,
    "FAILED": ProviderOutcome.FAILED,
    "REVERSED": ProviderOutcome.FAILED,
    "EXPIRED": ProviderOutcome.FAILED,
    "PENDING": ProviderOutcome.PENDING,
    "AWAITING_PROCESSING": ProviderOutcome.PENDING,
    "IN_PROGRESS": ProviderOutcome.PENDING,
    "PENDING_BATCH_AUTHORIZATION": ProviderOutcome.PENDING,
    **dict.fromkeys(OTP_STATUSES, ProviderOutcome.PENDING),
}

PROCESSING_ERROR_CODE = "D01"
NOT_FOUND_CODE = "D02"
INVALID_ACCOUNT_CODE = "D03"
LOW_BALANCE_CODE = "D04"
DUPLICATE_REFERENCE_CODE = "D05"
ADDRESS_NOT_ALLOWED_CODE = "D06"
SIMILAR_PAYOUT_CODE = "D07"

DEFINITE_FAILURE_CODES = (INVALID_ACCOUNT_CODE, LOW_BALANCE_CODE, ADDRESS_NOT_ALLOWED_CODE)
UNCONFIRMED_FAILURE_CODES = (PROCESSING_ERROR_CODE, SIMILAR_PAYOUT_CODE)
CONDITIONS_BY_CODE = {
    LOW_BALANCE_CODE: ProviderCondition.LOW_BALANCE,
    ADDRESS_NOT_ALLOWED_CODE: ProviderCondition.ADDRESS_NOT_ALLOWED,
    SIMILAR_PAYOUT_CODE: ProviderCondition.DUPLICATE_DETECTION_ENABLED,
}


class _Payout(PaymentRecord):
    amount_kobo: KoboFromNaira | None = Field(default=None, alias="amount")
    transaction_reference: str | None = None


def send_payout(client: MonnifyClient, order: PayoutOrder) -> ProviderResult:
    try:
        client.authenticate()
    except ProviderUnavailableError as error:
        return create_unsent_result(order.transaction_id, error)

    body = _build_request_body(order, client.settings.monnify_wallet_account_number)
    envelope = client.post(PAYOUT_PATH, body, ORDER_READ_TIMEOUT_SECONDS)
    query = StatusQuery(order.transaction_id, PaymentKind.PAYOUT, order.amount_kobo, None)
    if envelope.request_successful:
        return _interpret_record(envelope, query)

    result = _interpret_refusal(client, envelope, query)
    if condition := CONDITIONS_BY_CODE.get(envelope.response_code):
        return replace(result, alert=create_condition_alert(condition))
    return result


def get_payout_status(client: MonnifyClient, query: StatusQuery) -> ProviderResult:
    envelope = client.get(f"{PAYOUT_PATH}/summary", reference=query.transaction_id.hex)
    is_not_found = envelope.response_code == NOT_FOUND_CODE or envelope.reports_not_found(
        "Could not find disbursement"
    )
    if not is_not_found:
        return _interpret_record(envelope, query)
    if query.provider_ref is None:
        return ProviderResult(ProviderOutcome.NOT_FOUND)
    # NOT_FOUND leads to a refund, which is unsafe for a payout that Monnify has acknowledged.
    problem = "no record of a payout that it had received"
    return create_review_result(envelope, query, query.provider_ref, problem)


def _build_request_body(order: PayoutOrder, source_account_number: str) -> dict[str, object]:
    narration = order.narration or ""
    if len(narration) < MIN_NARRATION_LENGTH:
        narration = f"{DEFAULT_NARRATION} {narration}".strip()
    return {
        "amount": convert_to_naira(order.amount_kobo),
        "reference": order.transaction_id.hex,
        "narration": narration,
        "destinationBankCode": order.bank_code,
        "destinationAccountNumber": order.account_number,
        "destinationAccountName": order.account_name,
        "currency": "NGN",
        "sourceAccountNumber": source_account_number,
    }


def _interpret_record(envelope: Envelope, query: StatusQuery) -> ProviderResult:
    payout = envelope.parse_body(_Payout)
    reference = query.transaction_id.hex
    if problem := find_record_problem(payout, query, reference, OUTCOMES_BY_STATUS):
        return create_review_result(envelope, query, reference, problem)
    result = ProviderResult(
        OUTCOMES_BY_STATUS[payout.status],
        provider_ref=payout.transaction_reference or reference,
        response_body=envelope.text,
    )
    if payout.status in OTP_STATUSES:
        return replace(result, alert=create_condition_alert(ProviderCondition.PAYOUT_OTP_ENABLED))
    return result


def _interpret_refusal(
    client: MonnifyClient, envelope: Envelope, query: StatusQuery
) -> ProviderResult:
    if envelope.response_code in DEFINITE_FAILURE_CODES:
        return ProviderResult(ProviderOutcome.FAILED, response_body=envelope.text)
    if envelope.response_code in UNCONFIRMED_FAILURE_CODES:
        return confirm_refusal(envelope, lambda: get_payout_status(client, query))
    # A duplicate reference proves that Monnify holds a payout under that reference.
    is_duplicate = envelope.response_code == DUPLICATE_REFERENCE_CODE
    provider_ref = query.transaction_id.hex if is_duplicate else None
    return ProviderResult(ProviderOutcome.PENDING, provider_ref, response_body=envelope.text)
