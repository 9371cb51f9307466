"""Routes for transaction history, receipts and statistics."""

from contextlib import nullcontext

from flask import Response

from kaadi.api.application import create_blueprint, describe_file_response
from kaadi.api.models import IdPath
from kaadi.api.rate_limits import limiter
from kaadi.auth.access import allow_any_role, get_current_user, get_user_rate_limit_key
from kaadi.auth.request_queue import queue_expensive_request
from kaadi.transactions import history
from kaadi.transactions.receipt_content import build_receipt
from kaadi.transactions.receipt_image import render_receipt_png
from kaadi.transactions.schemas import (
    StatisticsQuery,
    StatisticsResponse,
    TransactionPage,
    TransactionQuery,
    TransactionResponse,
)
from kaadi.transactions.statistics import read_statistics

transactions_blueprint = create_blueprint("transactions")

_PNG_RESPONSE = describe_file_response("image/png")


@transactions_blueprint.get("/transactions", responses={200: TransactionPage})
@allow_any_role
def list_transactions(query: TransactionQuery) -> TransactionPage:
    """List transactions, newest first. Dates are inclusive days in Africa/Lagos."""
    with queue_expensive_request() if query.search else nullcontext():
        return history.list_transactions(get_current_user(), query)


@transactions_blueprint.get("/transactions/<id>", responses={200: TransactionResponse})
@allow_any_role
def get_transaction(path: IdPath) -> TransactionResponse:
    """Get one of the caller's transactions, or a card sale from a super agent's own batch."""
    return history.read_visible_transaction(get_current_user().id, path.id)


@transactions_blueprint.get("/transactions/<id>/receipt", responses={200: _PNG_RESPONSE})
@allow_any_role
@limiter.limit("20/minute", key_func=get_user_rate_limit_key)
@queue_expensive_request()
def get_receipt_image(path: IdPath) -> Response:
    """Get a shareable image of one of the caller's own transactions. It omits the balance."""
    user = get_current_user()
    receipt = build_receipt(history.read_own_transaction(user.id, path.id), user.full_name)
    return Response(
        render_receipt_png(receipt), mimetype="image/png", headers={"Cache-Control": "no-store"}
    )


@transactions_blueprint.get("/stats", responses={200: StatisticsResponse})
@allow_any_role
@queue_expensive_request()
def get_statistics(query: StatisticsQuery) -> StatisticsResponse:
    """Total the successful transactions of at most 366 inclusive days in Africa/Lagos."""
    return read_statistics(get_current_user(), query)
