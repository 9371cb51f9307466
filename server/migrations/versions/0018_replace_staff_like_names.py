"""Replace the names from release 1.0.0 that pass for Kaadi's staff, and the copies that others see.

The owner can choose another name at once. An audit record keeps the replaced one.
"""

import sqlalchemy as sa
from alembic import op

from kaadi.accounts.names import check_name_allowed
from kaadi.errors import ApiError

revision = "0018"
down_revision = "0017"

REPLACEMENT_NAME = "Unnamed user"
STATEMENTS = [
    """
    INSERT INTO audit_records (operator_name, command, parameters, user_id, created_at)
    SELECT '(upgrade)', 'alembic upgrade', jsonb_build_object('replaced_name', full_name), id, now()
    FROM users WHERE id = ANY(:user_ids)
    """,
    "UPDATE users SET full_name = :new_name WHERE id = ANY(:user_ids)",
    """
    UPDATE transactions
    SET counterparty = jsonb_set(counterparty, '{fullName}', to_jsonb(CAST(:new_name AS text)))
    WHERE id IN (
        SELECT linked_transaction_id FROM transactions
        WHERE user_id = ANY(:user_ids) AND type = 'transfer_wallet'
    )
    """,
    """
    UPDATE transactions
    SET counterparty = jsonb_set(counterparty, '{agentName}', to_jsonb(CAST(:new_name AS text)))
    WHERE user_id = ANY(:user_ids) AND type = 'card_sale'
    """,
    """
    UPDATE beneficiaries
    SET recipient = jsonb_set(recipient, '{fullName}', to_jsonb(CAST(:new_name AS text)))
    WHERE kind = 'wallet' AND recipient ->> 'fullName' = ANY(:old_names)
    """,
]


def upgrade() -> None:
    connection = op.get_bind()
    users = connection.execute(sa.text("SELECT id, full_name FROM users WHERE full_name <> ''"))
    names_by_id = {user_id: name for user_id, name in users if not _is_name_allowed(name)}
    if not names_by_id:
        return
    parameters = {
        "user_ids": list(names_by_id),
        "old_names": list(names_by_id.values()),
        "new_name": REPLACEMENT_NAME,
    }
    for statement in STATEMENTS:
        connection.execute(sa.text(statement), parameters)


def _is_name_allowed(full_name: str) -> bool:
    try:
        check_name_allowed(full_name)
    except ApiError:
        return False
    return True
