"""The output of `python -m dev`, its /dev routes and its CORS headers."""

import os
import re
import sys
from uuid import uuid4

import pypdfium2
import pytest

from dev.databases import create_temporary_database, delete_redis_keys, drop_database
from dev.factories import Login
from dev.processes import LOOPBACK_ADDRESS, find_free_ports, is_listening, run_process, wait_until
from dev.settings import SERVER_DIRECTORY, DevEnvironment
from tests.helpers.dev_services import HttpClient
from tests.helpers.requests import post_airtime, post_bank_transfer, post_bill, post_card_lookup


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("dev") / "server.log"


@pytest.fixture(scope="module")
def client(log_path):
    [port] = find_free_ports(1)
    with create_temporary_database() as database_url:
        # The entry point must create the database itself.
        drop_database(database_url)
        environment = os.environ | {"DATABASE_URL": database_url, "PORT": str(port)}
        command = [sys.executable, "-m", "dev"]
        with run_process(command, log_path, cwd=SERVER_DIRECTORY, env=environment):
            wait_until(lambda: is_listening(port), f"the dev server; see {log_path}")
            yield HttpClient(f"http://{LOOPBACK_ADDRESS}:{port}")
        delete_redis_keys(DevEnvironment().redis_url, database_url)


@pytest.fixture(autouse=True)
def reset_provider_modes(client):
    client.put("/dev/provider", json=dict.fromkeys(["payout", "topUp", "payBill"], "successful"))


def post_user(client, role="customer", **fields):
    user = client.post("/dev/users", json={"role": role, **fields}).json()
    return Login(user["id"], None, user["phone"], None, user["accessToken"], user["transactionPin"])


def request_otp_code(client, phone):
    client.post("/auth/otp", json={"phone": phone})
    return client.get("/dev/sms", params={"phone": phone}).json()["otpCode"]


@pytest.mark.parametrize(
    ("label", "role"),
    [("Customer", "customer"), ("Agent", "agent"), ("Super agent", "super_agent")],
)
def test_printed_login_signs_in_with_its_role(client, log_path, label, role):
    [phone] = re.findall(rf"{label} +(\d{{4}} \d{{3}} \d{{4}})", log_path.read_text())
    [pin] = re.findall(r"transaction PIN (\d{4})", log_path.read_text())

    body = {"phone": phone, "otpCode": request_otp_code(client, phone), "transactionPin": pin}

    assert client.post("/auth/verify", json=body).json()["user"]["role"] == role


def test_printed_card_pins_are_unused(client, log_path):
    card_pins = re.findall(r"\d{4} \d{4} \d{4} \d{4}", log_path.read_text())
    customer = post_user(client)

    cards = [post_card_lookup(client, customer, card_pin).json() for card_pin in card_pins]

    assert [card["valueKobo"] for card in cards] == [100_000, 200_000, 500_000, 500_000]


def test_printed_link_serves_a_sheet_of_unsold_cards(client, log_path):
    [path] = re.findall(r"http://localhost:\d+(\S+\.pdf)", log_path.read_text())
    sheet = pypdfium2.PdfDocument(client.get(path).content)[0]
    card_pin = re.findall(r"\d{4} \d{4} \d{4} \d{4}", sheet.get_textpage().get_text_bounded())[0]

    response = post_card_lookup(client, post_user(client), card_pin)

    assert response.json()["code"] == "CARD_NOT_ACTIVE"


def test_sms_code_is_printed(client, log_path):
    otp_code = request_otp_code(client, "08030000001")

    assert f"SMS to +2348030000001: {otp_code}" in log_path.read_text()


def test_sms_route_returns_404_before_a_code_is_sent(client):
    assert client.get("/dev/sms", params={"phone": "08030000002"}).status_code == 404


def test_unknown_super_agent_is_404(client):
    response = client.post("/dev/users", json={"role": "agent", "superAgentId": str(uuid4())})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("field", "post_payment"),
    [("payout", post_bank_transfer), ("topUp", post_airtime), ("payBill", post_bill)],
)
def test_provider_mode_applies_to_new_payments(client, field, post_payment):
    client.put("/dev/provider", json={field: "failed"})

    response = post_payment(client, post_user(client, balanceKobo=100_000), 50_000)

    assert response.json()["status"] == "reversed"


def test_user_provider_mode_applies_to_that_user_only(client):
    users = [post_user(client, balanceKobo=100_000) for _ in range(2)]
    client.put("/dev/provider/user", json={"userId": users[0].id, "mode": "failed"})

    statuses = [post_airtime(client, user, 50_000).json()["status"] for user in users]

    assert statuses == ["reversed", "successful"]


def test_requery_settles_a_new_pending_payment(client):
    customer = post_user(client, balanceKobo=100_000)
    client.put("/dev/provider", json={"topUp": "timeout"})
    payment = post_airtime(client, customer, 50_000).json()
    client.put("/dev/provider", json={"topUp": "successful"})

    client.post("/dev/requery")

    settled_payment = client.get(f"/transactions/{payment['id']}", headers=customer.headers).json()
    assert (payment["status"], settled_payment["status"]) == ("pending", "successful")


def test_preview_can_read_the_date_header_of_a_refusal(client):
    response = client.get("/me", headers={"Origin": "http://localhost:8082"})

    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:8082"
    assert response.headers["Access-Control-Expose-Headers"] == "Date"
