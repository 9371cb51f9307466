"""Records the SQL that the app runs."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def record_statements() -> Iterator[list[str]]:
    """Yield a list that receives the text of each statement run inside the block."""
    statements: list[str] = []

    def record_statement(statement: str, **details: object) -> None:
        # The clock check runs this by elapsed time, not by request.
        if not statement.startswith("SELECT now()"):
            statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
