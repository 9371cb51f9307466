from datetime import UTC, datetime

import pytest

from dev.fakes.monnify_responses import REFERENCE, TRANSACTION_ID, build_success
from kaadi.gateways.payment_provider import ProviderOutcome, ProviderPayout
from tests.helpers.monnify_account import PAYOUT_SEARCH_URL

START = datetime(2027, 1, 8, tzinfo=UTC)
END = datetime(2027, 1, 9, tzinfo=UTC)


def build_item(reference, created_on="2027-01-08T09:30:00.000+0000"):
    return {"reference": reference, "amount": 1000.5, "status": "REVERSED", "createdOn": created_on}


def register_pages(monnify_api, *pages):
    url = (
        f"{PAYOUT_SEARCH_URL}?sourceAccountNumber=3000000001"
        "&startDate=1799366400000&endDate=1799452800000&pageSize=100"
    )
    for page_index, items in enumerate(pages):
        body = build_success({"content": items, "totalPages": len(pages)})
        monnify_api.get(f"{url}&pageNo={page_index}", json=body)


@pytest.mark.parametrize("offset", ["+0000", "+00:00"])
def test_item_is_converted_to_a_payout(provider, monnify_api, offset):
    register_pages(monnify_api, [build_item(REFERENCE, f"2027-01-08T09:30:00.000{offset}")])

    assert provider.search_payouts(START, END) == [
        ProviderPayout(
            REFERENCE,
            TRANSACTION_ID,
            100_050,
            ProviderOutcome.FAILED,
            datetime(2027, 1, 8, 9, 30, tzinfo=UTC),
        )
    ]


def test_every_page_is_read_without_duplicates(provider, monnify_api):
    first, second, third = build_item("first"), build_item("second"), build_item("third")
    register_pages(monnify_api, [first], [first, second], [third])

    payouts = provider.search_payouts(START, END)

    assert [payout.reference for payout in payouts] == ["first", "second", "third"]


def test_dashboard_payout_has_no_transaction_id(provider, monnify_api):
    register_pages(monnify_api, [build_item("dashboard-payout-1")])

    assert provider.search_payouts(START, END)[0].transaction_id is None


def test_empty_result_has_no_pages(provider, monnify_api):
    monnify_api.get(PAYOUT_SEARCH_URL, json=build_success({"content": [], "totalPages": 0}))

    assert provider.search_payouts(START, END) == []
