"""Receives the payment provider's notifications."""

from uuid import UUID

from flask import Response, request
from sqlalchemy import update

from kaadi.alerts.recording import commit_alert
from kaadi.api.application import create_blueprint
from kaadi.auth.access import allow_anonymous
from kaadi.db.models.transactions import Transaction
from kaadi.errors import ApiError, ErrorCode
from kaadi.gateways.payment_provider import InvalidSignatureError
from kaadi.payment_types import EXTERNAL_TYPES
from kaadi.payments.late_reversals import alert_if_outside_reversal_window, alert_unknown_payout
from kaadi.payments.requery import run_requery
from kaadi.runtime import begin_transaction, get_runtime, open_connection
from kaadi.task_queue import enqueue_task
from kaadi.transactions.records import SELECT_TRANSACTIONS, build_transaction_response
from kaadi.transactions.schemas import TransactionResponse

webhook_blueprint = create_blueprint("webhooks", requires_token=False)


@webhook_blueprint.post("/webhooks/payment-provider", doc_ui=False)
@allow_anonymous
def receive_provider_webhook() -> Response:
    """Enqueue a status query. Only its result moves money, so a replayed event is harmless."""
    headers = {name.lower(): value for name, value in request.headers}
    try:
        event = get_runtime().gateways.payment_provider.parse_webhook(request.get_data(), headers)
    except InvalidSignatureError:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The webhook signature is invalid") from None

    if event.alert is not None:
        commit_alert(event.alert.cause, event.alert.message)
    if event.transaction_id is not None:
        _handle_payout_event(event.transaction_id, event.session_id)
    return Response()


def _handle_payout_event(transaction_id: UUID, session_id: str | None) -> None:
    payment = _find_external_payment(transaction_id)
    if payment is None:
        alert_unknown_payout(transaction_id)
        return
    if session_id and payment.session_id is None:
        _store_session_id(transaction_id, session_id)
    alert_if_outside_reversal_window(payment)
    enqueue_task(run_requery.name, str(transaction_id))


def _store_session_id(transaction_id: UUID, session_id: str) -> None:
    """The response to a status query can omit it."""
    with begin_transaction() as connection:
        connection.execute(
            update(Transaction)
            .where(Transaction.id == transaction_id)
            .values(session_id=session_id, version=Transaction.version + 1)
        )


def _find_external_payment(transaction_id: UUID) -> TransactionResponse | None:
    statement = SELECT_TRANSACTIONS.where(
        Transaction.id == transaction_id, Transaction.type.in_(EXTERNAL_TYPES)
    )
    with open_connection() as connection:
        row = connection.execute(statement).mappings().first()
    return build_transaction_response(row) if row else None
