"""Routes for load balancers and process supervisors."""

from typing import Literal

from kaadi.api.application import create_blueprint
from kaadi.api.models import ApiModel
from kaadi.auth.access import allow_anonymous

health_blueprint = create_blueprint("health", requires_token=False)


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@health_blueprint.get("/health", responses={200: HealthResponse})
@allow_anonymous
def check_liveness() -> HealthResponse:
    """Check that the process answers requests."""
    return HealthResponse()
