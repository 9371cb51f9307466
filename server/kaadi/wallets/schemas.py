"""Responses of the wallet routes."""

from pydantic import Field

from kaadi.api.models import ApiModel
from kaadi.db.models.wallets import WalletStatus


class WalletResponse(ApiModel):
    balance_kobo: int
    status: WalletStatus
    remaining_daily_limit_kobo: int
    version: int = Field(description="Increases with every change of the wallet.")
