"""Compares the server with a model of the status rules, over random sequences of actions."""

from dataclasses import dataclass

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from tests.support.factory import build_solution_body

MAX_ASSIGNED_COUNT = 5
MAX_REOPEN_COUNT = 2
CLAIM_HOURS = 24
REOPEN_HOURS = 48
DOUBT_COUNT = 7

doubt_indexes = st.integers(0, DOUBT_COUNT - 1)
expert_indexes = st.integers(0, 1)


@dataclass
class DoubtModel:
    id: str
    status: str = "submitted"
    expert_id: str | None = None
    reopen_count: int = 0
    hours_in_status: int = 0

    def set_status(self, status, expert_id):
        self.status = status
        self.expert_id = expert_id
        self.hours_in_status = 0

    def is_assigned_to(self, expert):
        return (self.status, self.expert_id) == ("assigned", expert.id)


class DoubtMachine(RuleBasedStateMachine):
    def __init__(self, factory, reached_limits):
        super().__init__()
        self.factory = factory
        self.reached_limits = reached_limits
        self.student = factory.create_student()
        self.experts = [factory.create_expert(), factory.create_expert()]
        self.doubts = [
            DoubtModel(factory.create_doubt(self.student)["id"]) for _ in range(DOUBT_COUNT)
        ]

    def attempt_action(self, account, doubt, action, is_allowed, body=None):
        response = account.post(f"/doubts/{doubt.id}/{action}", body)
        assert response.status_code in ([200] if is_allowed else [404, 409]), response.text
        return is_allowed

    @initialize(claim_count=st.sampled_from([DOUBT_COUNT, MAX_ASSIGNED_COUNT - 1, 0]))
    def claim_first_doubts(self, claim_count):
        for doubt_index in range(claim_count):
            self.claim_doubt(doubt_index, 0)

    @rule(doubt_index=doubt_indexes, expert_index=expert_indexes)
    def claim_doubt(self, doubt_index, expert_index):
        doubt, expert = self.doubts[doubt_index], self.experts[expert_index]
        assigned_count = sum(other.is_assigned_to(expert) for other in self.doubts)
        is_claimable = doubt.status == "submitted"
        if is_claimable and assigned_count >= MAX_ASSIGNED_COUNT:
            self.reached_limits.add("claims")
            is_claimable = False
        self.attempt_action(expert, doubt, "claim", is_claimable or doubt.expert_id == expert.id)
        if is_claimable:
            doubt.set_status("assigned", expert.id)

    @rule(doubt_index=doubt_indexes, expert_index=expert_indexes)
    def release_doubt(self, doubt_index, expert_index):
        doubt, expert = self.doubts[doubt_index], self.experts[expert_index]
        if self.attempt_action(expert, doubt, "release", doubt.is_assigned_to(expert)):
            doubt.set_status("submitted", None)

    @rule(doubt_index=doubt_indexes, expert_index=expert_indexes)
    def publish_solution(self, doubt_index, expert_index):
        doubt, expert = self.doubts[doubt_index], self.experts[expert_index]
        body = build_solution_body()
        if self.attempt_action(expert, doubt, "solution", doubt.is_assigned_to(expert), body):
            doubt.set_status("solved", expert.id)

    @rule(doubt_index=doubt_indexes)
    def cancel_doubt(self, doubt_index):
        doubt = self.doubts[doubt_index]
        if self.attempt_action(self.student, doubt, "cancel", doubt.status == "submitted"):
            doubt.set_status("cancelled", None)

    @rule(doubt_index=doubt_indexes)
    def reopen_doubt(self, doubt_index):
        doubt = self.doubts[doubt_index]
        is_allowed = doubt.status == "solved" and doubt.hours_in_status <= REOPEN_HOURS
        if is_allowed and doubt.reopen_count >= MAX_REOPEN_COUNT:
            self.reached_limits.add("reopens")
            is_allowed = False
        if self.attempt_action(self.student, doubt, "reopen", is_allowed):
            doubt.set_status("assigned", doubt.expert_id)
            doubt.reopen_count += 1

    @rule(doubt_index=doubt_indexes, expert_index=expert_indexes, cycle_count=st.integers(1, 3))
    def solve_and_reopen_doubt(self, doubt_index, expert_index, cycle_count):
        """Single steps would rarely reach the third reopen of one doubt."""
        self.claim_doubt(doubt_index, expert_index)
        for _ in range(cycle_count):
            self.publish_solution(doubt_index, expert_index)
            self.reopen_doubt(doubt_index)

    @rule(hours=st.sampled_from([1, CLAIM_HOURS - 1, CLAIM_HOURS]))
    def advance_time(self, hours):
        self.factory.clock.advance(hours=hours)
        self.factory.run_jobs()
        for doubt in self.doubts:
            doubt.hours_in_status += hours
            if doubt.status == "assigned" and doubt.hours_in_status >= CLAIM_HOURS:
                doubt.set_status("submitted", None)

    @invariant()
    def check_server_matches_model(self):
        actual = {
            item["id"]: (item["status"], item["expertId"], item["reopenCount"])
            for item in self.student.list_items("/doubts")
        }
        assert actual == {
            doubt.id: (doubt.status, doubt.expert_id, doubt.reopen_count) for doubt in self.doubts
        }


def test_server_follows_the_status_rules_and_limits(factory):
    reached_limits = set()

    run_state_machine_as_test(
        seed(0)(lambda: DoubtMachine(factory, reached_limits)),
        settings=settings(
            max_examples=15,
            # Few enough that `advance_time` cannot outlast a token.
            stateful_step_count=29,
            deadline=None,
            database=None,
            suppress_health_check=list(HealthCheck),
        ),
    )

    assert reached_limits == {"claims", "reopens"}
