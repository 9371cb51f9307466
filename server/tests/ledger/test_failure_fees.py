"""A provider that keeps its fee when a payment fails. Each test deposits one ₦1,000 card."""

import csv
from dataclasses import replace

import pytest

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.gateways.payment_provider import PaymentKind, ProviderOutcome, ProviderResult
from kaadi.payments.settlement import apply_provider_result
from tests.helpers.commands import run_command
from tests.helpers.requests import post_deposit
from tests.helpers.state import get_account_balances

SUCCESS = ProviderResult(ProviderOutcome.SUCCESSFUL, fee_kobo=750)
FAILURE = ProviderResult(ProviderOutcome.FAILED, fee_kobo=750)
FAILURE_WITHOUT_FEE = ProviderResult(ProviderOutcome.FAILED)
REFUNDED = {"equity": -100_000, "wallet": 100_000}
FEE = {"provider_float": -750, "provider_fees": 750}
FEE_AND_LOSS = {"provider_float": -100_750, "provider_fees": 750, "adjustments": 100_000}


@pytest.fixture
def deposit_id(override_settings, client, payment_provider):
    override_settings(provider_keeps_fee_on_failure=True)
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.PENDING)
    return post_deposit(client, create_customer(), create_card(100_000).card_pin).json["id"]


@pytest.mark.parametrize(
    ("results", "expected_balances"),
    [
        pytest.param([FAILURE, FAILURE], FEE, id="failed"),
        pytest.param([FAILURE_WITHOUT_FEE], {}, id="refused without a fee"),
        pytest.param([FAILURE_WITHOUT_FEE, FAILURE], FEE, id="late fee"),
        pytest.param([SUCCESS, FAILURE_WITHOUT_FEE], FEE, id="reversed"),
        pytest.param([FAILURE, SUCCESS, SUCCESS], FEE_AND_LOSS, id="success after refund"),
        pytest.param([FAILURE, SUCCESS, FAILURE], FEE, id="reversed loss"),
        pytest.param([FAILURE_WITHOUT_FEE, SUCCESS, FAILURE], FEE, id="fee first in the loss"),
    ],
)
def test_fee_leaves_the_float_once(deposit_id, results, expected_balances):
    for result in results:
        apply_provider_result(deposit_id, result)

    assert get_account_balances() == REFUNDED | expected_balances


def test_export_has_the_posted_fee(deposit_id, tmp_path):
    apply_provider_result(deposit_id, FAILURE)
    apply_provider_result(deposit_id, replace(FAILURE, fee_kobo=999))
    path = tmp_path / "transactions.csv"

    run_command(
        "transactions", "export", "--from", "2000-01-01", "--to", "2999-12-31", "--output", path
    )

    rows = csv.DictReader(path.read_text("utf-8-sig").splitlines())
    assert [row["provider_fee_naira"] for row in rows] == ["7.50", "0.00"]
