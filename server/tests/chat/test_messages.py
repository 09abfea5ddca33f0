import pytest


def test_partner_receives_the_acknowledged_message(student_socket, expert_socket, chat_id):
    ack = expert_socket.send_message(chat_id)

    assert student_socket.drain_events("message") == [
        {"type": "message", "message": ack["message"]}
    ]


def test_senders_other_device_receives_the_message(open_socket, expert, expert_socket, chat_id):
    other_device = open_socket(expert)

    expert_socket.send_message(chat_id)

    assert len(other_device.drain_events("message")) == 1


def test_resend_after_a_lost_ack_has_no_second_effect(student, expert_socket, chat_id):
    first_ack = expert_socket.send_message(chat_id, clientId="once")

    second_ack = expert_socket.send_message(chat_id, clientId="once")

    assert second_ack == first_ack
    assert len(student.list_items(f"/chats/{chat_id}/messages")) == 1
    assert student.list_items("/notifications")[0]["title"] == "New message from Meera Iyer"


def test_contact_details_are_masked_and_flagged_in_the_ack(student_socket, chat_id):
    message = student_socket.send_message(chat_id, "Mine is 9845012763")["message"]

    assert (message["body"], message["isMasked"]) == ("Mine is ••••••••••", True)


def test_partner_can_download_a_chat_image(student, expert, student_socket, chat_id):
    image_id = student.create_image()

    student_socket.send_message(chat_id, None, mediaId=image_id)

    assert expert.get(f"/media/{image_id}").status_code == 200


def test_history_pages_newest_first(student, expert_socket, chat_id):
    for index in range(52):
        expert_socket.send_message(chat_id, f"Line {index}")
    path = f"/chats/{chat_id}/messages"

    older_page = student.list_items(path, cursor=student.get_json(path)["nextCursor"])

    assert [message["body"] for message in older_page] == ["Line 1", "Line 0"]


@pytest.mark.parametrize(
    "body", [" ", "\u200d", "a" * 2001], ids=["empty", "invisible", "too long"]
)
def test_invalid_message_gets_an_error_with_its_client_id(student_socket, chat_id, body):
    error = student_socket.send_message(chat_id, body, clientId="mine")

    assert (error["code"], error["clientId"]) == ("invalid_frame", "mine")


def test_61st_message_in_a_minute_gets_a_retryable_error(student_socket, chat_id):
    for _ in range(60):
        student_socket.send_message(chat_id)

    error = student_socket.send_message(chat_id)

    assert (error["code"], error["isRetryable"]) == ("rate_limited", True)


@pytest.mark.parametrize(("offset_seconds", "expected_type"), [(-1, "ack"), (0, "error")])
def test_chat_is_read_only_7_days_after_solving(
    factory, expert, doubt, student_socket, clock, offset_seconds, expected_type
):
    factory.publish_solution(expert, doubt)
    clock.advance(days=7, seconds=offset_seconds)

    assert student_socket.send_message(doubt["chatId"])["type"] == expected_type


def test_typing_reaches_the_partner(student, student_socket, expert_socket, chat_id):
    student_socket.send_frame("typing", chatId=chat_id)
    student_socket.drain_events()

    assert expert_socket.drain_events() == [
        {"type": "typing", "chatId": chat_id, "userId": student.id}
    ]


def test_chat_of_a_reopened_doubt_stays_writable_after_7_days(
    factory, student, expert, doubt, student_socket, clock
):
    factory.publish_solution(expert, doubt)
    student.post(f"/doubts/{doubt['id']}/reopen")
    expert.post(f"/doubts/{doubt['id']}/release")
    clock.advance(days=7)
    expert.post(f"/doubts/{doubt['id']}/claim")

    assert student_socket.send_message(doubt["chatId"])["type"] == "ack"


def test_message_client_id_cannot_be_reused_in_another_chat(
    factory, student, expert, student_socket, chat_id
):
    other_chat_id = factory.create_assigned_doubt(student, expert)["chatId"]
    student_socket.send_message(other_chat_id, clientId="once")

    assert student_socket.send_message(chat_id, clientId="once")["code"] == "client_id_reused"
