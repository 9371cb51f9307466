from datetime import timedelta

import pytest

from kaadi.clock import get_current_time
from kaadi.db.models.cards import CardStatus
from tests.helpers.agents import (
    add_cards,
    count_cards_by_status,
    get_card,
    post_sale,
    sell_new_card,
)
from tests.helpers.requests import (
    WRONG_PIN,
    generate_reference,
)
from tests.helpers.state import (
    set_user_columns,
)


def test_sale_that_passes_20000_naira_requires_the_pin(client, group):
    responses = [sell_new_card(client, group, 1_000_000) for _ in range(3)]

    assert [response.json.get("code") for response in responses] == [None, None, "PIN_REQUIRED"]


def test_refused_sale_continues_with_the_pin_and_the_same_reference(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED, 5_000_000)
    reference = generate_reference()
    post_sale(client, group.agent, serial, reference=reference)

    response = post_sale(
        client, group.agent, serial, reference=reference, transactionPin=group.agent.transaction_pin
    )

    assert response.json["status"] == "successful"


def test_sale_with_the_pin_restarts_the_count(client, group):
    sell_new_card(client, group, 2_000_000)
    sell_new_card(client, group, transactionPin=group.agent.transaction_pin)

    assert sell_new_card(client, group, 2_000_000).status_code == 200


def test_sale_made_with_the_pin_is_replayed_without_it(client, group):
    sale = sell_new_card(client, group, 5_000_000, transactionPin=group.agent.transaction_pin).json

    assert post_sale(client, group.agent, "270100000008", reference=sale["reference"]).json == sale


def test_card_check_announces_the_pin(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED, 5_000_000)

    assert get_card(client, group.agent, serial).json["requiresPin"] is True


def test_three_wrong_pins_block_even_sales_that_need_no_pin(client, group):
    for _ in range(3):
        sell_new_card(client, group, transactionPin=WRONG_PIN)

    assert sell_new_card(client, group).json["code"] == "PIN_LOCKED"
    assert count_cards_by_status() == {"allocated": 4}


@pytest.mark.parametrize(("hours_ago", "expected_code"), [(23, "DAILY_LIMIT_EXCEEDED"), (24, None)])
def test_sales_are_capped_for_a_day_after_a_pin_reset(client, group, hours_ago, expected_code):
    set_user_columns(group.agent, pin_reset_at=get_current_time() - timedelta(hours=hours_ago))
    sell_new_card(client, group, 2_000_000)

    response = sell_new_card(client, group, transactionPin=group.agent.transaction_pin)

    assert response.json.get("code") == expected_code
