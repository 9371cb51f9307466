from dev.factories import create_super_agent
from kaadi.db.models.cards import CardStatus
from tests.helpers.agents import (
    add_cards,
    count_cards_by_status,
    list_agent_serials,
    post_allocation,
    post_loss,
    post_sale,
    sell_new_cards,
)
from tests.helpers.commands import run_command
from tests.helpers.network import (
    get_json,
)


def list_movements(client, user, **query):
    return get_json(client, user, "/stock/movements", **query)["items"]


def test_loss_voids_the_range_in_an_agents_stock(client, group):
    serials = add_cards(group, 4, CardStatus.ALLOCATED)

    post_loss(client, group, 2, firstSerial=serials[1])

    assert list_agent_serials(group.agent) == [serials[0], serials[3]]
    assert post_sale(client, group.agent, serials[1]).json["code"] == "CARD_VOID"


def test_lost_unallocated_cards_are_never_allocated(client, group):
    serials = add_cards(group, 3, CardStatus.ISSUED)
    post_loss(client, group, 2, agentId=None)

    post_allocation(client, group, 1)

    assert list_agent_serials(group.agent) == [serials[2]]


def test_loss_is_a_stock_movement_of_both_parties(client, group):
    add_cards(group, 2, CardStatus.ALLOCATED)

    movement = post_loss(client, group, 2).json

    assert movement["kind"] == "loss"
    assert [list_movements(client, user) for user in group] == [[movement], [movement]]


def test_loss_of_unallocated_cards_names_no_agent(client, group):
    add_cards(group, 1, CardStatus.ISSUED)
    post_loss(client, group, 1, agentId=None)

    [movement] = list_movements(client, group.super_agent)

    assert (movement["agentId"], movement["agentName"]) == (None, None)


def test_sold_card_cannot_be_reported_lost(client, group):
    [serial] = sell_new_cards(client, group, 1)

    assert post_loss(client, group, 1, firstSerial=serial).json["code"] == "CARD_NOT_IN_STOCK"
    assert count_cards_by_status() == {"sold": 1}


def test_card_history_states_the_loss(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)
    post_loss(client, group, 1)

    assert "Voided: reported lost by Hauwa Yusuf" in run_command("cards", "show", serial).stdout


def test_movement_is_found_by_reference(client, group):
    add_cards(group, 2, CardStatus.ALLOCATED)
    movement = post_loss(client, group, 1).json
    post_loss(client, group, 1)

    assert list_movements(client, group.super_agent, reference=movement["reference"]) == [movement]
    assert list_movements(client, create_super_agent(), reference=movement["reference"]) == []
