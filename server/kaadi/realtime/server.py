"""The Socket.IO server. Each socket joins the room named by its user's `auth_id`."""

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError

from kaadi.auth.sessions import authenticate_token
from kaadi.errors import ApiError
from kaadi.realtime.redis_manager import BatchingRedisManager
from kaadi.runtime import REDIS_TIMEOUTS

# Clients send nothing but the handshake.
MAX_MESSAGE_BYTES = 4096


def create_socketio(
    app: Flask, redis_url: str, key_prefix: str, allowed_origins: str | None
) -> SocketIO:
    socketio = SocketIO(
        app,
        client_manager=BatchingRedisManager(redis_url, f"{key_prefix}:events", REDIS_TIMEOUTS),
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # The type stubs omit None, which allows the server's own origin only.
        cors_allowed_origins=allowed_origins,  # type: ignore[arg-type]
    )
    socketio.on_event("connect", _join_user_room)
    return socketio


def _join_user_room(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        user = authenticate_token(str(token))
    except ApiError as error:
        raise ConnectionRefusedError(error.code) from None
    join_room(str(user.auth_id))
