"""Finds the sale of a serial without reading the owner's other sales."""

import re

from sqlalchemy import ColumnElement, select, true

from kaadi.api.fields import remove_separators
from kaadi.cards.serials import SERIAL_PATTERN
from kaadi.db.models.cards import ScratchCard
from kaadi.db.models.transactions import Transaction


def build_sale_time_condition(search: str) -> ColumnElement[bool]:
    """If `search` is a whole serial, require its card's `sold_at`, which the indexes can seek."""
    serial = str(remove_separators(search))
    if not re.fullmatch(SERIAL_PATTERN, serial):
        return true()
    sold_at = select(ScratchCard.sold_at).where(ScratchCard.serial == serial)
    return Transaction.created_at == sold_at.scalar_subquery()
