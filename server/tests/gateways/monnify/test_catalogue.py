import pytest

from dev.fakes.monnify_responses import build_biller, build_page, build_product
from kaadi.gateways.payment_provider import (
    BillCategory,
    Biller,
    Network,
    Plan,
    ProviderUnavailableError,
)
from tests.helpers.monnify_account import BILLERS_URL, PRODUCTS_URL

IKEJA_ELECTRIC = Biller("biller-ikedc", "Ikeja Electric", BillCategory.ELECTRICITY)


def test_paging_starts_at_zero_and_ends_without_a_next_page(provider, monnify_api):
    url = f"{BILLERS_URL}?category_code=CABLE_TV&size=100"
    monnify_api.get(f"{url}&page=0", json=build_page([build_biller("dstv", "CABLE_TV")], 1))
    monnify_api.get(f"{url}&page=1", json=build_page([build_biller("gotv", "CABLE_TV")]))

    assert provider.list_billers(BillCategory.TV) == [
        Biller("dstv", "DSTV", BillCategory.TV),
        Biller("gotv", "GOTV", BillCategory.TV),
    ]


def test_endless_paging_is_an_error(provider, monnify_api):
    monnify_api.get(BILLERS_URL, json=build_page([], next_page=1))

    with pytest.raises(ProviderUnavailableError, match="more than 50 pages"):
        provider.list_billers(BillCategory.TV)


def test_billers_of_other_categories_are_omitted(provider, monnify_api):
    billers = [build_biller("spectranet", "DATA"), build_biller("bet9ja", "BETTING")]
    monnify_api.get(BILLERS_URL, json=build_page(billers))

    billers = provider.list_billers(BillCategory.INTERNET)

    assert [biller.code for biller in billers] == ["spectranet"]


def test_data_plans_omit_the_airtime_product(provider, monnify_api):
    products = [build_product("14", "AIRTIME"), build_product("7", "DATA_BUNDLE", price="499.99")]
    monnify_api.get(
        f"{PRODUCTS_URL}?biller_code=9MOBILE&page=0&size=100", json=build_page(products)
    )

    assert provider.list_plans(Network.NINE_MOBILE) == [Plan("7", "Product 7", price_kobo=49_999)]


def test_product_categories_may_be_an_array(provider, monnify_api):
    product = build_product("7", "DATA_BUNDLE", price=500)
    product["categories"] = [product.pop("category")]
    monnify_api.get(PRODUCTS_URL, json=build_page([product]))

    assert [plan.code for plan in provider.list_plans(Network.MTN)] == ["7"]


@pytest.mark.parametrize(
    ("unit", "expected_days"),
    [("DAILY", 2), ("WEEKLY", 14), ("MONTHLY", 60), ("HOURLY", None), (None, None)],
)
def test_validity_is_converted_to_days(provider, monnify_api, unit, expected_days):
    metadata = {"volume": 750, "duration": 2, "durationUnit": unit}
    product = build_product("7", "DATA_BUNDLE", price=500, metadata=metadata)
    monnify_api.get(PRODUCTS_URL, json=build_page([product]))

    assert provider.list_plans(Network.MTN)[0].validity_days == expected_days


@pytest.mark.parametrize("price", [None, 0, 99.999, "free"])
def test_product_without_a_usable_price_is_omitted(provider, monnify_api, price):
    products = [
        build_product("7", "DATA_BUNDLE", price=price),
        build_product("8", "DATA_BUNDLE", price=500),
    ]
    monnify_api.get(PRODUCTS_URL, json=build_page(products))

    assert [plan.code for plan in provider.list_plans(Network.MTN)] == ["8"]


def test_open_product_has_limits_and_no_price(provider, monnify_api):
    product = build_product("1", "ELECTRICITY", minAmount=500.0, maxAmount=500_000.0)
    monnify_api.get(PRODUCTS_URL, json=build_page([product]))

    assert provider.list_plans(IKEJA_ELECTRIC) == [
        Plan("1", "Product 1", minimum_kobo=50_000, maximum_kobo=50_000_000)
    ]


@pytest.mark.parametrize(
    ("code", "name", "expected_meter_type"),
    [
        ("product-ikedc-pre", "Ikeja Electric", "prepaid"),
        ("product-ikedc-post", "Ikeja Electric", "postpaid"),
        ("21", "IKEDC_PREPAID", "prepaid"),
        ("22", "Ikeja Post-Paid", "postpaid"),
        ("23", "Premium connection", None),
    ],
)
def test_meter_type_is_read_from_code_or_name(
    provider, monnify_api, code, name, expected_meter_type
):
    monnify_api.get(PRODUCTS_URL, json=build_page([build_product(code, "ELECTRICITY", name=name)]))

    assert provider.list_plans(IKEJA_ELECTRIC)[0].meter_type == expected_meter_type
