import pytest
from sqlalchemy import delete, insert, select, text, update
from sqlalchemy.exc import IntegrityError

from dev.factories import create_customer
from kaadi.db.models.transactions import Transaction, TransactionStatus
from kaadi.db.models.wallets import LedgerEntry, Wallet
from kaadi.wallets.reconciliation import reconcile_ledger
from tests.helpers.requests import post_bank_transfer
from tests.helpers.state import execute_statement, fetch_rows


@pytest.fixture(autouse=True)
def customer():
    return create_customer(balance_kobo=100_000)


def test_database_rejects_negative_balance():
    with pytest.raises(IntegrityError, match="balance_not_negative"):
        execute_statement(update(Wallet).values(balance_kobo=-1))


@pytest.mark.parametrize(
    "statement",
    [
        update(LedgerEntry).values(amount_kobo=1),
        delete(LedgerEntry),
        text("TRUNCATE ledger_entries"),
    ],
    ids=["update", "delete", "truncate"],
)
def test_database_rejects_changes_to_ledger(statement):
    with pytest.raises(IntegrityError, match="append-only"):
        execute_statement(statement)


def test_database_rejects_second_entry_in_same_direction():
    entry = fetch_rows(select(LedgerEntry))[0]._asdict()
    del entry["id"]

    with pytest.raises(IntegrityError, match="uq_ledger_entries_transaction_id_direction"):
        execute_statement(insert(LedgerEntry).values(entry))


def test_reconciliation_reports_balance_that_differs_from_entries(customer):
    execute_statement(
        update(Wallet).where(Wallet.user_id == customer.id).values(balance_kobo=99_999)
    )

    assert "has balance_kobo 99999, but its entries total 100000" in reconcile_ledger()[0]


def test_reconciliation_reports_reversal_without_refund(client, customer):
    transfer = post_bank_transfer(client, customer, 50_000).json
    execute_statement(
        update(Transaction)
        .where(Transaction.id == transfer["id"])
        .values(status=TransactionStatus.REVERSED)
    )

    assert reconcile_ledger() == [
        "Redeemed cards total 100000 kobo, but balances total 49000 kobo "
        "and external payments with fees total 0 kobo"
    ]
