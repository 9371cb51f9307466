"""Requests and responses of the beneficiary routes."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from kaadi.api.fields import SINGLE_LINE_TEXT, NormalizedText
from kaadi.api.models import ApiModel, WriteRequest
from kaadi.api.pagination import PageQuery
from kaadi.db.models.transactions import BeneficiaryKind
from kaadi.transactions.counterparties import Recipient

MAX_LABEL_LENGTH = 40


class BeneficiaryQuery(PageQuery):
    kind: BeneficiaryKind | None = None


class BeneficiaryRenameRequest(WriteRequest):
    operation = "BeneficiaryRenameRequest"

    label: Annotated[
        Annotated[str, StringConstraints(max_length=MAX_LABEL_LENGTH), SINGLE_LINE_TEXT] | None,
        AfterValidator(lambda label: label or None),
        Field(description="Null or blank text clears the label."),
    ]


class BeneficiaryRemovalQuery(WriteRequest):
    operation = "BeneficiaryRemovalQuery"


class BeneficiaryResponse(ApiModel):
    id: UUID
    kind: BeneficiaryKind
    label: NormalizedText | None = Field(description="Null until the user renames the beneficiary.")
    recipient: Recipient = Field(discriminator="kind")
    last_used_at: datetime


class BeneficiaryPage(ApiModel):
    items: list[BeneficiaryResponse]
    next_cursor: str | None
