"""Sends live updates from any process."""

from enum import StrEnum
from uuid import UUID

import structlog

from kaadi.api.models import ApiModel
from kaadi.runtime import get_runtime

logger = structlog.get_logger()


class LiveEvent(StrEnum):
    WALLET_UPDATED = "wallet.updated"
    TRANSACTION_UPDATED = "transaction.updated"
    STOCK_MOVED = "stock.moved"
    REMITTANCE_UPDATED = "remittance.updated"
    NETWORK_UPDATED = "network.updated"
    USER_UPDATED = "user.updated"
    SUPPORT_MESSAGE = "support.message"


def emit_event(auth_id: UUID, event: LiveEvent, payload: ApiModel) -> None:
    """Send `payload` to the user's sockets. Call after the commit; a failure is only logged."""
    try:
        get_runtime().socketio.emit(event.value, payload.model_dump(mode="json"), to=str(auth_id))
    except Exception as error:
        logger.warning("event_not_emitted", live_event=event.value, error=repr(error))
