"""Index payouts by their time of creation, by which the provider searches them."""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_transactions_payouts",
        "transactions",
        ["created_at"],
        postgresql_where="type IN ('card_deposit', 'transfer_bank')",
    )
