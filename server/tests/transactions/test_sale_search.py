import pytest

from dev.factories import create_cards, create_customer
from kaadi.db.models.cards import CardStatus
from tests.helpers.agents import add_agent, create_group, move_agent, post_sale, sell_new_cards
from tests.helpers.history import list_history_values
from tests.helpers.requests import post_redemption

pytestmark = pytest.mark.usefixtures("search_index")


@pytest.fixture
def group(client):
    group = create_group()
    sell_new_cards(client, group, 2)
    return group


def list_serials(client, user, **query):
    counterparties = list_history_values(client, user, "counterparty", scope="sales", **query)
    return [counterparty["serial"] for counterparty in counterparties]


def test_whole_serial_finds_only_its_sale(client, group):
    serial = list_serials(client, group.agent)[-1]

    assert list_serials(client, group.super_agent, search=f"{serial[:4]} {serial[4:]}") == [serial]


def test_end_of_a_serial_finds_its_sale(client, group):
    serial = list_serials(client, group.agent)[-1]

    assert list_serials(client, group.super_agent, search=serial[1:]) == [serial]


def test_serial_of_another_group_finds_nothing(client, group):
    serial = list_serials(client, group.agent)[-1]

    assert list_serials(client, create_group().super_agent, search=serial) == []


def list_agent_names(client, user, search):
    counterparties = list_history_values(client, user, "counterparty", scope="sales", search=search)
    return [counterparty["agentName"] for counterparty in counterparties]


def test_name_finds_the_sales_of_each_matching_agent_newest_first(client, group):
    first_agent, second_agent = add_agent(group, "Bisi Adébáyọ̀"), add_agent(group, "Kola Adebayo")
    for seller in (first_agent, second_agent, first_agent):
        sell_new_cards(client, seller, 1)

    names = list_agent_names(client, group.super_agent, "adebayo")

    assert names == ["Bisi Adébáyọ̀", "Kola Adebayo", "Bisi Adébáyọ̀"]


def test_name_of_a_moved_agent_finds_only_the_sales_made_for_the_group(client, group):
    new_group = create_group()._replace(agent=group.agent)
    move_agent(group.agent, new_group.super_agent)
    sell_new_cards(client, new_group, 1)

    assert list_agent_names(client, group.super_agent, "ifeanyi") == ["Ifeanyi Eze"] * 2
    assert list_agent_names(client, new_group.super_agent, "ifeanyi") == ["Ifeanyi Eze"]


def test_receipt_number_without_its_prefix_finds_a_sale_of_the_group(client, group):
    receipt_number = list_history_values(client, group.agent, "receiptNumber")[0]
    serial = list_serials(client, group.agent)[0]
    search = receipt_number.removeprefix("KD-")

    assert list_serials(client, group.super_agent, search=search) == [serial]


def test_name_and_end_of_a_serial_find_one_sale(client, group):
    serial = list_serials(client, group.agent)[-1]

    assert list_serials(client, group.super_agent, search=f"eze card {serial[4:]}") == [serial]


@pytest.fixture
def used_serial(client, group):
    [card] = create_cards(50_000, 1, CardStatus.ALLOCATED, group.super_agent.id, group.agent.id)
    post_sale(client, group.agent, card.serial)
    post_redemption(client, create_customer(), card.card_pin)
    return card.serial


@pytest.mark.parametrize("search", ["Used", "Card used"])
def test_used_finds_the_sales_of_redeemed_cards(client, group, used_serial, search):
    assert list_serials(client, group.agent, search=search) == [used_serial]


@pytest.mark.parametrize("search", ["Not used yet", "not used", "unused eze", "Card used Not yet"])
def test_not_used_finds_the_sales_of_unredeemed_cards(client, group, used_serial, search):
    unused_serials = set(list_serials(client, group.agent)) - {used_serial}

    assert set(list_serials(client, group.agent, search=search)) == unused_serials
