"""Count the wrong reset codes of a sign-in apart from those of the owner's session."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    column = sa.Column("sign_in_fail_count", sa.Integer(), server_default="0", nullable=False)
    op.add_column("pin_reset_codes", column)
