"""The first check of every money request, made while the payer's account is locked."""

from sqlalchemy import Connection

from kaadi.auth.accounts import Account
from kaadi.auth.references import claim_reference
from kaadi.clock import get_current_time
from kaadi.errors import ApiError, ErrorCode
from kaadi.payments.schemas import PaymentRequest
from kaadi.transactions.records import read_transaction_by_reference
from kaadi.transactions.schemas import TransactionResponse


def claim_or_replay(
    connection: Connection, account: Account, request: PaymentRequest
) -> TransactionResponse | None:
    """Return the stored transaction of a replay. Otherwise claim the reference, unless expired."""
    if not claim_reference(connection, account.user_id, request):
        return read_transaction_by_reference(connection, request.reference)
    if request.expires_at is not None and request.expires_at <= get_current_time():
        message = f"The request expired at {request.expires_at.isoformat()}"
        raise ApiError(ErrorCode.REQUEST_EXPIRED, message)
    return None
