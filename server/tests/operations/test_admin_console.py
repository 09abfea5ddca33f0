"""Runs the statements of docs/admin.md beside a running application."""

import re
import sqlite3

import pytest

from benchmarks.server_process import SERVER_DIRECTORY
from tests.support.factory import EXPERT_PROFILE, build_doubt_body, build_report_body

ADMIN_GUIDE = (SERVER_DIRECTORY.parent / "docs" / "admin.md").read_text(encoding="utf-8")
STATEMENTS = dict(re.findall(r"### ([^\n]+).*?```sql\n(.*?)```", ADMIN_GUIDE, re.DOTALL))


def run_statement(factory, heading, **placeholders):
    statement = STATEMENTS[heading]
    for placeholder, value in placeholders.items():
        statement = statement.replace(placeholder, value)
    factory.execute_sql(statement)


def test_approved_expert_reads_the_queue(factory):
    expert = factory.create_pending_expert()
    [(email,)] = factory.execute_sql("SELECT email FROM pending_experts")

    run_statement(factory, "Approve an expert", EMAIL=email)

    assert expert.get("/queue").status_code == 200


def test_suspended_user_gets_403(factory, student):
    run_statement(factory, "Suspend a user", EMAIL=student.email)

    assert student.get("/doubts").status_code == 403


def test_deleted_user_is_anonymized(factory, student, expert):
    factory.create_solved_doubt(student, expert)

    run_statement(factory, "Delete a user", EMAIL=student.email)
    factory.run_jobs()

    assert expert.list_items("/doubts")[0]["studentName"] == "Deleted user"


def test_approved_subject_appears_in_the_queue(factory, student, expert):
    doubt = factory.create_doubt(student, subjectId="maths")
    expert.put("/me/profile", EXPERT_PROFILE | {"subjects": ["physics", "maths"]})
    [(expert_id,)] = factory.execute_sql("SELECT expert_id FROM pending_subjects")

    run_statement(factory, "Approve a subject", EXPERT_ID=expert_id)

    assert expert.list_ids("/queue") == [doubt["id"]]


def test_added_subject_accepts_doubts(factory, student):
    run_statement(factory, "Add a subject")

    assert factory.create_doubt(student, subjectId="punjabi")["subjectName"] == "Punjabi"


def test_hidden_message_has_no_body(factory, student, expert, open_socket):
    chat_id = factory.create_assigned_doubt(student, expert)["chatId"]
    message_id = open_socket(expert).send_message(chat_id)["message"]["id"]

    run_statement(factory, "Hide a message", MESSAGE_ID=message_id)

    [message] = student.list_items(f"/chats/{chat_id}/messages")
    assert (message["isHidden"], message["body"]) == (True, None)


def test_hidden_messages_image_is_not_served(factory, expert, record_ids):
    [message] = expert.list_items(f"/chats/{record_ids['chat_id']}/messages")

    run_statement(factory, "Hide a message", MESSAGE_ID=message["id"])

    assert expert.get(f"/media/{message['mediaId']}").status_code == 404


def test_hidden_image_cannot_be_attached(factory, student):
    image_id = student.create_image()

    run_statement(factory, "Hide a file", MEDIA_ID=image_id)

    assert student.post("/doubts", build_doubt_body(imageIds=[image_id])).status_code == 422


def test_hidden_file_is_not_served(factory, student, expert):
    doubt = factory.create_doubt(student, imageIds=[student.create_image()])
    expert.post("/reports", build_report_body("doubt", doubt["id"]))
    [(media_id,)] = factory.execute_sql("SELECT media_ids FROM open_reports")

    run_statement(factory, "Hide a file", MEDIA_ID=media_id)

    assert expert.get(f"/media/{doubt['imageIds'][0]}").status_code == 404


def test_closed_report_is_not_listed(factory, student, expert):
    expert.post("/reports", build_report_body("doubt", factory.create_doubt(student)["id"]))
    [(report_id,)] = factory.execute_sql("SELECT id FROM open_reports")

    run_statement(factory, "Close a report", REPORT_ID=report_id)

    assert factory.execute_sql("SELECT id FROM open_reports") == []


def test_waiting_doubts_counts_the_covering_experts(factory, student, expert):
    factory.create_doubt(student)
    factory.create_doubt(student, subjectId="maths")

    rows = factory.execute_sql("SELECT subject_id, expert_count FROM waiting_doubts")

    assert dict(rows) == {"physics": 1, "maths": 0}


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE users SET expert_status = 'aproved' WHERE role = 'expert'",
        "UPDATE users SET expert_status = 'approved' WHERE role = 'student'",
        "UPDATE users SET deleted_at = 'today'",
        "UPDATE expert_subjects SET is_approved = 'yes'",
        "UPDATE doubts SET reopen_count = 3",
        "UPDATE doubts SET claimed_at = '09/01/2027'",
        "UPDATE media SET hidden_at = 1",
        "UPDATE reports SET status = 'done'",
    ],
)
def test_constraint_refuses_a_mistyped_value(factory, student, expert, statement):
    doubt = factory.create_doubt(student, imageIds=[student.create_image()])
    expert.post("/reports", build_report_body("doubt", doubt["id"]))

    with pytest.raises(sqlite3.IntegrityError):
        factory.execute_sql(statement)
