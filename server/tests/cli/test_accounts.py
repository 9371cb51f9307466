import re
from datetime import timedelta
from uuid import UUID

import pytest

from dev.factories import create_customer, create_user
from dev.fakes.payment_provider import FakeMode
from kaadi.clock import get_current_time
from kaadi.db.models.cards import CardStatus
from kaadi.db.models.users import Role
from kaadi.gateways.payment_provider import PaymentKind, ProviderOutcome, ProviderResult
from kaadi.ledger.reconciliation import reconcile_ledger
from kaadi.payments.settlement import apply_provider_result
from tests.helpers.agents import add_cards
from tests.helpers.commands import list_audit_records, parse_fields, run_command, run_with_reason
from tests.helpers.requests import WRONG_PIN, post_airtime, post_bank_transfer, post_write
from tests.helpers.state import (
    freeze_wallet,
    get_user_row,
    list_alert_causes,
    list_ledger_entries,
    set_user_columns,
)

NEW_PHONE = "+2348030000002"


def show_account(phone):
    return parse_fields(run_command("accounts", "show", phone).stdout)


@pytest.fixture
def closed_payer(client, time_machine):
    """A customer who paid out the whole balance before the account closed, and the payout's ID."""
    customer = create_customer(100_000)
    payout = post_bank_transfer(client, customer, 99_000).json
    time_machine.move_to(get_current_time() + timedelta(days=3, minutes=1))
    assert run_with_reason("accounts", "close", customer.phone).exit_code == 0
    return customer, UUID(payout["id"])


def test_show_prints_name_and_balance():
    fields = show_account(create_customer(102_435, "Ọláolúwa Adébáyọ̀").phone)

    assert (fields["Name"], fields["Balance"]) == ("Ọláolúwa Adébáyọ̀", "₦1,024.35")


def test_show_prints_super_agent_and_stock_of_an_agent(group):
    add_cards(group, 4, CardStatus.ALLOCATED)

    fields = show_account(group.agent.phone)

    assert (fields["Super agent"], fields["Cards in stock"]) == (group.super_agent.phone, "4")


def test_show_lists_latest_transactions(client):
    customer = create_customer(100_000)
    airtime = post_airtime(client, customer, 10_000).json

    assert airtime["receiptNumber"] in run_command("accounts", "show", customer.phone).stdout


def test_freeze_freezes_the_wallet():
    customer = create_customer()

    run_with_reason("accounts", "freeze", customer.phone)

    assert show_account(customer.phone)["Wallet"] == "frozen"


@pytest.mark.parametrize(
    ("command", "arguments"), [("freeze", []), ("change-phone", [NEW_PHONE]), ("close", [])]
)
def test_command_revokes_the_session(client, command, arguments):
    customer = create_customer()

    run_with_reason("accounts", command, customer.phone, *arguments)

    assert client.get("/home", headers=customer.headers).status_code == 401


def test_unfreeze_clears_pin_failures(client):
    customer = create_customer(100_000)
    freeze_wallet(customer)
    locked_until = get_current_time() + timedelta(minutes=30)
    set_user_columns(customer, pin_fail_count=15, pin_locked_until=locked_until)

    run_with_reason("accounts", "unfreeze", customer.phone)

    response = post_airtime(client, customer, 10_000, transactionPin=WRONG_PIN)
    assert (response.json["code"], response.json["attemptsRemaining"]) == ("PIN_INVALID", 2)


def test_unfreeze_sends_a_live_update(emitted_events):
    customer = create_customer()
    freeze_wallet(customer)

    run_with_reason("accounts", "unfreeze", customer.phone)

    [wallet] = [event.payload for event in emitted_events if event.name == "wallet.updated"]
    assert wallet["status"] == "active"


def test_unfreeze_refuses_an_active_account():
    result = run_with_reason("accounts", "unfreeze", create_customer().phone)

    assert "is not frozen" in result.stderr


def test_new_phone_number_keeps_the_wallet():
    customer = create_customer(100_000)

    run_with_reason("accounts", "change-phone", customer.phone, "0803 000 0002")

    assert show_account(NEW_PHONE)["Balance"] == "₦1,000.00"


def test_phone_number_of_another_account_is_refused():
    customer = create_customer()

    result = run_with_reason("accounts", "change-phone", customer.phone, create_customer().phone)

    assert "Another account has the phone number" in result.stderr
    assert get_user_row(customer).phone == customer.phone


def test_closing_releases_the_phone_number():
    customer = create_customer()

    run_with_reason("accounts", "close", customer.phone)
    create_user(Role.CUSTOMER, "Bola Ade", phone=customer.phone)

    assert show_account(customer.phone)["Name"] == "Bola Ade"


def test_closing_keeps_the_ledger(closed_payer):
    _, payout_id = closed_payer

    assert list_ledger_entries(payout_id) == [("debit", 100_000)]
    assert reconcile_ledger() == []


def test_closed_agent_leaves_the_group(group):
    run_with_reason("accounts", "close", group.agent.phone)

    assert show_account(group.super_agent.phone)["Agents"] == "0"


def test_account_with_a_balance_stays_open():
    result = run_with_reason("accounts", "close", create_customer(1).phone)

    assert "has a balance of ₦0.01" in result.stderr


def test_agent_with_stock_stays_open(group):
    add_cards(group, 1, CardStatus.ALLOCATED)

    assert "1 unsold card(s)" in run_with_reason("accounts", "close", group.agent.phone).stderr


def test_account_with_a_pending_payment_stays_open(client, payment_provider):
    customer = create_customer(100_000)
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.PENDING)
    post_bank_transfer(client, customer, 99_000)

    assert "1 unresolved payment(s)" in run_with_reason("accounts", "close", customer.phone).stderr


def test_account_with_a_recent_payout_stays_open(client):
    customer = create_customer(100_000)
    post_bank_transfer(client, customer, 99_000)

    assert "can still reverse" in run_with_reason("accounts", "close", customer.phone).stderr


def test_refund_to_a_closed_account_alerts_the_operator(closed_payer):
    _, payout_id = closed_payer

    apply_provider_result(payout_id, ProviderResult(ProviderOutcome.FAILED))

    assert list_alert_causes() == [f"refund_to_closed_account:{payout_id}"]


def test_reopened_account_has_its_late_refund(closed_payer):
    customer, payout_id = closed_payer
    apply_provider_result(payout_id, ProviderResult(ProviderOutcome.FAILED))

    run_with_reason("accounts", "reopen", customer.id, NEW_PHONE)

    assert show_account(NEW_PHONE)["Balance"] == "₦1,000.00"


def test_open_account_cannot_be_reopened():
    result = run_with_reason("accounts", "reopen", create_customer().id, NEW_PHONE)

    assert "No closed account" in result.stderr


def test_reset_code_replaces_the_pin(client):
    customer = create_customer(100_000)
    result = run_command("accounts", "issue-reset-code", customer.phone)
    reset_code = re.match(r"Reset code: (\d{6})\n", result.stdout)[1]

    post_write(client, customer, "/me/pin-reset", resetCode=reset_code, newPin="7391")

    assert post_airtime(client, customer, 10_000, transactionPin="7391").status_code == 200


def test_reset_code_is_not_audited():
    customer = create_customer()

    run_command("accounts", "issue-reset-code", customer.phone)

    assert list_audit_records()[0].parameters == {"phone": customer.phone}
