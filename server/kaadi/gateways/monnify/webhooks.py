"""Authentication and parsing of Monnify's webhook requests."""

import hmac
from collections.abc import Mapping
from uuid import UUID

from pydantic import AliasPath, Field, SecretStr, ValidationError

from kaadi.gateways.monnify.conditions import create_condition_alert
from kaadi.gateways.monnify.envelope import MonnifyModel
from kaadi.gateways.payment_provider import InvalidSignatureError, ProviderCondition, WebhookEvent

SIGNATURE_HEADER = "monnify-signature"
LOW_BALANCE_EVENT_TYPE = "LOW_BALANCE_ALERT"
PAYOUT_EVENT_TYPES = ("SUCCESSFUL_DISBURSEMENT", "FAILED_DISBURSEMENT", "REVERSED_DISBURSEMENT")


class _Payload(MonnifyModel):
    event_type: str
    reference: UUID | None = Field(
        default=None, validation_alias=AliasPath("eventData", "reference")
    )
    session_id: str | None = Field(
        default=None, validation_alias=AliasPath("eventData", "sessionId")
    )


def parse_webhook(secret_key: SecretStr, body: bytes, headers: Mapping[str, str]) -> WebhookEvent:
    expected_signature = hmac.new(secret_key.get_secret_value().encode(), body, "sha512")
    signature = headers.get(SIGNATURE_HEADER, "")
    if not hmac.compare_digest(signature.encode(), expected_signature.hexdigest().encode()):
        raise InvalidSignatureError(f"{SIGNATURE_HEADER} does not match the request body")
    try:
        payload = _Payload.model_validate_json(body)
    except ValidationError:
        # For example a payout made in the dashboard, whose reference is not a transaction ID.
        return WebhookEvent()
    if payload.event_type == LOW_BALANCE_EVENT_TYPE:
        return WebhookEvent(alert=create_condition_alert(ProviderCondition.LOW_BALANCE))
    if payload.event_type in PAYOUT_EVENT_TYPES:
        return WebhookEvent(payload.reference, payload.session_id or None)
    return WebhookEvent()
