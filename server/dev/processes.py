"""Child processes and servers that listen on loopback ports."""

import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from threading import Thread
from typing import Any, TypeVar

from flask import Flask
from werkzeug.serving import make_server

from dev.settings import SERVER_DIRECTORY

Value = TypeVar("Value")

LOOPBACK_ADDRESS = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.02


@dataclass(frozen=True)
class WebServer:
    url: str
    process: subprocess.Popen[bytes]


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as stack:
        listeners = [
            stack.enter_context(socket.create_server((LOOPBACK_ADDRESS, 0)))
            for _ in range(port_count)
        ]
        return [listener.getsockname()[1] for listener in listeners]


@contextmanager
def reserve_port() -> Iterator[int]:
    """Yield a port that the system assigns to no other socket, even while nothing listens on it."""
    with socket.socket() as reservation:
        # On Linux, this lets a server bind the port too.
        reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        reservation.bind((LOOPBACK_ADDRESS, 0))
        yield reservation.getsockname()[1]


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def wait_until(get_value: Callable[[], Value | None], description: str) -> Value:
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {WAIT_TIMEOUT_SECONDS} seconds for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return value


def build_gunicorn_command(app: str, *options: str) -> list[str]:
    return [sys.executable, "-m", "gunicorn", app, *options]


def build_celery_command(app: str, *arguments: str) -> list[str]:
    return [sys.executable, "-m", "celery", f"--app={app}", *arguments]


def build_redis_command(port: int) -> list[str]:
    """The server has no persistence, so a restart loses every queued task."""
    return ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""]


@contextmanager
def run_process(
    command: Sequence[str | Path],
    log_path: Path,
    **popen_options: Any,  # Any: the options of Popen have many types.
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` with its output in `log_path`, and send it SIGTERM on exit."""
    with (
        log_path.open("ab") as log_file,
        subprocess.Popen(command, stdout=log_file, stderr=log_file, **popen_options) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(WAIT_TIMEOUT_SECONDS)
            finally:
                process.kill()


@contextmanager
def run_gunicorn(
    app: str,
    log_path: Path,
    env: Mapping[str, str],
    port: int | None = None,
    worker_count: int = 1,
) -> Iterator[WebServer]:
    """Serve `app` with gunicorn.conf.py. Requests wait in the backlog until a worker has booted."""
    port = port or find_free_ports(1)[0]
    address = f"{LOOPBACK_ADDRESS}:{port}"
    command = build_gunicorn_command(app, f"--bind={address}", f"--workers={worker_count}")
    with run_process(command, log_path, cwd=SERVER_DIRECTORY, env=env) as process:
        wait_until(lambda: is_listening(port), "gunicorn")
        yield WebServer(f"http://{address}", process)


@contextmanager
def serve_in_thread(app: Flask) -> Iterator[str]:
    """Serve `app` from this process, and yield its URL."""
    server = make_server(LOOPBACK_ADDRESS, 0, app, threaded=True)
    Thread(target=server.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
    try:
        yield f"http://{LOOPBACK_ADDRESS}:{server.port}"
    finally:
        server.shutdown()
