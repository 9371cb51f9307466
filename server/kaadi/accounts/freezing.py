"""Freezes and unfreezes wallets. An `account` that is changed must be locked."""

from sqlalchemy import Connection

from kaadi.accounts.locking import Account
from kaadi.accounts.records import update_wallet
from kaadi.db.models.wallets import WalletStatus
from kaadi.errors import ApiError, ErrorCode


def check_not_frozen(account: Account) -> None:
    if account.wallet_status is WalletStatus.FROZEN:
        raise ApiError(ErrorCode.WALLET_FROZEN, "The wallet is frozen; contact support")


def set_wallet_status(connection: Connection, account: Account, status: WalletStatus) -> None:
    update_wallet(connection, account.wallet_id, status=status)
