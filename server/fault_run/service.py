"""A child process that can be killed and started again."""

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

    def start(self) -> None:
        with (self.log_directory / f"{self.name}.log").open("ab") as log_file:
            self._process = subprocess.Popen(
                self.command,
                stdout=log_file,
                stderr=log_file,
                cwd=self.working_directory,
                user=self.user_name,
                # Ctrl+C then reaches only the fault run, which kills each service in order.
                start_new_session=True,
            )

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
        parent = psutil.Process(self._process.pid)
        # A suspended parent cannot fork a child that the list would miss.
        parent.suspend()
        kill_processes([*self.list_children(), parent])
        self._process.wait()


def kill_processes(processes: Sequence[psutil.Process]) -> None:
    for process in processes:
        with suppress(psutil.NoSuchProcess):
            process.kill()
    wait_until(lambda: all(map(_has_exited, processes)), "the killed processes to exit")


def _has_exited(process: psutil.Process) -> bool:
    try:
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True
