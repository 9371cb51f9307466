"""Runs migrations on the database at DATABASE_URL, or at the URL that a caller passes in."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from kaadi.db.database import parse_database_url
from kaadi.db.models.base import Base

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
