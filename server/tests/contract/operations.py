"""The operations of the committed openapi.json."""

import schemathesis

from dev.settings import SERVER_DIRECTORY
from kaadi.db.models.users import Role

# The tests supply the Authorization header, so Schemathesis must not generate or remove it.
_CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=_CONFIG)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]

_ROLES_BY_PATH_PREFIX = {
    "agent": [Role.AGENT],
    "superagent": [Role.SUPER_AGENT],
    "debt": [Role.SUPER_AGENT, Role.AGENT],
    "stock": [Role.SUPER_AGENT, Role.AGENT],
}


def get_label(operation):
    return operation.label


def list_allowed_roles(operation):
    return _ROLES_BY_PATH_PREFIX.get(operation.path.split("/")[1], list(Role))


def list_input_names(operation):
    return list_parameter_names(operation) + list_json_field_names(operation)


def list_parameter_names(operation):
    return [parameter["name"] for parameter in operation.definition.raw.get("parameters", [])]


def list_json_field_names(operation):
    """Return the top-level fields of the JSON body, or of the JSON part of a photo message."""
    content = operation.definition.raw.get("requestBody", {}).get("content")
    if content is None:
        return []
    if is_multipart(operation):
        model_name = "SupportMessageRequest"
    else:
        model_name = content["application/json"]["schema"]["$ref"].rpartition("/")[2]
    return list(SCHEMA.raw_schema["components"]["schemas"][model_name]["properties"])


def is_multipart(operation):
    return any(body.media_type == "multipart/form-data" for body in operation.body)
