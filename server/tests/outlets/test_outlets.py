from datetime import timedelta

import pytest

from dev.factories import create_customer
from kaadi.clock import get_current_time
from kaadi.db.models.cards import CardStatus
from tests.helpers.agents import (
    add_cards,
    create_group,
    post_loss,
)
from tests.helpers.commands import run_command
from tests.helpers.network import (
    OUTLET,
    get_json,
    patch_agent,
    put_outlet,
)
from tests.helpers.state import (
    freeze_wallet,
    set_user_columns,
)


def open_outlet(client, **overrides):
    """Return a new group whose agent has an outlet and a ₦500 card."""
    group = create_group()
    add_cards(group, 1, CardStatus.ALLOCATED, 50_000)
    put_outlet(client, group.agent, **overrides)
    return group


def get_outlets(client, state="Enugu", **query):
    return get_json(client, create_customer(), "/outlets", state=state, **query)


def list_names(client, **query):
    return [outlet["name"] for outlet in get_outlets(client, **query)["items"]]


def test_agent_has_no_outlet_until_it_is_saved(client, group):
    assert get_json(client, group.agent, "/agent/outlet") == {"outlet": None}


def test_second_save_replaces_the_outlet(client):
    agent = open_outlet(client).agent

    put_outlet(client, agent, town="  Obollo   Afor ")

    assert get_json(client, agent, "/agent/outlet")["outlet"] == OUTLET | {"town": "Obollo Afor"}


def test_listed_outlet_has_a_phone_and_denominations_but_no_counts(client):
    group = open_outlet(client)
    add_cards(group, 3, CardStatus.ALLOCATED, 200_000)
    add_cards(group, 1, CardStatus.SOLD, 100_000)

    [outlet] = get_outlets(client)["items"]

    assert outlet == {
        "id": outlet["id"],
        "name": "Eze Phones",
        "town": "Nsukka",
        "address": "Opposite the post office",
        "phone": group.agent.phone,
        "denominationsKobo": [50_000, 200_000],
    }


def test_denomination_above_the_remaining_credit_is_omitted(client):
    group = open_outlet(client)
    add_cards(group, 1, CardStatus.ALLOCATED, 200_000)
    patch_agent(client, group, creditLimitKobo=199_999)

    assert get_outlets(client)["items"][0]["denominationsKobo"] == [50_000]


CHANGES_BY_CAUSE = {
    "unlisted": lambda client, group: put_outlet(client, group.agent, isListed=False),
    "other state": lambda client, group: put_outlet(client, group.agent, state="Kano"),
    "no stock": lambda client, group: post_loss(client, group, 1),
    "suspended": lambda client, group: patch_agent(client, group, isSuspended=True),
    "at limit": lambda client, group: patch_agent(client, group, creditLimitKobo=0),
    "group at limit": lambda _, group: set_user_columns(group.super_agent, credit_limit_kobo=0),
    "frozen": lambda _, group: freeze_wallet(group.agent),
    "group frozen": lambda _, group: freeze_wallet(group.super_agent),
    "PIN lock": lambda _, group: set_user_columns(
        group.agent, pin_locked_until=get_current_time() + timedelta(minutes=30)
    ),
}


@pytest.mark.parametrize("cause", CHANGES_BY_CAUSE)
def test_outlet_that_cannot_sell_in_the_state_is_omitted(client, cause):
    open_outlet(client, name="Hilltop")

    CHANGES_BY_CAUSE[cause](client, open_outlet(client))

    assert list_names(client) == ["Hilltop"]


@pytest.mark.parametrize("search", ["nsukka", " NSU ", "Nsụkka", "eze nsukka"])
def test_search_matches_the_town_as_typed(client, search):
    open_outlet(client)
    open_outlet(client, name="Udi Mart", town="Udi")

    assert list_names(client, search=search) == ["Eze Phones"]


@pytest.mark.parametrize(
    ("typed_state", "state"),
    [("enugu", "Enugu"), ("Akwa-Ibom State", "Akwa Ibom"), ("FCT", "Abuja (FCT)")],
)
def test_state_is_accepted_as_typed(client, typed_state, state):
    open_outlet(client, state=state)

    assert list_names(client, state=typed_state) == ["Eze Phones"]


def test_unknown_state_is_refused(client):
    assert get_outlets(client, state="Nsukka")["fields"] == {
        "state": "state must be the name of a Nigerian state, such as Enugu"
    }


def test_pages_are_ordered_by_town_and_name(client):
    for town, name in [("Udi", "Ada Mart"), ("Nsukka", "Hilltop"), ("Nsukka", "Eze Phones")]:
        open_outlet(client, town=town, name=name)

    cursor = get_outlets(client, limit=1)["nextCursor"]

    assert list_names(client, cursor=cursor) == ["Hilltop", "Ada Mart"]


def test_super_agent_sees_the_outlet(client):
    group = open_outlet(client)

    agent = get_json(client, group.super_agent, f"/superagent/agents/{group.agent.id}")

    assert agent["outlet"] == {"name": "Eze Phones", "town": "Nsukka"}


def test_operator_lists_the_agents_of_a_state(client):
    group = open_outlet(client, isListed=False)
    open_outlet(client, state="Kano")
    patch_agent(client, group, isSuspended=True)

    _, row = run_command("agents", "list", "--state", "enugu").stdout.splitlines()

    assert group.agent.phone in row
    assert row.endswith("no: suspended")
