"""The production entry points behind nginx, with Kannel, an SMTP server and a Monnify stand-in."""

import os
import re
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from subprocess import Popen

from dev.databases import delete_redis_keys
from dev.fakes.smtp_server import run_smtp_server
from dev.nginx import Nginx, run_nginx
from dev.processes import LOOPBACK_ADDRESS, run_gunicorn, run_process
from dev.settings import SERVER_DIRECTORY, build_dev_settings
from tests.helpers.dev_services import NginxClient
from tests.helpers.kannel import run_kannel
from tests.helpers.monnify_server import run_monnify_server
from tests.helpers.sockets import record_events
from tests.production.environment import CELERY_COMMAND, VALID_ENVIRONMENT

PUBLIC_HOST = "api.kaadi.test"


@dataclass(frozen=True)
class WebInstance:
    """gunicorn behind an nginx of its own, so that a test chooses the instance."""

    process: Popen
    nginx: Nginx

    def send_request(self, method, path, **options):
        return NginxClient(self.nginx).request(method, path, **options)

    def record_events(self, access_token):
        """Connect with the headers that React Native sends."""
        return record_events(
            self.nginx.url,
            {"token": access_token},
            host=PUBLIC_HOST,
            origin=f"https://{PUBLIC_HOST}",
            sslopt={"ca_certs": str(self.nginx.certificate_path)},
        )


class Deployment:
    def __init__(self, exit_stack, directory, database_url):
        self._exit_stack = exit_stack
        self._log_path = directory / "kaadi.log"
        self.kannel = exit_stack.enter_context(run_kannel(directory))
        self.monnify = exit_stack.enter_context(run_monnify_server())
        self.smtp_server = exit_stack.enter_context(run_smtp_server())
        redis_url = build_dev_settings(database_url).redis_url
        exit_stack.callback(delete_redis_keys, redis_url, database_url)
        self._environment = {
            **os.environ,
            **VALID_ENVIRONMENT,
            "DATABASE_URL": database_url,
            "REDIS_URL": redis_url,
            "MONNIFY_BASE_URL": self.monnify.base_url,
            "KANNEL_URL": self.kannel.sendsms_url,
            # The instances have no port yet, and no report may reach a server outside the test.
            "KANNEL_REPORT_ORIGIN": self.kannel.sendsms_url,
            "MAIL_SERVER": LOOPBACK_ADDRESS,
            "MAIL_PORT": str(self.smtp_server.port),
            "MAIL_ENCRYPTION": "none",
        }
        self._start_process([*CELERY_COMMAND, "worker", "--concurrency", "2"])
        self._start_process([*CELERY_COMMAND, "beat", "--schedule", directory / "beat-schedule"])
        self.first_instance = self.start_web_instance()
        self.second_instance = self.start_web_instance()

    def start_web_instance(self, **environment_overrides):
        environment = self._environment | environment_overrides
        server = self._exit_stack.enter_context(
            run_gunicorn("kaadi.wsgi:app", self._log_path, environment)
        )
        nginx = self._exit_stack.enter_context(run_nginx([server.url], self._log_path))
        return WebInstance(server.process, nginx)

    def read_logs(self):
        return self._log_path.read_text()

    def find_logged_values(self, values):
        """Match whole words, because a short PIN can occur by chance inside an ID or timestamp."""
        logs = self.read_logs()
        return [value for value in values if re.search(rf"(?<![\w.-]){re.escape(value)}\b", logs)]

    def _start_process(self, command):
        self._exit_stack.enter_context(
            run_process(command, self._log_path, cwd=SERVER_DIRECTORY, env=self._environment)
        )


@contextmanager
def run_deployment(directory, database_url):
    with ExitStack() as exit_stack:
        yield Deployment(exit_stack, directory, database_url)
