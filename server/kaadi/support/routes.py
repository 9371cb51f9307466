"""Routes of the user's support thread."""

from io import BytesIO

from flask import Response, request, send_file

from kaadi.api.application import MAX_BODY_BYTES, create_blueprint, describe_file_response
from kaadi.api.models import IdPath
from kaadi.api.pagination import PageQuery
from kaadi.api.rate_limits import limiter
from kaadi.auth.access import allow_any_role, get_current_user, get_user_rate_limit_key
from kaadi.runtime import open_connection
from kaadi.support.photos import MAX_PHOTO_BYTES, PHOTO_CONTENT_TYPE, convert_upload, read_photo
from kaadi.support.read_receipts import mark_replies_read
from kaadi.support.schemas import (
    PhotoMessageForm,
    ReadReceiptRequest,
    ReadReceiptResponse,
    SupportMessagePage,
    SupportMessageRequest,
    SupportMessageResponse,
)
from kaadi.support.sending import add_photo_digest, find_replayed_message, send_message
from kaadi.support.thread import list_messages

support_blueprint = create_blueprint("support")

# Entered after the replay check, so that a replay is neither counted nor refused.
limit_text_messages = limiter.limit("20/minute;200/day", key_func=get_user_rate_limit_key)
limit_photo_messages = limiter.limit("5/minute;30/day", key_func=get_user_rate_limit_key)

_PHOTO_RESPONSE = describe_file_response(PHOTO_CONTENT_TYPE)


@support_blueprint.before_request
def raise_upload_size_limit() -> None:
    is_photo_route = request.endpoint == f"{support_blueprint.name}.{send_support_photo.__name__}"
    # A body of any other type is read into memory whole.
    if is_photo_route and request.mimetype == "multipart/form-data":
        request.max_content_length = MAX_PHOTO_BYTES + MAX_BODY_BYTES


@support_blueprint.get("/support/messages", responses={200: SupportMessagePage})
@allow_any_role
def list_support_messages(query: PageQuery) -> SupportMessagePage:
    """List the user's messages and the staff's replies, newest first."""
    with open_connection() as connection:
        return list_messages(connection, get_current_user().id, query)


@support_blueprint.post("/support/messages", responses={200: SupportMessageResponse})
@allow_any_role
def send_support_message(body: SupportMessageRequest) -> SupportMessageResponse:
    """Send a message to support."""
    user_id = get_current_user().id
    if stored_message := find_replayed_message(user_id, body):
        return stored_message
    with limit_text_messages:
        return send_message(user_id, body)


@support_blueprint.post("/support/photo-messages", responses={200: SupportMessageResponse})
@allow_any_role
def send_support_photo(form: PhotoMessageForm) -> SupportMessageResponse:
    """Send a message with one photo. Its body may be empty."""
    user_id = get_current_user().id
    message = add_photo_digest(form.message, form.photo)
    if stored_message := find_replayed_message(user_id, message):
        return stored_message
    with limit_photo_messages:
        return send_message(user_id, message, convert_upload(form.photo))


@support_blueprint.get("/support/messages/<id>/photo", responses={200: _PHOTO_RESPONSE})
@allow_any_role
def get_support_photo(path: IdPath) -> Response:
    """Get the photo of one of the user's messages."""
    with open_connection() as connection:
        photo = read_photo(connection, get_current_user().id, path.id)
    response = send_file(BytesIO(photo.content), PHOTO_CONTENT_TYPE, download_name=photo.file_name)
    response.headers.update({"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"})
    return response


@support_blueprint.post("/support/read-receipts", responses={200: ReadReceiptResponse})
@allow_any_role
def mark_support_replies_read(body: ReadReceiptRequest) -> ReadReceiptResponse:
    """Mark the staff's replies as read, up to and including one message."""
    return ReadReceiptResponse(unread_count=mark_replies_read(get_current_user().id, body))
