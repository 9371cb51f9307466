"""The dev entry points as real processes, on the test's database."""

import os
import re
from contextlib import contextmanager

import requests

from dev.processes import (
    WAIT_TIMEOUT_SECONDS,
    build_celery_command,
    run_gunicorn,
    run_process,
    wait_until,
)
from dev.settings import SERVER_DIRECTORY


class HttpClient(requests.Session):
    """Takes paths like Flask's test client, so that the request helpers accept it."""

    def __init__(self, base_url):
        super().__init__()
        self.base_url = base_url
        self.headers["Connection"] = "close"

    def request(self, method, path, **options):
        url = self.base_url + path
        return super().request(method, url, timeout=WAIT_TIMEOUT_SECONDS, **options)


class NginxClient(HttpClient):
    def __init__(self, nginx):
        super().__init__(nginx.url)
        self.verify = str(nginx.certificate_path)
        # REQUESTS_CA_BUNDLE would otherwise replace `verify`.
        self.trust_env = False


class DevServices:
    def __init__(self, directory, database_url, redis_url, **variables):
        self._log_path = directory / "kaadi.log"
        settings = {"DATABASE_URL": database_url, "REDIS_URL": redis_url, "TMPDIR": str(directory)}
        self._environment = os.environ | settings | variables

    @contextmanager
    def run_web_server(self):
        with run_gunicorn("dev.wsgi:app", self._log_path, self._environment) as server:
            yield HttpClient(server.url)

    def run_worker(self):
        command = build_celery_command("dev.worker", "worker", "--concurrency=1", "--loglevel=info")
        return run_process(command, self._log_path, cwd=SERVER_DIRECTORY, env=self._environment)

    def wait_for_log_line(self, pattern):
        wait_until(lambda: re.search(pattern, self._log_path.read_text()), f"the log {pattern!r}")
