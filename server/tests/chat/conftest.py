import pytest


@pytest.fixture
def doubt(factory, student, expert):
    return factory.create_assigned_doubt(student, expert)


@pytest.fixture
def chat_id(doubt):
    return doubt["chatId"]


@pytest.fixture
def student_socket(open_socket, student, doubt):
    return open_socket(student)


@pytest.fixture
def expert_socket(open_socket, expert, doubt):
    return open_socket(expert)
