"""Writes a statement as CSV: the wallet's rows, then the deposits, in the same columns."""

import csv
import time
from collections.abc import Iterator
from datetime import date
from io import StringIO

from kaadi.clock import LAGOS
from kaadi.money import to_decimal_naira
from kaadi.statements.document import Statement, StatementRow

_BATCH_SIZE = 500
_COLUMN_NAMES = (
    "Date",
    "Description",
    "Details",
    "Receipt no.",
    "Status",
    "Money out (NGN)",
    "Money in (NGN)",
    "Balance (NGN)",
    "Card deposit (NGN)",
)


def write_statement_csv(statement: Statement) -> bytes:
    output = StringIO()
    writer = csv.DictWriter(output, _COLUMN_NAMES, quoting=csv.QUOTE_NONNUMERIC)
    writer.writeheader()
    writer.writerow(
        _build_balance_cells(
            "Opening balance", statement.start_date, statement.opening_balance_kobo
        )
        | {"Details": f"Wallet of {statement.owner_name} · {statement.owner_phone}"}
    )
    writer.writerows(_convert_rows(statement.wallet_rows))
    writer.writerow(
        _build_balance_cells("Closing balance", statement.end_date, statement.closing_balance_kobo)
    )
    if statement.deposit_rows:
        writer.writerow({})
        writer.writerow({"Description": "Deposits paid with cards, not from the wallet"})
        writer.writerows(_convert_rows(statement.deposit_rows))
    # Without a byte order mark, Excel misreads tone marks.
    return output.getvalue().encode("utf-8-sig")


def _build_balance_cells(description: str, day: date, balance_kobo: int) -> dict[str, object]:
    return {
        "Date": day,
        "Description": description,
        "Balance (NGN)": to_decimal_naira(balance_kobo),
    }


def _convert_rows(rows: list[StatementRow]) -> Iterator[dict[str, object]]:
    for row_count, row in enumerate(rows, start=1):
        yield _build_cells(row)
        if row_count % _BATCH_SIZE == 0:
            # A gevent worker serves its other requests during the sleep.
            time.sleep(0.001)


def _build_cells(row: StatementRow) -> dict[str, object]:
    cells: dict[str, object] = {
        "Date": f"{row.time.astimezone(LAGOS):%Y-%m-%d %H:%M}",
        "Description": row.description,
        "Details": row.details,
        "Receipt no.": row.receipt_number,
        "Status": row.status,
    }
    amount = to_decimal_naira(abs(row.amount_kobo))
    if row.balance_kobo is None:
        return cells | {"Card deposit (NGN)": amount}
    amount_column_name = "Money in (NGN)" if row.amount_kobo > 0 else "Money out (NGN)"
    return cells | {amount_column_name: amount, "Balance (NGN)": to_decimal_naira(row.balance_kobo)}
