"""The steps of every payment that leaves Kaadi through the payment provider."""

from uuid import UUID

import structlog
from sqlalchemy.exc import SQLAlchemyError

from kaadi.accounts.locking import lock_account
from kaadi.db.models.transactions import TransactionType
from kaadi.idempotency import claim_reference, is_replay
from kaadi.payments import recipients
from kaadi.payments.debits import pay_from_wallet, pay_with_card
from kaadi.payments.orders import send_order
from kaadi.payments.requery import schedule_early_requery
from kaadi.payments.schemas import (
    AirtimeRequest,
    BankRecipient,
    BillRequest,
    DataRequest,
    DepositRequest,
    TransferRequest,
    WalletPaymentRequest,
)
from kaadi.payments.settlement import apply_provider_result
from kaadi.runtime import begin_transaction, open_connection
from kaadi.transactions.counterparties import Recipient
from kaadi.transactions.posting import emit_posting
from kaadi.transactions.records import read_transaction_by_reference
from kaadi.transactions.schemas import TransactionResponse

logger = structlog.get_logger()


def execute_payment(
    user_id: UUID, request: DepositRequest | WalletPaymentRequest, transaction_type: TransactionType
) -> TransactionResponse:
    """Debit the wallet or redeem the card, send the order once, and apply the provider's result.

    No lock or database connection is held during the name lookup or the provider call. If the
    process exits after the commit, the transaction stays pending until the re-query job settles it.
    """
    with open_connection() as connection:
        if is_replay(connection, user_id, request):
            return read_transaction_by_reference(connection, request.reference)
    recipient = _resolve_recipient(request)

    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if not claim_reference(connection, user_id, request):
            return read_transaction_by_reference(connection, request.reference)
        if isinstance(request, DepositRequest):
            posting = pay_with_card(connection, account, request, recipient)
        else:
            posting = pay_from_wallet(connection, account, request, transaction_type, recipient)
    emit_posting(posting)

    transaction = _send_and_settle(posting.transaction)
    schedule_early_requery(transaction)
    return transaction


def _resolve_recipient(request: DepositRequest | WalletPaymentRequest) -> Recipient:
    match request:
        case DepositRequest():
            return recipients.resolve_bank_recipient(request)
        case TransferRequest(recipient=BankRecipient() as bank_account):
            return recipients.resolve_bank_recipient(bank_account)
        # Before AirtimeRequest, which it extends.
        case DataRequest():
            return recipients.resolve_data_recipient(request)
        case AirtimeRequest():
            return recipients.resolve_airtime_recipient(request)
        case BillRequest():
            return recipients.resolve_bill_recipient(request)
    raise ValueError(f"operation {request.operation} has no recipient at the provider")


def _send_and_settle(pending: TransactionResponse) -> TransactionResponse:
    """The payment is accepted, so a database failure leaves it pending and is not raised."""
    result = send_order(pending)
    try:
        return apply_provider_result(pending.id, result)
    except SQLAlchemyError as error:
        logger.error(
            "provider_result_not_stored",
            transaction_id=str(pending.id),
            outcome=result.outcome,
            provider_ref=result.provider_ref,
            error=type(error).__name__,
        )
        return pending
