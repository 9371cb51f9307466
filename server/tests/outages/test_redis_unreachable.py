import pytest

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from dev.processes import LOOPBACK_ADDRESS, reserve_port
from kaadi.gateways.payment_provider import PaymentKind
from tests.helpers.dev_services import DevServices
from tests.helpers.redis_server import run_redis_server
from tests.helpers.requests import (
    UNKNOWN_CARD_PIN,
    WRONG_PIN,
    build_wrong_code,
    post_airtime,
    post_bank_transfer,
    post_bill,
    post_card_lookup,
    post_data,
    post_deposit,
    post_redemption,
    post_wallet_transfer,
)
from tests.helpers.support import post_support_message

PHONE = "+2348030000001"
PAYMENTS = {
    "funding": lambda client, user: post_redemption(client, user, create_card().card_pin),
    "deposit": lambda client, user: post_deposit(client, user, create_card().card_pin),
    "wallet transfer": lambda client, user: post_wallet_transfer(
        client, user, create_customer().phone, 10_000
    ),
    "bank transfer": lambda client, user: post_bank_transfer(client, user, 10_000),
    "airtime": lambda client, user: post_airtime(client, user, 10_000),
    "data": post_data,
    "bill": lambda client, user: post_bill(client, user, 50_000),
}


@pytest.fixture(scope="module")
def refusing_redis_url():
    with reserve_port() as port:
        yield f"redis://{LOOPBACK_ADDRESS}:{port}/0"


@pytest.fixture(scope="module")
def hung_redis_url(tmp_path_factory):
    """The port accepts connections and never responds."""
    with run_redis_server(tmp_path_factory.mktemp("redis")) as redis_server:
        redis_server.pause()
        yield redis_server.url


@pytest.fixture(scope="module", params=["refusing_redis_url", "hung_redis_url"])
def client(request, tmp_path_factory, database_url):
    redis_url = request.getfixturevalue(request.param)
    services = DevServices(tmp_path_factory.mktemp("services"), database_url, redis_url)
    with services.run_web_server() as http_client:
        yield http_client


@pytest.fixture
def customer():
    return create_customer(balance_kobo=200_000)


@pytest.mark.parametrize("post_payment", PAYMENTS.values(), ids=PAYMENTS.keys())
def test_payment_succeeds(client, customer, post_payment):
    assert post_payment(client, customer).json()["status"] == "successful"


def test_pending_payment_is_accepted_without_its_requery_task(client, customer, payment_provider):
    payment_provider.set_mode(PaymentKind.TOP_UP, FakeMode.PENDING)

    assert post_airtime(client, customer, 10_000).json()["status"] == "pending"


def test_sign_in_succeeds(client, sms_sender):
    client.post("/auth/otp", json={"phone": PHONE})
    otp_code = sms_sender.get_latest_otp_code(PHONE)

    response = client.post("/auth/verify", json={"phone": PHONE, "otpCode": otp_code})

    assert response.json()["user"]["phone"] == PHONE


def test_support_message_is_stored(client, customer):
    assert post_support_message(client, customer, "Hello").json()["body"] == "Hello"


def test_transaction_pin_lock_holds(client, customer):
    for _ in range(3):
        post_airtime(client, customer, 10_000, transactionPin=WRONG_PIN)

    assert post_airtime(client, customer, 10_000).json()["code"] == "PIN_LOCKED"


def test_card_entry_lock_holds(client, customer):
    for _ in range(5):
        post_card_lookup(client, customer, UNKNOWN_CARD_PIN)

    response = post_card_lookup(client, customer, create_card().card_pin)

    assert response.json()["code"] == "CARD_ENTRY_LOCKED"


def test_otp_lock_holds(client, sms_sender):
    client.post("/auth/otp", json={"phone": PHONE})
    wrong_code = build_wrong_code(sms_sender.get_latest_otp_code(PHONE))
    for _ in range(5):
        client.post("/auth/verify", json={"phone": PHONE, "otpCode": wrong_code})

    assert client.post("/auth/otp", json={"phone": PHONE}).json()["code"] == "OTP_LOCKED"


def test_rate_limit_is_counted_in_memory(client, customer):
    responses = [
        client.post("/lookups/wallet", json={"phone": PHONE}, headers=customer.headers)
        for _ in range(31)
    ]

    assert responses[-1].json()["code"] == "RATE_LIMITED"
