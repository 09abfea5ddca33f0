from tests.support.factory import build_doubt_body, read_refusal


def test_approval_notifies_the_expert_once(factory):
    expert = factory.create_pending_expert()
    factory.set_status(expert, "approved")

    factory.run_jobs()
    factory.run_jobs()

    assert expert.list_notification_types() == ["account_approved"]


def test_suspension_releases_the_experts_doubts(factory, student, expert):
    doubt = factory.create_assigned_doubt(student, expert)
    factory.set_status(expert, "suspended")

    factory.run_jobs()

    assert student.list_ids("/doubts", status="submitted") == [doubt["id"]]


def test_suspension_closes_homework_and_notifies_the_student(factory, student, expert):
    homework = factory.create_homework(student, expert)
    factory.set_status(expert, "suspended")

    factory.run_jobs()

    assert student.get_json(f"/homework/{homework['id']}")["closedAt"] is not None
    assert student.list_notification_types()[0] == "homework_updated"


def test_suspended_student_is_refused_before_any_sweep(factory, student):
    factory.set_status(student, "suspended")

    assert read_refusal(student.post("/doubts", build_doubt_body())) == (403, "account_suspended")


def test_suspended_user_can_read_its_own_status(factory, student):
    factory.set_status(student, "suspended")

    assert student.get_json("/me")["expertStatus"] == "suspended"


def test_suspended_students_doubt_leaves_the_queue(factory, student, expert):
    factory.create_doubt(student)

    factory.set_status(student, "suspended")

    assert expert.list_ids("/queue") == []


def test_queue_position_skips_a_suspended_students_doubt(factory, student, expert):
    factory.create_doubt(student)

    factory.set_status(student, "suspended")

    assert factory.create_doubt(factory.create_student())["queuePosition"] == 1


def test_doubt_returns_to_the_queue_when_the_suspension_is_lifted(factory, student, expert):
    doubt = factory.create_doubt(student)
    factory.set_status(student, "suspended")
    factory.run_jobs()

    factory.set_status(student, None)

    assert expert.list_ids("/queue") == [doubt["id"]]
