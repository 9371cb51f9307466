"""The only statement that changes balances. It also writes the ledger entry for each change."""

from datetime import date, datetime
from typing import NamedTuple, TypedDict
from uuid import UUID

from sqlalchemy import (
    CTE,
    BigInteger,
    Connection,
    Date,
    DateTime,
    Uuid,
    case,
    func,
    insert,
    select,
    update,
)

from kaadi.db.json_rows import ColumnTypes, encode_json_rows, select_json_rows
from kaadi.db.models.wallets import Direction, LedgerEntry, Wallet
from kaadi.wallets.balances import WALLET_COLUMNS, build_wallet_response
from kaadi.wallets.schemas import WalletResponse


class WalletChange(TypedDict):
    wallet_id: UUID
    transaction_id: UUID
    direction: Direction
    # Both amounts are signed. No ledger entry is written if balance_change_kobo is 0.
    balance_change_kobo: int
    outflow_change_kobo: int
    change_time: datetime
    change_date: date


WALLET_CHANGE_TYPES: ColumnTypes = {
    "wallet_id": Uuid(),
    "transaction_id": Uuid(),
    "direction": LedgerEntry.direction.type,
    "balance_change_kobo": BigInteger(),
    "outflow_change_kobo": BigInteger(),
    "change_time": DateTime(timezone=True),
    "change_date": Date(),
}


class LedgerWrites(NamedTuple):
    # Returns transaction_id and WALLET_COLUMNS.
    updated_wallets: CTE
    # Returns transaction_id and balance_after_kobo.
    inserted_entries: CTE


def build_ledger_writes(changes: CTE) -> LedgerWrites:
    """Apply `changes`, which has at most one WalletChange for each locked account."""
    change = changes.columns
    is_same_day = Wallet.outflow_date >= change.change_date
    outflow_today_kobo = case((is_same_day, Wallet.outflow_kobo), else_=0)
    updated_wallets = (
        update(Wallet)
        .where(Wallet.id == change.wallet_id)
        .values(
            balance_kobo=Wallet.balance_kobo + change.balance_change_kobo,
            outflow_kobo=outflow_today_kobo + change.outflow_change_kobo,
            # A server whose clock is behind at midnight must not move the date back.
            outflow_date=func.greatest(Wallet.outflow_date, change.change_date),
            version=Wallet.version + 1,
            updated_at=change.change_time,
        )
        .returning(change.transaction_id, *WALLET_COLUMNS)
        .cte("updated_wallets")
    )
    entries = (
        select(
            change.wallet_id,
            change.transaction_id,
            change.direction,
            func.abs(change.balance_change_kobo).label("amount_kobo"),
            updated_wallets.c.balance_kobo.label("balance_after_kobo"),
            change.change_time.label("created_at"),
        )
        .join(updated_wallets, updated_wallets.c.transaction_id == change.transaction_id)
        .where(change.balance_change_kobo != 0)
    )
    inserted_entries = (
        insert(LedgerEntry)
        .from_select(entries.selected_columns.keys(), entries)
        .returning(LedgerEntry.transaction_id, LedgerEntry.balance_after_kobo)
        .cte("inserted_entries")
    )
    return LedgerWrites(updated_wallets, inserted_entries)


_writes = build_ledger_writes(select_json_rows(WALLET_CHANGE_TYPES, row_count=1))
_CHANGE_WALLET = select(_writes.updated_wallets).add_cte(_writes.inserted_entries)


def change_wallet(connection: Connection, change: WalletChange) -> WalletResponse:
    """Apply a change for an existing transaction. The caller must hold the account's lock."""
    row = connection.execute(_CHANGE_WALLET, encode_json_rows([change])).mappings().one()
    return build_wallet_response(row)
