"""Builds a statement from a wallet's ledger entries and its owner's deposits."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Connection, RowMapping, bindparam, func, select, union_all

from kaadi.api.fields import format_national_phone
from kaadi.clock import get_current_time, get_day_start
from kaadi.db.models.ledger import LedgerEntry
from kaadi.db.models.transactions import Transaction, TransactionStatus
from kaadi.db.models.users import User
from kaadi.db.models.wallets import Direction, Wallet
from kaadi.errors import ApiError, ErrorCode
from kaadi.payment_types import CARD_FUNDED_TYPES
from kaadi.receipts.content import describe_account, get_counterparty_name, get_receipt_title
from kaadi.runtime import open_connection
from kaadi.statements.document import Statement, StatementRow
from kaadi.text import normalize_text
from kaadi.transactions.records import SELECT_TRANSACTIONS, build_transaction_response
from kaadi.transactions.schemas import TransactionResponse

# Counts ledger entries and deposits. A fee is printed as a row of its own but is not counted.
MAX_ROW_COUNT = 10_000
# A gevent worker serves its other requests while it waits for the next batch.
_BATCH_SIZE = 100
# Hosts' clocks differ, so entries this close in time can have been posted in the opposite order.
_CLOCK_SKEW_MARGIN = timedelta(hours=1)

_IS_WALLET_ENTRY = LedgerEntry.wallet_id == bindparam("wallet_id")
_IS_EARLIER_ENTRY = _IS_WALLET_ENTRY & (LedgerEntry.created_at < bindparam("boundary_time"))
_IS_ENTRY_IN_RANGE = (
    _IS_WALLET_ENTRY
    & (LedgerEntry.sequence_number > bindparam("opening_sequence_number"))
    & (LedgerEntry.sequence_number <= bindparam("closing_sequence_number"))
    # ix_ledger_entries_wallet_history has the time before the sequence number.
    & LedgerEntry.created_at.between(bindparam("start_time"), bindparam("max_entry_time"))
)
_IS_DEPOSIT_IN_RANGE = (
    (Transaction.user_id == bindparam("user_id"))
    & Transaction.type.in_(CARD_FUNDED_TYPES)
    # ix_transactions_history has the status before the time.
    & Transaction.status.in_(TransactionStatus)
    & (Transaction.created_at >= bindparam("start_time"))
    & (Transaction.created_at < bindparam("end_time"))
)

_SELECT_OWNER = (
    select(User.full_name, User.phone, Wallet.id.label("wallet_id"))
    .join_from(User, Wallet)
    .where(User.id == bindparam("user_id"))
)
_COUNT_ROWS = select(func.count()).select_from(
    union_all(
        select(LedgerEntry.created_at).where(_IS_ENTRY_IN_RANGE),
        select(Transaction.created_at).where(_IS_DEPOSIT_IN_RANGE),
    )
    .limit(MAX_ROW_COUNT + 1)
    .subquery()
)
_LATEST_ENTRY_TIME = (
    select(func.max(LedgerEntry.created_at)).where(_IS_EARLIER_ENTRY).scalar_subquery()
)
_SELECT_BOUNDARY = (
    select(LedgerEntry.sequence_number, LedgerEntry.balance_after_kobo.label("balance_kobo"))
    .where(_IS_EARLIER_ENTRY, LedgerEntry.created_at >= _LATEST_ENTRY_TIME - _CLOCK_SKEW_MARGIN)
    .order_by(LedgerEntry.sequence_number.desc())
    .limit(1)
)
_SELECT_ENTRIES = (
    SELECT_TRANSACTIONS.add_columns(
        LedgerEntry.created_at.label("entry_time"),
        LedgerEntry.direction.label("entry_direction"),
        LedgerEntry.amount_kobo.label("entry_amount_kobo"),
        LedgerEntry.balance_after_kobo.label("entry_balance_kobo"),
    )
    .join(LedgerEntry, LedgerEntry.transaction_id == Transaction.id)
    .where(_IS_ENTRY_IN_RANGE)
    .order_by(LedgerEntry.sequence_number)
    .execution_options(yield_per=_BATCH_SIZE)
)
_SELECT_DEPOSITS = (
    SELECT_TRANSACTIONS.where(_IS_DEPOSIT_IN_RANGE)
    .order_by(Transaction.created_at, Transaction.sequence_number)
    .execution_options(yield_per=_BATCH_SIZE)
)


class _Boundary(NamedTuple):
    """The last posted of a wallet's entries that are dated before some time."""

    sequence_number: int = 0
    balance_kobo: int = 0


