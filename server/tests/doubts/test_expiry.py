import pytest


@pytest.fixture
def doubt(factory, student, expert):
    return factory.create_assigned_doubt(student, expert)


def get_status(student, doubt):
    return student.get_json(f"/doubts/{doubt['id']}")["status"]


@pytest.mark.parametrize(("offset_seconds", "expected"), [(-1, "assigned"), (0, "submitted")])
def test_claim_expires_after_24_hours(factory, student, doubt, clock, offset_seconds, expected):
    clock.advance(hours=24, seconds=offset_seconds)

    factory.run_jobs()

    assert get_status(student, doubt) == expected


@pytest.mark.parametrize(("offset_seconds", "expected"), [(-1, "assigned"), (0, "submitted")])
def test_reopen_restarts_the_24_hours(
    factory, student, expert, doubt, clock, offset_seconds, expected
):
    factory.publish_solution(expert, doubt)
    clock.advance(hours=30)
    student.post(f"/doubts/{doubt['id']}/reopen")
    clock.advance(hours=24, seconds=offset_seconds)

    factory.run_jobs()

    assert get_status(student, doubt) == expected


def test_expiry_notifies_the_student(factory, student, doubt, clock):
    clock.advance(hours=24)

    factory.run_jobs()

    assert student.list_notification_types() == ["doubt_released", "doubt_assigned"]


def test_released_doubt_keeps_its_age_in_the_queue(factory, student, expert, doubt, clock):
    clock.advance(hours=24)
    newer = factory.create_doubt(student)

    factory.run_jobs()

    assert expert.list_ids("/queue") == [doubt["id"], newer["id"]]


def test_release_that_fell_due_during_downtime_happens_at_startup(
    student, doubt, clock, restart_server
):
    clock.advance(hours=30)

    restart_server()

    assert get_status(student, doubt) == "submitted"


@pytest.mark.parametrize(("offset_seconds", "expected"), [(-1, []), (0, ["claim_expiring"])])
def test_expert_is_warned_once_2_hours_before(
    factory, expert, doubt, clock, offset_seconds, expected
):
    clock.advance(hours=22, seconds=offset_seconds)

    factory.run_jobs()
    factory.run_jobs()

    assert expert.list_notification_types() == expected


@pytest.fixture
def warned_doubt(factory, doubt, clock):
    clock.advance(hours=22)
    factory.run_jobs()
    return doubt


def test_next_claim_gets_its_own_warning(factory, expert, warned_doubt, clock):
    expert.post(f"/doubts/{warned_doubt['id']}/release")
    expert.post(f"/doubts/{warned_doubt['id']}/claim")
    clock.advance(hours=22)

    factory.run_jobs()

    assert expert.list_notification_types().count("claim_expiring") == 2


def test_reopened_doubt_gets_its_own_warning(factory, student, expert, warned_doubt, clock):
    factory.publish_solution(expert, warned_doubt)
    student.post(f"/doubts/{warned_doubt['id']}/reopen")
    clock.advance(hours=22)

    factory.run_jobs()

    assert expert.list_notification_types().count("claim_expiring") == 2
