"""Matches a day's payouts with the provider's search, in both directions."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, select

from kaadi.clock import get_day_start
from kaadi.db.models.transactions import Transaction, TransactionStatus
from kaadi.gateways.payment_provider import ProviderOutcome, ProviderPayout
from kaadi.payment_types import PAYOUT_TYPES
from kaadi.runtime import get_runtime, open_connection
from kaadi.transactions.deliveries import IS_LOSS

# The provider records a payout a little after Kaadi does, possibly on the next day.
SEARCH_MARGIN = timedelta(minutes=15)
OUTCOMES_BY_STATUS = {
    TransactionStatus.PENDING: ProviderOutcome.PENDING,
    TransactionStatus.SUCCESSFUL: ProviderOutcome.SUCCESSFUL,
    TransactionStatus.FAILED: ProviderOutcome.FAILED,
    TransactionStatus.REVERSED: ProviderOutcome.FAILED,
}


class Mismatch(StrEnum):
    NOT_IN_DATABASE = "not in the database"
    NOT_AT_PROVIDER = "not at the provider"
    AMOUNT_DIFFERS = "amount differs"
    STATUS_DIFFERS = "status differs"
    PAID_AND_REFUNDED = "paid and refunded"


@dataclass(frozen=True)
class StoredPayout:
    id: UUID
    sequence_number: int
    status: TransactionStatus
    amount_kobo: int
    created_at: datetime
    provider_fee_kobo: int | None
    is_loss: bool

    @property
    def expected_outcome(self) -> ProviderOutcome:
        return ProviderOutcome.SUCCESSFUL if self.is_loss else OUTCOMES_BY_STATUS[self.status]


@dataclass(frozen=True)
class PayoutPair:
    """One payout in each side's records. At most one side is None."""

    stored: StoredPayout | None
    reported: ProviderPayout | None

    @property
    def mismatch(self) -> Mismatch | None:
        if self.stored is None:
            return Mismatch.NOT_IN_DATABASE
        expected_outcome = self.stored.expected_outcome
        if self.reported is None:
            # The provider keeps no record of an order that it refused or never received.
            return None if expected_outcome is ProviderOutcome.FAILED else Mismatch.NOT_AT_PROVIDER
        if self.reported.amount_kobo != self.stored.amount_kobo:
            return Mismatch.AMOUNT_DIFFERS
        if self.reported.outcome is not expected_outcome:
            return Mismatch.STATUS_DIFFERS
        return Mismatch.PAID_AND_REFUNDED if self.stored.is_loss else None

    @property
    def needs_status_query(self) -> bool:
        """Whether a status query could correct the payout's outcome or add its missing fee."""
        if self.stored is None:
            return False
        is_delivered = self.stored.expected_outcome is ProviderOutcome.SUCCESSFUL
        lacks_fee = is_delivered and self.stored.provider_fee_kobo is None
        return lacks_fee or self.mismatch not in (None, Mismatch.PAID_AND_REFUNDED)


def match_payouts(lagos_date: date) -> list[PayoutPair]:
    """Return a pair for every payout that either side created on `lagos_date`."""
    start = get_day_start(lagos_date)
    end = start + timedelta(days=1)
    stored_payouts = _list_stored_payouts(
        Transaction.created_at >= start, Transaction.created_at < end
    )
    provider = get_runtime().gateways.payment_provider
    reported_payouts = provider.search_payouts(start - SEARCH_MARGIN, end + SEARCH_MARGIN)

    reported_by_id = {payout.transaction_id: payout for payout in reported_payouts}
    pairs = [PayoutPair(payout, reported_by_id.get(payout.id)) for payout in stored_payouts]
    stored_ids = {payout.id for payout in stored_payouts}
    unmatched_payouts = [
        payout
        for payout in reported_payouts
        if payout.transaction_id not in stored_ids and start <= payout.created_at < end
    ]
    return pairs + [PayoutPair(None, payout) for payout in _omit_stored(unmatched_payouts)]


def _omit_stored(payouts: list[ProviderPayout]) -> list[ProviderPayout]:
    """Omit those that Kaadi created on another day, or while the search was running."""
    transaction_ids = literal([payout.transaction_id for payout in payouts], ARRAY(Uuid))
    stored_ids = {
        payout.id for payout in _list_stored_payouts(Transaction.id == any_(transaction_ids))
    }
    return [payout for payout in payouts if payout.transaction_id not in stored_ids]


def _list_stored_payouts(*conditions: ColumnElement[bool]) -> list[StoredPayout]:
    statement = (
        select(
            Transaction.id,
            Transaction.sequence_number,
            Transaction.status,
            Transaction.amount_kobo,
            Transaction.created_at,
            Transaction.provider_fee_kobo,
            IS_LOSS,
        )
        .where(Transaction.type.in_(PAYOUT_TYPES), *conditions)
        .order_by(Transaction.created_at)
    )
    with open_connection() as connection:
        return [StoredPayout(*row) for row in connection.execute(statement)]
