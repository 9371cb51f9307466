"""Airtime, data and bill purchases, which Monnify calls vends."""

import re
from dataclasses import replace
from functools import partial

from pydantic import AliasPath, Field, ValidationError

from kaadi.gateways.monnify.amounts import KoboFromNaira, RoundedKobo, convert_to_naira
from kaadi.gateways.monnify.catalogue import BILLS_PATH
from kaadi.gateways.monnify.client import (
    ORDER_READ_TIMEOUT_SECONDS,
    MonnifyClient,
    RequestNotSentError,
)
from kaadi.gateways.monnify.conditions import create_condition_alert
from kaadi.gateways.monnify.envelope import Envelope, MonnifyModel
from kaadi.gateways.monnify.results import (
    PaymentRecord,
    confirm_refusal,
    create_not_found_result,
    create_review_result,
    create_unsent_result,
    find_discrepancy,
)
from kaadi.gateways.payment_provider import (
    BillCustomer,
    BillOrder,
    PaymentKind,
    ProviderCondition,
    ProviderOutcome,
    ProviderResult,
    ProviderUnavailableError,
    RecipientNotFoundError,
    StatusQuery,
)

OUTCOMES_BY_STATUS: dict[str | None, ProviderOutcome] = {
    "SUCCESS": ProviderOutcome.SUCCESSFUL,
    "SUCCESSFUL": ProviderOutcome.SUCCESSFUL,
    "FAILED": ProviderOutcome.FAILED,
    "IN_PROGRESS": ProviderOutcome.PENDING,
    "PENDING": ProviderOutcome.PENDING,
    "PROCESSING": ProviderOutcome.PENDING,
}
# A wrong number and an outage of the biller share one code and status; only the message differs.
OUTAGE_PATTERN = re.compile(
    r"unavailable|not available|inoperative|timed?[ -]?out|try again|could not be validated",
    re.IGNORECASE,
)


class _VendInstruction(MonnifyModel):
    require_validation_ref: bool = False
    validation_reference: str | None = None


class _Validation(MonnifyModel):
    customer_name: str | None = None
    price_type: str | None = None
    price_kobo: KoboFromNaira | None = Field(default=None, alias="price")
    minimum_kobo: KoboFromNaira | None = Field(default=None, alias="minAmount")
    maximum_kobo: KoboFromNaira | None = Field(default=None, alias="maxAmount")
    vend_instruction: _VendInstruction | None = None


class _Vend(PaymentRecord):
    reference: str | None = Field(default=None, alias="vendReference")
    # The field named "status" describes the charge to the merchant, not the delivery.
    status: str | None = Field(default=None, alias="vendStatus")
    amount_kobo: KoboFromNaira | None = Field(default=None, alias="vendAmount")
    metadata_token: str | None = Field(
        default=None, validation_alias=AliasPath("metaData", "token")
    )
    token: str | None = None
    units: str | None = Field(default=None, validation_alias=AliasPath("metaData", "unit"))
    payable_kobo: RoundedKobo | None = Field(default=None, alias="payableAmount")
    commission_kobo: RoundedKobo | None = Field(default=None, alias="commission")

    def get_token(self) -> str | None:
        return self.metadata_token or self.token or None


class _StoredResponse(MonnifyModel):
    response_body: _Vend


def validate_customer(client: MonnifyClient, product_code: str, customer_id: str) -> BillCustomer:
    validation = _request_validation(client, product_code, customer_id)
    return BillCustomer(
        validation.customer_name or customer_id,
        price_kobo=None if validation.price_type == "OPEN" else validation.price_kobo or None,
        minimum_kobo=validation.minimum_kobo or None,
        maximum_kobo=validation.maximum_kobo or None,
    )


