from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import update

from dev.factories import create_cards, create_customer, create_super_agent
from kaadi.accounts.locking import lock_account
from kaadi.backoffice import card_changes
from kaadi.cards.issuing import BatchOrder, issue_batch
from kaadi.db.models.cards import CardStatus
from kaadi.db.models.users import Role, User
from kaadi.db.models.wallets import Wallet, WalletStatus
from kaadi.ledger.reconciliation import reconcile_ledger
from kaadi.runtime import begin_transaction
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
from tests.helpers.commands import run_with_reason
from tests.helpers.concurrency import (
    run_concurrently,
    send_during_write,
    wait_until_blocked_or_done,
)
from tests.helpers.network import (
    get_debt_kobo,
    patch_agent,
    post_acceptance,
    post_invitation,
    post_remittance,
    post_remittance_reversal,
)
from tests.helpers.requests import generate_reference, post_redemption
from tests.helpers.state import get_balance_kobo, list_transactions, set_user_columns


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


def test_concurrent_replays_return_one_allocation(client, group):
    add_cards(group, 20, CardStatus.ISSUED)
    send_request = partial(post_allocation, client, group, 3, reference=generate_reference())

    responses = run_concurrently([send_request] * 8)

    assert len({response.json["id"] for response in responses}) == 1
    assert count_cards_by_status() == {"allocated": 3, "issued": 17}


def test_concurrent_sales_sell_card_once(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)

    responses = run_concurrently([partial(post_sale, client, group.agent, serial)] * 8)

    assert count_outcomes(responses) == {"accepted": 1, "CARD_ALREADY_SOLD": 7}
    assert len(list_transactions(group.agent)) == 1


def test_concurrent_replays_return_one_sale(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)
    send_request = partial(post_sale, client, group.agent, serial, reference=generate_reference())

    responses = run_concurrently([send_request] * 8)

    assert len({response.json["id"] for response in responses}) == 1
    assert len(list_transactions(group.agent)) == 1


def test_concurrent_sales_of_different_cards_are_all_counted(client, group):
    serials = add_cards(group, 8, CardStatus.ALLOCATED)

    run_concurrently([partial(post_sale, client, group.agent, serial) for serial in serials])

    home = client.get("/agent/home", headers=group.agent.headers).json
    assert home["salesToday"]["amountKobo"] == 400_000


def test_card_is_either_sold_or_recalled(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)

    responses = run_concurrently(
        [partial(post_sale, client, group.agent, serial), partial(post_recall, client, group, 1)]
    )

    assert count_outcomes(responses)["accepted"] == 1


def test_allocation_skips_card_voided_concurrently(client, group):
    add_cards(group, 3, CardStatus.ISSUED)

    send_during_write(
        build_void_statement("270100000016"), partial(post_allocation, client, group, 2)
    )

    assert list_agent_serials(group.agent) == ["270100000008", "270100000024"]


def test_stock_omits_both_a_sold_card_and_a_card_voided_concurrently(client, group):
    void_serial, sold_serial = add_cards(group, 2, CardStatus.ALLOCATED)

    send_during_write(
        build_void_statement(void_serial), partial(post_sale, client, group.agent, sold_serial)
    )

    assert client.get("/stock", headers=group.agent.headers).json["items"] == []


def test_uncommitted_batch_does_not_block_an_allocation(client, group):
    add_cards(group, 1, CardStatus.ISSUED)

    with begin_transaction() as connection:
        list(issue_batch(connection, BatchOrder(uuid4(), group.super_agent.id, 50_000, 1)))
        response = post_allocation(client, group, 1)

    assert response.json["quantity"] == 1


def test_card_voided_concurrently_is_not_sold(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)

    response = send_during_write(
        build_void_statement(serial), partial(post_sale, client, group.agent, serial)
    )

    assert response.json["code"] == "CARD_VOID"


def test_agent_moved_concurrently_receives_no_cards(client, group):
    add_cards(group, 1, CardStatus.ISSUED)
    move = (
        update(User).where(User.id == group.agent.id).values(super_agent_id=create_super_agent().id)
    )

    response = send_during_write(move, partial(post_allocation, client, group, 1))

    assert response.json["code"] == "NOT_FOUND"


