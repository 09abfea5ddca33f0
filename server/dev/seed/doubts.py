"""Recent doubts in every status, with photos, a voice note, a drawing and a chat."""

from datetime import timedelta

from dev.seed.accounts import AARAV, DIYA, MEERA, PRIYA
from dev.seed.seeder import FILES_DIRECTORY, Seeder
from samjho.models.media import MediaKind
from samjho.schemas.frames import ReadFrame
from samjho.schemas.solutions import DrawingBlockRequest
from samjho.services.chat.receipts import mark_messages_read
from samjho.services.doubts.bookmarks import set_bookmark
from samjho.services.doubts.lifecycle import cancel_doubt, reopen_doubt


def seed_current_doubts(seeder: Seeder) -> None:
    _seed_solved_doubt(seeder)
    _seed_reopened_doubt(seeder)
    _seed_doubt_with_chat(seeder)
    _seed_cancelled_doubt(seeder)
    _seed_queue(seeder)


def _seed_solved_doubt(seeder: Seeder) -> None:
    seeder.rewind_clock(timedelta(hours=3))
    photo_id = seeder.upload_file(AARAV, "slope.png")
    doubt = seeder.ask_doubt(
        AARAV,
        "physics",
        "Why is it mg sin θ on a slope?",
        "A 2 kg block slides down a smooth 30° slope. I keep using cos. Which one do I pick?",
        [photo_id],
    )
    drawing = DrawingBlockRequest(
        type="drawing",
        media_id=seeder.upload_file(MEERA, "slope-marked.png", MediaKind.DRAWING, photo_id),
        strokes_json=(FILES_DIRECTORY / "slope-marked.json").read_text(),
    )
    introduction = "Split the weight into two parts. Only the part along the slope pulls it down."
    conclusion = (
        r"$$a = \frac{mg \sin 30^\circ}{m} = 4.9\ \mathrm{m/s^2}$$"
        "\nQuick check: on flat ground θ = 0 and nothing slides. sin 0 = 0, so it must be sin."
    )
    seeder.solve_doubt(MEERA, doubt, [introduction, drawing, conclusion], minutes=14)
    set_bookmark(seeder.session, doubt.student_id, doubt.id, is_bookmarked=True)


def _seed_reopened_doubt(seeder: Seeder) -> None:
    seeder.rewind_clock(timedelta(hours=22, minutes=50))
    doubt = seeder.ask_doubt(
        DIYA, "maths", "Proof by induction, step k + 1", "Where do I use the assumption?"
    )
    seeder.solve_doubt(MEERA, doubt, ["Add the next term to both sides."], minutes=25)
    reopen_doubt(
        seeder.session, doubt.student_id, doubt.id, "I can’t factorise the right side.", seeder.now
    )


def _seed_doubt_with_chat(seeder: Seeder) -> None:
    seeder.rewind_clock(timedelta(minutes=18))
    doubt = seeder.ask_doubt(
        AARAV,
        "maths",
        "Splitting the middle term",
        "I get −3 but the book says 3.",
        [seeder.upload_file(AARAV, "quadratic.png")],
    )
    doubt = seeder.claim_doubt(MEERA, doubt)
    seeder.send_message(MEERA, doubt, "Hi Aarav! Show me what you tried?")
    seeder.send_message(AARAV, doubt, "Can I call you? Mine is 98765 43210")
    last_read_id = seeder.send_message(AARAV, doubt, "अच्छा, तो (x − 2)(x − 3) सही है?")
    frame = ReadFrame(type="read", chat_id=doubt.chat_id, message_id=last_read_id)
    for reader in (AARAV, MEERA):
        mark_messages_read(seeder.session, seeder.get_user_id(reader), frame, seeder.now)
    seeder.send_message(MEERA, doubt, "Yes, the factors are right.")
    seeder.send_message(MEERA, doubt, "Now solve x − 3 = 0. What do you get?")


def _seed_cancelled_doubt(seeder: Seeder) -> None:
    seeder.rewind_clock(timedelta(days=2))
    doubt = seeder.ask_doubt(AARAV, "english", "Who or whom?", "Which one follows “to”?")
    cancel_doubt(seeder.session, doubt.student_id, doubt.id, seeder.now)


def _seed_queue(seeder: Seeder) -> None:
    seeder.rewind_clock(timedelta(hours=2))
    seeder.ask_doubt(
        DIYA,
        "maths",
        "Roots don’t match the answer key",
        "Which line is wrong?",
        [seeder.upload_file(DIYA, "quadratic.png")],
    )
    seeder.rewind_clock(timedelta(minutes=6))
    seeder.ask_doubt(PRIYA, "physics", "उत्तल लेंस में प्रतिबिंब कहाँ बनेगा?", "वस्तु F और 2F के बीच है।")
    seeder.rewind_clock(timedelta(minutes=4))
    voice_id = seeder.upload_file(AARAV, "redox-question.m4a", MediaKind.AUDIO)
    seeder.ask_doubt(AARAV, "chemistry", "Balancing a redox equation", "", voice_id=voice_id)
