"""Airtime, data and bills, which differ only in their type and recipient."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from kaadi.accounts.locking import lock_account
from kaadi.auth.transaction_pin import verify_transaction_pin
from kaadi.db.models.transactions import TransactionType
from kaadi.idempotency import claim_reference
from kaadi.payments.debits import build_wallet_debit, check_payment_allowed
from kaadi.payments.pipeline import find_stored_payment, read_stored_payment, send_payment
from kaadi.payments.schemas import PaymentResponse, WalletPaymentRequest
from kaadi.runtime import begin_transaction
from kaadi.transactions.counterparties import Recipient
from kaadi.transactions.posting import post_transaction

RequestT = TypeVar("RequestT", bound=WalletPaymentRequest)


def make_purchase(
    user_id: UUID,
    request: RequestT,
    transaction_type: TransactionType,
    resolve_recipient: Callable[[RequestT], Recipient],
) -> PaymentResponse:
    if stored_payment := find_stored_payment(user_id, request):
        return stored_payment
    verify_transaction_pin(user_id, request.transaction_pin, request.reference)
    purchase = build_wallet_debit(request, transaction_type, resolve_recipient(request))

    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if not claim_reference(connection, user_id, request):
            return read_stored_payment(connection, user_id, request.reference)
        check_payment_allowed(connection, account, purchase)
        account_update = post_transaction(connection, account, purchase)
    return send_payment(account, account_update)
