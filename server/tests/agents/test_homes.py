from datetime import UTC, datetime, timedelta

from dev.factories import add_funds, create_super_agent
from kaadi.db.models.cards import CardStatus
from tests.helpers.agents import (
    add_agent,
    add_cards,
    create_group,
    move_agent,
    post_sale,
    sell_new_cards,
)


def get_agent_home(client, group):
    return client.get("/agent/home", headers=group.agent.headers).json


def get_super_agent_home(client, super_agent):
    return client.get("/superagent/home", headers=super_agent.headers).json


def test_sale_moves_card_from_stock_to_sales_today(client, group):
    serials = add_cards(group, 10, CardStatus.ALLOCATED)

    post_sale(client, group.agent, serials[0])

    home = get_agent_home(client, group)
    assert home["stockLevels"][0]["cardCount"] == 9
    assert (home["salesToday"]["cardCount"], home["salesToday"]["amountKobo"]) == (1, 50_000)


def test_fewer_than_ten_cards_is_low_stock(client, group):
    add_cards(group, 9, CardStatus.ALLOCATED, value_kobo=100_000)
    add_cards(group, 10, CardStatus.ALLOCATED, value_kobo=50_000)

    assert get_agent_home(client, group)["stockLevels"] == [
        {"denominationKobo": 50_000, "cardCount": 10, "isLow": False},
        {"denominationKobo": 100_000, "cardCount": 9, "isLow": True},
    ]


def test_sold_out_denomination_stays_listed(client, group):
    sell_new_cards(client, group, 1)

    assert get_agent_home(client, group)["stockLevels"] == [
        {"denominationKobo": 50_000, "cardCount": 0, "isLow": True}
    ]


def test_sold_out_denomination_is_omitted_after_seven_days(client, time_machine):
    group = create_group()
    sell_new_cards(client, group, 1)

    time_machine.move_to(datetime.now(UTC) + timedelta(days=8))

    assert get_agent_home(client, group)["stockLevels"] == []


def test_sales_today_restart_at_midnight_in_lagos(client, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 22, 59, tzinfo=UTC))
    group = create_group()
    sell_new_cards(client, group, 2)
    time_machine.move_to(datetime(2027, 3, 1, 23, 0, tzinfo=UTC))

    sell_new_cards(client, group, 1)

    assert get_agent_home(client, group)["salesToday"] == {
        "saleDate": "2027-03-02",
        "cardCount": 1,
        "amountKobo": 50_000,
    }


def test_recent_sales_are_latest_five_without_wallet_activity(client, group):
    sell_new_cards(client, group, 6)
    add_funds(group.agent.id, 100_000)

    recent_sales = get_agent_home(client, group)["recentSales"]

    assert [sale["counterparty"]["serial"] for sale in recent_sales] == [
        "270100000057",
        "270100000040",
        "270100000032",
        "270100000024",
        "270100000016",
    ]


def test_super_agent_home_totals_sales_of_own_group(client, group):
    sell_new_cards(client, group, 2)
    sell_new_cards(client, add_agent(group, "Bisi Afolabi"), 1, value_kobo=200_000)
    sell_new_cards(client, create_group(), 1)

    home = get_super_agent_home(client, group.super_agent)

    assert (home["salesToday"]["cardCount"], home["salesToday"]["amountKobo"]) == (3, 300_000)


def test_super_agent_home_counts_own_agents(client, group):
    add_agent(group, "Bisi Afolabi")
    create_group()

    assert get_super_agent_home(client, group.super_agent)["agentCount"] == 2


def test_super_agent_home_counts_own_unallocated_cards(client, group):
    add_cards(group, 12, CardStatus.ISSUED)
    add_cards(group, 2, CardStatus.ALLOCATED)
    add_cards(create_group(), 3, CardStatus.ISSUED)

    assert get_super_agent_home(client, group.super_agent)["stockLevels"] == [
        {"denominationKobo": 50_000, "cardCount": 12, "isLow": False}
    ]


def test_sale_stays_with_super_agent_of_batch_after_agent_moves(client, group):
    new_super_agent = create_super_agent()
    sell_new_cards(client, group, 1)

    move_agent(group.agent, new_super_agent)

    assert get_super_agent_home(client, group.super_agent)["salesToday"]["cardCount"] == 1
    assert get_super_agent_home(client, new_super_agent)["salesToday"]["cardCount"] == 0
