"""Saves the recipient of a successful payment."""

from uuid import UUID

from sqlalchemy import Connection
from sqlalchemy.dialects.postgresql import insert

from kaadi.clock import get_current_time
from kaadi.db.models.transactions import Beneficiary
from kaadi.transactions.counterparties import Counterparty

_insert = insert(Beneficiary)
_UPSERT_BENEFICIARY = _insert.inline().on_conflict_do_update(
    index_elements=[Beneficiary.user_id, Beneficiary.kind, Beneficiary.recipient_key],
    set_={"recipient": _insert.excluded.recipient, "last_used_at": _insert.excluded.last_used_at},
)


def save_beneficiary(connection: Connection, user_id: UUID, recipient: Counterparty) -> None:
    """Insert the recipient or make it the most recent one. An existing label is kept."""
    connection.execute(
        _UPSERT_BENEFICIARY,
        {
            "user_id": user_id,
            "kind": recipient.kind,
            "recipient_key": _build_recipient_key(recipient),
            "recipient": recipient.model_dump(mode="json"),
            "last_used_at": get_current_time(),
        },
    )


def _build_recipient_key(recipient: Counterparty) -> str:
    match recipient.kind:
        case "bank":
            return f"{recipient.bank_code}:{recipient.account_number}"
        case "biller":
            return f"{recipient.biller_code}:{recipient.customer_ref}"
        case "wallet" | "phone":
            return recipient.phone
    raise ValueError(f"counterparty kind {recipient.kind!r} cannot be a beneficiary")
