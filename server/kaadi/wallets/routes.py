"""The wallet route."""

from kaadi.api.application import create_blueprint
from kaadi.auth.access import allow_incomplete_profile, get_current_user
from kaadi.runtime import open_connection
from kaadi.wallets.balances import read_wallet
from kaadi.wallets.schemas import WalletResponse

wallet_blueprint = create_blueprint("wallet")


@wallet_blueprint.get("/wallet", responses={200: WalletResponse})
@allow_incomplete_profile
def get_wallet() -> WalletResponse:
    """Get the balance and today's remaining limit."""
    with open_connection() as connection:
        return read_wallet(connection, get_current_user().id)
