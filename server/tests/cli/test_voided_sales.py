from dev.factories import create_cards, create_customer
from kaadi.db.models.cards import CardStatus
from kaadi.ledger.reconciliation import reconcile_ledger
from tests.helpers.agents import (
    add_agent,
    add_cards,
    count_cards_by_status,
    create_group,
    post_sale,
    sell_new_cards,
)
from tests.helpers.commands import run_command, run_with_reason
from tests.helpers.network import (
    get_debt_kobo,
    get_json,
    list_event_names,
)
from tests.helpers.requests import (
    post_redemption,
)


def run_void_sales(group, since):
    return run_with_reason("cards", "void-sales", "--agent", group.agent.phone, "--since", since)


def test_voided_sale_leaves_every_total(client, time_machine, tmp_path):
    time_machine.move_to("2027-01-08T09:00:00Z")
    group = create_group()
    serials = sell_new_cards(client, group, 3)

    run_with_reason("cards", "void", serials[0], "--allow-sold")

    home = get_json(client, group.agent, "/agent/home")
    assert (home["salesToday"]["cardCount"], len(home["recentSales"])) == (2, 2)
    query = {"scope": "sales", "startDate": "2027-01-08", "endDate": "2027-01-08"}
    assert get_json(client, group.super_agent, "/stats", **query)["totalKobo"] == 100_000
    assert [get_debt_kobo(client, user) for user in group] == [100_000, 100_000]
    export_path = tmp_path / "sales.csv"
    run_command("sales", "export", "--from=2027-01-08", "--to=2027-01-08", "--output", export_path)
    assert export_path.read_text().endswith(",500.00,2,1000.00\n")


def test_void_of_a_sale_reaches_both_parties_live(client, group, emitted_events):
    [serial] = sell_new_cards(client, group, 1)
    emitted_events.clear()

    run_with_reason("cards", "void", serial, "--allow-sold")

    assert emitted_events[0].payload["status"] == "reversed"
    assert list_event_names(emitted_events, group.agent) == [
        "transaction.updated",
        "network.updated",
    ]
    assert list_event_names(emitted_events, group.super_agent) == ["network.updated"]


def test_void_sales_starts_at_the_lagos_time_and_excludes_other_agents(client, time_machine):
    time_machine.move_to("2027-01-08T12:59:59Z", tick=False)
    group = create_group()
    sell_new_cards(client, group, 1)
    time_machine.shift(1)
    sell_new_cards(client, group, 2)
    sell_new_cards(client, add_agent(group, "Bisi Afolabi"), 4)

    result = run_void_sales(group, "2027-01-08 14:00")

    assert result.stdout == "Voided 2 card(s).\n"
    assert count_cards_by_status() == {"sold": 5, "void": 2}
    assert reconcile_ledger() == []


def test_void_sales_lists_the_redeemed_cards(client, group):
    [card] = create_cards(50_000, 1, CardStatus.ALLOCATED, group.super_agent.id, group.agent.id)
    post_sale(client, group.agent, card.serial)
    post_redemption(client, create_customer(), card.card_pin)

    result = run_void_sales(group, "2020-01-01")

    assert result.stdout == "Voided 0 card(s).\nSkipped 1 redeemed card(s).\n270100000008\n"
    assert get_debt_kobo(client, group.agent) == 50_000


def test_void_sales_names_the_time_format(group):
    assert "expected 'YYYY-MM-DD HH:MM' or YYYY-MM-DD" in run_void_sales(group, "yesterday").stderr


def test_voided_range_is_a_stock_movement_of_each_holder(client, group, emitted_events):
    serials = add_cards(group, 2, CardStatus.ALLOCATED) + add_cards(group, 3, CardStatus.ISSUED)

    run_with_reason("cards", "void-range", serials[0], serials[-1])

    movements = get_json(client, group.super_agent, "/stock/movements")["items"]
    assert {(item["kind"], item["agentName"], item["quantity"]) for item in movements} == {
        ("void", "Ifeanyi Eze", 2),
        ("void", None, 3),
    }
    assert list_event_names(emitted_events, group.agent) == ["stock.moved"]
