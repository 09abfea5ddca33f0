import pytest


@pytest.fixture
def solved_doubt(factory, student, expert):
    return factory.create_solved_doubt(student, expert)


@pytest.fixture
def run_jobs_after(factory, clock):
    def run_jobs_after(**duration):
        clock.advance(**duration)
        factory.run_jobs()

    return run_jobs_after


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(599, 0), (600, 1)])
def test_notification_unread_for_10_minutes_is_emailed_once(
    student, solved_doubt, run_jobs_after, mailer, age_seconds, expected_count
):
    run_jobs_after(seconds=age_seconds)
    run_jobs_after(seconds=0)

    assert len(mailer.list_emails(student.email)) == expected_count


def test_notifications_share_one_email_without_user_content(
    factory, student, expert, run_jobs_after, mailer
):
    factory.create_homework(student, expert)

    run_jobs_after(minutes=10)

    [email] = mailer.list_emails(student.email)
    assert email.body.split("\n\n")[0] == "An expert solved your doubt.\nYou have new homework."


def test_read_notification_is_not_emailed(student, solved_doubt, run_jobs_after, mailer):
    student.post("/notifications/read-all")

    run_jobs_after(minutes=10)

    assert mailer.list_emails(student.email) == []


@pytest.mark.parametrize("toggle", ["emailNotificationsEnabled", "doubtNotificationsEnabled"])
def test_toggle_stops_the_email(
    student, solved_doubt, run_jobs_after, mailer, disable_toggle, toggle
):
    disable_toggle(student, toggle)

    run_jobs_after(minutes=10)

    assert mailer.list_emails(student.email) == []


def test_email_is_retried_after_an_smtp_outage(student, solved_doubt, run_jobs_after, mailer):
    mailer.is_available = False
    run_jobs_after(minutes=10)
    mailer.is_available = True

    run_jobs_after(minutes=1)

    assert len(mailer.list_emails(student.email)) == 1


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(1799, 0), (1800, 1)])
def test_expert_is_emailed_about_a_doubt_waiting_30_minutes(
    factory, student, expert, run_jobs_after, mailer, age_seconds, expected_count
):
    factory.create_doubt(student)

    run_jobs_after(seconds=age_seconds)

    assert len(mailer.list_emails(expert.email)) == expected_count


def test_expert_is_not_emailed_about_other_subjects(
    factory, student, expert, run_jobs_after, mailer
):
    factory.create_expert(subjects=["maths"])
    factory.create_doubt(student, subjectId="maths")

    run_jobs_after(minutes=30)

    assert mailer.list_emails(expert.email) == []


@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 1), (0, 2)])
def test_expert_gets_one_queue_email_in_6_hours(
    factory, student, expert, run_jobs_after, mailer, offset_seconds, expected_count
):
    factory.create_doubt(student)
    run_jobs_after(minutes=30)

    run_jobs_after(hours=6, seconds=offset_seconds)

    assert len(mailer.list_emails(expert.email)) == expected_count


def test_expert_application_emails_the_admin_once(factory, mailer, settings):
    factory.create_pending_expert()

    factory.run_jobs()
    factory.run_jobs()

    subjects = [email.subject for email in mailer.list_emails(settings.admin_email)]
    assert subjects == ["New expert application on Samjho"]


def test_suspended_user_gets_no_email(factory, student, solved_doubt, run_jobs_after, mailer):
    factory.set_status(student, "suspended")

    run_jobs_after(minutes=10)

    assert mailer.list_emails(student.email) == []


def test_pending_expert_gets_no_queue_email(factory, student, run_jobs_after, mailer):
    expert = factory.create_pending_expert()
    factory.create_doubt(student)

    run_jobs_after(minutes=30)

    assert mailer.list_emails(expert.email) == []


@pytest.mark.parametrize("toggle", ["emailNotificationsEnabled", "doubtNotificationsEnabled"])
def test_toggle_stops_the_queue_email(
    factory, student, expert, run_jobs_after, mailer, disable_toggle, toggle
):
    factory.create_doubt(student)
    disable_toggle(expert, toggle)

    run_jobs_after(minutes=30)

    assert mailer.list_emails(expert.email) == []
