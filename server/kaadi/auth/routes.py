"""Routes for sign-in and for the signed-in user's account."""

from http import HTTPStatus

from flask import Response

from kaadi.api.application import create_blueprint
from kaadi.api.rate_limits import limiter
from kaadi.auth.access import (
    allow_anonymous,
    allow_any_role,
    allow_incomplete_profile,
    get_current_user,
)
from kaadi.auth.otp import OTP_LIFETIME, send_otp, sign_in
from kaadi.auth.pin_reset import reset_transaction_pin
from kaadi.auth.profile import change_transaction_pin, complete_profile
from kaadi.auth.schemas import (
    OtpRequest,
    OtpResponse,
    PinChangeRequest,
    PinResetRequest,
    ProfileRequest,
    SessionResponse,
    UserResponse,
    VerifyRequest,
)
from kaadi.auth.sessions import issue_access_token, read_session_user, rotate_auth_id
from kaadi.runtime import begin_transaction, open_connection

# High, because carrier-grade NAT gives many subscribers the same IP address.
SIGN_IN_LIMIT_PER_IP = "300/minute"

sign_in_blueprint = create_blueprint("sign_in", requires_token=False)
account_blueprint = create_blueprint("account")


@sign_in_blueprint.post("/auth/otp", responses={200: OtpResponse})
@allow_anonymous
@limiter.limit(SIGN_IN_LIMIT_PER_IP)
def request_otp(body: OtpRequest) -> OtpResponse:
    """Send a sign-in code by SMS."""
    send_otp(body.phone)
    return OtpResponse(expires_in_seconds=int(OTP_LIFETIME.total_seconds()))


@sign_in_blueprint.post("/auth/verify", responses={200: SessionResponse})
@allow_anonymous
@limiter.limit(SIGN_IN_LIMIT_PER_IP)
def verify_otp(body: VerifyRequest) -> SessionResponse:
    """Exchange a sign-in code for an access token."""
    user = sign_in(body.phone, body.otp_code)
    return SessionResponse(
        access_token=issue_access_token(user.auth_id), user=UserResponse.model_validate(user)
    )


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


def _reload_current_user() -> UserResponse:
    with open_connection() as connection:
        user = read_session_user(connection, get_current_user().auth_id)
    return UserResponse.model_validate(user)
