"""Exports card sales per super agent as CSV for a spreadsheet."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from uuid import UUID

from sqlalchemy import Connection, RowMapping, exists, func, select
from sqlalchemy.orm import aliased

from kaadi.api.fields import format_national_phone
from kaadi.backoffice.account_lookup import require_account
from kaadi.backoffice.errors import CommandError
from kaadi.clock import DateRange
from kaadi.db.database import disable_timeouts
from kaadi.db.models.agents import DailySale
from kaadi.db.models.users import Role, User
from kaadi.money import to_decimal_naira
from kaadi.runtime import begin_transaction
from kaadi.spreadsheets import write_csv_file

FETCH_ROW_COUNT = 1_000

SUPER_AGENT_COLUMN_NAMES = ["super_agent_name", "super_agent_phone", "super_agent_id"]
DETAIL_COLUMN_NAMES = ["sale_date", "agent_name", "agent_phone", "agent_id"]
AMOUNT_COLUMN_NAMES = ["denomination_naira", "card_count", "total_naira"]


@dataclass(frozen=True)
class SalesExport:
    """`is_detailed` splits rows by day and agent."""

    date_range: DateRange
    super_agent_id: UUID | None
    is_detailed: bool

    @property
    def group_column_names(self) -> list[str]:
        return SUPER_AGENT_COLUMN_NAMES + (DETAIL_COLUMN_NAMES if self.is_detailed else [])


_super_agent = aliased(User)
_agent = aliased(User)
_sales = (
    select(
        DailySale,
        _super_agent.full_name.label("super_agent_name"),
        _super_agent.phone.label("super_agent_phone"),
        _agent.full_name.label("agent_name"),
        _agent.phone.label("agent_phone"),
    )
    .join(_super_agent, _super_agent.id == DailySale.super_agent_id)
    .join(_agent, _agent.id == DailySale.agent_id)
    .subquery()
)


def require_super_agent_id(connection: Connection, phone: str) -> UUID:
    """Accept a former super agent too, whose group's sales remain."""
    account = require_account(connection, phone)
    has_sales = select(exists().where(DailySale.super_agent_id == account.user_id))
    if account.role is not Role.SUPER_AGENT and not connection.scalar(has_sales):
        raise CommandError(f"Account {phone} has the role {account.role}, expected super_agent")
    return account.user_id


def write_sales_file(export: SalesExport, output_path: Path) -> int:
    """Create `output_path` and return its row count."""
    with begin_transaction() as connection:
        rows = (_build_row(sales, export) for sales in _stream_sales(connection, export))
        return write_csv_file(output_path, export.group_column_names + AMOUNT_COLUMN_NAMES, rows)


def _stream_sales(connection: Connection, export: SalesExport) -> Iterator[RowMapping]:
    group_columns = [_sales.c[name] for name in [*export.group_column_names, "denomination_kobo"]]
    statement = (
        select(*group_columns, func.sum(_sales.c.card_count).label("card_count"))
        .where(_sales.c.sale_date.between(export.date_range.start_date, export.date_range.end_date))
        .group_by(*group_columns)
        .order_by(*group_columns)
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )
    if export.super_agent_id is not None:
        statement = statement.where(_sales.c.super_agent_id == export.super_agent_id)
    disable_timeouts(connection)
    return connection.execute(statement).mappings()


def _build_row(sales: RowMapping, export: SalesExport) -> list[object]:
    return [
        *(_format_text(name, sales[name]) for name in export.group_column_names),
        to_decimal_naira(sales["denomination_kobo"]),
        sales["card_count"],
        to_decimal_naira(sales["denomination_kobo"] * sales["card_count"]),
    ]


# Each name, phone and ID repeats on many rows, and parsing a phone number is slow.
@cache
def _format_text(column_name: str, value: object) -> str:
    if value is None:
        return ""
    return format_national_phone(str(value)) if column_name.endswith("_phone") else str(value)
