"""A group with stock, and the calls that move its cards. Serials start at 270100000008."""

from collections import Counter, namedtuple

from sqlalchemy import select, update

from dev.factories import create_agent, create_cards, create_super_agent
from kaadi.db.models.cards import CardStatus, ScratchCard
from tests.helpers.requests import post_write
from tests.helpers.state import execute_statement, fetch_rows, set_user_columns

Group = namedtuple("Group", ["super_agent", "agent"])


def create_group():
    super_agent = create_super_agent()
    return Group(super_agent, create_agent(super_agent.id))


def add_agent(group, full_name):
    """Return the group's super agent paired with a new agent."""
    return Group(group.super_agent, create_agent(group.super_agent.id, full_name))


def add_cards(group, quantity, status, value_kobo=50_000):
    """Return the serials of new cards from the group's batch."""
    cards = create_cards(value_kobo, quantity, status, group.super_agent.id, group.agent.id)
    return [card.serial for card in cards]


def post_sale(client, agent, serial, **overrides):
    return post_write(client, agent, "/agent/sales", serial=serial, **overrides)


def get_card(client, agent, serial):
    return client.get(f"/agent/cards/{serial}", headers=agent.headers)


def sell_new_card(client, group, value_kobo=50_000, **overrides):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED, value_kobo)
    return post_sale(client, group.agent, serial, **overrides)


def sell_new_cards(client, group, quantity, value_kobo=50_000):
    """Sell with the PIN, and return the serials."""
    serials = add_cards(group, quantity, CardStatus.ALLOCATED, value_kobo)
    for serial in serials:
        post_sale(client, group.agent, serial, transactionPin=group.agent.transaction_pin)
    return serials


def post_selection(client, group, path, quantity, **overrides):
    fields = {"agentId": str(group.agent.id), "denominationKobo": 50_000, "quantity": quantity}
    return post_write(client, group.super_agent, path, **fields | overrides)


def post_allocation(client, group, quantity, **overrides):
    return post_selection(client, group, "/superagent/allocations", quantity, **overrides)


def post_recall(client, group, quantity, **overrides):
    return post_selection(client, group, "/superagent/recalls", quantity, **overrides)


def post_loss(client, group, quantity, **overrides):
    fields = {"transactionPin": group.super_agent.transaction_pin} | overrides
    return post_selection(client, group, "/superagent/losses", quantity, **fields)


def count_cards_by_status():
    return Counter(card.status.value for card in fetch_rows(select(ScratchCard.status)))


def list_agent_serials(agent):
    statement = select(ScratchCard.serial).where(
        ScratchCard.agent_id == agent.id, ScratchCard.status == CardStatus.ALLOCATED
    )
    return sorted(card.serial for card in fetch_rows(statement))


def build_void_statement(serial):
    return update(ScratchCard).where(ScratchCard.serial == serial).values(status=CardStatus.VOID)


def void_card(serial):
    execute_statement(build_void_statement(serial))


def move_agent(agent, super_agent):
    set_user_columns(agent, super_agent_id=super_agent.id)
