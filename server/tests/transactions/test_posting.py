import pytest

from dev.factories import create_customer
from kaadi.accounts.locking import lock_account
from kaadi.db.models.transactions import TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.runtime import begin_transaction
from kaadi.transactions.counterparties import CardCounterparty
from kaadi.transactions.posting import NewTransaction, post_transactions
from tests.helpers.requests import post_wallet_transfer
from tests.helpers.state import list_transactions
from tests.helpers.statements import record_statements


def build_credit():
    return NewTransaction(
        type=TransactionType.CARD_FUND,
        direction=Direction.CREDIT,
        amount_kobo=50_000,
        counterparty=CardCounterparty(serial="270100044191"),
    )


def test_wallet_transfer_runs_five_statements(client):
    sender, recipient = create_customer(balance_kobo=100_000), create_customer()

    with record_statements() as statements:
        post_wallet_transfer(client, sender, recipient.phone, 30_000)

    assert len(statements) == 5


def test_each_side_of_a_transfer_stores_its_own_balance(client):
    sender, recipient = create_customer(balance_kobo=100_000), create_customer()

    debit = post_wallet_transfer(client, sender, recipient.phone, 30_000).json

    (credit,) = list_transactions(recipient)
    assert (debit["balanceAfterKobo"], credit.balance_after_kobo) == (70_000, 30_000)


def test_json_syntax_in_a_narration_is_stored_as_text(client):
    sender, recipient = create_customer(balance_kobo=100_000), create_customer()
    narration = '", "amount_kobo": 1} \\u0000 null Ọ̀ṣun 🎉'

    post_wallet_transfer(client, sender, recipient.phone, 30_000, narration=narration)

    assert list_transactions(recipient)[0].narration == narration


def test_two_transactions_of_one_account_are_rejected():
    customer = create_customer()

    with begin_transaction() as connection:
        account = lock_account(connection, customer.id)
        with pytest.raises(ValueError, match="distinct accounts"):
            post_transactions(connection, [(account, build_credit()), (account, build_credit())])
