"""Guards the routes that reveal the name of an account's holder."""

from uuid import UUID

from kaadi.accounts.locking import Account
from kaadi.api.rate_limits import limiter
from kaadi.auth.access import get_user_rate_limit_key
from kaadi.db.models.wallets import WalletStatus
from kaadi.errors import ApiError, ErrorCode

# Prevents one user from enumerating the holders of phone and account numbers.
limit_name_lookups = limiter.shared_limit(
    "30/minute;500/day", scope="name_lookups", key_func=get_user_rate_limit_key
)


def require_recipient(sender_id: UUID, recipient: Account | None) -> Account:
    """Return `recipient` if it can receive a transfer or an invitation from `sender_id`."""
    if recipient is None or recipient.full_name is None:
        raise ApiError(ErrorCode.RECIPIENT_NOT_FOUND, "No wallet has this phone number")
    if recipient.user_id == sender_id:
        raise ApiError(ErrorCode.RECIPIENT_IS_SELF, "The recipient must not be the sender")
    if recipient.wallet_status is WalletStatus.FROZEN:
        raise ApiError(ErrorCode.RECIPIENT_FROZEN, "The recipient's account is frozen")
    return recipient
