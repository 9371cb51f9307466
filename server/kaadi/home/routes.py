"""The route that refreshes the Home screen."""

from kaadi.api.application import create_blueprint
from kaadi.auth.access import allow_any_role, get_current_user, get_sign_in_time
from kaadi.home.schemas import HomeResponse
from kaadi.home.summary import read_home_summary

home_blueprint = create_blueprint("home")


@home_blueprint.get("/home", responses={200: HomeResponse})
@allow_any_role
def get_home() -> HomeResponse:
    """Get the user, the wallet and the last five wallet transactions in one round trip."""
    return read_home_summary(get_current_user(), get_sign_in_time())
