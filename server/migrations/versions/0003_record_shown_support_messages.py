"""Record when `support show` displayed a message."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("support_messages", sa.Column("shown_at", sa.DateTime(timezone=True)))
