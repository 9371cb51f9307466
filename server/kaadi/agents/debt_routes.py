"""Routes for debts and remittances."""

from kaadi.agents import credit, debt_history, remittances
from kaadi.agents.debt_schemas import (
    DebtEventPage,
    DebtHistoryQuery,
    DebtResponse,
    RemittanceList,
    RemittanceQuery,
    RemittanceRequest,
    RemittanceResponse,
    RemittanceReversalRequest,
)
from kaadi.api.application import create_blueprint
from kaadi.api.models import IdPath
from kaadi.auth.access import allow_roles, get_current_user
from kaadi.clock_check import check_host_clock
from kaadi.db.models.users import Role
from kaadi.runtime import open_connection

debts_blueprint = create_blueprint("debts")


@debts_blueprint.get("/debt", responses={200: DebtResponse})
@allow_roles(Role.AGENT, Role.SUPER_AGENT)
def get_debt() -> DebtResponse:
    """Get what an agent owes the super agent, or what a super agent owes the operator."""
    user = get_current_user()
    with open_connection() as connection:
        if user.role is Role.SUPER_AGENT:
            return credit.read_super_agent_debt(connection, user.id)
        return credit.read_agent_debt(connection, credit.read_seller(connection, user.id))


@debts_blueprint.get("/debt/history", responses={200: DebtEventPage})
@allow_roles(Role.AGENT, Role.SUPER_AGENT)
def list_debt_events(query: DebtHistoryQuery) -> DebtEventPage:
    """List the changes to the caller's debt, or to a super agent's agents' debts, newest first."""
    return debt_history.list_debt_events(get_current_user(), query)


@debts_blueprint.post("/superagent/remittances", responses={200: RemittanceResponse})
@allow_roles(Role.SUPER_AGENT)
def record_remittance(body: RemittanceRequest) -> RemittanceResponse:
    """Record a payment that the caller received from an agent."""
    check_host_clock()
    return remittances.record_agent_remittance(get_current_user().id, body)


@debts_blueprint.get("/superagent/remittances", responses={200: RemittanceList})
@allow_roles(Role.SUPER_AGENT)
def find_remittance(query: RemittanceQuery) -> RemittanceList:
    """Find a remittance. An empty result after its `expiresAt` proves that it was not recorded."""
    items = remittances.list_remittances_by_reference(get_current_user().id, query.reference)
    return RemittanceList(items=items)


@debts_blueprint.post("/superagent/remittances/<id>/reversal", responses={200: RemittanceResponse})
@allow_roles(Role.SUPER_AGENT)
def reverse_remittance(path: IdPath, body: RemittanceReversalRequest) -> RemittanceResponse:
    """Reverse a remittance within 24 hours of recording it."""
    return remittances.reverse_agent_remittance(get_current_user().id, path.id, body)
