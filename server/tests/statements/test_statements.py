import csv
from dataclasses import replace
from datetime import UTC, datetime

import pytest
from pypdfium2 import PdfDocument

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.db.models.transactions import TransactionType
from kaadi.gateways.payment_provider import PaymentKind
from kaadi.payment_types import PAYMENT_TYPES, FeeTier
from kaadi.statements import reading
from tests.helpers.requests import (
    post_airtime,
    post_bank_transfer,
    post_deposit,
    post_wallet_transfer,
)
from tests.helpers.state import set_user_columns

AMOUNT_COLUMN_NAMES = ("Money out (NGN)", "Money in (NGN)", "Balance (NGN)")


@pytest.fixture
def customer(time_machine):
    """Has ₦5,000 from December. The time is then 5 January."""
    time_machine.move_to(datetime(2026, 12, 31, 12, tzinfo=UTC))
    customer = create_customer(full_name="Ọláolúwa Ɗanjuma", balance_kobo=500_000)
    time_machine.move_to(datetime(2027, 1, 5, 12, tzinfo=UTC))
    return customer


def get_statement(client, user, **overrides):
    query = {"startDate": "2027-01-01", "endDate": "2027-01-07", "format": "csv"} | overrides
    return client.get("/statement", query_string=query, headers=user.headers)


def read_csv_rows(response, column_names=("Description", *AMOUNT_COLUMN_NAMES)):
    rows = csv.DictReader(response.data.decode("utf-8-sig").splitlines())
    return [tuple(row[name] for name in column_names) for row in rows]


def read_pdf_pages(response):
    return [page.get_textpage().get_text_bounded() for page in PdfDocument(response.data)]


def test_debit_fee_and_refund_each_have_a_running_balance(client, customer, payment_provider):
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)
    post_bank_transfer(client, customer, 100_000)

    assert read_csv_rows(get_statement(client, customer)) == [
        ("Opening balance", "", "", "5000.00"),
        ("Bank transfer to Chinedu Etim", "1000.00", "", "4000.00"),
        ("Bank transfer fee", "10.00", "", "3990.00"),
        ("Refund: Bank transfer to Chinedu Etim", "", "1000.00", "4990.00"),
        ("Refund: Bank transfer fee", "", "10.00", "5000.00"),
        ("Closing balance", "", "", "5000.00"),
    ]


def test_fee_follows_the_definition_of_its_payment_type(client, customer, monkeypatch):
    fee_tiers = (FeeTier(up_to_kobo=None, fee_kobo=500),)
    airtime = replace(PAYMENT_TYPES[TransactionType.AIRTIME], fee_tiers=fee_tiers)
    monkeypatch.setitem(PAYMENT_TYPES, TransactionType.AIRTIME, airtime)

    post_airtime(client, customer, 10_000)

    assert ("Airtime fee", "5.00", "", "4895.00") in read_csv_rows(get_statement(client, customer))


def test_deposits_follow_the_closing_balance(client, customer, payment_provider):
    post_deposit(client, customer, create_card(100_000).card_pin)
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)
    post_deposit(client, customer, create_card(200_000).card_pin)

    column_names = ("Description", "Status", "Balance (NGN)", "Card deposit (NGN)")
    assert read_csv_rows(get_statement(client, customer), column_names) == [
        ("Opening balance", "", "5000.00", ""),
        ("Deposit refund", "Successful", "7000.00", ""),
        ("Closing balance", "", "7000.00", ""),
        ("", "", "", ""),
        ("Deposits paid with cards, not from the wallet", "", "", ""),
        ("Bank deposit to Chinedu Etim", "Successful", "", "1000.00"),
        ("Bank deposit to Chinedu Etim", "Failed", "", "2000.00"),
    ]


def test_range_ends_at_midnight_in_lagos(client, customer, time_machine):
    time_machine.move_to(datetime(2027, 1, 7, 22, 59, tzinfo=UTC))
    post_airtime(client, customer, 10_000)
    time_machine.move_to(datetime(2027, 1, 7, 23, 0, tzinfo=UTC))
    post_airtime(client, customer, 20_000)

    assert read_csv_rows(get_statement(client, customer))[1:] == [
        ("Airtime", "100.00", "", "4900.00"),
        ("Closing balance", "", "", "4900.00"),
    ]


