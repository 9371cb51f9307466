"""The only statement that changes a balance. It also writes the ledger entry for the change."""

from datetime import date, datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Date,
    DateTime,
    Uuid,
    bindparam,
    case,
    func,
    insert,
    select,
    update,
)

from kaadi.db.models.wallets import Direction, LedgerEntry, Wallet
from kaadi.wallets.balances import WALLET_COLUMNS


class WalletChange(TypedDict):
    """The parameters of CHANGE_WALLET.

    No key is a column name, because SQLAlchemy would add that column to the UPDATE or INSERT.
    """

    change_wallet_id: UUID
    change_transaction_id: UUID
    change_direction: Direction
    # Both amounts are signed. No ledger entry is written if change_balance_kobo is 0.
    change_balance_kobo: int
    change_outflow_kobo: int
    change_time: datetime
    change_date: date


_wallet_id = bindparam("change_wallet_id", type_=Uuid())
_balance_change_kobo = bindparam("change_balance_kobo", type_=BigInteger())
_change_time = bindparam("change_time", type_=DateTime(timezone=True))
_change_date = bindparam("change_date", type_=Date())
_outflow_today_kobo = case((Wallet.outflow_date >= _change_date, Wallet.outflow_kobo), else_=0)

_updated_wallet = (
    update(Wallet)
    .where(Wallet.id == _wallet_id)
    .values(
        balance_kobo=Wallet.balance_kobo + _balance_change_kobo,
        outflow_kobo=_outflow_today_kobo + bindparam("change_outflow_kobo", type_=BigInteger()),
        # A server whose clock is behind at midnight must not move the date back.
        outflow_date=func.greatest(Wallet.outflow_date, _change_date),
        version=Wallet.version + 1,
        updated_at=_change_time,
    )
    .returning(*WALLET_COLUMNS)
    .cte("updated_wallet")
)

_entry_values = select(
    _wallet_id.label("wallet_id"),
    bindparam("change_transaction_id", type_=Uuid()).label("transaction_id"),
    bindparam("change_direction", type_=LedgerEntry.direction.type).label("direction"),
    func.abs(_balance_change_kobo).label("amount_kobo"),
    _updated_wallet.c.balance_kobo.label("balance_after_kobo"),
    _change_time.label("created_at"),
).where(_balance_change_kobo != 0)

_inserted_entry = (
    insert(LedgerEntry)
    .from_select(_entry_values.selected_columns.keys(), _entry_values)
    .returning(LedgerEntry.balance_after_kobo)
    .cte("inserted_entry")
)

# Takes a WalletChange and returns WALLET_COLUMNS. The caller must hold the account's lock.
CHANGE_WALLET = select(_updated_wallet).add_cte(_inserted_entry)

# For statements that extend CHANGE_WALLET. NULL if no ledger entry was written.
BALANCE_AFTER_ENTRY = select(_inserted_entry.c.balance_after_kobo).scalar_subquery()
