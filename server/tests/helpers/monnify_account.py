"""The Monnify account and URLs that tests intercept with `responses`."""

from dev.fakes.monnify_responses import build_signature_header
from kaadi.gateways.monnify.provider import MonnifyPaymentProvider
from kaadi.gateways.monnify.settings import MonnifySettings

BASE_URL = "https://monnify.test"
API_KEY = "MK_TEST_KEY"
SECRET_KEY = "test-secret-key"

LOGIN_URL = f"{BASE_URL}/api/v1/auth/login"
BANKS_URL = f"{BASE_URL}/api/v1/banks"
ACCOUNT_URL = f"{BASE_URL}/api/v2/disbursements/account/validate"
BALANCE_URL = f"{BASE_URL}/api/v2/disbursements/wallet-balance"
PAYOUT_URL = f"{BASE_URL}/api/v2/disbursements/single"
PAYOUT_STATUS_URL = f"{PAYOUT_URL}/summary"
PAYOUT_SEARCH_URL = f"{BASE_URL}/api/v2/disbursements/search-transactions"
BILLERS_URL = f"{BASE_URL}/api/v1/vas/bills-payment/billers"
PRODUCTS_URL = f"{BASE_URL}/api/v1/vas/bills-payment/biller-products"
VALIDATION_URL = f"{BASE_URL}/api/v1/vas/bills-payment/validate-customer"
VEND_URL = f"{BASE_URL}/api/v1/vas/bills-payment/vend"
VEND_STATUS_URL = f"{BASE_URL}/api/v1/vas/bills-payment/requery"


def create_monnify_provider(base_url=BASE_URL):
    return MonnifyPaymentProvider(
        MonnifySettings(
            monnify_base_url=base_url,
            monnify_api_key=API_KEY,
            monnify_secret_key=SECRET_KEY,
            monnify_wallet_account_number="3000000001",
        )
    )


def sign_webhook(body, secret_key=SECRET_KEY):
    return build_signature_header(body, secret_key)
