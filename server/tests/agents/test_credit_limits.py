import pytest

from kaadi.db.models.cards import CardStatus
from tests.helpers.agents import (
    add_agent,
    add_cards,
    count_cards_by_status,
    get_card,
    post_sale,
    sell_new_card,
    sell_new_cards,
)
from tests.helpers.network import (
    get_json,
    patch_agent,
    post_remittance,
)
from tests.helpers.state import (
    list_alert_causes,
    set_user_columns,
)


def test_default_limits(client, group):
    assert get_json(client, group.agent, "/debt") == {
        "balanceKobo": 0,
        "creditLimitKobo": 20_000_000,
        "availableKobo": 20_000_000,
    }
    assert get_json(client, group.super_agent, "/debt")["creditLimitKobo"] == 500_000_000


def test_sale_may_reach_the_limit(client, group):
    patch_agent(client, group, creditLimitKobo=50_000)

    assert sell_new_card(client, group, 50_000).status_code == 200


@pytest.mark.parametrize("send_request", [get_card, post_sale])
def test_sale_past_the_agent_limit_is_refused(client, group, send_request):
    patch_agent(client, group, creditLimitKobo=49_999)
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED, 50_000)

    refusal = send_request(client, group.agent, serial).json

    assert refusal["code"] == "CREDIT_LIMIT_EXCEEDED"
    assert (refusal["salesBlock"], refusal["remainingKobo"]) == ("credit_limit", 49_999)
    assert count_cards_by_status() == {"allocated": 1}


def test_other_agents_sales_count_toward_the_group_limit(client, group):
    set_user_columns(group.super_agent, credit_limit_kobo=120_000)
    sell_new_cards(client, add_agent(group, "Bisi Afolabi"), 2)

    refusal = sell_new_card(client, group).json

    assert refusal["code"] == "CREDIT_LIMIT_EXCEEDED"
    assert (refusal["salesBlock"], refusal["remainingKobo"]) == ("group_credit_limit", 20_000)


def test_prepaid_agent_sells_exactly_the_prepayment(client, group):
    patch_agent(client, group, creditLimitKobo=0)
    post_remittance(client, group, 100_000)

    responses = [sell_new_card(client, group) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 422]


def test_sale_is_replayed_after_the_limit_is_reached(client, group):
    patch_agent(client, group, creditLimitKobo=50_000)
    sale = sell_new_card(client, group).json

    replay = post_sale(client, group.agent, "270100000008", reference=sale["reference"])

    assert replay.json == sale


def test_home_shows_the_debt_and_whom_to_call(client, group):
    sell_new_cards(client, group, 2)

    home = get_json(client, group.agent, "/agent/home")

    assert (home["debt"]["balanceKobo"], home["debt"]["availableKobo"]) == (100_000, 19_900_000)
    assert home["superAgent"] == {"name": "Hauwa Yusuf", "phone": group.super_agent.phone}


@pytest.mark.parametrize(
    ("limit_kobo", "expected_block"), [(50_000, None), (49_999, "credit_limit")]
)
def test_home_is_blocked_when_the_cheapest_card_exceeds_the_limit(
    client, group, limit_kobo, expected_block
):
    add_cards(group, 1, CardStatus.ALLOCATED, 50_000)
    add_cards(group, 1, CardStatus.ALLOCATED, 100_000)

    patch_agent(client, group, creditLimitKobo=limit_kobo)

    assert get_json(client, group.agent, "/agent/home")["salesBlock"] == expected_block


def test_overpayment_does_not_hide_what_other_agents_owe(client, group):
    sell_new_cards(client, group, 2)
    post_remittance(client, add_agent(group, "Bisi Afolabi"), 30_000)

    assert get_json(client, group.super_agent, "/superagent/home")["agentsDebtKobo"] == 100_000


@pytest.mark.parametrize(("sale_count", "expected_alert_count"), [(8, 0), (9, 1), (10, 1)])
def test_operator_is_alerted_above_80_percent_of_the_group_limit(
    client, group, sale_count, expected_alert_count
):
    set_user_columns(group.super_agent, credit_limit_kobo=500_000)

    sell_new_cards(client, group, sale_count)

    assert len(list_alert_causes()) == expected_alert_count
