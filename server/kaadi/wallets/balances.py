"""Reads a wallet."""

from uuid import UUID

from sqlalchemy import Connection, RowMapping, bindparam, select

from kaadi.db.models.wallets import Wallet
from kaadi.wallets.limits import calculate_remaining_daily_limit
from kaadi.wallets.schemas import WalletResponse

WALLET_COLUMNS = (
    Wallet.balance_kobo,
    Wallet.status,
    Wallet.outflow_kobo,
    Wallet.outflow_date,
    Wallet.version,
)

_SELECT_WALLET = select(*WALLET_COLUMNS).where(Wallet.user_id == bindparam("user_id"))


def read_wallet(connection: Connection, user_id: UUID) -> WalletResponse:
    row = connection.execute(_SELECT_WALLET, {"user_id": user_id}).mappings().one()
    return build_wallet_response(row)


def build_wallet_response(row: RowMapping) -> WalletResponse:
    """Convert a row that has WALLET_COLUMNS."""
    remaining_kobo = calculate_remaining_daily_limit(row["outflow_kobo"], row["outflow_date"])
    return WalletResponse(
        balance_kobo=row["balance_kobo"],
        status=row["status"],
        remaining_daily_limit_kobo=remaining_kobo,
        version=row["version"],
    )
