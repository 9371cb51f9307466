"""Allow one free transfer that is not reversed for each failed deposit."""

from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_index(
        "ix_transactions_free_resends",
        "transactions",
        ["linked_transaction_id"],
        unique=True,
        postgresql_where=(
            "type = 'transfer_bank' AND status <> 'reversed' AND linked_transaction_id IS NOT NULL"
        ),
    )
