import sqlite3
import time
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import closing, contextmanager

import pytest
from fastapi.testclient import TestClient

from samjho.core import database
from samjho.main import create_app
from tests.support.factory import build_doubt_body, read_refusal
from tests.support.processes import TIMEOUT_SECONDS

LOCK_SECONDS = 10
WRITE_COUNT = 20


@contextmanager
def hold_write_lock(database_path):
    with closing(sqlite3.connect(database_path, timeout=TIMEOUT_SECONDS)) as console:
        console.execute("BEGIN IMMEDIATE")
        yield


@pytest.fixture
def short_busy_timeout(monkeypatch):
    monkeypatch.setattr(database, "BUSY_TIMEOUT_MILLISECONDS", 100)


def test_queued_writes_all_get_503_without_a_timeout_each(student, database_path):
    with ThreadPoolExecutor(WRITE_COUNT) as executor, hold_write_lock(database_path):
        writes = [
            executor.submit(student.post, "/doubts", build_doubt_body()) for _ in range(WRITE_COUNT)
        ]
        # One busy timeout after another would take 100 s.
        finished_writes, _ = wait(writes, TIMEOUT_SECONDS)

    refusals = [read_refusal(write.result()) for write in finished_writes]
    assert refusals == [(503, "database_busy")] * WRITE_COUNT


def test_each_write_during_a_long_lock_succeeds_once_or_gets_503(student, database_path):
    writes = []
    with ThreadPoolExecutor(WRITE_COUNT) as executor, hold_write_lock(database_path):
        for _ in range(WRITE_COUNT):
            writes.append(executor.submit(student.post, "/doubts", build_doubt_body()))
            time.sleep(LOCK_SECONDS / WRITE_COUNT)

    responses = [write.result() for write in writes]
    acknowledged_ids = [response.json()["id"] for response in responses if response.is_success]
    assert {response.status_code for response in responses} == {200, 503}
    assert sorted(student.list_ids("/doubts")) == sorted(acknowledged_ids)


def test_reads_succeed_while_a_write_waits(factory, student, database_path):
    doubt = factory.create_doubt(student)

    with ThreadPoolExecutor(1) as executor, hold_write_lock(database_path):
        executor.submit(student.post, "/doubts", build_doubt_body())

        assert student.list_ids("/doubts") == [doubt["id"]]


def test_message_gets_a_retryable_error(
    factory, student, expert, open_socket, database_path, short_busy_timeout
):
    chat_id = factory.create_assigned_doubt(student, expert)["chatId"]

    with hold_write_lock(database_path):
        event = open_socket(student).send_message(chat_id)

    assert (event["code"], event["isRetryable"]) == ("database_busy", True)


def test_server_starts_while_the_lock_is_held(settings, mailer, database_path, short_busy_timeout):
    with hold_write_lock(database_path), TestClient(create_app(settings, mailer)) as client:
        assert client.get("/health").status_code == 200
