import pytest


@pytest.mark.parametrize(
    ("title", "search_query"),
    [
        ("Balancing a Redox equation", "  EQUATION   redox "),
        ("उत्तल लेंस में प्रतिबिंब", "लेंस"),
        ("\u095bमीन का दाब", "\u091c\u093cमीन"),
        ("L’École in the past tense", "l'école"),
        ("Solve x² = 9", "x2"),
        ("Factorise x − 3", "x - 3"),
        ("प्रश्न ५", "प्रश्न 5"),
        ("क्\u200dषेत्रफल", "क्षेत्रफल"),
        ("Photo\u00adsynthesis", "\u200ephotosynthesis\u00a0"),
        ("Find 20% of 50", "%"),
        ("What is v_max?", "_"),
        ('The word "though"', '"'),
        ("Is a\\b a set difference?", "\\"),
    ],
)
def test_search_finds_only_the_matching_doubt(factory, student, title, search_query):
    factory.create_doubt(student)
    doubt = factory.create_doubt(student, title=title)

    assert student.list_ids("/doubts", searchQuery=search_query) == [doubt["id"]]


def test_search_covers_subject_name_and_question_text(factory, student):
    doubt = factory.create_doubt(student, text="A ladder slips.")

    assert student.list_ids("/doubts", searchQuery="physics ladder") == [doubt["id"]]


def test_search_covers_solution_text(factory, student, expert):
    doubt = factory.create_assigned_doubt(student, expert)
    factory.publish_solution(expert, doubt, blocks=[{"type": "text", "text": "Use Lami’s theorem"}])

    assert expert.list_ids("/doubts", searchQuery="lami") == [doubt["id"]]


def test_search_omits_other_students_doubts(factory, student):
    factory.create_doubt(factory.create_student(), title="Redox")

    assert student.list_ids("/doubts", searchQuery="redox") == []
