"""`python -m dev.migration_check` runs `alembic check` on a temporary database."""

from alembic import command

from dev.databases import build_alembic_config, create_temporary_database

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        command.check(build_alembic_config(database_url))
