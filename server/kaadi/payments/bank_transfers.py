"""Transfers from the wallet to a bank account, including the free resend of a failed deposit."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import Connection, exists, select

from kaadi.accounts.locking import lock_account
from kaadi.auth.name_lookups import limit_payment_lookup
from kaadi.auth.transaction_pin import verify_transaction_pin
from kaadi.db.models.transactions import (
    IS_FREE_RESEND,
    Transaction,
    TransactionStatus,
    TransactionType,
)
from kaadi.errors import ApiError, ErrorCode
from kaadi.idempotency import claim_reference
from kaadi.payments.debits import build_wallet_debit, check_payment_allowed
from kaadi.payments.pipeline import find_stored_payment, read_stored_payment, send_payment
from kaadi.payments.recipients import resolve_bank_recipient
from kaadi.payments.schemas import BankAccount, PaymentResponse, TransferRequest
from kaadi.runtime import begin_transaction
from kaadi.transactions.posting import post_transaction
from kaadi.wallets.limits import check_amount_range


def transfer_to_bank(
    user_id: UUID, bank_account: BankAccount, request: TransferRequest
) -> PaymentResponse:
    if stored_payment := find_stored_payment(user_id, request):
        return stored_payment
    verify_transaction_pin(user_id, request.transaction_pin, request.reference)
    limit_payment_lookup()
    recipient = resolve_bank_recipient(bank_account)
    transfer = replace(
        build_wallet_debit(request, TransactionType.TRANSFER_BANK, recipient),
        narration=request.narration,
    )

    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if not claim_reference(connection, user_id, request):
            return read_stored_payment(connection, user_id, request.reference)
        if deposit_id := request.failed_deposit_id:
            _check_free_resend(connection, user_id, deposit_id, request.amount_kobo)
            transfer = replace(transfer, fee_kobo=0, linked_transaction_id=deposit_id)
        check_payment_allowed(connection, account, transfer)
        account_update = post_transaction(connection, account, transfer)
    return send_payment(account, account_update)


def read_resendable_amount(connection: Connection, user_id: UUID, deposit_id: UUID) -> int:
    """Return the amount of a failed deposit that has no unreversed resend, and otherwise 0."""
    deposit = connection.execute(
        select(Transaction.status, Transaction.amount_kobo).where(
            Transaction.id == deposit_id,
            Transaction.user_id == user_id,
            Transaction.type == TransactionType.CARD_DEPOSIT,
        )
    ).one_or_none()
    if deposit is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Deposit {deposit_id} was not found")
    is_resent = connection.scalar(
        select(exists().where(Transaction.linked_transaction_id == deposit_id, IS_FREE_RESEND))
    )
    is_resendable = deposit.status is TransactionStatus.FAILED and not is_resent
    return deposit.amount_kobo if is_resendable else 0


def _check_free_resend(
    connection: Connection, user_id: UUID, deposit_id: UUID, amount_kobo: int
) -> None:
    resendable_kobo = read_resendable_amount(connection, user_id, deposit_id)
    if resendable_kobo == 0:
        message = f"Deposit {deposit_id} has not failed, or has already been resent"
        raise ApiError(ErrorCode.RESEND_UNAVAILABLE, message)
    check_amount_range(amount_kobo, minimum_kobo=None, maximum_kobo=resendable_kobo)
