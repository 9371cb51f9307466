"""Kills, pauses and disconnects the deployment's services, and skews their clocks."""

import signal
import time
from collections.abc import Iterator
from dataclasses import dataclass
from random import Random

from dev.processes import wait_until
from fault_run.deployment import Deployment
from fault_run.service import kill_processes

MAX_OUTAGE_SECONDS = 5
# Around the database timeouts of 10 and 12 seconds.
PAUSE_RANGE_SECONDS = (5, 20)
CLOCK_SKEW_DURATION_SECONDS = 10


@dataclass(frozen=True)
class ChildCrash:
    """One child of the service is killed, and the service must replace it."""

    description: str
    service_name: str

    def inject(self, deployment: Deployment, random: Random) -> None:
        list_children = deployment.services_by_name[self.service_name].list_children
        children = wait_until(list_children, f"a child process of {self.service_name}")
        kill_processes([random.choice(children)])


@dataclass(frozen=True)
class Outage:
    """Every process of the services is killed, and they are restarted after a random delay."""

    description: str
    service_names: tuple[str, ...]

    def inject(self, deployment: Deployment, random: Random) -> None:
        services = [deployment.services_by_name[name] for name in self.service_names]
        for service in services:
            service.kill()
        time.sleep(random.uniform(0, MAX_OUTAGE_SECONDS))
        for service in services:
            service.start()
        for service in services:
            service.wait_until_ready()


@dataclass(frozen=True)
class Pause:
    """Every process of the service hangs for a random time, and then continues."""

    description: str
    service_name: str

    def inject(self, deployment: Deployment, random: Random) -> None:
        with deployment.services_by_name[self.service_name].pause():
            time.sleep(random.uniform(*PAUSE_RANGE_SECONDS))


@dataclass(frozen=True)
class ConnectionDrop:
    """The open connections through a proxy stop carrying data, and neither side is told."""

    description: str
    proxy_name: str

    def inject(self, deployment: Deployment, random: Random) -> None:
        deployment.services_by_name[self.proxy_name].send_signal(signal.SIGUSR1)


@dataclass(frozen=True)
class ClockSkew:
    """The service is restarted with a wrong clock, and later with the correct one."""

    description: str
    service_name: str
    skew_seconds: int

    def inject(self, deployment: Deployment, random: Random) -> None:
        service = deployment.services_by_name[self.service_name]
        service.restart(CLOCK_SKEW_SECONDS=str(self.skew_seconds))
        time.sleep(CLOCK_SKEW_DURATION_SECONDS)
        service.restart()


Fault = ChildCrash | Outage | Pause | ConnectionDrop | ClockSkew

STORAGE_OUTAGE = Outage("kill PostgreSQL and Redis", ("postgresql", "redis"))
FAULTS: tuple[Fault, ...] = (
    ChildCrash("kill one gunicorn worker", "gunicorn"),
    ChildCrash("kill one Celery pool process", "worker"),
    Outage("kill gunicorn", ("gunicorn",)),
    Outage("kill the Celery worker and beat", ("worker", "beat")),
    Outage("kill PostgreSQL", ("postgresql",)),
    Outage("kill Redis", ("redis",)),
    STORAGE_OUTAGE,
    Outage("kill every service", ("postgresql", "redis", "gunicorn", "worker", "beat")),
    Pause("pause gunicorn", "gunicorn"),
    Pause("pause the Celery worker", "worker"),
    Pause("pause PostgreSQL", "postgresql"),
    Pause("pause Redis", "redis"),
    ConnectionDrop("drop the connections to PostgreSQL", "postgresql-proxy"),
    ConnectionDrop("drop the connections to Redis", "redis-proxy"),
    ClockSkew("set gunicorn's clock 11 minutes slow", "gunicorn", -660),
    ClockSkew("set the Celery worker's clock 11 minutes fast", "worker", 660),
)


def generate_faults(random: Random) -> Iterator[Fault]:
    """Yield every fault in a random order, repeatedly."""
    while True:
        yield from random.sample(FAULTS, len(FAULTS))
