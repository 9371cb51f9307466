"""Reads everything that the Home screen shows."""

from sqlalchemy import bindparam

from kaadi.auth.schemas import UserResponse
from kaadi.auth.sessions import SessionUser
from kaadi.db.models.transactions import Transaction, TransactionType
from kaadi.home.schemas import HomeResponse
from kaadi.runtime import open_connection
from kaadi.support.read_receipts import count_unread_replies
from kaadi.transactions.records import SELECT_TRANSACTIONS
from kaadi.transactions.schemas import TransactionResponse
from kaadi.wallets.balances import read_wallet

RECENT_TRANSACTION_COUNT = 5

_SELECT_RECENT_TRANSACTIONS = (
    SELECT_TRANSACTIONS.where(
        Transaction.user_id == bindparam("user_id"), Transaction.type != TransactionType.CARD_SALE
    )
    .order_by(Transaction.created_at.desc(), Transaction.id.desc())
    .limit(RECENT_TRANSACTION_COUNT)
)


def read_home_summary(user: SessionUser) -> HomeResponse:
    parameters = {"user_id": user.id}
    with open_connection() as connection:
        rows = connection.execute(_SELECT_RECENT_TRANSACTIONS, parameters).mappings().all()
        return HomeResponse(
            user=UserResponse.model_validate(user),
            wallet=read_wallet(connection, user.id),
            recent_transactions=[TransactionResponse.model_validate(row) for row in rows],
            unread_support_count=count_unread_replies(connection, user.id),
        )
