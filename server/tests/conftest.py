import shutil
from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient

from benchmarks.server_process import run_server_process
from benchmarks.smtp_inbox import run_smtp_inbox
from dev.migrations import migrate_database
from samjho.core.clock import get_system_time
from samjho.core.settings import Settings
from samjho.main import create_app
from tests.support.factory import Factory
from tests.support.fakes import FakeClock, FakeMailer
from tests.support.sockets import Socket


@pytest.fixture(scope="session")
def template_database_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "samjho.db"
    migrate_database(f"sqlite:///{path}")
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


@pytest.fixture
def inbox(settings):
    with run_smtp_inbox() as inbox:
        settings.smtp_port = inbox.port
        yield inbox


@pytest.fixture
def server(settings, inbox, clock):
    """The production process, on the same data as `client`.

    Request it before any account, whose token must be valid at the system time.
    """
    clock.now = get_system_time()
    settings.smtp_security = "none"
    with run_server_process(settings) as server:
        yield server


@pytest.fixture
def record_ids(factory, student, expert, open_socket):
    """One record of each kind, shared by `student` and `expert`."""
    doubt = factory.create_assigned_doubt(
        student, expert, imageIds=[student.create_image()], voiceId=student.create_voice_note()
    )
    drawing = {"type": "drawing", "mediaId": expert.create_drawing(), "strokesJson": "{}"}
    solution = factory.publish_solution(expert, doubt, blocks=[drawing])["solution"]
    ack = open_socket(student).send_message(doubt["chatId"], mediaId=student.create_image())
    homework = factory.create_homework(student, expert, imageIds=[expert.create_image()])
    submission = factory.create_submission(student, homework, imageIds=[student.create_image()])
    return {
        "media_id": doubt["imageIds"][0],
        "doubt_id": doubt["id"],
        "solution_id": solution["id"],
        "block_id": solution["blocks"][0]["id"],
        "chat_id": doubt["chatId"],
        "message_id": ack["message"]["id"],
        "homework_id": homework["id"],
        "submission_id": submission["id"],
        "notification_id": student.list_ids("/notifications")[0],
        "blocked_id": student.id,
        "user_id": student.id,
    }
