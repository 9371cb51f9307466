"""`python -m dev` prepares the database at DATABASE_URL, then serves the dev app on PORT."""

import os
import sys

from dev.preparation import prepare_dev_database
from dev.processes import build_gunicorn_command
from dev.settings import DevEnvironment

environment = DevEnvironment()
prepare_dev_database(environment)

# A new interpreter, because gevent must patch the standard library before psycopg is imported.
os.environ["PORT"] = environment.port
os.execv(sys.executable, build_gunicorn_command("dev.wsgi:app", "--graceful-timeout=1"))
