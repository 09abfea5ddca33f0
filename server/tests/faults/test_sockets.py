import json

from websockets.frames import Frame, Opcode

from benchmarks.socket_client import build_message_frame
from samjho.core.connections import MAX_QUEUED_FRAME_COUNT
from samjho.core.server import MAX_FRAME_BYTES
from samjho.schemas.frames import MAX_MESSAGE_LENGTH
from tests.support.processes import TIMEOUT_SECONDS
from tests.support.sockets import connect_to_server, receive_until_closed


def test_oversized_frame_closes_the_socket(server, student):
    with connect_to_server(server, student) as websocket:
        websocket.send("a" * (MAX_FRAME_BYTES + 1))

        # A TCP reset can overtake the close frame, which the client then reports as 1006.
        assert receive_until_closed(websocket) in (1009, 1006)


def test_burst_of_frames_is_answered_in_full(server, student):
    frame_count = 5 * MAX_QUEUED_FRAME_COUNT
    with connect_to_server(server, student) as websocket:
        frame = Frame(Opcode.TEXT, b'{"type": "ping"}').serialize(mask=True)
        websocket.socket.sendall(frame * frame_count)

        events = [json.loads(websocket.recv(TIMEOUT_SECONDS)) for _ in range(frame_count)]

    assert events == [{"type": "pong"}] * frame_count


def test_socket_that_never_reads_is_dropped_without_blocking_the_sender(
    server, factory, student, expert
):
    chat_id = factory.create_assigned_doubt(student, expert)["chatId"]
    # Each repeat is echoed to the sender's other sockets as 8 KB, and none counts as a message.
    frame = json.dumps(build_message_frame(chat_id) | {"body": "📐" * MAX_MESSAGE_LENGTH})
    short_repeat = json.dumps(json.loads(frame) | {"body": "a"})
    with (
        connect_to_server(server, student) as stalled,
        connect_to_server(server, student) as sender,
    ):
        # The surplus over the queue's capacity fills the kernel's socket buffers.
        for text in [frame, *[short_repeat] * (MAX_QUEUED_FRAME_COUNT + 1500)]:
            sender.send(text)
            assert json.loads(sender.recv(TIMEOUT_SECONDS))["type"] == "ack"

        # The close frame is sent only if the client resumes reading within the close timeout.
        assert receive_until_closed(stalled) in (1013, 1006)
