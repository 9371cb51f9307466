"""Totals of successful transactions by direction, type, Lagos day, denomination and agent."""

from collections.abc import Sequence
from datetime import timedelta
from functools import cache
from operator import itemgetter

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Date,
    Executable,
    RowMapping,
    and_,
    bindparam,
    case,
    cast,
    desc,
    func,
    literal,
    null,
    select,
    tuple_,
    union_all,
)

from kaadi.auth.sessions import SessionUser
from kaadi.clock import LAGOS, get_day_start
from kaadi.db.models.agents import DailySale
from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.db.models.users import User
from kaadi.db.models.wallets import Direction
from kaadi.runtime import open_connection
from kaadi.transactions.schemas import (
    FlowTotal,
    StatisticsQuery,
    StatisticsResponse,
    TransactionScope,
)
from kaadi.transactions.scopes import WALLET_TYPES, authorize_scope

_DIMENSIONS = ("type", "date", "denomination_kobo")
_COUNTED_WALLET_TYPES = sorted(set(WALLET_TYPES) - {TransactionType.ADJUSTMENT})

# Faster than converting each time to a date, and equivalent because every Lagos day has 24 hours.
_day_start = func.date_bin(timedelta(days=1), Transaction.created_at, bindparam("start_time"))
_sold_kobo = cast(func.sum(DailySale.denomination_kobo * DailySale.card_count), BigInteger)
_sold_count = func.sum(DailySale.card_count)
_IS_SALE_IN_RANGE = DailySale.sale_date.between(bindparam("start_date"), bindparam("end_date"))

# The two sources have the same columns, so that one statement totals either or both.
_WALLET_SUBTOTALS = (
    select(
        cast(func.timezone(LAGOS.key, _day_start), Date).label("date"),
        Transaction.type,
        Transaction.direction,
        cast(null(), BigInteger).label("denomination_kobo"),
        func.sum(Transaction.amount_kobo).label("amount_kobo"),
        func.sum(Transaction.fee_kobo).label("fee_kobo"),
        func.count().label("transaction_count"),
    )
    .where(
        Transaction.user_id == bindparam("user_id"),
        Transaction.type.in_(_COUNTED_WALLET_TYPES),
        Transaction.status == TransactionStatus.SUCCESSFUL,
        Transaction.created_at >= bindparam("start_time"),
        Transaction.created_at < bindparam("end_time"),
    )
    .group_by(Transaction.type, _day_start, Transaction.direction)
)
_SALE_SUBTOTALS = (
    select(
        DailySale.sale_date.label("date"),
        cast(TransactionType.CARD_SALE, Transaction.type.type).label("type"),
        cast(Direction.CREDIT, Transaction.direction.type).label("direction"),
        DailySale.denomination_kobo,
        _sold_kobo.label("amount_kobo"),
        literal(0).label("fee_kobo"),
        _sold_count.label("transaction_count"),
    )
    .where(_IS_SALE_IN_RANGE)
    .group_by(DailySale.sale_date, DailySale.denomination_kobo)
)
_SALE_OWNER_COLUMNS = {"user_id": DailySale.agent_id, "super_agent_id": DailySale.super_agent_id}
_SELECT_AGENT_TOTALS = (
    select(
        DailySale.agent_id,
        select(User.full_name).where(User.id == DailySale.agent_id).label("full_name"),
        _sold_kobo.label("amount_kobo"),
        _sold_count.label("count"),
    )
    .where(DailySale.super_agent_id == bindparam("super_agent_id"), _IS_SALE_IN_RANGE)
    .group_by(DailySale.agent_id)
    .order_by(desc("amount_kobo"), DailySale.agent_id)
)


