import pytest


@pytest.fixture
def messages(expert_socket, chat_id):
    return [expert_socket.send_message(chat_id)["message"] for _ in range(3)]


def test_author_receives_the_read_event(student, student_socket, expert_socket, messages):
    student_socket.mark_read(messages[2])

    [event] = expert_socket.drain_events("read")
    assert (event["userId"], event["messageId"]) == (student.id, messages[2]["id"])


def test_read_covers_earlier_messages_only(student, student_socket, chat_id, messages):
    student_socket.mark_read(messages[1])

    history = student.list_items(f"/chats/{chat_id}/messages")
    assert [student.id in message["readBy"] for message in history] == [False, True, True]


def test_author_cannot_mark_own_messages_read(student, expert_socket, messages):
    expert_socket.mark_read(messages[2])

    assert student.list_items("/doubts")[0]["unreadMessageCount"] == 3


def test_chat_has_one_unread_notification(student, messages):
    titles = [item["title"] for item in student.list_items("/notifications")]

    assert titles == ["3 new messages from Meera Iyer", "Meera Iyer picked up your doubt"]


def test_reading_the_chat_clears_its_notification(student, student_socket, messages):
    student_socket.mark_read(messages[2])

    assert [item["read"] for item in student.list_items("/notifications")] == [True, False]


def test_partly_read_chat_keeps_its_notification_unread(student, student_socket, messages):
    student_socket.mark_read(messages[1])

    assert student.list_items("/notifications")[0]["read"] is False
