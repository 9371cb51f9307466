from datetime import timedelta

import pytest

from dev.factories import create_agent, create_customer, create_super_agent
from kaadi.clock import get_current_time
from tests.helpers.agents import (
    Group,
    sell_new_card,
)
from tests.helpers.commands import run_command
from tests.helpers.network import (
    get_json,
    list_event_names,
    patch_agent,
    post_acceptance,
    post_invitation,
    post_removal,
    put_outlet,
)
from tests.helpers.requests import (
    WRONG_PIN,
    generate_reference,
    post_with_pin,
    post_write,
)
from tests.helpers.state import (
    freeze_wallet,
)


@pytest.fixture
def super_agent():
    return create_super_agent()


@pytest.fixture
def customer():
    return create_customer()


@pytest.fixture
def invitation(client, super_agent, customer):
    return post_invitation(client, super_agent, customer.phone).json


def get_invitee(client, super_agent, phone):
    return client.get(
        "/superagent/invitee", query_string={"phone": phone}, headers=super_agent.headers
    )


def post_withdrawal(client, super_agent, invitation_id, **overrides):
    path = f"/superagent/invitations/{invitation_id}/withdrawal"
    return post_with_pin(client, super_agent, path, overrides)


def assert_closed(client, super_agent, customer, invitation):
    assert get_json(client, super_agent, "/superagent/invitations")["items"] == []
    assert get_json(client, customer, "/home")["invitations"] == []
    assert post_acceptance(client, customer, invitation["id"]).json["code"] == "INVITATION_CLOSED"


def test_invitation_of_a_frozen_super_agent_is_not_pending(
    client, super_agent, customer, invitation
):
    freeze_wallet(super_agent)

    assert_closed(client, super_agent, customer, invitation)


def test_lookup_shows_the_name(client, super_agent, customer):
    assert get_invitee(client, super_agent, customer.phone).json["name"] == "Amaka Obi"


def test_invitation_is_listed_for_both_parties(client, super_agent, customer, invitation):
    assert (invitation["name"], invitation["superAgentName"]) == ("Amaka Obi", "Hauwa Yusuf")
    assert get_json(client, super_agent, "/superagent/invitations")["items"] == [invitation]
    assert get_json(client, customer, "/home")["invitations"] == [invitation]


def test_invitation_reaches_the_customer_live(emitted_events, customer, invitation):
    assert list_event_names(emitted_events, customer) == ["network.updated"]


def test_acceptance_adds_the_agent_to_the_group(client, super_agent, customer, invitation):
    user = post_acceptance(client, customer, invitation["id"]).json

    [agent] = get_json(client, super_agent, "/superagent/agents")["items"]
    assert (user["role"], agent["name"]) == ("agent", "Amaka Obi")


def test_acceptance_is_replayed_after_the_role_has_changed(client, customer, invitation):
    reference = generate_reference()
    user = post_acceptance(client, customer, invitation["id"], reference=reference).json

    assert post_acceptance(client, customer, invitation["id"], reference=reference).json == user


def test_sending_withdrawing_and_accepting_require_the_pin(
    client, super_agent, customer, invitation
):
    responses = [
        post_invitation(client, super_agent, create_customer().phone, transactionPin=WRONG_PIN),
        post_withdrawal(client, super_agent, invitation["id"], transactionPin=WRONG_PIN),
        post_acceptance(client, customer, invitation["id"], transactionPin=WRONG_PIN),
    ]

    assert {response.json["code"] for response in responses} == {"PIN_INVALID"}


def test_only_the_parties_can_answer_or_withdraw(client, super_agent, invitation):
    responses = [
        post_acceptance(client, create_customer(), invitation["id"]),
        post_acceptance(client, super_agent, invitation["id"]),
        post_withdrawal(client, create_super_agent(), invitation["id"]),
    ]

    assert {response.json["code"] for response in responses} == {"NOT_FOUND"}


def test_declined_invitation_is_closed(client, super_agent, customer, invitation):
    post_write(client, customer, f"/invitations/{invitation['id']}/decline")

    assert_closed(client, super_agent, customer, invitation)


def test_withdrawn_invitation_is_closed(client, super_agent, customer, invitation):
    post_withdrawal(client, super_agent, invitation["id"])

    assert_closed(client, super_agent, customer, invitation)


def test_invitation_expires_after_seven_days(
    client, super_agent, customer, invitation, time_machine
):
    time_machine.move_to(get_current_time() + timedelta(days=7))

    assert_closed(client, super_agent, customer, invitation)


def test_acceptance_closes_other_invitations_permanently(client, super_agent, customer, invitation):
    other_group = Group(create_super_agent(), customer)
    other_invitation = post_invitation(client, other_group.super_agent, customer.phone).json
    post_acceptance(client, customer, other_invitation["id"])
    post_removal(client, other_group)

    assert_closed(client, super_agent, customer, invitation)


def test_invitation_of_a_demoted_super_agent_is_closed(client, super_agent, customer, invitation):
    run_command("accounts", "set-role", super_agent.phone, "customer")

    assert post_acceptance(client, customer, invitation["id"]).json["code"] == "INVITATION_CLOSED"


def test_returning_agent_starts_with_the_default_terms(client, group):
    put_outlet(client, group.agent)
    patch_agent(client, group, creditLimitKobo=0, isSuspended=True)
    post_removal(client, group)
    invitation = post_invitation(client, group.super_agent, group.agent.phone).json

    post_acceptance(client, group.agent, invitation["id"])

    assert sell_new_card(client, group).status_code == 200
    assert get_json(client, group.agent, "/agent/outlet")["outlet"]["isListed"] is False


@pytest.mark.parametrize("send_request", [get_invitee, post_invitation])
def test_refusal_names_its_cause(client, super_agent, customer, invitation, send_request):
    frozen_customer = create_customer()
    freeze_wallet(frozen_customer)
    expected_codes = {
        "08030000009": "RECIPIENT_NOT_FOUND",
        super_agent.phone: "RECIPIENT_IS_SELF",
        frozen_customer.phone: "RECIPIENT_FROZEN",
        create_agent().phone: "ALREADY_AGENT",
        customer.phone: "ALREADY_INVITED",
    }

    codes = {
        phone: send_request(client, super_agent, phone).json["code"] for phone in expected_codes
    }

    assert codes == expected_codes
