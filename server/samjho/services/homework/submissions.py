from datetime import datetime

from sqlalchemy.orm import Session

from samjho.core.errors import ConflictError, InvalidInputError
from samjho.models.homework import Homework, Submission, SubmissionImage
from samjho.models.media import MediaKind
from samjho.models.notifications import NotificationType
from samjho.schemas.homework import SubmissionRequest, SubmissionResponse
from samjho.services.authorization.accounts import require_student
from samjho.services.authorization.records import get_visible_homework
from samjho.services.homework.closure import require_open_homework
from samjho.services.homework.events import notify_about_homework
from samjho.services.homework.responses import SUBMISSIONS_WITH_IMAGES, build_submission_response
from samjho.services.media.attachments import attach_media


def create_submission(
    session: Session, student_id: str, homework_id: str, request: SubmissionRequest, now: datetime
) -> SubmissionResponse:
    """Hand in work, late or not. A repeated `request.client_id` returns the first submission."""
    student = require_student(session, student_id)
    homework = get_visible_homework(session, student, homework_id)
    statement = SUBMISSIONS_WITH_IMAGES.filter_by(
        student_id=student_id, client_id=request.client_id
    )
    submission = session.scalars(statement).unique().one_or_none()
    if submission is None:
        require_open_homework(homework)
        submission = _insert_submission(session, homework, request, now)
        notify_about_homework(session, homework, NotificationType.SUBMISSION_RECEIVED, now, student)
    elif submission.homework_id != homework_id:
        raise ConflictError("client_id_reused", "This work was handed in for other homework.")
    return build_submission_response(submission, homework)


def _insert_submission(
    session: Session, homework: Homework, request: SubmissionRequest, now: datetime
) -> Submission:
    if not (request.text or request.image_ids):
        raise InvalidInputError(
            "empty_submission", "Type your answer or add a photo.", field="text"
        )
    images = attach_media(
        session, homework.student_id, request.image_ids, MediaKind.IMAGE, field="imageIds"
    )
    submission = Submission(
        homework_id=homework.id,
        student_id=homework.student_id,
        client_id=request.client_id,
        text=request.text,
        images=[
            SubmissionImage(position=position, media=image, marked_media=None)
            for position, image in enumerate(images)
        ],
        submitted_at=now,
    )
    session.add(submission)
    session.flush()
    return submission
