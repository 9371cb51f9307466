"""`flask audit`."""

import json

import click
from sqlalchemy import select

from kaadi.cli.command_group import CommandGroup
from kaadi.cli.output import print_table
from kaadi.cli.parameters import PHONE, add_normalization
from kaadi.db.models.audit import AuditRecord
from kaadi.db.models.users import User
from kaadi.runtime import open_connection

MAX_RECORD_COUNT = 100_000

audit_commands = CommandGroup("audit", help="Read the audit records of operator commands.")


@audit_commands.command("list")
@click.option("--phone", type=PHONE, help="Only the records of its account and earlier holders.")
@click.option(
    "--limit",
    type=add_normalization(click.IntRange(1, MAX_RECORD_COUNT)),
    default=50,
    show_default=True,
)
def run_list_command(phone: str | None, limit: int) -> None:
    """List the commands that changed data, newest first."""
    statement = select(AuditRecord).order_by(AuditRecord.id.desc()).limit(limit)
    if phone is not None:
        user_ids = select(User.id).where(User.phone == phone)
        names_phone = AuditRecord.parameters["phone"].astext == phone
        statement = statement.where(AuditRecord.user_id.in_(user_ids) | names_phone)
    with open_connection() as connection:
        rows = [
            (
                record.created_at,
                record.operator_name,
                record.command,
                record.user_id,
                json.dumps(record.parameters, ensure_ascii=False),
            )
            for record in connection.execute(statement)
        ]
    if rows:
        print_table(["Time", "Operator", "Command", "User ID", "Parameters"], rows)
    else:
        click.echo("No audit records.")
