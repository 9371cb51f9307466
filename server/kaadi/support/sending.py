"""Stores a user's message."""

from dataclasses import asdict
from hashlib import sha256
from uuid import UUID

from sqlalchemy import Connection, insert
from werkzeug.datastructures import FileStorage
from werkzeug.wsgi import FileWrapper

from kaadi.accounts.locking import lock_account
from kaadi.clock import get_current_time
from kaadi.db.models.support import SupportMessage, SupportPhoto
from kaadi.idempotency import claim_reference, is_replay
from kaadi.realtime.events import LiveEvent, emit_event
from kaadi.runtime import begin_transaction, open_connection
from kaadi.support.emails import email_support_messages
from kaadi.support.masking import mask_card_pins
from kaadi.support.photos import Photo
from kaadi.support.receipt_digits import find_receipt_digits
from kaadi.support.schemas import PhotoMessageRequest, SupportMessageRequest, SupportMessageResponse
from kaadi.support.thread import read_message_by_reference
from kaadi.task_queue import enqueue_task
from kaadi.transactions.history import read_visible_transaction


class _RequestWithPhotoDigest(PhotoMessageRequest):
    operation = "_RequestWithPhotoDigest"

    photo_digest: str


def add_photo_digest(request: PhotoMessageRequest, upload: FileStorage) -> PhotoMessageRequest:
    """Include `upload` in the request's fingerprint, so that another photo is not a replay."""
    digest = sha256()
    for chunk in FileWrapper(upload.stream):
        digest.update(chunk)
    upload.stream.seek(0)
    return _RequestWithPhotoDigest(**dict(request), photo_digest=digest.hexdigest())


def find_replayed_message(
    user_id: UUID, request: SupportMessageRequest
) -> SupportMessageResponse | None:
    with open_connection() as connection:
        if is_replay(connection, user_id, request):
            return read_message_by_reference(connection, request.reference)
    return None


def send_message(
    user_id: UUID, request: SupportMessageRequest, photo: Photo | None = None
) -> SupportMessageResponse:
    """Raises NOT_FOUND if the user may not see the transaction that `request` attaches."""
    if request.transaction_id is not None:
        read_visible_transaction(user_id, request.transaction_id)
    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if not claim_reference(connection, user_id, request):
            return read_message_by_reference(connection, request.reference)
        _insert_message(connection, user_id, request, photo)
        message = read_message_by_reference(connection, request.reference)
    emit_event(account.auth_id, LiveEvent.SUPPORT_MESSAGE, message)
    enqueue_task(email_support_messages.name)
    return message


def _insert_message(
    connection: Connection, user_id: UUID, request: SupportMessageRequest, photo: Photo | None
) -> None:
    exempt_numbers = find_receipt_digits(connection, user_id, request.body)
    message_id = connection.execute(
        insert(SupportMessage)
        .values(
            user_id=user_id,
            reference=request.reference,
            topic=request.topic,
            body=mask_card_pins(request.body, exempt_numbers),
            area=mask_card_pins(request.area) if request.area else None,
            transaction_id=request.transaction_id,
            from_staff=False,
            created_at=get_current_time(),
        )
        .returning(SupportMessage.id)
    ).scalar_one()
    if photo is not None:
        connection.execute(insert(SupportPhoto).values(message_id=message_id, **asdict(photo)))
