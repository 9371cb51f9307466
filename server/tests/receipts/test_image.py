from io import BytesIO

import pytest
from PIL import Image

from dev.factories import create_customer
from kaadi.receipts.content import Receipt
from kaadi.receipts.image import render_receipt_png
from tests.helpers.agents import sell_new_cards
from tests.helpers.history import add_transaction, list_history_ids
from tests.helpers.receipts import get_receipt_image


def test_owner_gets_a_small_png(client):
    customer = create_customer(full_name="Sa'adatu Ɗanjuma")

    response = get_receipt_image(client, customer, add_transaction(customer))

    assert Image.open(BytesIO(response.data)).get_format_mimetype() == response.mimetype
    assert len(response.data) < 40_000


def test_another_customer_gets_no_image(client):
    transaction_id = add_transaction(create_customer())

    assert get_receipt_image(client, create_customer(), transaction_id).status_code == 404


def test_image_of_a_sale_is_for_the_agent_only(client, group):
    sell_new_cards(client, group, 1)
    (sale_id,) = list_history_ids(client, group.agent)

    assert get_receipt_image(client, group.agent, sale_id).status_code == 200
    assert get_receipt_image(client, group.super_agent, sale_id).status_code == 404


def render_narration(narration):
    receipt = Receipt("Airtime", "₦50.00", "successful", "Successful", {"Narration": narration})
    return render_receipt_png(receipt, "https://kaadi.example/r/key")


@pytest.mark.parametrize(
    ("narration", "expected_narration"),
    [
        ("Happy birthday 🎂🙏🏾", "Happy birthday"),
        ("👩‍👩‍👧", ""),
    ],
)
def test_emoji_are_left_out(narration, expected_narration):
    assert render_narration(narration) == render_narration(expected_narration)


def test_arabic_words_of_equal_length_are_drawn_differently():
    assert render_narration("موسى") != render_narration("محمد")