def send_vend(client: MonnifyClient, order: BillOrder) -> ProviderResult:
    try:
        validation = _request_validation(client, order.plan_code, order.customer_ref)
    except (ProviderUnavailableError, RecipientNotFoundError) as error:
        return create_unsent_result(order.transaction_id, error)

    body = _build_request_body(order, validation.vend_instruction or _VendInstruction())
    try:
        envelope = client.post(f"{BILLS_PATH}/vend", body, ORDER_READ_TIMEOUT_SECONDS)
    except RequestNotSentError as error:
        return create_unsent_result(order.transaction_id, error)

    query = StatusQuery(order.transaction_id, PaymentKind.BILL, order.amount_kobo, None)
    if envelope.request_successful:
        return _interpret_new_record(envelope, query)
    if envelope.is_bad_request or envelope.find_alert() is not None:
        return confirm_refusal(envelope, query, partial(get_vend_status, client))
    return ProviderResult(ProviderOutcome.PENDING, response_body=envelope.text)


def get_vend_status(client: MonnifyClient, query: StatusQuery) -> ProviderResult:
    reference = query.provider_ref or query.transaction_id.hex
    envelope = client.get(f"{BILLS_PATH}/requery", reference=reference)
    if envelope.reports_not_found("Transaction not found"):
        return create_not_found_result(query)
    return _interpret_record(envelope, query, reference)


def _request_validation(client: MonnifyClient, product_code: str, customer_id: str) -> _Validation:
    envelope = client.post(
        f"{BILLS_PATH}/validate-customer", {"productCode": product_code, "customerId": customer_id}
    )
    if envelope.is_bad_request and not envelope.has_message(OUTAGE_PATTERN):
        raise RecipientNotFoundError("Monnify reports an invalid customer")
    return envelope.parse_body(_Validation)


def _build_request_body(order: BillOrder, instruction: _VendInstruction) -> dict[str, object]:
    body: dict[str, object] = {
        "productCode": order.plan_code,
        "customerId": order.customer_ref,
        "amount": convert_to_naira(order.amount_kobo),
        "reference": order.transaction_id.hex,
    }
    if instruction.require_validation_ref:
        body["validationReference"] = instruction.validation_reference
    return body


def _interpret_new_record(envelope: Envelope, query: StatusQuery) -> ProviderResult:
    """Status queries need the reference that Monnify stored, even if it is not the one sent."""
    stored_reference = envelope.parse_body(_Vend).reference or query.transaction_id.hex
    result = _interpret_record(envelope, query, stored_reference)
    if result.alert or stored_reference == query.transaction_id.hex:
        return result
    return replace(result, alert=create_condition_alert(ProviderCondition.REFERENCE_REPLACED))


def _interpret_record(envelope: Envelope, query: StatusQuery, reference: str) -> ProviderResult:
    """A status response can omit the token that an earlier response contained."""
    vend = envelope.parse_body(_Vend)
    stored_vend = _parse_stored_vend(query.stored_response)
    token = vend.get_token() or stored_vend.get_token()
    response_body = envelope.text if _should_replace_stored_vend(vend, stored_vend) else None

    discrepancy = find_discrepancy(vend, query, reference, OUTCOMES_BY_STATUS)
    if vend.status == "FAILED" and token:
        discrepancy = "a failed purchase that has an electricity token"
    if discrepancy:
        review = create_review_result(envelope, query, reference, discrepancy)
        return replace(review, response_body=response_body)
    outcome = OUTCOMES_BY_STATUS[vend.status]
    return ProviderResult(
        outcome,
        provider_ref=reference,
        token=token if outcome is ProviderOutcome.SUCCESSFUL else None,
        response_body=response_body,
        fee_kobo=_calculate_fee(vend, query.amount_kobo),
        commission_kobo=vend.commission_kobo,
        units=vend.units or None,
    )


def _calculate_fee(vend: _Vend, amount_kobo: int) -> int | None:
    """The merchant is debited `payableAmount`, which is the purchase plus Monnify's fee."""
    return None if vend.payable_kobo is None else max(vend.payable_kobo - amount_kobo, 0)


def _parse_stored_vend(stored_response: str | None) -> _Vend:
    """Return an empty record if there is no response, or if it is a refusal."""
    try:
        return _StoredResponse.model_validate_json(stored_response or "").response_body
    except ValidationError:
        return _Vend()


def _should_replace_stored_vend(vend: _Vend, stored_vend: _Vend) -> bool:
    """Keep the first response with each status: it may hold a token in an unexpected field."""
    if vend.get_token():
        return True
    if stored_vend.get_token():
        return False
    return stored_vend.status is None or vend.status != stored_vend.status
