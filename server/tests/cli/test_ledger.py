import pytest
from sqlalchemy import update

from dev.factories import create_customer
from kaadi.db.models.wallets import Wallet
from tests.helpers.commands import list_audit_records, run_command, run_with_reason
from tests.helpers.state import execute_statement, get_account_balances


def test_balanced_ledger_exits_with_code_0():
    create_customer(100_000)

    result = run_command("ledger", "reconcile")

    assert (result.exit_code, result.stdout) == (0, "The ledger balances.\n")


def test_discrepancy_is_listed_with_exit_code_1():
    create_customer(100_000)
    execute_statement(update(Wallet).values(balance_kobo=Wallet.balance_kobo * 2))

    result = run_command("ledger", "reconcile")

    assert result.exit_code == 1
    assert "has balance_kobo 200000, but its entries total 100000" in result.stdout


@pytest.mark.parametrize(
    ("command", "expected_balances"),
    [
        ("record-capital 500", {"operator_bank": 50_000, "equity": 50_000}),
        ("record-capital 500 --withdrawal", {"operator_bank": -50_000, "equity": -50_000}),
        ("record-capital 5 --account provider_float", {"provider_float": 500, "equity": 500}),
        ("fund-provider ₦1,000", {"provider_float": 100_000, "operator_bank": -100_000}),
        ("fund-provider 5 --withdrawal", {"provider_float": -500, "operator_bank": 500}),
        ("adjust provider_float --reduce 0.75", {"provider_float": -75, "adjustments": 75}),
        ("adjust operator_bank --increase 5", {"operator_bank": 500, "adjustments": -500}),
    ],
)
def test_cash_movement_is_posted(command, expected_balances):
    run_with_reason("ledger", *command.split())

    assert get_account_balances() == expected_balances


def test_cash_movement_is_audited():
    result = run_command("ledger", "fund-provider", "500", "--reason", "Transfer 0042")

    [record] = list_audit_records()
    assert result.stdout == "Increased provider_float by ₦500.00.\n"
    assert (record.command, record.parameters) == (
        "ledger fund-provider",
        {"account": "provider_float", "change_kobo": 50_000, "reason": "Transfer 0042"},
    )


@pytest.mark.parametrize(
    ("command", "expected_message"),
    [
        ("record-capital 0", "must be above 0"),
        ("adjust wallet --increase 5", "'wallet' is not one of"),
        ("adjust operator_bank", "exactly one of --increase and --reduce"),
        ("adjust operator_bank --increase 5 --reduce 1", "exactly one of --increase and --reduce"),
    ],
)
def test_invalid_cash_movement_is_refused(command, expected_message):
    result = run_with_reason("ledger", *command.split())

    assert expected_message in result.stderr
    assert get_account_balances() == {}
