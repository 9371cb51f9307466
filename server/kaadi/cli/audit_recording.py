"""Writes the audit record of the running command, and its alert if it credits a wallet."""

import getpass
import os
from uuid import UUID, uuid4

import click
from pydantic_core import to_jsonable_python
from sqlalchemy import Connection, insert, select

from kaadi.alerts.recording import record_alert
from kaadi.cli.output import format_user
from kaadi.clock import get_current_time
from kaadi.db.models.audit import AuditRecord
from kaadi.db.models.users import User
from kaadi.money import format_naira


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


def record_credit_alert(
    connection: Connection, user_id: UUID, amount_kobo: int, reason: str
) -> None:
    """Call whenever a command credits a wallet, so that no operator can do so unnoticed."""
    user = connection.execute(select(User.full_name, User.phone).where(User.id == user_id)).one()
    record_alert(
        connection,
        f"operator_credit:{uuid4()}",
        f"{_get_operator_name()} ran '{_get_command_name()}', which credited "
        f"{format_naira(amount_kobo)} to {format_user(*user)}. Reason: {reason}",
    )


def _get_operator_name() -> str:
    return os.environ.get("OPERATOR_NAME") or os.environ.get("SUDO_USER") or getpass.getuser()


def _get_command_name() -> str:
    """Return the group and command names without the program name."""
    return " ".join(click.get_current_context().command_path.split()[-2:])
