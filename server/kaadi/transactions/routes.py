"""Routes for transaction history and statistics."""

from contextlib import nullcontext

from kaadi.api.application import create_blueprint
from kaadi.auth.access import allow_any_role, get_current_user
from kaadi.auth.request_queue import queue_expensive_request
from kaadi.transactions import history
from kaadi.transactions.schemas import (
    StatisticsQuery,
    StatisticsResponse,
    TransactionPage,
    TransactionQuery,
)
from kaadi.transactions.statistics import read_statistics

transactions_blueprint = create_blueprint("transactions")


@transactions_blueprint.get("/transactions", responses={200: TransactionPage})
@allow_any_role
def list_transactions(query: TransactionQuery) -> TransactionPage:
    """List transactions, newest first. Dates are inclusive days in Africa/Lagos."""
    with queue_expensive_request() if query.search else nullcontext():
        return history.list_transactions(get_current_user(), query)


@transactions_blueprint.get("/stats", responses={200: StatisticsResponse})
@allow_any_role
@queue_expensive_request()
def get_statistics(query: StatisticsQuery) -> StatisticsResponse:
    """Total the successful transactions of at most 366 inclusive days in Africa/Lagos."""
    return read_statistics(get_current_user(), query)
