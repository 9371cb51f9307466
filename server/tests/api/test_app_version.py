import pytest

from dev.factories import create_customer


@pytest.fixture(autouse=True)
def set_minimum_version(override_settings):
    override_settings(min_app_version="1.9.0")


@pytest.mark.parametrize(
    ("version", "expected_status"),
    [("1.8.99", 426), ("1.9.0", 200), ("1.10.0", 200), ("2.0.0", 200), ("latest", 422)],
)
def test_version_is_compared_numerically(client, version, expected_status):
    headers = create_customer().headers | {"X-App-Version": version}

    assert client.get("/me", headers=headers).status_code == expected_status


def test_old_app_is_told_to_update_before_authentication(client):
    assert client.get("/me", headers={"X-App-Version": "1.1.0"}).json["code"] == "UPDATE_REQUIRED"


def test_client_without_a_version_is_served(client):
    assert client.get("/me", headers=create_customer().headers).status_code == 200
