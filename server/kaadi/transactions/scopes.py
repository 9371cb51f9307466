"""Decides whose transactions a request may read."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Connection, bindparam, exists, select

from kaadi.auth.sessions import SessionUser
from kaadi.db.models.agents import DailySale
from kaadi.db.models.users import Role, User
from kaadi.errors import ApiError, ErrorCode
from kaadi.transactions.schemas import ScopeQuery, TransactionScope


@dataclass(frozen=True, kw_only=True)
class AuthorizedScope:
    """The transactions that match both IDs. At least one ID is set; None matches any."""

    user_id: UUID | None
    super_agent_id: UUID | None = None
    includes_wallet: bool = False
    includes_sales: bool = True


# A sale stays with the super agent of its batch after the agent moves to another group.
_IS_CURRENT_OR_FORMER_AGENT = select(
    exists().where(
        User.id == bindparam("agent_id"), User.super_agent_id == bindparam("super_agent_id")
    )
    | exists().where(
        DailySale.agent_id == bindparam("agent_id"),
        DailySale.super_agent_id == bindparam("super_agent_id"),
    )
)


def authorize_scope(
    connection: Connection, user: SessionUser, query: ScopeQuery
) -> AuthorizedScope:
    """Raise NOT_FOUND if `query.agent_id` names an agent whose sales `user` may not read."""
    if query.agent_id is None and query.scope is not TransactionScope.SALES:
        return AuthorizedScope(
            user_id=user.id, includes_wallet=True, includes_sales=query.scope is None
        )
    if query.agent_id is not None and not _may_read_sales(connection, user, query.agent_id):
        raise ApiError(ErrorCode.NOT_FOUND, f"Agent {query.agent_id} was not found")
    if user.role is Role.SUPER_AGENT:
        return AuthorizedScope(user_id=query.agent_id, super_agent_id=user.id)
    return AuthorizedScope(user_id=user.id)


def _may_read_sales(connection: Connection, user: SessionUser, agent_id: UUID) -> bool:
    if user.role is not Role.SUPER_AGENT:
        return agent_id == user.id
    parameters = {"agent_id": agent_id, "super_agent_id": user.id}
    return connection.execute(_IS_CURRENT_OR_FORMER_AGENT, parameters).scalar_one()
