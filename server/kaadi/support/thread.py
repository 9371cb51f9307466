"""Reads the messages of a thread."""

from uuid import UUID

from sqlalchemy import Connection, RowMapping, select

from kaadi.api.pagination import PageQuery, fetch_page
from kaadi.db.models.support import SupportMessage, SupportPhoto
from kaadi.db.models.transactions import Transaction
from kaadi.support.schemas import (
    AttachedTransaction,
    PhotoSize,
    SupportMessagePage,
    SupportMessageResponse,
)
from kaadi.transactions.receipt_numbers import format_receipt_number

_SELECT_MESSAGES = (
    select(
        SupportMessage,
        SupportPhoto.width,
        SupportPhoto.height,
        Transaction.sequence_number,
        Transaction.type,
        Transaction.amount_kobo,
    )
    .outerjoin_from(SupportMessage, SupportPhoto)
    .outerjoin_from(SupportMessage, Transaction)
)


def list_messages(connection: Connection, user_id: UUID, query: PageQuery) -> SupportMessagePage:
    statement = _SELECT_MESSAGES.where(SupportMessage.user_id == user_id)
    page = fetch_page(connection, statement, query, SupportMessage.created_at, SupportMessage.id)
    return SupportMessagePage(
        items=[_build_message(row) for row in page.rows], next_cursor=page.next_cursor
    )


def read_message_by_reference(connection: Connection, reference: UUID) -> SupportMessageResponse:
    statement = _SELECT_MESSAGES.where(SupportMessage.reference == reference)
    return _build_message(connection.execute(statement).mappings().one())


def _build_message(row: RowMapping) -> SupportMessageResponse:
    photo = PhotoSize.model_validate(row) if row["width"] else None
    return SupportMessageResponse.model_validate(
        {**row, "photo": photo, "transaction": _build_attached_transaction(row)}
    )


def _build_attached_transaction(row: RowMapping) -> AttachedTransaction | None:
    if row["transaction_id"] is None:
        return None
    return AttachedTransaction(
        id=row["transaction_id"],
        receipt_number=format_receipt_number(row["sequence_number"]),
        type=row["type"],
        amount_kobo=row["amount_kobo"],
    )
