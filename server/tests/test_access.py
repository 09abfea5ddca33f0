"""No route gives a record or file to an unrelated, unapproved or anonymous caller."""

import pytest

from tests.support.factory import build_doubt_body, build_report_body, build_solution_body
from tests.support.files import build_image

DUE_AT = "2027-02-01T00:00:00Z"
WEEK_STARTS = [f"2027-01-0{day}T00:00:00Z" for day in range(1, 9)]
HOMEWORK_BODY = {
    "clientId": "1",
    "studentId": "1",
    "subjectId": "physics",
    "title": "Title",
    "instructions": "Task",
    "dueAt": DUE_AT,
}

PUBLIC_ROUTES = ["GET /health", "POST /auth/code", "POST /auth/verify", "POST /auth/google"]
# Open to every signed-in account, whatever its status.
OWN_ACCOUNT_ROUTES = [
    "POST /auth/sign-out",
    "GET /me",
    "DELETE /me",
    "PUT /me/profile",
    "PUT /me/notification-settings",
    "GET /subjects",
]
LIST_ROUTES = [
    "GET /doubts",
    "GET /queue",
    "GET /homework",
    "GET /students",
    "GET /notifications",
    "GET /blocked-users",
]
# These read or change only the caller's own data. Each maps to a valid body.
OWN_DATA_ROUTES = {
    "GET /me/counts": None,
    "GET /analytics": None,
    "POST /media": None,
    "POST /doubts": build_doubt_body(),
    "POST /homework": HOMEWORK_BODY,
    "POST /reports": build_report_body("user", "1"),
    "POST /notifications/read-all": None,
    "DELETE /blocked-users/{blocked_id}": None,
}
RECORD_ROUTES = {
    "GET /media/{media_id}": None,
    "GET /media/{media_id}/thumbnail": None,
    "GET /doubts/{doubt_id}": None,
    "PUT /doubts/{doubt_id}/bookmark": None,
    "DELETE /doubts/{doubt_id}/bookmark": None,
    "POST /doubts/{doubt_id}/claim": None,
    "POST /doubts/{doubt_id}/release": None,
    "POST /doubts/{doubt_id}/solution": build_solution_body(),
    "POST /doubts/{doubt_id}/cancel": None,
    "POST /doubts/{doubt_id}/reopen": None,
    "POST /doubts/{doubt_id}/rating": {"rating": 5},
    "GET /solution-blocks/{block_id}/strokes": None,
    "GET /chats/{chat_id}": None,
    "GET /chats/{chat_id}/messages": None,
    "GET /homework/{homework_id}": None,
    "PUT /homework/{homework_id}/deadline": {"dueAt": DUE_AT},
    "POST /homework/{homework_id}/submissions": {"clientId": "1", "text": "Answer"},
    "POST /submissions/{submission_id}/review": {"grade": 5},
    "POST /notifications/{notification_id}/read": None,
    "PUT /blocked-users/{blocked_id}": None,
}
BODIES = OWN_DATA_ROUTES | RECORD_ROUTES
ACTIVE_ACCOUNT_ROUTES = [*LIST_ROUTES, *BODIES]


@pytest.fixture
def unrelated_users(factory):
    """A student and an expert with records of their own."""
    student, expert = factory.create_student(), factory.create_expert(subjects=["maths"])
    factory.create_solved_doubt(
        student, expert, subjectId="maths", imageIds=[student.create_image()]
    )
    return [student, expert]


def call_route(account, route, record_ids):
    if route == "POST /media":
        return account.upload_file(build_image())
    method, path = route.format_map(record_ids).split()
    return account.request(method, path, BODIES.get(route), params={"weekStarts": WEEK_STARTS})


def get_statuses(account, routes, record_ids):
    return {route: call_route(account, route, record_ids).status_code for route in routes}


def test_tables_cover_every_route(client):
    paths = client.app.openapi()["paths"]

    routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert routes == {*PUBLIC_ROUTES, *OWN_ACCOUNT_ROUTES, *ACTIVE_ACCOUNT_ROUTES}


def test_anonymous_caller_gets_401(client, record_ids):
    routes = OWN_ACCOUNT_ROUTES + ACTIVE_ACCOUNT_ROUTES

    statuses = {
        route: client.request(*route.format_map(record_ids).split()).status_code for route in routes
    }

    assert statuses == dict.fromkeys(routes, 401)


def test_account_without_a_profile_gets_403(factory, record_ids):
    statuses = get_statuses(factory.sign_in(), ACTIVE_ACCOUNT_ROUTES, record_ids)

    assert statuses == dict.fromkeys(ACTIVE_ACCOUNT_ROUTES, 403)


@pytest.mark.parametrize("status", ["pending", "suspended"])
def test_unapproved_expert_gets_403_even_for_its_own_records(factory, expert, record_ids, status):
    factory.set_status(expert, status)

    statuses = get_statuses(expert, ACTIVE_ACCOUNT_ROUTES, record_ids)

    assert statuses == dict.fromkeys(ACTIVE_ACCOUNT_ROUTES, 403)


@pytest.mark.parametrize("route", RECORD_ROUTES)
def test_unrelated_user_is_refused_a_record(unrelated_users, record_ids, route):
    statuses = {call_route(user, route, record_ids).status_code for user in unrelated_users}

    assert statuses <= {403, 404}


@pytest.mark.parametrize("route", LIST_ROUTES)
def test_unrelated_users_list_holds_no_record_of_others(unrelated_users, record_ids, route):
    text = "".join(call_route(user, route, record_ids).text for user in unrelated_users)

    assert [name for name, record_id in record_ids.items() if record_id in text] == []


def test_unrelated_user_is_refused_every_file(
    factory, student, expert, unrelated_users, record_ids
):
    rows = factory.execute_sql(
        "SELECT id FROM media WHERE owner_id IN (?, ?)", student.id, expert.id
    )

    statuses = {
        user.get(f"/media/{row[0]}").status_code for user in unrelated_users for row in rows
    }

    assert statuses == {404}


def test_participants_read_every_file(factory, student, expert, record_ids):
    rows = factory.execute_sql("SELECT id FROM media")

    statuses = {
        account.get(f"/media/{row[0]}").status_code for account in (student, expert) for row in rows
    }

    assert statuses == {200}


@pytest.mark.parametrize("target_type", ["message", "doubt", "solution", "homework", "user"])
def test_unrelated_user_cannot_report_a_record(unrelated_users, record_ids, target_type):
    body = build_report_body(target_type, record_ids[f"{target_type}_id"])

    assert {user.post("/reports", body).status_code for user in unrelated_users} == {404}


def test_unrelated_user_cannot_write_to_a_chat(unrelated_users, record_ids, open_socket):
    events = [open_socket(user).send_message(record_ids["chat_id"]) for user in unrelated_users]

    assert {event["code"] for event in events} == {"chat_not_found"}
