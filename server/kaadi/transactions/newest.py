"""Selects an owner's newest transactions at a cost that does not depend on their number.

The history indexes are ordered by (owner, type, status, time). The statement takes the newest
entries of each (type, status) pair and merges them. An index on (owner, time) would instead skip
over every other row to find a rare type or status, such as an agent's few wallet transactions.
"""

from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Select, cast, func, select, true

from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.transactions.records import SELECT_TRANSACTIONS

# Any: the columns are those of TransactionResponse.
TransactionSelect = Select[*tuple[Any, ...]]


def select_newest_transactions(
    conditions: Sequence[ColumnElement[bool]],
    types: Iterable[TransactionType],
    statuses: Iterable[TransactionStatus],
    limit: int,
) -> TransactionSelect:
    """Select the newest `limit` matching transactions. The caller orders them."""
    type_values = func.unnest(cast(list(types), ARRAY(Transaction.type.type)))
    status_values = func.unnest(cast(list(statuses), ARRAY(Transaction.status.type)))
    each_type = type_values.table_valued("value").render_derived("each_type")
    each_status = status_values.table_valued("value").render_derived("each_status")
    candidates = (
        select(Transaction.created_at, Transaction.id)
        .where(Transaction.type == each_type.c.value, Transaction.status == each_status.c.value)
        .where(*conditions)
        .order_by(Transaction.created_at.desc(), Transaction.id.desc())
        .limit(limit)
        .correlate(each_type, each_status)
        .lateral("candidates")
    )
    newest_ids = (
        select(candidates.c.id)
        .select_from(each_type.join(each_status, true()).join(candidates, true()))
        .order_by(candidates.c.created_at.desc(), candidates.c.id.desc())
        .limit(limit)
    )
    return SELECT_TRANSACTIONS.where(Transaction.id.in_(newest_ids))
