"""Guards the routes that reveal the name of an account's holder."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from http import HTTPStatus
from uuid import UUID

from flask import Response, after_this_request
from flask_limiter import RateLimitExceeded

from kaadi.accounts.locking import Account
from kaadi.api.rate_limits import limiter, render_rate_limit_error
from kaadi.auth.access import get_user_rate_limit_key
from kaadi.db.models.wallets import WalletStatus
from kaadi.errors import ApiError, ErrorCode

# Prevents one user from enumerating the holders of phone and account numbers.
_share_limit = partial(
    limiter.shared_limit,
    "30/minute;500/day",
    scope="name_lookups",
    key_func=get_user_rate_limit_key,
)

limit_name_lookups = _share_limit()
# Refuses a request past the limit without counting it.
_name_lookup_check = _share_limit(deduct_when=lambda _response: False)


def limit_payment_lookup() -> None:
    """Call before a payment's lookup. It counts unless the payment is accepted, and so paid for."""
    with _name_lookup_check:
        after_this_request(_count_refused_payment)


def _count_refused_payment(response: Response) -> Response:
    """Replace a refusal past the limit, since concurrent payments all pass the earlier check."""
    if response.status_code in (HTTPStatus.OK, HTTPStatus.TOO_MANY_REQUESTS):
        return response
    try:
        with limit_name_lookups:
            return response
    except RateLimitExceeded as error:
        # After a 5xx status the payment may have been made, which a 429 would deny.
        is_outcome_unknown = response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
        return response if is_outcome_unknown else render_rate_limit_error(error)


@contextmanager
def limit_wallet_transfer_refusals() -> Iterator[None]:
    """Past the limit, replace every refusal, since any other code shows that the wallet exists.

    An accepted transfer makes no call to Redis.
    """
    try:
        yield
    except ApiError as error:
        if error.code is ErrorCode.RECIPIENT_NOT_FOUND:
            with limit_name_lookups:
                raise
        with _name_lookup_check:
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
