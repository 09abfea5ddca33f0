import re

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from fastapi.testclient import TestClient

from samjho.main import create_app
from tests.support.ports import find_free_port

EMAIL = "priya@example.com"


class Inbox(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture
def inbox(settings):
    settings.smtp_port = find_free_port()
    controller = Controller(Inbox(), hostname=settings.smtp_host, port=settings.smtp_port)
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.fixture
def client(settings):
    with TestClient(create_app(settings)) as client:
        yield client


def test_code_delivered_over_smtp_signs_in(client, settings, inbox):
    settings.smtp_security = "none"
    client.post("/auth/code", json={"email": EMAIL})
    code = re.search(r"\d{6}", inbox.messages[0].get_payload()).group()

    response = client.post("/auth/verify", json={"email": EMAIL, "code": code})

    assert response.status_code == 200


def test_starttls_never_falls_back_to_plaintext(client, inbox):
    response = client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, inbox.messages) == (503, [])
