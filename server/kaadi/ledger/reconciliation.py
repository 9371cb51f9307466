"""Checks that no money was created or lost, and that each stored stock matches its cards."""

from sqlalchemy import Connection, Select, SQLColumnExpression, case, func, select, union

from kaadi.db.database import disable_timeouts
from kaadi.db.models.cards import UNSOLD_STATUSES, CardStatus, ScratchCard, StockHolding
from kaadi.db.models.ledger import AccountKind, Debt, LedgerEntry
from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.db.models.wallets import Direction, Wallet
from kaadi.db.multiranges import aggregate_serials
from kaadi.ledger.accounts import NET_DEBIT_KOBO, select_account_balance, sum_kobo
from kaadi.payment_types import CARD_FUNDED_TYPES
from kaadi.runtime import begin_transaction

MAX_REPORTED_ROWS = 100

_SOLD_CARD_TOTAL = select(sum_kobo(ScratchCard.value_kobo)).where(
    ScratchCard.status == CardStatus.SOLD
)
_PENDING_PAYMENT_TOTAL = select(sum_kobo(Transaction.amount_kobo)).where(
    Transaction.status == TransactionStatus.PENDING
)
_WALLET_CHANGE_KOBO = case(
    (Transaction.direction == Direction.CREDIT, Transaction.amount_kobo),
    else_=-(Transaction.amount_kobo + Transaction.fee_kobo),
)
_WALLET_TRANSACTION_TOTAL = select(sum_kobo(_WALLET_CHANGE_KOBO)).where(
    Transaction.type.not_in([*CARD_FUNDED_TYPES, TransactionType.CARD_SALE]),
    Transaction.status.in_([TransactionStatus.PENDING, TransactionStatus.SUCCESSFUL]),
)
_NEGATED_AGENT_DEBT_TOTAL = select(-sum_kobo(Debt.balance_kobo)).where(
    Debt.debtor_id != Debt.super_agent_id
)


def reconcile_ledger() -> list[str]:
    """Return a description of each discrepancy; an empty list means that the ledger balances.

    Each check is one statement and so reads one snapshot, while payments continue.
    """
    account_totals = [
        (AccountKind.CARD_LIABILITY, "sold cards", _SOLD_CARD_TOTAL),
        (AccountKind.PROVIDER_PENDING, "pending payments", _PENDING_PAYMENT_TOTAL),
        (AccountKind.WALLET, "wallet transactions", _WALLET_TRANSACTION_TOTAL),
        (AccountKind.AGENT_DEBT_CONTRA, "negated agent debts", _NEGATED_AGENT_DEBT_TOTAL),
    ]
    with begin_transaction() as connection:
        disable_timeouts(connection)
        discrepancies = _check_trial_balance(connection)
        discrepancies += _check_stored_balances(connection, Wallet, -NET_DEBIT_KOBO)
        discrepancies += _check_stored_balances(connection, Debt, NET_DEBIT_KOBO)
        for account, source_name, source_total in account_totals:
            discrepancies += _check_account_total(connection, account, source_name, source_total)
        discrepancies += _check_stock_holdings(connection)
    return discrepancies


def _check_trial_balance(connection: Connection) -> list[str]:
    """Check each posting, so that two opposite errors do not cancel out."""
    net_debit_kobo = sum_kobo(NET_DEBIT_KOBO)
    mismatches = connection.execute(
        select(LedgerEntry.posting_id, net_debit_kobo)
        .group_by(LedgerEntry.posting_id)
        .having(net_debit_kobo != 0)
        .limit(MAX_REPORTED_ROWS)
    )
    return [
        f"The debits and credits of posting {posting_id} differ by {difference_kobo} kobo"
        for posting_id, difference_kobo in mismatches
    ]


def _check_stored_balances(
    connection: Connection, model: type[Wallet | Debt], change_kobo: SQLColumnExpression[int]
) -> list[str]:
    entry_total = sum_kobo(change_kobo)
    mismatches = connection.execute(
        select(model.id, model.balance_kobo, entry_total)
        .outerjoin_from(model, LedgerEntry)
        .group_by(model.id)
        .having(model.balance_kobo != entry_total)
        .limit(MAX_REPORTED_ROWS)
    )
    return [
        f"{model.__name__} {row_id} has balance_kobo {balance_kobo}, "
        f"but its entries total {total_kobo}"
        for row_id, balance_kobo, total_kobo in mismatches
    ]


def _check_account_total(
    connection: Connection, account: AccountKind, source_name: str, source_total: Select[int]
) -> list[str]:
    balance_kobo, total_kobo = connection.execute(
        select(select_account_balance(account).scalar_subquery(), source_total.scalar_subquery())
    ).one()
    if balance_kobo == total_kobo:
        return []
    return [f"Account {account} holds {balance_kobo} kobo, but {source_name} total {total_kobo}"]


def _check_stock_holdings(connection: Connection) -> list[str]:
    holder_id = func.coalesce(ScratchCard.agent_id, ScratchCard.super_agent_id)
    keys = [holder_id, ScratchCard.batch_id, ScratchCard.value_kobo]
    expected = (
        select(*keys, aggregate_serials(ScratchCard.serial))
        .where(ScratchCard.status.in_(UNSOLD_STATUSES))
        .group_by(*keys)
    )
    stored = select(StockHolding)
    differences = union(stored.except_(expected), expected.except_(stored)).subquery()
    mismatches = connection.execute(
        select(differences.c.holder_id, differences.c.batch_id).distinct().limit(MAX_REPORTED_ROWS)
    )
    return [
        f"The stock of user {user_id} differs from their unsold cards of batch {batch_id}"
        for user_id, batch_id in mismatches
    ]
