import pytest

from dev.factories import create_cards, create_customer
from kaadi.db.models.cards import CardStatus
from kaadi.ledger.reconciliation import reconcile_ledger
from tests.helpers.agents import (
    add_agent,
    add_cards,
    count_cards_by_status,
    create_group,
    get_card,
    list_agent_serials,
    post_sale,
    sell_new_card,
)
from tests.helpers.network import get_json, list_event_names
from tests.helpers.requests import generate_reference, post_redemption
from tests.helpers.state import (
    freeze_wallet,
    get_balance_kobo,
    get_transaction,
    list_ledger_entries,
    list_transactions,
)

check_and_sale = pytest.mark.parametrize("send_request", [get_card, post_sale])


def test_card_check_returns_value_without_selling(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)

    response = get_card(client, group.agent, serial)

    assert response.json == {"serial": "270100000008", "valueKobo": 50_000, "requiresPin": False}
    assert count_cards_by_status() == {"allocated": 1}


def test_sale_returns_successful_transaction(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)

    sale = post_sale(client, group.agent, serial).json

    assert (sale["type"], sale["status"], sale["direction"]) == (
        "card_sale",
        "successful",
        "credit",
    )
    assert sale["amountKobo"] == 50_000
    assert sale["counterparty"] == {"kind": "card", "serial": serial, "agentName": "Ifeanyi Eze"}


def test_sale_belongs_to_agent_and_super_agent_of_batch(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)

    sale = get_transaction(post_sale(client, group.agent, serial).json["id"])

    assert (sale.user_id, sale.agent_id) == (group.agent.id, group.agent.id)
    assert sale.super_agent_id == group.super_agent.id


def test_sale_leaves_agent_wallet_unchanged(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)

    sale = post_sale(client, group.agent, serial).json

    assert sale["balanceAfterKobo"] is None
    assert get_balance_kobo(group.agent) == 0
    assert list_ledger_entries(sale["id"]) == []
    assert reconcile_ledger() == []


def test_sale_is_emitted_to_agent_and_super_agent(client, group, emitted_events):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)

    sale = post_sale(client, group.agent, serial).json

    assert emitted_events[0] == ("transaction.updated", sale, str(group.agent.auth_id))
    assert list_event_names(emitted_events, group.super_agent) == ["network.updated"]


@pytest.mark.parametrize("typed_serial", ["2701 0000 0008", "2701-0000-0008", "270100000008\n"])
def test_sale_accepts_serial_with_separators(client, group, typed_serial):
    add_cards(group, 1, CardStatus.ALLOCATED)

    response = post_sale(client, group.agent, typed_serial)

    assert response.json["counterparty"]["serial"] == "270100000008"


@check_and_sale
def test_mistyped_serial_does_not_match_neighbouring_card(client, group, send_request):
    add_cards(group, 2, CardStatus.ALLOCATED)

    response = send_request(client, group.agent, "270100000018")

    assert response.json["code"] == "SERIAL_INVALID"
    assert count_cards_by_status() == {"allocated": 2}


@check_and_sale
@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (CardStatus.ISSUED, "CARD_NOT_IN_STOCK"),
        (CardStatus.SOLD, "CARD_ALREADY_SOLD"),
        (CardStatus.VOID, "CARD_VOID"),
    ],
)
def test_each_unsellable_status_has_its_own_code(
    client, group, send_request, status, expected_code
):
    [serial] = add_cards(group, 1, status)

    response = send_request(client, group.agent, serial)

    assert response.json["code"] == expected_code
    assert count_cards_by_status() == {status: 1}
    assert list_transactions(group.agent) == []


@check_and_sale
@pytest.mark.parametrize("status", [CardStatus.ALLOCATED, CardStatus.SOLD, CardStatus.VOID])
def test_card_of_another_agent_reveals_no_status(client, group, send_request, status):
    [serial] = add_cards(add_agent(group, "Bisi Afolabi"), 1, status)

    response = send_request(client, group.agent, serial)

    assert (response.status_code, response.json["code"]) == (404, "CARD_NOT_IN_STOCK")
    assert count_cards_by_status() == {status: 1}


@check_and_sale
def test_unknown_serial_is_not_in_stock(client, send_request):
    response = send_request(client, create_group().agent, "270100000008")

    assert response.json["code"] == "CARD_NOT_IN_STOCK"


def test_frozen_agent_cannot_sell(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)
    freeze_wallet(group.agent)

    response = post_sale(client, group.agent, serial)

    assert response.json["code"] == "WALLET_FROZEN"
    assert count_cards_by_status() == {"allocated": 1}


def test_repeated_reference_returns_same_sale(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)
    sale = post_sale(client, group.agent, serial).json

    replay = post_sale(client, group.agent, serial, reference=sale["reference"])

    assert replay.json == sale


def test_replayed_sale_is_counted_once(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)
    reference = post_sale(client, group.agent, serial).json["reference"]

    post_sale(client, group.agent, serial, reference=reference)

    home = client.get("/agent/home", headers=group.agent.headers).json
    assert home["salesToday"]["cardCount"] == 1


def test_repeated_reference_with_another_serial_is_conflict(client, group):
    first_serial, second_serial = add_cards(group, 2, CardStatus.ALLOCATED)
    reference = post_sale(client, group.agent, first_serial).json["reference"]

    response = post_sale(client, group.agent, second_serial, reference=reference)

    assert response.json["code"] == "REFERENCE_CONFLICT"
    assert list_agent_serials(group.agent) == [second_serial]


def test_refused_sale_does_not_consume_reference(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)
    reference = generate_reference()
    post_sale(client, group.agent, "270100000016", reference=reference)

    response = post_sale(client, group.agent, serial, reference=reference)

    assert response.json["status"] == "successful"


@check_and_sale
def test_already_sold_refusal_states_the_time_of_sale(client, time_machine, send_request):
    time_machine.move_to("2027-01-08T11:25:00Z", tick=False)
    group = create_group()
    serial = sell_new_card(client, group).json["counterparty"]["serial"]
    time_machine.shift(60)

    refusal = send_request(client, group.agent, serial).json

    assert (refusal["soldAt"], refusal.get("usedAt")) == ("2027-01-08T11:25:00Z", None)


def test_sale_and_scan_state_when_the_card_was_used(client, time_machine):
    time_machine.move_to("2027-01-08T11:25:00Z", tick=False)
    group = create_group()
    [card] = create_cards(50_000, 1, CardStatus.ALLOCATED, group.super_agent.id, group.agent.id)
    sale = post_sale(client, group.agent, card.serial).json
    time_machine.shift(60)

    post_redemption(client, create_customer(), card.card_pin)

    [listed_sale] = get_json(client, group.super_agent, "/transactions", scope="sales")["items"]
    assert listed_sale == sale | {"cardUsedAt": "2027-01-08T11:26:00Z"}
    assert get_card(client, group.agent, card.serial).json["usedAt"] == "2027-01-08T11:26:00Z"


def test_expired_sale_sells_nothing(client):
    response = sell_new_card(client, create_group(), expiresAt="2020-01-01T00:00:00Z")

    assert response.json["code"] == "REQUEST_EXPIRED"
    assert count_cards_by_status() == {"allocated": 1}
