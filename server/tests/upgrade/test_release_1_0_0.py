"""Migrates a database that release 1.0.0 wrote, and uses it with today's code.

All cards are worth ₦5,000. The customer holds ₦5,780 and has three pending payments: a ₦500 bank
transfer, a deposit and ₦200 of airtime. The recipient holds ₦6,500. One sold card is unredeemed.
The operator voided the card of the latest of the agent's seven sales.
"""

from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from kaadi.db.models.ledger import LedgerEntry
from kaadi.db.models.wallets import Wallet
from kaadi.gateways.payment_provider import ProviderOutcome, ProviderResult
from kaadi.ledger.reconciliation import reconcile_ledger
from kaadi.payments.requery import REQUERY_MIN_AGE, list_unresolved_ids
from kaadi.payments.settlement import apply_provider_result
from tests.helpers.agents import post_sale
from tests.helpers.commands import run_command, run_with_reason
from tests.helpers.history import list_history_values
from tests.helpers.release_1_0_0 import DUMP, LOGINS, RELEASE, upgrade_dump
from tests.helpers.requests import (
    post_airtime,
    post_bank_transfer,
    post_deposit,
    post_redemption,
    post_wallet_transfer,
)
from tests.helpers.state import fetch_rows, get_account_balances, get_balance_kobo

CARDS, REFERENCES = RELEASE["cards"], RELEASE["references"]
CUSTOMER, RECIPIENT, AGENT = LOGINS["customer"], LOGINS["recipient"], LOGINS["agent"]
IDS_BY_REFERENCE = {
    transaction["reference"]: transaction["id"]
    for user in RELEASE["users"].values()
    for transaction in user["history"]
}
OPENING_BALANCES = {
    "wallet": 1_228_000,
    "card_liability": 500_000,
    "provider_pending": 570_000,
    "equity": -2_298_000,
}


@pytest.fixture(autouse=True)
def upgraded_database(time_machine):
    time_machine.move_to(datetime(2026, 12, 1, 12, tzinfo=UTC))
    with upgrade_dump(DUMP):
        yield
        assert reconcile_ledger() == []


def get_transaction_id(name):
    return IDS_BY_REFERENCE[REFERENCES[name]]


@pytest.mark.parametrize("name", ["customer", "recipient"])
def test_token_reads_the_same_wallet_and_history(client, name):
    expected, headers = RELEASE["users"][name], LOGINS[name].headers

    wallet = client.get("/wallet", headers=headers).json
    history = client.get("/transactions", headers=headers).json["items"]

    assert wallet.items() >= expected["wallet"].items()
    for transaction, expected_transaction in zip(history, expected["history"], strict=True):
        assert transaction.items() >= expected_transaction.items()


def test_only_the_sale_of_the_void_card_changes(client):
    _, *expected_sales = RELEASE["users"]["agent"]["history"]

    voided_sale, *sales = client.get("/transactions", headers=AGENT.headers).json["items"]

    assert voided_sale["status"] == "reversed"
    for sale, expected_sale in zip(sales, expected_sales, strict=True):
        assert sale.items() >= expected_sale.items()


def test_sale_of_the_void_card_leaves_the_total(client):
    home = client.get("/agent/home", headers=AGENT.headers).json

    assert home["salesToday"]["cardCount"] == 6


@pytest.mark.parametrize(("name", "expected_count"), [("agent", 2), ("super_agent", 1)])
def test_stock_holds_the_unsold_cards(client, name, expected_count):
    [item] = client.get("/stock", headers=LOGINS[name].headers).json["items"]

    assert item["cardCount"] == expected_count


@pytest.mark.parametrize(
    ("user", "search", "expected_types"),
    [
        (CUSTOMER, "ogunleye adebayo", ["transfer_wallet"]),
        (CUSTOMER, "6877 2589 1160 5178 3158", ["bill"]),
        (CUSTOMER, "₦200.00", ["airtime"]),
        (AGENT, "0057", ["card_sale"]),
        (AGENT, "used", ["card_sale"] * 5),
    ],
)
def test_stored_transactions_are_searchable(client, user, search, expected_types):
    assert list_history_values(client, user, "type", search=search) == expected_types


def test_opening_posting_holds_wallets_sold_cards_and_pending_payments():
    assert get_account_balances() == OPENING_BALANCES


