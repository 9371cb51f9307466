import json
import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from uuid import UUID

import pytest

from dev.factories import create_card, create_customer
from dev.fakes.monnify_responses import build_event
from dev.processes import WAIT_TIMEOUT_SECONDS, wait_until
from kaadi.auth.random_digits import generate_digits
from kaadi.payments.order_log import parse_logged_orders
from tests.helpers.monnify_account import sign_webhook
from tests.helpers.monnify_server import ACCESS_TOKEN
from tests.helpers.requests import BANK_ACCOUNT, generate_reference
from tests.helpers.sockets import wait_for_event
from tests.production.deployment import run_deployment
from tests.production.environment import VALID_ENVIRONMENT

pytestmark = [pytest.mark.kannel, pytest.mark.nginx]

# The leading zero keeps it from matching a process ID or port in the logs.
TRANSACTION_PIN = "0739"


@dataclass(frozen=True)
class Customer:
    otp_code: str
    access_token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}


@pytest.fixture(scope="module")
def deployment(tmp_path_factory, database_url):
    with run_deployment(tmp_path_factory.mktemp("deployment"), database_url) as running_deployment:
        yield running_deployment


@pytest.fixture(autouse=True)
def monnify(deployment):
    deployment.monnify.reset()
    return deployment.monnify


@pytest.fixture
def customer(deployment):
    """Requests a code from the first instance and verifies it on the second."""
    phone = f"+234803{generate_digits(7)}"
    deployment.first_instance.send_request("POST", "/auth/otp", json={"phone": phone})
    otp_code = re.search(r"\d{6}", deployment.kannel.wait_for_sms(phone).text).group()
    session = deployment.second_instance.send_request(
        "POST", "/auth/verify", json={"phone": phone, "otpCode": otp_code}
    )
    customer = Customer(otp_code, session.json()["accessToken"])
    profile = {
        "reference": generate_reference(),
        "fullName": "Amaka Obi",
        "transactionPin": TRANSACTION_PIN,
    }
    deployment.first_instance.send_request(
        "PUT", "/me/profile", json=profile, headers=customer.headers
    ).raise_for_status()
    return customer


@pytest.fixture
def card_pin(use_hmac_key):
    """The PIN of a sold ₦1,000 card, hashed with the deployment's key."""
    use_hmac_key(VALID_ENVIRONMENT["HMAC_KEY"])
    return create_card(100_000).card_pin


def send_deposit(instance, customer, card_pin):
    deposit = {"reference": generate_reference(), "cardPin": card_pin, **BANK_ACCOUNT}
    return instance.send_request("POST", "/deposits", json=deposit, headers=customer.headers).json()


def test_code_sent_through_kannel_signs_the_user_in(deployment, customer):
    response = deployment.second_instance.send_request("GET", "/me", headers=customer.headers)

    assert response.json()["fullName"] == "Amaka Obi"


def test_registered_number_gets_its_code_while_sign_ups_are_paused(deployment):
    instance = deployment.start_web_instance(SIGN_UP_LIMIT_PER_NETWORK="1/day")
    instance.send_request("POST", "/auth/otp", json={"phone": "+2348060000001"})
    phone = create_customer().phone

    response = instance.send_request("POST", "/auth/otp", json={"phone": phone})

    assert response.json()["signUpPauseSeconds"] is not None
    assert "is your Kaadi code" in deployment.kannel.wait_for_sms(phone).text


def test_deposit_is_paid_out_through_the_provider(deployment, monnify, customer, card_pin):
    deposit = send_deposit(deployment.first_instance, customer, card_pin)

    [payout] = monnify.payouts_by_reference.values()
    assert deposit["status"] == "successful"
    assert (payout["amount"], payout["destinationAccountName"]) == (1000, "ADAEZE OKAFOR")


def test_update_reaches_a_socket_on_the_other_instance(deployment, customer, card_pin):
    with deployment.second_instance.record_events(customer.access_token) as events:
        deposit = send_deposit(deployment.first_instance, customer, card_pin)

        transaction = wait_for_event(events, "transaction.updated", status="successful")

    assert transaction["id"] == deposit["id"]


