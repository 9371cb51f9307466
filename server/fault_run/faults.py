"""Kills the deployment's processes with SIGKILL, one fault after another."""

import time
from collections.abc import Iterator
from dataclasses import dataclass
from random import Random

from dev.processes import wait_until
from fault_run.deployment import Deployment
from fault_run.service import kill_processes

MAX_OUTAGE_SECONDS = 5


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


Fault = ChildCrash | Outage

STORAGE_OUTAGE = Outage("PostgreSQL and Redis", ("postgresql", "redis"))
FAULTS: tuple[Fault, ...] = (
    ChildCrash("one gunicorn worker", "gunicorn"),
    ChildCrash("one Celery pool process", "worker"),
    Outage("gunicorn", ("gunicorn",)),
    Outage("the Celery worker and beat", ("worker", "beat")),
    Outage("PostgreSQL", ("postgresql",)),
    Outage("Redis", ("redis",)),
    STORAGE_OUTAGE,
    Outage("every service", ("postgresql", "redis", "gunicorn", "worker", "beat")),
)


def generate_faults(random: Random) -> Iterator[Fault]:
    """Yield every fault in a random order, repeatedly."""
    while True:
        yield from random.sample(FAULTS, len(FAULTS))
