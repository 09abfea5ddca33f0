from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from threading import Barrier, BrokenBarrierError

import pytest

from samjho.services.media.images import process_image
from tests.support.factory import read_refusal
from tests.support.files import build_image


def test_repeated_upload_returns_the_first_record(student):
    first = student.upload_file(build_image(), clientId="once").json()

    assert student.upload_file(build_image(), clientId="once").json() == first


def test_user_gets_300_uploads_an_hour(student):
    for _ in range(300):
        student.create_image()

    assert student.upload_file(build_image()).status_code == 429


def test_unattached_upload_is_private(student, expert):
    assert expert.get(f"/media/{student.create_image()}").status_code == 404


def test_eligible_expert_reads_an_image_before_claiming(factory, student, expert):
    image_id = student.create_image()
    factory.create_doubt(student, imageIds=[image_id])

    assert expert.get(f"/media/{image_id}").status_code == 200


def test_eligible_expert_loses_the_image_when_another_claims(factory, student, expert):
    image_id = student.create_image()
    factory.create_assigned_doubt(student, factory.create_expert(), imageIds=[image_id])

    assert expert.get(f"/media/{image_id}").status_code == 404


def test_visible_doubt_does_not_expose_the_students_other_images(factory, student, expert):
    factory.create_doubt(student, imageIds=[student.create_image()])
    other_image_id = student.create_image()
    factory.create_doubt(student, subjectId="maths", imageIds=[other_image_id])

    assert expert.get(f"/media/{other_image_id}").status_code == 404


def test_download_supports_range_requests(student):
    response = student.get(f"/media/{student.create_image()}", headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, b"\xff\xd8")


def test_drawing_on_an_invisible_photo_is_refused(student, expert):
    response = expert.upload_file(build_image(), "drawing", sourceMediaId=student.create_image())

    assert response.status_code == 404


def test_drawing_on_an_unattached_photo_is_refused(expert):
    response = expert.upload_file(build_image(), "drawing", sourceMediaId=expert.create_image())

    assert read_refusal(response) == (422, "invalid_source")


def test_range_request_needs_a_token(client, student):
    response = client.get(f"/media/{student.create_image()}", headers={"Range": "bytes=0-1"})

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("upload_count", "timeout_seconds", "expected"), [(2, 60, True), (3, 1, False)]
)
def test_at_most_two_images_are_decoded_concurrently(
    student, monkeypatch, upload_count, timeout_seconds, expected
):
    barrier = Barrier(upload_count, timeout=timeout_seconds)

    def wait_and_process_image(file):
        with suppress(BrokenBarrierError):
            barrier.wait()
        return process_image(file)

    monkeypatch.setattr("samjho.api.media.process_image", wait_and_process_image)

    with ThreadPoolExecutor(upload_count) as executor:
        list(executor.map(student.upload_file, [build_image()] * upload_count))

    were_all_concurrent = not barrier.broken
    assert were_all_concurrent is expected
