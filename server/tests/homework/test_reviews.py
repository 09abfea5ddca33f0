import pytest

from tests.support.factory import read_refusal


@pytest.fixture
def submission(factory, student, homework):
    return factory.create_submission(student, homework, imageIds=[student.create_image()])


def review_submission(expert, submission, **overrides):
    body = {"grade": 8, "feedback": "Neat work."} | overrides
    return expert.post(f"/submissions/{submission['id']}/review", body)


@pytest.mark.parametrize("grade", [0, 10])
def test_student_sees_the_grade(student, expert, submission, grade):
    review_submission(expert, submission, grade=grade)

    [homework] = student.list_items("/homework")
    assert (homework["status"], homework["grade"]) == ("reviewed", grade)


@pytest.mark.parametrize("grade", [-1, 11, 7.5])
def test_grade_outside_the_scale_names_the_field(expert, submission, grade):
    assert list(review_submission(expert, submission, grade=grade).json()["fieldErrors"]) == [
        "grade"
    ]


def test_repeated_review_succeeds_with_one_notification(student, expert, submission):
    review_submission(expert, submission)

    assert review_submission(expert, submission).status_code == 200
    assert student.list_notification_types().count("submission_reviewed") == 1


def test_grade_cannot_be_changed(expert, submission):
    review_submission(expert, submission)

    assert read_refusal(review_submission(expert, submission, grade=2)) == (409, "already_reviewed")


def test_older_submission_cannot_be_reviewed(factory, student, expert, homework, submission):
    factory.create_submission(student, homework)

    assert read_refusal(review_submission(expert, submission)) == (409, "newer_submission")


def test_reviewed_homework_takes_no_submission(student, expert, homework, submission):
    review_submission(expert, submission)

    response = student.post(
        f"/homework/{homework['id']}/submissions", {"clientId": "1", "text": "x"}
    )

    assert read_refusal(response) == (409, "already_reviewed")


def test_student_gets_the_marked_page_and_keeps_the_original(student, expert, homework, submission):
    [image_id] = submission["imageIds"]
    drawing_id = expert.create_drawing(sourceMediaId=image_id)

    review_submission(expert, submission, markedImageIds=[drawing_id])

    [stored] = student.get_json(f"/homework/{homework['id']}")["submissions"]
    assert (stored["imageIds"], stored["markedImages"][0]["id"]) == ([image_id], drawing_id)
    assert student.get(f"/media/{drawing_id}").status_code == 200


def test_marked_page_must_come_from_the_submission(expert, submission):
    response = review_submission(expert, submission, markedImageIds=[expert.create_drawing()])

    assert read_refusal(response) == (422, "unknown_source")
