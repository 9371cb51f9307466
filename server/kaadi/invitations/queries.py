"""Reads invitations."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BindParameter, Connection, bindparam, func, select
from sqlalchemy.orm import aliased

from kaadi.api.pagination import PageQuery, fetch_page
from kaadi.clock import get_current_time
from kaadi.db.models.agents import Invitation, InvitationStatus
from kaadi.db.models.users import Role, User
from kaadi.db.models.wallets import Wallet, WalletStatus
from kaadi.invitations.schemas import InvitationPage, InvitationResponse
from kaadi.runtime import open_connection

INVITATION_LIFETIME = timedelta(days=7)

_invitee = aliased(User)
_super_agent = aliased(User)
_SELECT_INVITATIONS = (
    select(
        Invitation.id,
        Invitation.created_at,
        (Invitation.created_at + INVITATION_LIFETIME).label("expires_at"),
        _invitee.full_name.label("name"),
        # A request can be replayed after the invitee's account is closed.
        func.coalesce(_invitee.phone, "").label("phone"),
        _super_agent.full_name.label("super_agent_name"),
        _super_agent.phone.label("super_agent_phone"),
    )
    .join(_invitee, _invitee.id == Invitation.invitee_id)
    .join(_super_agent, _super_agent.id == Invitation.super_agent_id)
)
_expiry_cutoff: BindParameter[datetime] = bindparam(
    "cutoff", callable_=lambda: get_current_time() - INVITATION_LIFETIME
)
_SELECT_PENDING = _SELECT_INVITATIONS.join(Wallet, Wallet.user_id == _super_agent.id).where(
    Invitation.status == InvitationStatus.PENDING,
    Invitation.created_at > _expiry_cutoff,
    _super_agent.role == Role.SUPER_AGENT,
    Wallet.status == WalletStatus.ACTIVE,
    _invitee.role == Role.CUSTOMER,
    _invitee.closed_at.is_(None),
)
_SELECT_RECEIVED = _SELECT_PENDING.where(Invitation.invitee_id == bindparam("invitee_id")).order_by(
    Invitation.created_at.desc()
)


def read_invitation_by_reference(connection: Connection, reference: UUID) -> InvitationResponse:
    row = connection.execute(_SELECT_INVITATIONS.where(Invitation.reference == reference)).one()
    return InvitationResponse(**row._asdict())


def find_pending_invitation_id(
    connection: Connection, super_agent_id: UUID, invitee_id: UUID
) -> UUID | None:
    return connection.scalar(
        _SELECT_PENDING.with_only_columns(Invitation.id).where(
            Invitation.super_agent_id == super_agent_id, Invitation.invitee_id == invitee_id
        )
    )


def list_received_invitations(connection: Connection, invitee_id: UUID) -> list[InvitationResponse]:
    rows = connection.execute(_SELECT_RECEIVED, {"invitee_id": invitee_id})
    return [InvitationResponse(**row._asdict()) for row in rows]


def list_sent_invitations(super_agent_id: UUID, query: PageQuery) -> InvitationPage:
    statement = _SELECT_PENDING.where(Invitation.super_agent_id == super_agent_id)
    with open_connection() as connection:
        page = fetch_page(connection, statement, query, Invitation.created_at, Invitation.id)
    items = [InvitationResponse.model_validate(dict(row)) for row in page.rows]
    return InvitationPage(items=items, next_cursor=page.next_cursor)
