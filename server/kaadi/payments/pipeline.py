"""The steps of every payment that leaves Kaadi through the payment provider."""

from collections.abc import Callable
from uuid import UUID

import structlog
from sqlalchemy.exc import SQLAlchemyError

from kaadi.auth.accounts import lock_account
from kaadi.auth.references import is_replay
from kaadi.db.models.transactions import TransactionType
from kaadi.payments.acceptance import claim_or_replay
from kaadi.payments.debits import pay_from_wallet, pay_with_card
from kaadi.payments.orders import send_order
from kaadi.payments.requery import schedule_early_requery
from kaadi.payments.schemas import DepositRequest, WalletPaymentRequest
from kaadi.payments.settlement import apply_provider_result
from kaadi.runtime import begin_transaction, open_connection
from kaadi.transactions.counterparties import Recipient
from kaadi.transactions.posting import emit_posting
from kaadi.transactions.records import read_transaction_by_reference
from kaadi.transactions.schemas import TransactionResponse

logger = structlog.get_logger()


def execute_payment(
    user_id: UUID,
    request: DepositRequest | WalletPaymentRequest,
    transaction_type: TransactionType,
    resolve_recipient: Callable[[], Recipient],
) -> TransactionResponse:
    """Debit the wallet or redeem the card, send the order once, and apply the provider's result.

    No lock or database connection is held during `resolve_recipient` or the provider call. If the
    process exits after the commit, the transaction stays pending until the re-query job settles it.
    """
    with open_connection() as connection:
        if is_replay(connection, user_id, request):
            return read_transaction_by_reference(connection, request.reference)
    recipient = resolve_recipient()

    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if stored_transaction := claim_or_replay(connection, account, request):
            return stored_transaction
        if isinstance(request, DepositRequest):
            posting = pay_with_card(connection, account, request, recipient)
        else:
            posting = pay_from_wallet(connection, account, request, transaction_type, recipient)
    emit_posting(posting)

    transaction = _send_and_settle(posting.transaction)
    schedule_early_requery(transaction)
    return transaction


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
