def test_doubts_are_grouped_by_status_then_newest_first(factory, student, expert):
    assigned = factory.create_assigned_doubt(student, expert)
    older_submitted = factory.create_doubt(student)
    solved = factory.create_solved_doubt(student, expert)
    newer_submitted = factory.create_doubt(student)

    expected = [assigned, newer_submitted, older_submitted, solved]
    assert student.list_ids("/doubts") == [doubt["id"] for doubt in expected]


def test_cancelled_doubt_has_its_own_filter(factory, student):
    factory.create_doubt(student)
    doubt = factory.create_doubt(student)

    student.post(f"/doubts/{doubt['id']}/cancel")

    assert student.list_ids("/doubts", status="cancelled") == [doubt["id"]]


def test_pages_continue_across_status_groups(factory, student, expert):
    solved = factory.create_solved_doubt(student, expert)
    for _ in range(20):
        factory.create_doubt(student)

    cursor = student.get_json("/doubts")["nextCursor"]

    assert student.list_ids("/doubts", cursor=cursor) == [solved["id"]]


def test_expert_lists_only_claimed_doubts(factory, student, expert):
    factory.create_doubt(student)
    assigned = factory.create_assigned_doubt(student, expert)

    assert expert.list_ids("/doubts") == [assigned["id"]]


def test_doubts_filter_by_status(factory, student, expert):
    factory.create_doubt(student)
    solved = factory.create_solved_doubt(student, expert)

    assert student.list_ids("/doubts", status="solved") == [solved["id"]]


def test_doubts_filter_by_subject(factory, student):
    factory.create_doubt(student)
    doubt = factory.create_doubt(student, subjectId="maths")

    assert student.list_ids("/doubts", subjectId="maths") == [doubt["id"]]


def test_doubts_filter_by_client_id(factory, student):
    factory.create_doubt(student)
    doubt = factory.create_doubt(student, clientId="queued-offline")

    assert student.list_ids("/doubts", clientId="queued-offline") == [doubt["id"]]


def test_counts_cover_each_status(factory, student, expert):
    factory.create_doubt(student)
    factory.create_doubt(student)
    factory.create_solved_doubt(student, expert)

    counts = student.get_json("/me/counts")["doubts"]

    assert counts == {"submitted": 2, "assigned": 0, "solved": 1, "cancelled": 0}
