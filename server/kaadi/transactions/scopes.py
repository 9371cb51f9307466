"""Decides whose transactions a request may read."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Connection, bindparam, exists, select

from kaadi.auth.sessions import SessionUser
from kaadi.db.models.agents import DailySale
from kaadi.db.models.transactions import TransactionType
from kaadi.db.models.users import Role, User
from kaadi.errors import ApiError, ErrorCode
from kaadi.transactions.schemas import ScopeQuery, TransactionScope

WALLET_TYPES = tuple(sorted(set(TransactionType) - {TransactionType.CARD_SALE}))
TYPES_BY_SCOPE: dict[TransactionScope | None, tuple[TransactionType, ...]] = {
    TransactionScope.WALLET: WALLET_TYPES,
    TransactionScope.SALES: (TransactionType.CARD_SALE,),
    None: tuple(TransactionType),
}


@dataclass(frozen=True)
class AuthorizedScope:
    name: TransactionScope | None
    # The required value of a transaction's "user_id", its "super_agent_id", or both.
    owner_ids: dict[str, UUID]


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
        return AuthorizedScope(query.scope, {"user_id": user.id})
    owner_ids = {"super_agent_id" if user.role is Role.SUPER_AGENT else "user_id": user.id}
    if query.agent_id is not None:
        check_agent_visible(connection, user, query.agent_id)
        owner_ids["user_id"] = query.agent_id
    return AuthorizedScope(TransactionScope.SALES, owner_ids)


def check_agent_visible(connection: Connection, user: SessionUser, agent_id: UUID) -> None:
    if not _may_read_sales(connection, user, agent_id):
        raise ApiError(ErrorCode.NOT_FOUND, f"Agent {agent_id} was not found")


def _may_read_sales(connection: Connection, user: SessionUser, agent_id: UUID) -> bool:
    if user.role is not Role.SUPER_AGENT:
        return agent_id == user.id
    parameters = {"agent_id": agent_id, "super_agent_id": user.id}
    return connection.execute(_IS_CURRENT_OR_FORMER_AGENT, parameters).scalar_one()
