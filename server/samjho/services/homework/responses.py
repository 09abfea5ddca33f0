from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload

from samjho.models.homework import Homework, HomeworkImage, Submission, SubmissionImage
from samjho.models.media import Media
from samjho.models.subjects import Subject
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
from samjho.services.users import select_display_name

SUBMISSIONS_WITH_IMAGES = select(Submission).options(
    joinedload(Submission.images).options(
        joinedload(SubmissionImage.media), joinedload(SubmissionImage.marked_media)
    )
)

_SUMMARY_ROWS = (
    select(
        Homework,
        select_display_name(Homework.expert_id).label("expert_name"),
        select_display_name(Homework.student_id).label("student_name"),
        Subject.name.label("subject_name"),
        status.STATUS.label("status"),
        status.SUBMISSION_COUNT.label("submission_count"),
        status.LAST_SUBMITTED_AT.label("last_submitted_at"),
        status.GRADE.label("grade"),
        status.IS_OPEN.label("is_open"),
    )
    .join_from(Homework, Subject)
    .where(Homework.id.in_(bindparam("homework_ids")))
)


def build_homework_response(
    session: Session, homework: Homework, viewer: User, now: datetime
) -> HomeworkResponse:
    [summary] = build_homework_summaries(session, [homework.id], viewer, now)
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
        **vars(summary),
        image_ids=[image.id for image in images],
        images=[ImageResponse.model_validate(image) for image in images],
        submissions=[build_submission_response(submission, homework) for submission in submissions],
    )


def build_homework_summaries(
    session: Session, homework_ids: list[str], viewer: User, now: datetime
) -> list[HomeworkSummary]:
    """Build list rows for `viewer`. The query count does not depend on `len(homework_ids)`."""
    summaries = {
        row.Homework.id: HomeworkSummary(
            **vars(HomeworkFields.model_validate(row.Homework)),
            expert_name=row.expert_name,
            student_name=row.student_name,
            subject_name=row.subject_name,
            status=row.status,
            submission_count=row.submission_count,
            last_submitted_at=row.last_submitted_at,
            grade=row.grade,
            allowed_actions=_list_open_actions(viewer, row.submission_count) if row.is_open else [],
        )
        for row in session.execute(_SUMMARY_ROWS, {"homework_ids": homework_ids, "now": now})
    }
    return [summaries[homework_id] for homework_id in homework_ids]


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
