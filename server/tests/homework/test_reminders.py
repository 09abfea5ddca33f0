import pytest


def count_reminders(student):
    return student.list_notification_types().count("homework_due")


@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 0), (0, 1)])
def test_reminder_is_sent_24_hours_before(
    factory, student, homework, clock, offset_seconds, expected_count
):
    clock.advance(days=2, seconds=offset_seconds)

    factory.run_jobs()

    assert count_reminders(student) == expected_count


def test_reminder_is_sent_once_across_restarts(student, homework, clock, restart_server):
    clock.advance(days=2, hours=5)

    restart_server()
    restart_server()

    assert count_reminders(student) == 1


def test_submitted_homework_gets_no_reminder(factory, student, homework, clock):
    factory.create_submission(student, homework)
    clock.advance(days=2)

    factory.run_jobs()

    assert count_reminders(student) == 0


def test_homework_set_under_24_hours_ahead_gets_no_reminder(factory, student, expert):
    factory.create_homework(student, expert, dueAt=factory.format_future_time(hours=23))

    factory.run_jobs()

    assert count_reminders(student) == 0
