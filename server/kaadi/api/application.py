"""The Flask application class and the blueprint factory."""

from flask import Response
from flask.json.provider import DefaultJSONProvider
from flask.typing import ResponseReturnValue
from flask_openapi.blueprint import APIBlueprint
from flask_openapi.openapi import OpenAPI
from pydantic import BaseModel
from pydantic_core import from_json

from kaadi.api.error_responses import (
    ErrorResponse,
    register_error_handlers,
    render_validation_error,
)

MAX_BODY_BYTES = 64 * 1024
# Werkzeug keeps up to 500 KB of each part of an upload in memory.
MAX_FORM_PARTS = 4


class StrictJsonProvider(DefaultJSONProvider):
    """Rejects deep nesting and lone surrogates with ValueError, unlike `json.loads`."""

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        return from_json(s, allow_inf_nan=False, cache_strings="keys")


class ApiApplication(OpenAPI):
    """A Flask app whose views may return a Pydantic model."""

    json_provider_class = StrictJsonProvider

    def __init__(self) -> None:
        super().__init__(
            "kaadi",
            info={"title": "Kaadi API", "version": "2.0.0"},
            security_schemes={"bearer": {"type": "http", "scheme": "bearer"}},
            validation_error_model=ErrorResponse,
            validation_error_callback=render_validation_error,
            doc_ui=False,
            static_folder=None,
        )
        self.openapi_version = "3.1.0"
        self.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
        self.config["MAX_FORM_PARTS"] = MAX_FORM_PARTS
        register_error_handlers(self)

    def make_response(self, rv: ResponseReturnValue | BaseModel) -> Response:
        if isinstance(rv, BaseModel):
            return Response(
                rv.model_dump_json(),
                content_type="application/json",
                headers={"Cache-Control": "no-store"},
            )
        return super().make_response(rv)


def create_blueprint(name: str, *, requires_token: bool = True) -> APIBlueprint:
    """Create a blueprint. `requires_token` only documents; each view declares its access rule."""
    return APIBlueprint(
        name,
        __name__,
        abp_tags=[{"name": name}],
        abp_security=[{"bearer": []}] if requires_token else None,
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
        operation_id_callback=lambda name, path, method: name,
    )


def describe_file_response(*content_types: str) -> dict[str, object]:
    """Return the OpenAPI response object of a route that returns a file."""
    schema = {"type": "string", "format": "binary"}
    content = {content_type: {"schema": schema} for content_type in content_types}
    return {"description": "OK", "content": content}
