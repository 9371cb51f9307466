"""Bodies that the photo route would otherwise hold in memory."""

from io import BytesIO

from dev.factories import create_customer


def post_form(client, form):
    return client.post("/support/photo-messages", data=form, headers=create_customer().headers)


def test_upload_with_five_parts_is_refused(client):
    form = {f"photo{index}": (BytesIO(b"content"), "card.jpg") for index in range(5)}

    assert post_form(client, form).json["code"] == "PAYLOAD_TOO_LARGE"


def test_urlencoded_body_over_64_kb_is_refused(client):
    assert post_form(client, {"message": "x" * 70_000}).json["code"] == "PAYLOAD_TOO_LARGE"
