import json

from tests.support.factory import build_doubt_body
from tests.support.processes import TIMEOUT_SECONDS, start_post_request, wait_until
from tests.support.sockets import connect_to_server, receive_until_closed


def test_request_in_flight_finishes_after_sigterm(server, student):
    body = json.dumps(build_doubt_body()).encode()
    headers = student.headers | {"Content-Length": len(body), "Expect": "100-continue"}
    with start_post_request(server, "/doubts", headers) as connection:
        # The interim response shows that the application is waiting for the body.
        assert connection.sock.recv(1024).startswith(b"HTTP/1.1 100")
        server.process.terminate()
        wait_until(lambda: not server.is_listening())

        connection.send(body)

        assert [json.load(connection.getresponse())["id"]] == student.list_ids("/doubts")


def test_sigterm_closes_sockets_with_the_restart_code(server, student):
    with connect_to_server(server, student) as websocket:
        server.process.terminate()

        assert receive_until_closed(websocket) == 1012


def test_sigterm_checkpoints_the_database(server, database_path):
    server.process.terminate()
    server.process.wait(TIMEOUT_SECONDS)

    assert list(database_path.parent.glob("samjho.db*")) == [database_path]
