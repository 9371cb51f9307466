"""Every operation, called by every role, conforms to openapi.json and never returns a 5xx."""

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from sqlalchemy import update

from kaadi.accounts.freezing import unfreeze_account
from kaadi.accounts.locking import lock_account
from kaadi.accounts.records import update_user
from kaadi.api.rate_limits import limiter
from kaadi.db.models.users import OtpChallenge, Role
from kaadi.runtime import begin_transaction
from tests.contract.operations import OPERATIONS, SCHEMA, list_allowed_roles
from tests.contract.raw_requests import send_values
from tests.contract.valid_values import Caller

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# Each would mean that an earlier request, and not this one's input, decided the response.
BLOCKING_CODES = {
    "UNAUTHENTICATED",
    "RATE_LIMITED",
    "OTP_LOCKED",
    "PIN_LOCKED",
    "CARD_ENTRY_LOCKED",
    "WALLET_FROZEN",
}
SETTINGS = settings(max_examples=10, deadline=None, suppress_health_check=list(HealthCheck))


def parametrize_callers(is_allowed):
    callers = [
        pytest.param(operation, role, id=f"{operation.label}-{role}")
        for operation in OPERATIONS
        for role in Role
        if (role in list_allowed_roles(operation)) == is_allowed
    ]
    return pytest.mark.parametrize(("operation", "role"), callers)


def remove_blocks(user):
    limiter.reset()
    with begin_transaction() as connection:
        update_user(connection, user.id, auth_id=user.auth_id, card_failure_times=[])
        update_user(connection, user.id, phone=user.phone, closed_at=None)
        unfreeze_account(connection, lock_account(connection, user.id))
        connection.execute(update(OtpChallenge).values(failure_count=0, send_times=[]))


@st.composite
def generate_mostly_valid_case(draw, operation, valid_values):
    """Keep the generated reference, the optional fields and one more. Make the others valid."""
    case = draw(operation.as_strategy())
    generated_names = {"reference", draw(st.sampled_from(["reference", *valid_values]))}
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            for name in (values.keys() & valid_values.keys()) - generated_names:
                values[name] = valid_values[name]
    return case


@pytest.fixture
def caller(client, role):
    return Caller(client, role)


@parametrize_callers(is_allowed=False)
def test_other_role_is_forbidden(client, caller, operation):
    response = send_values(client, caller.user, operation, caller.build_valid_values(operation))

    assert response.json["code"] == "FORBIDDEN"
    operation.validate_response(response)


@parametrize_callers(is_allowed=True)
def test_responses_conform(app, client, monkeypatch, caller, operation, role):
    monkeypatch.setattr(SCHEMA, "app", app)
    valid_values = caller.build_valid_values(operation)

    valid_response = send_values(client, caller.user, operation, valid_values)
    assert valid_response.status_code in (200, 204)
    operation.validate_response(valid_response)

    # Each role gets different cases.
    @seed(f"{operation.label} {role}")
    @SETTINGS
    @given(
        generate_mostly_valid_case(operation, valid_values)
        | operation.as_strategy()
        | operation.as_strategy(GenerationMode.NEGATIVE)
    )
    def check_generated_case(case):
        remove_blocks(caller.user)
        response = case.call(app=app, session=client, headers=caller.user.headers)
        case.validate_response(response, checks=CHECKS)
        assert response.status_code < 400 or response.json()["code"] not in BLOCKING_CODES

    check_generated_case()
