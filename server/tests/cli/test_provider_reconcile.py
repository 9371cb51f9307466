from datetime import UTC, datetime
from uuid import UUID

import pytest
from sqlalchemy import delete, update

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from dev.fakes.tables import provider_payouts
from kaadi.gateways.payment_provider import PaymentKind, PayoutOrder
from kaadi.payments.requery import requery_transaction
from tests.helpers.commands import run_command
from tests.helpers.requests import post_deposit
from tests.helpers.state import execute_statement


@pytest.fixture(autouse=True)
def set_time_to_just_before_lagos_midnight(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 22, 59, tzinfo=UTC), tick=False)


def deposit_card(client):
    return post_deposit(client, create_customer(), create_card(100_000).card_pin).json


def run_reconcile(start_date="2027-01-01", end_date="2027-01-31"):
    return run_command("provider", "reconcile", "--from", start_date, "--to", end_date)


def test_matching_payout_passes(client):
    deposit_card(client)

    result = run_reconcile()

    assert (result.exit_code, result.stdout.splitlines()[0]) == (0, "1 of 1 payout(s) match.")


@pytest.mark.parametrize(
    ("statement", "expected_mismatch"),
    [
        (delete(provider_payouts), "not at the provider"),
        (update(provider_payouts).values(amount_kobo=99_999), "amount differs"),
        (update(provider_payouts).values(outcome="failed"), "status differs"),
    ],
)
def test_contradicted_payout_is_listed(client, statement, expected_mismatch):
    deposit = deposit_card(client)
    execute_statement(statement)

    result = run_reconcile()

    [line] = [line for line in result.stdout.splitlines() if deposit["receiptNumber"] in line]
    assert line.startswith(expected_mismatch)
    assert result.exit_code == 1


def test_payout_that_the_database_lacks_is_listed(payment_provider):
    payment_provider.payout(PayoutOrder(UUID(int=1), 100_000, "058", "0123456785", "ADA", "Rent"))

    assert "not in the database  00000000000000000000000000000001" in run_reconcile().stdout


def test_refunded_payout_that_the_provider_never_recorded_matches(client, payment_provider):
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)
    deposit_card(client)
    execute_statement(delete(provider_payouts))

    assert run_reconcile().stdout.startswith("1 of 1 payout(s) match.")


def test_payout_that_was_paid_and_refunded_is_listed(client, payment_provider):
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)
    deposit = deposit_card(client)
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.SUCCESSFUL)
    requery_transaction(UUID(deposit["id"]))

    assert "paid and refunded" in run_reconcile().stdout


def test_payout_recorded_by_the_provider_after_midnight_matches_once(client, time_machine):
    deposit_card(client)
    after_midnight = datetime(2027, 1, 8, 23, 1, tzinfo=UTC)
    execute_statement(update(provider_payouts).values(created_at=after_midnight))
    time_machine.move_to(after_midnight)

    assert run_reconcile().stdout.startswith("1 of 1 payout(s) match.")


def test_float_is_compared_with_the_provider_balance(client, payment_provider):
    deposit_card(client)
    payment_provider.balance_kobo = 500_000

    assert "Provider minus ledger:      ₦6,010.00" in run_reconcile().stdout


@pytest.mark.parametrize("start_date", ["2027-01-20", "2007-01-01"])
def test_future_or_oversized_range_is_refused(start_date):
    assert "must cover 1 to 366 days" in run_reconcile(start_date).stderr


def test_provider_outage_is_one_line(payment_provider):
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.TIMEOUT)

    assert run_reconcile().stderr == "Error: The fake provider timed out\n"
