"""What anyone with a receipt's link may learn about its transaction.

A verification path has the receipt number and an HMAC of the transaction's ID. It is not stored, so
every transaction has one.
"""

import hmac
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select

from kaadi.clock import get_current_time
from kaadi.db.models.audit import AuditRecord
from kaadi.db.models.transactions import Transaction, TransactionStatus
from kaadi.db.models.users import User
from kaadi.errors import ApiError, ErrorCode
from kaadi.money import format_naira
from kaadi.receipts.content import (
    describe_account,
    describe_parties,
    get_counterparty_name,
    get_receipt_title,
)
from kaadi.receipts.formatting import format_lagos_time, shorten_name
from kaadi.runtime import open_connection
from kaadi.transactions.counterparties import BillerCounterparty, Recipient
from kaadi.transactions.deliveries import IS_LOSS
from kaadi.transactions.receipt_numbers import parse_receipt_number
from kaadi.transactions.records import SELECT_TRANSACTIONS, build_transaction_response
from kaadi.transactions.schemas import TransactionResponse

_VISIBLE_DIGIT_COUNT = 4

_HEADLINES = {
    TransactionStatus.SUCCESSFUL: "This {subject} was successful",
    TransactionStatus.PENDING: "This {subject} is still pending",
    TransactionStatus.FAILED: "This {subject} failed",
    TransactionStatus.REVERSED: "This {subject} was reversed",
}

# The name that the first later change replaced, so that a rename cannot change who paid.
_FORMER_NAME = (
    select(AuditRecord.parameters["previous_name"].astext)
    .where(
        AuditRecord.user_id == Transaction.user_id,
        AuditRecord.command == "accounts change-name",
        AuditRecord.created_at > Transaction.created_at,
    )
    .order_by(AuditRecord.id)
    .limit(1)
    .scalar_subquery()
)
_OWNER_NAME = func.coalesce(_FORMER_NAME, User.full_name).label("full_name")
_SELECT_WITH_OWNER_NAME = (
    SELECT_TRANSACTIONS.add_columns(_OWNER_NAME, IS_LOSS.label("is_loss"))
    .join(User, User.id == Transaction.user_id)
    .where(Transaction.sequence_number == bindparam("sequence_number"))
)
_SELECT_OWNER_NAME = (
    select(_OWNER_NAME)
    .join_from(Transaction, User, User.id == Transaction.user_id)
    .where(Transaction.id == bindparam("transaction_id"))
)


@dataclass(frozen=True)
class Verification:
    status: TransactionStatus
    headline: str
    amount: str
    check_time: str
    values_by_label: dict[str, str]


def read_owner_name(transaction_id: UUID) -> str | None:
    """Return the name that the transaction's owner had when it was created."""
    with open_connection() as connection:
        name: str | None = connection.scalar(_SELECT_OWNER_NAME, {"transaction_id": transaction_id})
    return name


def read_verification(path: str) -> Verification:
    """Raise the same NOT_FOUND for an unknown receipt number and for a wrong signature."""
    receipt_number, _, _ = path.rpartition("-")
    parameters = {"sequence_number": parse_receipt_number(receipt_number)}
    with open_connection() as connection:
        row = connection.execute(_SELECT_WITH_OWNER_NAME, parameters).mappings().one_or_none()
    if row is not None:
        transaction = build_transaction_response(row)
        if hmac.compare_digest(path.encode(), transaction.verification_path.encode()):
            # The page is for the recipient, who has the money even if the payer was refunded.
            status = TransactionStatus.SUCCESSFUL if row["is_loss"] else transaction.status
            return _build_verification(transaction, status, row["full_name"] or "")
    raise ApiError(ErrorCode.NOT_FOUND, "No receipt has this verification path")


def _build_verification(
    transaction: TransactionResponse, status: TransactionStatus, owner_name: str
) -> Verification:
    party = transaction.counterparty
    party_name = get_counterparty_name(transaction)
    if party_name and not isinstance(party, BillerCounterparty):
        party_name = shorten_name(party_name)
    values_by_label = {
        **describe_parties(transaction, shorten_name(owner_name), party_name),
        **describe_account(party, _mask_number),
        "Date": format_lagos_time(transaction.created_at),
        "Receipt no.": transaction.receipt_number,
    }
    # A successful refund or wallet funding must not pass for a payment to someone.
    subject = "payment" if isinstance(party, Recipient) else get_receipt_title(transaction).lower()
    return Verification(
        status=status,
        headline=_HEADLINES[status].format(subject=subject),
        amount=format_naira(transaction.amount_kobo),
        check_time=format_lagos_time(get_current_time()),
        values_by_label={label: value for label, value in values_by_label.items() if value},
    )


def _mask_number(number: str) -> str:
    """Show at most half of `number`, because a biller's reference can have only four characters."""
    visible_count = min(_VISIBLE_DIGIT_COUNT, len(number) // 2)
    return f"••••••{number[-visible_count:]}"
