"""The provider's record of the orders that it received."""

import time
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from dev.fakes.catalogue import derive_digits
from dev.fakes.payment_provider import TOKEN_LENGTH
from kaadi.clock import get_current_time

STATUS_CHANGE_DELAY_SECONDS = 8
ORDER_FEE_KOBO = 1_075
VEND_COMMISSION_KOBO = 150
LATE_RECORD_DELAY_SECONDS = 45


class Behaviour(StrEnum):
    SUCCESS = "paid"
    FAILURE = "failed"
    DELAYED_SUCCESS = "pending, then paid"
    DELAYED_FAILURE = "pending, then failed"
    TIMEOUT_AFTER_PAYING = "paid, then no response before the timeout"
    ERROR_AFTER_PAYING = "paid, then HTTP 504"
    TRUNCATED_RESPONSE = "paid, then a truncated response"
    LATE_REVERSAL = "paid, then reversed by the bank"
    LATE_RECORD = "HTTP 504, then not found for 45 s, then paid"


DELAYED_BEHAVIOURS = (Behaviour.DELAYED_SUCCESS, Behaviour.DELAYED_FAILURE)
UNDELIVERED_BEHAVIOURS = (Behaviour.FAILURE, Behaviour.DELAYED_FAILURE, Behaviour.LATE_REVERSAL)

VEND_WEIGHTS = {
    Behaviour.SUCCESS: 78,
    Behaviour.FAILURE: 5,
    Behaviour.DELAYED_SUCCESS: 4,
    Behaviour.DELAYED_FAILURE: 3,
    Behaviour.TIMEOUT_AFTER_PAYING: 2,
    Behaviour.ERROR_AFTER_PAYING: 2,
    Behaviour.TRUNCATED_RESPONSE: 1,
}
PAYOUT_WEIGHTS = VEND_WEIGHTS | {Behaviour.LATE_REVERSAL: 3, Behaviour.LATE_RECORD: 3}


@dataclass(frozen=True)
class Order:
    transaction_id: UUID
    amount_kobo: int
    # The bank account, phone or meter number.
    destination: str
    behaviour: Behaviour
    received_at: float = field(default_factory=time.monotonic)
    created_at: datetime = field(default_factory=get_current_time)

    @property
    def is_recorded(self) -> bool:
        """Whether a status query or a search finds the order."""
        is_recent = time.monotonic() - self.received_at < LATE_RECORD_DELAY_SECONDS
        return not (self.behaviour is Behaviour.LATE_RECORD and is_recent)

    @property
    def is_delivered(self) -> bool:
        """Whether the recipient keeps the money once the status is final."""
        return self.behaviour not in UNDELIVERED_BEHAVIOURS

    @property
    def token(self) -> str:
        return derive_digits(self.transaction_id.hex, TOKEN_LENGTH)

    def get_status(self) -> str:
        is_recent = time.monotonic() - self.received_at < STATUS_CHANGE_DELAY_SECONDS
        if self.behaviour is Behaviour.LATE_REVERSAL:
            return "SUCCESS" if is_recent else "REVERSED"
        if self.behaviour in DELAYED_BEHAVIOURS and is_recent:
            return "IN_PROGRESS"
        return "SUCCESS" if self.is_delivered else "FAILED"
