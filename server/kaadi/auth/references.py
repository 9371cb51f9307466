"""Makes a write take effect at most once per client-generated reference."""

from uuid import UUID

from sqlalchemy import Connection, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from kaadi.api.models import WriteRequest
from kaadi.auth.hashing import HashPurpose, hash_secret
from kaadi.db.models.users import RequestReference
from kaadi.errors import ApiError, ErrorCode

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
    in the request's path, if there is one.
    """
    fingerprint = _calculate_fingerprint(user_id, request, resource_id)
    parameters = {"reference": request.reference, "fingerprint": fingerprint}
    if connection.scalar(_INSERT_REFERENCE, parameters) is not None:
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
    if stored_fingerprint != _calculate_fingerprint(user_id, request, resource_id):
        raise ApiError(ErrorCode.REFERENCE_CONFLICT, "reference was used by a different request")
    return True


def commit_failure_count(connection: Connection, reference: UUID | None) -> None:
    """Commit an updated failure counter, and release the `reference` that the caller claimed."""
    if reference is not None:
        connection.execute(delete(RequestReference).where(RequestReference.reference == reference))
    connection.commit()


def _calculate_fingerprint(user_id: UUID, request: WriteRequest, resource_id: UUID | None) -> bytes:
    # Defaults are omitted so that a new optional field leaves stored fingerprints valid.
    parameters = request.model_dump_json(exclude_defaults=True)
    content = f"{type(request).__name__}:{resource_id}:{parameters}"
    return hash_secret(HashPurpose.REQUEST, content, user_id)
