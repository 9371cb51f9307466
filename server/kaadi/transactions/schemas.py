"""Requests and responses of the transaction routes."""

from datetime import datetime
from uuid import UUID

from pydantic import Field, computed_field

from kaadi.api.models import ApiModel
from kaadi.db.models.transactions import TransactionStatus, TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.transactions.counterparties import Counterparty
from kaadi.transactions.receipt_numbers import format_receipt_number


class TransactionResponse(ApiModel):
    id: UUID
    sequence_number: int = Field(exclude=True)
    is_unresolved: bool = Field(description="True while it is pending or awaits its token.")
    reference: UUID
    type: TransactionType
    status: TransactionStatus
    direction: Direction
    amount_kobo: int
    fee_kobo: int
    counterparty: Counterparty
    narration: str | None
    token: str | None
    balance_after_kobo: int | None = Field(
        description="The balance after the debit, credit or refund; null if it did not change."
    )
    linked_transaction_id: UUID | None = Field(
        description="Links a failed deposit and its refund, or the two sides of a wallet transfer."
    )
    version: int = Field(description="Increases when the status or token changes.")
    created_at: datetime
    completed_at: datetime | None

    @computed_field  # type: ignore[prop-decorator]  # mypy does not support decorated properties.
    @property
    def receipt_number(self) -> str:
        return format_receipt_number(self.sequence_number)