def read_statement(user_id: UUID, start_date: date, end_date: date) -> Statement:
    start_time, end_time = get_day_start(start_date), get_day_start(end_date + timedelta(days=1))
    with open_connection() as connection:
        # One snapshot, so that a failed deposit and its refund appear together or not at all.
        connection.execution_options(isolation_level="REPEATABLE READ")
        owner = connection.execute(_SELECT_OWNER, {"user_id": user_id}).one()
        opening = _read_boundary(connection, owner.wallet_id, start_time)
        closing = _read_boundary(connection, owner.wallet_id, end_time)
        parameters = {
            "user_id": user_id,
            "wallet_id": owner.wallet_id,
            "start_time": start_time,
            "end_time": end_time,
            "max_entry_time": end_time + _CLOCK_SKEW_MARGIN,
            "opening_sequence_number": opening.sequence_number,
            "closing_sequence_number": closing.sequence_number,
        }
        if connection.execute(_COUNT_ROWS, parameters).scalar_one() > MAX_ROW_COUNT:
            raise ApiError(
                ErrorCode.STATEMENT_TOO_LARGE,
                f"startDate to endDate must contain at most {MAX_ROW_COUNT:,} rows",
            )
        entries = connection.execute(_SELECT_ENTRIES, parameters).mappings()
        wallet_rows = [row for entry in entries for row in _build_entry_rows(entry)]
        deposits = connection.execute(_SELECT_DEPOSITS, parameters).mappings()
        deposit_rows = [_build_row(build_transaction_response(deposit)) for deposit in deposits]
    return Statement(
        owner_name=normalize_text(owner.full_name),
        owner_phone=format_national_phone(owner.phone),
        start_date=start_date,
        end_date=end_date,
        created_at=get_current_time(),
        opening_balance_kobo=opening.balance_kobo,
        closing_balance_kobo=closing.balance_kobo,
        wallet_rows=wallet_rows,
        deposit_rows=deposit_rows,
    )


def _read_boundary(connection: Connection, wallet_id: UUID, boundary_time: datetime) -> _Boundary:
    parameters = {"wallet_id": wallet_id, "boundary_time": boundary_time}
    entry = connection.execute(_SELECT_BOUNDARY, parameters).mappings().first()
    return _Boundary(**entry) if entry else _Boundary()


def _build_entry_rows(entry: RowMapping) -> Iterator[StatementRow]:
    """Split the entry of a payment, or of its refund, into the amount and the fee."""
    transaction = build_transaction_response(entry)
    row = _build_row(transaction)._replace(time=entry["entry_time"])
    sign = 1 if entry["entry_direction"] is Direction.CREDIT else -1
    fee_kobo = sign * transaction.fee_kobo
    prefix = ""
    if entry["entry_direction"] is not transaction.direction:
        prefix = "Refund: " if sign > 0 else "Reversal: "

    yield row._replace(
        description=prefix + row.description,
        amount_kobo=sign * entry["entry_amount_kobo"] - fee_kobo,
        balance_kobo=entry["entry_balance_kobo"] - fee_kobo,
    )
    if fee_kobo:
        yield row._replace(
            description=f"{prefix}{get_receipt_title(transaction)} fee",
            details="",
            amount_kobo=fee_kobo,
            balance_kobo=entry["entry_balance_kobo"],
        )


def _build_row(transaction: TransactionResponse) -> StatementRow:
    """Both texts start with Kaadi's own words, so no spreadsheet reads a formula or a number."""
    description = get_receipt_title(transaction)
    if name := get_counterparty_name(transaction):
        preposition = "to" if transaction.direction is Direction.DEBIT else "from"
        description = f"{description} {preposition} {name}"
    details = {**describe_account(transaction.counterparty), "Narration": transaction.narration}
    return StatementRow(
        time=transaction.created_at,
        description=description,
        details=" · ".join(f"{label}: {value}" for label, value in details.items() if value),
        receipt_number=transaction.receipt_number,
        amount_kobo=transaction.amount_kobo,
        balance_kobo=None,
        status=transaction.status.capitalize(),
    )
