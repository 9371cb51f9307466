"""Reads whole transaction rows, with their provider details and owner, for the operator."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Connection, RowMapping, select

from kaadi.backoffice.errors import CommandError
from kaadi.db.models.transactions import Transaction
from kaadi.db.models.users import User
from kaadi.transactions.receipt_numbers import format_receipt_number

LATEST_TRANSACTION_COUNT = 5

# A sequence number, which a receipt number encodes, or a transaction ID.
TransactionKey = int | UUID

_SELECT_WITH_OWNER = select(Transaction, User.full_name, User.phone).join(
    User, User.id == Transaction.user_id
)


def require_transaction(connection: Connection, key: TransactionKey) -> RowMapping:
    if isinstance(key, UUID):
        condition = Transaction.id == key
        description = f"ID {key}"
    else:
        condition = Transaction.sequence_number == key
        description = f"receipt number {format_receipt_number(key)}"
    transaction = connection.execute(_SELECT_WITH_OWNER.where(condition)).mappings().first()
    if transaction is None:
        raise CommandError(f"No transaction has the {description}")
    return transaction


def list_unresolved_transactions(connection: Connection) -> Sequence[RowMapping]:
    """Return the oldest first."""
    statement = _SELECT_WITH_OWNER.where(Transaction.is_unresolved).order_by(Transaction.created_at)
    return connection.execute(statement).mappings().all()


def list_latest_transactions(connection: Connection, user_id: UUID) -> Sequence[RowMapping]:
    statement = (
        _SELECT_WITH_OWNER.where(Transaction.user_id == user_id)
        .order_by(Transaction.created_at.desc(), Transaction.id.desc())
        .limit(LATEST_TRANSACTION_COUNT)
    )
    return connection.execute(statement).mappings().all()
