from sqlalchemy import update

from dev.factories import create_customer
from kaadi.db.models.wallets import Wallet
from tests.helpers.commands import run_command
from tests.helpers.state import execute_statement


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
