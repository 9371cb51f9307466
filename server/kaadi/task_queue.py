"""The Celery app. A scheduled job repeats the work of each task, so a lost task only delays it.

Each task declares its `name`, which queued messages store, so moving a task does not rename it.
"""

from typing import Any

import redis
import structlog
from celery import Celery, Task
from flask import Flask
from sqlalchemy.exc import OperationalError

from kaadi.clock import LAGOS
from kaadi.runtime import REDIS_TIMEOUTS, get_runtime

logger = structlog.get_logger()

# redis-py's defaults, which Celery would discard. Its constructor has no type annotations.
KEEPALIVE_OPTIONS = redis.Connection().socket_keepalive_options  # type: ignore[no-untyped-call]


def create_celery(app: Flask, redis_url: str, key_prefix: str) -> Celery:
    # Task is generic in the type stubs only, and a task's arguments can have any type.
    class AppContextTask(Task):  # type: ignore[type-arg]
        # After PostgreSQL restarts, each process's first query fails. Every task is idempotent.
        autoretry_for = (OperationalError,)
        retry_backoff = True
        max_retries = 10

        def __call__(self, *args: Any, **kwargs: Any) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery[Any] = Celery(app.name, broker=redis_url, task_cls=AppContextTask)
    celery.conf.update(
        timezone=LAGOS.key,
        task_ignore_result=True,
        task_publish_retry=False,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{key_prefix}:",
            "max_retries": 0,
            # With it, a worker that holds a delayed task crashes when Redis disconnects.
            "ack_emulation": False,
            # An idle worker only reads, so nothing else detects that the Redis host is gone.
            "socket_keepalive": True,
            "socket_keepalive_options": KEEPALIVE_OPTIONS,
            **REDIS_TIMEOUTS,
        },
    )
    return celery


def enqueue_task(
    task_name: str, *args: str | int, delay_seconds: int = 0, expiry_seconds: int | None = None
) -> None:
    """Enqueue a task. A broker failure is logged and not raised."""
    try:
        get_runtime().celery.send_task(
            task_name, args, countdown=delay_seconds, expires=expiry_seconds
        )
    except Exception as error:
        logger.warning("task_not_enqueued", task_name=task_name, error=repr(error))
