"""Caps outflow and card sales after a PIN reset, in case support was deceived."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Connection, Select, SQLColumnExpression, func, select

from kaadi.accounts.cooldowns import PIN_RESET_COOLDOWN, get_cooldown_end
from kaadi.accounts.locking import Account
from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.errors import ApiError, ErrorCode
from kaadi.ledger.accounts import sum_kobo
from kaadi.money import KOBO_PER_NAIRA
from kaadi.payment_types import PAYMENT_TYPES

PIN_RESET_CAP_KOBO = 20_000 * KOBO_PER_NAIRA

# Each of these has a cap of its own.
IS_OUTFLOW = Transaction.type.in_(PAYMENT_TYPES) & (Transaction.direction == Direction.DEBIT)
IS_SALE = Transaction.type == TransactionType.CARD_SALE


def check_pin_reset_cap(
    connection: Connection, account: Account, amount_kobo: int, is_counted: ColumnElement[bool]
) -> None:
    """`is_counted` is IS_OUTFLOW or IS_SALE."""
    remaining_kobo = read_remaining_cap(
        connection, account.user_id, account.pin_reset_at, is_counted
    )
    if remaining_kobo is not None and amount_kobo > remaining_kobo:
        raise ApiError(
            ErrorCode.DAILY_LIMIT_EXCEEDED,
            f"{amount_kobo} kobo exceeds the {remaining_kobo} kobo that remain after a PIN reset",
            limit_kobo=PIN_RESET_CAP_KOBO,
            remaining_kobo=remaining_kobo,
            capped_until=get_cooldown_end(account.pin_reset_at, PIN_RESET_COOLDOWN),
        )


def read_remaining_cap(
    connection: Connection,
    user_id: UUID,
    pin_reset_at: datetime | None,
    is_counted: ColumnElement[bool],
) -> int | None:
    """Return None, without a query, unless the cap is in force."""
    if get_cooldown_end(pin_reset_at, PIN_RESET_COOLDOWN) is None:
        return None
    return connection.scalar(select_remaining_cap(user_id, pin_reset_at, is_counted))


def select_remaining_cap(
    user_id: UUID | SQLColumnExpression[UUID],
    pin_reset_at: datetime | SQLColumnExpression[datetime | None] | None,
    is_counted: ColumnElement[bool],
) -> Select[int]:
    """The result applies only within PIN_RESET_COOLDOWN of `pin_reset_at`."""
    return select(func.greatest(PIN_RESET_CAP_KOBO - sum_kobo(Transaction.amount_kobo), 0)).where(
        Transaction.user_id == user_id,
        is_counted,
        Transaction.status.in_([TransactionStatus.PENDING, TransactionStatus.SUCCESSFUL]),
        Transaction.created_at >= pin_reset_at,
    )
