"""Passes each row to a statement as one JSON parameter, which is faster than one per column."""

from collections.abc import Iterable, Mapping
from typing import Any

from pydantic_core import to_json
from sqlalchemy import CTE, Text, bindparam, cast, column, func, select, true
from sqlalchemy.dialects.postgresql import JSONB, array
from sqlalchemy.types import TypeEngine

# Any: the columns have different Python types.
ColumnTypes = dict[str, TypeEngine[Any]]


def select_json_rows(column_types: ColumnTypes, row_count: int) -> CTE:
    """Select the `row_count` rows that `encode_json_rows` supplies.

    With one JSON array instead, the planner would assume 100 rows and scan a small joined table.
    """
    parameters = [cast(bindparam(f"row_{index}", type_=Text), JSONB) for index in range(row_count)]
    documents = func.unnest(array(parameters)).table_valued("document").render_derived("documents")
    records = (
        func.jsonb_to_record(documents.c.document)
        .table_valued(*(column(name, column_type) for name, column_type in column_types.items()))
        .render_derived("records", with_types=True)
    )
    return select(records).select_from(documents.join(records, true())).cte("rows")


def encode_json_rows(rows: Iterable[Mapping[str, object]]) -> dict[str, str]:
    """Return the parameters of a statement that contains `select_json_rows`."""
    return {f"row_{index}": to_json(row).decode() for index, row in enumerate(rows)}
