"""Routes for outlets."""

from kaadi.api.application import create_blueprint
from kaadi.auth.access import allow_any_role, allow_roles, get_current_user
from kaadi.db.models.users import Role
from kaadi.outlets import records
from kaadi.outlets.schemas import (
    OutletPage,
    OutletQuery,
    OutletRequest,
    OutletResponse,
    OwnOutletResponse,
)

outlets_blueprint = create_blueprint("outlets")


@outlets_blueprint.get("/agent/outlet", responses={200: OwnOutletResponse})
@allow_roles(Role.AGENT)
def get_own_outlet() -> OwnOutletResponse:
    """Get the caller's outlet, which is null until it is saved."""
    return OwnOutletResponse(outlet=records.find_own_outlet(get_current_user().id))


@outlets_blueprint.put("/agent/outlet", responses={200: OutletResponse})
@allow_roles(Role.AGENT)
def save_outlet(body: OutletRequest) -> OutletResponse:
    """Save the caller's outlet. Listing it shows the caller's phone number to every user."""
    return records.save_outlet(get_current_user().id, body)


@outlets_blueprint.get("/outlets", responses={200: OutletPage})
@allow_any_role
def list_outlets(query: OutletQuery) -> OutletPage:
    """List a state's listed outlets that can sell a card now, by town and then by name."""
    return records.list_outlets(query)
