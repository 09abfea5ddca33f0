from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from tests.support.factory import read_refusal


def claim_simultaneously(claims):
    barrier = Barrier(len(claims))

    def send_claim(claim):
        expert, doubt = claim
        barrier.wait()
        return read_refusal(expert.post(f"/doubts/{doubt['id']}/claim"))

    with ThreadPoolExecutor(len(claims)) as executor:
        return Counter(executor.map(send_claim, claims))


def test_claim_assigns_the_doubt(factory, student, expert):
    doubt = factory.create_assigned_doubt(student, expert)

    assert (doubt["status"], doubt["expertName"]) == ("assigned", "Meera Iyer")


def test_one_of_20_simultaneous_claims_wins(factory, student):
    doubt = factory.create_doubt(student)

    outcomes = claim_simultaneously([(factory.create_expert(), doubt) for _ in range(20)])

    assert outcomes == {(200, None): 1, (409, "already_claimed"): 19}


def test_expert_claiming_20_doubts_at_once_gets_5(factory, student, expert):
    outcomes = claim_simultaneously([(expert, factory.create_doubt(student)) for _ in range(20)])

    assert outcomes == {(200, None): 5, (409, "claim_limit_reached"): 15}


def test_repeated_claim_by_the_winner_succeeds_with_one_notification(factory, student, expert):
    doubt = factory.create_assigned_doubt(student, expert)

    response = expert.post(f"/doubts/{doubt['id']}/claim")

    assert response.status_code == 200
    assert student.list_notification_types() == ["doubt_assigned"]


def test_claim_outside_the_experts_subjects_is_not_found(factory, student, expert):
    doubt = factory.create_doubt(student, subjectId="chemistry")

    assert expert.post(f"/doubts/{doubt['id']}/claim").status_code == 404


def test_console_approval_allows_claims_at_once(factory, student):
    expert = factory.create_pending_expert()

    factory.set_status(expert, "approved")

    assert factory.create_assigned_doubt(student, expert)["expertId"] == expert.id


def test_repeated_claim_is_refused_once_the_doubt_is_cancelled(factory, student, expert):
    doubt = factory.create_assigned_doubt(student, expert)
    student.delete("/me")

    assert read_refusal(expert.post(f"/doubts/{doubt['id']}/claim")) == (409, "doubt_cancelled")


def test_student_sees_the_release_reason_masked(factory, student, expert):
    doubt = factory.create_assigned_doubt(student, expert)

    expert.post(f"/doubts/{doubt['id']}/release", {"reason": "Call 9845012763"})

    assert student.get_json(f"/doubts/{doubt['id']}")["timeline"][-1]["reason"] == "Call ••••••••••"
