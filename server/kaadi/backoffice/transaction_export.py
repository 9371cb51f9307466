"""Exports every transaction of a date range as rows for a spreadsheet."""

from collections.abc import Iterator, Mapping
from datetime import datetime
from decimal import Decimal
from functools import lru_cache

from sqlalchemy import (
    ColumnElement,
    Connection,
    RowMapping,
    SQLColumnExpression,
    Text,
    cast,
    func,
    select,
)

from kaadi.api.fields import format_national_phone
from kaadi.clock import LAGOS, DateRange
from kaadi.db.models.transactions import Transaction, TransactionStatus
from kaadi.db.models.users import User
from kaadi.money import to_decimal_naira
from kaadi.transactions.deliveries import HAS_FAILURE_FEE, IS_LOSS
from kaadi.transactions.receipt_numbers import format_receipt_number

FETCH_ROW_COUNT = 1_000
COLUMN_NAMES = [
    "receipt_number",
    "created_at",
    "completed_at",
    "type",
    "status",
    "direction",
    "amount_naira",
    "fee_naira",
    "provider_fee_naira",
    "provider_commission_naira",
    "user_name",
    "user_phone",
    "counterparty",
    "narration",
    "provider_ref",
    "session_id",
    "user_id",
    "transaction_id",
    "linked_transaction_id",
]

_IS_DELIVERED = (Transaction.status == TransactionStatus.SUCCESSFUL) | IS_LOSS

_format_phone = lru_cache(maxsize=100_000)(format_national_phone)


def count_transactions(connection: Connection, date_range: DateRange) -> int:
    return connection.execute(select(func.count()).where(_match_range(date_range))).scalar_one()


def stream_export_rows(connection: Connection, date_range: DateRange) -> Iterator[list[object]]:
    """Yield the values of COLUMN_NAMES, oldest transaction first."""
    statement = (
        select(
            Transaction.sequence_number,
            _select_lagos_time(Transaction.created_at).label("created_at"),
            _select_lagos_time(Transaction.completed_at).label("completed_at"),
            Transaction.type,
            Transaction.status,
            Transaction.direction,
            Transaction.amount_kobo,
            Transaction.fee_kobo,
            Transaction.provider_fee_kobo,
            Transaction.provider_commission_kobo,
            _IS_DELIVERED.label("is_delivered"),
            (_IS_DELIVERED | HAS_FAILURE_FEE).label("is_fee_posted"),
            User.full_name,
            User.phone,
            Transaction.counterparty,
            Transaction.narration,
            Transaction.provider_ref,
            Transaction.session_id,
            cast(Transaction.user_id, Text),
            cast(Transaction.id, Text),
            cast(Transaction.linked_transaction_id, Text),
        )
        .join(User, User.id == Transaction.user_id)
        .where(_match_range(date_range))
        .order_by(Transaction.created_at, Transaction.sequence_number)
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )
    return map(_build_row, connection.execute(statement).mappings())


def describe_counterparty(counterparty: Mapping[str, str | None]) -> str:
    return ", ".join(f"{name}={value}" for name, value in counterparty.items() if value)


def _match_range(date_range: DateRange) -> ColumnElement[bool]:
    return Transaction.created_at.between(date_range.start_time, date_range.end_time)


def _build_row(transaction: RowMapping) -> list[object]:
    return [
        format_receipt_number(transaction["sequence_number"]),
        transaction["created_at"],
        transaction["completed_at"],
        transaction["type"],
        transaction["status"],
        transaction["direction"],
        to_decimal_naira(transaction["amount_kobo"]),
        to_decimal_naira(transaction["fee_kobo"]),
        _get_posted_charge(transaction["provider_fee_kobo"], transaction["is_fee_posted"]),
        _get_posted_charge(transaction["provider_commission_kobo"], transaction["is_delivered"]),
        transaction["full_name"],
        transaction["phone"] and _format_phone(transaction["phone"]),
        describe_counterparty(transaction["counterparty"]),
        transaction["narration"],
        transaction["provider_ref"],
        transaction["session_id"],
        transaction["user_id"],
        transaction["id"],
        transaction["linked_transaction_id"],
    ]


def _get_posted_charge(reported_kobo: int | None, is_posted: bool) -> Decimal:
    """The provider can report a charge for a failed payment without applying it."""
    return to_decimal_naira((reported_kobo or 0) if is_posted else 0)


def _select_lagos_time(instant: SQLColumnExpression[datetime | None]) -> ColumnElement[datetime]:
    """A spreadsheet recognizes a time only without an offset."""
    return func.date_trunc("second", func.timezone(LAGOS.key, instant))
