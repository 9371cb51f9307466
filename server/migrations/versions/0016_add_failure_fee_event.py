"""Add the ledger event for a fee that the provider keeps after a payment fails."""

from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.execute("ALTER TYPE ledgerevent ADD VALUE 'failure_fee' AFTER 'late_charge'")
