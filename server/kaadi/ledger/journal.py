"""The only writer of the ledger, and so of every balance.

Two triggers complete each posting. `apply_ledger_entry` adds an entry to the stored balance of its
wallet or debt, and `check_postings_balance` rejects entries whose debits and credits differ.
"""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Connection, bindparam, insert, select

from kaadi.clock import get_current_time
from kaadi.db.models.ledger import AccountKind, LedgerEntry, LedgerEvent, LedgerPosting
from kaadi.db.models.wallets import Direction
from kaadi.ledger.accounts import NET_DEBIT_KOBO

_new_posting = (
    insert(LedgerPosting)
    .values(
        event=bindparam("event"),
        source_id=bindparam("source_id"),
        memo=bindparam("memo"),
        created_at=bindparam("posted_at"),
    )
    .returning(LedgerPosting.id)
    .cte()
)
# With RETURNING, SQLAlchemy sends all rows in one statement, which the balance check requires.
_INSERT_POSTING = (
    insert(LedgerEntry)
    .values(posting_id=select(_new_posting.c.id).scalar_subquery())
    .returning(LedgerEntry.wallet_id, LedgerEntry.balance_after_kobo)
)


class Entry(NamedTuple):
    account: AccountKind
    # Positive for a debit, negative for a credit.
    net_debit_kobo: int
    wallet_id: UUID | None = None
    transaction_id: UUID | None = None
    debt_id: UUID | None = None


def build_debit(account: AccountKind, amount_kobo: int, **ids: UUID) -> Entry:
    return Entry(account, amount_kobo, **ids)


def build_credit(account: AccountKind, amount_kobo: int, **ids: UUID) -> Entry:
    return Entry(account, -amount_kobo, **ids)


def post_entries(
    connection: Connection,
    event: LedgerEvent,
    entries: Sequence[Entry],
    source_id: UUID | None = None,
    memo: str | None = None,
) -> dict[UUID, int]:
    """Store the nonzero `entries` as one posting, and return the new balances by wallet ID.

    Raises IntegrityError if the entries do not balance, a wallet would become negative, or
    `event` was already posted for `source_id`.
    """
    now = get_current_time()
    posting = {"event": event, "source_id": source_id, "memo": memo, "posted_at": now}
    rows = [
        {
            **posting,
            "account": entry.account,
            "wallet_id": entry.wallet_id,
            "transaction_id": entry.transaction_id,
            "debt_id": entry.debt_id,
            "direction": Direction.DEBIT if entry.net_debit_kobo > 0 else Direction.CREDIT,
            "amount_kobo": abs(entry.net_debit_kobo),
            "created_at": now,
        }
        for entry in entries
        if entry.net_debit_kobo != 0
    ]
    stored_rows = connection.execute(_INSERT_POSTING, rows)
    return {row.wallet_id: row.balance_after_kobo for row in stored_rows if row.wallet_id}


def reverse_entries(
    connection: Connection, event: LedgerEvent, entries: Sequence[Entry], source_id: UUID
) -> dict[UUID, int]:
    """Like `post_entries`, with the debits and credits of `entries` exchanged."""
    mirrored_entries = [entry._replace(net_debit_kobo=-entry.net_debit_kobo) for entry in entries]
    return post_entries(connection, event, mirrored_entries, source_id)


def read_entries(connection: Connection, event: LedgerEvent, source_id: UUID) -> list[Entry]:
    """Return the entries in posting order; none if `event` was not posted for `source_id`."""
    rows = connection.execute(
        select(
            LedgerEntry.account,
            NET_DEBIT_KOBO,
            LedgerEntry.wallet_id,
            LedgerEntry.transaction_id,
            LedgerEntry.debt_id,
        )
        .join(LedgerPosting)
        .where(LedgerPosting.source_id == source_id, LedgerPosting.event == event)
        .order_by(LedgerEntry.sequence_number)
    )
    return [Entry(*row) for row in rows]
