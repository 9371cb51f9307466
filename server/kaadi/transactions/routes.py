"""Routes for transaction history, receipts and statistics."""

from kaadi.api.application import create_blueprint
from kaadi.api.models import IdPath
from kaadi.auth.access import allow_any_role, get_current_user
from kaadi.transactions import history
from kaadi.transactions.schemas import TransactionPage, TransactionQuery, TransactionResponse

transactions_blueprint = create_blueprint("transactions")


@transactions_blueprint.get("/transactions", responses={200: TransactionPage})
@allow_any_role
def list_transactions(query: TransactionQuery) -> TransactionPage:
    """List transactions, newest first. Dates are inclusive days in Africa/Lagos."""
    return history.list_transactions(get_current_user(), query)


@transactions_blueprint.get("/transactions/<id>", responses={200: TransactionResponse})
@allow_any_role
def get_transaction(path: IdPath) -> TransactionResponse:
    """Get one of the caller's transactions, or a card sale from a super agent's own batch."""
    return history.read_visible_transaction(get_current_user().id, path.id)
