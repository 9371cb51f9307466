"""The response of GET /home."""

from uuid import UUID

from pydantic import Field

from kaadi.accounts.schemas import UserResponse
from kaadi.api.models import ApiModel
from kaadi.invitations.schemas import InvitationResponse
from kaadi.transactions.schemas import TransactionResponse
from kaadi.wallets.schemas import WalletResponse


class HomeResponse(ApiModel):
    user: UserResponse
    wallet: WalletResponse
    recent_transactions: list[TransactionResponse]
    failed_payment_ids: list[UUID] = Field(
        description="The last five payments to fail or be reversed, from seven days before the "
        "sign-in."
    )
    unread_support_count: int
    invitations: list[InvitationResponse]
