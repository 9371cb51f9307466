"""The content of a statement, in the form that both file formats are written from."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple


class StatementRow(NamedTuple):
    time: datetime
    description: str
    details: str
    receipt_number: str
    # Negative for a debit of the wallet.
    amount_kobo: int
    # None for a deposit, which does not pass through the wallet.
    balance_kobo: int | None
    status: str


@dataclass(frozen=True)
class Statement:
    owner_name: str
    owner_phone: str
    start_date: date
    end_date: date
    created_at: datetime
    opening_balance_kobo: int
    closing_balance_kobo: int
    wallet_rows: list[StatementRow]
    deposit_rows: list[StatementRow]
