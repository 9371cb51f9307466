"""Routes for load balancers and process supervisors."""

from typing import Literal

from sqlalchemy import select

from kaadi.api.application import create_blueprint
from kaadi.api.models import ApiModel
from kaadi.auth.access import allow_anonymous
from kaadi.clock_check import check_host_clock
from kaadi.db.models.wallets import Wallet
from kaadi.runtime import begin_transaction, open_connection

health_blueprint = create_blueprint("health", requires_token=False)


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@health_blueprint.get("/health", responses={200: HealthResponse})
@allow_anonymous
def check_liveness() -> HealthResponse:
    """Check that the process responds to requests."""
    return HealthResponse()


@health_blueprint.get("/ready", doc_ui=False)
@allow_anonymous
def check_readiness() -> HealthResponse:
    """Check both database pools and the clock. Redis is not checked: no payment needs it."""
    for connect in (open_connection, begin_transaction):
        with connect() as connection:
            connection.execute(select(Wallet.id).limit(1))
    check_host_clock()
    return HealthResponse()
