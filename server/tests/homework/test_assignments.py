import pytest

from tests.support.factory import read_refusal


def extend_deadline(expert, homework, due_at):
    return expert.put(f"/homework/{homework['id']}/deadline", {"dueAt": due_at})


def test_repeated_client_id_sets_homework_once(factory, student, expert):
    factory.create_homework(student, expert, clientId="once")
    homework = factory.create_homework(student, expert, clientId="once")

    assert student.list_ids("/homework") == [homework["id"]]
    assert student.list_notification_types().count("homework_set") == 1


@pytest.mark.parametrize(("lead_seconds", "expected_status"), [(3599, 422), (3600, 200)])
def test_deadline_is_at_least_1_hour_ahead(factory, student, expert, lead_seconds, expected_status):
    factory.create_solved_doubt(student, expert)
    body = factory.build_homework_body(
        student, dueAt=factory.format_future_time(seconds=lead_seconds)
    )

    assert expert.post("/homework", body).status_code == expected_status


@pytest.mark.parametrize("due_at", ["2027-02-01T18:00:00", "9999-12-31T23:59:59-10:00"])
def test_unusable_deadline_names_the_field(factory, student, expert, due_at):
    response = expert.post("/homework", factory.build_homework_body(student, dueAt=due_at))

    assert list(response.json()["fieldErrors"]) == ["dueAt"]


def test_deadline_in_india_time_is_returned_in_utc(factory, student, expert):
    factory.create_homework(student, expert, dueAt="2027-01-20T23:59:00+05:30")

    assert student.list_items("/homework")[0]["dueAt"] == "2027-01-20T18:29:00Z"


def test_student_without_a_solution_from_the_expert_is_refused(factory, student, expert):
    factory.create_assigned_doubt(student, expert)

    response = expert.post("/homework", factory.build_homework_body(student))

    assert list(response.json()["fieldErrors"]) == ["studentId"]


def test_list_pages_upcoming_soonest_first_then_past_latest_first(factory, student, expert, clock):
    ids = [
        factory.create_homework(student, expert, dueAt=factory.format_future_time(hours=hours))[
            "id"
        ]
        for hours in range(1, 23)
    ]
    clock.advance(hours=3, minutes=30)

    first_page = student.get_json("/homework")
    second_page_ids = student.list_ids("/homework", cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"]] + second_page_ids == ids[3:] + ids[2::-1]


def test_extension_makes_a_late_submission_on_time(factory, student, expert, clock):
    homework = factory.create_homework(student, expert)
    clock.advance(days=4)
    factory.create_submission(student, homework)

    extended = extend_deadline(expert, homework, factory.format_future_time(days=1)).json()

    assert (extended["status"], extended["submissions"][0]["late"]) == ("submitted", False)


def test_deadline_cannot_be_brought_forward(factory, student, expert):
    homework = factory.create_homework(student, expert)

    response = extend_deadline(expert, homework, factory.format_future_time(days=1))

    assert read_refusal(response) == (422, "deadline_not_later")


def test_extended_deadline_is_at_least_1_hour_ahead(factory, expert, homework, clock):
    clock.advance(days=4)

    response = extend_deadline(expert, homework, factory.format_future_time(minutes=59))

    assert read_refusal(response) == (422, "deadline_too_soon")


def test_extension_notifies_the_student(factory, student, expert, homework):
    extend_deadline(expert, homework, factory.format_future_time(days=4))

    assert student.list_notification_types()[0] == "homework_updated"
