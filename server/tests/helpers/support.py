"""Support thread calls with valid defaults."""

import json
from io import BytesIO

from PIL import Image

from tests.helpers.commands import run_command
from tests.helpers.requests import generate_reference, post_write


def post_support_message(client, user, body="Hello", **overrides):
    fields = {"topic": "other", "body": body}
    return post_write(client, user, "/support/messages", **fields | overrides)


def post_support_photo(client, user, content, file_name="card.jpg", **overrides):
    message = {"reference": generate_reference(), "topic": "other", "body": ""} | overrides
    form = {"message": json.dumps(message), "photo": (BytesIO(content), file_name)}
    return client.post("/support/photo-messages", data=form, headers=user.headers)


def list_support_messages(client, user):
    return client.get("/support/messages", headers=user.headers).json["items"]


def send_staff_reply(user, body="We are checking."):
    return run_command("support", "reply", user.phone, body)


def encode_image(image=None, image_format="JPEG", **save_options):
    output = BytesIO()
    (image or Image.new("RGB", (80, 60), "green")).save(output, image_format, **save_options)
    return output.getvalue()
