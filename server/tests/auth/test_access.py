from datetime import timedelta

import jwt
import pytest

from dev.factories import create_customer
from kaadi.auth.access import get_access_rule
from kaadi.db.models.users import Role
from tests.helpers.state import set_user_columns


def test_every_route_declares_who_may_call_it(app):
    undeclared_endpoints = [
        endpoint for endpoint, view in app.view_functions.items() if get_access_rule(view) is None
    ]

    assert undeclared_endpoints == []


def test_only_sign_in_health_receipt_and_webhook_routes_are_anonymous(app):
    anonymous_paths = [
        route.rule
        for route in app.url_map.iter_rules()
        if not get_access_rule(app.view_functions[route.endpoint]).requires_token
    ]

    expected_prefixes = ("/auth/otp", "/auth/verify", "/health", "/ready", "/r/", "/webhooks/")
    assert [path for path in anonymous_paths if not path.startswith(expected_prefixes)] == []


def test_view_without_access_rule_is_forbidden(app, client, monkeypatch):
    monkeypatch.setitem(app.view_functions, "account.get_user", lambda: "private data")

    assert client.get("/me", headers=create_customer().headers).status_code == 403


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Basic dTpw", "Bearer é"])
def test_missing_or_malformed_token_is_unauthenticated(client, header):
    response = client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "UNAUTHENTICATED")


def test_token_signed_with_another_key_is_unauthenticated(client):
    claims = {"sub": str(create_customer().auth_id)}
    token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29, 200), (31, 401)])
def test_token_lasts_thirty_days(client, time_machine, elapsed_days, expected_status):
    customer = create_customer()
    time_machine.move_to(timedelta(days=elapsed_days))

    assert client.get("/me", headers=customer.headers).status_code == expected_status


def test_sign_out_revokes_token(client):
    customer = create_customer()

    client.post("/auth/sign-out", headers=customer.headers)

    assert client.get("/me", headers=customer.headers).status_code == 401


def test_role_is_read_from_database_on_each_request(client):
    customer = create_customer()
    set_user_columns(customer, role=Role.SUPER_AGENT)

    assert client.get("/me", headers=customer.headers).json["role"] == "super_agent"


def test_authentication_precedes_validation(client):
    assert client.post("/transfers", json={}).status_code == 401
