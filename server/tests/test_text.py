from unittest.mock import Mock

import pytest
from sqlalchemy import update

from dev.factories import create_card, create_customer
from kaadi.clock import get_lagos_today
from kaadi.db.models.support import SupportMessage
from kaadi.db.models.transactions import Transaction
from kaadi.spreadsheets import escape_cell
from kaadi.text import normalize_text
from tests.helpers.commands import run_command
from tests.helpers.requests import post_airtime, post_bank_transfer, post_card_lookup
from tests.helpers.state import execute_statement, get_transaction, get_user_row, set_user_columns
from tests.helpers.support import post_support_message


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Rent \u202e005", "Rent 005"),
        ("\ufeff\u2066Mu\u00adsa\u200b\u2069", "Musa"),
        ("Mu\u200dsa\u3164\ufe0f", "Musa"),
        ("Ade\u200e\u0301", "Ad\u00e9"),
        ("0803\u202f000\u00a00002", "0803 000 0002"),
        ("🎂\u202e🙏🏾\u200d", "🎂🙏🏾"),
    ],
)
def test_removes_invisible_characters_and_unifies_spaces(text, expected_text):
    assert normalize_text(text) == expected_text


@pytest.mark.parametrize(
    "text",
    [
        "Sa’adatu Ɗanjuma Adébáyọ̀",
        "₦1,500 for 2m² … ½",
        "شكرا ٣",
        "👩🏾\u200d🍳 👨\u200d👩\u200d👧",
        "❤\ufe0f\u200d🔥 1\ufe0f\u20e3",
        "🇳🇬 🏴\U000e0067\U000e0062\U000e0065\U000e006e\U000e0067\U000e007f",
    ],
)
def test_leaves_clean_text_unchanged_so_that_stored_fingerprints_match(text):
    assert normalize_text(text) == text


def test_operator_choice_is_normalized():
    user = create_customer()

    run_command("accounts", "set-role", user.phone, "super_agent\u202c")

    assert get_user_row(user).role == "super_agent"


@pytest.fixture
def customer():
    return create_customer(balance_kobo=100_000)


def test_phone_with_narrow_spaces_is_accepted(client, customer):
    payment = post_airtime(client, customer, 10_000, phone="0803\u202f000\u202f0002").json

    assert payment["counterparty"]["phone"] == "+2348030000002"


def test_card_pin_between_direction_marks_is_accepted(client, customer):
    response = post_card_lookup(client, customer, f"\u202a{create_card().card_pin}\u202c")

    assert response.status_code == 200


def test_narration_is_stored_without_a_direction_override(client, customer):
    payment = post_bank_transfer(client, customer, 50_000, narration="Rent \u202e005").json

    assert get_transaction(payment["id"]).narration == "Rent 005"


def test_card_pin_with_invisible_letters_is_masked(client, customer):
    message = post_support_message(client, customer, "1234\u31645678\u202f9012\u200b3456").json

    assert message["body"] == "•••••••• ••••3456"


@pytest.fixture
def unnormalized_bank_name(payment_provider, monkeypatch):
    monkeypatch.setattr(payment_provider, "lookup_account", lambda *_: "MUSA\u00a0\u202eBELLO")


@pytest.mark.usefixtures("unnormalized_bank_name")
def test_payout_repeats_the_bank_name_unmodified(client, customer, payment_provider, monkeypatch):
    payout = Mock(wraps=payment_provider.payout)
    monkeypatch.setattr(payment_provider, "payout", payout)

    post_bank_transfer(client, customer, 50_000)

    assert payout.call_args.args[0].account_name == "MUSA\u00a0\u202eBELLO"


@pytest.fixture
def unnormalized_transfer(client, customer, unnormalized_bank_name):
    """A transfer with U+202E in both names and the narration, as release 1.0.0 stored them."""
    transfer = post_bank_transfer(client, customer, 50_000).json
    set_user_columns(customer, full_name="Ama\u202eka Obi")
    execute_statement(update(Transaction).values(narration="Rent \u202e005"))
    return transfer


def test_receipt_normalizes_stored_text(client, customer, unnormalized_transfer):
    path = f"/transactions/{unnormalized_transfer['id']}"

    receipt = client.get(path, headers=customer.headers).json

    assert receipt["narration"] == "Rent 005"
    assert receipt["counterparty"]["accountName"] == "MUSA BELLO"


def test_verification_page_normalizes_stored_names(client, unnormalized_transfer):
    page = client.get(unnormalized_transfer["verificationPath"]).text

    assert "Amaka O." in page
    assert "Musa B." in page


@pytest.mark.usefixtures("unnormalized_transfer")
def test_statement_normalizes_stored_text(client, customer):
    query = {"startDate": get_lagos_today(), "endDate": get_lagos_today(), "format": "csv"}

    csv_text = client.get("/statement", query_string=query, headers=customer.headers).text

    assert "Wallet of Amaka Obi" in csv_text
    assert "Bank transfer to Musa Bello" in csv_text
    assert "Narration: Rent 005" in csv_text


def test_exported_cell_is_normalized_before_its_formula_is_escaped():
    assert escape_cell("\u202e=1+1") == "'=1+1"


def test_email_normalizes_stored_text(client, customer, mail_sender, run_enqueued_tasks):
    post_support_message(client, customer)
    set_user_columns(customer, full_name="Ama\u202eka Obi")
    execute_statement(update(SupportMessage).values(body="Refund \u202e005"))

    run_enqueued_tasks()

    [email] = mail_sender.messages
    assert "Amaka Obi" in email.body
    assert "> Refund 005" in email.body
