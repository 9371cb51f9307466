from kaadi.db.models.cards import CardStatus
from tests.helpers.agents import (
    add_agent,
    add_cards,
    count_cards_by_status,
    create_group,
    list_agent_serials,
    post_allocation,
    post_recall,
    post_sale,
    post_selection,
)
from tests.helpers.state import freeze_wallet


def test_recall_skips_sold_cards(client, group):
    add_cards(group, 4, CardStatus.ALLOCATED)
    post_sale(client, group.agent, "270100000008")

    response = post_recall(client, group, 2)

    assert response.json["serialRanges"] == [
        {"firstSerial": "270100000016", "lastSerial": "270100000024", "cardCount": 2}
    ]
    assert count_cards_by_status() == {"sold": 1, "issued": 2, "allocated": 1}


def test_recalled_card_cannot_be_sold(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)
    post_recall(client, group, 1)

    response = post_sale(client, group.agent, serial)

    assert response.json["code"] == "CARD_NOT_IN_STOCK"


def test_recalled_card_can_be_allocated_to_another_agent(client, group):
    other_group = add_agent(group, "Bisi Afolabi")
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)
    post_recall(client, group, 1)

    post_allocation(client, other_group, 1)

    assert list_agent_serials(other_group.agent) == [serial]


def test_sale_after_preview_recalls_nothing(client, group):
    add_cards(group, 3, CardStatus.ALLOCATED)
    preview = post_selection(client, group, "/superagent/recalls/preview", 2).json
    post_sale(client, group.agent, "270100000016")

    response = post_recall(client, group, 2, expectedSerialRanges=preview["serialRanges"])

    assert response.json["code"] == "STOCK_CHANGED"
    assert count_cards_by_status() == {"sold": 1, "allocated": 2}


def test_recall_takes_cards_from_named_agent_only(client, group):
    add_cards(group, 1, CardStatus.ALLOCATED)
    add_cards(add_agent(group, "Bisi Afolabi"), 5, CardStatus.ALLOCATED)

    response = post_recall(client, group, 2)

    assert (response.json["code"], response.json["availableCount"]) == ("INSUFFICIENT_STOCK", 1)
    assert count_cards_by_status() == {"allocated": 6}


def test_cards_can_be_recalled_from_frozen_agent(client, group):
    add_cards(group, 2, CardStatus.ALLOCATED)
    freeze_wallet(group.agent)

    post_recall(client, group, 2)

    assert count_cards_by_status() == {"issued": 2}


def test_another_super_agent_cannot_recall(client, group):
    add_cards(group, 1, CardStatus.ALLOCATED)

    response = post_recall(client, create_group(), 1, agentId=str(group.agent.id))

    assert response.status_code == 404
    assert count_cards_by_status() == {"allocated": 1}


def test_repeated_reference_returns_same_recall(client, group):
    add_cards(group, 4, CardStatus.ALLOCATED)
    recall = post_recall(client, group, 1).json

    replay = post_recall(client, group, 1, reference=recall["reference"])

    assert replay.json == recall
    assert count_cards_by_status() == {"issued": 1, "allocated": 3}


def test_reference_of_allocation_conflicts_with_identical_recall(client, group):
    add_cards(group, 1, CardStatus.ISSUED)
    reference = post_allocation(client, group, 1).json["reference"]

    response = post_recall(client, group, 1, reference=reference)

    assert response.json["code"] == "REFERENCE_CONFLICT"
