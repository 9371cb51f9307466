"""JSON log lines on standard error, each with the ID of its request or task.

The start-up and shutdown lines of gunicorn and Celery stay plain text.
"""

import logging
import re
import time
from uuid import uuid4

import structlog
from celery import current_task
from flask import Flask, Response, g, has_app_context, request, request_finished, request_started
from structlog.typing import EventDict, Processor

logger = structlog.get_logger()

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        _add_correlation_id,
        # Unlike structlog's other renderers of tracebacks, this one omits local variables.
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            structlog.processors.JSONRenderer(), foreign_pre_chain=processors
        )
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    # Its warnings quote URLs, and a Kannel URL contains the password and the OTP.
    logging.getLogger("urllib3").setLevel(logging.ERROR)
    # Each of these adds a plain-text handler of its own unless its level is set.
    for name in ("socketio.server", "engineio.server"):
        logging.getLogger(name).setLevel(logging.ERROR)


def register_request_logging(app: Flask) -> None:
    # Unlike before_request hooks, signals also run for a request that an earlier hook refuses.
    request_started.connect(_start_request, app)
    request_finished.connect(_log_request, app)


def _add_correlation_id(logger: object, method_name: str, event: EventDict) -> EventDict:
    if has_app_context() and "request_id" in g:
        event["request_id"] = g.request_id
    elif current_task:
        event["task_id"] = current_task.request.id
    return event


def _start_request(app: Flask) -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_valid = REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    g.request_id = proxy_request_id if is_valid else uuid4().hex
    g.request_start_time = time.perf_counter()


def _log_request(app: Flask, response: Response) -> None:
    """Log the route's pattern, never the URL, headers or body, which hold users' input."""
    response.headers[REQUEST_ID_HEADER] = g.request_id
    logger.info(
        "request_finished",
        method=request.method,
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_start_time) * 1000, 1),
        client_address=request.remote_addr,
        user_id=str(g.current_user.id) if "current_user" in g else None,
    )
