"""`flask sales`."""

from pathlib import Path

import click

from kaadi.backoffice.sales_export import SalesExport, require_super_agent_id, write_sales_file
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.options import require_date_range
from kaadi.cli.parameters import FILE_PATH, PHONE
from kaadi.clock import DateRange
from kaadi.runtime import open_connection

sales_commands = CommandGroup("sales", help="Export card sales.")


@sales_commands.command("export")
@require_date_range
@click.option("--super-agent", "super_agent_phone", type=PHONE, help="Only this super agent.")
@click.option("--detailed", "is_detailed", is_flag=True, help="Split the rows by day and agent.")
@click.option("--output", "output_path", type=FILE_PATH, required=True, help="A new CSV file.")
def run_export_command(
    date_range: DateRange,
    super_agent_phone: str | None,
    is_detailed: bool,
    output_path: Path,
) -> None:
    """Write the cards sold per super agent and denomination as CSV."""
    super_agent_id = None
    if super_agent_phone is not None:
        with open_connection() as connection:
            super_agent_id = require_super_agent_id(connection, super_agent_phone)
    export = SalesExport(date_range, super_agent_id, is_detailed)
    row_count = write_sales_file(export, output_path)
    click.echo(f"Wrote {row_count} row(s) to {output_path}.")
