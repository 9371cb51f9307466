import csv
from datetime import datetime, timedelta

import pytest

from dev.factories import create_card, create_customer
from kaadi.clock import LAGOS
from kaadi.gateways.payment_provider import ProviderOutcome, ProviderResult
from kaadi.payments.settlement import apply_provider_result
from tests.helpers.commands import run_command
from tests.helpers.requests import post_airtime, post_bank_transfer, post_deposit


@pytest.fixture
def customer(time_machine):
    """A customer who was funded in the last second before the exported day."""
    time_machine.move_to(datetime(2027, 1, 7, 23, 59, 59, tzinfo=LAGOS).timestamp(), tick=False)
    customer = create_customer(balance_kobo=500_000)
    time_machine.shift(1)
    return customer


@pytest.fixture
def export_rows(tmp_path, monkeypatch):
    """A function that exports 8 January 2027 and returns the rows."""
    monkeypatch.chdir(tmp_path)

    def run_export():
        run_command("transactions", "export", "--from", "2027-01-08", "--to", "2027-01-08")
        text = (tmp_path / "transactions-2027-01-08-2027-01-08.csv").read_text("utf-8-sig")
        return list(csv.DictReader(text.splitlines()))

    return run_export


def test_row_has_the_amounts_and_the_providers_charges(client, customer, export_rows):
    post_bank_transfer(client, customer, 102_435)
    post_airtime(client, customer, 50_000)

    assert [" ".join(list(row.values())[3:11]) for row in export_rows()] == [
        "transfer_bank successful debit 1024.35 10.00 10.00 0.00 Amaka Obi",
        "airtime successful debit 500.00 0.00 0.00 10.00 Amaka Obi",
    ]


def test_range_includes_whole_lagos_days(client, customer, export_rows, time_machine):
    post_airtime(client, customer, 5_000)
    time_machine.shift(timedelta(days=1, seconds=-1))
    post_airtime(client, customer, 5_000)
    time_machine.shift(1)
    post_airtime(client, customer, 5_000)

    assert [row["created_at"] for row in export_rows()] == [
        "2027-01-08 00:00:00",
        "2027-01-08 23:59:59",
    ]


def test_reversed_payout_has_no_provider_fee(client, customer, export_rows):
    transfer = post_bank_transfer(client, customer, 50_000).json
    apply_provider_result(transfer["id"], ProviderResult(ProviderOutcome.FAILED))

    [row] = export_rows()

    assert (row["status"], row["provider_fee_naira"]) == ("reversed", "0.00")


def test_payout_that_was_paid_and_refunded_has_its_provider_fee(client, customer, export_rows):
    transfer = post_bank_transfer(client, customer, 50_000).json
    apply_provider_result(transfer["id"], ProviderResult(ProviderOutcome.FAILED))
    apply_provider_result(transfer["id"], ProviderResult(ProviderOutcome.SUCCESSFUL))

    [row] = export_rows()

    assert (row["status"], row["provider_fee_naira"]) == ("reversed", "10.00")


def test_refund_of_a_deposit_is_linked_to_it(client, customer, export_rows):
    deposit = post_deposit(client, customer, create_card().card_pin).json
    apply_provider_result(deposit["id"], ProviderResult(ProviderOutcome.FAILED))

    _, refund = export_rows()

    assert (refund["type"], refund["linked_transaction_id"]) == ("card_fund", deposit["id"])


@pytest.mark.parametrize(
    ("narration", "expected"),
    [("=1+1", "'=1+1"), ("0012", "'0012"), ('Ọ̀ṣun, "rent"', 'Ọ̀ṣun, "rent"')],
)
def test_narration_stays_text(client, customer, export_rows, narration, expected):
    post_bank_transfer(client, customer, 50_000, narration=narration)

    assert [row["narration"] for row in export_rows()] == [expected]
