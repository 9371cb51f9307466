import pytest

from tests.helpers.agents import create_group, sell_new_cards
from tests.helpers.history import list_history_values
from tests.helpers.statements import record_statements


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


def test_whole_serial_restricts_the_statement_to_the_time_of_sale(client, group):
    with record_statements() as statements:
        list_serials(client, group.super_agent, search="270100044191")

    assert "created_at = (SELECT scratch_cards.sold_at" in statements[-1]
