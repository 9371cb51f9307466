"""Freezes and unfreezes wallets. An `account` that is changed must be locked."""

from uuid import uuid4

from sqlalchemy import Connection

from kaadi.accounts.locking import Account
from kaadi.accounts.records import update_user, update_wallet
from kaadi.db.models.wallets import WalletStatus
from kaadi.errors import ApiError, ErrorCode


def check_not_frozen(account: Account) -> None:
    if account.wallet_status is WalletStatus.FROZEN:
        raise ApiError(ErrorCode.WALLET_FROZEN, "The wallet is frozen; contact support")


def set_wallet_status(connection: Connection, account: Account, status: WalletStatus) -> None:
    update_wallet(connection, account.wallet_id, status=status)


def freeze_account(connection: Connection, account: Account) -> None:
    """Freeze the wallet, revoke the session and forget the device, which may be stolen."""
    set_wallet_status(connection, account, WalletStatus.FROZEN)
    update_user(
        connection,
        account.user_id,
        auth_id=uuid4(),
        frozen_auth_id=account.auth_id,
        device_key_hash=None,
    )


def unfreeze_account(connection: Connection, account: Account) -> None:
    set_wallet_status(connection, account, WalletStatus.ACTIVE)
    # With the count kept, the next wrong PIN would freeze the wallet again.
    update_user(
        connection, account.user_id, frozen_auth_id=None, pin_fail_count=0, pin_locked_until=None
    )
