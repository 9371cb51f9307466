"""`python -m dev.e2e LOG_PATH` runs the dev server and a worker on a seeded temporary database.

Playwright starts it with PORT, reads the database's URL from its output, and stops it with SIGTERM.
"""

import os
import signal
import sys
from contextlib import suppress
from pathlib import Path

from dev.databases import create_temporary_database, delete_redis_keys
from dev.processes import build_celery_command, run_gunicorn, run_process
from dev.seed.runner import seed_database
from dev.services import check_services
from dev.settings import DevEnvironment

WORKER_COMMAND = build_celery_command("dev.worker", "worker", "--pool=solo")
# Longer than a test, so that no client reuses a connection just as gunicorn closes it.
GUNICORN_ENVIRONMENT = {"GUNICORN_CMD_ARGS": "--keep-alive=300"}


def run_test_services(log_path: Path) -> None:
    environment = DevEnvironment()
    check_services(environment)
    log_path.parent.mkdir(parents=True, exist_ok=True)
    with create_temporary_database() as database_url:
        seed_database(database_url)
        variables = os.environ | GUNICORN_ENVIRONMENT | {"DATABASE_URL": database_url}
        with (
            suppress(KeyboardInterrupt),
            run_process(WORKER_COMMAND, log_path, env=variables),
            run_gunicorn("dev.wsgi:app", log_path, variables, int(environment.port)) as server,
        ):
            print(f"Database: {database_url}", flush=True)
            server.process.wait()
        delete_redis_keys(environment.redis_url, database_url)


if __name__ == "__main__":
    # Raises KeyboardInterrupt on SIGTERM too, so that the database is dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    run_test_services(Path(sys.argv[1]))
