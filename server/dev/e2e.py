"""`python -m dev.e2e` runs the dev server on PORT and a worker, on a seeded temporary database.

Playwright starts it, reads the database's URL from its output, and stops it with SIGTERM.
"""

import os
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from dev.databases import create_temporary_database, delete_redis_keys
from dev.seed.runner import seed_database
from dev.services import check_services
from dev.settings import DevEnvironment

SERVER_COMMAND = "gunicorn dev.wsgi:app --graceful-timeout=1 --keep-alive=120 --log-level=warning"
WORKER_COMMAND = "celery --quiet --app=dev.worker:celery worker --pool=solo --without-mingle"


def run_test_services() -> None:
    environment = DevEnvironment()
    check_services(environment)
    with create_temporary_database() as database_url:
        seed_database(database_url)
        os.environ["DATABASE_URL"] = database_url
        with (
            suppress(KeyboardInterrupt),
            _start_module(WORKER_COMMAND),
            _start_module(f"{SERVER_COMMAND} --bind=127.0.0.1:{environment.port}") as server,
        ):
            print(f"Database: {database_url}", flush=True)
            server.wait()
        delete_redis_keys(environment.redis_url, database_url)


@contextmanager
def _start_module(command: str) -> Iterator[subprocess.Popen[bytes]]:
    with subprocess.Popen([sys.executable, "-m", *command.split()]) as process:
        try:
            yield process
        finally:
            process.terminate()
            process.wait()


if __name__ == "__main__":
    # Raises KeyboardInterrupt on SIGTERM too, so that the database is dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    run_test_services()
