"""Record the fingerprint of HMAC_KEY, and the serials that a restore skips."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "hmac_key_fingerprint",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("fingerprint", sa.LargeBinary(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_hmac_key_fingerprint_single_row")),
    )
    op.create_table(
        "serial_gaps",
        sa.Column("next_sequence_number", sa.BigInteger(), primary_key=True, autoincrement=False),
    )
