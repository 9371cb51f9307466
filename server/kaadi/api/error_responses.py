"""Converts every exception to the `{code, message}` response format."""

from datetime import datetime
from http import HTTPStatus

import structlog
from flask import Flask, Response
from psycopg.errors import UniqueViolation
from pydantic import ConfigDict, ValidationError
from sqlalchemy import exc as database_errors
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from kaadi.api.models import ApiModel
from kaadi.errors import ApiError, ClosureBlocker, ErrorCode, SalesBlock

logger = structlog.get_logger()

MAX_REPORTED_FIELDS = 20

# Any other code is a refusal by a business rule, with status 422.
STATUS_BY_CODE = {
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.OTP_INVALID: HTTPStatus.UNAUTHORIZED,
    ErrorCode.FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.PROFILE_INCOMPLETE: HTTPStatus.FORBIDDEN,
    ErrorCode.WALLET_FROZEN: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.CARD_NOT_IN_STOCK: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.REFERENCE_CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.PROFILE_ALREADY_SET: HTTPStatus.CONFLICT,
    ErrorCode.CARD_USED: HTTPStatus.CONFLICT,
    ErrorCode.CARD_ALREADY_SOLD: HTTPStatus.CONFLICT,
    ErrorCode.PRICE_CHANGED: HTTPStatus.CONFLICT,
    ErrorCode.STOCK_CHANGED: HTTPStatus.CONFLICT,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.PIN_LOCKED: HTTPStatus.LOCKED,
    ErrorCode.CARD_ENTRY_LOCKED: HTTPStatus.LOCKED,
    ErrorCode.BANK_UNAVAILABLE: HTTPStatus.FAILED_DEPENDENCY,
    ErrorCode.PROVIDER_UNAVAILABLE: HTTPStatus.FAILED_DEPENDENCY,
    ErrorCode.UPDATE_REQUIRED: HTTPStatus.UPGRADE_REQUIRED,
    ErrorCode.OTP_LOCKED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SMS_NOT_SENT: HTTPStatus.SERVICE_UNAVAILABLE,
}

CODE_BY_HTTP_STATUS: dict[int | None, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


class ErrorResponse(ApiModel):
    """A 4xx status is a definite refusal. After a 5xx status, a write may have taken effect."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: ErrorCode
    message: str
    locked_until: datetime | None = None
    attempts_remaining: int | None = None
    attempts_until_freeze: int | None = None
    code_expires_in_seconds: int | None = None
    is_code_used: bool | None = None
    is_frozen: bool | None = None
    available_at: datetime | None = None
    capped_until: datetime | None = None
    blocker: ClosureBlocker | None = None
    retry_after_seconds: int | None = None
    limit_kobo: int | None = None
    remaining_kobo: int | None = None
    price_kobo: int | None = None
    card_index: int | None = None
    available_count: int | None = None
    sales_block: SalesBlock | None = None
    sold_at: datetime | None = None
    used_at: datetime | None = None
    fields: dict[str, str] | None = None


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPException, _render_http_error)
    app.register_error_handler(database_errors.OperationalError, _render_database_error)
    app.register_error_handler(database_errors.TimeoutError, _render_database_error)
    app.register_error_handler(database_errors.IntegrityError, _render_integrity_error)
    app.register_error_handler(Exception, _render_unexpected_error)


def render_api_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, **error.details)
    response = Response(
        body.model_dump_json(exclude_none=True),
        status=STATUS_BY_CODE.get(error.code, HTTPStatus.UNPROCESSABLE_ENTITY),
        mimetype="application/json",
    )
    if body.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(body.retry_after_seconds)
    return response


def render_validation_error(error: ValidationError) -> Response:
    fields = {
        ".".join(map(str, detail["loc"])) or "body": detail["msg"].removeprefix("Value error, ")
        for detail in error.errors()[:MAX_REPORTED_FIELDS]
    }
    message = "; ".join(f"{name}: {text}" for name, text in fields.items())
    return render_api_error(ApiError(ErrorCode.VALIDATION_FAILED, message, fields=fields))


def _render_http_error(error: HTTPException) -> Response:
    code = CODE_BY_HTTP_STATUS.get(error.code, ErrorCode.VALIDATION_FAILED)
    response = render_api_error(ApiError(code, error.description or error.name))
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def _render_database_error(error: Exception) -> Response:
    logger.error("database_unavailable", error=str(error))
    return render_api_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable"))


def _render_integrity_error(error: database_errors.IntegrityError) -> Response:
    """A reference that the server generated is never claimed, so only its row can reject it."""
    cause = error.orig
    constraint_name = cause.diag.constraint_name if isinstance(cause, UniqueViolation) else None
    if constraint_name is None or not constraint_name.endswith("_reference"):
        return _render_unexpected_error(error)
    return render_api_error(ApiError(ErrorCode.REFERENCE_CONFLICT, "reference is already in use"))


def _render_unexpected_error(error: Exception) -> Response:
    logger.error("unexpected_error", exc_info=error)
    return render_api_error(ApiError(ErrorCode.INTERNAL_ERROR, "Unexpected server error"))
