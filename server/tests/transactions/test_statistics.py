from datetime import UTC, datetime

import pytest

from dev.factories import add_funds, create_card, create_customer, create_super_agent
from dev.fakes.payment_provider import FakeMode
from kaadi.gateways.payment_provider import PaymentKind
from tests.helpers.agents import add_agent, create_group, move_agent, sell_new_cards
from tests.helpers.history import add_transaction, get_statistics, list_history_values
from tests.helpers.requests import post_airtime, post_deposit


@pytest.fixture(autouse=True)
def set_current_time(time_machine):
    time_machine.move_to(datetime(2027, 1, 5, 12, tzinfo=UTC))


def test_totals_are_zero_without_transactions(client):
    assert get_statistics(client, create_customer()).json == {
        "totalKobo": 0,
        "count": 0,
        "moneyInKobo": 0,
        "moneyOutKobo": 0,
        "feeKobo": 0,
        "byType": [],
        "byDay": [],
        "byDenomination": [],
        "byAgent": [],
        "inflow": {"amountKobo": 0, "count": 0, "byType": [], "byDay": []},
        "outflow": {"amountKobo": 0, "count": 0, "byType": [], "byDay": []},
    }


def test_separates_money_in_money_out_and_fees(client):
    customer = create_customer()
    add_transaction(customer, direction="credit", amount_kobo=500_000)
    add_transaction(customer, type="transfer_bank", amount_kobo=200_000, fee_kobo=1000)

    totals = get_statistics(client, customer).json

    assert totals["moneyInKobo"] == 500_000
    assert totals["moneyOutKobo"] == 200_000
    assert totals["feeKobo"] == 1000


def test_inflow_and_outflow_split_one_type_on_one_day(client):
    customer = create_customer()
    add_transaction(customer, type="transfer_wallet", direction="credit", amount_kobo=500_000)
    add_transaction(customer, type="transfer_wallet", direction="debit", amount_kobo=20_000)
    add_transaction(customer, type="bill", amount_kobo=300_000)

    totals = get_statistics(client, customer).json

    assert totals["inflow"] == {
        "amountKobo": 500_000,
        "count": 1,
        "byType": [{"type": "transfer_wallet", "amountKobo": 500_000, "count": 1}],
        "byDay": [{"date": "2027-01-05", "amountKobo": 500_000, "count": 1}],
    }
    assert totals["outflow"] == {
        "amountKobo": 320_000,
        "count": 2,
        "byType": [
            {"type": "bill", "amountKobo": 300_000, "count": 1},
            {"type": "transfer_wallet", "amountKobo": 20_000, "count": 1},
        ],
        "byDay": [{"date": "2027-01-05", "amountKobo": 320_000, "count": 2}],
    }


@pytest.mark.parametrize("flow_name", ["inflow", "outflow"])
def test_deposit_counts_in_both_flows(client, flow_name):
    customer = create_customer()
    post_deposit(client, customer, create_card(200_000).card_pin)

    assert get_statistics(client, customer).json[flow_name]["byType"] == [
        {"type": "card_deposit", "amountKobo": 200_000, "count": 1}
    ]


def test_deposit_counts_once_outside_the_flows(client):
    customer = create_customer()
    post_deposit(client, customer, create_card(200_000).card_pin)

    totals = get_statistics(client, customer).json

    assert totals["totalKobo"] == 200_000
    assert totals["moneyInKobo"] == 0
    assert totals["moneyOutKobo"] == 200_000


def test_totals_by_type_start_with_the_largest(client):
    customer = create_customer()
    add_transaction(customer, type="airtime", amount_kobo=10_000)
    add_transaction(customer, type="airtime", amount_kobo=20_000)
    add_transaction(customer, type="bill", amount_kobo=300_000)

    assert get_statistics(client, customer).json["byType"] == [
        {"type": "bill", "amountKobo": 300_000, "count": 1},
        {"type": "airtime", "amountKobo": 30_000, "count": 2},
    ]


