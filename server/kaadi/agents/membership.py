"""Checks repeated under the account lock, because the operator can move or freeze an account."""

from uuid import UUID

from kaadi.accounts.freezing import check_not_frozen
from kaadi.accounts.locking import Account
from kaadi.db.models.users import Role
from kaadi.errors import ApiError, ErrorCode


def check_active_role(account: Account, role: Role) -> None:
    if account.role is not role:
        raise ApiError(ErrorCode.FORBIDDEN, f"role must be {role}, got {account.role}")
    check_not_frozen(account)


def get_group_member(
    accounts: dict[UUID, Account], super_agent_id: UUID, agent_id: UUID
) -> Account:
    agent = accounts.get(agent_id)
    if agent is None or agent.super_agent_id != super_agent_id:
        raise build_agent_not_found_error(agent_id)
    return agent


def build_agent_not_found_error(agent_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"Agent {agent_id} is not in the caller's group")
