"""Every pair of status and action, for the doubt's student and for an eligible expert."""

import pytest

from tests.support.factory import build_solution_body, read_json

STATUSES = ["submitted", "assigned", "solved", "cancelled"]
ACTIONS_BY_ROLE = {
    "student": ["cancel", "reopen", "rate"],
    "expert": ["claim", "release", "publish"],
}
ROUTES = {"rate": "rating", "publish": "solution"}
BODIES = {"rate": {"rating": 4}, "publish": build_solution_body()}

TRANSITIONS = [
    ("student", "submitted", "cancel", "cancelled"),
    ("student", "solved", "reopen", "assigned"),
    ("student", "solved", "rate", "solved"),
    ("expert", "submitted", "claim", "assigned"),
    ("expert", "assigned", "claim", "assigned"),
    ("expert", "solved", "claim", "solved"),
    ("expert", "assigned", "release", "submitted"),
    ("expert", "assigned", "publish", "solved"),
]
REFUSALS = [
    ("student", "assigned", "cancel", "doubt_not_open"),
    ("student", "solved", "cancel", "doubt_not_open"),
    ("student", "cancelled", "cancel", "doubt_not_open"),
    ("student", "submitted", "reopen", "reopen_not_allowed"),
    ("student", "assigned", "reopen", "reopen_not_allowed"),
    ("student", "cancelled", "reopen", "reopen_not_allowed"),
    ("student", "submitted", "rate", "rating_not_allowed"),
    ("student", "assigned", "rate", "rating_not_allowed"),
    ("student", "cancelled", "rate", "rating_not_allowed"),
    ("expert", "cancelled", "claim", "doubt_cancelled"),
    ("expert", "submitted", "release", "doubt_not_assigned"),
    ("expert", "solved", "release", "doubt_not_assigned"),
    ("expert", "cancelled", "release", "doubt_not_found"),
    ("expert", "submitted", "publish", "doubt_not_assigned"),
    ("expert", "solved", "publish", "doubt_not_assigned"),
    ("expert", "cancelled", "publish", "doubt_not_found"),
]


@pytest.fixture
def account(role, student, expert):
    return student if role == "student" else expert


@pytest.fixture
def doubt(status, factory, student, expert):
    match status:
        case "submitted":
            return factory.create_doubt(student)
        case "assigned":
            return factory.create_assigned_doubt(student, expert)
        case "solved":
            return factory.create_solved_doubt(student, expert)
        case "cancelled":
            return read_json(perform_action(student, factory.create_doubt(student), "cancel"))


def perform_action(account, doubt, action):
    return account.post(f"/doubts/{doubt['id']}/{ROUTES.get(action, action)}", BODIES.get(action))


@pytest.mark.parametrize(("role", "status", "action", "expected_status"), TRANSITIONS)
def test_allowed_action_sets_the_status(account, doubt, action, expected_status):
    assert read_json(perform_action(account, doubt, action))["status"] == expected_status


@pytest.mark.parametrize(("role", "status", "action", "expected_code"), REFUSALS)
def test_action_in_the_wrong_status_is_refused(account, doubt, action, expected_code):
    assert perform_action(account, doubt, action).json()["code"] == expected_code


@pytest.mark.parametrize("status", STATUSES)
@pytest.mark.parametrize(
    ("role", "action"),
    [("student", action) for action in ACTIONS_BY_ROLE["expert"]]
    + [("expert", action) for action in ACTIONS_BY_ROLE["student"]],
)
def test_action_of_the_other_role_is_forbidden(account, doubt, action):
    assert perform_action(account, doubt, action).status_code == 403


@pytest.mark.parametrize(
    ("role", "status", "expected_actions"),
    [
        ("student", "submitted", ["cancel"]),
        ("student", "assigned", []),
        ("student", "solved", ["reopen", "rate"]),
        ("student", "cancelled", []),
        ("expert", "submitted", ["claim"]),
        ("expert", "assigned", ["release", "publish"]),
        ("expert", "solved", []),
    ],
)
def test_doubt_lists_its_allowed_actions(account, doubt, expected_actions):
    assert account.get_json(f"/doubts/{doubt['id']}")["allowedActions"] == expected_actions
