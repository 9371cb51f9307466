"""Decides whether the operator or the owner may close an account, which must be locked."""

from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from sqlalchemy import Connection, func, select

from kaadi.accounts.cooldowns import get_cooldown_end
from kaadi.accounts.locking import Account
from kaadi.agents.obligations import find_obligation
from kaadi.clock import get_current_time, to_lagos_date
from kaadi.db.models.transactions import (
    IS_PROVIDER_SUCCESS,
    Transaction,
    TransactionStatus,
    TransactionType,
)
from kaadi.db.models.wallets import Direction, WalletStatus
from kaadi.errors import ClosureBlocker
from kaadi.money import KOBO_PER_NAIRA, format_naira
from kaadi.payments.late_reversals import REVERSAL_WINDOW

MAX_FORFEIT_KOBO = 100 * KOBO_PER_NAIRA - 1
# Gives a robbed owner time to report before the thief can erase the account.
OWNER_COOLDOWN = timedelta(days=3)
_INDEFINITE = datetime.max.replace(tzinfo=UTC)


class ClosureRefusal(NamedTuple):
    blocker: ClosureBlocker
    message: str
    available_at: datetime | None = None


def find_operator_refusal(
    connection: Connection, account: Account, *, keeps_balance: bool
) -> ClosureRefusal | None:
    max_balance_kobo = account.balance_kobo if keeps_balance else 0
    return next(_generate_common_refusals(connection, account, max_balance_kobo), None)


def find_owner_refusal(connection: Connection, account: Account) -> ClosureRefusal | None:
    """Return the first refusal that does not end by itself, or else the one that ends last."""
    refusals = [
        *_generate_owner_refusals(connection, account),
        *_generate_common_refusals(connection, account, MAX_FORFEIT_KOBO),
    ]
    return max(refusals, key=lambda refusal: refusal.available_at or _INDEFINITE, default=None)


def count_unresolved(connection: Connection, account: Account) -> int:
    return connection.execute(
        select(func.count()).where(
            Transaction.user_id == account.user_id, Transaction.is_unresolved
        )
    ).scalar_one()


def _generate_common_refusals(
    connection: Connection, account: Account, max_balance_kobo: int
) -> Iterator[ClosureRefusal]:
    if account.balance_kobo > max_balance_kobo:
        message = f"Account {account.phone} has a balance of {format_naira(account.balance_kobo)}"
        yield ClosureRefusal(ClosureBlocker.BALANCE, message)
    if obligation := find_obligation(connection, account):
        yield ClosureRefusal(obligation.blocker, obligation.message)
    if unresolved_count := count_unresolved(connection, account):
        message = f"Account {account.phone} has {unresolved_count} unresolved payment(s)"
        yield ClosureRefusal(ClosureBlocker.UNRESOLVED_PAYMENT, message)
    paid_at = _find_last_provider_success_time(connection, account)
    if available_at := get_cooldown_end(paid_at, REVERSAL_WINDOW):
        message = (
            f"Account {account.phone} has a recent payment that the provider can still reverse; "
            f"close it after {to_lagos_date(available_at)}"
        )
        yield ClosureRefusal(ClosureBlocker.RECENT_OUTFLOW, message, available_at)


def _generate_owner_refusals(connection: Connection, account: Account) -> Iterator[ClosureRefusal]:
    if account.wallet_status is WalletStatus.FROZEN:
        yield ClosureRefusal(ClosureBlocker.FROZEN, "The wallet is frozen")
    # Otherwise closing and signing up again would end a lock.
    for locked_until in (account.pin_locked_until, account.card_entry_locked_until):
        if locked_until is not None and locked_until > get_current_time():
            yield ClosureRefusal(ClosureBlocker.LOCKED, "The account is locked", locked_until)
    payment_times = [
        _find_last_provider_success_time(connection, account),
        _find_recent_wallet_transfer_time(connection, account),
    ]
    paid_at = max(filter(None, payment_times), default=None)
    if available_at := get_cooldown_end(paid_at, OWNER_COOLDOWN):
        message = f"The account made a payment in the last {OWNER_COOLDOWN.days} days"
        yield ClosureRefusal(ClosureBlocker.RECENT_OUTFLOW, message, available_at)
    if available_at := get_cooldown_end(account.pin_reset_at, OWNER_COOLDOWN):
        message = f"The PIN was reset in the last {OWNER_COOLDOWN.days} days"
        yield ClosureRefusal(ClosureBlocker.RECENT_PIN_RESET, message, available_at)


def _find_last_provider_success_time(connection: Connection, account: Account) -> datetime | None:
    return connection.scalar(
        select(func.max(Transaction.completed_at)).where(
            Transaction.user_id == account.user_id, IS_PROVIDER_SUCCESS
        )
    )


def _find_recent_wallet_transfer_time(connection: Connection, account: Account) -> datetime | None:
    """A wallet transfer is complete at its creation, by which the history is indexed."""
    return connection.scalar(
        select(func.max(Transaction.created_at)).where(
            Transaction.user_id == account.user_id,
            Transaction.type == TransactionType.TRANSFER_WALLET,
            Transaction.status == TransactionStatus.SUCCESSFUL,
            Transaction.direction == Direction.DEBIT,
            Transaction.created_at > get_current_time() - OWNER_COOLDOWN,
        )
    )
