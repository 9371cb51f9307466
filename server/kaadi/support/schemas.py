"""Requests and responses of the support routes."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from flask_openapi.models.file import FileStorage
from pydantic import Field, Json, StringConstraints

from kaadi.api.fields import MULTILINE_TEXT, SINGLE_LINE_TEXT, NormalizedText
from kaadi.api.models import ApiModel, WriteRequest
from kaadi.db.models.support import MAX_BODY_LENGTH, SupportTopic
from kaadi.db.models.transactions import TransactionType

MessageBody = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_BODY_LENGTH), MULTILINE_TEXT
]
PhotoCaption = Annotated[str, StringConstraints(max_length=MAX_BODY_LENGTH), MULTILINE_TEXT]
Area = Annotated[str, StringConstraints(max_length=100), SINGLE_LINE_TEXT]


class SupportMessageRequest(WriteRequest):
    operation = "SupportMessageRequest"

    topic: SupportTopic
    body: MessageBody
    area: Area | None = None
    transaction_id: UUID | None = None


class PhotoMessageRequest(SupportMessageRequest):
    operation = "PhotoMessageRequest"

    body: PhotoCaption


class PhotoMessageForm(ApiModel):
    message: Json[PhotoMessageRequest]
    photo: FileStorage = Field(description="At most 10 MB and 50 megapixels.")


class ReadReceiptRequest(WriteRequest):
    operation = "ReadReceiptRequest"

    last_message_id: UUID = Field(description="The newest message that the user has seen.")


class ReadReceiptResponse(ApiModel):
    unread_count: int


class AttachedTransaction(ApiModel):
    id: UUID
    receipt_number: str
    type: TransactionType
    amount_kobo: int


class PhotoSize(ApiModel):
    width: int
    height: int


class SupportMessageResponse(ApiModel):
    id: UUID
    reference: UUID
    topic: SupportTopic
    body: NormalizedText
    area: NormalizedText | None
    transaction: AttachedTransaction | None
    photo: PhotoSize | None
    from_staff: bool
    created_at: datetime


class SupportMessagePage(ApiModel):
    items: list[SupportMessageResponse]
    next_cursor: str | None
