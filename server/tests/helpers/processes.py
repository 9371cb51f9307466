"""Child processes that listen on loopback ports."""

import socket
import subprocess
import time
from contextlib import ExitStack, contextmanager

LOOPBACK_ADDRESS = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


def find_free_ports(port_count):
    with ExitStack() as stack:
        listeners = [
            stack.enter_context(socket.create_server((LOOPBACK_ADDRESS, 0)))
            for _ in range(port_count)
        ]
        return [listener.getsockname()[1] for listener in listeners]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def wait_until(get_value, description):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {WAIT_TIMEOUT_SECONDS} seconds for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return value


@contextmanager
def run_process(command, log_path, **popen_options):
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
