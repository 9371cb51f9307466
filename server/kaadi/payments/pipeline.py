"""The steps of every payment that leaves Kaadi through the payment provider."""

import time
from contextlib import AbstractContextManager, nullcontext, suppress
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import Connection
from sqlalchemy.exc import SQLAlchemyError

from kaadi.accounts.locking import lock_account, read_account
from kaadi.auth.transaction_pin import check_outflow_allowed, verify_transaction_pin
from kaadi.db.models.transactions import TransactionType
from kaadi.gateways.payment_provider import ProviderOutcome, ProviderResult
from kaadi.idempotency import claim_reference, is_replay
from kaadi.payments import recipients
from kaadi.payments.debits import pay_from_wallet
from kaadi.payments.deposits import pay_with_cards, verify_card_pins
from kaadi.payments.orders import send_order
from kaadi.payments.requery import schedule_early_requery
from kaadi.payments.schemas import (
    AirtimeRequest,
    BankRecipient,
    BillRequest,
    DataRequest,
    DepositRequest,
    PaymentResponse,
    TransferRequest,
    WalletPaymentRequest,
)
from kaadi.payments.settlement import apply_provider_result
from kaadi.runtime import begin_transaction, open_connection
from kaadi.transactions.counterparties import Recipient
from kaadi.transactions.posting import AccountUpdate, emit_account_update
from kaadi.transactions.records import read_transaction_by_reference
from kaadi.transactions.schemas import TransactionResponse
from kaadi.wallets.balances import read_wallet

logger = structlog.get_logger()

FAILURE_RETRY_DELAYS_SECONDS = (1, 2, 4, 8)


def execute_payment(
    user_id: UUID,
    request: DepositRequest | WalletPaymentRequest,
    transaction_type: TransactionType,
    lookup_limit: AbstractContextManager[None] | None = None,
) -> PaymentResponse:
    """Debit the wallet or redeem the card, send the order once, and apply the provider's result.

    No lock or database connection is held during the name lookup or the provider call. If the
    process exits after the commit, the transaction stays pending until the re-query job settles it.
    """
    with open_connection() as connection:
        if is_replay(connection, user_id, request):
            return read_stored_payment(connection, user_id, request.reference)
        check_outflow_allowed(read_account(connection, user_id))
    post_debit = _verify_funding_source(user_id, request, transaction_type)
    # Entered after the replay check, so that the replay of an accepted payment is never refused.
    with lookup_limit or nullcontext():
        recipient = _resolve_recipient(request)

    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if not claim_reference(connection, user_id, request):
            return read_stored_payment(connection, user_id, request.reference)
        account_update = post_debit(connection, account, recipient=recipient)
    emit_account_update(account_update)

    payment = _send_and_settle(user_id, account.full_name or "", account_update)
    schedule_early_requery(payment)
    return payment


def read_stored_payment(connection: Connection, user_id: UUID, reference: UUID) -> PaymentResponse:
    """Return the response to a replay."""
    transaction = read_transaction_by_reference(connection, reference)
    return PaymentResponse.from_transaction(transaction, read_wallet(connection, user_id))


def _verify_funding_source(
    user_id: UUID, request: DepositRequest | WalletPaymentRequest, transaction_type: TransactionType
) -> partial[AccountUpdate]:
    """Verify the card PINs or the transaction PIN, and return the function that takes the money."""
    if isinstance(request, DepositRequest):
        return partial(pay_with_cards, request=request, cards=verify_card_pins(user_id, request))
    verify_transaction_pin(user_id, request.transaction_pin, request.reference)
    return partial(pay_from_wallet, request=request, transaction_type=transaction_type)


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


def _send_and_settle(
    user_id: UUID, sender_name: str, account_update: AccountUpdate
) -> PaymentResponse:
    """The payment is accepted, so a database failure leaves it pending and is not raised."""
    pending = account_update.transaction
    result = send_order(pending, sender_name)
    try:
        transaction = _store_result(pending.id, result)
        with open_connection() as connection:
            return PaymentResponse.from_transaction(transaction, read_wallet(connection, user_id))
    except SQLAlchemyError as error:
        logger.error(
            "provider_result_not_stored",
            transaction_id=str(pending.id),
            outcome=result.outcome,
            provider_ref=result.provider_ref,
            error=type(error).__name__,
        )
        return PaymentResponse.from_transaction(pending, account_update.wallet)


def _store_result(transaction_id: UUID, result: ProviderResult) -> TransactionResponse:
    """Retry for a failure, because no status query can prove that a purchase was never sent."""
    if result.outcome is ProviderOutcome.FAILED:
        for delay_seconds in FAILURE_RETRY_DELAYS_SECONDS:
            with suppress(SQLAlchemyError):
                return apply_provider_result(transaction_id, result)
            time.sleep(delay_seconds)
    return apply_provider_result(transaction_id, result)
