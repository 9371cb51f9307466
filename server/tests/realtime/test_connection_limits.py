"""Clients that send no valid token, never close their side, or open too many sockets."""

import json
from contextlib import ExitStack, suppress

import pytest
import websocket

from dev.factories import create_customer
from dev.processes import WAIT_TIMEOUT_SECONDS
from dev.settings import DevEnvironment
from tests.helpers.dev_services import DevServices

CONNECT_PACKET = "40"
SOCKET_PATH = "/socket.io/?EIO=4&transport=websocket"


@pytest.fixture(scope="module")
def client(tmp_path_factory, database_url):
    directory = tmp_path_factory.mktemp("services")
    services = DevServices(directory, database_url, DevEnvironment().redis_url)
    with services.run_web_server() as http_client:
        yield http_client


@pytest.fixture
def open_socket(client):
    """A function that opens a plain WebSocket and sends `token`, if there is one."""
    url = client.base_url.replace("http", "ws") + SOCKET_PATH

    def connect(token=None):
        connection = websocket.create_connection(url, timeout=WAIT_TIMEOUT_SECONDS)
        exit_stack.callback(connection.shutdown)
        connection.recv()
        if token is not None:
            connection.send(CONNECT_PACKET + json.dumps({"token": token}))
            connection.recv()
        return connection

    with ExitStack() as exit_stack:
        yield connect


def read_until_closed(connection):
    """Return the bytes received before the TCP connection ends. A heartbeat takes 25 seconds."""
    with connection.sock.makefile("rb") as stream:
        return stream.read()


def is_open(connection):
    try:
        connection.ping()
        return connection.recv_frame().opcode == websocket.ABNF.OPCODE_PONG
    except (ConnectionError, websocket.WebSocketConnectionClosedException):
        return False


def test_only_sockets_without_a_valid_token_are_closed_at_the_deadline(open_socket):
    authenticated = open_socket(create_customer().access_token)
    silent, refused = open_socket(), open_socket("not-a-token")

    assert [read_until_closed(silent), read_until_closed(refused)] == [b"", b""]
    assert is_open(authenticated)


def test_socket_501_without_a_token_replaces_the_oldest(open_socket):
    authenticated = open_socket(create_customer().access_token)

    oldest, *_, newest = [open_socket() for _ in range(501)]

    assert [is_open(oldest), is_open(newest), is_open(authenticated)] == [False, True, True]


def test_sixth_socket_of_a_user_replaces_the_oldest(open_socket):
    token = create_customer().access_token

    connections = [open_socket(token) for _ in range(6)]

    assert [is_open(connection) for connection in connections] == [False] + [True] * 5


def test_full_worker_refuses_a_socket_and_still_serves_http(app, monkeypatch):
    monkeypatch.setattr("kaadi.realtime.connections.MAX_CONNECTIONS", 0)

    responses = [app.test_client().get(path) for path in (SOCKET_PATH, "/health")]

    assert [response.status_code for response in responses] == [503, 200]


def test_unfinished_message_over_64_kb_closes_the_socket(open_socket):
    connection = open_socket(create_customer().access_token)
    fragment = websocket.ABNF.create_frame("x" * 70_000, websocket.ABNF.OPCODE_TEXT, fin=0)

    with suppress(ConnectionError):
        connection.send_frame(fragment)

    assert not is_open(connection)
