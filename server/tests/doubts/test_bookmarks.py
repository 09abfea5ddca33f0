import pytest


@pytest.fixture
def bookmarked_doubt(factory, student, expert):
    doubt = factory.create_solved_doubt(student, expert)
    student.put(f"/doubts/{doubt['id']}/bookmark")
    return doubt


def test_filter_lists_only_bookmarked_doubts(factory, student, expert, bookmarked_doubt):
    factory.create_solved_doubt(student, expert)

    assert student.list_ids("/doubts", isBookmarked=True) == [bookmarked_doubt["id"]]


def test_bookmark_can_be_removed(student, bookmarked_doubt):
    student.delete(f"/doubts/{bookmarked_doubt['id']}/bookmark")

    assert student.list_ids("/doubts", isBookmarked=True) == []


def test_expert_does_not_see_the_students_bookmark(expert, bookmarked_doubt):
    assert expert.get_json(f"/doubts/{bookmarked_doubt['id']}")["isBookmarked"] is False
