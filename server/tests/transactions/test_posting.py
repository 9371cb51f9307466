from dev.factories import create_customer
from tests.helpers.requests import post_wallet_transfer
from tests.helpers.state import list_transactions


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
