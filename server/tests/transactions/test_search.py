import textwrap

import pytest

from kaadi.transactions.counterparties import BankCounterparty, CardCounterparty, WalletCounterparty
from tests.helpers.history import add_transaction, list_history_ids, list_history_values
from tests.helpers.requests import post_bank_transfer, post_bill

pytestmark = pytest.mark.usefixtures("search_index")


def add_transfer(customer, full_name="Tunde Adeyemi"):
    recipient = WalletCounterparty(phone="+2348030000001", full_name=full_name)
    return add_transaction(customer, counterparty=recipient)


@pytest.mark.parametrize(
    ("full_name", "search"),
    [
        ("Tunde Adeyemi", "  TUND "),
        ("Tunde Adeyemi", "adeyemi tunde"),
        ("Ọláolúwa Adébáyọ̀", "olaoluwa adebayo"),
        ("OLAOLUWA ADEBAYO", "Adébáyọ̀"),
        ("Sa'adatu Ɗanjuma", "saadatu danjuma"),
        ("Sa'adatu Ɗanjuma", "Sa’adatu"),
        ("Chịọma Ṅwosu", "chioma nwosu"),
        ("Bisi Akinwale", "Akinwale"),
        ("Babatunde Adébáyọ̀", "bayo"),
        ("OKAFOR CHINEDU EMEKA", "Chinedu Okafor."),
        ("EZE,NGOZI ADA", "Ngozi, Eze"),
        ("Funke Ade-Bello", "ade–bello"),
        ("A&B STORES", "a&b"),
        ("A.B. Musa", "A.B. Musa"),
        ("Mu\u202esa Bello", "musa"),
    ],
)
def test_finds_a_name_as_people_type_it(client, customer, full_name, search):
    transfer = add_transfer(customer, full_name)

    assert list_history_ids(client, customer, search=search) == [transfer]


@pytest.mark.parametrize(
    "search",
    [
        "0803 000 0001",
        "8030000001",
        "+234 803 000 0001",
        "2348030000001",
        "+234 (0) 803-000-0001",
        "+234 0803 000 0001",
        "\u202a+234 803 000 0001\u202c",
        "\u200e0803 000 0001",
        "0803\u202f000\u202f0001",
        "0803.000.0001",
        "+234 803 000",
        "0803 00",
        "tunde 0803 000 0001",
        "1000 0803 000 0001",
        "0803 000 0001 1000",
    ],
)
def test_finds_a_phone_number_as_people_type_it(client, customer, search):
    transfer = add_transfer(customer)

    assert list_history_ids(client, customer, search=search) == [transfer]


def test_search_of_two_letters_matches_only_the_start_of_a_word(client, customer):
    transfer = add_transfer(customer, "Musa Okeke")
    add_transfer(customer, "Musa Sokoto")

    assert list_history_ids(client, customer, search="Ok") == [transfer]


def test_groups_of_a_phone_number_do_not_match_a_similar_number(client, customer):
    add_transfer(customer)

    assert list_history_ids(client, customer, search="0803 000 0000") == []


@pytest.mark.parametrize(
    "search",
    [
        "12750",
        "12,750",
        "12750.00",
        "₦12,750.00",
        "−₦12,750.00",
        "N12750",
        "#12,750",
        "12750 naira",
        "NGN 12,750",
        "₦25.00",
        "₦12,775.00",
        "90817",
        "order 90817",
        "Narration: Order 90817",
        "Total ₦12,775.00",
        "To: Ada",
        "Zenith 2088413952",
        "208 841 3952 zenith ₦12,750",
        "2088413952 12750",
        "Session ID: 000013270105120000123456789012",
    ],
)
def test_finds_a_bank_transfer_by_the_values_on_its_receipt(client, customer, search):
    recipient = BankCounterparty(
        bank_code="057", bank_name="Zenith Bank", account_number="2088413952", account_name="ADA"
    )
    transfer = add_transaction(
        customer,
        type="transfer_bank",
        counterparty=recipient,
        amount_kobo=1_275_000,
        fee_kobo=2_500,
        narration="Order 90817",
        session_id="000013270105120000123456789012",
    )

    assert list_history_ids(client, customer, search=search) == [transfer]


