"""Checks that no money was created or lost."""

from sqlalchemy import Connection, case, func, select

from kaadi.db.database import disable_timeouts
from kaadi.db.models.cards import CardStatus, ScratchCard
from kaadi.db.models.transactions import EXTERNAL_TYPES, Transaction, TransactionStatus
from kaadi.db.models.wallets import Direction, LedgerEntry, Wallet
from kaadi.runtime import begin_transaction

MAX_REPORTED_WALLETS = 100


def reconcile_ledger() -> list[str]:
    """Return a description of each discrepancy; an empty list means that the ledger balances.

    Each check is one statement and so reads one snapshot, while payments continue.
    """
    with begin_transaction() as connection:
        disable_timeouts(connection)
        return _check_wallet_balances(connection) + _check_total_value(connection)


def _check_wallet_balances(connection: Connection) -> list[str]:
    signed_amount_kobo = case(
        (LedgerEntry.direction == Direction.CREDIT, LedgerEntry.amount_kobo),
        else_=-LedgerEntry.amount_kobo,
    )
    entry_total = func.coalesce(func.sum(signed_amount_kobo), 0)
    mismatches = connection.execute(
        select(Wallet.id, Wallet.balance_kobo, entry_total)
        .outerjoin_from(Wallet, LedgerEntry)
        .group_by(Wallet.id)
        .having(Wallet.balance_kobo != entry_total)
        .limit(MAX_REPORTED_WALLETS)
    )
    return [
        f"Wallet {wallet_id} has balance_kobo {balance_kobo}, but its entries total {total_kobo}"
        for wallet_id, balance_kobo, total_kobo in mismatches
    ]


def _check_total_value(connection: Connection) -> list[str]:
    redeemed_total = select(func.sum(ScratchCard.value_kobo)).where(
        ScratchCard.status == CardStatus.REDEEMED
    )
    balance_total = select(func.sum(Wallet.balance_kobo))
    external_total = select(func.sum(Transaction.amount_kobo + Transaction.fee_kobo)).where(
        Transaction.type.in_(EXTERNAL_TYPES),
        Transaction.status.in_([TransactionStatus.PENDING, TransactionStatus.SUCCESSFUL]),
    )
    redeemed_kobo, balance_kobo, external_kobo = connection.execute(
        select(
            func.coalesce(redeemed_total.scalar_subquery(), 0),
            func.coalesce(balance_total.scalar_subquery(), 0),
            func.coalesce(external_total.scalar_subquery(), 0),
        )
    ).one()
    if redeemed_kobo == balance_kobo + external_kobo:
        return []
    return [
        f"Redeemed cards total {redeemed_kobo} kobo, but balances total {balance_kobo} kobo "
        f"and external payments with fees total {external_kobo} kobo"
    ]
