from collections import Counter
from functools import partial

import pytest
from sqlalchemy import update

from dev.factories import create_super_agent
from kaadi.db.models.cards import CardStatus
from kaadi.db.models.users import Role, User
from kaadi.db.models.wallets import Wallet, WalletStatus
from kaadi.ledger.reconciliation import reconcile_ledger
from tests.helpers.agents import (
    add_agent,
    add_cards,
    build_void_statement,
    count_cards_by_status,
    create_group,
    list_agent_serials,
    post_allocation,
    post_recall,
    post_sale,
)
from tests.helpers.concurrency import (
    run_concurrently,
    send_during_write,
)
from tests.helpers.requests import generate_reference
from tests.helpers.state import list_transactions


@pytest.fixture(autouse=True)
def check_ledger(runtime):
    yield
    assert reconcile_ledger() == []


def count_outcomes(responses):
    return Counter(response.json.get("code", "accepted") for response in responses)


def test_concurrent_allocations_never_share_card(client):
    first_group = create_group()
    groups = [add_agent(first_group, f"Agent {index}") for index in range(10)]
    add_cards(first_group, 20, CardStatus.ISSUED)

    responses = run_concurrently([partial(post_allocation, client, group, 3) for group in groups])

    assert count_outcomes(responses) == {"accepted": 6, "INSUFFICIENT_STOCK": 4}
    assert Counter(len(list_agent_serials(group.agent)) for group in groups) == {3: 6, 0: 4}


def test_concurrent_replays_return_one_allocation(client):
    group = create_group()
    add_cards(group, 20, CardStatus.ISSUED)
    send_request = partial(post_allocation, client, group, 3, reference=generate_reference())

    responses = run_concurrently([send_request] * 8)

    assert len({response.json["id"] for response in responses}) == 1
    assert count_cards_by_status() == {"allocated": 3, "issued": 17}


def test_concurrent_sales_sell_card_once(client):
    group = create_group()
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)

    responses = run_concurrently([partial(post_sale, client, group.agent, serial)] * 8)

    assert count_outcomes(responses) == {"accepted": 1, "CARD_ALREADY_SOLD": 7}
    assert len(list_transactions(group.agent)) == 1


def test_concurrent_replays_return_one_sale(client):
    group = create_group()
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)
    send_request = partial(post_sale, client, group.agent, serial, reference=generate_reference())

    responses = run_concurrently([send_request] * 8)

    assert len({response.json["id"] for response in responses}) == 1
    assert len(list_transactions(group.agent)) == 1


def test_concurrent_sales_of_different_cards_are_all_counted(client):
    group = create_group()
    serials = add_cards(group, 8, CardStatus.ALLOCATED)

    run_concurrently([partial(post_sale, client, group.agent, serial) for serial in serials])

    home = client.get("/agent/home", headers=group.agent.headers).json
    assert home["salesToday"]["amountKobo"] == 400_000


def test_card_is_either_sold_or_recalled(client):
    group = create_group()
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)

    responses = run_concurrently(
        [partial(post_sale, client, group.agent, serial), partial(post_recall, client, group, 1)]
    )

    assert count_outcomes(responses)["accepted"] == 1


def test_allocation_skips_card_voided_concurrently(client):
    group = create_group()
    add_cards(group, 3, CardStatus.ISSUED)

    send_during_write(
        build_void_statement("270100000016"), partial(post_allocation, client, group, 2)
    )

    assert list_agent_serials(group.agent) == ["270100000008", "270100000024"]


def test_card_voided_concurrently_is_not_sold(client):
    group = create_group()
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)

    response = send_during_write(
        build_void_statement(serial), partial(post_sale, client, group.agent, serial)
    )

    assert response.json["code"] == "CARD_VOID"


def test_agent_moved_concurrently_receives_no_cards(client):
    group = create_group()
    add_cards(group, 1, CardStatus.ISSUED)
    move = (
        update(User).where(User.id == group.agent.id).values(super_agent_id=create_super_agent().id)
    )

    response = send_during_write(move, partial(post_allocation, client, group, 1))

    assert response.json["code"] == "NOT_FOUND"


def test_agent_frozen_concurrently_cannot_sell(client):
    group = create_group()
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)
    freeze = (
        update(Wallet).where(Wallet.user_id == group.agent.id).values(status=WalletStatus.FROZEN)
    )

    response = send_during_write(freeze, partial(post_sale, client, group.agent, serial))

    assert response.json["code"] == "WALLET_FROZEN"


def test_super_agent_demoted_concurrently_cannot_allocate(client):
    group = create_group()
    add_cards(group, 1, CardStatus.ISSUED)
    demotion = update(User).where(User.id == group.super_agent.id).values(role=Role.CUSTOMER)

    response = send_during_write(demotion, partial(post_allocation, client, group, 1))

    assert response.json["code"] == "FORBIDDEN"
