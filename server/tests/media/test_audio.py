import pytest

from tests.support.factory import build_doubt_body, read_refusal
from tests.support.files import read_audio


@pytest.mark.parametrize("name", ["m4a-brand.m4a", "mp42-brand.m4a", "122-seconds.m4a"])
def test_aac_in_mp4_is_accepted(student, name):
    assert student.upload_file(read_audio(name), "audio").json()["mime"] == "audio/mp4"


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("alac.m4a", (415, "unsupported_audio")),
        ("adts.aac", (415, "unsupported_audio")),
        ("fragmented.m4a", (415, "unknown_audio_duration")),
        ("130-seconds.m4a", (422, "audio_too_long")),
    ],
)
def test_other_audio_is_refused_with_the_cause(student, name, expected):
    assert read_refusal(student.upload_file(read_audio(name), "audio")) == expected


def test_audio_over_2_megabytes_is_refused(student):
    content = read_audio().ljust(2 * 1024 * 1024 + 1, b"\0")

    assert read_refusal(student.upload_file(content, "audio")) == (413, "audio_too_large")


def test_voice_note_alone_makes_a_doubt(factory, student):
    doubt = factory.create_doubt(student, text="", voiceId=student.create_voice_note())

    assert doubt["voiceSeconds"] == 2


def test_image_cannot_be_attached_as_a_voice_note(student):
    response = student.post("/doubts", build_doubt_body(voiceId=student.create_image()))

    assert list(response.json()["fieldErrors"]) == ["voiceId"]
