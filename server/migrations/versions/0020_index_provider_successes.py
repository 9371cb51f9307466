"""Index each user's successful provider payments by their completion time."""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.create_index(
        "ix_transactions_provider_successes",
        "transactions",
        ["user_id", "completed_at"],
        postgresql_where=sa.text(
            "status = 'successful' "
            "AND type NOT IN ('transfer_wallet', 'card_fund', 'card_sale', 'adjustment')"
        ),
    )
