"""A super agent's changes to an agent: the credit limit, suspension and removal."""

from uuid import UUID

from kaadi.accounts.locking import lock_accounts
from kaadi.accounts.records import update_user
from kaadi.agents.credit import read_seller
from kaadi.agents.live_updates import emit_network_update, emit_role_change
from kaadi.agents.membership import require_managed_agent, set_role
from kaadi.agents.schemas import AgentRemovalRequest, AgentUpdateRequest
from kaadi.agents.stock import count_stock
from kaadi.auth.transaction_pin import verify_transaction_pin
from kaadi.db.models.users import Role
from kaadi.errors import ApiError, ErrorCode
from kaadi.idempotency import claim_reference
from kaadi.runtime import begin_transaction


def update_agent(super_agent_id: UUID, agent_id: UUID, request: AgentUpdateRequest) -> None:
    verify_transaction_pin(super_agent_id, request.transaction_pin, request.reference)
    with begin_transaction() as connection:
        accounts = lock_accounts(connection, [super_agent_id, agent_id])
        if not claim_reference(connection, super_agent_id, request, agent_id):
            return
        require_managed_agent(accounts, super_agent_id, agent_id)
        if request.credit_limit_kobo is not None:
            update_user(connection, agent_id, credit_limit_kobo=request.credit_limit_kobo)
        if request.is_suspended is not None:
            update_user(connection, agent_id, is_suspended=request.is_suspended)
    emit_network_update([super_agent_id, agent_id])


def remove_agent(super_agent_id: UUID, agent_id: UUID, request: AgentRemovalRequest) -> None:
    """Make an agent who has no stock and no debt a customer."""
    verify_transaction_pin(super_agent_id, request.transaction_pin, request.reference)
    with begin_transaction() as connection:
        accounts = lock_accounts(connection, [super_agent_id, agent_id])
        if not claim_reference(connection, super_agent_id, request, agent_id):
            return
        agent = require_managed_agent(accounts, super_agent_id, agent_id)
        if card_count := count_stock(connection, agent):
            message = f"Agent {agent_id} holds {card_count} unsold card(s)"
            raise ApiError(ErrorCode.AGENT_HAS_STOCK, message, available_count=card_count)
        if debt_kobo := read_seller(connection, agent_id).debt_kobo:
            message = f"The debt of agent {agent_id} must be 0, got {debt_kobo} kobo"
            raise ApiError(ErrorCode.DEBT_NOT_ZERO, message)
        set_role(connection, agent, Role.CUSTOMER, super_agent_id=None)
    emit_role_change(agent)
