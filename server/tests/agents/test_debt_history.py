from dev.factories import create_super_agent
from tests.helpers.agents import (
    add_agent,
    create_group,
    sell_new_cards,
)
from tests.helpers.commands import run_with_reason
from tests.helpers.network import (
    get_json,
    post_remittance,
    post_remittance_reversal,
)


def list_events(client, user, **query):
    """Return the (kind, cardCount, amountKobo, balanceAfterKobo) of each event."""
    return [
        (event["kind"], event["cardCount"], event["amountKobo"], event["balanceAfterKobo"])
        for event in get_json(client, user, "/debt/history", **query)["items"]
    ]


def test_history_lists_every_kind_with_the_running_debt(client, group):
    serials = sell_new_cards(client, group, 3)
    remittance = post_remittance(client, group, 100_000).json
    sell_new_cards(client, group, 2)
    run_with_reason("cards", "void", serials[0], "--allow-sold")
    post_remittance_reversal(client, group, remittance["id"])
    run_with_reason("debts", "adjust", group.agent.phone, "--reduce", "200")

    assert list_events(client, group.agent) == [
        ("adjustment", 0, -20_000, 180_000),
        ("reversal", 0, 100_000, 200_000),
        ("void", 1, -50_000, 100_000),
        ("sales", 2, 100_000, 150_000),
        ("remittance", 0, -100_000, 50_000),
        ("sales", 3, 150_000, 150_000),
    ]


def test_sales_are_split_at_midnight_in_lagos(client, time_machine):
    time_machine.move_to("2027-01-08T22:59:59Z", tick=False)
    group = create_group()
    sell_new_cards(client, group, 2)
    time_machine.shift(1)
    sell_new_cards(client, group, 1)

    assert list_events(client, group.agent) == [
        ("sales", 1, 50_000, 150_000),
        ("sales", 2, 100_000, 100_000),
    ]


def test_super_agents_own_history_combines_the_groups_sales(client, group):
    sell_new_cards(client, group, 1)
    post_remittance(client, group, 50_000)
    sell_new_cards(client, add_agent(group, "Bisi Afolabi"), 2)

    assert list_events(client, group.super_agent) == [("sales", 3, 150_000, 150_000)]


def test_agents_scope_names_each_agent_of_the_group(client, group):
    for seller in (group, add_agent(group, "Bisi Afolabi"), create_group()):
        sell_new_cards(client, seller, 1)

    events = get_json(client, group.super_agent, "/debt/history", scope="agents")["items"]

    assert [event["agentName"] for event in events] == ["Bisi Afolabi", "Ifeanyi Eze"]


def test_super_agent_reads_one_agents_history(client, group):
    sell_new_cards(client, group, 1)
    sell_new_cards(client, add_agent(group, "Bisi Afolabi"), 2)

    assert list_events(client, group.super_agent, agentId=group.agent.id) == [
        ("sales", 1, 50_000, 50_000)
    ]


def test_history_is_hidden_from_other_agents_and_super_agents(client, group):
    for user in (add_agent(group, "Bisi Afolabi").agent, create_super_agent()):
        assert (
            get_json(client, user, "/debt/history", agentId=group.agent.id)["code"] == "NOT_FOUND"
        )


def test_next_page_continues_after_a_new_event(client, group):
    for amount_kobo in (100, 200, 300):
        post_remittance(client, group, amount_kobo)
    cursor = get_json(client, group.agent, "/debt/history", limit=2)["nextCursor"]
    post_remittance(client, group, 400)

    assert list_events(client, group.agent, cursor=cursor) == [("remittance", 0, -100, -100)]
