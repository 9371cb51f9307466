"""Add the state of the PIN step on a new phone, cooldowns and the limit on card recovery."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("users", sa.Column("frozen_auth_id", sa.Uuid()))
    op.create_index(
        "ix_users_frozen_auth_id",
        "users",
        ["frozen_auth_id"],
        postgresql_where=sa.text("frozen_auth_id IS NOT NULL"),
    )
    op.add_column("users", sa.Column("device_key_hash", sa.LargeBinary()))
    op.add_column("users", sa.Column("device_changed_at", sa.DateTime(timezone=True)))
    op.add_column(
        "users",
        sa.Column("sign_in_pin_fail_count", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column("users", sa.Column("pin_reset_at", sa.DateTime(timezone=True)))
    op.add_column("users", sa.Column("name_changed_at", sa.DateTime(timezone=True)))
    op.add_column(
        "users",
        sa.Column(
            "failed_recovery_hashes", sa.ARRAY(sa.LargeBinary), server_default="{}", nullable=False
        ),
    )
    op.add_column(
        "otp_challenges", sa.Column("is_used", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "scratch_cards",
        sa.Column("recovery_fail_count", sa.Integer(), server_default="0", nullable=False),
    )
