from contextlib import suppress

import pytest

from dev.factories import create_agent, create_cards, create_customer, create_super_agent
from kaadi.accounts.records import create_account
from kaadi.backoffice.errors import CommandError
from kaadi.backoffice.roles import move_agent
from kaadi.db.models.cards import CardStatus
from kaadi.runtime import begin_transaction
from tests.helpers.agents import add_cards, create_group, list_agent_serials, post_allocation
from tests.helpers.commands import run_command
from tests.helpers.concurrency import run_concurrently
from tests.helpers.state import get_user_row


def run_set_role(user, role, *options):
    return run_command("accounts", "set-role", user.phone, role, *options)


def run_move_agent(agent, super_agent):
    return run_command("accounts", "move-agent", agent.phone, "--super-agent", super_agent.phone)


def test_new_role_applies_to_the_current_session(client):
    customer = create_customer()

    run_set_role(customer, "super_agent")

    assert client.get("/superagent/home", headers=customer.headers).status_code == 200


def test_customer_becomes_agent_of_a_super_agent():
    customer, super_agent = create_customer(), create_super_agent()

    run_set_role(customer, "agent", "--super-agent", super_agent.phone)

    user = get_user_row(customer)
    assert (user.role, user.super_agent_id) == ("agent", super_agent.id)


def test_agent_role_requires_a_super_agent():
    assert "--super-agent is required" in run_set_role(create_customer(), "agent").stderr


def test_super_agent_option_must_name_a_super_agent():
    result = run_set_role(create_customer(), "agent", "--super-agent", create_agent().phone)

    assert "has the role agent, expected super_agent" in result.stderr


def test_super_agent_cannot_become_their_own_agent():
    super_agent = create_super_agent()

    result = run_set_role(super_agent, "agent", "--super-agent", super_agent.phone)

    assert "cannot be its own super agent" in result.stderr


def test_account_without_profile_gets_no_role():
    with begin_transaction() as connection:
        create_account(connection, "+2348030000001")

    result = run_command("accounts", "set-role", "0803 000 0001", "super_agent")

    assert "must finish signing up" in result.stderr


def test_agent_with_stock_keeps_the_role(group):
    add_cards(group, 2, CardStatus.ALLOCATED)

    assert "holds 2 unsold card(s)" in run_set_role(group.agent, "customer").stderr
    assert get_user_row(group.agent).role == "agent"


@pytest.mark.parametrize("status", [CardStatus.SOLD, CardStatus.VOID])
def test_agent_without_unsold_cards_becomes_customer(group, status):
    add_cards(group, 2, status)

    run_set_role(group.agent, "customer")

    user = get_user_row(group.agent)
    assert (user.role, user.super_agent_id) == ("customer", None)


def test_super_agent_with_agents_keeps_the_role():
    assert "has 1 agent(s)" in run_set_role(create_group().super_agent, "customer").stderr


def test_super_agent_with_unallocated_cards_keeps_the_role():
    super_agent = create_super_agent()
    create_cards(50_000, 3, CardStatus.ISSUED, super_agent.id)

    assert "holds 3 unsold card(s)" in run_set_role(super_agent, "customer").stderr


def test_agent_moves_to_another_super_agent():
    agent, super_agent = create_agent(), create_super_agent()

    run_move_agent(agent, super_agent)

    assert get_user_row(agent).super_agent_id == super_agent.id


def test_agent_with_stock_does_not_move(group):
    add_cards(group, 1, CardStatus.ALLOCATED)

    assert "holds 1 unsold card(s)" in run_move_agent(group.agent, create_super_agent()).stderr
    assert get_user_row(group.agent).super_agent_id == group.super_agent.id


def test_concurrent_allocation_and_move_are_mutually_exclusive(app, client):
    group, new_super_agent = create_group(), create_super_agent()
    add_cards(group, 1, CardStatus.ISSUED)

    def attempt_move():
        with app.app_context(), suppress(CommandError), begin_transaction() as connection:
            move_agent(connection, group.agent.phone, new_super_agent.phone)

    run_concurrently([attempt_move, lambda: post_allocation(client, group, 1)])

    outcome = (get_user_row(group.agent).super_agent_id, list_agent_serials(group.agent))
    assert outcome in [(new_super_agent.id, []), (group.super_agent.id, ["270100000008"])]


def test_customer_does_not_move():
    result = run_move_agent(create_customer(), create_super_agent())

    assert "has the role customer, expected agent" in result.stderr