def test_opening_balance_includes_an_entry_from_a_slow_clock(client, customer, time_machine):
    post_airtime(client, customer, 10_000)
    time_machine.shift(-20)
    post_airtime(client, customer, 20_000)

    assert read_csv_rows(get_statement(client, customer, startDate="2027-01-06")) == [
        ("Opening balance", "", "", "4700.00"),
        ("Closing balance", "", "", "4700.00"),
    ]


def test_entry_is_counted_once_if_clocks_disagree_at_midnight(client, customer, time_machine):
    time_machine.move_to(datetime(2027, 1, 7, 23, 0, 10, tzinfo=UTC), tick=False)
    post_airtime(client, customer, 10_000)
    time_machine.shift(-20)
    post_airtime(client, customer, 20_000)

    next_statement = get_statement(client, customer, startDate="2027-01-08", endDate="2027-01-08")

    assert read_csv_rows(get_statement(client, customer))[1:] + read_csv_rows(next_statement) == [
        ("Airtime", "100.00", "", "4900.00"),
        ("Airtime", "200.00", "", "4700.00"),
        ("Closing balance", "", "", "4700.00"),
        ("Opening balance", "", "", "4700.00"),
        ("Closing balance", "", "", "4700.00"),
    ]


def test_new_wallet_has_zero_balances_and_no_rows_of_another_user(client, customer):
    post_airtime(client, customer, 10_000)
    post_deposit(client, customer, create_card().card_pin)

    assert read_csv_rows(get_statement(client, create_customer())) == [
        ("Opening balance", "", "", "0.00"),
        ("Closing balance", "", "", "0.00"),
    ]


def test_no_cell_starts_with_a_users_text(client, customer):
    sender = create_customer(full_name="=Ada Ọlá", balance_kobo=10_000)
    set_user_columns(sender, phone="+2348030000002")
    post_wallet_transfer(client, sender, customer.phone, 10_000, narration='=SUM(1,"2")')

    assert read_csv_rows(get_statement(client, customer), ("Description", "Details"))[1] == (
        "Wallet transfer from =Ada Ọlá",
        'Account: Kaadi wallet · 0803 000 0002 · Narration: =SUM(1,"2")',
    )


def test_pdf_has_the_owner_and_the_rows_without_emoji(client, customer):
    post_bank_transfer(client, customer, 100_000, narration="Cake 🎂 money")

    [page] = read_pdf_pages(get_statement(client, customer, format="pdf"))

    assert "Ọláolúwa Ɗanjuma" in page
    assert "Cake money" in " ".join(page.split())
    assert "₦3,990.00" in page


def test_pdf_names_a_recipient_in_arabic(client, customer):
    post_wallet_transfer(client, customer, create_customer(full_name="محمد").phone, 100_000)

    [page] = read_pdf_pages(get_statement(client, customer, format="pdf"))

    assert "محمد" in page


def test_pdf_does_not_replace_a_narration_with_the_page_count(client, customer):
    post_bank_transfer(client, customer, 100_000, narration="Ọ̀ {nb}")

    [page] = read_pdf_pages(get_statement(client, customer, format="pdf"))

    assert "{nb}" in page


def test_pdf_keeps_every_row_across_pages(client, customer):
    for _ in range(25):
        post_airtime(client, customer, 5_000)

    pages = read_pdf_pages(get_statement(client, customer, format="pdf"))

    assert len(pages) == 2
    assert "".join(pages).count("Airtime") == 25


@pytest.mark.parametrize(
    ("start_date", "expected_status"),
    [("2026-01-07", 200), ("2026-01-06", 422), ("2027-01-08", 422)],
)
def test_range_has_1_to_366_days(client, customer, start_date, expected_status):
    assert get_statement(client, customer, startDate=start_date).status_code == expected_status


def test_row_limit_counts_entries_and_deposits(client, customer, monkeypatch):
    monkeypatch.setattr(reading, "MAX_ROW_COUNT", 1)
    post_airtime(client, customer, 10_000)
    assert get_statement(client, customer).status_code == 200

    post_deposit(client, customer, create_card().card_pin)

    assert get_statement(client, customer).json["code"] == "STATEMENT_TOO_LARGE"
