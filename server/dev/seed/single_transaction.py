"""An engine that turns the many commits of the product's functions into one."""

from collections.abc import Iterator
from contextlib import contextmanager
from unittest.mock import patch

from sqlalchemy import Engine, StaticPool, create_engine

from kaadi.db.database import parse_database_url


@contextmanager
def create_single_transaction_engine(database_url: str) -> Iterator[Engine]:
    """Yield an engine with one connection, which commits only if the block raises no exception."""
    engine = create_engine(parse_database_url(database_url), poolclass=StaticPool)
    try:
        with (
            engine.begin(),
            patch.object(engine.dialect, "do_commit"),
            patch.object(engine.dialect, "do_rollback"),
        ):
            yield engine
    finally:
        engine.dispose()
