"""Aarav's homework, in every status."""

from datetime import timedelta

from dev.seed.accounts import AARAV, MEERA, ROHAN
from dev.seed.seeder import Seeder
from samjho.models.base import generate_id
from samjho.models.media import MediaKind
from samjho.schemas.homework import (
    HomeworkRequest,
    ReviewRequest,
    SubmissionRequest,
    SubmissionResponse,
)
from samjho.services.homework.assignments import create_homework
from samjho.services.homework.reviews import review_submission
from samjho.services.homework.submissions import create_submission

HOMEWORK_DURATION = timedelta(days=3)


def seed_homework(seeder: Seeder) -> None:
    seeder.rewind_clock(timedelta(days=6))
    instructions = "Solve Q1–Q5 of exercise 4.2 by splitting the middle term. Show every step."
    reviewed_id = _set_homework(seeder, ROHAN, "maths", "Quadratics practice", instructions)
    _review_work(seeder, ROHAN, _submit_work(seeder, reviewed_id))

    seeder.rewind_clock(timedelta(days=12))
    older_id = _set_homework(seeder, MEERA, "maths", "Roots of an equation", instructions)
    _review_work(seeder, MEERA, _submit_work(seeder, older_id))

    seeder.rewind_clock(timedelta(days=4))
    _set_homework(seeder, ROHAN, "chemistry", "Oxidation numbers", "Find Mn in KMnO₄ and MnO₂.")

    seeder.rewind_clock(timedelta(days=1))
    _submit_work(seeder, _set_homework(seeder, MEERA, "maths", "Factorising", instructions))

    seeder.rewind_clock(timedelta(hours=2))
    _set_homework(
        seeder,
        MEERA,
        "physics",
        "Friction: 5 problems",
        "Draw the free-body diagram first for each problem.",
    )


def _set_homework(
    seeder: Seeder, expert: str, subject_id: str, title: str, instructions: str
) -> str:
    request = HomeworkRequest(
        client_id=generate_id(),
        student_id=seeder.get_user_id(AARAV),
        subject_id=subject_id,
        title=title,
        instructions=instructions,
        # 6 pm in India.
        due_at=(seeder.now + HOMEWORK_DURATION).replace(
            hour=12, minute=30, second=0, microsecond=0
        ),
    )
    return create_homework(seeder.session, seeder.get_user_id(expert), request, seeder.now).id


def _submit_work(seeder: Seeder, homework_id: str) -> SubmissionResponse:
    seeder.now += timedelta(hours=20)
    request = SubmissionRequest(
        client_id=generate_id(),
        text="I wasn’t sure about the last step of Q3.",
        image_ids=[seeder.upload_file(AARAV, "quadratic.png")],
    )
    return create_submission(
        seeder.session, seeder.get_user_id(AARAV), homework_id, request, seeder.now
    )


def _review_work(seeder: Seeder, expert: str, submission: SubmissionResponse) -> None:
    [photo_id] = submission.image_ids
    request = ReviewRequest(
        grade=8,
        feedback="Neat factorising. Watch the sign when you read off a root.",
        marked_image_ids=[
            seeder.upload_file(expert, "quadratic-marked.png", MediaKind.DRAWING, photo_id)
        ],
    )
    review_submission(
        seeder.session, seeder.get_user_id(expert), submission.id, request, seeder.now
    )
