"""Stores alerts until they are emailed."""

from sqlalchemy import Connection
from sqlalchemy.dialects.postgresql import insert

from kaadi.clock import get_current_time
from kaadi.db.models.alerts import OperatorAlert
from kaadi.runtime import begin_transaction


def record_alert(connection: Connection, cause: str, message: str) -> None:
    """Store an alert, unless one with the same `cause` exists."""
    connection.execute(
        insert(OperatorAlert)
        .values(cause=cause, message=message, created_at=get_current_time())
        .on_conflict_do_nothing()
    )


def commit_alert(cause: str, message: str) -> None:
    """Like `record_alert`, in a database transaction of its own."""
    with begin_transaction() as connection:
        record_alert(connection, cause, message)
