import pytest
from fastapi.testclient import TestClient

from samjho.main import create_app

EMAIL = "priya@example.com"


@pytest.fixture
def client(settings):
    with TestClient(create_app(settings)) as client:
        yield client


def test_code_delivered_over_smtp_signs_in(client, settings, inbox):
    settings.smtp_security = "none"
    client.post("/auth/code", json={"email": EMAIL})
    code = inbox.get_code(EMAIL)

    response = client.post("/auth/verify", json={"email": EMAIL, "code": code})

    assert response.status_code == 200


def test_starttls_never_falls_back_to_plaintext(client, inbox):
    response = client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, inbox.list_recipients()) == (503, [])
