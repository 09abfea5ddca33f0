import asyncio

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


def test_timeout_covers_the_whole_delivery(client, settings, inbox, monkeypatch):
    async def accept_slowly(_server, _session, envelope, *_arguments):
        await asyncio.sleep(0.3)
        envelope.rcpt_tos.append(EMAIL)
        return "250 OK"

    settings.smtp_security = "none"
    inbox.handle_RCPT = inbox.handle_DATA = accept_slowly
    monkeypatch.setattr("samjho.core.mailer.SMTP_TIMEOUT_SECONDS", 0.5)

    assert client.post("/auth/code", json={"email": EMAIL}).status_code == 503
