"""`python -m dev` prepares the database at DATABASE_URL, then serves the dev app on PORT."""

import os
import sys

from dev.preparation import prepare_dev_database
from dev.settings import DevEnvironment

environment = DevEnvironment()
prepare_dev_database(environment)

# A new interpreter, because gevent must patch the standard library before psycopg is imported.
os.environ["PORT"] = environment.port
os.execv(sys.executable, [sys.executable, "-m", "gunicorn", "dev.wsgi:app", "--graceful-timeout=1"])
