"""Runs operator commands and reads their audit records."""

from flask import current_app
from sqlalchemy import select

from kaadi.db.models.audit import AuditRecord
from tests.helpers.state import fetch_rows


def run_command(*arguments):
    """Return Click's result, with `exit_code`, `stdout` and `stderr`."""
    runner = current_app.test_cli_runner()
    return runner.invoke(args=[str(argument) for argument in arguments], catch_exceptions=False)


def list_audit_records():
    return fetch_rows(select(AuditRecord).order_by(AuditRecord.id))