def test_entries_keep_their_values_and_precede_new_ones(client):
    post_airtime(client, CUSTOMER, 5_000)

    entries = fetch_rows(
        select(LedgerEntry.direction, LedgerEntry.amount_kobo, LedgerEntry.balance_after_kobo)
        .join(Wallet)
        .where(Wallet.user_id == CUSTOMER.id)
        .order_by(LedgerEntry.sequence_number)
    )

    assert entries == [
        ("credit", 500_000, 500_000),
        ("credit", 500_000, 1_000_000),
        ("debit", 150_000, 850_000),
        ("debit", 101_000, 749_000),
        ("debit", 100_000, 649_000),
        ("debit", 150_000, 499_000),
        ("credit", 150_000, 649_000),
        ("debit", 51_000, 598_000),
        ("debit", 20_000, 578_000),
        ("debit", 5_000, 573_000),
    ]


@pytest.mark.parametrize(
    ("name", "post_request", "arguments"),
    [
        ("sale", post_sale, (AGENT, CARDS["sold"]["serial"])),
        ("funding", post_redemption, (CUSTOMER, CARDS["funded"]["card_pin"])),
        ("wallet_transfer", post_wallet_transfer, (CUSTOMER, RECIPIENT.phone, 150_000)),
        ("pending_transfer", post_bank_transfer, (CUSTOMER, 50_000)),
        ("pending_deposit", post_deposit, (CUSTOMER, CARDS["deposited"]["card_pin"])),
        ("pending_airtime", post_airtime, (CUSTOMER, 20_000)),
    ],
)
def test_replay_returns_the_stored_result(client, name, post_request, arguments):
    response = post_request(client, *arguments, reference=REFERENCES[name])

    assert response.json["id"] == get_transaction_id(name)
    assert get_account_balances() == OPENING_BALANCES


def test_sold_card_is_redeemed_with_the_stored_pin(client):
    post_redemption(client, CUSTOMER, CARDS["sold"]["card_pin"])

    assert get_balance_kobo(CUSTOMER) == 1_078_000


def test_allocated_card_is_sold_and_deposited(client):
    post_sale(client, AGENT, CARDS["allocated"]["serial"])

    deposit = post_deposit(client, CUSTOMER, CARDS["allocated"]["card_pin"]).json

    assert deposit["status"] == "successful"
    assert get_account_balances()["super_agent_debt"] == 500_000


def test_void_of_a_sold_card_reverses_its_sale_and_changes_no_debt(client):
    run_with_reason("cards", "void", CARDS["sold"]["serial"], "--allow-sold")

    sale = client.get(f"/transactions/{get_transaction_id('sale')}", headers=AGENT.headers).json
    assert sale["status"] == "reversed"
    assert get_account_balances() == {
        "wallet": 1_228_000,
        "provider_pending": 570_000,
        "equity": -1_798_000,
    }


def test_pending_payments_are_settled():
    for transaction_id in list_unresolved_ids(REQUERY_MIN_AGE):
        apply_provider_result(transaction_id, ProviderResult(ProviderOutcome.SUCCESSFUL))

    assert get_account_balances()["provider_float"] == -570_000


@pytest.mark.parametrize(
    ("name", "expected_balance_kobo"),
    [
        ("pending_transfer", 629_000),
        ("pending_deposit", 1_078_000),
        ("successful_transfer", 679_000),
    ],
)
def test_failed_payment_is_refunded_once(name, expected_balance_kobo):
    for _ in range(2):
        apply_provider_result(get_transaction_id(name), ProviderResult(ProviderOutcome.FAILED))

    assert get_balance_kobo(CUSTOMER) == expected_balance_kobo


def test_fee_of_an_earlier_success_is_not_taken_from_the_opening_float():
    success = ProviderResult(ProviderOutcome.SUCCESSFUL, fee_kobo=1_000)

    apply_provider_result(get_transaction_id("successful_transfer"), success)

    assert get_account_balances() == OPENING_BALANCES


def test_wallet_transfer_is_reversed():
    run_with_reason("transactions", "reverse", get_transaction_id("wallet_transfer"))

    assert (get_balance_kobo(CUSTOMER), get_balance_kobo(RECIPIENT)) == (728_000, 500_000)


def test_report_opens_with_the_opening_posting():
    result = run_command("ledger", "report", "--from", "2000-01-01", "--to", "2999-12-31")

    lines = [" ".join(line.split()) for line in result.stdout.splitlines()]
    assert "liability wallet ₦12,280.00 ₦0.00 ₦0.00 ₦0.00 ₦12,280.00" in lines


def test_report_before_the_upgrade_is_refused():
    result = run_command("ledger", "report", "--from", "2000-01-01", "--to", "2000-01-31")

    assert result.stderr.endswith("when the ledger opens\n")
