"""Sets of serials, which PostgreSQL holds as multiranges of their sequence numbers."""

from collections.abc import Sequence

from sqlalchemy import BigInteger, ColumnElement, SQLColumnExpression, cast, func
from sqlalchemy.dialects.postgresql import INT8MULTIRANGE, Range

SequenceRanges = Sequence[Range[int]]


def aggregate_serials(serial: SQLColumnExpression[str]) -> ColumnElement[SequenceRanges]:
    """Build the aggregate of `serial` without its check digit. It is NULL for no rows."""
    sequence_number = cast(func.left(serial, -1), BigInteger)
    return func.range_agg(
        func.int8range(sequence_number, sequence_number + 1), type_=INT8MULTIRANGE
    )
