"""Routes for agents and super agents."""

from http import HTTPStatus

from flask import Response

from kaadi.agents import group, homes, management, movement_history, movements, sales, stock
from kaadi.agents.live_updates import emit_group_update
from kaadi.agents.schemas import (
    AgentDetailResponse,
    AgentHomeResponse,
    AgentPage,
    AgentQuery,
    AgentRemovalRequest,
    AgentUpdateRequest,
    AllocationRequest,
    CardSelection,
    LossRequest,
    MovementPage,
    MovementPreviewResponse,
    MovementQuery,
    MovementResponse,
    RecallRequest,
    SaleRequest,
    SellableCardResponse,
    SerialPath,
    StockResponse,
    StockSelection,
    SuperAgentHomeResponse,
)
from kaadi.api.application import create_blueprint
from kaadi.api.error_responses import render_api_error
from kaadi.api.models import IdPath
from kaadi.auth.access import allow_roles, get_current_user
from kaadi.auth.transaction_pin import PinFreezeError
from kaadi.clock_check import check_host_clock
from kaadi.db.models.agents import MovementKind
from kaadi.db.models.users import Role
from kaadi.transactions.schemas import TransactionResponse

agents_blueprint = create_blueprint("agents")


@agents_blueprint.app_errorhandler(PinFreezeError)
def handle_pin_freeze(error: PinFreezeError) -> Response:
    """Update the frozen user's group, whichever route received the wrong PIN."""
    emit_group_update(error.account)
    return render_api_error(error)


@agents_blueprint.get("/agent/cards/<serial>", responses={200: SellableCardResponse})
@allow_roles(Role.AGENT)
def get_sellable_card(path: SerialPath) -> SellableCardResponse:
    """Get the value of a card in the caller's stock, or the reason why it cannot be sold."""
    return sales.read_sellable_card(get_current_user().id, path.serial)


@agents_blueprint.post("/agent/sales", responses={200: TransactionResponse})
@allow_roles(Role.AGENT)
def record_sale(body: SaleRequest) -> TransactionResponse:
    """Record the sale of a card, which activates it. Only the operator can undo a sale."""
    check_host_clock()
    return sales.record_sale(get_current_user().id, body)


@agents_blueprint.post("/superagent/allocations/preview", responses={200: MovementPreviewResponse})
@allow_roles(Role.SUPER_AGENT)
def preview_allocation(body: StockSelection) -> MovementPreviewResponse:
    """Get the serial ranges that an allocation would move."""
    return movements.preview_movement(get_current_user().id, MovementKind.ALLOCATION, body)


@agents_blueprint.post("/superagent/allocations", responses={200: MovementResponse})
@allow_roles(Role.SUPER_AGENT)
def allocate_cards(body: AllocationRequest) -> MovementResponse:
    """Allocate cards from the caller's batches to one of the caller's agents."""
    check_host_clock()
    return movements.move_stock(get_current_user().id, body)


@agents_blueprint.post("/superagent/recalls/preview", responses={200: MovementPreviewResponse})
@allow_roles(Role.SUPER_AGENT)
def preview_recall(body: StockSelection) -> MovementPreviewResponse:
    """Get the serial ranges that a recall would move."""
    return movements.preview_movement(get_current_user().id, MovementKind.RECALL, body)


@agents_blueprint.post("/superagent/recalls", responses={200: MovementResponse})
@allow_roles(Role.SUPER_AGENT)
def recall_cards(body: RecallRequest) -> MovementResponse:
    """Return an agent's unsold cards to the caller's unallocated stock."""
    check_host_clock()
    return movements.move_stock(get_current_user().id, body)


@agents_blueprint.post("/superagent/losses/preview", responses={200: MovementPreviewResponse})
@allow_roles(Role.SUPER_AGENT)
def preview_loss(body: CardSelection) -> MovementPreviewResponse:
    """Get the serial ranges that a loss report would void."""
    return movements.preview_movement(get_current_user().id, MovementKind.LOSS, body)


@agents_blueprint.post("/superagent/losses", responses={200: MovementResponse})
@allow_roles(Role.SUPER_AGENT)
def report_loss(body: LossRequest) -> MovementResponse:
    """Permanently void unsold cards that the caller or one of the caller's agents lost."""
    check_host_clock()
    return movements.report_loss(get_current_user().id, body)


@agents_blueprint.get("/stock", responses={200: StockResponse})
@allow_roles(Role.AGENT, Role.SUPER_AGENT)
def get_stock() -> StockResponse:
    """Get the serial ranges of an agent's unsold cards or a super agent's unallocated cards."""
    return stock.read_own_stock(get_current_user().id)


@agents_blueprint.get("/stock/movements", responses={200: MovementPage})
@allow_roles(Role.AGENT, Role.SUPER_AGENT)
def list_stock_movements(query: MovementQuery) -> MovementPage:
    """List the allocations, recalls, losses and voids to which the caller was a party."""
    return movement_history.list_movements(get_current_user(), query)


@agents_blueprint.get("/agent/home", responses={200: AgentHomeResponse})
@allow_roles(Role.AGENT)
def get_agent_home() -> AgentHomeResponse:
    """Get today's sales, the stock by denomination and the latest sales."""
    return homes.read_agent_home(get_current_user().id)


@agents_blueprint.get("/superagent/home", responses={200: SuperAgentHomeResponse})
@allow_roles(Role.SUPER_AGENT)
def get_super_agent_home() -> SuperAgentHomeResponse:
    """Get the group's sales today and the unallocated stock."""
    return homes.read_super_agent_home(get_current_user().id)


@agents_blueprint.get("/superagent/agents", responses={200: AgentPage})
@allow_roles(Role.SUPER_AGENT)
def list_agents(query: AgentQuery) -> AgentPage:
    """List the caller's agents by today's sales or by debt, highest first, and then by name."""
    return group.list_agents(get_current_user().id, query)


@agents_blueprint.get("/superagent/agents/<id>", responses={200: AgentDetailResponse})
@allow_roles(Role.SUPER_AGENT)
def get_agent(path: IdPath) -> AgentDetailResponse:
    """Get one of the caller's agents, with the serial ranges in stock."""
    return group.read_agent(get_current_user().id, path.id)


@agents_blueprint.patch("/superagent/agents/<id>", responses={200: AgentDetailResponse})
@allow_roles(Role.SUPER_AGENT)
def update_agent(path: IdPath, body: AgentUpdateRequest) -> AgentDetailResponse:
    """Set an agent's credit limit, or suspend or resume the agent's sales."""
    management.update_agent(get_current_user().id, path.id, body)
    return group.read_agent(get_current_user().id, path.id)


@agents_blueprint.post("/superagent/agents/<id>/removal", responses={204: None})
@allow_roles(Role.SUPER_AGENT)
def remove_agent(path: IdPath, body: AgentRemovalRequest) -> Response:
    """Make an agent who has no stock and no debt a customer."""
    management.remove_agent(get_current_user().id, path.id, body)
    return Response(status=HTTPStatus.NO_CONTENT)
