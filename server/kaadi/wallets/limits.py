"""The limits that apply to an account across all payment types."""

from datetime import date

from sqlalchemy import Connection

from kaadi.accounts.locking import Account
from kaadi.clock import get_lagos_today
from kaadi.errors import ApiError, ErrorCode
from kaadi.money import KOBO_PER_NAIRA
from kaadi.wallets.pin_reset_cap import IS_OUTFLOW, check_pin_reset_cap

DAILY_LIMIT_KOBO = 500_000 * KOBO_PER_NAIRA


def calculate_remaining_daily_limit(outflow_kobo: int, outflow_date: date) -> int:
    if outflow_date < get_lagos_today():
        return DAILY_LIMIT_KOBO
    return max(DAILY_LIMIT_KOBO - outflow_kobo, 0)


def check_amount_range(
    amount_kobo: int, minimum_kobo: int | None, maximum_kobo: int | None
) -> None:
    if minimum_kobo is not None and amount_kobo < minimum_kobo:
        message = f"amountKobo must be at least {minimum_kobo}, got {amount_kobo}"
        raise ApiError(ErrorCode.AMOUNT_BELOW_MINIMUM, message, limit_kobo=minimum_kobo)
    if maximum_kobo is not None and amount_kobo > maximum_kobo:
        message = f"amountKobo must be at most {maximum_kobo}, got {amount_kobo}"
        raise ApiError(ErrorCode.AMOUNT_ABOVE_MAXIMUM, message, limit_kobo=maximum_kobo)


def check_daily_limit(connection: Connection, account: Account, amount_kobo: int) -> None:
    check_pin_reset_cap(connection, account, amount_kobo, IS_OUTFLOW)
    remaining_kobo = calculate_remaining_daily_limit(account.outflow_kobo, account.outflow_date)
    if amount_kobo > remaining_kobo:
        raise ApiError(
            ErrorCode.DAILY_LIMIT_EXCEEDED,
            f"{amount_kobo} kobo exceeds the remaining daily limit of {remaining_kobo} kobo",
            limit_kobo=DAILY_LIMIT_KOBO,
            remaining_kobo=remaining_kobo,
        )


def check_balance(account: Account, total_kobo: int) -> None:
    if total_kobo > account.balance_kobo:
        raise ApiError(ErrorCode.INSUFFICIENT_BALANCE, "Insufficient balance")
