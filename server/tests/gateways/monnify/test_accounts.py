import pytest
import requests

from dev.fakes.monnify_responses import build_account, build_error, build_success
from kaadi.gateways.payment_provider import ProviderUnavailableError, RecipientNotFoundError
from tests.helpers.monnify_account import ACCOUNT_URL, BALANCE_URL, BANKS_URL


def test_lookup_returns_the_unmodified_name(provider, monnify_api):
    monnify_api.get(ACCOUNT_URL, json=build_account("OKAFOR,  ADAEZE "))

    assert provider.lookup_account("058", "0123456785") == "OKAFOR,  ADAEZE "


def test_lookup_keeps_leading_zeros(provider, monnify_api):
    route = monnify_api.get(ACCOUNT_URL, json=build_account("ADAEZE OKAFOR"))

    provider.lookup_account("058", "0123456785")

    assert route.calls[0].request.url.endswith("?accountNumber=0123456785&bankCode=058")


def test_lookup_has_explicit_timeouts(provider, monnify_api):
    route = monnify_api.get(ACCOUNT_URL, json=build_account("ADAEZE OKAFOR"))

    provider.lookup_account("058", "0123456785")

    assert route.calls[0].request.req_kwargs["timeout"] == (5, 10)


@pytest.mark.parametrize(("http_status", "code"), [(404, "99"), (400, "99"), (200, 99)])
def test_invalid_account_is_not_found(provider, monnify_api, http_status, code):
    monnify_api.get(ACCOUNT_URL, status=http_status, json=build_error(code, "Invalid account"))

    with pytest.raises(RecipientNotFoundError):
        provider.lookup_account("058", "0123456785")


@pytest.mark.parametrize(
    "response",
    [
        pytest.param({"json": build_error("99", "Bank not available")}, id="bank outage"),
        pytest.param(
            {"status": 404, "json": build_error("99", "Account number could not be validated")},
            id="bank gives no answer",
        ),
        pytest.param({"status": 400, "json": build_error("99")}, id="unknown message"),
        pytest.param({"status": 403, "json": build_error("99")}, id="feature not activated"),
        pytest.param({"status": 404, "body": "<h1>Not Found</h1>"}, id="404 without envelope"),
        pytest.param({"status": 500, "json": build_error("99")}, id="server error"),
        pytest.param({"json": build_account("")}, id="empty name"),
    ],
)
def test_lookup_failure_is_not_reported_as_a_wrong_number(provider, monnify_api, response):
    monnify_api.get(ACCOUNT_URL, **response)

    with pytest.raises(ProviderUnavailableError):
        provider.lookup_account("058", "0123456785")


def test_connection_error_omits_the_account_number(provider, monnify_api):
    monnify_api.get(ACCOUNT_URL, body=requests.ConnectionError("url: ?accountNumber=0123456785"))

    with pytest.raises(ProviderUnavailableError) as raised:
        provider.lookup_account("058", "0123456785")

    assert str(raised.value) == "GET /api/v2/disbursements/account/validate raised ConnectionError"


def test_banks_are_listed_by_code(provider, monnify_api):
    banks = [{"name": "GTBank", "code": "058", "nipBankCode": "000013"}]
    monnify_api.get(BANKS_URL, json=build_success(banks))

    assert provider.list_banks() == {"058": "GTBank"}


def test_balance_is_the_available_balance_rounded_down(provider, monnify_api):
    balance = {"availableBalance": 2500.1275, "ledgerBalance": 9000}
    monnify_api.get(f"{BALANCE_URL}?accountNumber=3000000001", json=build_success(balance))

    assert provider.get_balance_kobo() == 250_012
