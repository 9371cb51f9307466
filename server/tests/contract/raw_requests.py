"""Sends values that an HTTP or JSON library would refuse to encode."""

import json
from io import BytesIO
from urllib.parse import quote

from tests.contract.operations import is_multipart, list_json_field_names, list_parameter_names
from tests.helpers.support import encode_image


def send_values(client, user, operation, values):
    """Put each of `values` in the path, the query or the body, as `operation` declares."""
    names = list_json_field_names(operation)
    body = json.dumps({name: values[name] for name in names if name in values}) if names else None
    return send_body(client, user, operation, values, body)


def send_body(client, user, operation, values, json_text):
    options = {"data": json_text, "content_type": "application/json"}
    if is_multipart(operation):
        options = {"data": {"message": json_text, "photo": (BytesIO(encode_image()), "card.jpg")}}
    url = _build_url(operation, values)
    return client.open(url, method=operation.method, headers=user.headers, **options)


def _build_url(operation, values):
    parameters = {
        name: quote(str(values[name]), safe="", errors="surrogatepass")
        for name in list_parameter_names(operation)
        if name in values
    }
    query = "&".join(
        f"{name}={value}"
        for name, value in parameters.items()
        if f"{{{name}}}" not in operation.path
    )
    return f"{operation.path.format_map(parameters)}?{query}"
