"""Creates and reverses transactions together with their ledger entries.

The caller must hold the lock of every account that it passes.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import Connection, insert

from kaadi.accounts.locking import Account
from kaadi.clock import get_current_time
from kaadi.db.models.ledger import AccountKind, LedgerEvent
from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.gateways.payment_provider import MeterType
from kaadi.ledger.journal import Entry, build_credit, build_debit, post_entries, reverse_entries
from kaadi.payment_types import EXTERNAL_TYPES, PAYMENT_TYPES, FundingSource
from kaadi.realtime.events import LiveEvent, emit_event
from kaadi.transactions.counterparties import BillerCounterparty, Counterparty, OperatorCounterparty
from kaadi.transactions.records import (
    TRANSACTION_COLUMNS,
    build_transaction_response,
    update_transaction,
)
from kaadi.transactions.schemas import TransactionResponse
from kaadi.wallets.balances import add_outflow, read_wallet, remove_outflow
from kaadi.wallets.schemas import WalletResponse

_INSERT_TRANSACTIONS = insert(Transaction).returning(*TRANSACTION_COLUMNS)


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
    card_count: int = 1
    linked_transaction_id: UUID | None = None

    @property
    def is_outflow(self) -> bool:
        return self.direction is Direction.DEBIT and self.type is not TransactionType.ADJUSTMENT

    @property
    def requires_token(self) -> bool:
        return (
            isinstance(self.counterparty, BillerCounterparty)
            and self.counterparty.meter_type is MeterType.PREPAID
        )


@dataclass(frozen=True)
class AccountUpdate:
    """A stored transaction, and the wallet of its owner afterwards."""

    auth_id: UUID
    transaction: TransactionResponse
    wallet: WalletResponse


def post_transaction(
    connection: Connection, account: Account, new_transaction: NewTransaction
) -> AccountUpdate:
    [account_update] = post_transactions(connection, [(account, new_transaction)])
    return account_update


def post_transactions(
    connection: Connection, sides: Sequence[tuple[Account, NewTransaction]]
) -> list[AccountUpdate]:
    """Store one transaction, or the debit and then the credit of a transfer, with one posting."""
    _, first_transaction = sides[0]
    entries = [entry for side in sides for entry in _build_entries(*side)]
    balances = post_entries(connection, LedgerEvent.TRANSACTION, entries, first_transaction.id)
    return insert_transactions(connection, sides, balances)


def post_adjustment(
    connection: Connection, account: Account, change_kobo: int, reason: str
) -> AccountUpdate:
    """Add the signed `change_kobo` to the balance. The wallet's owner sees `reason`."""
    adjustment = NewTransaction(
        type=TransactionType.ADJUSTMENT,
        direction=Direction.CREDIT if change_kobo > 0 else Direction.DEBIT,
        amount_kobo=abs(change_kobo),
        counterparty=OperatorCounterparty(),
        narration=reason,
    )
    return post_transaction(connection, account, adjustment)


def reverse_transactions(
    connection: Connection, sides: Sequence[tuple[Account, TransactionResponse]]
) -> list[AccountUpdate]:
    """Undo a wallet payment, or both sides of a wallet transfer. The payer's side comes first.

    The entries are rebuilt, not read, because release 1.0.0 stored only the wallet's entry.
    """
    payer, payment = sides[0]
    entries = [entry for side in sides for entry in _build_entries(*side)]
    balances = reverse_entries(connection, LedgerEvent.TRANSACTION_REVERSAL, entries, payment.id)
    remove_outflow(connection, payer.user_id, payment.amount_kobo, payment.created_at)
    account_updates = []
    for account, transaction in sides:
        reversed_transaction = update_transaction(
            connection,
            transaction.id,
            status=TransactionStatus.REVERSED,
            balance_after_kobo=balances[account.wallet_id],
            completed_at=get_current_time(),
            version=transaction.version + 1,
        )
        wallet = read_wallet(connection, account.user_id)
        account_updates.append(AccountUpdate(account.auth_id, reversed_transaction, wallet))
    return account_updates


def insert_transactions(
    connection: Connection,
    sides: Sequence[tuple[Account, NewTransaction]],
    balances: Mapping[UUID, int],
) -> list[AccountUpdate]:
    """Store transactions whose entries are posted. The payer's side comes first.

    `balances` is the result of `post_entries`.
    """
    rows = [_build_row(account, new, balances.get(account.wallet_id)) for account, new in sides]
    stored_rows = connection.execute(_INSERT_TRANSACTIONS, rows).mappings()
    transactions_by_id = {row["id"]: build_transaction_response(row) for row in stored_rows}
    _, first_transaction = sides[0]
    user_ids = [account.user_id for account, _ in sides]
    if first_transaction.is_outflow:
        wallets = add_outflow(connection, first_transaction.amount_kobo, *user_ids)
    else:
        wallets = {user_id: read_wallet(connection, user_id) for user_id in user_ids}
    return [
        AccountUpdate(account.auth_id, transactions_by_id[new.id], wallets[account.user_id])
        for account, new in sides
    ]


def build_wallet_entry(
    account: Account, transaction: NewTransaction | TransactionResponse
) -> Entry:
    build_entry = build_debit if transaction.direction is Direction.DEBIT else build_credit
    total_kobo = transaction.amount_kobo + transaction.fee_kobo
    return build_entry(
        AccountKind.WALLET, total_kobo, wallet_id=account.wallet_id, transaction_id=transaction.id
    )


def emit_account_update(account_update: AccountUpdate) -> None:
    """Send the live updates for `account_update`. Call after the commit."""
    emit_event(account_update.auth_id, LiveEvent.TRANSACTION_UPDATED, account_update.transaction)
    emit_event(account_update.auth_id, LiveEvent.WALLET_UPDATED, account_update.wallet)


def _build_entries(
    account: Account, transaction: NewTransaction | TransactionResponse
) -> list[Entry]:
    amount_kobo = transaction.amount_kobo
    wallet_entry = build_wallet_entry(account, transaction)
    match transaction.type:
        case TransactionType.TRANSFER_WALLET:
            return [wallet_entry]
        case TransactionType.ADJUSTMENT:
            return [wallet_entry, Entry(AccountKind.ADJUSTMENTS, -wallet_entry.net_debit_kobo)]
        case TransactionType.CARD_FUND:
            return [build_debit(AccountKind.CARD_LIABILITY, amount_kobo), wallet_entry]
        case _ if PAYMENT_TYPES[transaction.type].funding_source is FundingSource.CARD:
            return [
                build_debit(AccountKind.CARD_LIABILITY, amount_kobo),
                build_credit(AccountKind.PROVIDER_PENDING, amount_kobo),
            ]
        case _:
            return [
                wallet_entry,
                build_credit(AccountKind.PROVIDER_PENDING, amount_kobo),
                build_credit(AccountKind.FEE_INCOME, transaction.fee_kobo),
            ]


def _build_row(
    account: Account, new_transaction: NewTransaction, balance_after_kobo: int | None
) -> dict[str, object]:
    """An external payment starts as pending; any other transaction is successful at once."""
    now = get_current_time()
    is_pending = new_transaction.type in EXTERNAL_TYPES
    return {
        **vars(new_transaction),
        "counterparty": new_transaction.counterparty.model_dump(),
        "user_id": account.user_id,
        "status": TransactionStatus.PENDING if is_pending else TransactionStatus.SUCCESSFUL,
        "balance_after_kobo": balance_after_kobo,
        "requires_token": new_transaction.requires_token,
        "created_at": now,
        "completed_at": None if is_pending else now,
    }
