"""The database that release 1.0.0 wrote, and its users."""

import json
from contextlib import contextmanager
from pathlib import Path

from dev.databases import create_temporary_database, migrate_database
from dev.factories import Login
from kaadi.runtime import begin_transaction
from tests.helpers.databases import use_database

_DUMP_PATH = Path(__file__).parents[1] / "upgrade" / "release_1_0_0.sql"
DUMP = _DUMP_PATH.read_text("utf-8")
RELEASE = json.loads(_DUMP_PATH.with_suffix(".json").read_bytes())
LOGINS = {
    name: Login(user["id"], None, user["phone"], None, user["access_token"])
    for name, user in RELEASE["users"].items()
}


@contextmanager
def upgrade_dump(*statements):
    """Connect the app to a database that `statements` filled before the migrations ran."""
    with create_temporary_database(revision="0002") as database_url, use_database(database_url):
        with begin_transaction() as connection:
            for statement in ["TRUNCATE alembic_version", *statements]:
                connection.exec_driver_sql(statement)
        migrate_database(database_url)
        yield
