"""Connection pools."""

from dataclasses import dataclass

from pydantic_core import from_json
from sqlalchemy import URL, Connection, Engine, create_engine, make_url, text

from kaadi.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Database:
    """Two pools on one database, so that writes waiting for a row lock cannot delay reads."""

    read_engine: Engine
    write_engine: Engine

    def dispose(self) -> None:
        self.read_engine.dispose()
        self.write_engine.dispose()


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_pools(settings: Settings) -> Database:
    return Database(
        read_engine=_create_pooled_engine(settings, "AUTOCOMMIT"),
        write_engine=_create_pooled_engine(settings, "READ COMMITTED"),
    )


def disable_timeouts(connection: Connection) -> None:
    """Disable the statement and idle timeouts until the current transaction ends."""
    connection.execute(text("SET LOCAL statement_timeout = 0"))
    connection.execute(text("SET LOCAL idle_in_transaction_session_timeout = 0"))


def _create_pooled_engine(settings: Settings, isolation_level: str) -> Engine:
    session_parameters = {
        "timezone": "UTC",
        "statement_timeout": settings.database_statement_timeout_ms,
        "idle_in_transaction_session_timeout": settings.database_statement_timeout_ms,
        "lock_timeout": settings.database_lock_timeout_ms,
    }
    return create_engine(
        parse_database_url(settings.database_url),
        isolation_level=isolation_level,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        skip_autocommit_rollback=True,
        json_deserializer=from_json,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "client_encoding": "utf8",
            "options": " ".join(f"-c {name}={value}" for name, value in session_parameters.items()),
        },
    )
