"""The envelope around every Monnify response."""

import json
from decimal import Decimal
from http import HTTPStatus
from typing import TypeVar

import requests
from pydantic import BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel

from kaadi.gateways.payment_provider import ProviderAccessDeniedError, ProviderUnavailableError

GENERIC_ERROR_CODE = "99"
ACCESS_DENIED_STATUSES = (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN)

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
    text: str = Field(repr=False)

    @property
    def is_generic_refusal(self) -> bool:
        return (
            self.response_code == GENERIC_ERROR_CODE
            and self.http_status not in ACCESS_DENIED_STATUSES
        )

    def reports_not_found(self, message_prefix: str) -> bool:
        has_message = (self.response_message or "").startswith(message_prefix)
        is_not_found = has_message or self.http_status == HTTPStatus.NOT_FOUND
        return is_not_found and not self.request_successful

    def parse_body(self, model: type[BodyT]) -> BodyT:
        """Return the body of an accepted request, or raise ProviderUnavailableError."""
        if not self.request_successful:
            raise _create_error(self.http_status, f"code {self.response_code}")
        try:
            return model.model_validate(self.response_body)
        except ValidationError as error:
            locations = [problem["loc"] for problem in error.errors()]
            raise _create_error(self.http_status, f"invalid fields {locations}") from None


def parse_envelope(response: requests.Response) -> Envelope:
    """Raise ProviderUnavailableError for a response that says nothing about the request."""
    status = response.status_code
    if status == HTTPStatus.TOO_MANY_REQUESTS or status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        raise _create_error(status, "no result")
    try:
        text = response.content.decode()
        fields = json.loads(text, parse_float=Decimal)
        return Envelope.model_validate({**fields, "httpStatus": status, "text": text})
    except (TypeError, ValueError):
        raise _create_error(status, "no envelope") from None


def _create_error(http_status: int, detail: str) -> ProviderUnavailableError:
    message = f"Monnify returned HTTP {http_status} with {detail}"
    if http_status in ACCESS_DENIED_STATUSES:
        return ProviderAccessDeniedError(message)
    return ProviderUnavailableError(message)
