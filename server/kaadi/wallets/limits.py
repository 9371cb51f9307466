"""Fees and limits. The app reads them from GET /config."""

from datetime import date

from kaadi.accounts.locking import Account
from kaadi.clock import get_lagos_today
from kaadi.db.models.transactions import TransactionType
from kaadi.errors import ApiError, ErrorCode
from kaadi.money import KOBO_PER_NAIRA
from kaadi.wallets.schemas import FeeTier

MIN_AIRTIME_KOBO = 50 * KOBO_PER_NAIRA
MIN_TRANSFER_KOBO = 100 * KOBO_PER_NAIRA
MAX_PAYMENT_KOBO = 200_000 * KOBO_PER_NAIRA
DAILY_LIMIT_KOBO = 500_000 * KOBO_PER_NAIRA

MINIMUM_KOBO_BY_TYPE = {
    TransactionType.AIRTIME: MIN_AIRTIME_KOBO,
    TransactionType.TRANSFER_WALLET: MIN_TRANSFER_KOBO,
    TransactionType.TRANSFER_BANK: MIN_TRANSFER_KOBO,
}

BANK_TRANSFER_FEE_TIERS = [
    FeeTier(up_to_kobo=5_000 * KOBO_PER_NAIRA, fee_kobo=10 * KOBO_PER_NAIRA),
    FeeTier(up_to_kobo=50_000 * KOBO_PER_NAIRA, fee_kobo=25 * KOBO_PER_NAIRA),
    FeeTier(up_to_kobo=None, fee_kobo=50 * KOBO_PER_NAIRA),
]


def calculate_fee(transaction_type: TransactionType, amount_kobo: int) -> int:
    if transaction_type is not TransactionType.TRANSFER_BANK:
        return 0
    return next(
        tier.fee_kobo
        for tier in BANK_TRANSFER_FEE_TIERS
        if tier.up_to_kobo is None or amount_kobo <= tier.up_to_kobo
    )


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


def check_daily_limit(account: Account, amount_kobo: int) -> None:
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