def test_worker_refunds_a_reversal_after_its_webhook(deployment, monnify, customer, card_pin):
    deposit = send_deposit(deployment.first_instance, customer, card_pin)
    monnify.payout_status = "REVERSED"
    body = build_event("REVERSED_DISBURSEMENT", UUID(deposit["id"]).hex)

    with deployment.second_instance.record_events(customer.access_token) as events:
        deployment.first_instance.send_request(
            "POST", "/webhooks/payment-provider", data=body, headers=sign_webhook(body)
        )

        refund = wait_for_event(events, "transaction.updated", type="card_fund")

    assert refund["balanceAfterKobo"] == 100_000


def test_shutdown_finishes_a_payment_in_progress(deployment, monnify, customer, card_pin):
    instance = deployment.start_web_instance()
    monnify.can_respond.clear()

    with ThreadPoolExecutor() as executor, instance.record_events(customer.access_token) as events:
        deposit = executor.submit(send_deposit, instance, customer, card_pin)
        wait_until(lambda: monnify.payouts_by_reference, "the payout request")
        instance.process.terminate()
        wait_for_event(events, "disconnect")
        monnify.can_respond.set()

        assert deposit.result()["status"] == "successful"
        assert instance.process.wait(WAIT_TIMEOUT_SECONDS) == 0


def test_refused_sms_does_not_count_toward_the_send_limit(deployment):
    instance = deployment.start_web_instance(KANNEL_PASSWORD="wrong-password")

    responses = [
        instance.send_request("POST", "/auth/otp", json={"phone": "08031234567"}) for _ in range(6)
    ]

    assert [response.json()["code"] for response in responses] == ["SMS_NOT_SENT"] * 6


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_instance_is_live_and_ready(deployment, path):
    assert deployment.first_instance.send_request("GET", path).status_code == 200


def test_instance_without_its_database_is_live_but_not_ready(deployment, database_url):
    instance = deployment.start_web_instance(DATABASE_URL=f"{database_url}_missing")

    assert instance.send_request("GET", "/health").status_code == 200
    assert instance.send_request("GET", "/ready").status_code == 503


@pytest.mark.parametrize(
    "route",
    [
        "GET /dev/sms",
        "POST /dev/users",
        "POST /dev/cards",
        "PUT /dev/provider",
        "POST /dev/requery",
    ],
)
def test_dev_route_is_not_served(deployment, route):
    assert deployment.first_instance.send_request(*route.split()).status_code == 404


def test_request_is_logged_with_its_id_and_the_address_that_the_proxy_saw(deployment):
    headers = {"X-Forwarded-For": "203.0.113.7"}

    response = deployment.first_instance.send_request("GET", "/wallet?q=private", headers=headers)

    request_id = response.headers["X-Request-ID"]
    [line] = [line for line in deployment.read_logs().splitlines() if request_id in line]
    entry = json.loads(line)
    assert (entry["route"], entry["status"]) == ("/wallet", 401)
    assert entry["client_address"] == "127.0.0.1"


def test_provider_misconfiguration_is_emailed(deployment, monnify, customer, card_pin):
    monnify.payout_status = "PENDING_AUTHORIZATION"

    send_deposit(deployment.first_instance, customer, card_pin)

    [email] = wait_until(lambda: deployment.smtp_server.messages, "the alert email")
    assert email["To"] == "operator@kaadi.test"
    assert email["Subject"] == "Kaadi alert: provider payout otp enabled"


def test_logged_deposit_names_its_card(deployment, customer, card_pin):
    send_deposit(deployment.first_instance, customer, card_pin)

    orders = parse_logged_orders(deployment.read_logs().splitlines())

    assert ["270100000008"] in [order.card_serials for order in orders]


def test_logs_contain_no_secret(deployment, customer, card_pin):
    with deployment.second_instance.record_events(customer.access_token):
        send_deposit(deployment.first_instance, customer, card_pin)
    configured_secrets = [
        value for name, value in VALID_ENVIRONMENT.items() if name.endswith(("_KEY", "_PASSWORD"))
    ]
    user_secrets = [customer.otp_code, customer.access_token, TRANSACTION_PIN, card_pin]

    assert '"route": "/deposits"' in deployment.read_logs()
    assert deployment.find_logged_values([*user_secrets, *configured_secrets, ACCESS_TOKEN]) == []
