import json
from dataclasses import replace

import pytest
import requests

from dev.fakes.monnify_responses import (
    REFERENCE,
    TRANSACTION_ID,
    build_error,
    build_page,
    build_product,
    build_success,
    build_validation,
    build_vend,
)
from kaadi.gateways.payment_provider import (
    BillCustomer,
    BillOrder,
    Network,
    PaymentKind,
    ProviderUnavailableError,
    RecipientNotFoundError,
    StatusQuery,
    TopUpOrder,
)
from tests.helpers.monnify_account import PRODUCTS_URL, VALIDATION_URL, VEND_STATUS_URL, VEND_URL

BILL = BillOrder(TRANSACTION_ID, 100_000, "product-ikedc-pre", "45012345678")
AIRTIME = TopUpOrder(TRANSACTION_ID, 100_000, Network.MTN, "+2348031234567", plan_code=None)
QUERY = StatusQuery(TRANSACTION_ID, PaymentKind.BILL, 100_000, provider_ref=None)
NOT_FOUND = build_error("99", "Transaction not found for the given reference")
TOP_UP = build_product("13", "AIRTIME", name="MTN Mobile Top up")
VOICE_BUNDLE = build_product("245", "AIRTIME", name="Xtratalk 300")
TOKEN = "01234567890123456789"


@pytest.fixture(autouse=True)
def register_validation(monnify_api):
    monnify_api.post(VALIDATION_URL, json=build_validation())


def test_validation_returns_name_and_minimum(provider):
    customer = provider.validate_customer("product-ikedc-pre", "45012345678")

    assert customer == BillCustomer("Musa Bello", minimum_kobo=50_000)


def test_invalid_customer_is_not_found(provider, monnify_api):
    monnify_api.replace("POST", VALIDATION_URL, status=400, json=build_error("99"))

    with pytest.raises(RecipientNotFoundError):
        provider.validate_customer("product-ikedc-pre", "45012345678")


def test_bill_sends_the_documented_fields(provider, monnify_api):
    route = monnify_api.post(VEND_URL, json=build_vend("SUCCESS"))

    provider.pay_bill(BILL)

    assert json.loads(route.calls[0].request.body) == {
        "productCode": "product-ikedc-pre",
        "customerId": "45012345678",
        "amount": 1000,
        "reference": "5b0c9a3e7d414f6a9c582e1d3f4a6b70",
    }


def test_bill_sends_a_required_validation_reference(provider, monnify_api):
    validation = build_validation(requireValidationRef=True, validationReference="431900")
    monnify_api.replace("POST", VALIDATION_URL, json=validation)
    route = monnify_api.post(VEND_URL, json=build_vend("SUCCESS"))

    provider.pay_bill(BILL)

    assert json.loads(route.calls[0].request.body)["validationReference"] == "431900"


@pytest.mark.parametrize("http_status", [400, 503])
def test_bill_fails_unsent_when_validation_fails(provider, monnify_api, http_status):
    monnify_api.replace("POST", VALIDATION_URL, status=http_status, json=build_error("99"))
    route = monnify_api.post(VEND_URL, json=build_vend("SUCCESS"))

    assert provider.pay_bill(BILL).outcome == "failed"
    assert route.call_count == 0


def test_data_sends_the_plan_code_and_national_number(provider, monnify_api):
    route = monnify_api.post(VEND_URL, json=build_vend("SUCCESS"))

    provider.top_up(replace(AIRTIME, plan_code="1811"))

    body = json.loads(route.calls[0].request.body)
    assert (body["productCode"], body["customerId"]) == ("1811", "08031234567")


def test_airtime_product_is_read_from_the_catalogue_once(provider, monnify_api):
    products = [build_product("1811", "DATA_BUNDLE", price=500), TOP_UP]
    products_route = monnify_api.get(PRODUCTS_URL, json=build_page(products))
    route = monnify_api.post(VEND_URL, json=build_vend("SUCCESS"))

    provider.top_up(AIRTIME)
    provider.top_up(AIRTIME)

    assert [json.loads(call.request.body)["productCode"] for call in route.calls] == ["13", "13"]
    assert products_route.call_count == 1


def test_airtime_orders_the_top_up_listed_after_a_voice_bundle(provider, monnify_api):
    monnify_api.get(PRODUCTS_URL, json=build_page([VOICE_BUNDLE, TOP_UP]))
    route = monnify_api.post(VEND_URL, json=build_vend("SUCCESS"))

    provider.top_up(AIRTIME)

    assert json.loads(route.calls[0].request.body)["productCode"] == "13"


@pytest.mark.parametrize(
    "products",
    [[], [VOICE_BUNDLE], [TOP_UP, build_product("99", "AIRTIME", name="MTN Awuf Top-up")]],
    ids=["no product", "only a bundle", "two top-ups"],
)
def test_airtime_fails_unsent_without_a_single_top_up(provider, monnify_api, products):
    monnify_api.get(PRODUCTS_URL, json=build_page(products))
    route = monnify_api.post(VEND_URL, json=build_vend("SUCCESS"))

    assert provider.top_up(AIRTIME).outcome == "failed"
    assert route.call_count == 0


@pytest.mark.parametrize(
    ("vend_status", "expected_outcome"),
    [
        ("SUCCESS", "successful"),
        ("SUCCESSFUL", "successful"),
        ("FAILED", "failed"),
        ("IN_PROGRESS", "pending"),
        ("ON_HOLD", "pending"),
        (None, "pending"),
    ],
)
def test_only_vend_status_decides_the_outcome(provider, monnify_api, vend_status, expected_outcome):
    monnify_api.post(VEND_URL, json=build_vend(vend_status, status="PAID"))

    assert provider.pay_bill(BILL).outcome == expected_outcome


