"""The envelope around every Monnify response."""

import json
import re
from decimal import Decimal
from http import HTTPStatus
from typing import TypeVar

import requests
from pydantic import BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel

from kaadi.gateways.monnify.conditions import create_condition_alert
from kaadi.gateways.payment_provider import (
    ProviderAlert,
    ProviderCondition,
    ProviderUnavailableError,
)

GENERIC_ERROR_CODE = "99"
TIMEOUT_PATTERN = re.compile(r"timed?[ -]?out", re.IGNORECASE)
WRONG_WALLET_PATTERN = re.compile(r"does not belong to merchant", re.IGNORECASE)
CONDITIONS_BY_CODE = {
    "D04": ProviderCondition.LOW_BALANCE,
    "D06": ProviderCondition.ADDRESS_NOT_ALLOWED,
    "D07": ProviderCondition.DUPLICATE_DETECTION_ENABLED,
}
CONDITIONS_BY_HTTP_STATUS: dict[int, ProviderCondition] = {
    HTTPStatus.UNAUTHORIZED: ProviderCondition.ACCESS_DENIED,
    HTTPStatus.FORBIDDEN: ProviderCondition.ACCESS_DENIED,
    HTTPStatus.UNPROCESSABLE_ENTITY: ProviderCondition.FEATURE_DISABLED,
}

BodyT = TypeVar("BodyT", bound=BaseModel)


class MonnifyModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, coerce_numbers_to_str=True, hide_input_in_errors=True
    )


class Envelope(MonnifyModel):
    """`request_successful` means that the request was accepted, not that a payment succeeded."""

    request_successful: bool
    response_code: str
    response_message: str | None = None
    response_body: object = Field(default=None, repr=False)
    http_status: int
    text: str = Field(default="", repr=False, exclude=True)

    @property
    def is_bad_request(self) -> bool:
        is_generic_error = self.response_code == GENERIC_ERROR_CODE
        return is_generic_error and self.http_status == HTTPStatus.BAD_REQUEST

    def has_message(self, pattern: re.Pattern[str]) -> bool:
        return pattern.search(self.response_message or "") is not None

    def find_alert(self) -> ProviderAlert | None:
        """Return an alert if the request was refused for a fault of the merchant account."""
        if self.has_message(WRONG_WALLET_PATTERN):
            return create_condition_alert(ProviderCondition.WALLET_NUMBER_INVALID)
        if condition := CONDITIONS_BY_CODE.get(self.response_code):
            return create_condition_alert(condition)
        if condition := CONDITIONS_BY_HTTP_STATUS.get(self.http_status):
            return create_condition_alert(condition)
        return None

    def reports_not_found(self, message_prefix: str) -> bool:
        has_prefix = (self.response_message or "").startswith(message_prefix)
        is_not_found = has_prefix or self.http_status == HTTPStatus.NOT_FOUND
        return is_not_found and not self.request_successful

    def parse_body(self, model: type[BodyT]) -> BodyT:
        """Return the body of an accepted request, or raise ProviderUnavailableError."""
        if not self.request_successful:
            message = _describe_response(self.http_status, f"code {self.response_code}")
            if alert := self.find_alert():
                raise ProviderUnavailableError(f"{message}. {alert.message}", alert)
            raise ProviderUnavailableError(message)
        try:
            return model.model_validate(self.response_body)
        except ValidationError as error:
            locations = [detail["loc"] for detail in error.errors()]
            message = _describe_response(self.http_status, f"invalid fields {locations}")
            raise ProviderUnavailableError(message) from None


def parse_envelope(response: requests.Response) -> Envelope:
    """Raise ProviderUnavailableError for a response that says nothing about the request."""
    status = response.status_code
    if status == HTTPStatus.TOO_MANY_REQUESTS or status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        raise ProviderUnavailableError(_describe_response(status, "no result"))
    try:
        text = response.content.decode()
        fields = json.loads(text, parse_float=Decimal)
        return Envelope.model_validate({**fields, "httpStatus": status, "text": text})
    except (TypeError, ValueError):
        if status not in CONDITIONS_BY_HTTP_STATUS:
            raise ProviderUnavailableError(_describe_response(status, "no envelope")) from None
    # These statuses are refusals whatever their body is.
    return Envelope.model_validate(
        {"requestSuccessful": False, "responseCode": GENERIC_ERROR_CODE, "httpStatus": status}
    )


def _describe_response(http_status: int, detail: str) -> str:
    return f"Monnify returned HTTP {http_status} with {detail}"
