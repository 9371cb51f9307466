"""Lists, renames and removes a user's beneficiaries."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from kaadi.api.pagination import fetch_page
from kaadi.auth.references import claim_reference
from kaadi.beneficiaries.schemas import (
    BeneficiaryPage,
    BeneficiaryQuery,
    BeneficiaryRemovalQuery,
    BeneficiaryRenameRequest,
    BeneficiaryResponse,
)
from kaadi.db.models.transactions import Beneficiary
from kaadi.errors import ApiError, ErrorCode
from kaadi.runtime import begin_transaction, open_connection


def list_beneficiaries(user_id: UUID, query: BeneficiaryQuery) -> BeneficiaryPage:
    statement = select(Beneficiary).where(Beneficiary.user_id == user_id)
    if query.kind is not None:
        statement = statement.where(Beneficiary.kind == query.kind)
    with open_connection() as connection:
        page = fetch_page(connection, statement, query, Beneficiary.last_used_at, Beneficiary.id)
    items = [BeneficiaryResponse.model_validate(row) for row in page.rows]
    return BeneficiaryPage(items=items, next_cursor=page.next_cursor)


def rename_beneficiary(
    user_id: UUID, beneficiary_id: UUID, request: BeneficiaryRenameRequest
) -> BeneficiaryResponse:
    condition = _match_owned(user_id, beneficiary_id)
    with begin_transaction() as connection:
        if claim_reference(connection, user_id, request, beneficiary_id):
            connection.execute(update(Beneficiary).where(condition).values(label=request.label))
        row = connection.execute(select(Beneficiary).where(condition)).mappings().first()
        if row is None:
            raise _build_not_found_error(beneficiary_id)
    return BeneficiaryResponse.model_validate(row)


def remove_beneficiary(
    user_id: UUID, beneficiary_id: UUID, request: BeneficiaryRemovalQuery
) -> None:
    with begin_transaction() as connection:
        if not claim_reference(connection, user_id, request, beneficiary_id):
            return
        statement = delete(Beneficiary).where(_match_owned(user_id, beneficiary_id))
        if connection.execute(statement).rowcount == 0:
            raise _build_not_found_error(beneficiary_id)


def _match_owned(user_id: UUID, beneficiary_id: UUID) -> ColumnElement[bool]:
    return (Beneficiary.id == beneficiary_id) & (Beneficiary.user_id == user_id)


def _build_not_found_error(beneficiary_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"Beneficiary {beneficiary_id} does not exist")
