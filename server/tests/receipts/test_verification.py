import re
from datetime import UTC, datetime
from io import BytesIO
from uuid import UUID

import pytest
import zxingcpp
from PIL import Image

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.gateways.payment_provider import PaymentKind
from kaadi.payments.requery import requery_transaction
from tests.helpers.commands import run_with_reason
from tests.helpers.history import add_transaction
from tests.helpers.receipts import get_receipt_image, get_verification_url
from tests.helpers.requests import post_bank_transfer, post_bill, post_deposit


def open_page(client, user, transaction_id):
    return client.get(get_verification_url(client, user, transaction_id))


@pytest.fixture
def transfer_page(client):
    customer = create_customer()
    return open_page(client, customer, add_transaction(customer))


def parse_rows(page):
    return dict(re.findall(r"<dt>(.*?)</dt><dd><bdi>(.*?)</bdi>", page.text))


def test_qr_code_opens_a_page_that_changes_when_the_payment_is_reversed(client, payment_provider):
    customer = create_customer(balance_kobo=900_000)
    transfer = post_bank_transfer(client, customer, 100_000).json
    image = Image.open(BytesIO(get_receipt_image(client, customer, transfer["id"]).data))
    url = zxingcpp.read_barcode(image).text
    assert "This payment was successful" in client.get(url).text

    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)
    requery_transaction(UUID(transfer["id"]))

    assert "This payment was reversed" in client.get(url).text


def test_payment_that_was_delivered_after_its_refund_is_successful(client, payment_provider):
    customer = create_customer(balance_kobo=900_000)
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)
    transfer = post_bank_transfer(client, customer, 100_000).json
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.SUCCESSFUL)

    requery_transaction(UUID(transfer["id"]))

    assert "This payment was successful" in open_page(client, customer, transfer["id"]).text


def test_page_shows_short_names_and_a_masked_account(client, time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 8, 41, tzinfo=UTC))
    customer = create_customer(full_name="Amaka Obi", balance_kobo=2_000_000)
    transfer = post_bank_transfer(client, customer, 1_700_000).json

    page = open_page(client, customer, transfer["id"])

    assert "₦17,000.00" in page.text
    assert parse_rows(page) == {
        "From": "Amaka O.",
        "To": "Chinedu E.",
        "Account": "GTBank · ••••••6789",
        "Date": "8 Jan 2027, 09:41",
        "Receipt no.": transfer["receiptNumber"],
    }


def test_page_shows_the_name_at_the_time_of_the_payment(client):
    customer = create_customer(full_name="Amaka Obi", balance_kobo=900_000)
    run_with_reason("accounts", "change-name", customer.phone, "Amaka Eze")
    transfer = post_bank_transfer(client, customer, 100_000).json

    run_with_reason("accounts", "change-name", customer.phone, "Musa Bello")

    assert parse_rows(open_page(client, customer, transfer["id"]))["From"] == "Amaka E."


def test_name_change_alters_neither_the_image_nor_the_owner_name(client):
    customer = create_customer(full_name="Amaka Obi", balance_kobo=900_000)
    transfer_id = post_bank_transfer(client, customer, 100_000).json["id"]
    original_image = get_receipt_image(client, customer, transfer_id).data

    run_with_reason("accounts", "change-name", customer.phone, "Musa Bello")

    detail = client.get(f"/transactions/{transfer_id}", headers=customer.headers).json
    assert detail["ownerName"] == "Amaka Obi"
    assert get_receipt_image(client, customer, transfer_id).data == original_image


def test_page_omits_the_narration_and_balance(client):
    customer = create_customer(balance_kobo=900_000)
    transfer = post_bank_transfer(client, customer, 100_000, narration="School fees").json

    page = open_page(client, customer, transfer["id"])

    assert "School fees" not in page.text
    assert "7,990" not in page.text


def test_page_of_an_electricity_purchase_has_no_token(client):
    customer = create_customer(balance_kobo=900_000)

    page = open_page(client, customer, post_bill(client, customer, 300_000).json["id"])

    assert list(parse_rows(page)) == ["From", "To", "Meter", "Date", "Receipt no."]


def test_refund_is_not_called_a_payment(client, payment_provider):
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)
    customer = create_customer()
    deposit = post_deposit(client, customer, create_card().card_pin).json

    page = open_page(client, customer, deposit["linkedTransactionId"])

    assert "This deposit refund was successful" in page.text


@pytest.mark.parametrize(
    ("status", "expected_headline"),
    [("pending", "This payment is still pending"), ("failed", "This payment failed")],
)
def test_unpaid_payment_never_reads_as_successful(client, status, expected_headline):
    customer = create_customer()

    page = open_page(client, customer, add_transaction(customer, status=status))

    assert expected_headline in page.text
    assert "successful" not in page.text


def test_page_is_under_15_kilobytes(transfer_page):
    assert len(transfer_page.data) < 15_000


def test_page_forbids_caching_and_indexing(transfer_page):
    assert transfer_page.headers["Cache-Control"] == "no-store"
    assert transfer_page.headers["X-Robots-Tag"] == "noindex, nofollow"


def test_markup_in_a_name_stays_text(client):
    customer = create_customer(full_name="A<script>alert(1)</script>")

    page = open_page(client, customer, add_transaction(customer))

    assert "<script" not in page.text
    assert parse_rows(page)["From"] == "A&lt;script&gt;alert(1)&lt;/script&gt;"


def test_page_has_the_support_phone(transfer_page):
    assert "tel:+2348000000000" in transfer_page.text


def test_page_without_a_support_phone_shows_no_mailbox(client, override_settings):
    override_settings(support_phone=None)
    customer = create_customer()

    page = open_page(client, customer, add_transaction(customer))

    assert "Open Support in the Kaadi app" in page.text
    assert "@kaadi.example" not in page.text


def test_short_customer_reference_is_masked(client):
    customer = create_customer(balance_kobo=900_000)
    bill = post_bill(client, customer, 300_000, customerRef="4501").json

    assert parse_rows(open_page(client, customer, bill["id"]))["Meter"] == "••••••01"


def test_url_has_the_host_that_the_phone_called(client):
    customer = create_customer()

    url = get_verification_url(
        client, customer, add_transaction(customer), base_url="https://api.kaadi.example"
    )

    assert url.startswith("https://api.kaadi.example/r/KD-")


def test_signature_of_another_receipt_opens_nothing(client):
    customer = create_customer()
    first_url = get_verification_url(client, customer, add_transaction(customer))
    second_url = get_verification_url(client, customer, add_transaction(customer))

    assert client.get(first_url[:-32] + second_url[-32:]).status_code == 404


@pytest.mark.parametrize("key", ["KD-7Q4M-X2PA", "KD-7Q4M-X2PA-é", "%00", "x" * 2000])
def test_malformed_key_gets_a_page(client, key):
    page = client.get(f"/r/{key}")

    assert (page.status_code, page.mimetype) == (404, "text/html")
    assert "We can’t find this receipt" in page.text


def test_page_is_rate_limited(client):
    *_, last_allowed_page, refused_page = [client.get("/r/unknown") for _ in range(61)]

    assert (last_allowed_page.status_code, refused_page.status_code) == (404, 429)
    assert "Too many checks" in refused_page.text
