"""Stores alerts until they are emailed."""

from sqlalchemy import Connection
from sqlalchemy.dialects.postgresql import insert

from kaadi.clock import get_current_time
from kaadi.db.models.alerts import OperatorAlert


def record_alert(connection: Connection, cause: str, message: str) -> None:
    """Store an alert, unless one with the same `cause` exists."""
    connection.execute(
        insert(OperatorAlert)
        .values(cause=cause, message=message, created_at=get_current_time())
        .on_conflict_do_nothing()
    )
