"""Reads the transactions that a user may see."""

from collections.abc import Iterable
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, bindparam, select, tuple_

from kaadi.accounts.locking import wait_for_account_writes
from kaadi.api.pagination import TIME_CURSOR, build_page, decode_cursor
from kaadi.auth.sessions import SessionUser
from kaadi.clock import get_day_start
from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.errors import ApiError, ErrorCode
from kaadi.runtime import open_connection
from kaadi.transactions.history_query import select_newest_transactions
from kaadi.transactions.records import SELECT_TRANSACTIONS, build_transaction_response
from kaadi.transactions.schemas import TransactionPage, TransactionQuery, TransactionResponse
from kaadi.transactions.scopes import TYPES_BY_SCOPE, AuthorizedScope, authorize_scope
from kaadi.transactions.search_query import search_transactions

_SELECT_BY_ID = SELECT_TRANSACTIONS.where(Transaction.id == bindparam("transaction_id"))
_IS_OWNER = Transaction.user_id == bindparam("user_id")
# super_agent_id is set on card sales only, so it never exposes an agent's wallet activity.
_IS_SUPER_AGENT = Transaction.super_agent_id == bindparam("user_id")
_SELECT_OWN = _SELECT_BY_ID.where(_IS_OWNER)
_SELECT_VISIBLE = _SELECT_BY_ID.where(_IS_OWNER | _IS_SUPER_AGENT)

_cursor_time = bindparam("cursor_time", type_=Transaction.created_at.type)
_cursor = tuple_(_cursor_time, bindparam("cursor_id", type_=Transaction.id.type))
_CONDITIONS_BY_PARAMETER = {
    "user_id": _IS_OWNER,
    "super_agent_id": Transaction.super_agent_id == bindparam("super_agent_id"),
    "cursor_time": Transaction.created_at <= _cursor_time,
    "cursor_id": tuple_(Transaction.created_at, Transaction.id) < _cursor,
    "start_time": Transaction.created_at >= bindparam("start_time"),
    "end_time": Transaction.created_at < bindparam("end_time"),
    "direction": Transaction.direction == bindparam("direction"),
    "reference": Transaction.reference == bindparam("reference"),
}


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
    return build_transaction_response(row)


def list_transactions(user: SessionUser, query: TransactionQuery) -> TransactionPage:
    with open_connection() as connection:
        if query.search:
            # A search changes planner settings, which a database transaction confines to it.
            connection.execution_options(isolation_level="READ COMMITTED")
        scope = authorize_scope(connection, user, query)
        if query.reference is not None:
            # A payment accepted just before it expired may not have committed yet.
            wait_for_account_writes(connection, user.id)
        parameters = {**scope.owner_ids, **_build_filter_parameters(query)}
        types = _filter_types(scope, query)
        statuses = tuple(sorted(set(query.status or TransactionStatus)))
        limit = query.limit + 1
        if query.search:
            conditions = (_CONDITIONS_BY_PARAMETER[name] for name in parameters)
            select_ids = select(Transaction.id).where(*conditions).params(parameters)
            is_requested = _match_type_and_status(types, statuses)
            rows = search_transactions(connection, select_ids, is_requested, query.search, limit)
        else:
            statement = _build_statement(tuple(parameters), types, statuses, limit)
            rows = connection.execute(statement, parameters).mappings().all()
    page = build_page(rows, query, Transaction.created_at, Transaction.id)
    items = [build_transaction_response(row) for row in page.rows]
    return TransactionPage(items=items, next_cursor=page.next_cursor)


def _filter_types(scope: AuthorizedScope, query: TransactionQuery) -> tuple[TransactionType, ...]:
    types = TYPES_BY_SCOPE[scope.name]
    return tuple(value for value in types if value in query.type) if query.type else types


def _build_filter_parameters(query: TransactionQuery) -> dict[str, object]:
    parameters: dict[str, object] = {}
    if query.cursor:
        cursor_time, cursor_id = decode_cursor(TIME_CURSOR, query.cursor)
        parameters.update(cursor_time=cursor_time, cursor_id=cursor_id)
    if query.start_date:
        parameters["start_time"] = get_day_start(query.start_date)
    if query.end_date:
        parameters["end_time"] = get_day_start(query.end_date + timedelta(days=1))
    if query.direction:
        parameters["direction"] = query.direction
    if query.reference:
        parameters["reference"] = query.reference
    return parameters


def _match_type_and_status(
    types: Iterable[TransactionType], statuses: Iterable[TransactionStatus]
) -> ColumnElement[bool]:
    return Transaction.type.in_(types) & Transaction.status.in_(statuses)


@lru_cache
def _build_statement(
    parameter_names: tuple[str, ...],
    types: tuple[TransactionType, ...],
    statuses: tuple[TransactionStatus, ...],
    limit: int,
) -> Executable:
    """Cached, because building the statement takes longer than PostgreSQL takes to run it."""
    conditions = [_CONDITIONS_BY_PARAMETER[name] for name in parameter_names]
    if "reference" in parameter_names:
        # A unique index finds the only possible match.
        return SELECT_TRANSACTIONS.where(*conditions, _match_type_and_status(types, statuses))
    return select_newest_transactions(conditions, types, statuses, limit)
