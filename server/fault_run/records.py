"""The three records that must agree: the clients', the provider's and the server's."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from flask import current_app
from sqlalchemy import select

from dev.factories import Login
from dev.fakes.smtp_server import SmtpServer
from fault_run.card_network import CardNetwork
from fault_run.client import Outcome
from fault_run.provider.orders import Order
from fault_run.workload import Payment
from kaadi.db.models.ledger import AccountKind
from kaadi.db.models.transactions import Transaction, TransactionStatus
from kaadi.db.models.users import User
from kaadi.db.models.wallets import Wallet
from kaadi.ledger.accounts import read_account_balance
from kaadi.ledger.reconciliation import reconcile_ledger
from kaadi.payment_types import EXTERNAL_TYPES
from kaadi.runtime import open_connection


class StoredTransaction(NamedTuple):
    id: UUID
    reference: UUID
    sequence_number: int
    status: TransactionStatus
    is_unresolved: bool
    token: str | None


@dataclass(frozen=True)
class ServerState:
    transactions_by_id: dict[UUID, StoredTransaction]
    balances_by_phone: dict[str, int]
    balances_by_account: dict[AccountKind, int]
    ledger_discrepancies: list[str]
    network_discrepancies: list[str]
    # The output of `flask transactions list-unresolved`, and the text of every alert email.
    unresolved_listing: str
    email_text: str


@dataclass(frozen=True)
class Records:
    outcomes: Sequence[Outcome]
    orders: Sequence[Order]
    # The transactions whose order request reached the provider, processed or not.
    requested_ids: set[UUID]
    server: ServerState

    @cached_property
    def accepted_payments_by_id(self) -> dict[UUID, Payment]:
        """The payments for which a client holds a receipt, by transaction ID."""
        return {
            outcome.receipts[0].id: outcome.payment for outcome in self.outcomes if outcome.receipts
        }

    @cached_property
    def delivered_ids(self) -> set[UUID]:
        return {order.transaction_id for order in self.orders if order.is_delivered}

    @cached_property
    def unsent_transactions(self) -> list[StoredTransaction]:
        """The payments whose order never connected, in a process that survived to respond."""
        return [
            self.server.transactions_by_id[outcome.receipts[0].id]
            for outcome in self.outcomes
            if outcome.payment.type in EXTERNAL_TYPES
            and outcome.receipts
            and outcome.receipts[0].id not in self.requested_ids
            and outcome.lost_response_count == 0
        ]

    @cached_property
    def unresolved_transactions(self) -> list[StoredTransaction]:
        return [row for row in self.server.transactions_by_id.values() if row.is_unresolved]


def read_server_state(
    customers: Sequence[Login], network: CardNetwork, smtp_server: SmtpServer
) -> ServerState:
    transaction_columns = [getattr(Transaction, name) for name in StoredTransaction._fields]
    with open_connection() as connection:
        transactions = connection.execute(select(*transaction_columns)).all()
        wallets = connection.execute(
            select(User.phone, Wallet.balance_kobo)
            .join_from(User, Wallet)
            .where(User.id.in_([customer.id for customer in customers]))
        ).all()
        balances_by_account = {kind: read_account_balance(connection, kind) for kind in AccountKind}
    listing = current_app.test_cli_runner().invoke(
        args=["transactions", "list-unresolved"], catch_exceptions=False
    )
    return ServerState(
        transactions_by_id={row.id: StoredTransaction(*row) for row in transactions},
        balances_by_phone={wallet.phone: wallet.balance_kobo for wallet in wallets},
        balances_by_account=balances_by_account,
        ledger_discrepancies=reconcile_ledger(),
        network_discrepancies=list(network.find_discrepancies()),
        unresolved_listing=listing.stdout,
        email_text="\n".join(message.get_content() for message in smtp_server.messages),
    )
