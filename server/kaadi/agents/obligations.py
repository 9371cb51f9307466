"""What an agent or super agent must hand over before changing role or group, or closing."""

from typing import NamedTuple

from sqlalchemy import Connection, select

from kaadi.accounts.locking import Account
from kaadi.agents.group import count_agents
from kaadi.agents.stock import count_stock
from kaadi.cards.issuing import lock_batches
from kaadi.db.models.ledger import Debt
from kaadi.db.models.users import Role
from kaadi.errors import ClosureBlocker
from kaadi.money import format_naira


class Obligation(NamedTuple):
    blocker: ClosureBlocker
    message: str


def find_obligation(connection: Connection, account: Account) -> Obligation | None:
    """The account's lock excludes new allocations and agents; `lock_batches` excludes issuing."""
    if agent_count := count_agents(connection, account.user_id):
        return Obligation(
            ClosureBlocker.STOCK_OR_AGENTS,
            f"Account {account.phone} has {agent_count} agent(s); move them to another super agent",
        )
    if account.role is Role.SUPER_AGENT:
        lock_batches(connection)
    if card_count := count_stock(connection, account):
        remedy = "sold, recalled or voided" if account.role is Role.AGENT else "sold or voided"
        return Obligation(
            ClosureBlocker.STOCK_OR_AGENTS,
            f"Account {account.phone} holds {card_count} unsold card(s), which must be {remedy}",
        )
    is_party = (Debt.debtor_id == account.user_id) | (Debt.super_agent_id == account.user_id)
    debt_kobo = connection.scalar(select(Debt.balance_kobo).where(is_party, Debt.balance_kobo != 0))
    if debt_kobo is not None:
        kind = "a debt" if debt_kobo > 0 else "an overpayment"
        return Obligation(
            ClosureBlocker.DEBT,
            f"Account {account.phone} is a party to {kind} of {format_naira(abs(debt_kobo))}, "
            "which must be settled first",
        )
    return None
