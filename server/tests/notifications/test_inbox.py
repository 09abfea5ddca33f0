import pytest


def count_unread(account):
    return account.get_json("/me/counts")["unreadNotifications"]


def test_notifications_list_newest_first(factory, student, expert):
    factory.create_solved_doubt(student, expert)

    assert student.list_notification_types() == ["doubt_solved", "doubt_assigned"]


def test_marking_one_read_lowers_the_count(factory, student, expert):
    factory.create_solved_doubt(student, expert)

    student.post(f"/notifications/{student.list_ids('/notifications')[0]}/read")

    assert count_unread(student) == 1


def test_mark_all_read_affects_only_the_caller(factory, student, expert):
    other_student = factory.create_student()
    factory.create_solved_doubt(student, expert)
    factory.create_solved_doubt(other_student, expert)

    student.post("/notifications/read-all")

    assert (count_unread(student), count_unread(other_student)) == (0, 2)


def test_marking_a_target_read_leaves_other_targets_unread(factory, student, expert):
    solved = factory.create_solved_doubt(student, expert)
    factory.create_assigned_doubt(student, expert)

    student.post("/notifications/read-all", params={"targetId": solved["id"]})

    assert count_unread(student) == 1


@pytest.mark.parametrize(
    ("toggle", "expected"),
    [
        ("pushEnabled", False),
        ("doubtNotificationsEnabled", False),
        ("chatNotificationsEnabled", True),
    ],
)
def test_toggles_decide_whether_a_notification_alerts(
    factory, student, expert, open_socket, disable_toggle, toggle, expected
):
    disable_toggle(student, toggle)
    socket = open_socket(student)

    factory.create_assigned_doubt(student, expert)

    assert [event["shouldAlert"] for event in socket.drain_events("notification")] == [expected]


def test_chat_category_toggle_disables_message_alerts(
    factory, student, expert, open_socket, disable_toggle
):
    chat_id = factory.create_assigned_doubt(student, expert)["chatId"]
    disable_toggle(student, "chatNotificationsEnabled")
    socket = open_socket(student)

    open_socket(expert).send_message(chat_id)

    assert [event["shouldAlert"] for event in socket.drain_events("notification")] == [False]


def test_homework_category_toggle_disables_submission_alerts(
    factory, student, expert, open_socket, disable_toggle
):
    homework = factory.create_homework(student, expert)
    disable_toggle(expert, "homeworkNotificationsEnabled")
    socket = open_socket(expert)

    factory.create_submission(student, homework)

    assert [event["shouldAlert"] for event in socket.drain_events("notification")] == [False]
