import sqlite3
from contextlib import closing

import pytest


def test_deletion_revokes_the_token(student):
    student.delete("/me")

    assert student.get("/me").status_code == 401


def test_no_response_holds_the_deleted_name_or_email(factory, student, expert):
    doubt = factory.create_solved_doubt(student, expert)
    homework = factory.create_homework(student, expert)
    student.put(f"/blocked-users/{expert.id}")
    paths = [
        "/doubts",
        f"/doubts/{doubt['id']}",
        f"/chats/{doubt['chatId']}",
        "/homework",
        f"/homework/{homework['id']}",
        "/notifications",
        "/blocked-users",
    ]

    expert.delete("/me")

    for path in paths:
        text = student.get(path).text
        assert "Deleted user" in text, path
        assert "Meera" not in text, path
        assert expert.email not in text, path


def test_deleting_an_expert_releases_its_doubts(factory, student, expert):
    doubt = factory.create_assigned_doubt(student, expert)

    expert.delete("/me")

    assert student.list_ids("/doubts", status="submitted") == [doubt["id"]]


def test_deleting_an_expert_closes_its_homework(factory, student, expert):
    homework = factory.create_homework(student, expert)

    expert.delete("/me")

    assert student.get_json(f"/homework/{homework['id']}")["allowedActions"] == []


def test_deleting_a_student_removes_its_doubts_from_the_queue(factory, student, expert):
    factory.create_doubt(student)

    student.delete("/me")

    assert expert.list_ids("/queue") == []


def test_deleting_a_student_notifies_the_assigned_expert(factory, student, expert):
    factory.create_assigned_doubt(student, expert)

    student.delete("/me")

    assert expert.list_notification_types() == ["doubt_cancelled"]


def test_same_email_signs_up_again_as_a_new_account(factory, student):
    student.delete("/me")

    assert factory.sign_in(student.email).id != student.id


def test_suspended_email_cannot_sign_up_again(factory, client, mailer, student):
    factory.set_status(student, "suspended")
    student.delete("/me")
    client.post("/auth/code", json={"email": student.email})

    response = client.post("/auth/verify", json={"email": student.email, "code": mailer.pop_code()})

    assert response.status_code == 403


@pytest.mark.parametrize("table", ["sign_in_codes", "auth_sessions"])
def test_expired_credentials_are_deleted(factory, student, clock, table):
    clock.advance(days=30)
    factory.sign_in()

    factory.run_jobs()

    assert factory.execute_sql(f"SELECT count(*) FROM {table}") == [(1,)]


def test_no_row_keeps_a_deleted_students_name_or_email(student, record_ids, database_path):
    student.delete("/me")

    with closing(sqlite3.connect(database_path)) as connection:
        lines = [line.lower() for line in connection.iterdump()]
    assert [line for line in lines if "aarav" in line or student.email in line] == []
