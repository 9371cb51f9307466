"""The response of GET /home."""

from kaadi.accounts.schemas import UserResponse
from kaadi.api.models import ApiModel
from kaadi.invitations.schemas import InvitationResponse
from kaadi.transactions.schemas import TransactionResponse
from kaadi.wallets.schemas import WalletResponse


class HomeResponse(ApiModel):
    user: UserResponse
    wallet: WalletResponse
    recent_transactions: list[TransactionResponse]
    unread_support_count: int
    invitations: list[InvitationResponse]
