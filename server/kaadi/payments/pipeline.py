"""The first and last steps of a payment: answer a replay; send the order and apply its result."""

import time
from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

import structlog
from sqlalchemy import Connection
from sqlalchemy.exc import SQLAlchemyError

from kaadi.accounts.locking import Account
from kaadi.api.models import WriteRequest
from kaadi.gateways.payment_provider import ProviderOutcome, ProviderResult
from kaadi.idempotency import is_replay
from kaadi.payments.order_log import log_order
from kaadi.payments.orders import send_order
from kaadi.payments.requery import schedule_early_requery
from kaadi.payments.schemas import PaymentResponse
from kaadi.payments.settlement import apply_provider_result
from kaadi.runtime import open_connection
from kaadi.transactions.posting import AccountUpdate, emit_account_update
from kaadi.transactions.records import read_transaction_by_reference
from kaadi.transactions.schemas import TransactionResponse
from kaadi.wallets.balances import read_wallet

logger = structlog.get_logger()

FAILURE_RETRY_DELAYS_SECONDS = (1, 2, 4, 8)


def find_stored_payment(user_id: UUID, request: WriteRequest) -> PaymentResponse | None:
    """Call before any check or lookup, so that the replay of a payment is never refused."""
    with open_connection() as connection:
        if is_replay(connection, user_id, request):
            return read_stored_payment(connection, user_id, request.reference)
    return None


def read_stored_payment(connection: Connection, user_id: UUID, reference: UUID) -> PaymentResponse:
    """Return the response to a replay."""
    transaction = read_transaction_by_reference(connection, reference)
    return PaymentResponse.from_transaction(transaction, read_wallet(connection, user_id))


def send_payment(
    payer: Account, account_update: AccountUpdate, card_serials: Sequence[str] = ()
) -> PaymentResponse:
    """Send a committed pending payment to the provider once, holding no lock or connection.

    The payment is accepted, so a database failure is not raised. After one, or if the process
    exits, the payment stays pending until a re-query settles it.
    """
    emit_account_update(account_update)
    transaction, wallet = account_update.transaction, account_update.wallet
    log_order(payer.user_id, transaction, card_serials)
    result = send_order(transaction, payer.full_name or "")
    try:
        settled_transaction = _store_result(transaction.id, result)
        with open_connection() as connection:
            transaction, wallet = settled_transaction, read_wallet(connection, payer.user_id)
    except SQLAlchemyError as error:
        logger.error(
            "provider_result_not_stored",
            transaction_id=str(transaction.id),
            outcome=result.outcome,
            provider_ref=result.provider_ref,
            error=type(error).__name__,
        )
    schedule_early_requery(transaction)
    return PaymentResponse.from_transaction(transaction, wallet)


def _store_result(transaction_id: UUID, result: ProviderResult) -> TransactionResponse:
    """Retry for a failure, because no status query can prove that a purchase was never sent."""
    if result.outcome is ProviderOutcome.FAILED:
        for delay_seconds in FAILURE_RETRY_DELAYS_SECONDS:
            with suppress(SQLAlchemyError):
                return apply_provider_result(transaction_id, result)
            time.sleep(delay_seconds)
    return apply_provider_result(transaction_id, result)
