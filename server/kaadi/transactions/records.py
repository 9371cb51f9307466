"""Reads and updates single transactions. The caller is responsible for authorization."""

from uuid import UUID

from sqlalchemy import Connection, RowMapping, bindparam, select, update

from kaadi.db.models.transactions import Transaction
from kaadi.transactions.schemas import TransactionResponse

TRANSACTION_COLUMNS = [getattr(Transaction, name) for name in TransactionResponse.model_fields]
SELECT_TRANSACTIONS = select(*TRANSACTION_COLUMNS)

_SELECT_BY_REFERENCE = SELECT_TRANSACTIONS.where(Transaction.reference == bindparam("reference"))
_UPDATE_TRANSACTIONS = update(Transaction).returning(*TRANSACTION_COLUMNS)


def build_transaction_response(row: RowMapping) -> TransactionResponse:
    """Convert a row that has TRANSACTION_COLUMNS."""
    # Pydantic looks up each camelCase alias first, and a RowMapping raises on every missing key.
    return TransactionResponse.model_validate(dict(row))


def read_transaction_by_reference(connection: Connection, reference: UUID) -> TransactionResponse:
    row = connection.execute(_SELECT_BY_REFERENCE, {"reference": reference}).mappings().one()
    return build_transaction_response(row)


def update_transaction(
    connection: Connection, transaction_id: UUID, **column_values: object
) -> TransactionResponse:
    statement = _UPDATE_TRANSACTIONS.where(Transaction.id == transaction_id).values(**column_values)
    return build_transaction_response(connection.execute(statement).mappings().one())
