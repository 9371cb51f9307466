from datetime import timedelta

from dev.factories import create_super_agent
from kaadi.clock import get_current_time
from kaadi.ledger.reconciliation import reconcile_ledger
from tests.helpers.agents import (
    sell_new_cards,
)
from tests.helpers.commands import run_with_reason
from tests.helpers.network import (
    get_debt_kobo,
    get_json,
    post_remittance,
    post_remittance_reversal,
    post_removal,
)
from tests.helpers.requests import (
    WRONG_PIN,
)


def test_remittance_reduces_the_agents_debt_only(client, group):
    sell_new_cards(client, group, 3)

    remittance = post_remittance(client, group, 100_000).json

    assert (remittance["amountKobo"], remittance["balanceAfterKobo"]) == (100_000, 50_000)
    assert get_debt_kobo(client, group.agent) == 50_000
    assert get_debt_kobo(client, group.super_agent) == 150_000


def test_replayed_remittance_is_recorded_once(client, group):
    remittance = post_remittance(client, group, 100_000).json

    replay = post_remittance(client, group, 100_000, reference=remittance["reference"])

    assert replay.json == remittance
    assert get_debt_kobo(client, group.agent) == -100_000


def test_remittance_is_found_by_reference_by_its_super_agent_only(client, group):
    remittance = post_remittance(client, group, 100_000).json

    own_result, other_result = [
        get_json(client, super_agent, "/superagent/remittances", reference=remittance["reference"])
        for super_agent in (group.super_agent, create_super_agent())
    ]

    assert (own_result["items"], other_result["items"]) == ([remittance], [])


def test_remittance_reaches_both_parties_live(client, group, emitted_events):
    remittance = post_remittance(client, group, 100_000).json

    for user in group:
        assert ("remittance.updated", remittance, str(user.auth_id)) in emitted_events


def test_reversal_restores_the_debt(client, group):
    sell_new_cards(client, group, 1)
    remittance = post_remittance(client, group, 500_000).json

    post_remittance_reversal(client, group, remittance["id"])

    assert get_debt_kobo(client, group.agent) == 50_000
    assert reconcile_ledger() == []


def test_reversal_is_refused_after_24_hours(client, group, time_machine):
    remittance = post_remittance(client, group, 500_000).json
    time_machine.move_to(get_current_time() + timedelta(hours=24))

    response = post_remittance_reversal(client, group, remittance["id"])

    assert response.json["code"] == "REVERSAL_EXPIRED"


def test_reversal_requires_the_pin(client, group):
    remittance = post_remittance(client, group, 500_000).json

    response = post_remittance_reversal(client, group, remittance["id"], transactionPin=WRONG_PIN)

    assert response.json["code"] == "PIN_INVALID"


def test_remittance_of_a_removed_agent_cannot_be_reversed(client, group):
    sell_new_cards(client, group, 1)
    remittance = post_remittance(client, group, 50_000).json
    post_removal(client, group)

    assert post_remittance_reversal(client, group, remittance["id"]).status_code == 404


def test_payment_to_the_operator_cannot_be_reversed_in_the_app(client, group):
    run_with_reason("debts", "record-payment", group.super_agent.phone, "500")
    [event] = get_json(client, group.super_agent, "/debt/history")["items"]

    assert event["reversibleUntil"] is None
    assert post_remittance_reversal(client, group, event["id"]).status_code == 404


def test_last_payment_time_ignores_a_reversed_remittance(client, group):
    remittance = post_remittance(client, group, 10_000).json
    post_remittance_reversal(client, group, post_remittance(client, group, 20_000).json["id"])

    agent = get_json(client, group.super_agent, f"/superagent/agents/{group.agent.id}")

    assert agent["lastRemittanceAt"] == remittance["createdAt"]
