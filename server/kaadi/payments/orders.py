"""Sends a pending transaction to the payment provider."""

from datetime import timedelta

import structlog

from kaadi.clock import get_current_time
from kaadi.gateways.payment_provider import (
    BillOrder,
    PayoutOrder,
    ProviderOutcome,
    ProviderResult,
    ProviderUnavailableError,
    TopUpOrder,
)
from kaadi.payments.narration import build_payout_narration
from kaadi.runtime import get_runtime
from kaadi.transactions.counterparties import (
    BankCounterparty,
    BillerCounterparty,
    PhoneCounterparty,
)
from kaadi.transactions.schemas import TransactionResponse

logger = structlog.get_logger()

# Far below the age at which a payout that the provider does not know is refunded, so that a
# process that was suspended cannot send an order after its refund.
SEND_DEADLINE = timedelta(minutes=2)


def send_order(transaction: TransactionResponse, sender_name: str) -> ProviderResult:
    """Call the provider once. After any error the money may have moved, so it stays pending."""
    if get_current_time() - transaction.created_at > SEND_DEADLINE:
        return ProviderResult(ProviderOutcome.FAILED)
    try:
        return _call_provider(transaction, sender_name)
    except ProviderUnavailableError as error:
        logger.warning(
            "order_outcome_unknown", transaction_id=str(transaction.id), error=str(error)
        )
    except Exception:
        logger.exception("order_raised_error", transaction_id=str(transaction.id))
    return ProviderResult(ProviderOutcome.PENDING)


def _call_provider(transaction: TransactionResponse, sender_name: str) -> ProviderResult:
    provider = get_runtime().gateways.payment_provider
    recipient = transaction.counterparty
    match recipient:
        case BankCounterparty():
            return provider.payout(
                PayoutOrder(
                    transaction_id=transaction.id,
                    amount_kobo=transaction.amount_kobo,
                    bank_code=recipient.bank_code,
                    account_number=recipient.account_number,
                    account_name=recipient.account_name,
                    narration=build_payout_narration(
                        sender_name, transaction.narration, transaction.receipt_number
                    ),
                )
            )
        case PhoneCounterparty():
            return provider.top_up(
                TopUpOrder(
                    transaction_id=transaction.id,
                    amount_kobo=transaction.amount_kobo,
                    network=recipient.network,
                    phone=recipient.phone,
                    plan_code=recipient.plan_code,
                )
            )
        case BillerCounterparty():
            return provider.pay_bill(
                BillOrder(
                    transaction_id=transaction.id,
                    amount_kobo=transaction.amount_kobo,
                    plan_code=recipient.plan_code,
                    customer_ref=recipient.customer_ref,
                )
            )
    raise ValueError(f"counterparty kind {recipient.kind!r} has no provider order")
