from datetime import UTC, datetime
from io import BytesIO

import pytest
from fontpkg.pil import truetype
from PIL import Image

from dev.factories import create_customer
from kaadi.transactions.history import read_own_transaction
from kaadi.transactions.receipt_content import build_receipt
from kaadi.transactions.receipt_image import wrap_value
from tests.helpers.agents import create_group, sell_new_cards
from tests.helpers.history import add_transaction, list_history_ids
from tests.helpers.requests import post_bank_transfer, post_bill, post_data


def get_receipt_image(client, user, transaction_id):
    return client.get(f"/transactions/{transaction_id}/receipt", headers=user.headers)


def read_receipt(user, transaction_id):
    return build_receipt(read_own_transaction(user.id, transaction_id), "Ọláolúwa Adébáyọ̀")


def test_owner_gets_a_small_png(client):
    customer = create_customer(full_name="Sa'adatu Ɗanjuma")

    response = get_receipt_image(client, customer, add_transaction(customer))

    assert Image.open(BytesIO(response.data)).get_format_mimetype() == response.mimetype
    assert len(response.data) < 40_000


def test_another_customer_gets_no_image(client):
    transaction_id = add_transaction(create_customer())

    assert get_receipt_image(client, create_customer(), transaction_id).status_code == 404


def test_image_of_a_sale_is_for_the_agent_only(client):
    group = create_group()
    sell_new_cards(client, group, 1)
    (sale_id,) = list_history_ids(client, group.agent)

    assert get_receipt_image(client, group.agent, sale_id).status_code == 200
    assert get_receipt_image(client, group.super_agent, sale_id).status_code == 404


def test_bank_transfer_shows_both_parties_and_no_balance(client, time_machine):
    time_machine.move_to(datetime(2027, 1, 7, 18, 5, tzinfo=UTC))
    customer = create_customer(balance_kobo=900_000)
    transfer = post_bank_transfer(client, customer, 102_405, narration="<b>rent</b>").json

    receipt = read_receipt(customer, transfer["id"])

    assert (receipt.title, receipt.amount) == ("Bank transfer", "₦1,024.05")
    assert receipt.values_by_label == {
        "From": "Ọláolúwa Adébáyọ̀",
        "To": "CHINEDU ETIM",
        "Bank": "GTBank",
        "Account": "0123456789",
        "Narration": "<b>rent</b>",
        "Fee": "₦10.00",
        "Date": "7 Jan 2027, 19:05",
        "Receipt no.": transfer["receiptNumber"],
    }


def test_received_transfer_names_the_owner_as_the_recipient():
    customer = create_customer()

    values = read_receipt(customer, add_transaction(customer, direction="credit")).values_by_label

    assert (values["From"], values["To"]) == ("Ngozi Umeh", "Ọláolúwa Adébáyọ̀")


def test_data_purchase_shows_the_number_and_network(client):
    customer = create_customer(balance_kobo=900_000)

    values = read_receipt(customer, post_data(client, customer).json["id"]).values_by_label

    assert (values["Phone"], values["Network"]) == ("0803 000 0001", "MTN")


def test_electricity_purchase_shows_the_token(client):
    customer = create_customer(balance_kobo=900_000)
    bill = post_bill(client, customer, 300_000).json

    values = read_receipt(customer, bill["id"]).values_by_label

    assert values["Token"].replace(" ", "") == bill["token"]


@pytest.mark.parametrize(
    ("status", "expected_label"),
    [
        ("successful", "Successful"),
        ("pending", "Pending — not confirmed yet"),
        ("failed", "Failed — not paid"),
        ("reversed", "Reversed — not paid"),
    ],
)
def test_states_the_status_plainly(status, expected_label):
    customer = create_customer()

    receipt = read_receipt(customer, add_transaction(customer, status=status))

    assert receipt.status_label == expected_label


def test_long_name_wraps_between_words():
    lines = wrap_value("Ọláolúwa Adébáyọ̀ Ẹ̀bùnọ́lá Olúwadámilọ́lá")

    assert lines == ["Ọláolúwa Adébáyọ̀ Ẹ̀bùnọ́lá", "Olúwadámilọ́lá"]


def test_long_word_wraps_without_losing_characters():
    assert wrap_value("W" * 40) == ["W" * 17, "W" * 17, "W" * 6]


def test_font_has_the_naira_sign_and_nigerian_letters():
    font = truetype("Inter", 28)
    missing_glyph = bytes(font.getmask("\uffff"))
    characters = "₦ẸẹỌọṢṣỊịỤụṄṅƁɓƊɗƘƙƳƴ\u0300\u0301"

    assert [value for value in characters if bytes(font.getmask(value)) == missing_glyph] == []
