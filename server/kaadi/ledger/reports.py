"""The operator's report: every account's movement in a date range, income and coverage."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import Connection, case, select

from kaadi.clock import DateRange
from kaadi.db.models.ledger import AccountKind, LedgerEntry, LedgerEvent, LedgerPosting
from kaadi.db.models.wallets import Direction
from kaadi.ledger.accounts import (
    CLASS_BY_ACCOUNT,
    NET_DEBIT_KOBO,
    AccountClass,
    get_debit_sign,
    list_accounts,
    sum_kobo,
)

_INCOME = list_accounts(AccountClass.INCOME)
_EXPENSES = list_accounts(AccountClass.EXPENSE)
_ASSETS = list_accounts(AccountClass.ASSET)
_LIABILITIES = list_accounts(AccountClass.LIABILITY)


@dataclass(frozen=True)
class Movement:
    opening_net_debit_kobo: int = 0
    debit_kobo: int = 0
    credit_kobo: int = 0


@dataclass(frozen=True)
class ReportLine:
    section: str
    opening_kobo: int
    debit_kobo: int
    credit_kobo: int
    change_kobo: int

    @property
    def closing_kobo(self) -> int:
        return self.opening_kobo + self.change_kobo


def read_opening_time(connection: Connection) -> datetime | None:
    """Return the time of the opening posting, which only an upgraded database has."""
    return connection.scalar(
        select(LedgerPosting.created_at).where(LedgerPosting.event == LedgerEvent.OPENING).limit(1)
    )


def read_report(connection: Connection, date_range: DateRange) -> dict[str, ReportLine]:
    """Return the lines by name: one per kind of account, then the totals."""
    movements = _read_movements(connection, date_range)
    definitions: list[tuple[str, str, list[AccountKind]]] = [
        *((section, account, [account]) for account, section in CLASS_BY_ACCOUNT.items()),
        ("result", "total_income", _INCOME),
        ("result", "income_after_provider_fees", [*_INCOME, AccountKind.PROVIDER_FEES]),
        ("result", "net_income", _INCOME + _EXPENSES),
        ("coverage", "total_assets", _ASSETS),
        ("coverage", "total_liabilities", _LIABILITIES),
        ("coverage", "surplus", _ASSETS + _LIABILITIES),
    ]
    # A total has the sign of its first account, so accounts of the opposite side are subtracted.
    return {
        name: _build_line(section, [movements[kind] for kind in kinds], get_debit_sign(kinds[0]))
        for section, name, kinds in definitions
    }


def _read_movements(connection: Connection, date_range: DateRange) -> dict[AccountKind, Movement]:
    is_in_range = (LedgerPosting.created_at >= date_range.start_time) & (
        LedgerPosting.event != LedgerEvent.OPENING
    )
    is_debit = LedgerEntry.direction == Direction.DEBIT
    rows = connection.execute(
        select(
            LedgerEntry.account,
            sum_kobo(case((~is_in_range, NET_DEBIT_KOBO))),
            sum_kobo(case((is_in_range & is_debit, LedgerEntry.amount_kobo))),
            sum_kobo(case((is_in_range & ~is_debit, LedgerEntry.amount_kobo))),
        )
        .join_from(LedgerEntry, LedgerPosting)
        .where(LedgerPosting.created_at <= date_range.end_time)
        .group_by(LedgerEntry.account)
    )
    movements = {account: Movement(*amounts_kobo) for account, *amounts_kobo in rows}
    return dict.fromkeys(AccountKind, Movement()) | movements


def _build_line(section: str, movements: Sequence[Movement], debit_sign: int) -> ReportLine:
    opening_kobo = debit_sign * sum(movement.opening_net_debit_kobo for movement in movements)
    debit_kobo = sum(movement.debit_kobo for movement in movements)
    credit_kobo = sum(movement.credit_kobo for movement in movements)
    change_kobo = debit_sign * (debit_kobo - credit_kobo)
    return ReportLine(section, opening_kobo, debit_kobo, credit_kobo, change_kobo)
