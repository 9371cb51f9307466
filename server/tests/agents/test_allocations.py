import pytest

from dev.factories import create_customer
from kaadi.db.models.cards import CardStatus
from tests.helpers.agents import (
    add_agent,
    add_cards,
    count_cards_by_status,
    create_group,
    list_agent_serials,
    post_allocation,
    post_selection,
    void_card,
)
from tests.helpers.requests import generate_reference
from tests.helpers.state import freeze_wallet


def post_preview(client, group, quantity, **overrides):
    return post_selection(client, group, "/superagent/allocations/preview", quantity, **overrides)


preview_and_allocation = pytest.mark.parametrize("send_request", [post_preview, post_allocation])


def test_allocation_moves_lowest_serials_of_denomination(client, group):
    add_cards(group, 1, CardStatus.ISSUED, value_kobo=100_000)
    add_cards(group, 5, CardStatus.ISSUED)

    response = post_allocation(client, group, 3)

    assert response.json["serialRanges"] == [
        {"firstSerial": "270100000016", "lastSerial": "270100000032", "cardCount": 3}
    ]
    assert list_agent_serials(group.agent) == ["270100000016", "270100000024", "270100000032"]


@preview_and_allocation
def test_void_card_splits_range(client, group, send_request):
    add_cards(group, 5, CardStatus.ISSUED)
    void_card("270100000016")

    response = send_request(client, group, 3)

    assert response.json["serialRanges"] == [
        {"firstSerial": "270100000008", "lastSerial": "270100000008", "cardCount": 1},
        {"firstSerial": "270100000024", "lastSerial": "270100000032", "cardCount": 2},
    ]


def test_preview_moves_no_card(client, group):
    add_cards(group, 3, CardStatus.ISSUED)

    post_preview(client, group, 3)

    assert count_cards_by_status() == {"issued": 3}


def test_allocation_starts_from_first_serial(client, group):
    add_cards(group, 5, CardStatus.ISSUED)

    post_allocation(client, group, 2, firstSerial="2701 0000 0024")

    assert list_agent_serials(group.agent) == ["270100000024", "270100000032"]


@preview_and_allocation
@pytest.mark.parametrize(
    ("first_serial", "expected_code"),
    [("270100000008", "CARD_NOT_IN_STOCK"), ("270100000018", "SERIAL_INVALID")],
)
def test_first_serial_must_be_available_card(
    client, group, send_request, first_serial, expected_code
):
    add_cards(group, 1, CardStatus.ISSUED, value_kobo=100_000)
    add_cards(group, 3, CardStatus.ISSUED)

    response = send_request(client, group, 1, firstSerial=first_serial)

    assert response.json["code"] == expected_code
    assert count_cards_by_status() == {"issued": 4}


@preview_and_allocation
def test_too_few_cards_reports_available_count_and_moves_none(client, group, send_request):
    add_cards(group, 3, CardStatus.ISSUED)

    response = send_request(client, group, 4)

    assert (response.json["code"], response.json["availableCount"]) == ("INSUFFICIENT_STOCK", 3)
    assert count_cards_by_status() == {"issued": 3}


def test_batches_of_another_super_agent_are_unavailable(client):
    add_cards(create_group(), 3, CardStatus.ISSUED)

    response = post_allocation(client, create_group(), 1)

    assert (response.json["code"], response.json["availableCount"]) == ("INSUFFICIENT_STOCK", 0)


def test_previewed_ranges_are_allocated(client, group):
    add_cards(group, 5, CardStatus.ISSUED)
    previewed_ranges = post_preview(client, group, 2).json["serialRanges"]

    response = post_allocation(client, group, 2, expectedSerialRanges=previewed_ranges)

    assert response.json["serialRanges"] == previewed_ranges


def test_stock_change_after_preview_allocates_nothing(client, group):
    add_cards(group, 5, CardStatus.ISSUED)
    previewed_ranges = post_preview(client, group, 2).json["serialRanges"]
    post_allocation(client, add_agent(group, "Bisi Afolabi"), 1)

    response = post_allocation(client, group, 2, expectedSerialRanges=previewed_ranges)

    assert response.json["code"] == "STOCK_CHANGED"
    assert list_agent_serials(group.agent) == []


@preview_and_allocation
def test_agent_of_another_group_is_not_found(client, group, send_request):
    add_cards(group, 1, CardStatus.ISSUED)

    response = send_request(client, group, 1, agentId=str(create_group().agent.id))

    assert response.status_code == 404
    assert count_cards_by_status() == {"issued": 1}


def test_customer_cannot_receive_cards(client, group):
    add_cards(group, 1, CardStatus.ISSUED)

    response = post_allocation(client, group, 1, agentId=str(create_customer().id))

    assert response.status_code == 404


@preview_and_allocation
@pytest.mark.parametrize(
    ("party", "expected_code"), [("super_agent", "WALLET_FROZEN"), ("agent", "RECIPIENT_FROZEN")]
)
def test_frozen_party_blocks_allocation(client, group, send_request, party, expected_code):
    add_cards(group, 1, CardStatus.ISSUED)
    freeze_wallet(getattr(group, party))

    response = send_request(client, group, 1)

    assert response.json["code"] == expected_code
    assert count_cards_by_status() == {"issued": 1}


@pytest.mark.parametrize("quantity", [0, -1, 10_001, 1.5, "3", True])
def test_invalid_quantity_is_refused(client, quantity):
    response = post_allocation(client, create_group(), quantity)

    assert list(response.json["fields"]) == ["quantity"]


def test_repeated_reference_returns_same_allocation(client, group):
    add_cards(group, 5, CardStatus.ISSUED)
    allocation = post_allocation(client, group, 2).json

    replay = post_allocation(client, group, 2, reference=allocation["reference"])

    assert replay.json == allocation
    assert count_cards_by_status() == {"allocated": 2, "issued": 3}


def test_repeated_reference_with_another_quantity_is_conflict(client, group):
    add_cards(group, 5, CardStatus.ISSUED)
    reference = post_allocation(client, group, 2).json["reference"]

    response = post_allocation(client, group, 3, reference=reference)

    assert response.json["code"] == "REFERENCE_CONFLICT"


def test_refused_allocation_does_not_consume_reference(client, group):
    add_cards(group, 2, CardStatus.ISSUED)
    reference = generate_reference()
    post_allocation(client, group, 3, reference=reference)

    response = post_allocation(client, group, 2, reference=reference)

    assert response.json["quantity"] == 2


def test_allocation_is_emitted_to_both_parties(client, group, emitted_events):
    add_cards(group, 1, CardStatus.ISSUED)

    post_allocation(client, group, 1)

    assert {(event.name, event.room) for event in emitted_events} == {
        ("stock.moved", str(group.agent.auth_id)),
        ("stock.moved", str(group.super_agent.auth_id)),
    }
