import pytest

from samjho.core.events import queue_event
from samjho.schemas.events import Resource, ResourceChangedEvent


def send_first_frame(client, frame):
    with client.websocket_connect("/ws") as websocket:
        websocket.send_json(frame)
        return websocket.receive()


@pytest.mark.parametrize("frame", [{"type": "auth", "token": "forged"}, {"type": "ping"}])
def test_first_frame_must_carry_a_valid_token(client, frame):
    assert send_first_frame(client, frame)["code"] == 4401


def test_socket_without_an_auth_frame_is_closed(client, monkeypatch):
    monkeypatch.setattr("samjho.api.socket.endpoint.AUTH_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/ws") as websocket:
        assert websocket.receive()["code"] == 4401


def test_sign_out_keeps_the_other_devices_socket_open(factory, student, student_socket, clock):
    clock.advance(minutes=1)

    factory.sign_in(student.email).post("/auth/sign-out")

    student_socket.send_frame("ping")
    assert student_socket.websocket.receive_json() == {"type": "pong"}


def test_revoked_token_cannot_open_a_socket(client, student):
    student.post("/auth/sign-out")

    assert send_first_frame(client, {"type": "auth", "token": student.token})["code"] == 4401


@pytest.mark.parametrize("text", ["", "{", "[]", '{"type":"unknown"}', "[" * 10_000], ids=len)
def test_malformed_frame_gets_an_error_event(student_socket, text):
    student_socket.websocket.send_text(text)

    assert [event["code"] for event in student_socket.drain_events()] == ["invalid_frame"]


def test_binary_frame_gets_an_error_event(student_socket):
    student_socket.websocket.send_bytes(b"")

    assert [event["code"] for event in student_socket.drain_events()] == ["invalid_frame"]


def test_new_doubt_sends_an_event_to_an_eligible_expert(factory, student, expert_socket):
    doubt = factory.create_doubt(student)

    expected = {"type": "resource_changed", "resource": "doubt", "id": doubt["id"]}
    assert expert_socket.drain_events() == [expected]


def test_new_doubt_sends_no_event_to_other_experts(factory, student, expert_socket):
    factory.create_doubt(student, subjectId="maths")

    assert expert_socket.drain_events() == []


def test_rolled_back_transaction_sends_no_event(client, student, student_socket):
    def queue_event_and_fail(session):
        queue_event(session, [student.id], ResourceChangedEvent(resource=Resource.DOUBT, id="1"))
        raise ZeroDivisionError

    database = client.app.state.context.database
    with pytest.raises(ZeroDivisionError):
        client.portal.call(database.run_write_transaction, queue_event_and_fail)

    assert student_socket.drain_events() == []
