"""Raw requests and polling, for tests against the production process."""

import json
import time
from contextlib import closing, contextmanager
from http.client import HTTPConnection

from benchmarks.server_process import HOST, POLL_INTERVAL_SECONDS

TIMEOUT_SECONDS = 60


@contextmanager
def start_post_request(server, path, headers):
    """Send only the head of a request, and yield the connection."""
    with closing(HTTPConnection(HOST, server.port, timeout=TIMEOUT_SECONDS)) as connection:
        connection.putrequest("POST", path)
        for name, value in ({"Content-Type": "application/json"} | headers).items():
            connection.putheader(name, value)
        connection.endheaders()
        yield connection


def receive_refusal(connection):
    response = connection.getresponse()
    return response.status, json.load(response)["code"]


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was false for {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
