"""Reads and updates single transactions. The caller is responsible for authorization."""

from uuid import UUID

from sqlalchemy import Connection, bindparam, select, update

from kaadi.db.models.transactions import Transaction
from kaadi.transactions.schemas import TransactionResponse

TRANSACTION_COLUMNS = [getattr(Transaction, name) for name in TransactionResponse.model_fields]
SELECT_TRANSACTIONS = select(*TRANSACTION_COLUMNS)

_SELECT_BY_REFERENCE = SELECT_TRANSACTIONS.where(Transaction.reference == bindparam("reference"))


def read_transaction_by_reference(connection: Connection, reference: UUID) -> TransactionResponse:
    row = connection.execute(_SELECT_BY_REFERENCE, {"reference": reference}).mappings().one()
    return TransactionResponse.model_validate(row)


def update_transaction(
    connection: Connection, transaction_id: UUID, **column_values: object
) -> TransactionResponse:
    statement = (
        update(Transaction)
        .where(Transaction.id == transaction_id)
        .values(**column_values)
        .returning(*TRANSACTION_COLUMNS)
    )
    return TransactionResponse.model_validate(connection.execute(statement).mappings().one())
