import httpx2

from benchmarks.server_process import HOST
from tests.support.processes import TIMEOUT_SECONDS


def test_responses_forbid_http_caching(server, student):
    response = httpx2.get(
        f"http://{HOST}:{server.port}/doubts",
        headers=student.headers,
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    )

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
