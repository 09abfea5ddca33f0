from datetime import datetime

import pytest


@pytest.mark.parametrize(
    ("dubai_time", "expected"),
    [
        ("2027-01-20T22:29:00+04:00", (False, "submitted")),
        ("2027-01-20T22:29:01+04:00", (True, "late")),
    ],
)
def test_exact_deadline_is_on_time_across_zones(
    factory, student, expert, clock, dubai_time, expected
):
    homework = factory.create_homework(student, expert, dueAt="2027-01-20T23:59:00+05:30")
    clock.now = datetime.fromisoformat(dubai_time)

    submission = factory.create_submission(student, homework)

    assert (submission["late"], student.list_items("/homework")[0]["status"]) == expected


@pytest.mark.parametrize(("offset_seconds", "status"), [(0, "pending"), (1, "late")])
def test_unsubmitted_homework_turns_late(student, homework, clock, offset_seconds, status):
    clock.advance(days=3, seconds=offset_seconds)

    assert student.list_ids("/homework", status=status) == [homework["id"]]


@pytest.mark.parametrize("text", [" ", "\u200c"])
def test_empty_submission_names_the_field(student, homework, text):
    response = student.post(
        f"/homework/{homework['id']}/submissions", {"clientId": "1", "text": text}
    )

    assert list(response.json()["fieldErrors"]) == ["text"]


def test_repeated_client_id_submits_once(factory, student, expert, homework):
    factory.create_submission(student, homework, clientId="once")
    factory.create_submission(student, homework, clientId="once")

    assert expert.list_items("/homework")[0]["submissionCount"] == 1
    assert expert.list_notification_types() == ["submission_received"]


def test_submissions_list_newest_first(factory, student, expert, homework):
    first = factory.create_submission(student, homework)
    second = factory.create_submission(
        student, homework, text="", imageIds=[student.create_image()]
    )

    assert expert.get_json(f"/homework/{homework['id']}")["submissions"] == [second, first]


def test_needs_review_lists_only_submitted_homework(factory, student, expert, homework):
    factory.create_homework(student, expert)
    factory.create_submission(student, homework)

    assert expert.list_ids("/homework", needsReview=True) == [homework["id"]]


def test_open_homework_count_moves_to_the_expert(factory, student, expert, homework):
    factory.create_submission(student, homework)

    counts = [account.get_json("/me/counts")["openHomework"] for account in (student, expert)]

    assert counts == [0, 1]


@pytest.mark.parametrize(
    ("submission_count", "expected_actions"),
    [(0, [["submit"], ["extend"]]), (1, [["submit"], ["extend", "review"]])],
)
def test_homework_lists_its_allowed_actions(
    factory, student, expert, homework, submission_count, expected_actions
):
    for _ in range(submission_count):
        factory.create_submission(student, homework)

    items = [account.get_json(f"/homework/{homework['id']}") for account in (student, expert)]

    assert [item["allowedActions"] for item in items] == expected_actions
