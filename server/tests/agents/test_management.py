import pytest

from dev.factories import add_funds, create_super_agent
from kaadi.db.models.cards import CardStatus
from tests.helpers.agents import (
    Group,
    add_cards,
    post_loss,
    sell_new_card,
)
from tests.helpers.network import (
    list_event_names,
    patch_agent,
    post_remittance,
    post_removal,
)
from tests.helpers.requests import (
    WRONG_PIN,
    generate_reference,
    post_airtime,
)
from tests.helpers.state import (
    freeze_wallet,
    set_user_columns,
)


def test_suspended_agent_cannot_sell(client, group):
    patch_agent(client, group, isSuspended=True)

    refusal = sell_new_card(client, group).json

    assert (refusal["code"], refusal["salesBlock"]) == ("SALES_SUSPENDED", "suspended")


def test_suspended_agent_still_uses_the_wallet(client, group):
    add_funds(group.agent.id, 10_000)
    patch_agent(client, group, isSuspended=True)

    assert post_airtime(client, group.agent, 10_000).json["status"] == "successful"


def test_resumed_agent_can_sell(client, group):
    patch_agent(client, group, isSuspended=True)
    patch_agent(client, group, isSuspended=False)

    assert sell_new_card(client, group).status_code == 200


def test_agent_of_a_frozen_super_agent_cannot_sell(client, group):
    freeze_wallet(group.super_agent)

    refusal = sell_new_card(client, group).json

    assert (refusal["code"], refusal["salesBlock"]) == ("SALES_SUSPENDED", "group_frozen")


def test_update_leaves_an_omitted_field_unchanged(client, group):
    patch_agent(client, group, isSuspended=True)

    agent = patch_agent(client, group, creditLimitKobo=0).json

    assert (agent["creditLimitKobo"], agent["isSuspended"]) == (0, True)


def test_replayed_update_does_not_undo_a_later_one(client, group):
    reference = generate_reference()
    patch_agent(client, group, isSuspended=False, reference=reference)
    patch_agent(client, group, isSuspended=True)

    replay = patch_agent(client, group, isSuspended=False, reference=reference)

    assert replay.json["isSuspended"] is True


def test_update_reaches_the_agent_live(client, group, emitted_events):
    patch_agent(client, group, isSuspended=True)

    assert list_event_names(emitted_events, group.agent) == ["network.updated"]


def test_freeze_by_wrong_pins_reaches_the_agent_live(client, group, emitted_events):
    set_user_columns(group.super_agent, pin_fail_count=14)

    refusal = post_airtime(client, group.super_agent, 10_000, transactionPin=WRONG_PIN).json

    assert refusal["code"] == "WALLET_FROZEN"
    assert list_event_names(emitted_events, group.agent) == ["network.updated"]


each_action = pytest.mark.parametrize(
    ("send_request", "fields"),
    [
        (patch_agent, {"isSuspended": True}),
        (post_removal, {}),
        (post_remittance, {"amount_kobo": 100}),
        (post_loss, {"quantity": 1}),
    ],
)


@each_action
def test_action_requires_the_pin(client, group, send_request, fields):
    response = send_request(client, group, **fields, transactionPin=WRONG_PIN)

    assert response.json["code"] == "PIN_INVALID"


@each_action
def test_action_on_another_groups_agent_is_not_found(client, group, send_request, fields):
    response = send_request(client, Group(create_super_agent(), group.agent), **fields)

    assert response.json["code"] == "NOT_FOUND"


@each_action
def test_super_agent_is_not_their_own_agent(client, group, send_request, fields):
    response = send_request(client, Group(group.super_agent, group.super_agent), **fields)

    assert response.json["code"] == "NOT_FOUND"


def test_removed_agent_becomes_a_customer_live(client, group, emitted_events):
    post_removal(client, group)

    [event] = [event for event in emitted_events if event.name == "user.updated"]
    assert (event.room, event.payload["role"]) == (str(group.agent.auth_id), "customer")


def test_agent_with_stock_is_not_removed(client, group):
    add_cards(group, 3, CardStatus.ALLOCATED)

    refusal = post_removal(client, group).json

    assert (refusal["code"], refusal["availableCount"]) == ("AGENT_HAS_STOCK", 3)


@pytest.mark.parametrize("paid_kobo", [49_999, 50_001])
def test_agent_whose_debt_is_not_zero_is_not_removed(client, group, paid_kobo):
    sell_new_card(client, group, 50_000)
    post_remittance(client, group, paid_kobo)

    assert post_removal(client, group).json["code"] == "DEBT_NOT_ZERO"
