"""Builds the statements that select one page of an owner's transactions, newest first."""

from collections.abc import Iterable, Sequence

from sqlalchemy import ARRAY, ColumnElement, Executable, cast, func, select, true
from sqlalchemy.dialects.postgresql import array

from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.transactions.records import SELECT_TRANSACTIONS

NEWEST_FIRST = (Transaction.created_at.desc(), Transaction.id.desc())


def select_newest_transactions(
    conditions: Sequence[ColumnElement[bool]],
    types: Iterable[TransactionType],
    statuses: Iterable[TransactionStatus],
    limit: int,
) -> Executable:
    """Select `limit` transactions at a cost that does not depend on the owner's row count.

    The history indexes are ordered by (owner, type, status, time). The statement takes the newest
    entries of each (type, status) pair and merges them. An index on (owner, time) would instead
    skip over every other row to find a rare type or status, such as an agent's wallet transactions.
    """
    # PostgreSQL reuses its plan only if the statement shows the length of each array.
    type_values = func.unnest(cast(array(types), ARRAY(Transaction.type.type)))
    status_values = func.unnest(cast(array(statuses), ARRAY(Transaction.status.type)))
    each_type = type_values.table_valued("value").render_derived("each_type")
    each_status = status_values.table_valued("value").render_derived("each_status")
    candidates = (
        select(Transaction.created_at, Transaction.id)
        .where(Transaction.type == each_type.c.value, Transaction.status == each_status.c.value)
        .where(*conditions)
        .order_by(*NEWEST_FIRST)
        .limit(limit)
        .correlate_except(Transaction)
        .lateral("candidates")
    )
    newest_ids = (
        select(candidates.c.id)
        .select_from(each_type.join(each_status, true()).join(candidates, true()))
        .order_by(candidates.c.created_at.desc(), candidates.c.id.desc())
        .limit(limit)
    )
    return SELECT_TRANSACTIONS.where(Transaction.id.in_(newest_ids)).order_by(*NEWEST_FIRST)
