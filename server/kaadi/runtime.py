"""The resources of the running app, available wherever a Flask application context is active."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager, nullcontext
from dataclasses import dataclass

from celery import Celery
from flask import current_app, g
from flask_socketio import SocketIO
from sqlalchemy import Connection

from kaadi.db.database import Database
from kaadi.db.write_slots import hold_write_slot
from kaadi.gateways import Gateways
from kaadi.settings import Settings

EXTENSION_NAME = "kaadi"

# No request depends on Redis for its result, so none waits long for it.
REDIS_TIMEOUTS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    gateways: Gateways
    database: Database
    socketio: SocketIO
    celery: Celery


def get_runtime() -> Runtime:
    runtime: Runtime = current_app.extensions[EXTENSION_NAME]
    return runtime


def open_connection() -> AbstractContextManager[Connection]:
    """Return an autocommit connection for reads, to be used as a context manager."""
    return get_runtime().database.open_connection()


@contextmanager
def begin_transaction() -> Iterator[Connection]:
    """Begin a database transaction that commits on exit and rolls back on an exception."""
    write_slot = hold_write_slot(g.current_user.id) if "current_user" in g else nullcontext()
    with write_slot, get_runtime().database.begin_transaction() as connection:
        yield connection