def test_agent_frozen_concurrently_cannot_sell(client, group):
    [serial] = add_cards(group, 1, CardStatus.ALLOCATED)
    freeze = (
        update(Wallet).where(Wallet.user_id == group.agent.id).values(status=WalletStatus.FROZEN)
    )

    response = send_during_write(freeze, partial(post_sale, client, group.agent, serial))

    assert response.json["code"] == "WALLET_FROZEN"


def test_super_agent_demoted_concurrently_cannot_allocate(client, group):
    add_cards(group, 1, CardStatus.ISSUED)
    demotion = update(User).where(User.id == group.super_agent.id).values(role=Role.CUSTOMER)

    response = send_during_write(demotion, partial(post_allocation, client, group, 1))

    assert response.json["code"] == "FORBIDDEN"


def test_concurrent_sales_stop_at_the_agent_limit(client, group):
    patch_agent(client, group, creditLimitKobo=150_000)
    serials = add_cards(group, 8, CardStatus.ALLOCATED)

    responses = run_concurrently(
        [partial(post_sale, client, group.agent, serial) for serial in serials]
    )

    assert count_outcomes(responses) == {"accepted": 3, "CREDIT_LIMIT_EXCEEDED": 5}
    assert get_debt_kobo(client, group.agent) == 150_000


def test_concurrent_sales_by_different_agents_stop_at_the_group_limit(client, group):
    set_user_columns(group.super_agent, credit_limit_kobo=150_000)
    members = [add_agent(group, f"Agent {index}") for index in range(8)]
    sales = [
        partial(post_sale, client, member.agent, *add_cards(member, 1, CardStatus.ALLOCATED))
        for member in members
    ]

    responses = run_concurrently(sales)

    assert count_outcomes(responses) == {"accepted": 3, "CREDIT_LIMIT_EXCEEDED": 5}
    assert get_debt_kobo(client, group.super_agent) == 150_000


@pytest.fixture
def sold_card(client, group):
    [card] = create_cards(50_000, 1, CardStatus.ALLOCATED, group.super_agent.id, group.agent.id)
    post_sale(client, group.agent, card.serial)
    return card


def test_redemption_loses_to_an_uncommitted_void(client, group, sold_card):
    customer = create_customer()

    with ThreadPoolExecutor(1) as executor, begin_transaction() as connection:
        card_changes.void_card(connection, sold_card.serial, allow_sold=True)
        redemption = executor.submit(post_redemption, client, customer, sold_card.card_pin)
        wait_until_blocked_or_done(redemption)

    assert redemption.result().json["code"] == "CARD_VOID"
    assert (get_balance_kobo(customer), get_debt_kobo(client, group.agent)) == (0, 0)


def test_void_loses_to_an_uncommitted_redemption(app, client, group, sold_card):
    customer = create_customer()

    def run_void():
        with app.app_context():
            return run_with_reason("cards", "void", sold_card.serial, "--allow-sold")

    with ThreadPoolExecutor(1) as executor, begin_transaction() as connection:
        account = lock_account(connection, customer.id)
        card_changes.redeem_damaged_card(connection, account, sold_card.serial)
        void = executor.submit(run_void)
        wait_until_blocked_or_done(void)

    assert "is already redeemed" in void.result().stderr
    assert (get_balance_kobo(customer), get_debt_kobo(client, group.agent)) == (50_000, 50_000)


def test_concurrent_reversals_restore_the_debt_once(client, group):
    remittance_id = post_remittance(client, group, 50_000).json["id"]

    responses = run_concurrently(
        [partial(post_remittance_reversal, client, group, remittance_id)] * 4
    )

    assert count_outcomes(responses) == {"accepted": 4}
    assert get_debt_kobo(client, group.agent) == 0


def test_customer_accepts_only_one_of_two_invitations(client):
    customer = create_customer()
    invitations = [post_invitation(client, create_super_agent(), customer.phone) for _ in range(2)]

    responses = run_concurrently(
        [
            partial(post_acceptance, client, customer, invitation.json["id"])
            for invitation in invitations
        ]
    )

    assert count_outcomes(responses) == {"accepted": 1, "INVITATION_CLOSED": 1}
