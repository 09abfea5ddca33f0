from datetime import datetime, timedelta

import pytest


@pytest.fixture
def doubt(factory, student, expert):
    return factory.create_solved_doubt(student, expert)


def reopen_doubt(student, doubt, **body):
    return student.post(f"/doubts/{doubt['id']}/reopen", body)


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(0, 200), (1, 409)])
def test_reopen_is_allowed_for_48_hours(student, doubt, clock, offset_seconds, expected_status):
    clock.advance(hours=48, seconds=offset_seconds)

    assert reopen_doubt(student, doubt).status_code == expected_status


def test_reopen_window_runs_from_the_latest_solve(factory, student, expert, doubt, clock):
    reopen_doubt(student, doubt)
    clock.advance(hours=20)
    factory.publish_solution(expert, doubt)
    clock.advance(hours=47)

    assert reopen_doubt(student, doubt).status_code == 200


def test_third_reopen_is_refused(factory, student, expert, doubt):
    for _ in range(2):
        reopen_doubt(student, doubt)
        factory.publish_solution(expert, doubt)

    assert reopen_doubt(student, doubt).status_code == 409


def test_reopen_ignores_the_experts_claim_limit(factory, student, expert, doubt):
    for _ in range(5):
        factory.create_assigned_doubt(student, expert)

    assert reopen_doubt(student, doubt).json()["expertId"] == expert.id


def test_reopen_notifies_the_expert(student, expert, doubt):
    reopen_doubt(student, doubt)

    assert expert.list_notification_types() == ["doubt_reopened"]


def test_reason_appears_masked_in_the_timeline(student, doubt):
    event = reopen_doubt(student, doubt, reason="Call 9845012763").json()["timeline"][-1]

    assert (event["type"], event["reason"]) == ("reopened", "Call ••••••••••")


def test_reopen_returns_to_the_queue_if_the_expert_is_suspended(factory, student, expert, doubt):
    factory.set_status(expert, "suspended")

    assert reopen_doubt(student, doubt).json()["status"] == "submitted"


def test_reopen_returns_to_the_queue_if_the_expert_is_deleted(student, expert, doubt):
    expert.delete("/me")

    assert reopen_doubt(student, doubt).json()["status"] == "submitted"


def test_reopen_returns_to_the_queue_if_the_expert_is_blocked(student, expert, doubt):
    student.put(f"/blocked-users/{expert.id}")

    assert reopen_doubt(student, doubt).json()["status"] == "submitted"


def test_claim_deadline_runs_from_the_reopen(student, doubt, clock):
    clock.advance(hours=30)

    claim_expires_at = reopen_doubt(student, doubt).json()["claimExpiresAt"]

    assert datetime.fromisoformat(claim_expires_at) == clock.now + timedelta(hours=24)
