"""Rebuild the visibility map, which index-only scans need and the rewrite in 0019 discarded."""

from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    with op.get_context().autocommit_block():
        op.execute("VACUUM ANALYZE transactions")
