"""Who may call each route. A view without an access rule cannot be called."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import TypeVar

from flask import current_app, g, request

from kaadi.auth.sessions import SessionUser, authenticate_token, get_token_issue_time
from kaadi.db.models.users import Role
from kaadi.errors import ApiError, ErrorCode

View = TypeVar("View", bound=Callable[..., object])

_RULE_ATTRIBUTE = "access_rule"


@dataclass(frozen=True)
class AccessRule:
    """A view decorator, applied below the route decorator."""

    roles: frozenset[Role] = frozenset(Role)
    requires_token: bool = True
    requires_profile: bool = True

    def __call__(self, view: View) -> View:
        setattr(view, _RULE_ATTRIBUTE, self)
        return view


allow_anonymous = AccessRule(requires_token=False)
allow_incomplete_profile = AccessRule(requires_profile=False)
allow_any_role = AccessRule()


def allow_roles(*roles: Role) -> AccessRule:
    return AccessRule(roles=frozenset(roles))


def get_access_rule(view: Callable[..., object]) -> AccessRule | None:
    return getattr(view, _RULE_ATTRIBUTE, None)


def enforce_access_rule() -> None:
    """Authenticate and authorize the current request, before its parameters are validated."""
    # Flask handles an unmatched URL and OPTIONS without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    rule = get_access_rule(current_app.view_functions[request.endpoint])
    if rule is None:
        raise ApiError(ErrorCode.FORBIDDEN, f"Endpoint {request.endpoint} has no access rule")
    if not rule.requires_token:
        return

    user = authenticate_token(_get_bearer_token())
    if user.role not in rule.roles:
        raise ApiError(ErrorCode.FORBIDDEN, f"Role {user.role} may not call this route")
    if rule.requires_profile and not user.is_profile_complete:
        raise ApiError(ErrorCode.PROFILE_INCOMPLETE, "Set fullName and transactionPin first")
    g.current_user = user


def get_current_user() -> SessionUser:
    user: SessionUser = g.current_user
    return user


def get_sign_in_time() -> datetime:
    return get_token_issue_time(_get_bearer_token())


def get_user_rate_limit_key() -> str:
    return str(get_current_user().id)


def _get_bearer_token() -> str:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    return token if scheme.lower() == "bearer" else ""
