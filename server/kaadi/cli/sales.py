"""`flask sales`."""

from datetime import date
from pathlib import Path

import click

from kaadi.backoffice.sales_export import SalesExport, require_super_agent_id, write_sales_file
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.parameters import FILE_PATH, LAGOS_DATE, PHONE
from kaadi.runtime import open_connection

sales_commands = CommandGroup("sales", help="Export card sales.")


@sales_commands.command("export")
@click.option("--from", "start_date", type=LAGOS_DATE, required=True, help="First Lagos day.")
@click.option("--to", "end_date", type=LAGOS_DATE, required=True, help="Last Lagos day, included.")
@click.option("--super-agent", "super_agent_phone", type=PHONE, help="Only this super agent.")
@click.option("--detailed", "is_detailed", is_flag=True, help="Split the rows by day and agent.")
@click.option("--output", "output_path", type=FILE_PATH, required=True, help="A new CSV file.")
def run_export_command(
    start_date: date,
    end_date: date,
    super_agent_phone: str | None,
    is_detailed: bool,
    output_path: Path,
) -> None:
    """Write the cards sold per super agent and denomination as CSV."""
    if start_date > end_date:
        raise click.UsageError(f"--from {start_date} is after --to {end_date}")
    super_agent_id = None
    if super_agent_phone is not None:
        with open_connection() as connection:
            super_agent_id = require_super_agent_id(connection, super_agent_phone)
    export = SalesExport(start_date, end_date, super_agent_id, is_detailed)
    row_count = write_sales_file(export, output_path)
    click.echo(f"Wrote {row_count} row(s) to {output_path}.")