def test_days_run_from_midnight_in_lagos(client):
    customer = create_customer()
    add_transaction(customer, "2027-01-03T22:59:59Z", amount_kobo=1)
    add_transaction(customer, "2027-01-03T23:00:00Z", amount_kobo=20)
    add_transaction(customer, "2027-01-10T22:59:59Z", amount_kobo=300)
    add_transaction(customer, "2027-01-10T23:00:00Z", amount_kobo=4000)

    assert get_statistics(client, customer).json["byDay"] == [
        {"date": "2027-01-04", "amountKobo": 20, "count": 1},
        {"date": "2027-01-10", "amountKobo": 300, "count": 1},
    ]


@pytest.mark.parametrize("status", ["pending", "failed", "reversed"])
def test_ignores_an_unsuccessful_transaction(client, status):
    customer = create_customer()
    add_transaction(customer, status=status)

    assert get_statistics(client, customer).json["count"] == 0


def test_ignores_other_users(client):
    add_transaction(create_customer())
    sell_new_cards(client, create_group(), 1)

    assert get_statistics(client, create_customer()).json["count"] == 0


def test_failed_deposit_and_its_refund_count_once(client, payment_provider):
    customer = create_customer()
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)
    post_deposit(client, customer, create_card(200_000).card_pin)

    assert get_statistics(client, customer).json["byType"] == [
        {"type": "card_fund", "amountKobo": 200_000, "count": 1}
    ]


@pytest.mark.parametrize(
    ("scope", "expected_kobo"), [(None, 1_010_000), ("wallet", 910_000), ("sales", 100_000)]
)
def test_total_equals_the_sum_of_the_listed_transactions(client, scope, expected_kobo):
    group = create_group()
    add_funds(group.agent.id, 900_000)
    post_airtime(client, group.agent, 10_000)
    sell_new_cards(client, group, 2, value_kobo=50_000)

    amounts = list_history_values(client, group.agent, "amountKobo", scope=scope)
    total_kobo = get_statistics(client, group.agent, scope=scope).json["totalKobo"]

    assert total_kobo == sum(amounts) == expected_kobo


def test_sales_are_split_by_denomination(client):
    group = create_group()
    sell_new_cards(client, group, 3, value_kobo=50_000)
    sell_new_cards(client, group, 1, value_kobo=100_000)

    assert get_statistics(client, group.agent, scope="sales").json["byDenomination"] == [
        {"denominationKobo": 50_000, "amountKobo": 150_000, "count": 3},
        {"denominationKobo": 100_000, "amountKobo": 100_000, "count": 1},
    ]


def test_group_sales_are_split_by_agent(client):
    group = create_group()
    other_agent = add_agent(group, "Bola Ade")
    sell_new_cards(client, group, 1)
    sell_new_cards(client, other_agent, 2)
    sell_new_cards(client, create_group(), 1)

    totals = get_statistics(client, group.super_agent, scope="sales").json["byAgent"]

    assert [(total["fullName"], total["amountKobo"]) for total in totals] == [
        ("Bola Ade", 100_000),
        ("Ifeanyi Eze", 50_000),
    ]


def test_super_agent_sees_only_the_sales_of_the_selected_agent(client):
    group = create_group()
    add_funds(group.agent.id, 900_000)
    sell_new_cards(client, group, 1, value_kobo=50_000)
    sell_new_cards(client, add_agent(group, "Bola Ade"), 1)

    response = get_statistics(client, group.super_agent, agentId=group.agent.id, scope="wallet")

    assert response.json["byType"] == [{"type": "card_sale", "amountKobo": 50_000, "count": 1}]


def test_new_super_agent_does_not_see_earlier_sales(client):
    group = create_group()
    sell_new_cards(client, group, 1)
    new_super_agent = create_super_agent()
    move_agent(group.agent, new_super_agent)

    assert get_statistics(client, new_super_agent, agentId=group.agent.id).json["count"] == 0


@pytest.mark.parametrize(
    ("start_date", "expected_status"),
    [("2026-01-09", 422), ("2026-01-10", 200), ("2027-01-10", 200), ("2027-01-11", 422)],
)
def test_range_spans_1_to_366_days(client, start_date, expected_status):
    response = get_statistics(client, create_customer(), startDate=start_date, endDate="2027-01-10")

    assert response.status_code == expected_status
