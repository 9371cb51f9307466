"""Saves, lists, renames and removes a user's beneficiaries."""

from uuid import UUID

from sqlalchemy import ColumnElement, Connection, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from kaadi.api.pagination import fetch_page
from kaadi.beneficiaries.schemas import (
    BeneficiaryPage,
    BeneficiaryQuery,
    BeneficiaryRemovalQuery,
    BeneficiaryRenameRequest,
    BeneficiaryResponse,
)
from kaadi.clock import get_current_time
from kaadi.db.models.transactions import Beneficiary
from kaadi.errors import ApiError, ErrorCode
from kaadi.idempotency import claim_reference
from kaadi.runtime import begin_transaction, open_connection
from kaadi.transactions.counterparties import Counterparty

_insert = insert(Beneficiary)
_UPSERT_BENEFICIARY = _insert.inline().on_conflict_do_update(
    index_elements=[Beneficiary.user_id, Beneficiary.kind, Beneficiary.recipient_key],
    set_={"recipient": _insert.excluded.recipient, "last_used_at": _insert.excluded.last_used_at},
)


def save_beneficiary(connection: Connection, user_id: UUID, recipient: Counterparty) -> None:
    """Insert the recipient or make it the most recent one. An existing label is kept."""
    connection.execute(
        _UPSERT_BENEFICIARY,
        {
            "user_id": user_id,
            "kind": recipient.kind,
            "recipient_key": _build_recipient_key(recipient),
            "recipient": recipient.model_dump(),
            "last_used_at": get_current_time(),
        },
    )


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


def _build_recipient_key(recipient: Counterparty) -> str:
    match recipient.kind:
        case "bank":
            return f"{recipient.bank_code}:{recipient.account_number}"
        case "biller":
            return f"{recipient.biller_code}:{recipient.customer_ref}"
        case "wallet" | "phone":
            return recipient.phone
    raise ValueError(f"counterparty kind {recipient.kind!r} cannot be a beneficiary")
