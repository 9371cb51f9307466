"""Guards the routes that reveal the name of an account's holder."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from http import HTTPStatus
from uuid import UUID

from flask import Response

from kaadi.accounts.locking import Account
from kaadi.api.rate_limits import limiter
from kaadi.auth.access import get_user_rate_limit_key
from kaadi.db.models.wallets import WalletStatus
from kaadi.errors import ApiError, ErrorCode


def _is_refusal(response: Response) -> bool:
    return response.status_code not in (HTTPStatus.OK, HTTPStatus.TOO_MANY_REQUESTS)


def _is_unknown_recipient(response: Response) -> bool:
    return bool(response.get_json()["code"] == ErrorCode.RECIPIENT_NOT_FOUND)


# Prevents one user from enumerating the holders of phone and account numbers.
_share_limit = partial(
    limiter.shared_limit,
    "30/minute;500/day",
    scope="name_lookups",
    key_func=get_user_rate_limit_key,
)

limit_name_lookups = _share_limit()
# The lookup of an accepted payment is not counted, because the payer has paid for it.
limit_payment_lookups = _share_limit(deduct_when=_is_refusal)
_limit_unknown_recipients = _share_limit(deduct_when=_is_unknown_recipient)


@contextmanager
def limit_wallet_transfer_refusals() -> Iterator[None]:
    """Past the limit, replace every refusal, since any other code shows that the wallet exists.

    An accepted transfer makes no call to Redis.
    """
    try:
        yield
    except ApiError:
        with _limit_unknown_recipients:
            raise


def require_recipient(sender_id: UUID, recipient: Account | None) -> Account:
    """Return `recipient` if it can receive a transfer or an invitation from `sender_id`."""
    if recipient is None or recipient.full_name is None:
        raise ApiError(ErrorCode.RECIPIENT_NOT_FOUND, "No wallet has this phone number")
    if recipient.user_id == sender_id:
        raise ApiError(ErrorCode.RECIPIENT_IS_SELF, "The recipient must not be the sender")
    if recipient.wallet_status is WalletStatus.FROZEN:
        raise ApiError(ErrorCode.RECIPIENT_FROZEN, "The recipient's account is frozen")
    return recipient
