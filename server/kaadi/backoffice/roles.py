"""Assigns roles and moves agents, without leaving cards, agents or debts that nobody manages."""

from sqlalchemy import Connection

from kaadi.accounts.locking import Account
from kaadi.agents.membership import set_role
from kaadi.agents.obligations import find_obligation
from kaadi.backoffice.account_lookup import (
    check_profile_complete,
    lock_account_by_phone,
    lock_accounts_by_phone,
)
from kaadi.backoffice.errors import CommandError
from kaadi.db.models.users import Role


def assign_role(
    connection: Connection, phone: str, role: Role, super_agent_phone: str | None
) -> Account:
    """Return the account as it was before the change."""
    if (role is Role.AGENT) != (super_agent_phone is not None):
        raise CommandError("--super-agent is required for the role agent, and only for that role")
    if super_agent_phone is None:
        account, super_agent_id = lock_account_by_phone(connection, phone), None
    else:
        account, super_agent = _lock_with_super_agent(connection, phone, super_agent_phone)
        super_agent_id = super_agent.user_id
    if account.role is role:
        raise CommandError(f"Account {phone} already has the role {role}")
    check_profile_complete(account)
    _check_no_obligation(connection, account)
    set_role(connection, account, role, super_agent_id)
    return account


def move_agent(connection: Connection, phone: str, super_agent_phone: str) -> Account:
    """Return the agent's account as it was before the change."""
    agent, super_agent = _lock_with_super_agent(connection, phone, super_agent_phone)
    check_role(agent, Role.AGENT)
    if agent.super_agent_id == super_agent.user_id:
        raise CommandError(f"Agent {phone} already belongs to {super_agent_phone}")
    _check_no_obligation(connection, agent)
    set_role(connection, agent, Role.AGENT, super_agent.user_id)
    return agent


def _check_no_obligation(connection: Connection, account: Account) -> None:
    if obligation := find_obligation(connection, account):
        raise CommandError(obligation.message)


def _lock_with_super_agent(
    connection: Connection, phone: str, super_agent_phone: str
) -> tuple[Account, Account]:
    if phone == super_agent_phone:
        raise CommandError(f"Account {phone} cannot be its own super agent")
    account, super_agent = lock_accounts_by_phone(connection, [phone, super_agent_phone])
    check_role(super_agent, Role.SUPER_AGENT)
    return account, super_agent


def check_role(account: Account, expected_role: Role) -> None:
    if account.role is not expected_role:
        raise CommandError(
            f"Account {account.phone} has the role {account.role}, expected {expected_role}"
        )
