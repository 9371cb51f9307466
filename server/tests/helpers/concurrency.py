"""Runs calls at the same time."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(calls):
    """Start every call at once, each in its own thread, and return their results in order."""
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
