"""A child process that can be paused, killed and started again."""

import os
import signal
import subprocess
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from pathlib import Path

import psutil

from dev.processes import wait_until
from dev.settings import SERVER_DIRECTORY


@dataclass
class Service:
    name: str
    command: Sequence[str | Path]
    log_directory: Path
    is_ready: Callable[[], bool] = lambda: True
    working_directory: Path = SERVER_DIRECTORY
    user_name: str | None = None
    _process: subprocess.Popen[bytes] = field(init=False)

    @contextmanager
    def run(self) -> Iterator["Service"]:
        self.start()
        try:
            self.wait_until_ready()
            yield self
        finally:
            self.kill()

    def start(self, **variables: str) -> None:
        with (self.log_directory / f"{self.name}.log").open("ab") as log_file:
            self._process = subprocess.Popen(
                self.command,
                stdout=log_file,
                stderr=log_file,
                cwd=self.working_directory,
                env=os.environ | variables,
                user=self.user_name,
                # Ctrl+C then reaches only the fault run, which kills each service in order.
                start_new_session=True,
            )

    def restart(self, **variables: str) -> None:
        self.kill()
        self.start(**variables)
        self.wait_until_ready()

    def wait_until_ready(self) -> None:
        wait_until(lambda: self._process.poll() is not None or self.is_ready(), self.name)
        self.check_running()

    def check_running(self) -> None:
        if (exit_code := self._process.poll()) is not None:
            raise RuntimeError(f"{self.name} exited by itself with code {exit_code}")

    def list_children(self) -> list[psutil.Process]:
        return psutil.Process(self._process.pid).children(recursive=True)

    def kill(self) -> None:
        """Send SIGKILL to the process and its descendants."""
        if self._process.poll() is not None:
            return
        kill_processes(self._suspend_processes())
        self._process.wait()

    @contextmanager
    def pause(self) -> Iterator[None]:
        """Stop the process and its descendants. Their ports still accept connections."""
        processes = self._suspend_processes()
        try:
            yield
        finally:
            _signal_processes(processes, signal.SIGCONT)

    def send_signal(self, signal_number: int) -> None:
        self._process.send_signal(signal_number)

    def _suspend_processes(self) -> list[psutil.Process]:
        parent = psutil.Process(self._process.pid)
        # A suspended parent cannot fork a child that the list would miss.
        parent.suspend()
        children = self.list_children()
        _signal_processes(children, signal.SIGSTOP)
        return [*children, parent]


def kill_processes(processes: Sequence[psutil.Process]) -> None:
    _signal_processes(processes, signal.SIGKILL)
    wait_until(lambda: all(map(_has_exited, processes)), "the killed processes to exit")


def _signal_processes(processes: Sequence[psutil.Process], signal_number: int) -> None:
    for process in processes:
        with suppress(psutil.NoSuchProcess):
            process.send_signal(signal_number)


def _has_exited(process: psutil.Process) -> bool:
    try:
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True
