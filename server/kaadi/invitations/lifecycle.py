"""Sends, withdraws, accepts and declines invitations, with both parties' accounts locked."""

from uuid import UUID

from sqlalchemy import ColumnElement, Connection, insert, select, update

from kaadi.accounts.locking import (
    Account,
    find_account_by_phone,
    lock_accounts,
    lock_transfer_accounts,
)
from kaadi.agents.live_updates import emit_network_update, emit_role_change
from kaadi.agents.membership import check_active_role, set_role
from kaadi.auth.name_lookups import require_recipient
from kaadi.auth.transaction_pin import verify_transaction_pin
from kaadi.clock import get_current_time
from kaadi.db.models.agents import Invitation, InvitationStatus
from kaadi.db.models.users import Role
from kaadi.errors import ApiError, ErrorCode
from kaadi.idempotency import claim_reference
from kaadi.invitations.queries import find_pending_invitation_id, read_invitation_by_reference
from kaadi.invitations.schemas import (
    InvitationAcceptanceRequest,
    InvitationDeclineRequest,
    InvitationRequest,
    InvitationResponse,
    InvitationWithdrawalRequest,
    InviteeResponse,
)
from kaadi.runtime import begin_transaction, open_connection


def look_up_invitee(super_agent_id: UUID, phone: str) -> InviteeResponse:
    """Return the customer's name, or raise the error with which an invitation would be refused."""
    with open_connection() as connection:
        account = find_account_by_phone(connection, phone)
        invitee = _require_invitee(connection, super_agent_id, account)
    return InviteeResponse(name=invitee.full_name, phone=phone)


def send_invitation(super_agent_id: UUID, request: InvitationRequest) -> InvitationResponse:
    verify_transaction_pin(super_agent_id, request.transaction_pin, request.reference)
    with begin_transaction() as connection:
        super_agent, account = lock_transfer_accounts(connection, super_agent_id, request.phone)
        if not claim_reference(connection, super_agent_id, request):
            return read_invitation_by_reference(connection, request.reference)
        check_active_role(super_agent, Role.SUPER_AGENT)
        invitee = _require_invitee(connection, super_agent_id, account)
        connection.execute(
            insert(Invitation).values(
                reference=request.reference,
                super_agent_id=super_agent_id,
                invitee_id=invitee.user_id,
                status=InvitationStatus.PENDING,
                created_at=get_current_time(),
            )
        )
        invitation = read_invitation_by_reference(connection, request.reference)
    emit_network_update([super_agent_id, invitee.user_id])
    return invitation


def withdraw_invitation(
    super_agent_id: UUID, invitation_id: UUID, request: InvitationWithdrawalRequest
) -> None:
    verify_transaction_pin(super_agent_id, request.transaction_pin, request.reference)
    is_sender = Invitation.super_agent_id == super_agent_id
    _cancel_invitation(
        super_agent_id, invitation_id, request, is_sender, InvitationStatus.WITHDRAWN
    )


def decline_invitation(
    user_id: UUID, invitation_id: UUID, request: InvitationDeclineRequest
) -> None:
    is_invitee = Invitation.invitee_id == user_id
    _cancel_invitation(user_id, invitation_id, request, is_invitee, InvitationStatus.DECLINED)


def accept_invitation(
    user_id: UUID, invitation_id: UUID, request: InvitationAcceptanceRequest
) -> None:
    """Make the customer an agent, and decline their other invitations."""
    verify_transaction_pin(user_id, request.transaction_pin, request.reference)
    with begin_transaction() as connection:
        is_invitee = Invitation.invitee_id == user_id
        super_agent, invitee = _lock_parties(connection, invitation_id, is_invitee)
        if not claim_reference(connection, user_id, request, invitation_id):
            return
        _close_invitation(
            connection, invitation_id, super_agent, invitee, InvitationStatus.ACCEPTED
        )
        check_active_role(invitee, Role.CUSTOMER)
        set_role(connection, invitee, Role.AGENT, super_agent.user_id)
        other_super_agent_ids = connection.scalars(
            update(Invitation)
            .where(is_invitee, Invitation.status == InvitationStatus.PENDING)
            .values(status=InvitationStatus.DECLINED)
            .returning(Invitation.super_agent_id)
        ).all()
    emit_role_change(invitee)
    emit_network_update(other_super_agent_ids)


def _require_invitee(
    connection: Connection, super_agent_id: UUID, account: Account | None
) -> Account:
    invitee = require_recipient(super_agent_id, account)
    if invitee.role is not Role.CUSTOMER:
        raise ApiError(ErrorCode.ALREADY_AGENT, "phone belongs to an agent or a super agent")
    if find_pending_invitation_id(connection, super_agent_id, invitee.user_id) is not None:
        raise ApiError(ErrorCode.ALREADY_INVITED, "phone has a pending invitation from the caller")
    return invitee


def _cancel_invitation(
    user_id: UUID,
    invitation_id: UUID,
    request: InvitationWithdrawalRequest | InvitationDeclineRequest,
    is_party: ColumnElement[bool],
    status: InvitationStatus,
) -> None:
    with begin_transaction() as connection:
        super_agent, invitee = _lock_parties(connection, invitation_id, is_party)
        if not claim_reference(connection, user_id, request, invitation_id):
            return
        _close_invitation(connection, invitation_id, super_agent, invitee, status)
    emit_network_update([super_agent.user_id, invitee.user_id])


def _lock_parties(
    connection: Connection, invitation_id: UUID, is_caller_party: ColumnElement[bool]
) -> tuple[Account, Account]:
    """Return the accounts of the super agent and the invitee."""
    parties = connection.execute(
        select(Invitation.super_agent_id, Invitation.invitee_id).where(
            Invitation.id == invitation_id, is_caller_party
        )
    ).first()
    if parties is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Invitation {invitation_id} was not found")
    accounts = lock_accounts(connection, list(parties))
    return accounts[parties.super_agent_id], accounts[parties.invitee_id]


def _close_invitation(
    connection: Connection,
    invitation_id: UUID,
    super_agent: Account,
    invitee: Account,
    status: InvitationStatus,
) -> None:
    pending_id = find_pending_invitation_id(connection, super_agent.user_id, invitee.user_id)
    if pending_id != invitation_id:
        raise ApiError(ErrorCode.INVITATION_CLOSED, f"Invitation {invitation_id} is not pending")
    connection.execute(
        update(Invitation).where(Invitation.id == invitation_id).values(status=status)
    )
