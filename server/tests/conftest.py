import shutil
from contextlib import ExitStack

import pytest
from alembic import command
from fastapi.testclient import TestClient

from samjho.core.settings import Settings
from samjho.main import create_app
from tests.support.factory import Factory
from tests.support.fakes import FakeClock, FakeMailer
from tests.support.migrations import build_alembic_config
from tests.support.sockets import Socket


@pytest.fixture(scope="session")
def template_database_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "samjho.db"
    command.upgrade(build_alembic_config(path), "head")
    return path


@pytest.fixture
def database_path(template_database_path, tmp_path):
    return shutil.copy(template_database_path, tmp_path / "samjho.db")


@pytest.fixture
def settings(database_path, tmp_path):
    return Settings(
        database_url=f"sqlite:///{database_path}",
        media_directory=tmp_path / "media",
        token_secret="test-secret-with-at-least-32-characters",
        smtp_host="127.0.0.1",
        admin_email="admin@example.com",
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def client(settings, mailer, clock):
    with TestClient(create_app(settings, mailer, clock=clock)) as client:
        yield client


@pytest.fixture
def factory(client, mailer, clock, database_path):
    return Factory(client, mailer, clock, database_path)


@pytest.fixture
def student(factory):
    return factory.create_student()


@pytest.fixture
def expert(factory):
    return factory.create_expert()


@pytest.fixture
def open_socket(client):
    """A function that opens an authenticated socket for an account."""
    with ExitStack() as stack:

        def open_socket(account):
            socket = Socket(stack.enter_context(client.websocket_connect("/ws")))
            socket.authenticate(account.token)
            return socket

        yield open_socket


@pytest.fixture
def restart_server(settings, mailer, clock):
    """A function that starts and stops a new application on the same data."""

    def restart_server():
        with TestClient(create_app(settings, mailer, clock=clock)):
            pass

    return restart_server
