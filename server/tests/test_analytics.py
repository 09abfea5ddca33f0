from datetime import datetime, timedelta

import pytest

CURRENT_MONDAY = datetime.fromisoformat("2027-01-11T00:00:00+05:30")
WEEK_STARTS = [CURRENT_MONDAY - timedelta(weeks=count) for count in range(7, -1, -1)]


def get_analytics(expert):
    return expert.get_json("/analytics", weekStarts=[start.isoformat() for start in WEEK_STARTS])


def rate_doubt(student, doubt, rating):
    student.post(f"/doubts/{doubt['id']}/rating", {"rating": rating})


def test_figures_without_data_are_null(expert):
    analytics = get_analytics(expert)

    assert (analytics["medianSolveSeconds"], analytics["averageRating"]) == (None, None)


@pytest.mark.parametrize(("solve_hours", "expected_hours"), [([2, 4, 9], 4), ([2, 4, 6, 9], 5)])
def test_median_runs_from_claim_to_solve(
    factory, student, expert, clock, solve_hours, expected_hours
):
    for hours in solve_hours:
        doubt = factory.create_doubt(student)
        clock.advance(minutes=30)
        expert.post(f"/doubts/{doubt['id']}/claim")
        clock.advance(hours=hours)
        factory.publish_solution(expert, doubt)

    assert get_analytics(expert)["medianSolveSeconds"] == expected_hours * 3600


@pytest.mark.parametrize(
    ("india_time", "expected_counts"),
    [
        ("2027-01-10T23:59:00+05:30", [0, 0, 0, 0, 0, 0, 1, 0]),
        ("2027-01-11T00:00:00+05:30", [0, 0, 0, 0, 0, 0, 0, 1]),
        ("2026-11-23T00:00:00+05:30", [1, 0, 0, 0, 0, 0, 0, 0]),
        ("2026-11-22T23:59:00+05:30", [0, 0, 0, 0, 0, 0, 0, 0]),
    ],
)
def test_weeks_start_on_monday_in_the_devices_zone(
    factory, student, expert, clock, india_time, expected_counts
):
    clock.now = datetime.fromisoformat(india_time)

    factory.create_solved_doubt(student, expert)

    assert get_analytics(expert)["weeklySolvedCounts"] == expected_counts


def test_average_rating_skips_unrated_doubts(factory, student, expert):
    factory.create_solved_doubt(student, expert)
    rate_doubt(student, factory.create_solved_doubt(student, expert), 5)
    rate_doubt(student, factory.create_solved_doubt(student, expert), 4)

    assert get_analytics(expert)["averageRating"] == 4.5


def test_rating_stays_with_the_expert_who_was_rated(factory, student, expert):
    next_expert = factory.create_expert()
    doubt = factory.create_solved_doubt(student, expert)
    rate_doubt(student, doubt, 1)
    student.post(f"/doubts/{doubt['id']}/reopen")
    expert.post(f"/doubts/{doubt['id']}/release")
    next_expert.post(f"/doubts/{doubt['id']}/claim")

    factory.publish_solution(next_expert, doubt)

    assert [get_analytics(account)["averageRating"] for account in (expert, next_expert)] == [
        1,
        None,
    ]


def test_subjects_are_ordered_by_solved_count(factory, student):
    expert = factory.create_expert(subjects=["physics", "maths"])
    for subject_id in ("physics", "maths", "maths"):
        factory.create_solved_doubt(student, expert, subjectId=subject_id)

    counts = get_analytics(expert)["subjectCounts"]

    assert [(item["subjectName"], item["solvedCount"]) for item in counts] == [
        ("Maths", 2),
        ("Physics", 1),
    ]


def test_review_with_grade_0_is_counted(factory, student, expert):
    submission = factory.create_submission(student, factory.create_homework(student, expert))

    expert.post(f"/submissions/{submission['id']}/review", {"grade": 0})

    assert get_analytics(expert)["reviewedHomeworkCount"] == 1


@pytest.mark.parametrize(
    "week_starts", [WEEK_STARTS[1:], WEEK_STARTS[::-1]], ids=["seven", "reversed"]
)
def test_invalid_week_starts_are_refused(expert, week_starts):
    params = {"weekStarts": [start.isoformat() for start in week_starts]}

    assert expert.get("/analytics", params=params).status_code == 422


def create_rated_and_reviewed_work(factory, student, expert):
    rate_doubt(student, factory.create_solved_doubt(student, expert), 5)
    submission = factory.create_submission(student, factory.create_homework(student, expert))
    expert.post(f"/submissions/{submission['id']}/review", {"grade": 8})


def get_totals(expert):
    analytics = get_analytics(expert)
    return [analytics[name] for name in ("solvedCount", "ratingCount", "reviewedHomeworkCount")]


@pytest.mark.parametrize(("offset_seconds", "expected_totals"), [(-1, [0, 0, 0]), (0, [2, 1, 1])])
def test_work_before_the_first_week_is_not_counted(
    factory, student, expert, clock, offset_seconds, expected_totals
):
    clock.now = WEEK_STARTS[0] + timedelta(seconds=offset_seconds)
    create_rated_and_reviewed_work(factory, student, expert)

    assert get_totals(expert) == expected_totals


def test_other_experts_work_is_not_counted(factory, student, expert):
    create_rated_and_reviewed_work(factory, student, factory.create_expert())

    assert get_totals(expert) == [0, 0, 0]


def test_reopened_doubt_is_not_counted_as_solved(factory, student, expert):
    doubt = factory.create_solved_doubt(student, expert)

    student.post(f"/doubts/{doubt['id']}/reopen")

    assert get_analytics(expert)["solvedCount"] == 0
