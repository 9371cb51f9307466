"""The cap after a PIN reset is reported before a card is scanned."""

from datetime import timedelta

import pytest

from kaadi.clock import get_current_time
from kaadi.db.models.cards import CardStatus
from tests.helpers.agents import add_cards, sell_new_card
from tests.helpers.network import get_json, put_outlet
from tests.helpers.state import set_user_columns


@pytest.fixture(autouse=True)
def reset_pin_of_listed_agent(client, group):
    """The agent holds a ₦500 card and a ₦2,000 card."""
    add_cards(group, 1, CardStatus.ALLOCATED, 50_000)
    add_cards(group, 1, CardStatus.ALLOCATED, 200_000)
    put_outlet(client, group.agent)
    set_user_columns(group.agent, pin_reset_at=get_current_time())


def list_outlet_denominations(client, user):
    outlets = get_json(client, user, "/outlets", state="Enugu")["items"]
    return [outlet["denominationsKobo"] for outlet in outlets]


def test_cap_bounds_the_available_amount(client, group):
    sell_new_card(client, group, 1_500_000)

    assert get_json(client, group.agent, "/debt")["availableKobo"] == 500_000


@pytest.mark.parametrize(
    ("sold_kobo", "expected_block"), [(1_950_000, None), (1_960_000, "pin_reset_cap")]
)
def test_home_reports_a_cap_below_the_cheapest_card(client, group, sold_kobo, expected_block):
    sell_new_card(client, group, sold_kobo)

    assert get_json(client, group.agent, "/agent/home")["salesBlock"] == expected_block


@pytest.mark.parametrize(
    ("sold_kobo", "expected_denominations"), [(1_950_000, [[50_000]]), (1_960_000, [])]
)
def test_outlets_omit_cards_above_the_cap(client, group, sold_kobo, expected_denominations):
    sell_new_card(client, group, sold_kobo)

    assert list_outlet_denominations(client, group.agent) == expected_denominations


def test_cap_ends_after_24_hours(client, group, time_machine):
    sell_new_card(client, group, 2_000_000)

    time_machine.move_to(get_current_time() + timedelta(hours=24))

    assert get_json(client, group.agent, "/agent/home")["salesBlock"] is None
    assert list_outlet_denominations(client, group.agent) == [[50_000, 200_000]]
