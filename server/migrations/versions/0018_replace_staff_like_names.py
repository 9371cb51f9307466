"""Replace the names from release 1.0.0 that pass for staff, as `accounts change-name` would.

Past transactions keep the name of their time, and the owner can choose another at once.
"""

import re
import unicodedata

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"

# Copies of the rules of release 2.0.0, so that a later rule does not change this migration.
RESERVED_WORDS = re.compile(r"\b(k ?a ?a ?d ?[il1]|support|admin|customer ?(care|service))\b")
RESERVED_COMPOUNDS = re.compile(r"kaad[il1](support|admin|customer|care|help|team|official|wallet)")

STATEMENTS = [
    """
    INSERT INTO audit_records (operator_name, command, user_id, created_at, parameters)
    SELECT '(upgrade)', 'accounts change-name', id, now(), jsonb_build_object(
        'full_name', 'Unnamed user',
        'previous_name', full_name,
        'reason', 'The name passes for staff'
    )
    FROM users WHERE id = :user_id
    """,
    "UPDATE users SET full_name = 'Unnamed user' WHERE id = :user_id",
]


def upgrade() -> None:
    connection = op.get_bind()
    users = connection.execute(sa.text("SELECT id, full_name FROM users WHERE full_name <> ''"))
    for user_id, full_name in users.all():
        if _passes_for_staff(full_name):
            for statement in STATEMENTS:
                connection.execute(sa.text(statement), {"user_id": user_id})


def _passes_for_staff(full_name: str) -> bool:
    ascii_name = unicodedata.normalize("NFKD", full_name).encode("ascii", "ignore").decode()
    words = re.findall(r"[a-z0-9]+", ascii_name.lower())
    return bool(RESERVED_WORDS.search(" ".join(words)) or RESERVED_COMPOUNDS.search("".join(words)))
