"""Runs of consecutive serials, as the API describes them."""

from collections.abc import Sequence

from pydantic import computed_field
from sqlalchemy.dialects.postgresql import Range

from kaadi.api.models import ApiModel
from kaadi.cards.schemas import Serial
from kaadi.cards.serials import build_serial, get_sequence_number
from kaadi.db.multiranges import SequenceRanges


class SerialBounds(ApiModel):
    """Both bounds are inclusive."""

    first_serial: Serial
    last_serial: Serial


class SerialRange(SerialBounds):
    @computed_field  # type: ignore[prop-decorator]  # mypy does not support decorated properties.
    @property
    def card_count(self) -> int:
        return get_sequence_number(self.last_serial) - get_sequence_number(self.first_serial) + 1


def build_serial_ranges(sequence_ranges: SequenceRanges) -> list[SerialRange]:
    """Convert ranges in PostgreSQL's canonical form, which excludes the upper bound."""
    return [_build_serial_range(sequence_range) for sequence_range in sequence_ranges]


def list_bounds(ranges: Sequence[SerialBounds]) -> list[tuple[str, str]]:
    return [(bounds.first_serial, bounds.last_serial) for bounds in ranges]


def _build_serial_range(sequence_range: Range[int]) -> SerialRange:
    if sequence_range.lower is None or sequence_range.upper is None:
        raise ValueError(f"sequence_range must be bounded, got {sequence_range}")
    return SerialRange(
        first_serial=build_serial(sequence_range.lower),
        last_serial=build_serial(sequence_range.upper - 1),
    )