@pytest.mark.parametrize("search", ["₦500", "500.00", "+₦500.00"])
def test_amount_does_not_match_part_of_a_larger_amount(client, customer, search):
    for amount_kobo in (50_000, 150_000, 500_000):
        add_transaction(customer, amount_kobo=amount_kobo)

    assert list_history_values(client, customer, "amountKobo", search=search) == [50_000]


@pytest.mark.parametrize(
    "narration",
    [
        "Invoice 12-345",
        "Dues 12.03.2026",
        "For 0806 555 1234",
        "For (0806) 555 1234",
        "For +234 (0) 806 555 1234",
        "Owing N7,300",
        "Rent (N7,300)",
        "Owing:₦7,300",
        "Fuel (2.5 litres)",
        "1.5GB",
        "KD Pharmacy",
        "Rent not yet paid",
        "Birthday 🎂🙏🏾",
        "شكرا",
    ],
)
def test_finds_a_narration_by_its_own_text(client, customer, narration):
    transfer = add_transaction(customer, narration=narration)

    assert list_history_ids(client, customer, search=narration) == [transfer]


def test_finds_a_phone_number_that_a_narration_has_with_another_prefix(client, customer):
    transfer = add_transaction(customer, narration="For 0806 555 1234")

    assert list_history_ids(client, customer, search="+234 806 555 1234") == [transfer]


def test_narration_that_expands_when_folded_fits_the_index(client, customer):
    ligatures = "".join(map(chr, range(0x3300, 0x3358))) + "\ufdfa" * 112
    transfer = add_transaction(customer, amount_kobo=73_100, narration=ligatures)

    assert list_history_ids(client, customer, search="₦731") == [transfer]


def test_finds_a_token_that_arrived_after_the_payment_was_stored(client, customer):
    bill = post_bill(client, customer, 100_000).json
    search = " ".join(textwrap.wrap(bill["token"], 4))

    assert list_history_ids(client, customer, search=search) == [bill["id"]]


def test_finds_an_account_number(client, customer):
    transfer = post_bank_transfer(client, customer, 50_000).json

    assert list_history_ids(client, customer, search="012 345 6789") == [transfer["id"]]


def test_finds_a_meter_number(client, customer):
    bill = post_bill(client, customer, 100_000).json

    assert list_history_ids(client, customer, search="4501 2345 678") == [bill["id"]]


def test_finds_a_card_serial(client, customer):
    funding = add_transaction(customer, counterparty=CardCounterparty(serial="270100044191"))

    assert list_history_ids(client, customer, search="2701-0004-4191") == [funding]


@pytest.mark.parametrize("search", ["%", "_", "\\", "100%", "<b>rent</b>", "=1+1"])
def test_special_characters_match_only_themselves(client, customer, search):
    transfer = add_transaction(customer, narration="<b>rent</b> =1+1 100% a_b c\\d")

    assert list_history_ids(client, customer, search=search) == [transfer]


def test_blank_search_lists_everything(client, customer):
    assert len(list_history_ids(client, customer, search="  ")) == 2


@pytest.mark.parametrize("search", ["₦48,215.50", "48215", "Balance after ₦48,215.50"])
def test_finds_the_balance_after(client, customer, search):
    transfer = add_transaction(customer, balance_after_kobo=4_821_550)

    assert list_history_ids(client, customer, search=search) == [transfer]


@pytest.mark.parametrize("search", ["8215", "4821", "₦48,215.00"])
def test_part_of_the_balance_after_finds_nothing(client, customer, search):
    add_transaction(customer, balance_after_kobo=4_821_550)

    assert list_history_ids(client, customer, search=search) == []


@pytest.mark.parametrize("search", ["ngo%", "ngo_i", "ngo|zi", "ngoz*", "ngo[", "ngo\\"])
def test_pattern_syntax_is_not_interpreted(client, customer, search):
    assert list_history_ids(client, customer, search=search) == []
