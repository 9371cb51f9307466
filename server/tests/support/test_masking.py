from textwrap import wrap

import pytest

from dev.factories import create_card, create_customer
from kaadi.support.masking import mask_card_pins
from tests.helpers.requests import generate_reference, post_bank_transfer, post_bill
from tests.helpers.support import (
    encode_image,
    list_support_messages,
    post_support_message,
    post_support_photo,
)


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("PIN4821093755126604.", "PIN••••••••••••6604."),
        ("4821 0937 5512 6604", "•••• •••• •••• 6604"),
        ("4821 - 0937 - 5512 - 6604", "•••• - •••• - •••• - 6604"),
        ("4821.0937.5512.6604", "••••.••••.••••.6604"),
        ("4821, 0937, 5512, 6604", "••••, ••••, ••••, 6604"),
        ("4821\n0937\n5512\n6604", "••••\n••••\n••••\n6604"),
        ("4821\u202f0937\u200b5512\u20136604", "••••\u202f••••\u200b••••\u20136604"),
        ("482 109 375 512 660 4", "••• ••• ••• ••• 660 4"),
        ("٤٨٢١٠٩٣٧٥٥١٢٦٦٠٤", "••••••••••••٦٦٠٤"),
        ("4821 0937 5512 6604 500 naira", "•••• •••• •••• 6604 500 naira"),
        ("4821 0937 5512 6604 1000 naira", "•••• •••• •••• •••• 1000 naira"),
        ("4821-0937-5512-6604-1187", "••••-••••-••••-••••-1187"),
        ("2027 4821 0937 5512 6604", "•••• •••• •••• •••• 6604"),
        ("4821 0937 5512 66041187", "4821 •••• •••• ••••1187"),
        ("4821 0937 5512 6604500", "•••• •••• •••• •••4500"),
        ("4821.0937.5512.6604500", "••••.••••.••••.•••4500"),
        ("5004821 0937 5512 6604", "••••••• •••• •••• 6604"),
        ("48210937551266041187", "••••••••••••••••1187"),
        ("4821093755126604 08030000001", "••••••••••••6604 08030000001"),
        ("2701 0000 0008, 4821 0937 5512 6604", "2701 0000 0008, •••• •••• •••• 6604"),
        ("2701 0000 0008 4821 0937 5512 6604", "•••• •••• •••• •••• •••• •••• 6604"),
        ("270100000008 4821.0937.5512.6604", "•••••••••••• ••••.••••.••••.6604"),
        ("2701,0000,0008,4821 0937 5512 6604", "••••,••••,••••,•••• •••• •••• 6604"),
        ("4821 0937 5512 6604 7310 2284 9951 1187", "•••• •••• •••• 6604 •••• •••• •••• 1187"),
        ("4821093755126604, 7310.2284.9951.1187", "••••••••••••6604, ••••.••••.••••.1187"),
        ("7310 2284\n9951 1187\n4821093755126604", "•••• ••••\n•••• 1187\n••••••••••••6604"),
    ],
)
def test_card_pin_is_masked_however_it_is_spaced(text, expected_text):
    assert mask_card_pins(text) == expected_text


@pytest.mark.parametrize(
    "text",
    [
        "Serial 2701 0000 0008",
        "Call 0803 000 0001, 0803 000 0002",
        "I sent ₦12,500.00 to 0123456785 on 08/01/2027",
    ],
)
def test_other_numbers_are_not_masked(text):
    assert mask_card_pins(text) == text


def test_message_is_stored_masked(client):
    customer = create_customer()

    post_support_message(client, customer, "PIN 4821 0937 5512 6604", area="4821093755126604")

    [message] = list_support_messages(client, customer)
    assert (message["body"], message["area"]) == ("PIN •••• •••• •••• 6604", "••••••••••••6604")


@pytest.mark.parametrize(
    ("post_payment", "field_name"), [(post_bill, "token"), (post_bank_transfer, "sessionId")]
)
def test_number_of_the_users_own_receipt_is_not_masked(client, post_payment, field_name):
    customer = create_customer(balance_kobo=200_000)
    number = "-".join(wrap(post_payment(client, customer, 100_000).json[field_name], 4))

    message = post_support_message(client, customer, f"{number}, 4821093755126604").json

    assert message["body"] == f"{number}, ••••••••••••6604"


def test_token_of_another_user_is_masked(client):
    token = post_bill(client, create_customer(balance_kobo=100_000), 100_000).json["token"]

    message = post_support_message(client, create_customer(), token).json

    assert message["body"] == "•" * 16 + token[16:]


def test_real_and_guessed_pins_are_masked_alike(client):
    body = f"{create_card().card_pin}1187 or 48210937551266041187"

    message = post_support_message(client, create_customer(), body).json

    assert message["body"] == "••••••••••••••••1187 or ••••••••••••••••1187"


def test_photo_caption_is_emailed_masked(client, mail_sender, run_enqueued_tasks):
    post_support_photo(client, create_customer(), encode_image(), body="4821 0937 5512 6604")

    run_enqueued_tasks()

    [email] = mail_sender.messages
    assert email.body.endswith("> •••• •••• •••• 6604")


def test_replay_of_a_masked_message_returns_the_stored_one(client):
    customer, reference = create_customer(), generate_reference()
    first_response = post_support_message(client, customer, "4821093755126604", reference=reference)

    replay = post_support_message(client, customer, "4821093755126604", reference=reference)

    assert replay.json["id"] == first_response.json["id"]
