"""Limits the WebSocket connections of one gunicorn worker, which Socket.IO does not do."""

import socket
import time
from collections.abc import Iterable
from contextlib import suppress
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from sqlalchemy import ARRAY, Uuid, bindparam, exists, func, select
from werkzeug.exceptions import ServiceUnavailable

from kaadi.db.models.users import User
from kaadi.runtime import open_connection

# Below gunicorn's `worker_connections`, so that sockets leave capacity for HTTP requests.
MAX_CONNECTIONS = 3_500
MAX_UNAUTHENTICATED_CONNECTIONS = 500
MAX_CONNECTIONS_PER_USER = 5
AUTHENTICATION_TIMEOUT_SECONDS = 5
# A client sends one token, and then 7 bytes per heartbeat.
MAX_RECEIVED_BYTES = 64 * 1024
SOCKET_ENVIRON_KEY = "gunicorn.socket"

_auth_id = func.unnest(bindparam("auth_ids", type_=ARRAY(Uuid))).column_valued()
_SELECT_REVOKED_AUTH_IDS = select(_auth_id).where(
    ~exists().where(User.auth_id == _auth_id, User.closed_at.is_(None))
)


class SocketConnection:
    """Wraps the TCP socket, because the WebSocket library buffers a message of any size."""

    def __init__(self, tcp_socket: socket.socket) -> None:
        self.auth_id: UUID | None = None
        self.authentication_deadline = time.monotonic() + AUTHENTICATION_TIMEOUT_SECONDS
        self._tcp_socket = tcp_socket
        self._received_byte_count = 0

    def __getattr__(self, name: str) -> object:
        return getattr(self._tcp_socket, name)

    def recv(self, byte_count: int) -> bytes:
        data = self._tcp_socket.recv(byte_count)
        self._received_byte_count += len(data)
        if self._received_byte_count > MAX_RECEIVED_BYTES:
            raise ConnectionAbortedError(f"The client sent more than {MAX_RECEIVED_BYTES} bytes")
        return data

    def abort(self) -> None:
        """Socket.IO's own disconnect waits for the client's reply, which may never come."""
        with suppress(OSError):
            self._tcp_socket.shutdown(socket.SHUT_RDWR)


class ConnectionLimiter:
    """WSGI middleware around the Socket.IO server."""

    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self._wsgi_app = wsgi_app
        # Oldest first.
        self._connections: list[SocketConnection] = []

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self._wsgi_app(environ, start_response)
        if len(self._connections) >= MAX_CONNECTIONS:
            return ServiceUnavailable()(environ, start_response)

        connection = environ[SOCKET_ENVIRON_KEY] = SocketConnection(environ[SOCKET_ENVIRON_KEY])
        # Declines compression, with which a few received bytes could expand to megabytes.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        self._connections.append(connection)
        self._abort_oldest(auth_id=None, max_count=MAX_UNAUTHENTICATED_CONNECTIONS)
        try:
            return self._wsgi_app(environ, start_response)
        finally:
            self._connections.remove(connection)

    def mark_authenticated(self, environ: WSGIEnvironment, auth_id: UUID) -> None:
        environ[SOCKET_ENVIRON_KEY].auth_id = auth_id
        self._abort_oldest(auth_id, MAX_CONNECTIONS_PER_USER)

    def abort_unauthenticated(self) -> None:
        """Abort each connection that sent no valid token before its deadline."""
        for connection in self._list_connections({None}):
            if time.monotonic() > connection.authentication_deadline:
                connection.abort()

    def abort_revoked(self) -> None:
        auth_ids = {connection.auth_id for connection in self._connections} - {None}
        if not auth_ids:
            return
        with open_connection() as database:
            revoked_ids = set(database.scalars(_SELECT_REVOKED_AUTH_IDS, {"auth_ids": [*auth_ids]}))
        for connection in self._list_connections(revoked_ids):
            connection.abort()

    def abort_all(self) -> None:
        for connection in self._connections.copy():
            connection.abort()

    def _abort_oldest(self, auth_id: UUID | None, max_count: int) -> None:
        for connection in self._list_connections({auth_id})[:-max_count]:
            connection.abort()

    def _list_connections(self, auth_ids: set[UUID | None]) -> list[SocketConnection]:
        return [connection for connection in self._connections if connection.auth_id in auth_ids]
