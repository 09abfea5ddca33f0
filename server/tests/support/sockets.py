import json
from contextlib import contextmanager, suppress

from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from benchmarks.server_process import HOST
from tests.support.factory import generate_client_id
from tests.support.processes import TIMEOUT_SECONDS


class Socket:
    def __init__(self, websocket):
        self.websocket = websocket

    def authenticate(self, token):
        self.send_frame("auth", token=token)
        assert self.websocket.receive_json() == {"type": "authenticated"}

    def send_frame(self, frame_type, **fields):
        self.websocket.send_json({"type": frame_type} | fields)

    def drain_events(self, *event_types):
        """Return the events received so far. Frames are ordered, so a `pong` marks their end."""
        self.send_frame("ping")
        events = iter(self.websocket.receive_json, {"type": "pong"})
        return [event for event in events if not event_types or event["type"] in event_types]

    def send_message(self, chat_id, body="Try step 2", **fields):
        """Return the `ack` or `error` event."""
        fields = {"clientId": generate_client_id()} | fields
        self.send_frame("message", chatId=chat_id, body=body, **fields)
        [event] = self.drain_events("ack", "error")
        return event

    def mark_read(self, message):
        self.send_frame("read", chatId=message["chatId"], messageId=message["id"])
        self.drain_events()

    def receive_close_code(self):
        return self.websocket.receive().get("code")


@contextmanager
def connect_to_server(server, account):
    """Yield an authenticated connection to the production process."""
    with connect(f"ws://{HOST}:{server.port}/ws", proxy=None, close_timeout=0) as websocket:
        websocket.send(json.dumps({"type": "auth", "token": account.token}))
        assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"type": "authenticated"}
        yield websocket


def receive_until_closed(websocket):
    """Discard frames until the server closes `websocket`, and return the close code."""
    with suppress(ConnectionClosed):
        while True:
            websocket.recv(TIMEOUT_SECONDS)
    return websocket.close_code
