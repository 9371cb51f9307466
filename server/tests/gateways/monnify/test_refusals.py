"""Refusals by Monnify and by its catalogue, through the API."""

import json
from uuid import UUID

import pytest

from dev.factories import create_customer
from dev.fakes.monnify_responses import (
    TRANSACTION_ID,
    build_error,
    build_login,
    build_page,
    build_product,
    build_success,
    build_validation,
    build_vend,
)
from dev.processes import reserve_port
from kaadi.gateways.payment_provider import BillOrder, PayoutOrder
from kaadi.payments.monitoring import check_provider_balance
from kaadi.payments.requery import requery_transaction
from tests.helpers import monnify_account as account
from tests.helpers.requests import post_airtime, post_bank_transfer, post_bill, post_data
from tests.helpers.state import get_balance_kobo, list_alert_causes

NOT_FOUND = build_error("99", "Transaction not found")
WRONG_WALLET = build_error("99", "Supplied account number does not belong to merchant")

pytestmark = pytest.mark.usefixtures("use_monnify")


@pytest.fixture
def customer(use_monnify):
    return create_customer(balance_kobo=500_000)


@pytest.mark.parametrize(
    "refusal",
    [
        {"status": 400, "json": build_error("99")},
        {"status": 403, "json": build_error("99")},
        {"status": 403, "body": "<h1>Forbidden</h1>"},
        {"status": 422, "json": build_error("99")},
    ],
)
def test_refused_purchase_is_refunded(client, customer, monnify_api, refusal):
    monnify_api.post(account.VEND_URL, **refusal)
    monnify_api.get(account.VEND_STATUS_URL, status=404, json=NOT_FOUND)

    assert post_bill(client, customer, 100_000).json["status"] == "reversed"
    assert get_balance_kobo(customer) == 500_000


def test_refusal_is_confirmed_by_a_later_query_after_an_outage(client, customer, monnify_api):
    monnify_api.post(account.VEND_URL, status=422, json=build_error("99"))
    monnify_api.get(account.VEND_STATUS_URL, status=503)
    monnify_api.get(account.VEND_STATUS_URL, status=404, json=NOT_FOUND)
    bill = post_bill(client, customer, 100_000).json

    assert (bill["status"], requery_transaction(UUID(bill["id"])).status) == ("pending", "reversed")


def test_refusal_that_mentions_a_timeout_stays_pending(client, customer, monnify_api):
    monnify_api.post(account.VEND_URL, status=400, json=build_error("99", "Read timed out"))
    monnify_api.get(account.VEND_STATUS_URL, status=404, json=NOT_FOUND)
    bill = post_bill(client, customer, 100_000).json

    assert requery_transaction(UUID(bill["id"])).status == "pending"


@pytest.fixture
def refusing_url():
    with reserve_port() as port:
        yield f"http://127.0.0.1:{port}"


def respond_and_stop_intercepting(monnify_api, url, body):
    def build_response(request):
        monnify_api.stop()
        return 200, {}, json.dumps(body)

    monnify_api.add_callback("POST", url, build_response)


def test_purchase_whose_connection_is_refused_has_failed(monnify_api, refusing_url):
    validation_url = account.VALIDATION_URL.replace(account.BASE_URL, refusing_url)
    monnify_api.post(f"{refusing_url}/api/v1/auth/login", json=build_login("token"))
    respond_and_stop_intercepting(monnify_api, validation_url, build_validation())
    order = BillOrder(TRANSACTION_ID, 100_000, "13", "08030000001")

    result = account.create_monnify_provider(refusing_url).pay_bill(order)

    assert (monnify_api.calls[-1].response.url, result.outcome) == (validation_url, "failed")


def test_payout_whose_connection_is_refused_has_failed(monnify_api, refusing_url):
    login_url = f"{refusing_url}/api/v1/auth/login"
    respond_and_stop_intercepting(monnify_api, login_url, build_login("token"))
    order = PayoutOrder(TRANSACTION_ID, 100_000, "058", "0123456785", "ADA", "Rent")

    result = account.create_monnify_provider(refusing_url).payout(order)

    assert (monnify_api.calls[-1].response.url, result.outcome) == (login_url, "failed")


def test_airtime_below_the_product_minimum_is_refused(client, customer, monnify_api):
    product = build_product("13", "AIRTIME", name="MTN Mobile Top up", minAmount=100)
    monnify_api.replace("GET", account.PRODUCTS_URL, json=build_page([product]))

    error = post_airtime(client, customer, 5_000).json

    assert (error["code"], error["limitKobo"]) == ("AMOUNT_BELOW_MINIMUM", 10_000)


def test_bill_above_the_customer_maximum_is_refused(client, customer, monnify_api):
    monnify_api.replace("POST", account.VALIDATION_URL, json=build_success({"maxAmount": 900}))

    error = post_bill(client, customer, 100_000).json

    assert (error["code"], error["limitKobo"]) == ("AMOUNT_ABOVE_MAXIMUM", 90_000)


@pytest.fixture
def raise_validated_price(use_monnify, monnify_api):
    product = build_product("mtn-2gb-30d", "DATA_BUNDLE", price=1500)
    validation = build_success({"priceType": "FIXED", "price": 1600})
    monnify_api.replace("GET", account.PRODUCTS_URL, json=build_page([product]))
    monnify_api.replace("POST", account.VALIDATION_URL, json=validation)


@pytest.mark.usefixtures("raise_validated_price")
def test_catalogue_price_is_refused_when_validation_states_another(client, customer):
    error = post_data(client, customer, amountKobo=150_000).json

    assert (error["code"], error["priceKobo"]) == ("PRICE_CHANGED", 160_000)


@pytest.mark.usefixtures("raise_validated_price")
def test_validated_price_is_accepted(client, customer, monnify_api):
    vend = build_vend("SUCCESS", vendReference=None, vendAmount=1600)
    monnify_api.post(account.VEND_URL, json=vend)

    assert post_data(client, customer, amountKobo=160_000).json["status"] == "successful"


def test_wrong_wallet_number_in_a_payout_alerts(client, customer, monnify_api):
    monnify_api.post(account.PAYOUT_URL, status=400, json=WRONG_WALLET)
    monnify_api.get(account.PAYOUT_STATUS_URL, status=404, json=build_error("D02"))

    post_bank_transfer(client, customer, 100_000)

    assert list_alert_causes() == ["provider_wallet_number_invalid:2027-01-08"]


def test_wrong_wallet_number_in_the_balance_check_alerts(monnify_api):
    monnify_api.get(account.BALANCE_URL, status=400, json=WRONG_WALLET)

    check_provider_balance()

    assert list_alert_causes() == ["provider_wallet_number_invalid:2027-01-08"]


def test_disabled_feature_in_a_lookup_alerts(client, customer, monnify_api):
    monnify_api.replace("GET", account.BILLERS_URL, status=422, json=build_error("99"))

    post_bill(client, customer, 100_000)

    assert list_alert_causes() == ["provider_feature_disabled:2027-01-08"]
