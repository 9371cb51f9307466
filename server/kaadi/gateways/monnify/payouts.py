"""Bank payouts, which Monnify calls disbursements."""

from dataclasses import replace
from functools import partial

from pydantic import AliasChoices, Field

from kaadi.gateways.monnify.amounts import KoboFromNaira, RoundedKobo, convert_to_naira
from kaadi.gateways.monnify.client import (
    ORDER_READ_TIMEOUT_SECONDS,
    MonnifyClient,
    RequestNotSentError,
)
from kaadi.gateways.monnify.conditions import create_condition_alert
from kaadi.gateways.monnify.envelope import Envelope
from kaadi.gateways.monnify.results import (
    PaymentRecord,
    confirm_refusal,
    create_not_found_result,
    create_review_result,
    create_unsent_result,
    find_discrepancy,
)
from kaadi.gateways.payment_provider import (
    PaymentKind,
    PayoutOrder,
    ProviderCondition,
    ProviderOutcome,
    ProviderResult,
    StatusQuery,
)

PAYOUT_PATH = "/api/v2/disbursements/single"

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

DEFINITE_FAILURE_CODES = (INVALID_ACCOUNT_CODE, LOW_BALANCE_CODE, ADDRESS_NOT_ALLOWED_CODE)


class _Payout(PaymentRecord):
    amount_kobo: KoboFromNaira | None = Field(default=None, alias="amount")
    transaction_reference: str | None = None
    fee_kobo: RoundedKobo | None = Field(
        default=None, validation_alias=AliasChoices("totalFee", "fee")
    )
    session_id: str | None = None


def send_payout(client: MonnifyClient, order: PayoutOrder) -> ProviderResult:
    body = _build_request_body(order, client.settings.monnify_wallet_account_number)
    try:
        envelope = client.post(PAYOUT_PATH, body, ORDER_READ_TIMEOUT_SECONDS)
    except RequestNotSentError as error:
        return create_unsent_result(order.transaction_id, error)

    query = StatusQuery(order.transaction_id, PaymentKind.PAYOUT, order.amount_kobo, None)
    if envelope.request_successful:
        return _interpret_record(envelope, query)
    return _interpret_refusal(client, envelope, query)


def get_payout_status(client: MonnifyClient, query: StatusQuery) -> ProviderResult:
    envelope = client.get(f"{PAYOUT_PATH}/summary", reference=query.transaction_id.hex)
    is_not_found = envelope.response_code == NOT_FOUND_CODE or envelope.reports_not_found(
        "Could not find disbursement"
    )
    if not is_not_found:
        return _interpret_record(envelope, query)
    if query.provider_ref is None:
        return create_not_found_result(query)
    # NOT_FOUND leads to a refund, which is unsafe for a payout that Monnify has acknowledged.
    discrepancy = "no record of a payout that it had received"
    return create_review_result(envelope, query, query.provider_ref, discrepancy)


def _build_request_body(order: PayoutOrder, source_account_number: str) -> dict[str, object]:
    return {
        "amount": convert_to_naira(order.amount_kobo),
        "reference": order.transaction_id.hex,
        "narration": order.narration,
        "destinationBankCode": order.bank_code,
        "destinationAccountNumber": order.account_number,
        "destinationAccountName": order.account_name,
        "currency": "NGN",
        "sourceAccountNumber": source_account_number,
    }


def _interpret_record(envelope: Envelope, query: StatusQuery) -> ProviderResult:
    payout = envelope.parse_body(_Payout)
    reference = query.transaction_id.hex
    if discrepancy := find_discrepancy(payout, query, reference, OUTCOMES_BY_STATUS):
        return create_review_result(envelope, query, reference, discrepancy)
    result = ProviderResult(
        OUTCOMES_BY_STATUS[payout.status],
        provider_ref=payout.transaction_reference or reference,
        response_body=envelope.text,
        fee_kobo=payout.fee_kobo,
        session_id=payout.session_id or None,
    )
    if payout.status in OTP_STATUSES:
        return replace(result, alert=create_condition_alert(ProviderCondition.PAYOUT_OTP_ENABLED))
    return result


def _interpret_refusal(
    client: MonnifyClient, envelope: Envelope, query: StatusQuery
) -> ProviderResult:
    alert = envelope.find_alert()
    if envelope.response_code in DEFINITE_FAILURE_CODES:
        return ProviderResult(ProviderOutcome.FAILED, response_body=envelope.text, alert=alert)
    pending = ProviderResult(ProviderOutcome.PENDING, response_body=envelope.text)
    if envelope.response_code == DUPLICATE_REFERENCE_CODE:
        # It proves that Monnify holds a payout under that reference.
        return replace(pending, provider_ref=query.transaction_id.hex)
    if envelope.response_code == PROCESSING_ERROR_CODE or alert is not None:
        return confirm_refusal(envelope, query, partial(get_payout_status, client))
    return pending
