import errno
import os

import pytest
from sqlalchemy import text
from starlette.formparsers import MultiPartParser

from tests.support.factory import build_doubt_body, read_refusal
from tests.support.files import build_image, list_stored_files


def raise_disk_full(*_args, **_kwargs):
    raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


@pytest.fixture(params=["tempfile.TemporaryFile", "os.fsync"], ids=["spooling", "storing"])
def failed_upload(request, student, monkeypatch):
    content = build_image() + bytes(MultiPartParser.spool_max_size)
    with monkeypatch.context() as patch:
        patch.setattr(request.param, raise_disk_full)
        return student.upload_file(content, clientId="photo")


def test_upload_gets_503(failed_upload):
    assert read_refusal(failed_upload) == (503, "storage_unavailable")


def test_failed_upload_leaves_no_file_or_row(failed_upload, factory, settings):
    assert (list_stored_files(settings), factory.execute_sql("SELECT id FROM media")) == ([], [])


def test_failed_upload_can_be_repeated(failed_upload, student):
    media_id = student.upload_file(build_image(), clientId="photo").json()["id"]

    assert student.get(f"/media/{media_id}").status_code == 200


def test_write_to_a_full_database_gets_503(client, student):
    def limit_to_current_size(session):
        session.execute(text("PRAGMA max_page_count = 1"))

    database = client.app.state.context.database
    client.portal.call(database.run_write_transaction, limit_to_current_size)

    response = student.post("/doubts", build_doubt_body(text="📐" * 2000))

    assert (response.status_code, student.list_ids("/doubts")) == (503, [])
