import pytest

from tests.support.factory import build_solution_body, read_refusal

STROKES_JSON = '{"version":1,"strokes":[]}'


@pytest.fixture
def doubt(factory, student, expert):
    return factory.create_assigned_doubt(student, expert)


def test_student_reads_the_published_blocks_in_order(factory, student, expert, doubt):
    image_id = expert.create_image()
    blocks = [{"type": "image", "mediaId": image_id}, {"type": "text", "text": "So a = 4.9"}]

    factory.publish_solution(expert, doubt, blocks=blocks)

    stored = student.get_json(f"/doubts/{doubt['id']}")["solution"]["blocks"]
    assert [(block["mediaId"], block["text"]) for block in stored] == [
        (image_id, None),
        (None, "So a = 4.9"),
    ]


def test_timeline_records_each_stage(factory, expert, doubt):
    timeline = factory.publish_solution(expert, doubt)["timeline"]

    assert [event["type"] for event in timeline] == ["submitted", "assigned", "solved"]


def test_repeated_publish_has_no_second_effect(factory, student, expert, doubt):
    first = factory.publish_solution(expert, doubt, clientId="once")

    repeat = factory.publish_solution(expert, doubt, clientId="once")

    assert repeat == first
    assert student.list_notification_types().count("doubt_solved") == 1


@pytest.mark.parametrize(
    "blocks",
    [
        [],
        [{"type": "text", "text": " "}],
        [{"type": "text", "text": "\u200b"}],
        [{"type": "text", "text": "a" * 5001}],
        [{"type": "text", "text": "Step"}] * 21,
        [{"type": "image"}],
    ],
)
def test_invalid_blocks_are_refused(expert, doubt, blocks):
    response = expert.post(f"/doubts/{doubt['id']}/solution", build_solution_body(blocks=blocks))

    assert read_refusal(response) == (422, "invalid_input")


def build_drawing_block(expert, strokes_json=STROKES_JSON):
    return {"type": "drawing", "mediaId": expert.create_drawing(), "strokesJson": strokes_json}


def test_strokes_are_served_apart_from_the_doubt(factory, student, expert, doubt):
    solved = factory.publish_solution(expert, doubt, blocks=[build_drawing_block(expert)])
    [block] = solved["solution"]["blocks"]

    strokes = student.get_json(f"/solution-blocks/{block['id']}/strokes")

    assert "strokesJson" not in block
    assert strokes == {"strokesJson": STROKES_JSON}


@pytest.mark.parametrize(
    "strokes_json", ["{", f'"{"a" * 1024 * 1024}"'], ids=["broken", "oversized"]
)
def test_invalid_strokes_are_refused(expert, doubt, strokes_json):
    body = build_solution_body(blocks=[build_drawing_block(expert, strokes_json)])

    response = expert.post(f"/doubts/{doubt['id']}/solution", body)

    assert list(response.json()["fieldErrors"]) == ["strokesJson"]


def test_earlier_solution_stays_readable_after_a_reopen(factory, student, expert, doubt):
    first = factory.publish_solution(expert, doubt)["solution"]
    student.post(f"/doubts/{doubt['id']}/reopen")

    solved_again = factory.publish_solution(expert, doubt)

    assert solved_again["earlierSolutions"] == [first]


def test_solution_client_id_cannot_be_reused_for_another_doubt(factory, student, expert, doubt):
    other_doubt = factory.create_assigned_doubt(student, expert)
    factory.publish_solution(expert, other_doubt, clientId="once")

    response = expert.post(f"/doubts/{doubt['id']}/solution", build_solution_body(clientId="once"))

    assert read_refusal(response) == (409, "client_id_reused")
