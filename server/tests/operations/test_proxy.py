import httpx2
import pytest

from benchmarks.server_process import HOST
from tests.support.processes import TIMEOUT_SECONDS

# From the range that RFC 5737 reserves for documentation. They appear only in a header.
CLIENT_ADDRESS = "203.0.113.7"
OTHER_ADDRESS = "203.0.113.99"


@pytest.fixture
def settings(settings, trusted_proxy):
    settings.trusted_proxies = [trusted_proxy]
    return settings


@pytest.mark.parametrize(
    ("trusted_proxy", "forwarded_for", "expected_address"),
    [
        pytest.param(HOST, CLIENT_ADDRESS, CLIENT_ADDRESS, id="trusted peer"),
        pytest.param(
            HOST, f"{OTHER_ADDRESS}, {CLIENT_ADDRESS}", CLIENT_ADDRESS, id="forged prefix"
        ),
        pytest.param(OTHER_ADDRESS, CLIENT_ADDRESS, HOST, id="untrusted peer"),
    ],
)
def test_code_limit_counts_the_address_from_a_trusted_proxy_only(
    server, factory, forwarded_for, expected_address
):
    httpx2.post(
        f"http://{HOST}:{server.port}/auth/code",
        json={"email": "priya@example.com"},
        headers={"X-Forwarded-For": forwarded_for},
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    )

    assert factory.execute_sql("SELECT client_address FROM sign_in_codes") == [(expected_address,)]
