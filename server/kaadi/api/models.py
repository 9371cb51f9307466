"""Base classes of request and response models."""

from functools import cache
from typing import Any
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """camelCase in JSON and snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class WriteRequest(ApiModel):
    """A request that takes effect at most once per `reference`."""

    reference: UUID


class QueryModel(ApiModel):
    """Query string parameters."""

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        """Cache the schema, which flask-openapi otherwise rebuilds for every request.

        Any and the suppression are needed because `cache` does not preserve the signature.
        """
        return super().model_json_schema(*args, **kwargs)


class IdPath(ApiModel):
    id: UUID
