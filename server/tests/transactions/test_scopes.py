import pytest

from dev.factories import add_funds, create_customer, create_super_agent
from tests.helpers.agents import add_agent, create_group, move_agent, sell_new_cards
from tests.helpers.history import (
    add_transaction,
    get_history,
    get_statistics,
    list_history_ids,
    list_history_values,
)


@pytest.fixture
def group(client):
    """The agent funded their wallet with 900,000 kobo, then sold a card of 50,000 kobo."""
    group = create_group()
    add_funds(group.agent.id, 900_000)
    sell_new_cards(client, group, 1, value_kobo=50_000)
    return group


def list_amounts(client, user, **query):
    return list_history_values(client, user, "amountKobo", **query)


def get_detail(client, user, transaction_id):
    return client.get(f"/transactions/{transaction_id}", headers=user.headers)


@pytest.mark.parametrize(
    ("scope", "expected_amounts"),
    [(None, [50_000, 900_000]), ("wallet", [900_000]), ("sales", [50_000])],
)
def test_scope_separates_an_agents_sales_from_their_wallet(client, group, scope, expected_amounts):
    assert list_amounts(client, group.agent, scope=scope) == expected_amounts


def test_home_omits_an_agents_sales(client, group):
    home = client.get("/home", headers=group.agent.headers).json

    assert [item["type"] for item in home["recentTransactions"]] == ["card_fund"]


def test_super_agent_sees_the_sales_of_their_own_group(client, group):
    sell_new_cards(client, add_agent(group, "Bola Ade"), 1, value_kobo=100_000)
    sell_new_cards(client, create_group(), 1, value_kobo=200_000)

    assert list_amounts(client, group.super_agent, scope="sales") == [100_000, 50_000]


def test_agent_id_selects_one_agents_sales(client, group):
    sell_new_cards(client, add_agent(group, "Bola Ade"), 1, value_kobo=100_000)

    assert list_amounts(client, group.super_agent, agentId=group.agent.id) == [50_000]


def test_super_agent_cannot_list_an_agents_wallet_activity(client, group):
    query = {"agentId": group.agent.id, "scope": "wallet", "type": "card_fund"}

    assert list_amounts(client, group.super_agent, **query) == []


def test_super_agent_cannot_find_an_agents_wallet_activity_by_reference(client, group):
    (reference,) = list_history_values(client, group.agent, "reference", scope="wallet")
    query = {"agentId": group.agent.id, "reference": reference}

    assert list_amounts(client, group.super_agent, **query) == []


def test_super_agent_cannot_open_an_agents_wallet_transaction(client, group):
    assert get_detail(client, group.super_agent, add_transaction(group.agent)).status_code == 404


def test_super_agent_opens_a_sale(client, group):
    (sale_id,) = list_history_ids(client, group.agent, scope="sales")

    assert get_detail(client, group.super_agent, sale_id).json["amountKobo"] == 50_000


def test_another_super_agent_cannot_open_a_sale(client, group):
    (sale_id,) = list_history_ids(client, group.agent, scope="sales")

    assert get_detail(client, create_super_agent(), sale_id).status_code == 404


@pytest.mark.parametrize("send_request", [get_history, get_statistics])
@pytest.mark.parametrize("create_caller", [create_super_agent, create_customer])
def test_agent_is_not_found_outside_their_group(client, group, send_request, create_caller):
    response = send_request(client, create_caller(), agentId=group.agent.id)

    assert (response.status_code, response.json["code"]) == (404, "NOT_FOUND")


def test_agent_cannot_list_another_agents_sales(client, group):
    other_agent = add_agent(group, "Bola Ade").agent

    assert get_history(client, other_agent, agentId=group.agent.id).status_code == 404


def test_sales_stay_with_the_super_agent_of_their_batch_after_a_move(client, group):
    new_super_agent = create_super_agent()

    move_agent(group.agent, new_super_agent)

    assert list_amounts(client, group.super_agent, agentId=group.agent.id) == [50_000]
    assert list_amounts(client, new_super_agent, agentId=group.agent.id) == []


@pytest.mark.parametrize("scope", [None, "wallet", "sales"])
def test_customer_lists_nothing_of_other_users(client, group, scope):
    assert list_amounts(client, create_customer(), scope=scope) == []


def test_customer_cannot_open_another_users_transaction(client):
    transaction_id = add_transaction(create_customer())

    assert get_detail(client, create_customer(), transaction_id).status_code == 404
