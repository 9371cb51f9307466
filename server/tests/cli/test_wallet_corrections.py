"""`wallets adjust` and `transactions reverse`."""

import pytest
from sqlalchemy import select

from dev.factories import create_customer
from kaadi.clock import get_lagos_today
from kaadi.db.models.alerts import OperatorAlert
from kaadi.ledger.reconciliation import reconcile_ledger
from tests.helpers.commands import list_audit_records, run_with_reason
from tests.helpers.requests import post_airtime, post_wallet_transfer
from tests.helpers.state import (
    fetch_rows,
    freeze_wallet,
    get_account_balances,
    get_balance_kobo,
    list_transactions,
)


@pytest.fixture
def customer(monkeypatch):
    monkeypatch.setenv("OPERATOR_NAME", "bisi")
    return create_customer(balance_kobo=100_000)


@pytest.fixture
def recipient():
    return create_customer(full_name="Tunde Adeyemi")


@pytest.fixture
def transfer(client, customer, recipient):
    return post_wallet_transfer(client, customer, recipient.phone, 30_000).json


def run_adjust(user, *options):
    return run_with_reason("wallets", "adjust", user.phone, *options)


def run_reverse(transaction):
    return run_with_reason("transactions", "reverse", transaction["receiptNumber"])


def get_latest_transaction(client, user):
    return client.get("/transactions", headers=user.headers).json["items"][0]


def list_alert_messages():
    return [alert.message for alert in fetch_rows(select(OperatorAlert))]


@pytest.mark.parametrize(
    ("option", "expected_direction", "expected_balance_kobo"),
    [("--increase", "credit", 125_050), ("--reduce", "debit", 74_950)],
)
def test_adjustment_is_shown_in_the_history(
    client, customer, option, expected_direction, expected_balance_kobo
):
    run_adjust(customer, option, "250.50")

    expected_fields = {
        "type": "adjustment",
        "status": "successful",
        "direction": expected_direction,
        "amountKobo": 25_050,
        "balanceAfterKobo": expected_balance_kobo,
        "narration": "Requested by support",
    }
    assert get_latest_transaction(client, customer).items() >= expected_fields.items()
    assert reconcile_ledger() == []


def test_credit_is_an_expense():
    run_adjust(create_customer(), "--increase", "250")

    assert get_account_balances() == {"wallet": 25_000, "adjustments": 25_000}


def test_adjustment_is_outside_statistics_and_limits(client, customer):
    run_adjust(customer, "--reduce", "1,000")

    dates = dict.fromkeys(["startDate", "endDate"], get_lagos_today())
    statistics = client.get("/stats", query_string=dates, headers=customer.headers).json
    wallet = client.get("/wallet", headers=customer.headers).json
    assert [total["type"] for total in statistics["byType"]] == ["card_fund"]
    assert (wallet["balanceKobo"], wallet["remainingDailyLimitKobo"]) == (0, 50_000_000)


def test_adjustment_below_zero_is_refused(customer):
    result = run_adjust(customer, "--reduce", "1,000.01")

    assert "is ₦1,000.00, so subtracting ₦1,000.01 would make it negative" in result.stderr
    assert (get_balance_kobo(customer), list_audit_records()) == (100_000, [])


def test_adjustment_is_audited(customer):
    run_adjust(customer, "--reduce", "250")

    [record] = list_audit_records()
    assert (record.command, record.user_id) == ("wallets adjust", customer.id)
    assert record.parameters["change_kobo"] == -25_000


def test_only_a_credit_alerts_the_operator(customer):
    run_adjust(customer, "--reduce", "100")
    run_adjust(customer, "--increase", "250")

    assert list_alert_messages() == [
        f"bisi ran 'wallets adjust', which credited ₦250.00 to Amaka Obi ({customer.phone}). "
        "Reason: Requested by support"
    ]


def test_reversal_is_shown_to_both_parties(client, customer, recipient, transfer):
    run_reverse(transfer)

    sides = [get_latest_transaction(client, user) for user in (customer, recipient)]
    assert [(side["status"], side["balanceAfterKobo"]) for side in sides] == [
        ("reversed", 100_000),
        ("reversed", 0),
    ]
    assert reconcile_ledger() == []


def test_reversal_sends_both_wallets(customer, recipient, transfer, emitted_events):
    emitted_events.clear()

    run_reverse(transfer)

    assert [
        (event.room, event.payload["balanceKobo"], event.payload["remainingDailyLimitKobo"])
        for event in emitted_events
        if event.name == "wallet.updated"
    ] == [(str(customer.auth_id), 100_000, 50_000_000), (str(recipient.auth_id), 0, 50_000_000)]


@pytest.mark.usefixtures("transfer")
def test_receipt_of_a_frozen_recipient_identifies_the_transfer(client, customer, recipient):
    freeze_wallet(recipient)

    run_reverse(get_latest_transaction(client, recipient))

    assert (get_balance_kobo(customer), get_balance_kobo(recipient)) == (100_000, 0)


def test_reversal_is_audited_for_both_parties(customer, recipient, transfer):
    run_reverse(transfer)

    assert [record.user_id for record in list_audit_records()] == [customer.id, recipient.id]


def test_reversal_alerts_the_operator(transfer):
    run_reverse(transfer)

    [message] = list_alert_messages()
    assert "ran 'transactions reverse', which credited ₦300.00 to Amaka Obi" in message


def test_second_reversal_is_refused(client, customer, recipient, transfer):
    post_wallet_transfer(client, customer, recipient.phone, 50_000)
    run_reverse(transfer)

    result = run_reverse(transfer)

    assert result.stderr == "Error: The transfer is already reversed\n"
    assert get_balance_kobo(recipient) == 50_000


def test_reversal_of_spent_money_is_refused(client, customer, recipient, transfer):
    post_airtime(client, recipient, 5_000)

    result = run_reverse(transfer)

    assert "is ₦250.00, so subtracting ₦300.00 would make it negative" in result.stderr
    assert list_transactions(customer)[-1].status == "successful"


def test_reversal_to_a_closed_account_is_refused(client, customer, recipient):
    transfer = post_wallet_transfer(client, customer, recipient.phone, 100_000).json
    run_with_reason("accounts", "close", customer.phone)

    assert "is closed; reopen it first" in run_reverse(transfer).stderr


def test_reversal_of_another_type_is_refused(client, customer):
    result = run_reverse(post_airtime(client, customer, 5_000).json)

    assert result.stderr == "Error: Only a wallet transfer can be reversed, got the type airtime\n"
