"""The balances after each step of a payment. Each test starts with one sold ₦1,000 card."""

import pytest

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.gateways.payment_provider import PaymentKind, ProviderOutcome, ProviderResult
from kaadi.payments.settlement import apply_provider_result
from tests.helpers.agents import create_group, sell_new_cards
from tests.helpers.commands import run_with_reason
from tests.helpers.requests import post_bank_transfer, post_bill, post_deposit
from tests.helpers.state import get_account_balances, get_transaction

EQUITY = {"equity": -100_000}
SUCCESS = ProviderResult(ProviderOutcome.SUCCESSFUL, fee_kobo=750)
SUCCESS_WITHOUT_FEE = ProviderResult(ProviderOutcome.SUCCESSFUL)
FAILURE = ProviderResult(ProviderOutcome.FAILED, fee_kobo=999)
DELIVERED = {"provider_float": -100_750, "provider_fees": 750}
REFUNDED = {"wallet": 100_000}
LOSS = DELIVERED | REFUNDED | {"adjustments": 100_000}


@pytest.fixture(autouse=True)
def pending_provider(payment_provider):
    for kind in PaymentKind:
        payment_provider.set_mode(kind, FakeMode.PENDING)


def apply_results(payment, results):
    for result in results:
        apply_provider_result(payment["id"], result)


@pytest.mark.parametrize(
    ("results", "expected_balances"),
    [
        pytest.param([], {"provider_pending": 100_000}, id="pending"),
        pytest.param([SUCCESS, SUCCESS], DELIVERED, id="successful"),
        pytest.param([FAILURE, FAILURE], REFUNDED, id="failed"),
        pytest.param([SUCCESS, FAILURE], REFUNDED, id="failure after success"),
        pytest.param([FAILURE, SUCCESS, SUCCESS], LOSS, id="success after refund"),
        pytest.param([FAILURE, SUCCESS, FAILURE, FAILURE], REFUNDED, id="reversed loss"),
        pytest.param([FAILURE, SUCCESS, FAILURE, SUCCESS], REFUNDED, id="loss is posted once"),
        pytest.param([SUCCESS_WITHOUT_FEE, SUCCESS, SUCCESS], DELIVERED, id="late fee"),
        pytest.param([SUCCESS_WITHOUT_FEE, SUCCESS, FAILURE], REFUNDED, id="reversed late fee"),
        pytest.param([SUCCESS_WITHOUT_FEE, FAILURE], REFUNDED, id="fee only in the reversal"),
        pytest.param(
            [ProviderResult(ProviderOutcome.FAILED), SUCCESS_WITHOUT_FEE, SUCCESS],
            LOSS,
            id="late fee of a loss",
        ),
        pytest.param(
            [SUCCESS, ProviderResult(ProviderOutcome.PENDING, fee_kobo=0)],
            DELIVERED,
            id="stale response after success",
        ),
    ],
)
def test_deposit(client, results, expected_balances):
    deposit = post_deposit(client, create_customer(), create_card(100_000).card_pin).json

    apply_results(deposit, results)

    assert get_account_balances() == EQUITY | expected_balances


@pytest.mark.parametrize(
    ("results", "expected_balances"),
    [
        pytest.param([], {"provider_pending": 99_000, "fee_income": 1_000}, id="pending"),
        pytest.param(
            [SUCCESS],
            {"provider_float": -99_750, "fee_income": 1_000, "provider_fees": 750},
            id="successful",
        ),
        pytest.param([FAILURE], {"wallet": 100_000}, id="failed"),
        pytest.param([SUCCESS, FAILURE], {"wallet": 100_000}, id="failure after success"),
    ],
)
def test_bank_transfer(client, results, expected_balances):
    transfer = post_bank_transfer(client, create_customer(100_000), 99_000).json

    apply_results(transfer, results)

    assert get_account_balances() == EQUITY | expected_balances


def test_details_of_an_earlier_response_are_kept_and_posted(client):
    bill = post_bill(client, create_customer(100_000), 100_000).json
    pending = ProviderResult(
        ProviderOutcome.PENDING, fee_kobo=750, commission_kobo=2_000, session_id="0904", units="5.0"
    )

    apply_results(bill, [pending, ProviderResult(ProviderOutcome.SUCCESSFUL)])

    stored = get_transaction(bill["id"])
    assert (stored.session_id, stored.units) == ("0904", "5.0")
    assert get_account_balances() == EQUITY | {
        "provider_float": -98_750,
        "provider_commission": 2_000,
        "provider_fees": 750,
    }


def test_fee_and_commission_can_arrive_separately_after_the_success(client):
    bill = post_bill(client, create_customer(100_000), 100_000).json
    commission = ProviderResult(ProviderOutcome.SUCCESSFUL, commission_kobo=2_000)

    apply_results(bill, [SUCCESS_WITHOUT_FEE, SUCCESS, commission])

    stored = get_transaction(bill["id"])
    assert (stored.provider_fee_kobo, stored.provider_commission_kobo) == (750, 2_000)
    assert get_account_balances()["provider_float"] == -98_750


def test_operator_supplies_the_charges_that_the_provider_does_not_report(client, time_machine):
    time_machine.move_to("2027-01-08T09:00:00Z")
    bill = post_bill(client, create_customer(100_000), 100_000).json
    time_machine.shift(3_600)
    options = ["--confirmed-by-provider", "--provider-fee", "7.50", "--commission", "20"]

    run_with_reason("transactions", "resolve", bill["id"], "successful", *options)

    assert get_account_balances()["provider_float"] == -98_750


def test_providers_charges_are_not_sent_to_the_payer(client):
    transfer = post_bank_transfer(client, create_customer(100_000), 99_000).json

    assert [name for name in transfer if name.startswith("provider")] == []


def test_sale_is_owed_by_the_agent_and_the_super_agent(client):
    sell_new_cards(client, create_group(), 1, value_kobo=100_000)

    assert get_account_balances() == {
        "super_agent_debt": 100_000,
        "card_liability": 100_000,
        "agent_debt": 100_000,
        "agent_debt_contra": -100_000,
    }


def test_void_mirrors_the_sale(client):
    sell_new_cards(client, create_group(), 1, value_kobo=100_000)

    run_with_reason("cards", "void", "270100000008", "--allow-sold")

    assert get_account_balances() == {}


def test_void_of_a_card_without_a_sale_restores_equity():
    run_with_reason("cards", "void", create_card(100_000).serial, "--allow-sold")

    assert get_account_balances() == {}
