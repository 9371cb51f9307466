"""Routes for the wallet and its rules."""

from kaadi.api.application import create_blueprint
from kaadi.auth.access import allow_incomplete_profile, get_current_user
from kaadi.runtime import open_connection
from kaadi.wallets import limits
from kaadi.wallets.balances import read_wallet
from kaadi.wallets.schemas import ConfigResponse, WalletResponse

wallet_blueprint = create_blueprint("wallet")


@wallet_blueprint.get("/wallet", responses={200: WalletResponse})
@allow_incomplete_profile
def get_wallet() -> WalletResponse:
    """Get the balance and today's remaining limit."""
    with open_connection() as connection:
        return read_wallet(connection, get_current_user().id)


@wallet_blueprint.get("/config", responses={200: ConfigResponse})
@allow_incomplete_profile
def get_config() -> ConfigResponse:
    """Get the fees and limits."""
    return ConfigResponse(
        bank_transfer_fee_tiers=limits.BANK_TRANSFER_FEE_TIERS,
        min_airtime_kobo=limits.MIN_AIRTIME_KOBO,
        min_transfer_kobo=limits.MIN_TRANSFER_KOBO,
        max_payment_kobo=limits.MAX_PAYMENT_KOBO,
        daily_limit_kobo=limits.DAILY_LIMIT_KOBO,
    )
