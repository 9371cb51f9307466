"""Routes for the signed-in user's account."""

from http import HTTPStatus

from flask import Response

from kaadi.accounts.schemas import (
    ClosurePreviewResponse,
    ClosureRequest,
    NameChangeRequest,
    PinChangeRequest,
    PinCheckRequest,
    PinResetRequest,
    ProfileRequest,
    ResetCodeCheckRequest,
    UserResponse,
)
from kaadi.api.application import create_blueprint
from kaadi.auth.access import (
    allow_any_role,
    allow_incomplete_profile,
    get_current_user,
)
from kaadi.auth.pin_reset import reset_transaction_pin, verify_reset_code
from kaadi.auth.sessions import read_session_user, rotate_auth_id
from kaadi.auth.transaction_pin import verify_transaction_pin
from kaadi.profile.changes import change_name, change_transaction_pin, complete_profile
from kaadi.profile.closure import close_own_account, preview_closure
from kaadi.runtime import begin_transaction, open_connection

account_blueprint = create_blueprint("account")


@account_blueprint.post("/auth/sign-out", responses={204: None})
@allow_incomplete_profile
def sign_out() -> Response:
    """Revoke the access token."""
    with begin_transaction() as connection:
        rotate_auth_id(connection, get_current_user().id)
    return Response(status=HTTPStatus.NO_CONTENT)


@account_blueprint.get("/me", responses={200: UserResponse})
@allow_incomplete_profile
def get_user() -> UserResponse:
    """Get the signed-in user."""
    return UserResponse.model_validate(get_current_user())


@account_blueprint.patch("/me", responses={200: UserResponse})
@allow_any_role
def update_name(body: NameChangeRequest) -> UserResponse:
    """Change the name, at most once in 30 days."""
    change_name(get_current_user().id, body)
    return _reload_current_user()


@account_blueprint.put("/me/profile", responses={200: UserResponse})
@allow_incomplete_profile
def set_profile(body: ProfileRequest) -> UserResponse:
    """Set the name and transaction PIN after the first sign-in."""
    complete_profile(get_current_user().id, body)
    return _reload_current_user()


@account_blueprint.put("/me/pin", responses={200: UserResponse})
@allow_any_role
def change_pin(body: PinChangeRequest) -> UserResponse:
    """Change the transaction PIN."""
    change_transaction_pin(get_current_user().id, body)
    return _reload_current_user()


@account_blueprint.post("/me/pin-reset", responses={200: UserResponse})
@allow_any_role
def reset_pin(body: PinResetRequest) -> UserResponse:
    """Replace a forgotten transaction PIN, using a reset code from support."""
    reset_transaction_pin(get_current_user().id, body)
    return _reload_current_user()


@account_blueprint.post("/me/pin-check", responses={204: None})
@allow_any_role
def check_pin(body: PinCheckRequest) -> Response:
    """Check the transaction PIN. A wrong one counts as on any other route."""
    verify_transaction_pin(get_current_user().id, body.transaction_pin, reference=None)
    return Response(status=HTTPStatus.NO_CONTENT)


@account_blueprint.post("/me/reset-code-check", responses={204: None})
@allow_any_role
def check_reset_code(body: ResetCodeCheckRequest) -> Response:
    """Check a reset code without using it."""
    verify_reset_code(get_current_user().id, body.reset_code)
    return Response(status=HTTPStatus.NO_CONTENT)


@account_blueprint.get("/me/closure", responses={200: ClosurePreviewResponse})
@allow_any_role
def get_closure_preview() -> ClosurePreviewResponse:
    """Get what, if anything, prevents closing the account."""
    return preview_closure(get_current_user().id)


@account_blueprint.post("/me/closure", responses={204: None})
@allow_any_role
def create_closure(body: ClosureRequest) -> Response:
    """Close the account and revoke its token, so a retry gets UNAUTHENTICATED."""
    close_own_account(get_current_user().id, body)
    return Response(status=HTTPStatus.NO_CONTENT)


def _reload_current_user() -> UserResponse:
    with open_connection() as connection:
        user = read_session_user(connection, get_current_user().auth_id)
    return UserResponse.model_validate(user)
