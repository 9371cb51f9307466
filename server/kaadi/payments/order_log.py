"""Logs who pays for each order, and with which cards.

The provider's record has no field for either, and the logs survive a restore of the database.
"""

import logging
from collections.abc import Iterable, Iterator, Sequence
from uuid import UUID

import structlog
from pydantic import BaseModel

from kaadi.db.models.transactions import TransactionType
from kaadi.transactions.schemas import TransactionResponse

EVENT_NAME = "order_accepted"

# Unlike structlog's default logger, this one prints no info line until logging is configured.
logger = structlog.wrap_logger(logging.getLogger(__name__))


class LoggedOrder(BaseModel):
    transaction_id: UUID
    user_id: UUID
    type: TransactionType
    amount_kobo: int
    fee_kobo: int
    card_serials: Sequence[str]


def log_order(user_id: UUID, payment: TransactionResponse, card_serials: Sequence[str]) -> None:
    order = LoggedOrder(
        transaction_id=payment.id,
        user_id=user_id,
        type=payment.type,
        amount_kobo=payment.amount_kobo,
        fee_kobo=payment.fee_kobo,
        card_serials=card_serials,
    )
    logger.info(EVENT_NAME, **order.model_dump(mode="json"))


def parse_logged_orders(lines: Iterable[str]) -> Iterator[LoggedOrder]:
    """A line may have a supervisor's prefix. Raises ValueError for a damaged line of an order."""
    for line in lines:
        if f'"event": "{EVENT_NAME}"' in line:
            yield LoggedOrder.model_validate_json(line[line.index("{") :])
