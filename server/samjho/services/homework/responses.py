from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from samjho.models.homework import Homework, HomeworkImage, Submission, SubmissionImage
from samjho.models.media import Media
from samjho.models.users import Role, User
from samjho.schemas.homework import (
    HomeworkAction,
    HomeworkFields,
    HomeworkResponse,
    HomeworkSummary,
    SubmissionResponse,
)
from samjho.schemas.media import ImageResponse
from samjho.services.homework import status
from samjho.services.subjects import get_subject_names
from samjho.services.users import get_display_names

SUBMISSIONS_WITH_IMAGES = select(Submission).options(
    joinedload(Submission.images).options(
        joinedload(SubmissionImage.media), joinedload(SubmissionImage.marked_media)
    )
)


def build_homework_response(
    session: Session, homework: Homework, viewer: User, now: datetime
) -> HomeworkResponse:
    [summary] = build_homework_summaries(session, [homework], viewer, now)
    images = session.scalars(
        select(Media)
        .join(HomeworkImage)
        .where(HomeworkImage.homework_id == homework.id)
        .order_by(HomeworkImage.position)
    ).all()
    submissions = session.scalars(
        SUBMISSIONS_WITH_IMAGES.filter_by(homework_id=homework.id).order_by(Submission.id.desc())
    ).unique()
    return HomeworkResponse(
        **dict(summary),
        image_ids=[image.id for image in images],
        images=[ImageResponse.model_validate(image) for image in images],
        submissions=[build_submission_response(submission, homework) for submission in submissions],
    )


def build_homework_summaries(
    session: Session, homework_rows: list[Homework], viewer: User, now: datetime
) -> list[HomeworkSummary]:
    """Build list rows for `viewer`. The query count does not depend on `len(homework_rows)`."""
    progress_rows = session.execute(
        select(
            Homework.id,
            status.build_status_expression(now).label("status"),
            status.SUBMISSION_COUNT.label("submission_count"),
            status.LAST_SUBMITTED_AT.label("last_submitted_at"),
            status.GRADE.label("grade"),
            status.IS_OPEN.label("is_open"),
        ).where(Homework.id.in_(homework.id for homework in homework_rows))
    )
    progress_by_id = {progress.id: progress for progress in progress_rows}
    user_ids = [user_id for row in homework_rows for user_id in (row.student_id, row.expert_id)]
    user_names = get_display_names(session, user_ids)
    subject_names = get_subject_names(session)
    summaries = []
    for homework in homework_rows:
        progress = progress_by_id[homework.id]
        actions = _list_open_actions(viewer, progress.submission_count) if progress.is_open else []
        summaries.append(
            HomeworkSummary(
                **dict(HomeworkFields.model_validate(homework)),
                expert_name=user_names[homework.expert_id],
                student_name=user_names[homework.student_id],
                subject_name=subject_names[homework.subject_id],
                status=progress.status,
                submission_count=progress.submission_count,
                last_submitted_at=progress.last_submitted_at,
                grade=progress.grade,
                allowed_actions=actions,
            )
        )
    return summaries


def build_submission_response(submission: Submission, homework: Homework) -> SubmissionResponse:
    marked_images = [image.marked_media for image in submission.images if image.marked_media]
    return SubmissionResponse(
        id=submission.id,
        client_id=submission.client_id,
        homework_id=submission.homework_id,
        student_id=submission.student_id,
        text=submission.text,
        image_ids=[image.media_id for image in submission.images],
        images=[ImageResponse.model_validate(image.media) for image in submission.images],
        marked_images=[ImageResponse.model_validate(image) for image in marked_images],
        submitted_at=submission.submitted_at,
        late=submission.submitted_at > homework.due_at,
        status="reviewed" if submission.reviewed_at else "submitted",
        grade=submission.grade,
        feedback=submission.feedback,
        reviewed_at=submission.reviewed_at,
    )


def _list_open_actions(viewer: User, submission_count: int) -> list[HomeworkAction]:
    if viewer.role is Role.STUDENT:
        return [HomeworkAction.SUBMIT]
    if submission_count > 0:
        return [HomeworkAction.EXTEND, HomeworkAction.REVIEW]
    return [HomeworkAction.EXTEND]
