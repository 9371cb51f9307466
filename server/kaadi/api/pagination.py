"""Keyset pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Connection, RowMapping, Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from kaadi.api.models import ApiModel
from kaadi.errors import ApiError, ErrorCode

SortKey = TypeVar("SortKey")

TIME_CURSOR: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, min_length=1, max_length=200)
    limit: int = Field(default=30, ge=1, le=100)


@dataclass(frozen=True)
class RowPage:
    rows: Sequence[RowMapping]
    next_cursor: str | None


def fetch_page(
    connection: Connection,
    statement: Select[*tuple[Any, ...]],  # Any: the statement may select any columns.
    query: PageQuery,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
) -> RowPage:
    """Fetch one page of `statement`, which must select `time_column` and `id_column`."""
    if query.cursor is not None:
        last_key = decode_cursor(TIME_CURSOR, query.cursor)
        statement = statement.where(tuple_(time_column, id_column) < last_key)
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)
    return build_page(connection.execute(statement).mappings().all(), query, time_column, id_column)


def build_page(
    rows: Sequence[RowMapping],
    query: PageQuery,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
) -> RowPage:
    """`rows` has one row more than `query.limit` if there is a next page."""
    if len(rows) <= query.limit:
        return RowPage(rows, next_cursor=None)
    last_row = rows[query.limit - 1]
    next_cursor = encode_cursor(TIME_CURSOR, (last_row[time_column.key], last_row[id_column.key]))
    return RowPage(rows[: query.limit], next_cursor)


def encode_cursor(adapter: TypeAdapter[SortKey], key: SortKey) -> str:
    return urlsafe_b64encode(adapter.dump_json(key)).decode()


def decode_cursor(adapter: TypeAdapter[SortKey], cursor: str) -> SortKey:
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        message = "cursor must be the nextCursor of an earlier page"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, fields={"cursor": message}) from None
