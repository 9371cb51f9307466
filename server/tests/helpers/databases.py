"""Connects the app to a database other than the session's."""

from contextlib import contextmanager
from dataclasses import replace
from unittest.mock import patch

from flask import current_app

from dev.settings import build_dev_settings
from kaadi.db.database import create_database_pools
from kaadi.runtime import EXTENSION_NAME, get_runtime


@contextmanager
def use_database(database_url):
    database = create_database_pools(build_dev_settings(database_url))
    runtime = replace(get_runtime(), database=database)
    try:
        with patch.dict(current_app.extensions, {EXTENSION_NAME: runtime}):
            yield
    finally:
        database.dispose()
