"""Reads everything that the Home screen shows."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Connection, bindparam, select

from kaadi.accounts.schemas import UserResponse
from kaadi.auth.sessions import SessionUser
from kaadi.db.models.transactions import IS_FAILED_PAYMENT, Transaction, TransactionStatus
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
MAX_FAILURE_AGE_AT_SIGN_IN = timedelta(days=7)

_SELECT_RECENT_TRANSACTIONS = select_newest_transactions(
    [Transaction.user_id == bindparam("user_id")],
    types=WALLET_TYPES,
    statuses=TransactionStatus,
    limit=RECENT_TRANSACTION_COUNT,
)
_SELECT_FAILED_PAYMENT_IDS = (
    select(Transaction.id)
    .where(Transaction.user_id == bindparam("user_id"), IS_FAILED_PAYMENT)
    .where(Transaction.completed_at > bindparam("start_time"))
    .order_by(Transaction.completed_at.desc())
    .limit(MAX_FAILED_PAYMENT_COUNT)
)


def read_home_summary(user: SessionUser, sign_in_time: datetime) -> HomeResponse:
    parameters = {"user_id": user.id}
    with open_connection() as connection:
        rows = connection.execute(_SELECT_RECENT_TRANSACTIONS, parameters).mappings().all()
        return HomeResponse(
            user=UserResponse.model_validate(user),
            wallet=read_wallet(connection, user.id),
            recent_transactions=[build_transaction_response(row) for row in rows],
            failed_payment_ids=_list_failed_payment_ids(connection, user.id, sign_in_time),
            unread_support_count=count_unread_replies(connection, user.id),
            invitations=list_received_invitations(connection, user.id),
        )


def _list_failed_payment_ids(
    connection: Connection, user_id: UUID, sign_in_time: datetime
) -> list[UUID]:
    """The app remembers the seen failures for one session, so the period starts near its start."""
    parameters = {"user_id": user_id, "start_time": sign_in_time - MAX_FAILURE_AGE_AT_SIGN_IN}
    return list(connection.scalars(_SELECT_FAILED_PAYMENT_IDS, parameters))
