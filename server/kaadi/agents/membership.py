"""Roles and group membership, checked under the account locks because either can change.

Every change to a group's debts or members locks the super agent's account with the agent's.
"""

from uuid import UUID

from sqlalchemy import Connection, update

from kaadi.accounts.freezing import check_not_frozen
from kaadi.accounts.locking import Account
from kaadi.accounts.records import update_user
from kaadi.db.models.agents import Outlet
from kaadi.db.models.users import Role
from kaadi.errors import ApiError, ErrorCode


def check_active_role(account: Account, role: Role) -> None:
    if account.role is not role:
        raise ApiError(ErrorCode.FORBIDDEN, f"role must be {role}, got {account.role}")
    check_not_frozen(account)


def require_managed_agent(
    accounts: dict[UUID, Account], super_agent_id: UUID, agent_id: UUID
) -> Account:
    """Return the agent, who must belong to a super agent who is not frozen."""
    check_active_role(accounts[super_agent_id], Role.SUPER_AGENT)
    agent = accounts.get(agent_id)
    if agent is None or agent.super_agent_id != super_agent_id:
        raise build_agent_not_found_error(agent_id)
    return agent


def build_agent_not_found_error(agent_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"Agent {agent_id} is not in the caller's group")


def set_role(
    connection: Connection, account: Account, role: Role, super_agent_id: UUID | None
) -> None:
    """Change the role or group of the locked `account`, which starts with the default terms."""
    update_user(
        connection,
        account.user_id,
        role=role,
        super_agent_id=super_agent_id,
        credit_limit_kobo=None,
        is_suspended=False,
        sold_without_pin_kobo=0,
    )
    if role is not account.role:
        connection.execute(
            update(Outlet).where(Outlet.agent_id == account.user_id).values(is_listed=False)
        )
