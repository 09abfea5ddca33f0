from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from samjho.core.errors import ConflictError, InvalidInputError, NotFoundError
from samjho.models.homework import Submission
from samjho.models.media import MediaKind
from samjho.models.notifications import NotificationType
from samjho.schemas.homework import ReviewRequest, SubmissionResponse
from samjho.services.authorization.accounts import require_expert
from samjho.services.authorization.records import get_visible_homework
from samjho.services.homework.closure import require_open_homework
from samjho.services.homework.events import notify_about_homework
from samjho.services.homework.responses import SUBMISSIONS_WITH_IMAGES, build_submission_response
from samjho.services.media.attachments import attach_media


def review_submission(
    session: Session, expert_id: str, submission_id: str, request: ReviewRequest, now: datetime
) -> SubmissionResponse:
    """Grade the newest submission, once. A repeat with the same grade and feedback succeeds."""
    expert = require_expert(session, expert_id)
    statement = SUBMISSIONS_WITH_IMAGES.filter_by(id=submission_id)
    submission = session.scalars(statement).unique().one_or_none()
    if submission is None:
        raise NotFoundError("submission_not_found", "This work is no longer available.")
    homework = get_visible_homework(session, expert, submission.homework_id)
    if (submission.grade, submission.feedback) != (request.grade, request.feedback):
        require_open_homework(homework)
        _require_newest(session, submission)
        _attach_marked_images(session, expert_id, submission, request.marked_image_ids)
        submission.grade = request.grade
        submission.feedback = request.feedback
        submission.reviewed_at = homework.reviewed_at = now
        notify_about_homework(session, homework, NotificationType.SUBMISSION_REVIEWED, now, expert)
    return build_submission_response(submission, homework)


def _require_newest(session: Session, submission: Submission) -> None:
    newest_id = select(func.max(Submission.id)).filter_by(homework_id=submission.homework_id)
    if session.scalar(newest_id) != submission.id:
        raise ConflictError("newer_submission", "The student handed in again. Review the new work.")


def _attach_marked_images(
    session: Session, expert_id: str, submission: Submission, media_ids: list[str]
) -> None:
    field = "markedImageIds"
    images_by_id = {image.media_id: image for image in submission.images}
    for drawing in attach_media(session, expert_id, media_ids, MediaKind.DRAWING, field=field):
        if drawing.source_media_id not in images_by_id:
            raise InvalidInputError("unknown_source", "Mark up a page of this work.", field=field)
        images_by_id[drawing.source_media_id].marked_media = drawing
