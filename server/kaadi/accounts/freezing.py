"""Freezes and unfreezes wallets. An `account` that is changed must be locked."""

from sqlalchemy import Connection, update

from kaadi.accounts.locking import Account
from kaadi.clock import get_current_time
from kaadi.db.models.wallets import Wallet, WalletStatus
from kaadi.errors import ApiError, ErrorCode


def check_not_frozen(account: Account) -> None:
    if account.wallet_status is WalletStatus.FROZEN:
        raise ApiError(ErrorCode.WALLET_FROZEN, "The wallet is frozen; contact support")


def set_wallet_status(connection: Connection, account: Account, status: WalletStatus) -> None:
    connection.execute(
        update(Wallet)
        .where(Wallet.id == account.wallet_id)
        .values(status=status, version=Wallet.version + 1, updated_at=get_current_time())
    )
