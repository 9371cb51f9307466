"""A status response may omit the token that the response to the purchase contained."""

import pytest

from dev.fakes.monnify_responses import TRANSACTION_ID, build_error, build_validation, build_vend
from kaadi.gateways.payment_provider import BillOrder, PaymentKind, StatusQuery
from tests.helpers.monnify_account import VALIDATION_URL, VEND_STATUS_URL, VEND_URL

BILL = BillOrder(TRANSACTION_ID, 100_000, "product-ikedc-pre", "45012345678")
METADATA = {"token": "1234-5678"}


@pytest.fixture
def pay_and_query_bill(provider, monnify_api):
    def get_status_result(vend_response, status_response):
        monnify_api.post(VALIDATION_URL, json=build_validation())
        monnify_api.post(VEND_URL, json=vend_response)
        monnify_api.get(VEND_STATUS_URL, json=status_response)
        result = provider.pay_bill(BILL)
        query = StatusQuery(
            TRANSACTION_ID, PaymentKind.BILL, 100_000, result.provider_ref, result.response_body
        )
        return provider.get_payment_status(query)

    return get_status_result


@pytest.mark.parametrize("first_status", ["FAILED", "IN_PROGRESS"])
def test_failure_after_a_token_is_left_for_review(pay_and_query_bill, first_status):
    result = pay_and_query_bill(build_vend(first_status, metaData=METADATA), build_vend("FAILED"))

    assert result.outcome == "pending"
    assert result.alert.cause == f"provider_response_needs_review:{TRANSACTION_ID}"


def test_success_delivers_the_token_of_the_stored_response(pay_and_query_bill):
    result = pay_and_query_bill(build_vend("IN_PROGRESS", metaData=METADATA), build_vend("SUCCESS"))

    assert (result.outcome, result.token) == ("successful", "1234-5678")


@pytest.mark.parametrize(
    ("vend_response", "later_status"),
    [
        pytest.param(build_vend("IN_PROGRESS", metaData=METADATA), "FAILED", id="known field"),
        pytest.param(build_vend("SUCCESS", creditToken="1234"), "SUCCESS", id="unexpected field"),
    ],
)
def test_response_with_a_token_is_not_replaced(pay_and_query_bill, vend_response, later_status):
    assert pay_and_query_bill(vend_response, build_vend(later_status)).response_body is None


@pytest.mark.parametrize("vend_response", [build_vend("IN_PROGRESS"), build_error("99")])
def test_failure_without_a_token_replaces_the_stored_response(pay_and_query_bill, vend_response):
    result = pay_and_query_bill(vend_response, build_vend("FAILED"))

    assert result.outcome == "failed"
    assert "FAILED" in result.response_body


def test_metadata_that_is_not_an_object_is_ignored(pay_and_query_bill):
    response = build_vend("SUCCESS", metaData="Token: 1234-5678")

    assert pay_and_query_bill(response, response).outcome == "successful"
