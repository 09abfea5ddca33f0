from tests.support.factory import EXPERT_PROFILE


def test_queue_lists_oldest_first(factory, student, expert, clock):
    older = factory.create_doubt(student)
    clock.advance(minutes=1)
    newer = factory.create_doubt(student)

    assert expert.list_ids("/queue") == [older["id"], newer["id"]]


def test_queue_omits_other_subjects(factory, student, expert):
    factory.create_doubt(student, subjectId="chemistry")

    assert expert.list_ids("/queue") == []


def test_queue_omits_other_boards(factory, expert):
    factory.create_doubt(factory.create_student(board="ICSE"))

    assert expert.list_ids("/queue") == []


def test_queue_omits_unapproved_subjects(factory, student, expert):
    factory.create_doubt(student, subjectId="maths")

    expert.put("/me/profile", EXPERT_PROFILE | {"subjects": ["physics", "maths"]})

    assert expert.list_ids("/queue") == []


def test_queue_omits_claimed_doubts(factory, student, expert):
    factory.create_assigned_doubt(student, expert)

    assert expert.list_ids("/queue") == []


def test_queue_filters_by_subject(factory, student):
    expert = factory.create_expert(subjects=["physics", "maths"])
    factory.create_doubt(student)
    maths_doubt = factory.create_doubt(student, subjectId="maths")

    assert expert.list_ids("/queue", subjectId="maths") == [maths_doubt["id"]]


def test_next_page_skips_no_doubt_after_a_claim_on_the_first_page(factory, expert):
    students = [factory.create_student(), factory.create_student()]
    doubt_ids = [factory.create_doubt(students[index % 2])["id"] for index in range(22)]
    cursor = expert.get_json("/queue")["nextCursor"]

    expert.post(f"/doubts/{doubt_ids[0]}/claim")

    assert expert.list_ids("/queue", cursor=cursor) == doubt_ids[20:]


def test_malformed_cursor_is_refused(expert):
    assert expert.get("/queue", params={"cursor": "नहीं"}).status_code == 422


def test_position_counts_open_doubts_of_the_same_subject_and_board(factory, student, expert):
    factory.create_doubt(factory.create_student())
    factory.create_doubt(factory.create_student(board="ICSE"))
    factory.create_doubt(student, subjectId="maths")
    factory.create_assigned_doubt(student, expert)

    assert factory.create_doubt(student)["queuePosition"] == 2


def test_doubt_that_no_approved_expert_covers_has_no_position(factory, student, expert):
    factory.create_doubt(student)
    factory.create_pending_expert(subjects=["maths"])

    assert factory.create_doubt(student, subjectId="maths")["queuePosition"] is None


def test_counts_include_the_queue_length(factory, student, expert):
    factory.create_doubt(student)
    factory.create_doubt(student, subjectId="maths")

    assert expert.get_json("/me/counts")["queuedDoubts"] == 1
