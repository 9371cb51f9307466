"""Tells a payer by SMS about an outcome that came after they probably closed the app."""

from datetime import timedelta

from sqlalchemy import Connection

from kaadi.accounts.locking import Account
from kaadi.clock import get_current_time
from kaadi.db.models.transactions import TransactionStatus
from kaadi.money import to_decimal_naira
from kaadi.sms.outbox import queue_sms
from kaadi.transactions.schemas import TransactionResponse

LATE_OUTCOME_MIN_AGE = timedelta(minutes=2)


def queue_late_outcome_sms(
    connection: Connection,
    payer: Account,
    previous: TransactionResponse,
    payment: TransactionResponse,
) -> None:
    """Queue one SMS if the change from `previous` to `payment` is a late failure or token."""
    is_late = get_current_time() - payment.created_at > LATE_OUTCOME_MIN_AGE
    if is_late and payer.phone is not None and (text := _describe_change(previous, payment)):
        queue_sms(connection, payer.user_id, f"Kaadi: {text} Receipt {payment.receipt_number}.")


def _describe_change(previous: TransactionResponse, payment: TransactionResponse) -> str | None:
    """Whoever holds the SIM reads the text, so it states no balance and no recipient."""
    if payment.status is not previous.status and payment.status is not TransactionStatus.SUCCESSFUL:
        # "₦" would limit the SMS to 70 characters.
        amount = f"NGN {to_decimal_naira(payment.amount_kobo):,}"
        return f"Your payment of {amount} failed. The money is in your Kaadi wallet."
    if payment.token != previous.token:
        return f"Your token is {payment.token}."
    return None
