"""A database that runs the transactions of the product's functions as savepoints of one."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager, nullcontext
from dataclasses import dataclass

from sqlalchemy import Connection

from kaadi.db.database import Database


@dataclass(frozen=True)
class SingleTransactionDatabase(Database):
    connection: Connection

    def open_connection(self) -> AbstractContextManager[Connection]:
        return nullcontext(self.connection)

    @contextmanager
    def begin_transaction(self) -> Iterator[Connection]:
        with self.connection.begin_nested():
            yield self.connection
