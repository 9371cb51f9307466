"""Stores transactions without moving money, and reads them through the API."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import insert

from kaadi.db.models.transactions import Transaction
from kaadi.runtime import begin_transaction
from kaadi.transactions.counterparties import WalletCounterparty

DEFAULT_COUNTERPARTY = WalletCounterparty(phone="+2349099999999", full_name="Ngozi Umeh")


def add_transaction(
    user, created_at="2027-01-05T12:00:00Z", counterparty=DEFAULT_COUNTERPARTY, **overrides
):
    """Insert a successful wallet transfer of 100,000 kobo and return its ID."""
    time = datetime.fromisoformat(created_at)
    columns = {
        "id": uuid4(),
        "user_id": user.id,
        "reference": uuid4(),
        "type": "transfer_wallet",
        "status": "successful",
        "direction": "debit",
        "amount_kobo": 100_000,
        "fee_kobo": 0,
        "counterparty": counterparty.model_dump(mode="json"),
        "requires_token": False,
        "created_at": time,
        "completed_at": None if overrides.get("status") == "pending" else time,
    }
    with begin_transaction() as connection:
        connection.execute(insert(Transaction), columns | overrides)
    return str(columns["id"])


def get_history(client, user, **query):
    return client.get("/transactions", query_string=query, headers=user.headers)


def list_history_values(client, user, field_name, **query):
    return [item[field_name] for item in get_history(client, user, **query).json["items"]]


def list_history_ids(client, user, **query):
    return list_history_values(client, user, "id", **query)


def get_statistics(client, user, **overrides):
    query = {"startDate": "2027-01-04", "endDate": "2027-01-10"} | overrides
    return client.get("/stats", query_string=query, headers=user.headers)
