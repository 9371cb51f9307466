"""Writes the audit record of the running command."""

import getpass
import os
from uuid import UUID

import click
from pydantic_core import to_jsonable_python
from sqlalchemy import Connection, insert

from kaadi.clock import get_current_time
from kaadi.db.models.audit import AuditRecord


def record_audit(connection: Connection, user_id: UUID | None, **parameters: object) -> None:
    """Call in the database transaction of the change. `parameters` must contain no secret."""
    connection.execute(
        insert(AuditRecord).values(
            operator_name=_get_operator_name(),
            command=_get_command_name(),
            parameters=to_jsonable_python(parameters),
            user_id=user_id,
            created_at=get_current_time(),
        )
    )


def _get_operator_name() -> str:
    return os.environ.get("OPERATOR_NAME") or os.environ.get("SUDO_USER") or getpass.getuser()


def _get_command_name() -> str:
    """Return the group and command names without the program name."""
    return " ".join(click.get_current_context().command_path.split()[-2:])
