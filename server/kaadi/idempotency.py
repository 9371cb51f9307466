"""Makes a write take effect at most once per client-generated reference."""

from uuid import UUID

from sqlalchemy import Connection, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from kaadi.api.models import ExpiringWriteRequest, WriteRequest
from kaadi.clock import get_current_time
from kaadi.db.models.users import RequestReference
from kaadi.errors import ApiError, ErrorCode
from kaadi.hashing import HashPurpose, hash_secret

_INSERT_REFERENCE = (
    insert(RequestReference).on_conflict_do_nothing().returning(RequestReference.reference)
)
_SELECT_FINGERPRINT = select(RequestReference.fingerprint).where(
    RequestReference.reference == bindparam("reference")
)


def claim_reference(
    connection: Connection, user_id: UUID, request: WriteRequest, resource_id: UUID | None = None
) -> bool:
    """Store the reference and return True, or return False if `request` is a replay.

    A rollback releases the reference, so a refusal does not consume it. `resource_id` is the ID
    in the request's path, if there is one. Raises REQUEST_EXPIRED for a late first attempt.
    """
    fingerprint = calculate_fingerprint(user_id, request, resource_id)
    parameters = {"reference": request.reference, "fingerprint": fingerprint}
    if connection.scalar(_INSERT_REFERENCE, parameters) is not None:
        _check_not_expired(request)
        return True
    return not is_replay(connection, user_id, request, resource_id)


def is_replay(
    connection: Connection, user_id: UUID, request: WriteRequest, resource_id: UUID | None = None
) -> bool:
    """Return whether `request` was accepted before.

    Raises REFERENCE_CONFLICT if its reference was used by another user or with other parameters.
    """
    stored_fingerprint = connection.scalar(_SELECT_FINGERPRINT, {"reference": request.reference})
    if stored_fingerprint is None:
        return False
    if stored_fingerprint != calculate_fingerprint(user_id, request, resource_id):
        raise ApiError(ErrorCode.REFERENCE_CONFLICT, "reference was used by a different request")
    return True


def is_reference_claimed(connection: Connection, reference: UUID) -> bool:
    """Return whether `claim_reference` will replay or refuse a request with `reference`."""
    return connection.scalar(_SELECT_FINGERPRINT, {"reference": reference}) is not None


def calculate_fingerprint(user_id: UUID, request: WriteRequest, resource_id: UUID | None) -> bytes:
    # Defaults are omitted so that a new optional field leaves stored fingerprints valid.
    parameters = request.model_dump_json(exclude_defaults=True)
    content = f"{request.operation}:{resource_id}:{parameters}"
    return hash_secret(HashPurpose.REQUEST, content, user_id)


def _check_not_expired(request: WriteRequest) -> None:
    expires_at = request.expires_at if isinstance(request, ExpiringWriteRequest) else None
    if expires_at is not None and expires_at <= get_current_time():
        message = f"The request expired at {expires_at.isoformat()}"
        raise ApiError(ErrorCode.REQUEST_EXPIRED, message)
