"""Lists debts and agents, and records the operator's changes to a debt."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Connection, RowMapping, desc, select
from sqlalchemy.orm import aliased

from kaadi.accounts.locking import Account, lock_accounts
from kaadi.agents.credit import SELECT_DEBTORS, SELLERS, sum_agent_debts
from kaadi.agents.debt_history import (
    IS_UNREVERSED_REMITTANCE,
    record_debt_event,
    select_last_remittance_time,
)
from kaadi.agents.remittances import apply_remittance_reversal
from kaadi.agents.stock import select_stock_count
from kaadi.backoffice.errors import CommandError
from kaadi.db.models.agents import DebtEvent, DebtEventKind, Outlet
from kaadi.db.models.ledger import Debt
from kaadi.db.models.users import Role, User
from kaadi.db.models.wallets import Wallet
from kaadi.ledger.debts import lock_debt, post_debt_correction
from kaadi.money import format_naira


def list_super_agent_debts(connection: Connection) -> Sequence[RowMapping]:
    debtors = SELECT_DEBTORS.where(User.role == Role.SUPER_AGENT).subquery()
    statement = select(
        debtors, select_last_remittance_time(debtors.c.debt_id), sum_agent_debts(debtors.c.id)
    )
    return connection.execute(statement.order_by(desc("debt_kobo"), "full_name")).mappings().all()


def list_agent_debts(connection: Connection, super_agent_id: UUID) -> Sequence[RowMapping]:
    statement = (
        SELECT_DEBTORS.add_columns(select_last_remittance_time(Debt.id))
        .where(User.super_agent_id == super_agent_id)
        .order_by(desc("debt_kobo"), User.full_name)
    )
    return connection.execute(statement).mappings().all()


def list_former_debts(connection: Connection) -> Sequence[RowMapping]:
    """List the debts that a void made negative after the debtor had left the role or group."""
    super_agent = aliased(User)
    current_debt_ids = SELECT_DEBTORS.with_only_columns(Debt.id).where(
        User.role != Role.CUSTOMER, Debt.id.is_not(None)
    )
    statement = (
        select(
            User.full_name,
            User.phone,
            super_agent.phone.label("super_agent_phone"),
            Debt.balance_kobo,
        )
        .join_from(Debt, User, User.id == Debt.debtor_id)
        .join(super_agent, super_agent.id == Debt.super_agent_id)
        .where(Debt.balance_kobo != 0, Debt.id.not_in(current_debt_ids.correlate(None)))
        .order_by(User.full_name)
    )
    return connection.execute(statement).mappings().all()


def list_agents(connection: Connection, state: str | None) -> Sequence[RowMapping]:
    statement = (
        select(
            SELLERS,
            User.full_name,
            User.phone,
            Wallet.status.label("wallet_status"),
            Outlet,
            select_stock_count(User.id).label("stock_count"),
        )
        .join_from(SELLERS, User, User.id == SELLERS.c.agent_id)
        .join(Wallet, Wallet.user_id == User.id)
        .outerjoin(Outlet, Outlet.agent_id == User.id)
        .order_by(Outlet.state, Outlet.town, User.full_name)
    )
    if state is not None:
        statement = statement.where(Outlet.state == state)
    return connection.execute(statement).mappings().all()


def adjust_debt(
    connection: Connection, debtor: Account, super_agent_id: UUID, change_kobo: int, reason: str
) -> int:
    """Add `change_kobo` to a current or former debt, and return its new balance."""
    debtor = lock_accounts(connection, [debtor.user_id, super_agent_id])[debtor.user_id]
    debt = lock_debt(connection, debtor.user_id, super_agent_id)
    is_current = debtor.role is not Role.CUSTOMER and super_agent_id == get_group_id(debtor)
    if not is_current and debt.balance_kobo == 0:
        raise CommandError(f"Account {debtor.phone} has no such debt; see 'debts list'")
    post_debt_correction(connection, debt, -change_kobo, reason)
    record_debt_event(connection, debt.id, DebtEventKind.ADJUSTMENT, change_kobo)
    return debt.balance_kobo + change_kobo


def reverse_payment(connection: Connection, super_agent: Account, amount_kobo: int) -> int:
    """Reverse the latest payment of `amount_kobo` by the locked `super_agent`; return the debt."""
    debt = lock_debt(connection, super_agent.user_id, super_agent.user_id)
    remittance_id = connection.scalar(
        select(DebtEvent.id)
        .where(
            DebtEvent.debt_id == debt.id,
            IS_UNREVERSED_REMITTANCE,
            DebtEvent.amount_kobo == -amount_kobo,
        )
        .order_by(DebtEvent.sequence_number.desc())
        .limit(1)
    )
    if remittance_id is None:
        raise CommandError(
            f"Account {super_agent.phone} has no unreversed payment of {format_naira(amount_kobo)}"
        )
    apply_remittance_reversal(connection, debt, amount_kobo, remittance_id)
    return debt.balance_kobo + amount_kobo


def get_group_id(account: Account) -> UUID:
    return account.super_agent_id or account.user_id
