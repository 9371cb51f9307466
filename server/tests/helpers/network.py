"""Calls to the debt, invitation and outlet routes."""

from tests.helpers.requests import generate_reference, post_with_pin

OUTLET = {
    "name": "Eze Phones",
    "state": "Enugu",
    "town": "Nsukka",
    "address": "Opposite the post office",
    "isListed": True,
}


def get_json(client, user, path, **query):
    return client.get(path, query_string=query, headers=user.headers).json


def get_debt_kobo(client, user):
    return get_json(client, user, "/debt")["balanceKobo"]


def post_remittance(client, group, amount_kobo, **overrides):
    fields = {"agentId": str(group.agent.id), "amountKobo": amount_kobo}
    return post_with_pin(client, group.super_agent, "/superagent/remittances", fields | overrides)


def post_remittance_reversal(client, group, remittance_id, **overrides):
    path = f"/superagent/remittances/{remittance_id}/reversal"
    return post_with_pin(client, group.super_agent, path, overrides)


def patch_agent(client, group, **fields):
    super_agent = group.super_agent
    body = {"reference": generate_reference(), "transactionPin": super_agent.transaction_pin}
    path = f"/superagent/agents/{group.agent.id}"
    return client.patch(path, json=body | fields, headers=super_agent.headers)


def post_removal(client, group, **overrides):
    path = f"/superagent/agents/{group.agent.id}/removal"
    return post_with_pin(client, group.super_agent, path, overrides)


def post_invitation(client, super_agent, phone, **overrides):
    return post_with_pin(
        client, super_agent, "/superagent/invitations", {"phone": phone} | overrides
    )


def post_acceptance(client, customer, invitation_id, **overrides):
    return post_with_pin(client, customer, f"/invitations/{invitation_id}/acceptance", overrides)


def put_outlet(client, agent, **overrides):
    body = {"reference": generate_reference(), **OUTLET, **overrides}
    return client.put("/agent/outlet", json=body, headers=agent.headers)


def list_event_names(emitted_events, user):
    return [event.name for event in emitted_events if event.room == str(user.auth_id)]
