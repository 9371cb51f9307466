"""Faults of the host, which gunicorn and the Celery worker load by importing this module."""

import os
import random
import sys
from datetime import timedelta
from urllib.parse import urlsplit

import time_machine

from kaadi.production.app import create_production_app

__all__ = ["create_production_app"]

# The share of connections to the provider that are never made.
REFUSAL_PROBABILITY = 0.01
PROVIDER_PORT = urlsplit(os.environ["MONNIFY_BASE_URL"]).port


def refuse_provider_connections(event: str, arguments: tuple[object, ...]) -> None:
    match event, arguments:
        case "socket.connect", (_, (_, port)) if port == PROVIDER_PORT:
            if random.random() < REFUSAL_PROBABILITY:
                raise ConnectionRefusedError


sys.addaudithook(refuse_provider_connections)
if clock_skew_seconds := os.environ.get("CLOCK_SKEW_SECONDS"):
    time_machine.travel(timedelta(seconds=int(clock_skew_seconds))).start()