@pytest.mark.parametrize("fields", [{"metaData": {"token": TOKEN, "unit": 14.2}}, {"token": TOKEN}])
def test_token_is_read_from_either_field(provider, monnify_api, fields):
    monnify_api.post(VEND_URL, json=build_vend("SUCCESS", **fields))

    assert provider.pay_bill(BILL).token == "01234567890123456789"


def test_token_in_an_unexpected_field_is_kept_in_the_response_body(provider, monnify_api):
    monnify_api.post(VEND_URL, json=build_vend("SUCCESS", creditToken=TOKEN))

    result = provider.pay_bill(BILL)

    assert result.token is None
    assert TOKEN in result.response_body


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(build_vend("FAILED", metaData={"token": TOKEN}), id="failed with token"),
        pytest.param(build_vend("SUCCESS", vendAmount=100), id="another amount"),
        pytest.param(build_vend("ON_HOLD"), id="unrecognized status"),
    ],
)
def test_contradictory_vend_is_left_for_review(provider, monnify_api, body):
    monnify_api.post(VEND_URL, json=body)

    result = provider.pay_bill(BILL)

    assert result.outcome == "pending"
    assert result.alert.cause == f"provider_response_needs_review:{TRANSACTION_ID}"


def test_replaced_reference_is_stored_and_reported(provider, monnify_api):
    monnify_api.post(VEND_URL, json=build_vend("SUCCESS", vendReference="MFBP-MDR-1"))

    result = provider.pay_bill(BILL)

    assert (result.outcome, result.provider_ref) == ("successful", "MFBP-MDR-1")
    assert result.alert.cause.startswith("provider_reference_replaced:")


@pytest.mark.parametrize(
    ("status_response", "expected_outcome"),
    [
        ({"status": 404, "json": NOT_FOUND}, "failed"),
        ({"json": build_vend("SUCCESS")}, "successful"),
        ({"status": 503}, "pending"),
    ],
)
def test_status_query_decides_a_refused_vend(
    provider, monnify_api, status_response, expected_outcome
):
    monnify_api.post(VEND_URL, status=400, json=build_error("99"))
    monnify_api.get(VEND_STATUS_URL, **status_response)

    assert provider.pay_bill(BILL).outcome == expected_outcome


def test_generic_error_without_http_400_is_pending(provider, monnify_api):
    monnify_api.post(VEND_URL, json=build_error("99"))
    monnify_api.get(VEND_STATUS_URL, status=404, json=NOT_FOUND)

    assert provider.pay_bill(BILL).outcome == "pending"


def test_vend_that_times_out_is_not_resent(provider, monnify_api):
    route = monnify_api.post(VEND_URL, body=requests.ReadTimeout())

    with pytest.raises(ProviderUnavailableError):
        provider.pay_bill(BILL)

    assert route.call_count == 1


@pytest.mark.parametrize(
    ("provider_ref", "expected_reference"), [(None, REFERENCE), ("MFBP-MDR-1", "MFBP-MDR-1")]
)
def test_status_query_uses_the_stored_reference(
    provider, monnify_api, provider_ref, expected_reference
):
    monnify_api.get(
        f"{VEND_STATUS_URL}?reference={expected_reference}",
        json=build_vend("SUCCESS", vendReference=expected_reference, metaData={"token": TOKEN}),
    )

    result = provider.get_payment_status(replace(QUERY, provider_ref=provider_ref))

    assert (result.outcome, result.token) == ("successful", TOKEN)


def test_status_query_accepts_a_record_without_reference_and_amount(provider, monnify_api):
    record = {"transactionReference": "MFBP1", "vendStatus": "FAILED", "description": "Failed"}
    monnify_api.get(VEND_STATUS_URL, json=build_success(record))

    assert provider.get_payment_status(QUERY).outcome == "failed"


@pytest.mark.parametrize("http_status", [404, 200])
def test_unknown_reference_is_not_found(provider, monnify_api, http_status):
    monnify_api.get(VEND_STATUS_URL, status=http_status, json=NOT_FOUND)

    assert provider.get_payment_status(QUERY).outcome == "not_found"


def test_refused_status_query_has_no_outcome(provider, monnify_api):
    monnify_api.get(VEND_STATUS_URL, status=400, json=build_error("99", "Invalid reference"))

    with pytest.raises(ProviderUnavailableError):
        provider.get_payment_status(QUERY)


@pytest.mark.parametrize("vend_status", ["IN_PROGRESS", "PENDING", "PROCESSING"])
def test_ordinary_pending_status_raises_no_alert(provider, monnify_api, vend_status):
    monnify_api.post(VEND_URL, json=build_vend(vend_status))

    result = provider.pay_bill(BILL)

    assert (result.outcome, result.alert) == ("pending", None)


def test_fee_and_commission_are_rounded_to_kobo(provider, monnify_api):
    monnify_api.post(VEND_URL, json=build_vend("SUCCESS", payableAmount=1010.75, commission=12.346))

    result = provider.pay_bill(BILL)

    assert (result.fee_kobo, result.commission_kobo) == (1_075, 1_235)


@pytest.mark.parametrize("unit", ["14.2", 14.2])
def test_electricity_units_are_text(provider, monnify_api, unit):
    monnify_api.post(VEND_URL, json=build_vend("SUCCESS", metaData={"unit": unit}))

    assert provider.pay_bill(BILL).units == "14.2"
