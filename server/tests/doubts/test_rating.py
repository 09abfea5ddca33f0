import pytest


@pytest.fixture
def rating_path(factory, student, expert):
    return f"/doubts/{factory.create_solved_doubt(student, expert)['id']}/rating"


def test_second_rating_is_refused(student, rating_path):
    student.post(rating_path, {"rating": 5})

    assert student.post(rating_path, {"rating": 1}).status_code == 409


@pytest.mark.parametrize("rating", [0, 6, 4.5, True])
def test_rating_outside_the_scale_is_refused(student, rating_path, rating):
    assert student.post(rating_path, {"rating": rating}).status_code == 422
