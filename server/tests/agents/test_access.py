import pytest

from dev.factories import create_agent, create_customer, create_super_agent

AGENT_ROUTES = [
    "GET /agent/home",
    "GET /agent/cards/270100000008",
    "POST /agent/sales",
    "GET /agent/outlet",
    "PUT /agent/outlet",
]
SUPER_AGENT_ROUTES = [
    "GET /superagent/home",
    "GET /superagent/agents",
    "GET /superagent/agents/00000000-0000-0000-0000-000000000000",
    "POST /superagent/allocations",
    "POST /superagent/allocations/preview",
    "PATCH /superagent/agents/00000000-0000-0000-0000-000000000000",
    "GET /superagent/invitee",
    "POST /superagent/invitations",
    "POST /superagent/losses",
    "POST /superagent/remittances",
    "POST /superagent/recalls",
    "POST /superagent/recalls/preview",
]
SHARED_ROUTES = ["GET /stock", "GET /stock/movements", "GET /debt", "GET /debt/history"]


def fetch_error_code(client, user, route):
    method, path = route.split()
    return client.open(path, method=method, headers=user.headers).json["code"]


@pytest.mark.parametrize("route", AGENT_ROUTES + SUPER_AGENT_ROUTES + SHARED_ROUTES)
def test_customer_is_forbidden(client, route):
    assert fetch_error_code(client, create_customer(), route) == "FORBIDDEN"


@pytest.mark.parametrize("route", SUPER_AGENT_ROUTES)
def test_agent_is_forbidden_on_super_agent_route(client, route):
    assert fetch_error_code(client, create_agent(), route) == "FORBIDDEN"


@pytest.mark.parametrize("route", AGENT_ROUTES)
def test_super_agent_is_forbidden_on_agent_route(client, route):
    assert fetch_error_code(client, create_super_agent(), route) == "FORBIDDEN"
