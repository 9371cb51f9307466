"""Exports card sales per super agent as CSV for a spreadsheet."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from uuid import UUID

from sqlalchemy import Connection, Executable, Text, cast, exists, func, select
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
        disable_timeouts(connection)
        rows = _generate_rows(connection, export)
        return write_csv_file(output_path, export.group_column_names + AMOUNT_COLUMN_NAMES, rows)


def _generate_rows(connection: Connection, export: SalesExport) -> Iterator[list[object]]:
    # A phone number repeats on many rows, and parsing it is slow.
    format_phone = cache(format_national_phone)
    phone_indexes = [
        index for index, name in enumerate(export.group_column_names) if name.endswith("_phone")
    ]
    for *cells, denomination_kobo, card_count in connection.execute(_select_sales(export)):
        for index in phone_indexes:
            # A closed account has no phone number.
            cells[index] = cells[index] and format_phone(cells[index])
        denomination_naira = to_decimal_naira(denomination_kobo)
        yield [*cells, denomination_naira, card_count, denomination_naira * card_count]


def _select_sales(export: SalesExport) -> Executable:
    """Select the group columns as text, then the denomination and the card count."""
    group_columns = [_sales.c[name] for name in export.group_column_names]
    text_columns = [func.coalesce(cast(column, Text), "") for column in group_columns]
    statement = (
        select(*text_columns, _sales.c.denomination_kobo, func.sum(_sales.c.card_count))
        .where(_sales.c.sale_date.between(export.date_range.start_date, export.date_range.end_date))
        .group_by(*group_columns, _sales.c.denomination_kobo)
        .order_by(*group_columns, _sales.c.denomination_kobo)
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )
    if export.super_agent_id is not None:
        statement = statement.where(_sales.c.super_agent_id == export.super_agent_id)
    return statement
