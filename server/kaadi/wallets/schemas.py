"""Responses of the wallet routes."""

from pydantic import Field

from kaadi.api.models import ApiModel
from kaadi.db.models.wallets import WalletStatus


class WalletResponse(ApiModel):
    balance_kobo: int
    status: WalletStatus
    remaining_daily_limit_kobo: int
    version: int = Field(description="Increases with every change of the wallet.")


class FeeTier(ApiModel):
    up_to_kobo: int | None = Field(description="Inclusive upper bound; null on the last tier.")
    fee_kobo: int


class ConfigResponse(ApiModel):
    bank_transfer_fee_tiers: list[FeeTier]
    min_airtime_kobo: int
    min_transfer_kobo: int
    max_payment_kobo: int
    daily_limit_kobo: int
