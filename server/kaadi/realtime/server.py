"""The Socket.IO server. Each socket joins the room named by its user's `auth_id`."""

import time
from collections.abc import Callable

import structlog
from flask import Flask, current_app, request
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError
from sqlalchemy.exc import SQLAlchemyError

from kaadi.auth.sessions import authenticate_token
from kaadi.errors import ApiError
from kaadi.realtime.connections import ConnectionLimiter
from kaadi.realtime.redis_manager import BatchingRedisManager
from kaadi.runtime import REDIS_TIMEOUTS

logger = structlog.get_logger()

# Clients send nothing but the handshake.
MAX_MESSAGE_BYTES = 4096
SUPERVISION_INTERVAL_SECONDS = 3
LIMITER_EXTENSION_NAME = "socket_limiter"


def create_socketio(
    app: Flask, redis_url: str, key_prefix: str, allowed_origins: str | None
) -> SocketIO:
    # The type stubs omit `transports`.
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        client_manager=BatchingRedisManager(redis_url, f"{key_prefix}:events", REDIS_TIMEOUTS),
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        transports=["websocket"],
        # The type stubs omit None, which allows the server's own origin only.
        cors_allowed_origins=allowed_origins,  # type: ignore[arg-type]
    )
    socketio.on_event("connect", _join_user_room)
    limiter = app.extensions[LIMITER_EXTENSION_NAME] = ConnectionLimiter(app.wsgi_app)
    # Assigning to the method is how Flask documents adding middleware.
    app.wsgi_app = limiter  # type: ignore[method-assign]
    return socketio


def supervise_sockets(app: Flask, is_worker_alive: Callable[[], bool]) -> None:
    """Close unauthenticated, refused and revoked sockets, and all sockets on shutdown.

    Phones then reconnect to another instance, so that shutdown waits for HTTP requests only.
    """
    with app.app_context():
        limiter = _get_limiter()
        while is_worker_alive():
            time.sleep(SUPERVISION_INTERVAL_SECONDS)
            limiter.abort_unauthenticated()
            try:
                limiter.abort_revoked()
            except SQLAlchemyError as error:
                logger.warning("socket_revocations_not_checked", error=type(error).__name__)
        limiter.abort_all()


def _join_user_room(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        user = authenticate_token(str(token))
    except ApiError as error:
        raise ConnectionRefusedError(error.code) from None
    join_room(str(user.auth_id))
    _get_limiter().mark_authenticated(request.environ, user.auth_id)


def _get_limiter() -> ConnectionLimiter:
    limiter: ConnectionLimiter = current_app.extensions[LIMITER_EXTENSION_NAME]
    return limiter
