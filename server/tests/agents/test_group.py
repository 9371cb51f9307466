import pytest

from dev.factories import create_super_agent, create_user
from kaadi.db.models.cards import CardStatus
from kaadi.db.models.users import Role
from tests.helpers.agents import (
    Group,
    add_agent,
    add_cards,
    create_group,
    move_agent,
    sell_new_cards,
)
from tests.helpers.commands import run_with_reason
from tests.helpers.network import post_remittance
from tests.helpers.state import freeze_wallet
from tests.helpers.statements import record_statements


def get_agents(client, super_agent, **query):
    return client.get("/superagent/agents", query_string=query, headers=super_agent.headers).json


def list_names(page):
    return [agent["name"] for agent in page["items"]]


def test_agent_row_has_stock_and_sales_today(client, group):
    add_cards(group, 4, CardStatus.ALLOCATED)
    add_cards(group, 2, CardStatus.ALLOCATED, value_kobo=100_000)
    sell_new_cards(client, group, 3)

    [agent] = get_agents(client, group.super_agent)["items"]

    assert agent["stock"] == {"cardCount": 6, "isLow": True}
    assert (agent["salesToday"]["cardCount"], agent["salesToday"]["amountKobo"]) == (3, 150_000)


def test_agents_are_ordered_by_sales_today_then_name(client, group):
    add_agent(group, "Yemi Alabi")
    add_agent(group, "Ọlá Bello")
    sell_new_cards(client, add_agent(group, "Sani Danjuma"), 1)

    page = get_agents(client, group.super_agent)

    assert list_names(page) == ["Sani Danjuma", "Ifeanyi Eze", "Ọlá Bello", "Yemi Alabi"]


def test_next_page_repeats_no_agent_after_last_listed_agent_sells(client, group):
    add_agent(group, "Bisi Afolabi")
    add_agent(group, "Yemi Alabi")
    cursor = get_agents(client, group.super_agent, limit=2)["nextCursor"]
    sell_new_cards(client, group, 1)

    page = get_agents(client, group.super_agent, limit=2, cursor=cursor)

    assert (list_names(page), page["nextCursor"]) == (["Yemi Alabi"], None)


def test_malformed_cursor_is_refused(client):
    assert get_agents(client, create_super_agent(), cursor="x")["code"] == "VALIDATION_FAILED"


@pytest.mark.parametrize(
    "search",
    [
        "olaoluwa",
        " ADEBAYO  ola ",
        "Adébáyọ̀",
        "0803 000",
        "+234 803",
        "2348030000001",
        "+234 (0) 803-000-0001",
    ],
)
def test_search_matches_name_or_phone_as_typed(client, search):
    super_agent = create_group().super_agent
    create_user(
        Role.AGENT, "Ọláolúwa Adébáyọ̀", phone="+2348030000001", super_agent_id=super_agent.id
    )

    assert list_names(get_agents(client, super_agent, search=search)) == ["Ọláolúwa Adébáyọ̀"]


@pytest.mark.parametrize("search", ["%", "_", "\\"])
def test_search_treats_wildcards_as_text(client, search):
    assert get_agents(client, create_group().super_agent, search=search)["items"] == []


def test_agent_list_omits_other_groups(client):
    create_group()

    assert get_agents(client, create_super_agent()) == {"items": [], "nextCursor": None}


def test_frozen_agent_is_marked(client, group):
    freeze_wallet(group.agent)

    assert get_agents(client, group.super_agent)["items"][0]["isFrozen"] is True


def test_moved_agent_shows_no_sales_of_former_group(client, group):
    new_super_agent = create_super_agent()
    sell_new_cards(client, group, 1)

    move_agent(group.agent, new_super_agent)

    assert get_agents(client, new_super_agent)["items"][0]["salesToday"]["cardCount"] == 0


def test_agent_list_takes_one_statement_after_authentication(client, group):
    for index in range(5):
        sell_new_cards(client, add_agent(group, f"Agent {index}"), 1)

    with record_statements() as statements:
        get_agents(client, group.super_agent)

    assert len(statements) == 2


def test_agent_detail_has_serial_ranges(client, group):
    add_cards(group, 2, CardStatus.ALLOCATED)

    response = client.get(f"/superagent/agents/{group.agent.id}", headers=group.super_agent.headers)

    assert response.json["stockItems"][0]["serialRanges"] == [
        {"firstSerial": "270100000008", "lastSerial": "270100000016", "cardCount": 2}
    ]


def test_agent_detail_is_hidden_from_another_super_agent(client):
    agent = create_group().agent

    response = client.get(f"/superagent/agents/{agent.id}", headers=create_super_agent().headers)

    assert response.status_code == 404


@pytest.fixture
def ranked_groups(client):
    """One group's agents Ada, Bola and Chidi, who have sold three cards, two and one."""
    super_agent = create_super_agent()
    groups = [add_agent(Group(super_agent, None), name) for name in ("Ada", "Bola", "Chidi")]
    for group, quantity in zip(groups, (3, 2, 1), strict=True):
        sell_new_cards(client, group, quantity)
    return groups


def test_agents_are_sorted_by_debt(client, ranked_groups):
    ada = ranked_groups[0]
    post_remittance(client, ada, 160_000)

    agents = get_agents(client, ada.super_agent, sort="debt")["items"]

    assert [(agent["name"], agent["debtKobo"]) for agent in agents] == [
        ("Bola", 100_000),
        ("Chidi", 50_000),
        ("Ada", -10_000),
    ]


@pytest.mark.parametrize("sort", ["sales", "debt"])
def test_agent_who_rises_between_pages_is_still_listed(client, ranked_groups, sort):
    chidi = ranked_groups[2]
    cursor = get_agents(client, chidi.super_agent, sort=sort, limit=1)["nextCursor"]
    sell_new_cards(client, chidi, 5)

    page = get_agents(client, chidi.super_agent, sort=sort, cursor=cursor)

    assert list_names(page) == ["Bola", "Chidi"]
    assert page["items"][1]["salesToday"]["cardCount"] == 6


@pytest.mark.parametrize("sort", ["sales", "debt"])
def test_agent_who_falls_between_pages_is_not_repeated(client, ranked_groups, sort):
    ada = ranked_groups[0]
    cursor = get_agents(client, ada.super_agent, sort=sort, limit=2)["nextCursor"]
    run_with_reason("cards", "void-sales", "--agent", ada.agent.phone, "--since", "2020-01-01")

    assert list_names(get_agents(client, ada.super_agent, sort=sort, cursor=cursor)) == ["Chidi"]
