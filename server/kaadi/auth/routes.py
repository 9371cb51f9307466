"""Routes for sign-in."""

from kaadi.accounts.schemas import UserResponse
from kaadi.api.application import create_blueprint
from kaadi.api.rate_limits import limiter
from kaadi.auth.access import allow_anonymous
from kaadi.auth.otp import SIGN_IN_LIMIT_PER_NETWORK, is_otp_pending, send_otp
from kaadi.auth.schemas import OtpRequest, OtpResponse, SessionResponse, VerifyRequest
from kaadi.auth.sessions import issue_access_token
from kaadi.auth.sign_in import sign_in

sign_in_blueprint = create_blueprint("sign_in", requires_token=False)
_verification_limit = limiter.shared_limit(SIGN_IN_LIMIT_PER_NETWORK, scope="verification")


@sign_in_blueprint.post("/auth/otp", responses={200: OtpResponse})
@allow_anonymous
def request_otp(body: OtpRequest) -> OtpResponse:
    """Send a sign-in code by SMS."""
    return send_otp(body.phone)


@sign_in_blueprint.post("/auth/verify", responses={200: SessionResponse})
@allow_anonymous
def verify_otp(body: VerifyRequest) -> SessionResponse:
    """Exchange a sign-in code, and on a new device the PIN, for an access token."""
    # A pending code has its own limit on failures, so its holder can sign in during a flood.
    if not is_otp_pending(body.phone):
        with _verification_limit:
            pass
    user = sign_in(body)
    return SessionResponse(
        access_token=issue_access_token(user.auth_id), user=UserResponse.model_validate(user)
    )
