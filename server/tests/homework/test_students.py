import pytest

from tests.support.factory import STUDENT_PROFILE


def create_assignable_student(factory, expert, display_name):
    student = factory.create_student(displayName=display_name)
    factory.create_solved_doubt(student, expert)
    return student


def test_student_is_listed_once_with_the_last_solved_subject(factory, student):
    expert = factory.create_expert(subjects=["physics", "maths"])
    factory.create_solved_doubt(student, expert)
    factory.create_solved_doubt(student, expert, subjectId="maths")

    [item] = expert.list_items("/students")

    assert (item["solvedDoubtCount"], item["lastSubjectId"]) == (2, "maths")


def test_students_are_sorted_by_name_without_letter_case(factory, expert):
    ids = [create_assignable_student(factory, expert, name).id for name in ("Zoya", "aarav")]

    assert expert.list_ids("/students") == ids[::-1]


def test_pages_continue_through_students_of_the_same_name(factory, expert):
    ids = [create_assignable_student(factory, expert, "Aarav").id for _ in range(21)]

    cursor = expert.get_json("/students")["nextCursor"]

    assert expert.list_ids("/students", cursor=cursor) == ids[20:]


@pytest.mark.parametrize(
    ("display_name", "search_query"),
    [
        ("Aarav Shah", " SHAH\u00a0aar "),
        ("Élodie D’Souza", "e\u0301lodie d'souza"),
        ("लक्\u200dष्मी", "लक्ष्मी"),
        ("\u095bोया", "\u091c\u093cोया"),
    ],
)
def test_search_finds_only_the_matching_student(factory, expert, display_name, search_query):
    create_assignable_student(factory, expert, "Kabir")
    student = create_assignable_student(factory, expert, display_name)

    assert expert.list_ids("/students", searchQuery=search_query) == [student.id]


def test_search_finds_a_student_by_a_changed_name(factory, expert):
    create_assignable_student(factory, expert, "Kabir")
    student = create_assignable_student(factory, expert, "Aarav")

    student.put("/me/profile", STUDENT_PROFILE | {"displayName": "Vihaan"})

    assert expert.list_ids("/students", searchQuery="vihaan") == [student.id]


def test_students_list_omits_a_deleted_student(factory, expert):
    create_assignable_student(factory, expert, "Aarav").delete("/me")

    assert expert.list_ids("/students") == []


def test_students_list_omits_a_suspended_student(factory, expert):
    factory.set_status(create_assignable_student(factory, expert, "Aarav"), "suspended")

    assert expert.list_ids("/students") == []
