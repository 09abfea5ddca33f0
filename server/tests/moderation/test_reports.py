import pytest

from tests.support.factory import build_report_body

CONTACT_TEXT = "Call me on 9845012763"


def list_reports(factory):
    return factory.execute_sql("SELECT target_type, reported_user_id, target_text FROM reports")


def test_message_report_keeps_a_copy_of_the_text(factory, student, expert, open_socket):
    chat_id = factory.create_assigned_doubt(student, expert)["chatId"]
    message = open_socket(expert).send_message(chat_id, "Rude remark")["message"]

    student.post("/reports", build_report_body("message", message["id"]))

    assert list_reports(factory) == [("message", expert.id, "Rude remark")]


def test_expert_reports_a_doubt_in_the_queue(factory, student, expert):
    doubt = factory.create_doubt(student, title="Title", text="Text")

    expert.post("/reports", build_report_body("doubt", doubt["id"]))

    assert list_reports(factory) == [("doubt", student.id, "Title\nText")]


def test_student_reports_a_solution(factory, student, expert):
    solution = factory.create_solved_doubt(student, expert)["solution"]

    student.post("/reports", build_report_body("solution", solution["id"]))

    assert list_reports(factory) == [("solution", expert.id, solution["blocks"][0]["text"])]


def test_expert_reports_homework_with_its_submission(factory, student, expert):
    homework = factory.create_homework(student, expert, title="Title", instructions="Task")
    factory.create_submission(student, homework, text="Answer")

    expert.post("/reports", build_report_body("homework", homework["id"]))

    assert list_reports(factory) == [("homework", student.id, "Title\nTask\nAnswer")]


def test_repeated_report_emails_the_admin_once(factory, student, expert, mailer, settings):
    factory.create_assigned_doubt(student, expert)
    body = build_report_body("user", expert.id)
    student.post("/reports", body)
    student.post("/reports", body)

    factory.run_jobs()
    factory.run_jobs()

    assert len(mailer.list_emails(settings.admin_email)) == 1


def test_contact_details_in_a_doubt_are_not_masked(factory, student):
    assert factory.create_doubt(student, text=CONTACT_TEXT)["text"] == CONTACT_TEXT


@pytest.mark.parametrize(("text", "expected_count"), [(CONTACT_TEXT, 1), ("9876543210 / 2", 0)])
def test_contact_details_in_a_doubt_are_reported_once(factory, student, text, expected_count):
    factory.create_doubt(student, text=text, clientId="once")
    factory.create_doubt(student, text=text, clientId="once")

    assert len(list_reports(factory)) == expected_count


def test_contact_details_in_a_solution_are_reported(factory, student, expert):
    doubt = factory.create_assigned_doubt(student, expert)

    factory.publish_solution(expert, doubt, blocks=[{"type": "text", "text": CONTACT_TEXT}])

    assert list_reports(factory) == [("solution", expert.id, CONTACT_TEXT)]


def test_contact_details_in_homework_are_reported(factory, student, expert):
    factory.create_homework(student, expert, title="Title", instructions=CONTACT_TEXT)

    assert list_reports(factory) == [("homework", expert.id, f"Title\n{CONTACT_TEXT}")]


def test_contact_details_in_a_submission_are_reported(factory, student, expert):
    factory.create_submission(student, factory.create_homework(student, expert), text=CONTACT_TEXT)

    assert list_reports(factory) == [("homework", student.id, CONTACT_TEXT)]


def test_contact_details_in_feedback_are_reported(factory, student, expert):
    submission = factory.create_submission(student, factory.create_homework(student, expert))

    expert.post(f"/submissions/{submission['id']}/review", {"grade": 8, "feedback": CONTACT_TEXT})

    assert list_reports(factory) == [("homework", expert.id, CONTACT_TEXT)]
