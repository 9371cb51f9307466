"""Connection pools."""

from contextlib import AbstractContextManager
from dataclasses import dataclass
from typing import Any, TypeVar

import psycopg
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus
from psycopg.rows import TupleRow
from pydantic_core import from_json
from sqlalchemy import URL, Connection, Engine, create_engine, event, make_url, text

from kaadi.settings import Settings

Result = TypeVar("Result")

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
# Added to the statement timeout, so that a server that still responds reports that error first.
RESPONSE_MARGIN_SECONDS = 2
# Each side closes a connection 20 seconds after the other's host stops acknowledging packets.
TCP_KEEPALIVES = {"keepalives_idle": 5, "keepalives_interval": 5, "keepalives_count": 3}


@dataclass(frozen=True)
class Database:
    """Two pools on one database, so that writes waiting for a row lock cannot delay reads."""

    read_engine: Engine
    write_engine: Engine

    def open_connection(self) -> AbstractContextManager[Connection]:
        return self.read_engine.connect()

    def begin_transaction(self) -> AbstractContextManager[Connection]:
        return self.write_engine.begin()

    def dispose(self) -> None:
        self.read_engine.dispose()
        self.write_engine.dispose()


class _TimeoutConnection(psycopg.Connection[TupleRow]):
    """Closes itself when a response is overdue, which makes SQLAlchemy replace the whole pool.

    libpq has no such setting, and the host of a hung server still acknowledges keepalives.
    """

    response_timeout_seconds: float | None = CONNECT_TIMEOUT_SECONDS

    def wait(
        self, gen: PQGen[Result], interval: float = 0.1, timeout: float | None = None
    ) -> Result:
        try:
            return super().wait(gen, interval, timeout or self.response_timeout_seconds)
        except psycopg.OperationalError:
            if self.info.transaction_status is TransactionStatus.ACTIVE:
                self.close()
            raise


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_pools(settings: Settings) -> Database:
    return Database(
        read_engine=_create_pooled_engine(settings, "AUTOCOMMIT"),
        write_engine=_create_pooled_engine(settings, "READ COMMITTED"),
    )


def disable_timeouts(connection: Connection) -> None:
    """Disable the statement, idle and response timeouts until the current transaction ends."""
    connection.execute(text("SET LOCAL statement_timeout = 0"))
    connection.execute(text("SET LOCAL idle_in_transaction_session_timeout = 0"))
    driver_connection = connection.connection.driver_connection
    assert isinstance(driver_connection, _TimeoutConnection)
    driver_connection.response_timeout_seconds = None


def _create_pooled_engine(settings: Settings, isolation_level: str) -> Engine:
    session_parameters = {
        "timezone": "UTC",
        "statement_timeout": settings.database_statement_timeout_ms,
        "idle_in_transaction_session_timeout": settings.database_statement_timeout_ms,
        "lock_timeout": settings.database_lock_timeout_ms,
        **{f"tcp_{name}": value for name, value in TCP_KEEPALIVES.items()},
    }
    engine = create_engine(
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
            **TCP_KEEPALIVES,
        },
    )
    statement_timeout_seconds = settings.database_statement_timeout_ms / 1000
    _set_response_timeout(engine, statement_timeout_seconds + RESPONSE_MARGIN_SECONDS)
    return engine


def _set_response_timeout(engine: Engine, timeout_seconds: float) -> None:
    @event.listens_for(engine, "do_connect", named=True)
    def connect(cparams: dict[str, Any], **event_arguments: object) -> _TimeoutConnection:
        return _TimeoutConnection.connect(**cparams)

    @event.listens_for(engine, "checkout", named=True)
    def reset_timeout(dbapi_connection: _TimeoutConnection, **event_arguments: object) -> None:
        dbapi_connection.response_timeout_seconds = timeout_seconds
