import select

from benchmarks.server_process import MEBIBYTE
from tests.support.factory import read_refusal
from tests.support.processes import receive_refusal, start_post_request

BODY_BYTES = 1024 * MEBIBYTE
CHUNK = b"a" * 64 * 1024
# The largest route limit, plus room for the kernel's socket buffers.
MAX_ACCEPTED_BYTES = 100 * MEBIBYTE
FILE_PART_HEAD = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
CONTENT_TYPES = {
    "/reports": "application/json",
    "/doubts/1/solution": "application/json",
    "/media": "multipart/form-data; boundary=b",
}
NESTED_JSON = "[" * 10_000 + "]" * 10_000


def send_chunk(connection, content):
    connection.send(b"%x\r\n%b\r\n" % (len(content), content))


def stream_until_response(connection):
    """Return the number of bytes sent."""
    send_chunk(connection, FILE_PART_HEAD)
    byte_count = 0
    while byte_count < BODY_BYTES and not select.select([connection.sock], [], [], 0)[0]:
        send_chunk(connection, CHUNK)
        byte_count += len(CHUNK)
    return byte_count


def test_declared_gigabyte_is_refused_before_it_is_sent(server, expert):
    for path in CONTENT_TYPES:
        headers = expert.headers | {"Content-Length": BODY_BYTES}
        with start_post_request(server, path, headers) as connection:
            assert receive_refusal(connection) == (413, "body_too_large"), path


def test_chunked_gigabyte_is_refused_at_the_route_limit(server, expert):
    for path, content_type in CONTENT_TYPES.items():
        headers = expert.headers | {"Transfer-Encoding": "chunked", "Content-Type": content_type}
        with start_post_request(server, path, headers) as connection:
            assert stream_until_response(connection) < MAX_ACCEPTED_BYTES, path
            assert receive_refusal(connection) == (413, "body_too_large"), path


def test_anonymous_large_body_is_refused_before_it_is_sent(server):
    for path in ("/doubts/1/solution", "/media"):
        with start_post_request(server, path, {"Content-Length": 5 * MEBIBYTE}) as connection:
            assert receive_refusal(connection) == (401, "invalid_token"), path


def test_solution_from_a_student_is_refused_before_it_is_parsed(student):
    headers = {"Content-Type": "application/json"}

    response = student.post("/doubts/1/solution", headers=headers, content="{")

    assert read_refusal(response) == (403, "expert_required")


def test_deeply_nested_body_is_refused(student):
    headers = {"Content-Type": "application/json"}

    response = student.post("/doubts", headers=headers, content=NESTED_JSON)

    # Whether the parser or the schema refuses it depends on the interpreter's recursion limit.
    assert read_refusal(response) in [(400, "bad_request"), (422, "invalid_input")]


def test_deeply_nested_strokes_are_refused(expert):
    block = {"type": "drawing", "mediaId": "1", "strokesJson": NESTED_JSON}

    response = expert.post("/doubts/1/solution", {"clientId": "1", "blocks": [block]})

    assert list(response.json()["fieldErrors"]) == ["strokesJson"]
