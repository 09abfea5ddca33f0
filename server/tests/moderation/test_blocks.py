import pytest


@pytest.fixture
def doubt_of_blocked_pair(factory, student, expert):
    doubt = factory.create_assigned_doubt(student, expert)
    student.put(f"/blocked-users/{expert.id}")
    return doubt


def test_block_releases_the_shared_doubt(student, doubt_of_blocked_pair):
    assert student.list_ids("/doubts", status="submitted") == [doubt_of_blocked_pair["id"]]


def test_blocked_pair_is_not_matched_again(expert, doubt_of_blocked_pair):
    assert expert.list_ids("/queue") == []


def test_only_the_blocker_sees_the_block(student, expert, doubt_of_blocked_pair):
    assert (student.list_ids("/blocked-users"), expert.list_ids("/blocked-users")) == (
        [expert.id],
        [],
    )


def test_unblock_restores_matching(student, expert, doubt_of_blocked_pair):
    student.delete(f"/blocked-users/{expert.id}")

    assert expert.list_ids("/queue") == [doubt_of_blocked_pair["id"]]


def test_blocked_user_cannot_lift_the_block(student, expert, doubt_of_blocked_pair):
    expert.delete(f"/blocked-users/{student.id}")

    assert expert.list_ids("/queue") == []


def test_block_keeps_the_experts_other_doubts(factory, student, expert):
    other_doubt = factory.create_assigned_doubt(factory.create_student(), expert)
    factory.create_assigned_doubt(student, expert)

    expert.put(f"/blocked-users/{student.id}")

    assert expert.list_ids("/doubts") == [other_doubt["id"]]


def test_block_closes_open_homework(factory, student, expert):
    homework = factory.create_homework(student, expert)

    student.put(f"/blocked-users/{expert.id}")

    assert student.get_json(f"/homework/{homework['id']}")["allowedActions"] == []


def test_blocked_expert_cannot_set_homework(factory, student, expert):
    factory.create_solved_doubt(student, expert)
    student.put(f"/blocked-users/{expert.id}")

    assert expert.post("/homework", factory.build_homework_body(student)).status_code == 422


def test_block_keeps_the_experts_other_homework(factory, student, expert):
    other_homework = factory.create_homework(factory.create_student(), expert)
    factory.create_homework(student, expert)

    student.put(f"/blocked-users/{expert.id}")

    assert expert.get_json(f"/homework/{other_homework['id']}")["closedAt"] is None


def test_block_does_not_close_reviewed_homework(factory, student, expert):
    homework = factory.create_homework(student, expert)
    submission = factory.create_submission(student, homework)
    expert.post(f"/submissions/{submission['id']}/review", {"grade": 8})

    student.put(f"/blocked-users/{expert.id}")

    assert student.get_json(f"/homework/{homework['id']}")["closedAt"] is None


def test_block_refreshes_the_shared_chat(factory, student, expert, open_socket):
    chat_id = factory.create_solved_doubt(student, expert)["chatId"]
    socket = open_socket(expert)

    student.put(f"/blocked-users/{expert.id}")

    assert [event["id"] for event in socket.drain_events("resource_changed")] == [chat_id]
