import pytest
from sqlalchemy import event
from sqlalchemy.orm import Session

from samjho import jobs

LIST_PATHS = [
    "/doubts",
    "/queue",
    "/homework",
    "/students",
    "/notifications",
    "/blocked-users",
    "/subjects",
    "/chats/{chat_id}/messages",
]


@pytest.fixture(autouse=True)
def disable_background_jobs(monkeypatch):
    """Their queries would be counted too."""
    monkeypatch.setattr(jobs, "BACKGROUND_JOBS", ())


def add_row_to_each_list(factory, expert, socket, chat_id):
    student = factory.create_student()
    factory.create_submission(student, factory.create_homework(student, expert))
    factory.create_doubt(student, imageIds=[student.create_image()])
    socket.send_message(chat_id, mediaId=expert.create_image())
    blocked_student = factory.create_student()
    factory.create_doubt(blocked_student)
    expert.put(f"/blocked-users/{blocked_student.id}")
    factory.execute_sql("INSERT INTO subjects (id, name) VALUES (?, ?)", student.id, student.id)


def count_rows_and_queries(account, path):
    queries = []

    def record_query(state):
        queries.append(state.statement)

    event.listen(Session, "do_orm_execute", record_query)
    try:
        return len(account.list_items(path)), len(queries)
    finally:
        event.remove(Session, "do_orm_execute", record_query)


@pytest.mark.parametrize("path_template", LIST_PATHS)
def test_query_count_does_not_depend_on_row_count(
    factory, student, expert, open_socket, path_template
):
    chat_id = factory.create_assigned_doubt(student, expert)["chatId"]
    path = path_template.format(chat_id=chat_id)
    socket = open_socket(expert)
    add_row_to_each_list(factory, expert, socket, chat_id)
    row_count, query_count = count_rows_and_queries(expert, path)

    add_row_to_each_list(factory, expert, socket, chat_id)

    assert query_count > 0
    assert count_rows_and_queries(expert, path) == (row_count + 1, query_count)
