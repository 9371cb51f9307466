"""The group's remittances, credit terms, voids, outlets and invitation."""

from functools import partial
from uuid import uuid4

from dev.factories import TRANSACTION_PIN, Login
from dev.seed.inventory import Inventory
from dev.seed.timeline import HISTORY_DAY_COUNT, OPENING_HOUR, Timeline
from dev.seed.users import SeedUsers
from kaadi.agents.credit import read_seller
from kaadi.agents.debt_schemas import (
    RemittanceRequest,
    RemittanceResponse,
    RemittanceReversalRequest,
)
from kaadi.agents.management import update_agent
from kaadi.agents.movements import report_loss
from kaadi.agents.remittances import (
    apply_remittance,
    record_agent_remittance,
    reverse_agent_remittance,
)
from kaadi.agents.schemas import AgentUpdateRequest, LossRequest
from kaadi.backoffice.card_changes import void_sales
from kaadi.clock import get_current_time
from kaadi.invitations.lifecycle import send_invitation
from kaadi.invitations.schemas import InvitationRequest
from kaadi.ledger.debts import lock_debt
from kaadi.outlets.records import save_outlet
from kaadi.outlets.schemas import OutletRequest
from kaadi.runtime import begin_transaction, open_connection

# (name, state, town, address), in the order of the agents. The test agent is first.
OUTLETS = [
    ("Eze Phones", "Enugu", "Nsukka", "Opposite the post office"),
    ("Mama Blessing Provisions", "Enugu", "Nsukka", "Ogige Market, line 4"),
    ("Sani Communications", "Kano", "Kano", "Sabon Gari Market, gate 2"),
    ("Funke Stores", "Lagos", "Ikeja", "14 Awolowo Way"),
    ("Emeka Ventures", "Anambra", "Onitsha", "Main Market, Bright Street"),
    ("Zainab Mini Mart", "Abuja (FCT)", "Kubwa", "Phase 4 junction"),
    ("Bakare Business Centre", "Lagos", "Yaba", "Beside Tejuosho Market"),
    ("Hilltop Business Centre", "Enugu", "Nsukka", "University second gate"),
    ("Coal City Gadgets", "Enugu", "Enugu", "Ogbete Main Market, shop 18"),
]
GROUP_PAYMENTS_KOBO_BY_DAYS_AGO = {16: 20_000_000, 9: 15_000_000, 2: 15_000_000}


def schedule_network_activity(timeline: Timeline, inventory: Inventory, users: SeedUsers) -> None:
    super_agent, agents = users.super_agent, [users.agent, *users.other_agents]
    _, trusted_agent, limited_agent, prepaid_agent, suspended_agent, *_ = agents
    timeline.add_event(HISTORY_DAY_COUNT, OPENING_HOUR, partial(_save_outlets, agents))

    for index, agent in enumerate(agents):
        if agent not in (limited_agent, suspended_agent):
            for days_ago in (17, 10, 3 + index):
                timeline.add_event(days_ago, 18.2, partial(_settle_debt, super_agent, agent))
    for days_ago, amount_kobo in GROUP_PAYMENTS_KOBO_BY_DAYS_AGO.items():
        timeline.add_event(days_ago, 11.5, partial(_pay_operator, super_agent, amount_kobo))

    set_terms = partial(_set_terms, super_agent)
    timeline.add_event(5, 12.4, partial(_reverse_mistaken_payment, super_agent, users.agent))
    timeline.add_event(4, 16.1, partial(_report_lost_cards, super_agent, trusted_agent))
    timeline.add_event(1, 14.6, partial(_sell_and_void_card, inventory, users.agent))
    timeline.add_event(1, 17.3, partial(_invite_customer, super_agent, users.relative))
    timeline.add_event(0, 10.5, partial(_record_payment, super_agent, prepaid_agent, 2_500_000))
    # After every sale, which these terms would otherwise refuse.
    timeline.add_event(0, 20, partial(set_terms, trusted_agent, credit_limit_kobo=50_000_000))
    timeline.add_event(0, 20, partial(set_terms, limited_agent, credit_limit_kobo=1_600_000))
    timeline.add_event(0, 20, partial(set_terms, suspended_agent, is_suspended=True))


def _build_credentials() -> dict[str, object]:
    return {"reference": uuid4(), "transaction_pin": TRANSACTION_PIN}


def _save_outlets(agents: list[Login]) -> None:
    for agent, (name, state, town, address) in zip(agents, OUTLETS, strict=False):
        request = OutletRequest(
            reference=uuid4(), name=name, state=state, town=town, address=address, is_listed=True
        )
        save_outlet(agent.id, request)


def _record_payment(super_agent: Login, agent: Login, amount_kobo: int) -> RemittanceResponse:
    request = RemittanceRequest(**_build_credentials(), agent_id=agent.id, amount_kobo=amount_kobo)
    return record_agent_remittance(super_agent.id, request)


def _settle_debt(super_agent: Login, agent: Login) -> None:
    with open_connection() as connection:
        debt_kobo = read_seller(connection, agent.id).debt_kobo
    if debt_kobo > 0:
        _record_payment(super_agent, agent, debt_kobo)


def _reverse_mistaken_payment(super_agent: Login, agent: Login) -> None:
    remittance = _record_payment(super_agent, agent, 500_000)
    request = RemittanceReversalRequest(**_build_credentials())
    reverse_agent_remittance(super_agent.id, remittance.id, request)


def _pay_operator(super_agent: Login, amount_kobo: int) -> None:
    with begin_transaction() as connection:
        apply_remittance(
            connection, lock_debt(connection, super_agent.id, super_agent.id), amount_kobo
        )


def _set_terms(super_agent: Login, agent: Login, **terms: object) -> None:
    update_agent(super_agent.id, agent.id, AgentUpdateRequest(**_build_credentials(), **terms))


def _report_lost_cards(super_agent: Login, agent: Login) -> None:
    request = LossRequest(
        **_build_credentials(), agent_id=agent.id, denomination_kobo=100_000, quantity=5
    )
    report_loss(super_agent.id, request)


def _sell_and_void_card(inventory: Inventory, agent: Login) -> None:
    start_time = get_current_time()
    inventory.sell_card(agent, 100_000)
    with begin_transaction() as connection:
        void_sales(connection, agent.id, start_time)


def _invite_customer(super_agent: Login, customer: Login) -> None:
    send_invitation(super_agent.id, InvitationRequest(**_build_credentials(), phone=customer.phone))
