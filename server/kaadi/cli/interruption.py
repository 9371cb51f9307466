"""Lets a command choose the points at which a signal can stop it."""

import signal
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Event

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


@contextmanager
def defer_stop_signals() -> Iterator[Event]:
    """Yield an event that a stop signal sets instead of ending the process."""
    stop_event = Event()
    previous_handlers = {
        number: signal.signal(number, lambda _number, _frame: stop_event.set())
        for number in STOP_SIGNALS
        # Under nohup, SIGHUP must stay ignored.
        if number is not signal.SIGHUP or signal.getsignal(number) is not signal.SIG_IGN
    }
    try:
        yield stop_event
    finally:
        for number, handler in previous_handlers.items():
            signal.signal(number, handler)
