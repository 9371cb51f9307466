"""Selects an owner's newest transactions at a cost that does not depend on their number.

The history indexes are ordered by (owner, type, status, time). The statement takes the newest
entries of each (type, status) pair and merges them. An index on (owner, time) would instead skip
over every other row to find a rare type or status, such as an agent's few wallet transactions.
"""

from collections.abc import Iterable, Sequence

from sqlalchemy import ARRAY, CTE, ColumnElement, Executable, FromClause, cast, func, select, true
from sqlalchemy.dialects.postgresql import array

from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.transactions.records import SELECT_TRANSACTIONS

_NEWEST_FIRST = (Transaction.created_at.desc(), Transaction.id.desc())


def select_newest_transactions(
    conditions: Sequence[ColumnElement[bool]],
    types: Iterable[TransactionType],
    statuses: Iterable[TransactionStatus],
    limit: int,
    user_ids: CTE | None = None,
) -> Executable:
    """Select the newest `limit` matching transactions, newest first.

    With `user_ids`, only those users' transactions are read, from each user's own index entries.
    """
    # PostgreSQL reuses its plan only if the statement shows the length of each array.
    type_values = func.unnest(cast(array(types), ARRAY(Transaction.type.type)))
    status_values = func.unnest(cast(array(statuses), ARRAY(Transaction.status.type)))
    each_type = type_values.table_valued("value").render_derived("each_type")
    each_status = status_values.table_valued("value").render_derived("each_status")
    index_prefixes: FromClause = each_type.join(each_status, true())
    if user_ids is not None:
        index_prefixes = index_prefixes.join(user_ids, true())
        conditions = [*conditions, Transaction.user_id == user_ids.c.id]
    candidates = (
        select(Transaction.created_at, Transaction.id)
        .where(Transaction.type == each_type.c.value, Transaction.status == each_status.c.value)
        .where(*conditions)
        .order_by(*_NEWEST_FIRST)
        .limit(limit)
        .correlate_except(Transaction)
        .lateral("candidates")
    )
    newest_ids = (
        select(candidates.c.id)
        .select_from(index_prefixes.join(candidates, true()))
        .order_by(candidates.c.created_at.desc(), candidates.c.id.desc())
        .limit(limit)
    )
    return SELECT_TRANSACTIONS.where(Transaction.id.in_(newest_ids)).order_by(*_NEWEST_FIRST)
