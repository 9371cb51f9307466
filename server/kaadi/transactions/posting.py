"""Inserts a transaction together with its effect on the owner's wallet."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from functools import cache
from uuid import UUID, uuid4

from sqlalchemy import Connection, Executable, RowMapping, insert, select

from kaadi.accounts.locking import Account
from kaadi.clock import get_current_time, to_lagos_date
from kaadi.db.json_rows import encode_json_rows, select_json_rows
from kaadi.db.models.transactions import (
    EXTERNAL_TYPES,
    Transaction,
    TransactionStatus,
    TransactionType,
)
from kaadi.db.models.wallets import Direction
from kaadi.gateways.payment_provider import MeterType
from kaadi.realtime.events import LiveEvent, emit_event
from kaadi.transactions.counterparties import BillerCounterparty, Counterparty
from kaadi.transactions.schemas import TransactionResponse
from kaadi.wallets.balances import build_wallet_response
from kaadi.wallets.ledger import WALLET_CHANGE_TYPES, WalletChange, build_ledger_writes
from kaadi.wallets.schemas import WalletResponse


@dataclass(frozen=True, kw_only=True)
class NewTransaction:
    type: TransactionType
    direction: Direction
    amount_kobo: int
    counterparty: Counterparty
    id: UUID = field(default_factory=uuid4)
    reference: UUID = field(default_factory=uuid4)
    fee_kobo: int = 0
    narration: str | None = None
    card_id: UUID | None = None
    linked_transaction_id: UUID | None = None

    @property
    def balance_change_kobo(self) -> int:
        if self.direction is Direction.CREDIT:
            return self.amount_kobo
        # A deposit is paid by the card.
        if self.type is TransactionType.CARD_DEPOSIT:
            return 0
        return -(self.amount_kobo + self.fee_kobo)

    @property
    def outflow_kobo(self) -> int:
        return self.amount_kobo if self.direction is Direction.DEBIT else 0

    @property
    def requires_token(self) -> bool:
        return (
            isinstance(self.counterparty, BillerCounterparty)
            and self.counterparty.meter_type is MeterType.PREPAID
        )


@dataclass(frozen=True)
class Posting:
    """A stored transaction, and the wallet of its owner afterwards."""

    auth_id: UUID
    transaction: TransactionResponse
    wallet: WalletResponse


_INSERTED_COLUMN_NAMES = (
    "id",
    "user_id",
    "reference",
    "type",
    "status",
    "direction",
    "amount_kobo",
    "fee_kobo",
    "counterparty",
    "narration",
    "card_id",
    "linked_transaction_id",
    "requires_token",
    "created_at",
    "completed_at",
)


def post_transaction(
    connection: Connection, account: Account, new_transaction: NewTransaction
) -> Posting:
    [posting] = post_transactions(connection, [(account, new_transaction)])
    return posting


def post_transactions(
    connection: Connection, new_transactions: Sequence[tuple[Account, NewTransaction]]
) -> list[Posting]:
    """Write the transactions, the wallets and the ledger entries in one statement."""
    # One UPDATE changes a row at most once.
    if len({account.wallet_id for account, _ in new_transactions}) < len(new_transactions):
        raise ValueError("new_transactions must belong to distinct accounts")
    rows = [_build_row(account, new_transaction) for account, new_transaction in new_transactions]
    results = connection.execute(_build_statement(len(rows)), encode_json_rows(rows))
    results_by_id = {result["transaction_id"]: result for result in results.mappings().all()}
    return [
        _build_posting(account, row, results_by_id[new_transaction.id])
        for (account, new_transaction), row in zip(new_transactions, rows, strict=True)
    ]


def emit_posting(posting: Posting) -> None:
    """Send the live updates for `posting`. Call after the commit."""
    emit_event(posting.auth_id, LiveEvent.TRANSACTION_UPDATED, posting.transaction)
    emit_event(posting.auth_id, LiveEvent.WALLET_UPDATED, posting.wallet)


def _build_row(account: Account, new_transaction: NewTransaction) -> dict[str, object]:
    """An external payment starts as pending; any other transaction is successful at once."""
    now = get_current_time()
    is_pending = new_transaction.type in EXTERNAL_TYPES
    wallet_change = WalletChange(
        wallet_id=account.wallet_id,
        transaction_id=new_transaction.id,
        direction=new_transaction.direction,
        balance_change_kobo=new_transaction.balance_change_kobo,
        outflow_change_kobo=new_transaction.outflow_kobo,
        change_time=now,
        change_date=to_lagos_date(now),
    )
    return {
        **vars(new_transaction),
        **wallet_change,
        "user_id": account.user_id,
        "status": TransactionStatus.PENDING if is_pending else TransactionStatus.SUCCESSFUL,
        "requires_token": new_transaction.requires_token,
        "created_at": now,
        "completed_at": None if is_pending else now,
    }


@cache
def _build_statement(row_count: int) -> Executable:
    column_types = {name: getattr(Transaction, name).type for name in _INSERTED_COLUMN_NAMES}
    rows = select_json_rows(column_types | WALLET_CHANGE_TYPES, row_count)
    wallets, entries = build_ledger_writes(rows)
    # balance_after_kobo is NULL if no ledger entry was written.
    transactions = select(*rows.c[_INSERTED_COLUMN_NAMES], entries.c.balance_after_kobo).outerjoin(
        entries, entries.c.transaction_id == rows.c.id
    )
    inserted = (
        insert(Transaction)
        .from_select(transactions.selected_columns.keys(), transactions)
        .returning(
            Transaction.id,
            Transaction.sequence_number,
            Transaction.balance_after_kobo,
            Transaction.is_unresolved,
        )
        .cte("inserted_transactions")
    )
    return select(wallets, inserted).join(inserted, inserted.c.id == wallets.c.transaction_id)


def _build_posting(account: Account, row: dict[str, object], result: RowMapping) -> Posting:
    transaction = TransactionResponse(
        **row,
        sequence_number=result["sequence_number"],
        balance_after_kobo=result["balance_after_kobo"],
        is_unresolved=result["is_unresolved"],
        token=None,
        version=1,
    )
    return Posting(account.auth_id, transaction, build_wallet_response(result))
