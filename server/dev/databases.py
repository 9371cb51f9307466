"""Creates, migrates and drops the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from alembic import command
from alembic.config import Config
from redis import Redis
from sqlalchemy import Connection, NullPool, create_engine, text

from dev.settings import SERVER_DIRECTORY, DevEnvironment
from kaadi.db.database import CONNECT_TIMEOUT_SECONDS, parse_database_url

PYPROJECT_PATH = SERVER_DIRECTORY / "pyproject.toml"
EMPTY_TEMPLATE_NAME = "template0"


def build_database_url(database_name: str) -> str:
    """Return the URL of `database_name` on the server of the dev database."""
    url = parse_database_url(DevEnvironment().database_url).set(database=database_name)
    return url.render_as_string(hide_password=False)


def create_database_if_missing(database_url: str, template_name: str = EMPTY_TEMPLATE_NAME) -> None:
    with connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": parse_database_url(database_url).database}):
            name = _quote_database_name(connection, database_url)
            connection.exec_driver_sql(
                f"CREATE DATABASE {name} ENCODING UTF8 TEMPLATE {template_name}"
            )


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        name = _quote_database_name(connection, database_url)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def delete_redis_keys(redis_url: str, database_url: str) -> None:
    """Delete the task queues and rate limit counters, whose keys contain the database's name."""
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"*{parse_database_url(database_url).database}*"):
            redis.delete(key)


def build_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(
    revision: str = "head", template_name: str = EMPTY_TEMPLATE_NAME
) -> Iterator[str]:
    """Yield the URL of a migrated copy of the database `template_name`."""
    database_url = build_database_url(f"kaadi_test_{uuid4().hex[:12]}")
    create_database_if_missing(database_url, template_name)
    try:
        migrate_database(database_url, revision)
        yield database_url
    finally:
        drop_database(database_url)


def connect_to_server(database_url: str) -> Connection:
    return create_engine(
        parse_database_url(database_url).set(database="postgres"),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "client_encoding": "utf8"},
    ).connect()


def _quote_database_name(connection: Connection, database_url: str) -> str:
    name = str(parse_database_url(database_url).database)
    return connection.dialect.identifier_preparer.quote_identifier(name)
