import pytest


@pytest.fixture
def homework(factory, student, expert):
    """Due in 3 days."""
    return factory.create_homework(student, expert)
