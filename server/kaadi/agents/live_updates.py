"""Sends the live updates that concern several users of a group. Call these after the commit."""

from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from kaadi.accounts.locking import Account
from kaadi.accounts.schemas import UserResponse
from kaadi.api.models import ApiModel
from kaadi.auth.sessions import read_session_user
from kaadi.db.models.users import User
from kaadi.realtime.events import LiveEvent, emit_event
from kaadi.runtime import open_connection

_SELECT_AUTH_IDS = select(User.auth_id).where(User.id.in_(bindparam("user_ids")))


class LiveUpdate(NamedTuple):
    """The arguments of `emit_to_users`."""

    user_ids: Iterable[UUID | None]
    event: LiveEvent
    payload: ApiModel


def emit_to_users(user_ids: Iterable[UUID | None], event: LiveEvent, payload: ApiModel) -> None:
    with open_connection() as connection:
        auth_ids = connection.scalars(_SELECT_AUTH_IDS, {"user_ids": list(user_ids)}).all()
    for auth_id in auth_ids:
        emit_event(auth_id, event, payload)


def emit_network_update(user_ids: Iterable[UUID | None]) -> None:
    """Tell the users' apps to reload their sales, debts, agents and invitations."""
    emit_to_users(user_ids, LiveEvent.NETWORK_UPDATED, ApiModel())


def emit_role_change(account: Account) -> None:
    """`account` holds the values from before the change of its role or super agent."""
    with open_connection() as connection:
        auth_id, super_agent_id = connection.execute(
            select(User.auth_id, User.super_agent_id).where(User.id == account.user_id)
        ).one()
        user = UserResponse.model_validate(read_session_user(connection, auth_id))
    emit_event(auth_id, LiveEvent.USER_UPDATED, user)
    emit_network_update([account.user_id, account.super_agent_id, super_agent_id])


def emit_group_update(account: Account) -> None:
    """Send a network update to `account`, and to its super agent or its agents."""
    with open_connection() as connection:
        statement = select(User.id).where(User.super_agent_id == account.user_id)
        agent_ids = connection.scalars(statement).all()
    emit_network_update([account.user_id, account.super_agent_id, *agent_ids])
