"""Reads the transactions that a user may see."""

from collections.abc import Iterator
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, bindparam, tuple_

from kaadi.api.pagination import TIME_CURSOR, decode_cursor, fetch_page
from kaadi.auth.accounts import wait_for_account_writes
from kaadi.auth.sessions import SessionUser
from kaadi.clock import get_day_start
from kaadi.db.models.transactions import Transaction, TransactionStatus
from kaadi.errors import ApiError, ErrorCode
from kaadi.runtime import open_connection
from kaadi.transactions.newest import TransactionSelect, select_newest_transactions
from kaadi.transactions.records import SELECT_TRANSACTIONS
from kaadi.transactions.schemas import TransactionPage, TransactionQuery, TransactionResponse
from kaadi.transactions.scopes import TYPES_BY_SCOPE, AuthorizedScope, authorize_scope
from kaadi.transactions.search import build_search_condition, is_receipt_number

_SELECT_BY_ID = SELECT_TRANSACTIONS.where(Transaction.id == bindparam("transaction_id"))
_IS_OWNER = Transaction.user_id == bindparam("user_id")
# super_agent_id is set on card sales only, so it never exposes an agent's wallet activity.
_IS_SUPER_AGENT = Transaction.super_agent_id == bindparam("user_id")
_SELECT_OWN = _SELECT_BY_ID.where(_IS_OWNER)
_SELECT_VISIBLE = _SELECT_BY_ID.where(_IS_OWNER | _IS_SUPER_AGENT)


def read_own_transaction(user_id: UUID, transaction_id: UUID) -> TransactionResponse:
    return _read_transaction(_SELECT_OWN, user_id, transaction_id)


def read_visible_transaction(user_id: UUID, transaction_id: UUID) -> TransactionResponse:
    return _read_transaction(_SELECT_VISIBLE, user_id, transaction_id)


def _read_transaction(
    statement: Executable, user_id: UUID, transaction_id: UUID
) -> TransactionResponse:
    parameters = {"user_id": user_id, "transaction_id": transaction_id}
    with open_connection() as connection:
        row = connection.execute(statement, parameters).mappings().one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Transaction {transaction_id} was not found")
    return TransactionResponse.model_validate(row)


def list_transactions(user: SessionUser, query: TransactionQuery) -> TransactionPage:
    with open_connection() as connection:
        scope = authorize_scope(connection, user, query)
        if query.reference is not None:
            # A payment accepted just before it expired may not have committed yet.
            wait_for_account_writes(connection, user.id)
        statement = _build_statement(scope, query)
        page = fetch_page(connection, statement, query, Transaction.created_at, Transaction.id)
    items = [TransactionResponse.model_validate(row) for row in page.rows]
    return TransactionPage(items=items, next_cursor=page.next_cursor)


def _build_statement(scope: AuthorizedScope, query: TransactionQuery) -> TransactionSelect:
    types = [value for value in TYPES_BY_SCOPE[scope.name] if not query.type or value in query.type]
    statuses = [query.status] if query.status else list(TransactionStatus)
    conditions = [getattr(Transaction, name) == value for name, value in scope.owner_ids.items()]
    conditions += _build_filters(query)
    if query.reference or (query.search and is_receipt_number(query.search)):
        # A unique index finds the only possible match.
        return SELECT_TRANSACTIONS.where(
            *conditions, Transaction.type.in_(types), Transaction.status.in_(statuses)
        )
    return select_newest_transactions(conditions, types, statuses, query.limit + 1)


def _build_filters(query: TransactionQuery) -> Iterator[ColumnElement[bool]]:
    if query.cursor:
        yield tuple_(Transaction.created_at, Transaction.id) < decode_cursor(
            TIME_CURSOR, query.cursor
        )
    if query.start_date:
        yield Transaction.created_at >= get_day_start(query.start_date)
    if query.end_date:
        yield Transaction.created_at < get_day_start(query.end_date + timedelta(days=1))
    if query.reference:
        yield Transaction.reference == query.reference
    if query.search:
        yield build_search_condition(query.search)
