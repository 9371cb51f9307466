"""A worked month. The fake provider charges ₦10 per payout and pays 2% of each purchase."""

from datetime import datetime

import pytest

from dev.factories import create_cards, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.clock import LAGOS
from kaadi.db.models.cards import CardStatus
from kaadi.gateways.payment_provider import PaymentKind
from kaadi.ledger.reconciliation import reconcile_ledger
from tests.helpers.agents import create_group, post_sale
from tests.helpers.commands import run_command, run_with_reason
from tests.helpers.requests import (
    post_airtime,
    post_bank_transfer,
    post_deposit,
    post_redemption,
    post_wallet_transfer,
    post_with_pin,
)

JANUARY = ("--from", "2027-01-01", "--to", "2027-01-31")


@pytest.fixture
def worked_month(client, payment_provider, time_machine):
    time_machine.move_to(datetime(2026, 12, 31, 23, 59, 59, tzinfo=LAGOS).timestamp(), tick=False)
    run_with_reason("ledger", "record-capital", "100,000")

    time_machine.shift(1)
    run_with_reason("ledger", "fund-provider", "60,000")

    time_machine.move_to(datetime(2027, 1, 31, 23, 59, 59, tzinfo=LAGOS).timestamp(), tick=False)
    super_agent, agent = create_group()
    customer, recipient = create_customer(), create_customer()
    cards = create_cards(200_000, 6, CardStatus.ALLOCATED, super_agent.id, agent.id)
    for card in cards:
        post_sale(client, agent, card.serial)
    run_with_reason("cards", "void", cards[5].serial, "--allow-sold")
    remittance = {"agentId": str(agent.id), "amountKobo": 900_000}
    post_with_pin(client, super_agent, "/superagent/remittances", remittance)
    run_with_reason("debts", "record-payment", super_agent.phone, "7,000")

    post_redemption(client, customer, cards[0].card_pin)
    post_redemption(client, customer, cards[1].card_pin)
    post_deposit(client, customer, cards[2].card_pin)
    post_wallet_transfer(client, customer, recipient.phone, 30_000)
    post_bank_transfer(client, customer, 100_000)
    post_airtime(client, customer, 150_000)
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)
    post_deposit(client, customer, cards[3].card_pin)
    post_bank_transfer(client, customer, 20_000)
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.PENDING)
    post_bank_transfer(client, customer, 40_000)
    run_with_reason("wallets", "adjust", recipient.phone, "--increase", "5")
    run_with_reason("ledger", "adjust", "operator_bank", "--reduce", "2.50")

    time_machine.shift(1)
    run_with_reason("ledger", "record-capital", "1,000", "--withdrawal")


@pytest.mark.usefixtures("worked_month")
def test_worked_month_as_csv(tmp_path):
    output_path = tmp_path / "report.csv"

    run_command("ledger", "report", *JANUARY, "--output", output_path)

    assert output_path.read_text("utf-8-sig").replace('"', "").splitlines() == [
        "section,item,opening_naira,debits_naira,credits_naira,change_naira,closing_naira",
        "asset,provider_float,0.00,60000.00,4490.00,55510.00,55510.00",
        "asset,operator_bank,100000.00,7000.00,60002.50,-53002.50,46997.50",
        "asset,super_agent_debt,0.00,12000.00,9000.00,3000.00,3000.00",
        "liability,wallet,0.00,3430.00,6515.00,3085.00,3085.00",
        "liability,card_liability,0.00,10000.00,12000.00,2000.00,2000.00",
        "liability,provider_pending,0.00,6700.00,7100.00,400.00,400.00",
        "income,fee_income,0.00,10.00,30.00,20.00,20.00",
        "income,provider_commission,0.00,0.00,30.00,30.00,30.00",
        "expense,provider_fees,0.00,20.00,0.00,20.00,20.00",
        "expense,adjustments,0.00,7.50,0.00,7.50,7.50",
        "equity,equity,100000.00,0.00,0.00,0.00,100000.00",
        "memorandum,agent_debt,0.00,12000.00,11000.00,1000.00,1000.00",
        "memorandum,agent_debt_contra,0.00,11000.00,12000.00,-1000.00,-1000.00",
        "result,total_income,0.00,10.00,60.00,50.00,50.00",
        "result,income_after_provider_fees,0.00,30.00,60.00,30.00,30.00",
        "result,net_income,0.00,37.50,60.00,22.50,22.50",
        "coverage,total_assets,100000.00,79000.00,73492.50,5507.50,105507.50",
        "coverage,total_liabilities,0.00,20130.00,25615.00,5485.00,5485.00",
        "coverage,surplus,100000.00,99130.00,99107.50,22.50,100022.50",
    ]
    assert reconcile_ledger() == []


@pytest.mark.usefixtures("worked_month")
def test_next_month_opens_with_the_closing_balances():
    result = run_command("ledger", "report", "--from", "2027-02-01", "--to", "2027-02-28")

    lines = [" ".join(line.split()) for line in result.stdout.splitlines()]
    assert lines[0] == "Section Item Opening Debits Credits Change Closing"
    assert lines[2] == "asset operator_bank ₦46,997.50 ₦0.00 ₦1,000.00 -₦1,000.00 ₦45,997.50"
    assert lines[-1] == (
        "The provider float, bank and debts cover the wallets, unredeemed cards and pending "
        "payments: the surplus is ₦99,022.50."
    )


def test_report_states_a_shortfall():
    create_customer(balance_kobo=100_000)

    result = run_command("ledger", "report", "--from", "0001-01-01", "--to", "9999-12-31")

    assert result.stdout.endswith(
        "do not cover the wallets, unredeemed cards and pending payments: "
        "the shortfall is ₦1,000.00.\n"
    )
