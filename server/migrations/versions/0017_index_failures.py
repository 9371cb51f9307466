"""Index each user's failed payments by the time of the failure."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.create_index(
        "ix_transactions_failures",
        "transactions",
        ["user_id", "completed_at"],
        postgresql_where=sa.text("status IN ('failed', 'reversed') AND direction = 'debit'"),
    )
