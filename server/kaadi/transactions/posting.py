"""Inserts a transaction together with its effect on the owner's wallet."""

from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import Connection, bindparam, insert, true

from kaadi.auth.accounts import Account
from kaadi.clock import get_current_time, to_lagos_date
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
from kaadi.wallets.ledger import BALANCE_AFTER_ENTRY, CHANGE_WALLET, WalletChange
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

_inserted_transaction = (
    insert(Transaction)
    .values({name: bindparam(f"new_{name}") for name in _INSERTED_COLUMN_NAMES})
    .values(balance_after_kobo=BALANCE_AFTER_ENTRY)
    .returning(
        Transaction.sequence_number, Transaction.balance_after_kobo, Transaction.is_unresolved
    )
    .cte("inserted_transaction")
)
_POST_TRANSACTION = CHANGE_WALLET.add_columns(_inserted_transaction).join(
    _inserted_transaction, true()
)


def post_transaction(connection: Connection, account: Account, new: NewTransaction) -> Posting:
    """Write the transaction, the wallet and the ledger entry in one statement.

    An external payment starts as pending; any other transaction is successful at once.
    """
    now = get_current_time()
    is_pending = new.type in EXTERNAL_TYPES
    columns = vars(new) | {
        "user_id": account.user_id,
        "status": TransactionStatus.PENDING if is_pending else TransactionStatus.SUCCESSFUL,
        "counterparty": new.counterparty.model_dump(mode="json"),
        "requires_token": new.requires_token,
        "created_at": now,
        "completed_at": None if is_pending else now,
    }
    wallet_change = WalletChange(
        change_wallet_id=account.wallet_id,
        change_transaction_id=new.id,
        change_direction=new.direction,
        change_balance_kobo=new.balance_change_kobo,
        change_outflow_kobo=new.outflow_kobo,
        change_time=now,
        change_date=to_lagos_date(now),
    )
    parameters = {f"new_{name}": value for name, value in columns.items()} | wallet_change
    row = connection.execute(_POST_TRANSACTION, parameters).mappings().one()
    transaction = TransactionResponse(
        **columns,
        sequence_number=row["sequence_number"],
        balance_after_kobo=row["balance_after_kobo"],
        is_unresolved=row["is_unresolved"],
        token=None,
        version=1,
    )
    return Posting(account.auth_id, transaction, build_wallet_response(row))


def emit_posting(posting: Posting) -> None:
    """Send the live updates for `posting`. Call after the commit."""
    emit_event(posting.auth_id, LiveEvent.TRANSACTION_UPDATED, posting.transaction)
    emit_event(posting.auth_id, LiveEvent.WALLET_UPDATED, posting.wallet)
