"""Reads everything that the Home screen shows."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Connection, bindparam

from kaadi.accounts.schemas import UserResponse
from kaadi.auth.sessions import SessionUser
from kaadi.clock import get_current_time
from kaadi.db.models.transactions import Transaction, TransactionStatus
from kaadi.db.models.wallets import Direction
from kaadi.home.schemas import HomeResponse
from kaadi.invitations.queries import list_received_invitations
from kaadi.runtime import open_connection
from kaadi.support.read_receipts import count_unread_replies
from kaadi.transactions.history_query import select_newest_transactions
from kaadi.transactions.records import build_transaction_response
from kaadi.transactions.scopes import WALLET_TYPES
from kaadi.wallets.balances import read_wallet

RECENT_TRANSACTION_COUNT = 5
MAX_FAILED_PAYMENT_COUNT = 5
MAX_FAILURE_AGE = timedelta(days=7)

_SELECT_RECENT_TRANSACTIONS = select_newest_transactions(
    [Transaction.user_id == bindparam("user_id")],
    types=WALLET_TYPES,
    statuses=TransactionStatus,
    limit=RECENT_TRANSACTION_COUNT,
)
_SELECT_FAILED_PAYMENTS = select_newest_transactions(
    [Transaction.user_id == bindparam("user_id"), Transaction.direction == Direction.DEBIT],
    types=WALLET_TYPES,
    statuses=[TransactionStatus.FAILED, TransactionStatus.REVERSED],
    limit=MAX_FAILED_PAYMENT_COUNT,
)


def read_home_summary(user: SessionUser) -> HomeResponse:
    parameters = {"user_id": user.id}
    with open_connection() as connection:
        rows = connection.execute(_SELECT_RECENT_TRANSACTIONS, parameters).mappings().all()
        return HomeResponse(
            user=UserResponse.model_validate(user),
            wallet=read_wallet(connection, user.id),
            recent_transactions=[build_transaction_response(row) for row in rows],
            failed_payment_ids=_list_failed_payment_ids(connection, user.id),
            unread_support_count=count_unread_replies(connection, user.id),
            invitations=list_received_invitations(connection, user.id),
        )


def _list_failed_payment_ids(connection: Connection, user_id: UUID) -> list[UUID]:
    rows = connection.execute(_SELECT_FAILED_PAYMENTS, {"user_id": user_id})
    earliest_failure_time = get_current_time() - MAX_FAILURE_AGE
    return [row.id for row in rows if row.completed_at > earliest_failure_time]
