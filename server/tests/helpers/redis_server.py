"""A Redis server of the test's own, which the test may kill or pause."""

import shutil
import signal
from contextlib import ExitStack, contextmanager

import pytest

from dev.processes import (
    LOOPBACK_ADDRESS,
    build_redis_command,
    find_free_ports,
    is_listening,
    run_process,
    wait_until,
)


class RedisServer:
    def __init__(self, exit_stack, directory):
        self._exit_stack = exit_stack
        self._directory = directory
        [self._port] = find_free_ports(1)
        self.url = f"redis://{LOOPBACK_ADDRESS}:{self._port}/0"

    def start(self):
        command, log_path = build_redis_command(self._port), self._directory / "redis.log"
        self._process = self._exit_stack.enter_context(
            run_process(command, log_path, cwd=self._directory)
        )
        # A paused process would not handle SIGTERM.
        self._exit_stack.callback(self._process.kill)
        wait_until(lambda: is_listening(self._port), "Redis")

    def kill(self):
        self._process.kill()
        self._process.wait()

    def pause(self):
        self._process.send_signal(signal.SIGSTOP)


@contextmanager
def run_redis_server(directory):
    if not shutil.which("redis-server"):
        pytest.skip("requires redis-server")
    with ExitStack() as exit_stack:
        server = RedisServer(exit_stack, directory)
        server.start()
        yield server
