"""Each bad value, in each field of an otherwise valid request, gets a coded 4xx."""

import json
from base64 import urlsafe_b64encode

import pytest

from kaadi.api.rate_limits import limiter
from tests.contract.operations import (
    OPERATIONS,
    get_label,
    list_allowed_roles,
    list_input_names,
    list_json_field_names,
    list_parameter_names,
)
from tests.contract.raw_requests import send_body, send_values
from tests.contract.valid_values import Caller
from tests.helpers.requests import BANK_ACCOUNT

INVALID = (422, "VALIDATION_FAILED")
# Any text is a well-formed catalogue code, which is then not found.
RESULTS_BY_CATALOGUE_FIELD = {
    "code": (404, "NOT_FOUND"),
    "billerCode": (404, "NOT_FOUND"),
    "planCode": (422, "PLAN_NOT_FOUND"),
}
ID = "5b0c9a3e-7d41-4f6a-9c58-2e1d3f4a6b70"
NUL_TEXT = "a\x00b"
LONE_SURROGATE = "a\ud800b"
HUGE_INTEGERS = [2**63, 2**64, -(2**64), 10**400]
NESTED_LISTS = json.loads("[" * 150 + "]" * 150)
BAD_JSON_VALUES = [LONE_SURROGATE, *HUGE_INTEGERS, float("inf"), NESTED_LISTS]
EARLIEST_TIME = "0001-01-01T00:00:00+23:59"
LATEST_TIME = "9999-12-31T23:59:59-23:59"


def encode_cursor(key):
    return urlsafe_b64encode(json.dumps(key).encode()).decode()


BAD_CURSORS = [
    "",
    "x",
    "é",
    "A" * 10_000,
    encode_cursor([]),
    encode_cursor({"id": ID}),
    encode_cursor([NUL_TEXT, ID]),
    encode_cursor([2**64, ID]),
    encode_cursor(["2027-01-08T09:00:00", ID]),
    encode_cursor(["2027-01-08T09:00:00Z", LONE_SURROGATE]),
    encode_cursor(["10000-01-01T00:00:00Z", ID]),
]


def parametrize_operations(is_selected):
    operations = [operation for operation in OPERATIONS if is_selected(operation)]
    return pytest.mark.parametrize("operation", operations, ids=get_label)


@pytest.fixture
def caller(client, operation):
    return Caller(client, list_allowed_roles(operation)[0])


@pytest.fixture
def valid_values(caller, operation):
    return caller.build_valid_values(operation)


@pytest.fixture
def send_overrides(client, caller, operation, valid_values):
    """A function that replaces some of the valid values, and returns the (status, code)."""

    def send_request(**overrides):
        limiter.reset()
        return get_result(send_values(client, caller.user, operation, valid_values | overrides))

    return send_request


def get_result(response):
    return response.status_code, (response.json or {}).get("code")


@parametrize_operations(list_json_field_names)
def test_bad_json_value_fails_validation(operation, send_overrides):
    for name in list_json_field_names(operation):
        for value in BAD_JSON_VALUES:
            assert send_overrides(**{name: value}) == INVALID, (name, value)


@parametrize_operations(lambda operation: operation.path == "/transfers")
def test_bad_value_inside_recipient_fails_validation(send_overrides):
    for recipient in [{"kind": "bank", **BANK_ACCOUNT}, {"kind": "wallet", "phone": "08030000001"}]:
        for name in recipient:
            for value in [NUL_TEXT, *BAD_JSON_VALUES]:
                assert send_overrides(recipient=recipient | {name: value}) == INVALID, (name, value)


@parametrize_operations(
    lambda operation: "expectedSerialRanges" in list_json_field_names(operation)
)
def test_bad_value_inside_serial_range_fails_validation(send_overrides):
    for value in [NUL_TEXT, *BAD_JSON_VALUES]:
        serial_range = {"firstSerial": value, "lastSerial": value}
        assert send_overrides(expectedSerialRanges=[serial_range]) == INVALID, value


@parametrize_operations(list_input_names)
def test_nul_character_is_refused(operation, send_overrides):
    for name in list_input_names(operation):
        expected_result = RESULTS_BY_CATALOGUE_FIELD.get(name, INVALID)
        assert send_overrides(**{name: NUL_TEXT}) == expected_result, name


@parametrize_operations(list_parameter_names)
def test_surrogate_or_huge_integer_in_parameter_is_refused(operation, send_overrides):
    # In a URL, both are ordinary text.
    results_by_text_name = RESULTS_BY_CATALOGUE_FIELD | {"search": (200, None)}
    for name in list_parameter_names(operation):
        for value in [LONE_SURROGATE, 2**64, -(2**64)]:
            expected_result = results_by_text_name.get(name, INVALID)
            assert send_overrides(**{name: value}) == expected_result, (name, value)


@parametrize_operations(lambda operation: "startDate" in list_parameter_names(operation))
@pytest.mark.parametrize("date", ["0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30"])
def test_extreme_date_fails_validation(send_overrides, date):
    assert send_overrides(startDate=date, endDate=date) == INVALID


@parametrize_operations(lambda operation: "expiresAt" in list_json_field_names(operation))
@pytest.mark.parametrize(
    ("time", "expected_result"),
    [(EARLIEST_TIME, (422, "REQUEST_EXPIRED")), (LATEST_TIME, (200, None))],
)
def test_extreme_expiry_time_is_compared_without_overflow(send_overrides, time, expected_result):
    assert send_overrides(expiresAt=time) == expected_result


@parametrize_operations(lambda operation: "cursor" in list_parameter_names(operation))
def test_bad_cursor_fails_validation(send_overrides):
    for cursor in BAD_CURSORS:
        assert send_overrides(cursor=cursor) == INVALID, cursor


@parametrize_operations(lambda operation: operation.path == "/transactions")
@pytest.mark.parametrize("time", [EARLIEST_TIME, LATEST_TIME])
def test_extreme_cursor_time_is_compared_without_overflow(send_overrides, time):
    assert send_overrides(cursor=encode_cursor([time, ID])) == (200, None)


@parametrize_operations(list_json_field_names)
def test_deeply_nested_body_fails_validation(client, caller, operation, valid_values):
    body = '{"a":' * 10_000 + "1" + "}" * 10_000

    assert get_result(send_body(client, caller.user, operation, valid_values, body)) == INVALID


@parametrize_operations(list_json_field_names)
def test_oversized_body_is_refused(client, caller, operation, valid_values):
    body = json.dumps(valid_values) + " " * 11_000_000

    response = send_body(client, caller.user, operation, valid_values, body)

    assert get_result(response) == (413, "PAYLOAD_TOO_LARGE")
