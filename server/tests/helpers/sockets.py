"""A Socket.IO client that keeps what it receives."""

from contextlib import contextmanager

import socketio

from dev.processes import WAIT_TIMEOUT_SECONDS, wait_until


@contextmanager
def record_events(url, auth, **websocket_options):
    """Yield a list that receives the (name, payload) of each event."""
    events = []
    client = socketio.Client(
        reconnection=False,
        request_timeout=WAIT_TIMEOUT_SECONDS,
        websocket_extra_options=websocket_options,
    )
    client.on("*", lambda name, payload: events.append((name, payload)))
    client.on("disconnect", lambda reason: events.append(("disconnect", {"reason": reason})))
    client.connect(
        url,
        auth=auth,
        transports=["websocket"],
        wait_timeout=WAIT_TIMEOUT_SECONDS,
    )
    try:
        yield events
    finally:
        client.disconnect()


def wait_for_event(events, event_name, **expected_fields):
    def find_payloads():
        return [
            payload
            for name, payload in events
            if name == event_name and expected_fields.items() <= payload.items()
        ]

    return wait_until(find_payloads, f"{event_name} with {expected_fields}")[0]
