import pytest

from tests.support.files import build_image, list_stored_files


@pytest.mark.parametrize(("offset_seconds", "expected_file_count"), [(-1, 2), (0, 0)])
def test_unattached_upload_is_removed_after_7_days(
    factory, student, clock, settings, offset_seconds, expected_file_count
):
    student.create_image()
    clock.advance(days=7, seconds=offset_seconds)

    factory.run_jobs()

    assert len(list_stored_files(settings)) == expected_file_count


def test_attached_upload_is_kept(factory, student, clock):
    image_id = student.create_image()
    factory.create_doubt(student, imageIds=[image_id])
    clock.advance(days=29)

    factory.run_jobs()

    assert student.get(f"/media/{image_id}").status_code == 200


def test_removed_upload_can_be_repeated_with_its_client_id(factory, student, clock):
    student.upload_file(build_image(), clientId="photo")
    clock.advance(days=7)
    factory.run_jobs()

    media_id = student.upload_file(build_image(), clientId="photo").json()["id"]

    assert student.get(f"/media/{media_id}").status_code == 200


def test_deleted_users_photo_and_its_marked_copy_are_removed_by_day_30(
    factory, student, expert, clock, settings
):
    image_id = student.create_image()
    doubt = factory.create_assigned_doubt(student, expert, imageIds=[image_id])
    drawing_id = expert.create_drawing(sourceMediaId=image_id)
    block = {"type": "drawing", "mediaId": drawing_id, "strokesJson": "{}"}
    factory.publish_solution(expert, doubt, blocks=[block])
    student.delete("/me")
    clock.advance(days=29)

    factory.run_jobs()

    assert list_stored_files(settings) == []


def test_removed_image_is_reported_as_unavailable(factory, student, expert, clock):
    doubt = factory.create_solved_doubt(student, expert, imageIds=[student.create_image()])
    student.delete("/me")
    clock.advance(days=29)

    factory.run_jobs()

    [image] = expert.get_json(f"/doubts/{doubt['id']}")["images"]
    assert image["isAvailable"] is False


def test_removed_voice_note_is_reported(factory, student, expert, clock):
    doubt = factory.create_solved_doubt(student, expert, voiceId=student.create_voice_note())
    student.delete("/me")
    clock.advance(days=29)

    factory.run_jobs()

    assert expert.get_json(f"/doubts/{doubt['id']}")["isVoiceRemoved"] is True


def test_deleted_users_photo_is_kept_for_28_days(factory, student, clock, settings):
    factory.create_doubt(student, imageIds=[student.create_image()])
    student.delete("/me")
    clock.advance(days=28, seconds=-1)

    factory.run_jobs()

    assert len(list_stored_files(settings)) == 2
