"""Include the super agent in the history index.

Without it, PostgreSQL lists one agent of a group by filtering the agent's whole search index.
"""

from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.drop_index("ix_transactions_history", "transactions")
    op.create_index(
        "ix_transactions_history",
        "transactions",
        ["user_id", "type", "status", "created_at", "id"],
        postgresql_include=["direction", "amount_kobo", "fee_kobo", "super_agent_id"],
    )
