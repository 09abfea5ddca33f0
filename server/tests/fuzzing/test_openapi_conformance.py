"""Schemathesis finds no server error and no response outside the OpenAPI document."""

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

EXAMPLES_PER_OPERATION = 10
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
# Each takes away access that the other operations need.
FINAL_OPERATIONS = ["PUT /blocked-users/{blocked_id}", "POST /auth/sign-out", "DELETE /me"]


@pytest.fixture
def pending_expert(factory):
    return factory.create_pending_expert()


@pytest.fixture
def account_without_profile(factory):
    return factory.sign_in()


@pytest.fixture
def doubts_by_action(factory, student, expert):
    """For each action, a doubt whose status allows it."""
    return {
        "claim": factory.create_doubt(student),
        "cancel": factory.create_doubt(student),
        "release": factory.create_assigned_doubt(student, expert),
        "solution": factory.create_assigned_doubt(student, expert),
        "rating": factory.create_solved_doubt(student, expert),
    }


def list_operations(client):
    schema = schemathesis.openapi.from_dict(client.app.openapi())
    operations = {result.ok().label: result.ok() for result in schema.get_all_operations()}
    final_operations = [operations.pop(label) for label in FINAL_OPERATIONS]
    return [*operations.values(), *final_operations]


def send_case(account, case):
    arguments = case.as_transport_kwargs(base_url=str(account.client.base_url))
    request = requests.Request(**arguments).prepare()
    request.headers.update(account.headers)
    response = account.client.request(
        request.method, request.url, content=request.body, headers=request.headers
    )
    response.request.read()
    return response


def substitute_record_ids(case, record_ids):
    """Generated ids match no record, so they reach only the refusals."""
    case.path_parameters = {name: record_ids[name] for name in case.path_parameters}
    if isinstance(case.body, dict):
        ids = {
            "subjectId": "physics",
            "subjects": ["physics"],
            "studentId": record_ids["user_id"],
            "targetId": record_ids.get(f"{case.body.get('targetType')}_id"),
        }
        case.body = {name: ids.get(name, value) for name, value in case.body.items()}


def check_operation(account, operation, record_ids):
    @seed(0)
    @hypothesis_settings(
        max_examples=EXAMPLES_PER_OPERATION,
        deadline=None,
        database=None,
        # Requests change the server's state, so a failure cannot be shrunk by replaying it.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(*map(operation.as_strategy, GenerationMode)), st.booleans())
    def check_case(case, has_unknown_ids):
        if not has_unknown_ids:
            substitute_record_ids(case, record_ids)
        case.validate_response(send_case(account, case), checks=CHECKS)

    check_case()


@pytest.mark.parametrize("role", ["student", "expert", "pending_expert", "account_without_profile"])
def test_every_response_conforms_to_the_document(
    request, client, factory, clock, record_ids, doubts_by_action, role
):
    account = request.getfixturevalue(role)

    for operation in list_operations(client):
        if operation.label in FINAL_OPERATIONS:
            clock.advance(minutes=1)
            account = factory.sign_in(account.email)
        assert account.get("/me").status_code == 200
        doubt = doubts_by_action.get(operation.path.removeprefix("/doubts/{doubt_id}/"))
        ids = record_ids | {"doubt_id": doubt["id"]} if doubt else record_ids
        check_operation(account, operation, ids)
