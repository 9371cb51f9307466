"""deploy/nginx.conf in front of the dev server."""

import os
import ssl
from contextlib import ExitStack, closing
from http.client import HTTPSConnection
from urllib.parse import urlsplit

import pytest
from flask import Flask, request
from PIL import Image
from pydantic_core import to_json

from dev.factories import create_customer
from dev.nginx import run_nginx
from dev.processes import WAIT_TIMEOUT_SECONDS, reserve_port, serve_in_thread, wait_until
from dev.settings import DevEnvironment
from tests.helpers.dev_services import DevServices, NginxClient
from tests.helpers.requests import generate_reference, post_wallet_transfer
from tests.helpers.support import encode_image

pytestmark = pytest.mark.nginx


@pytest.fixture(scope="module")
def gunicorn_url(tmp_path_factory, database_url):
    directory = tmp_path_factory.mktemp("services")
    services = DevServices(directory, database_url, DevEnvironment().redis_url)
    with services.run_web_server() as http_client:
        yield http_client.base_url


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def start_nginx(exit_stack, tmp_path):
    return lambda *urls: exit_stack.enter_context(run_nginx(urls, tmp_path / "nginx.log"))


@pytest.fixture
def client(start_nginx, gunicorn_url):
    return NginxClient(start_nginx(gunicorn_url))


@pytest.fixture
def stopped_instance_url(exit_stack):
    return f"http://127.0.0.1:{exit_stack.enter_context(reserve_port())}"


@pytest.fixture
def forwarded_paths():
    return []


@pytest.fixture
def recording_nginx(exit_stack, start_nginx, forwarded_paths):
    """nginx in front of a server that records each path in `forwarded_paths` and returns 404."""
    upstream = Flask(__name__)
    upstream.before_request(lambda: forwarded_paths.append(request.path))
    return start_nginx(exit_stack.enter_context(serve_in_thread(upstream)))


@pytest.fixture
def open_connection(exit_stack, recording_nginx):
    context = ssl.create_default_context(cafile=recording_nginx.certificate_path)
    address = urlsplit(recording_nginx.url).netloc

    def connect():
        connection = HTTPSConnection(address, context=context, timeout=WAIT_TIMEOUT_SECONDS)
        connection.connect()
        return exit_stack.enter_context(closing(connection))

    return connect


def test_json_is_compressed(client):
    response = client.get("/home", headers=create_customer(balance_kobo=100_000).headers)

    assert response.headers["Content-Encoding"] == "gzip"
    assert response.json()["wallet"]["balanceKobo"] == 100_000


def test_photo_of_9_mb_is_accepted(client):
    noise = Image.frombytes("RGB", (2_000, 1_500), os.urandom(9_000_000))
    message = {"reference": generate_reference(), "topic": "other", "body": ""}

    response = client.post(
        "/support/photo-messages",
        data={"message": to_json(message)},
        files={"photo": encode_image(noise, "PNG")},
        headers=create_customer().headers,
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("path", "byte_count"), [("/transfers", 70_000), ("/support/photo-messages", 12_000_000)]
)
def test_oversized_body_is_refused_with_a_code(recording_nginx, path, byte_count):
    response = NginxClient(recording_nginx).post(path, data=bytes(byte_count))

    assert (response.status_code, response.json()["code"]) == (413, "PAYLOAD_TOO_LARGE")


def test_unfinished_uploads_are_not_forwarded(recording_nginx, open_connection, forwarded_paths):
    for _ in range(24):
        headers = {"Content-Length": "10000000"}
        open_connection().request("POST", "/support/photo-messages", bytes(1_000_000), headers)

    NginxClient(recording_nginx).get("/health")

    assert forwarded_paths == ["/health"]


def test_flood_of_one_user_is_refused_while_another_user_is_served(
    recording_nginx, open_connection, forwarded_paths
):
    flooding_user, other_user = create_customer(), create_customer()

    for connection in [open_connection() for _ in range(600)]:
        connection.request("GET", "/wallet", headers=flooding_user.headers)
    NginxClient(recording_nginx).get("/home", headers=other_user.headers)

    wait_until(lambda: '"status":"429"' in recording_nginx.access_log_path.read_text(), "a refusal")
    assert "/home" in forwarded_paths


def test_payment_skips_a_stopped_instance(start_nginx, stopped_instance_url, gunicorn_url):
    client = NginxClient(start_nginx(stopped_instance_url, gunicorn_url))
    sender = create_customer(balance_kobo=100_000)

    response = post_wallet_transfer(client, sender, create_customer().phone, 10_000)

    assert response.json()["status"] == "successful"


def test_outage_of_every_instance_is_reported_with_a_code(start_nginx, stopped_instance_url):
    response = NginxClient(start_nginx(stopped_instance_url)).get("/wallet")

    assert (response.status_code, response.json()["code"]) == (503, "SERVICE_UNAVAILABLE")


def test_access_log_omits_the_url(recording_nginx):
    NginxClient(recording_nginx).get("/transactions?search=ngozi")

    assert "ngozi" not in wait_until(recording_nginx.access_log_path.read_text, "the log line")


def test_error_log_omits_the_url_during_an_outage(start_nginx, stopped_instance_url):
    nginx = start_nginx(stopped_instance_url)

    NginxClient(nginx).get("/transactions?search=ngozi")

    assert '"upstream_status":"502"' in wait_until(nginx.access_log_path.read_text, "the log line")
    assert "ngozi" not in nginx.error_log_path.read_text()
