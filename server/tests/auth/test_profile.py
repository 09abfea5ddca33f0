import pytest

from tests.support.factory import EXPERT_PROFILE, STUDENT_PROFILE, read_refusal


@pytest.fixture
def account(factory):
    return factory.sign_in()


@pytest.mark.parametrize(
    ("name", "expected"),
    [("प्रिया", "प्रिया"), ("  Aarav \n Shah ", "Aarav Shah"), ("A\0B", "A B"), ("a" * 50, "a" * 50)],
)
def test_display_name_is_saved_with_normalized_spaces(account, name, expected):
    response = account.put("/me/profile", STUDENT_PROFILE | {"displayName": name})

    assert response.json()["displayName"] == expected


@pytest.mark.parametrize(
    ("profile", "field", "value"),
    [
        (STUDENT_PROFILE, "displayName", "   "),
        (STUDENT_PROFILE, "displayName", "\u200b"),
        (STUDENT_PROFILE, "displayName", "a" * 51),
        (STUDENT_PROFILE, "displayName", "Aarav 9845012763"),
        (STUDENT_PROFILE, "displayName", "aarav@example.com"),
        (STUDENT_PROFILE, "classLevel", 13),
        (STUDENT_PROFILE, "board", "GCSE"),
        (EXPERT_PROFILE, "subjects", []),
        (EXPERT_PROFILE, "subjects", ["physics"] * 9),
        (EXPERT_PROFILE, "subjects", ["astrology"]),
        (EXPERT_PROFILE, "boardsServed", []),
    ],
)
def test_invalid_profile_names_the_field(account, profile, field, value):
    response = account.put("/me/profile", profile | {field: value})

    assert list(response.json()["fieldErrors"]) == [field]


def test_admin_role_is_refused(account):
    assert account.put("/me/profile", STUDENT_PROFILE | {"role": "admin"}).status_code == 422


def test_role_is_chosen_once(student):
    assert read_refusal(student.put("/me/profile", EXPERT_PROFILE)) == (409, "role_already_chosen")


def test_new_expert_is_pending_despite_a_status_in_the_request(account):
    response = account.put("/me/profile", EXPERT_PROFILE | {"expertStatus": "approved"})

    assert response.json()["expertStatus"] == "pending"


def test_subject_added_after_approval_is_unapproved(expert):
    response = expert.put("/me/profile", EXPERT_PROFILE | {"subjects": ["physics", "maths"]})

    assert response.json()["unapprovedSubjects"] == ["maths"]


@pytest.mark.parametrize(
    ("name", "expected_boards"),
    [
        ("Physics", ["CBSE", "ICSE", "State Board", "IB"]),
        ("Sanskrit", ["CBSE", "ICSE", "State Board"]),
        ("Theory of Knowledge", ["IB"]),
    ],
)
def test_subject_lists_the_boards_that_teach_it(account, name, expected_boards):
    boards_by_name = {item["name"]: item["boards"] for item in account.list_items("/subjects")}

    assert boards_by_name[name] == expected_boards


def test_subjects_are_sorted_without_letter_case(account):
    names = [item["name"] for item in account.list_items("/subjects")]

    assert names == sorted(names, key=str.lower)
