import os

import pytest

from dev.factories import create_customer
from dev.processes import (
    WAIT_TIMEOUT_SECONDS,
    find_free_ports,
    run_gunicorn,
    run_process,
    wait_until,
)
from dev.settings import SERVER_DIRECTORY, DevEnvironment
from kaadi.production.key_check import WrongKeyError, check_hmac_key
from tests.helpers.database_proxy import build_proxied_url, run_database_proxy
from tests.helpers.dev_services import HttpClient
from tests.production.environment import CELERY_COMMAND, VALID_ENVIRONMENT

KEY = VALID_ENVIRONMENT["HMAC_KEY"]


@pytest.fixture
def is_accepted(use_hmac_key):
    def check_key(hmac_key):
        use_hmac_key(hmac_key)
        try:
            check_hmac_key()
        except WrongKeyError:
            return False
        return True

    return check_key


def test_empty_database_accepts_only_its_first_key(is_accepted):
    assert [is_accepted(key) for key in (KEY, KEY + "\n", KEY)] == [True, False, True]


def test_database_without_a_fingerprint_accepts_only_the_key_of_its_pins(use_hmac_key, is_accepted):
    use_hmac_key(KEY)
    create_customer()

    assert [is_accepted(key) for key in (KEY + "\n", KEY)] == [False, True]


def test_key_of_a_minority_of_the_pins_is_not_recorded(use_hmac_key, is_accepted):
    for key in (KEY + "\n", KEY, KEY):
        use_hmac_key(key)
        create_customer()

    assert [is_accepted(key) for key in (KEY + "\n", KEY)] == [False, True]


@pytest.fixture
def proxy_port():
    return find_free_ports(1)[0]


@pytest.fixture
def outage_environment(database_url, proxy_port):
    """Has a wrong key, and a database that is unreachable until a proxy runs on `proxy_port`."""
    check_hmac_key()
    addresses = {
        "DATABASE_URL": build_proxied_url(database_url, proxy_port),
        "REDIS_URL": DevEnvironment().redis_url,
    }
    return os.environ | VALID_ENVIRONMENT | addresses


def test_instance_that_started_during_an_outage_serves_nothing_with_a_wrong_key(
    tmp_path, database_url, proxy_port, outage_environment
):
    with run_gunicorn("kaadi.wsgi:app", tmp_path / "kaadi.log", outage_environment) as server:
        client = HttpClient(server.url)
        client.get("/health").raise_for_status()
        with run_database_proxy(database_url, proxy_port):
            response = client.post(
                "/auth/verify", json={"phone": "08031234567", "otpCode": "0" * 6}
            )

    assert response.status_code == 503
    assert response.json()["message"] == "HMAC_KEY is not the key of this database"


def test_worker_that_started_during_an_outage_exits_with_a_wrong_key(
    tmp_path, database_url, proxy_port, outage_environment
):
    command, log_path = [*CELERY_COMMAND, "worker"], tmp_path / "kaadi.log"

    with run_process(command, log_path, cwd=SERVER_DIRECTORY, env=outage_environment) as worker:
        wait_until(lambda: "hmac_key_not_checked" in log_path.read_text(), "the first check")
        with run_database_proxy(database_url, proxy_port):
            assert worker.wait(WAIT_TIMEOUT_SECONDS) == 4
