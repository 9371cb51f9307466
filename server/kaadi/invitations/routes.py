"""Routes for invitations."""

from http import HTTPStatus

from flask import Response

from kaadi.accounts.schemas import UserResponse
from kaadi.api.application import create_blueprint
from kaadi.api.models import IdPath
from kaadi.api.pagination import PageQuery
from kaadi.auth.access import allow_any_role, allow_roles, get_current_user
from kaadi.auth.name_lookups import limit_name_lookups
from kaadi.auth.sessions import read_session_user
from kaadi.db.models.users import Role
from kaadi.invitations import lifecycle, queries
from kaadi.invitations.schemas import (
    InvitationAcceptanceRequest,
    InvitationDeclineRequest,
    InvitationPage,
    InvitationRequest,
    InvitationResponse,
    InvitationWithdrawalRequest,
    InviteeQuery,
    InviteeResponse,
)
from kaadi.runtime import open_connection

invitations_blueprint = create_blueprint("invitations")


@invitations_blueprint.get("/superagent/invitee", responses={200: InviteeResponse})
@allow_roles(Role.SUPER_AGENT)
@limit_name_lookups
def look_up_invitee(query: InviteeQuery) -> InviteeResponse:
    """Get the name of a customer, or the reason why they cannot be invited."""
    return lifecycle.look_up_invitee(get_current_user().id, query.phone)


@invitations_blueprint.post("/superagent/invitations", responses={200: InvitationResponse})
@allow_roles(Role.SUPER_AGENT)
@limit_name_lookups
def send_invitation(body: InvitationRequest) -> InvitationResponse:
    """Invite a customer, for seven days, to become the caller's agent."""
    return lifecycle.send_invitation(get_current_user().id, body)


@invitations_blueprint.get("/superagent/invitations", responses={200: InvitationPage})
@allow_roles(Role.SUPER_AGENT)
def list_invitations(query: PageQuery) -> InvitationPage:
    """List the caller's pending invitations, newest first."""
    return queries.list_sent_invitations(get_current_user().id, query)


@invitations_blueprint.post("/superagent/invitations/<id>/withdrawal", responses={204: None})
@allow_roles(Role.SUPER_AGENT)
def withdraw_invitation(path: IdPath, body: InvitationWithdrawalRequest) -> Response:
    """Withdraw a pending invitation."""
    lifecycle.withdraw_invitation(get_current_user().id, path.id, body)
    return Response(status=HTTPStatus.NO_CONTENT)


# Any role, because a replay arrives after the caller has become an agent.
@invitations_blueprint.post("/invitations/<id>/acceptance", responses={200: UserResponse})
@allow_any_role
def accept_invitation(path: IdPath, body: InvitationAcceptanceRequest) -> UserResponse:
    """Become an agent of the inviting super agent. GET /home lists the caller's invitations."""
    user = get_current_user()
    lifecycle.accept_invitation(user.id, path.id, body)
    with open_connection() as connection:
        return UserResponse.model_validate(read_session_user(connection, user.auth_id))


@invitations_blueprint.post("/invitations/<id>/decline", responses={204: None})
@allow_any_role
def decline_invitation(path: IdPath, body: InvitationDeclineRequest) -> Response:
    """Decline a pending invitation."""
    lifecycle.decline_invitation(get_current_user().id, path.id, body)
    return Response(status=HTTPStatus.NO_CONTENT)
