"""Add credit limits, debt history, invitations, outlets, and movements of void cards."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("users", sa.Column("credit_limit_kobo", sa.BigInteger()))
    op.add_column(
        "users", sa.Column("is_suspended", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "users",
        sa.Column("sold_without_pin_kobo", sa.BigInteger(), server_default="0", nullable=False),
    )
    op.drop_constraint("uq_users_auth_id", "users")
    op.create_index(
        "ix_users_auth_id",
        "users",
        ["auth_id"],
        unique=True,
        postgresql_where=sa.text("auth_id IS NOT NULL"),
    )

    op.execute("ALTER TYPE movementkind ADD VALUE 'loss'")
    op.execute("ALTER TYPE movementkind ADD VALUE 'void'")
    op.alter_column("stock_movements", "agent_id", nullable=True)

    _create_debt_events()
    _create_invitations()
    _create_outlets()
    _reverse_sales_of_void_cards()


def _create_debt_events() -> None:
    kind = sa.Enum("sales", "void", "remittance", "reversal", "adjustment", name="debteventkind")
    op.create_table(
        "debt_events",
        sa.Column("id", sa.Uuid(), server_default=sa.func.gen_random_uuid(), primary_key=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("debt_id", sa.Uuid(), sa.ForeignKey("debts.id"), nullable=False),
        sa.Column("super_agent_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("kind", kind, nullable=False),
        sa.Column("amount_kobo", sa.BigInteger(), nullable=False),
        sa.Column("balance_after_kobo", sa.BigInteger(), nullable=False),
        sa.Column("card_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("serial", sa.Text()),
        sa.Column("reference", sa.Uuid(), unique=True),
        sa.Column("reversed_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "debt_events", ["debt_id", "sequence_number"])
    op.create_index(None, "debt_events", ["super_agent_id", "sequence_number"])
    op.create_index(None, "debt_events", ["debt_id", "kind", "created_at"])


def _create_invitations() -> None:
    status = sa.Enum("pending", "accepted", "declined", "withdrawn", name="invitationstatus")
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), server_default=sa.func.gen_random_uuid(), primary_key=True),
        sa.Column("reference", sa.Uuid(), nullable=False, unique=True),
        sa.Column("super_agent_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("invitee_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("status", status, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "invitations", ["super_agent_id", "created_at", "id"])
    op.create_index(None, "invitations", ["invitee_id", "created_at"])


def _create_outlets() -> None:
    op.create_table(
        "outlets",
        sa.Column("id", sa.Uuid(), server_default=sa.func.gen_random_uuid(), primary_key=True),
        sa.Column("agent_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, unique=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
    )
    op.create_index(None, "outlets", ["state", "town", "name", "id"])


def _reverse_sales_of_void_cards() -> None:
    """Release 1.0.0 left such a sale successful. It has no ledger entries to reverse."""
    op.execute("""
        WITH reversed_sales AS (
            UPDATE transactions
            SET status = 'reversed', completed_at = cards.voided_at, version = version + 1
            FROM scratch_cards AS cards
            WHERE cards.id = card_id AND cards.status = 'void' AND type = 'card_sale'
            RETURNING transactions.agent_id, transactions.super_agent_id, amount_kobo,
                (created_at AT TIME ZONE 'Africa/Lagos')::date AS sale_date
        )
        UPDATE daily_sales
        SET card_count = daily_sales.card_count - reversals.sale_count
        FROM (
            SELECT agent_id, super_agent_id, amount_kobo, sale_date, count(*) AS sale_count
            FROM reversed_sales GROUP BY agent_id, super_agent_id, amount_kobo, sale_date
        ) AS reversals
        WHERE daily_sales.agent_id = reversals.agent_id
            AND daily_sales.super_agent_id = reversals.super_agent_id
            AND daily_sales.denomination_kobo = reversals.amount_kobo
            AND daily_sales.sale_date = reversals.sale_date
    """)
    op.execute("DELETE FROM daily_sales WHERE card_count = 0")
