"""Prints the OpenAPI document: `python -m kaadi.openapi`. Needs no settings or database."""

import json

from kaadi.api.application import ApiApplication
from kaadi.blueprints import register_blueprints


def render_openapi_document() -> str:
    app = ApiApplication()
    register_blueprints(app)
    return json.dumps(app.api_doc, indent=2, sort_keys=True)


if __name__ == "__main__":
    print(render_openapi_document())
