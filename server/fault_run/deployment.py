"""The production entry points, on a PostgreSQL cluster and a Redis server of their own."""

import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests

from dev.databases import create_database_if_missing, migrate_database
from dev.fakes.smtp_server import SMTP_PASSWORD, SMTP_USERNAME, SmtpServer, run_smtp_server
from dev.processes import (
    LOOPBACK_ADDRESS,
    WAIT_TIMEOUT_SECONDS,
    build_celery_command,
    build_gunicorn_command,
    build_redis_command,
    is_listening,
    reserve_port,
)
from fault_run.postgresql import run_postgresql
from fault_run.provider.webhooks import SECRET_KEY
from fault_run.service import Service
from kaadi.production.app import create_production_app

WEB_WORKER_COUNT = 3
CELERY_CONCURRENCY = 3
GUNICORN_COMMAND = build_gunicorn_command("fault_run.host:create_production_app()")
CELERY_COMMAND = build_celery_command("kaadi.worker")


@dataclass(frozen=True)
class Deployment:
    api_url: str
    services_by_name: dict[str, Service]
    smtp_server: SmtpServer

    def check_running(self) -> None:
        for service in self.services_by_name.values():
            service.check_running()


@contextmanager
def run_deployment(provider_url: str, log_directory: Path) -> Iterator[Deployment]:
    """Start every service, and enter an application context on the deployment's database."""
    with ExitStack() as stack:
        database_port, database_proxy_port, redis_port, redis_proxy_port, web_port = (
            stack.enter_context(reserve_port()) for _ in range(5)
        )
        smtp_server = stack.enter_context(run_smtp_server())
        postgresql, database_url = stack.enter_context(run_postgresql(database_port, log_directory))
        create_database_if_missing(database_url)
        migrate_database(database_url)
        proxied_url = database_url.replace(f":{database_port}/", f":{database_proxy_port}/")
        os.environ.update(
            _build_settings(proxied_url, redis_proxy_port, provider_url, smtp_server.port)
        )
        # When Redis disconnects, Celery writes the tasks that it held to a temporary file.
        os.environ["TMPDIR"] = str(log_directory)
        stack.enter_context(create_production_app().app_context())

        services_by_name = {postgresql.name: postgresql}
        for service in (
            _define_proxy("postgresql-proxy", database_proxy_port, database_port, log_directory),
            _define_proxy("redis-proxy", redis_proxy_port, redis_port, log_directory),
            *_define_services(redis_port, web_port, log_directory),
        ):
            services_by_name[service.name] = stack.enter_context(service.run())
        yield Deployment(f"http://{LOOPBACK_ADDRESS}:{web_port}", services_by_name, smtp_server)


def _define_proxy(name: str, port: int, target_port: int, log_directory: Path) -> Service:
    command = [sys.executable, "-m", "fault_run.network", str(port), str(target_port)]
    return Service(name, command, log_directory, lambda: is_listening(port))


def _define_services(redis_port: int, web_port: int, log_directory: Path) -> list[Service]:
    web_address = f"{LOOPBACK_ADDRESS}:{web_port}"
    redis = build_redis_command(redis_port)
    gunicorn = [*GUNICORN_COMMAND, f"--bind={web_address}", f"--workers={WEB_WORKER_COUNT}"]
    worker = [
        *CELERY_COMMAND,
        "worker",
        "--include=fault_run.host",
        f"--concurrency={CELERY_CONCURRENCY}",
    ]
    beat = [*CELERY_COMMAND, "beat", f"--schedule={log_directory / 'beat-schedule'}"]
    return [
        Service("redis", redis, log_directory, lambda: is_listening(redis_port), log_directory),
        Service("worker", worker, log_directory, _is_worker_consuming),
        Service("beat", beat, log_directory),
        Service("gunicorn", gunicorn, log_directory, lambda: _is_serving(web_address)),
    ]


def _is_worker_consuming() -> bool:
    """Until it consumes, Celery exits when a pool process is killed instead of replacing it."""
    probe = subprocess.run([*CELERY_COMMAND, "inspect", "ping"], capture_output=True)
    return probe.returncode == 0


def _is_serving(web_address: str) -> bool:
    try:
        return requests.get(f"http://{web_address}/health", timeout=WAIT_TIMEOUT_SECONDS).ok
    except requests.ConnectionError:
        return False


def _build_settings(
    database_url: str, redis_port: int, provider_url: str, smtp_port: int
) -> dict[str, str]:
    """Return environment variables that replace every address and key of the caller's shell."""
    return {
        "no_proxy": LOOPBACK_ADDRESS,
        "DATABASE_URL": database_url,
        "REDIS_URL": f"redis://{LOOPBACK_ADDRESS}:{redis_port}/0",
        "JWT_SECRET_KEY": secrets.token_hex(),
        "HMAC_KEY": secrets.token_hex(),
        "OPERATOR_EMAIL": "operator@kaadi.test",
        "SUPPORT_EMAIL": "support@kaadi.test",
        "MONNIFY_BASE_URL": provider_url,
        "MONNIFY_API_KEY": secrets.token_hex(),
        "MONNIFY_SECRET_KEY": SECRET_KEY,
        "MONNIFY_WALLET_ACCOUNT_NUMBER": "3000000001",
        # The customers start signed in, so no SMS is sent.
        "KANNEL_URL": f"{provider_url}/unused",
        "KANNEL_USERNAME": "unused",
        "KANNEL_PASSWORD": "unused",
        "MAIL_SERVER": LOOPBACK_ADDRESS,
        "MAIL_PORT": str(smtp_port),
        "MAIL_ENCRYPTION": "none",
        "MAIL_SENDER": "no-reply@kaadi.test",
        "MAIL_USERNAME": SMTP_USERNAME,
        "MAIL_PASSWORD": SMTP_PASSWORD,
    }
