from kaadi.agents.movement_history import list_card_movements
from kaadi.db.models.cards import CardStatus
from kaadi.runtime import open_connection
from tests.helpers.agents import (
    add_agent,
    add_cards,
    create_group,
    post_allocation,
    post_recall,
    post_sale,
)


def get_movements(client, user, **query):
    return client.get("/stock/movements", query_string=query, headers=user.headers).json


def test_agent_stock_omits_sold_card_from_ranges(client, group):
    add_cards(group, 4, CardStatus.ALLOCATED)
    post_sale(client, group.agent, "270100000024")

    [item] = client.get("/stock", headers=group.agent.headers).json["items"]

    assert (item["denominationKobo"], item["cardCount"]) == (50_000, 3)
    assert item["serialRanges"] == [
        {"firstSerial": "270100000008", "lastSerial": "270100000016", "cardCount": 2},
        {"firstSerial": "270100000032", "lastSerial": "270100000032", "cardCount": 1},
    ]


def test_super_agent_stock_is_unallocated_cards(client, group):
    add_cards(group, 4, CardStatus.ISSUED)
    post_allocation(client, group, 1)

    [item] = client.get("/stock", headers=group.super_agent.headers).json["items"]

    assert item["serialRanges"] == [
        {"firstSerial": "270100000016", "lastSerial": "270100000032", "cardCount": 3}
    ]


def test_consecutive_batches_form_one_range(client, group):
    add_cards(group, 1, CardStatus.ISSUED)
    add_cards(group, 2, CardStatus.ISSUED)

    [item] = client.get("/stock", headers=group.super_agent.headers).json["items"]

    assert item["serialRanges"] == [
        {"firstSerial": "270100000008", "lastSerial": "270100000024", "cardCount": 3}
    ]


def test_both_parties_see_movements_newest_first(client, group):
    add_cards(group, 4, CardStatus.ISSUED)
    allocation = post_allocation(client, group, 3).json
    recall = post_recall(client, group, 1).json

    assert get_movements(client, group.agent)["items"] == [recall, allocation]
    assert get_movements(client, group.super_agent)["items"] == [recall, allocation]


def test_movement_names_both_parties(client, group):
    add_cards(group, 1, CardStatus.ISSUED)

    movement = post_allocation(client, group, 1).json

    assert (movement["superAgentName"], movement["agentName"]) == ("Hauwa Yusuf", "Ifeanyi Eze")


def test_movements_are_hidden_from_other_agents_and_super_agents(client, group):
    add_cards(group, 1, CardStatus.ISSUED)
    post_allocation(client, group, 1)
    other_agent = add_agent(group, "Bisi Afolabi").agent
    other_super_agent = create_group().super_agent

    assert get_movements(client, other_agent, agentId=group.agent.id)["items"] == []
    assert get_movements(client, other_super_agent, agentId=group.agent.id)["items"] == []


def test_movements_filter_by_agent(client, group):
    add_cards(group, 2, CardStatus.ISSUED)
    allocation = post_allocation(client, group, 1).json
    post_allocation(client, add_agent(group, "Bisi Afolabi"), 1)

    assert get_movements(client, group.super_agent, agentId=group.agent.id)["items"] == [allocation]


def test_movements_continue_from_cursor(client, group):
    add_cards(group, 2, CardStatus.ISSUED)
    oldest_movement = post_allocation(client, group, 1).json
    post_allocation(client, group, 1)
    cursor = get_movements(client, group.agent, limit=1)["nextCursor"]

    page = get_movements(client, group.agent, limit=1, cursor=cursor)

    assert page == {"items": [oldest_movement], "nextCursor": None}


def test_card_movements_are_those_that_included_card(client, group):
    add_cards(group, 3, CardStatus.ISSUED)
    post_allocation(client, group, 3)
    post_recall(client, group, 1)
    post_recall(client, group, 2)

    with open_connection() as connection:
        movements = list_card_movements(connection, "270100000016")

    assert [(movement.kind, movement.quantity) for movement in movements] == [
        ("allocation", 3),
        ("recall", 2),
    ]
