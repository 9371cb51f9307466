"""Access tokens. The subject is the user's `auth_id`, so one device is signed in at a time."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import Connection, bindparam, select

from kaadi.accounts.cooldowns import NAME_CHANGE_COOLDOWN, PIN_RESET_COOLDOWN, get_cooldown_end
from kaadi.accounts.records import update_user
from kaadi.db.models.users import Role, User
from kaadi.errors import ApiError, ErrorCode
from kaadi.runtime import open_connection

TOKEN_LIFETIME = timedelta(days=30)


@dataclass(frozen=True)
class SessionUser:
    id: UUID
    auth_id: UUID
    phone: str
    full_name: str | None
    role: Role
    pin_locked_until: datetime | None
    card_entry_locked_until: datetime | None
    pin_reset_at: datetime | None
    name_changed_at: datetime | None
    created_at: datetime

    @property
    def is_profile_complete(self) -> bool:
        return self.full_name is not None

    @property
    def capped_until(self) -> datetime | None:
        return get_cooldown_end(self.pin_reset_at, PIN_RESET_COOLDOWN)

    @property
    def name_change_available_at(self) -> datetime | None:
        return get_cooldown_end(self.name_changed_at, NAME_CHANGE_COOLDOWN)


_SELECT_SESSION_USER = select(
    User.id,
    User.auth_id,
    User.phone,
    User.full_name,
    User.role,
    User.pin_locked_until,
    User.card_entry_locked_until,
    User.pin_reset_at,
    User.name_changed_at,
    User.created_at,
).where(User.auth_id == bindparam("auth_id"), User.closed_at.is_(None))


def rotate_auth_id(connection: Connection, user_id: UUID) -> UUID:
    """Revoke the user's token and sockets, and return the new `auth_id`."""
    auth_id = uuid4()
    update_user(connection, user_id, auth_id=auth_id)
    return auth_id


def issue_access_token(auth_id: UUID) -> str:
    access_token: str = create_access_token(str(auth_id), expires_delta=TOKEN_LIFETIME)
    return access_token


def authenticate_token(access_token: str) -> SessionUser:
    """Return the owner of `access_token`, or raise UNAUTHENTICATED."""
    try:
        auth_id = UUID(decode_token(access_token)["sub"])
    except (PyJWTError, JWTExtendedException, ValueError):
        raise ApiError(
            ErrorCode.UNAUTHENTICATED, "The access token is missing, invalid or expired"
        ) from None
    with open_connection() as connection:
        return read_session_user(connection, auth_id)


def get_token_issue_time(access_token: str) -> datetime:
    """`access_token` must have been authenticated, but may have expired since."""
    return datetime.fromtimestamp(decode_token(access_token, allow_expired=True)["iat"], UTC)


def read_session_user(connection: Connection, auth_id: UUID) -> SessionUser:
    row = connection.execute(_SELECT_SESSION_USER, {"auth_id": auth_id}).first()
    if row is not None:
        return SessionUser(**row._asdict())
    if connection.scalar(select(User.id).where(User.frozen_auth_id == auth_id)):
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The account was frozen", is_frozen=True)
    raise ApiError(ErrorCode.UNAUTHENTICATED, "The access token was revoked")
