"""`python -m dev.services` exits with one line if PostgreSQL or Redis is unreachable."""

import sys

from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError, OperationalError

from dev.databases import connect_to_server
from dev.settings import DevEnvironment
from kaadi.db.database import CONNECT_TIMEOUT_SECONDS


def check_services(environment: DevEnvironment) -> None:
    _check_database(environment.database_url)
    _check_redis(environment.redis_url)


def _check_database(database_url: str) -> None:
    address = _redact_url("DATABASE_URL", database_url)
    try:
        connect_to_server(database_url).close()
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot connect to PostgreSQL at {address} ({cause}). Start PostgreSQL, "
            "or set DATABASE_URL=postgresql://USER:PASSWORD@HOST/kaadi_dev in .env."
        )


def _check_redis(redis_url: str) -> None:
    address = _redact_url("REDIS_URL", redis_url)
    try:
        with Redis.from_url(redis_url, socket_timeout=CONNECT_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        sys.exit(
            f"Cannot connect to Redis at {address} ({str(error).rstrip('.')}). Start Redis, "
            "or set REDIS_URL=redis://HOST:PORT/0 in .env."
        )


def _redact_url(variable_name: str, url: str) -> str:
    try:
        return make_url(url).render_as_string(hide_password=True)
    except (ArgumentError, ValueError):
        sys.exit(f"{variable_name} is not a URL. Correct it, or unset it to use the default.")


if __name__ == "__main__":
    check_services(DevEnvironment())
