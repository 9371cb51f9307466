"""Base classes of request and response models."""

from functools import cache
from typing import Any, ClassVar
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field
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

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        """Cache the schema, which flask-openapi rebuilds for every route and every query string.

        Any and the suppression are needed because `cache` does not preserve the signature.
        """
        return super().model_json_schema(*args, **kwargs)


class WriteRequest(ApiModel):
    """A request that takes effect at most once per `reference`."""

    # Each request model sets its own. Stored fingerprints depend on it, so it never changes.
    operation: ClassVar[str]

    reference: UUID


class ExpiringWriteRequest(WriteRequest):
    """A write whose client must learn, by a known time, that it can no longer take effect."""

    # Excluded from the fingerprint, because a retry carries a later time.
    expires_at: AwareDatetime | None = Field(
        default=None, exclude=True, description="The request is refused after this time."
    )


class IdPath(ApiModel):
    id: UUID
