"""An expert loses access while its socket is open."""

import pytest


@pytest.fixture(params=["released", "suspended", "blocked"])
def excluded_socket(request, factory, student, expert, doubt, expert_socket):
    match request.param:
        case "released":
            expert.post(f"/doubts/{doubt['id']}/release")
        case "suspended":
            factory.set_status(expert, "suspended")
        case "blocked":
            factory.publish_solution(expert, doubt)
            student.put(f"/blocked-users/{expert.id}")
    expert_socket.drain_events()
    return expert_socket


@pytest.fixture
def earlier_message(expert_socket, chat_id):
    return expert_socket.send_message(chat_id)["message"]


def test_excluded_expert_cannot_send(excluded_socket, chat_id):
    assert excluded_socket.send_message(chat_id)["type"] == "error"


def test_excluded_expert_receives_nothing(
    earlier_message, excluded_socket, student_socket, chat_id
):
    student_socket.send_message(chat_id)
    student_socket.send_frame("typing", chatId=chat_id)
    student_socket.mark_read(earlier_message)

    assert excluded_socket.drain_events() == []


def test_sign_out_closes_the_socket(expert, expert_socket):
    expert.post("/auth/sign-out")

    assert expert_socket.receive_close_code() == 4401


def test_account_deletion_closes_the_socket(open_socket, expert):
    socket = open_socket(expert)

    expert.delete("/me")

    assert socket.receive_close_code() == 4401


def test_token_expiry_closes_the_socket(expert_socket, clock):
    clock.advance(days=30)

    expert_socket.send_frame("ping")

    assert expert_socket.receive_close_code() == 4401


def test_student_reads_a_released_chat_from_the_timeline(student, expert, doubt, earlier_message):
    expert.post(f"/doubts/{doubt['id']}/release")

    chat_id = student.get_json(f"/doubts/{doubt['id']}")["timeline"][-1]["chatId"]

    assert student.list_ids(f"/chats/{chat_id}/messages") == [earlier_message["id"]]


def test_former_expert_cannot_read_the_chat(expert, doubt, chat_id):
    expert.post(f"/doubts/{doubt['id']}/release")

    assert expert.get(f"/chats/{chat_id}/messages").status_code == 404


def test_next_expert_cannot_read_the_earlier_chat(factory, expert, doubt, chat_id):
    next_expert = factory.create_expert()
    expert.post(f"/doubts/{doubt['id']}/release")
    next_expert.post(f"/doubts/{doubt['id']}/claim")

    assert next_expert.get(f"/chats/{chat_id}/messages").status_code == 404


def test_timeline_hides_the_earlier_chat_from_other_experts(factory, expert, doubt):
    expert.post(f"/doubts/{doubt['id']}/release")

    timeline = factory.create_expert().get_json(f"/doubts/{doubt['id']}")["timeline"]

    assert {event["chatId"] for event in timeline} == {None}