def read_statistics(user: SessionUser, query: StatisticsQuery) -> StatisticsResponse:
    with open_connection() as connection:
        # One snapshot, so that the totals by agent add up to the grand total.
        connection.execution_options(isolation_level="REPEATABLE READ")
        scope = authorize_scope(connection, user, query)
        statement = _build_statement(scope.name, tuple(scope.owner_ids))
        parameters = {
            **scope.owner_ids,
            "start_date": query.start_date,
            "end_date": query.end_date,
            "start_time": get_day_start(query.start_date),
            "end_time": get_day_start(query.end_date + timedelta(days=1)),
        }
        rows = connection.execute(statement, parameters).mappings().all()
        is_group = "user_id" not in scope.owner_ids
        agent_rows = connection.execute(_SELECT_AGENT_TOTALS, parameters).all() if is_group else []

    total = next(row for row in rows if row["is_grand_total"])
    # In each row, only the dimension that it is grouped by has a value.
    rows_by_dimension = {name: [row for row in rows if row[name]] for name in _DIMENSIONS}
    return StatisticsResponse(
        **total,
        total_kobo=total["amount_kobo"],
        by_type=rows_by_dimension["type"],
        by_day=sorted(rows_by_dimension["date"], key=itemgetter("date")),
        by_denomination=rows_by_dimension["denomination_kobo"],
        by_agent=[row._asdict() for row in agent_rows],
        inflow=_build_flow_total(rows, "inflow_kobo", "inflow_count"),
        outflow=_build_flow_total(rows, "money_out_kobo", "outflow_count"),
    )


def _build_flow_total(rows: Sequence[RowMapping], amount_key: str, count_key: str) -> FlowTotal:
    totals = [
        {**row, "amount_kobo": row[amount_key], "count": row[count_key]}
        for row in rows
        if row[count_key]
    ]
    type_totals = [total for total in totals if total["type"]]
    return FlowTotal(
        amount_kobo=sum(total["amount_kobo"] for total in type_totals),
        count=sum(total["count"] for total in type_totals),
        by_type=sorted(type_totals, key=itemgetter("amount_kobo"), reverse=True),
        by_day=sorted((total for total in totals if total["date"]), key=itemgetter("date")),
    )


@cache
def _build_statement(
    scope_name: TransactionScope | None, owner_column_names: tuple[str, ...]
) -> Executable:
    """Build one statement for the grand total and the totals by each of _DIMENSIONS."""
    sales = _SALE_SUBTOTALS.where(
        *(_SALE_OWNER_COLUMNS[name] == bindparam(name) for name in owner_column_names)
    )
    subtotals = {
        TransactionScope.WALLET: _WALLET_SUBTOTALS.subquery(),
        TransactionScope.SALES: sales.subquery(),
        None: union_all(_WALLET_SUBTOTALS, sales).subquery(),
    }[scope_name].columns
    dimensions = subtotals[_DIMENSIONS]
    is_credit = subtotals.direction == Direction.CREDIT
    # A deposit is one debit, but its cards come in before the payout goes out.
    is_inflow = is_credit | (subtotals.type == TransactionType.CARD_DEPOSIT)
    return (
        select(
            *dimensions,
            and_(*(func.grouping(column) == 1 for column in dimensions)).label("is_grand_total"),
            _sum_column(subtotals.transaction_count).label("count"),
            _sum_column(subtotals.amount_kobo).label("amount_kobo"),
            _sum_column(case((is_credit, subtotals.amount_kobo))).label("money_in_kobo"),
            _sum_column(case((~is_credit, subtotals.amount_kobo))).label("money_out_kobo"),
            _sum_column(case((is_inflow, subtotals.amount_kobo))).label("inflow_kobo"),
            _sum_column(case((is_inflow, subtotals.transaction_count))).label("inflow_count"),
            _sum_column(case((~is_credit, subtotals.transaction_count))).label("outflow_count"),
            _sum_column(subtotals.fee_kobo).label("fee_kobo"),
        )
        .group_by(func.grouping_sets(*dimensions, tuple_()))
        .order_by(desc("amount_kobo"), *dimensions)
    )


def _sum_column(column: ColumnElement[int]) -> ColumnElement[int]:
    return cast(func.coalesce(func.sum(column), 0), BigInteger)
