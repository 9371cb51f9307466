"""Narrows a search of card sales, so that it need not read all of the owner's sales."""

import re

from sqlalchemy import CTE, ColumnElement, bindparam, select, true, union

from kaadi.api.fields import remove_separators
from kaadi.cards.serials import SERIAL_PATTERN
from kaadi.db.models.agents import DailySale
from kaadi.db.models.cards import ScratchCard
from kaadi.db.models.transactions import Transaction
from kaadi.db.models.users import User
from kaadi.transactions.receipt_numbers import parse_receipt_number
from kaadi.transactions.search import match_words


def build_sale_time_condition(search: str) -> ColumnElement[bool]:
    """If `search` is a whole serial, require its card's `sold_at`, which the indexes can seek."""
    serial = str(remove_separators(search))
    if not re.fullmatch(SERIAL_PATTERN, serial):
        return true()
    sold_at = select(ScratchCard.sold_at).where(ScratchCard.serial == serial)
    return Transaction.created_at == sold_at.scalar_subquery()


def select_matching_agent_ids(search: str) -> CTE:
    """Select the agents whose name matches `search`, or who own a receipt with that number."""
    agent_ids = _select_group_agent_ids()
    full_name = select(User.full_name).where(User.id == agent_ids.c.id).scalar_subquery()
    is_receipt = Transaction.sequence_number == parse_receipt_number(search)
    return union(
        select(agent_ids.c.id).where(match_words(full_name, search)),
        select(Transaction.user_id).where(is_receipt),
    ).cte("matching_agents")


def _select_group_agent_ids() -> CTE:
    """Select the current and former agents who have sold for the `super_agent_id` parameter.

    The recursion seeks from one agent to the next. DISTINCT would read every day of sales.
    """
    first_id = (
        select(DailySale.agent_id)
        .where(DailySale.super_agent_id == bindparam("super_agent_id"))
        .order_by(DailySale.agent_id)
        .limit(1)
    )
    previous = select(first_id.label("id")).cte("group_agents", recursive=True)
    next_id = first_id.where(DailySale.agent_id > previous.c.id)
    return previous.union_all(select(next_id.label("id")).where(previous.c.id.is_not(None)))
