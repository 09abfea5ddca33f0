from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from samjho.core.errors import InvalidInputError
from samjho.models.homework import Homework, HomeworkImage
from samjho.models.media import MediaKind
from samjho.models.notifications import NotificationType
from samjho.models.subjects import Subject
from samjho.schemas.homework import HomeworkRequest, HomeworkResponse
from samjho.services.authorization.accounts import require_expert
from samjho.services.authorization.records import get_visible_homework
from samjho.services.homework.closure import require_open_homework
from samjho.services.homework.events import notify_about_homework
from samjho.services.homework.responses import build_homework_response
from samjho.services.homework.students import is_assignable_student
from samjho.services.media.attachments import attach_media

MIN_LEAD_TIME = timedelta(hours=1)


def create_homework(
    session: Session, expert_id: str, request: HomeworkRequest, now: datetime
) -> HomeworkResponse:
    """Set homework. A repeated `request.client_id` returns the first record unchanged."""
    expert = require_expert(session, expert_id)
    homework = session.scalar(
        select(Homework).filter_by(expert_id=expert_id, client_id=request.client_id)
    )
    if homework is None:
        _validate_request(session, expert_id, request, now)
        homework = _insert_homework(session, expert_id, request, now)
        notify_about_homework(session, homework, NotificationType.HOMEWORK_SET, now, expert)
    return build_homework_response(session, homework, expert, now)


def extend_deadline(
    session: Session, expert_id: str, homework_id: str, due_at: datetime, now: datetime
) -> HomeworkResponse:
    """Move the deadline to the later `due_at`. Lateness is derived, so it follows."""
    expert = require_expert(session, expert_id)
    homework = get_visible_homework(session, expert, homework_id)
    require_open_homework(homework)
    if due_at < homework.due_at:
        raise InvalidInputError(
            "deadline_not_later", "Pick a time after the current deadline.", field="dueAt"
        )
    if due_at > homework.due_at:
        _validate_deadline(due_at, now)
        homework.due_at = due_at
        notify_about_homework(session, homework, NotificationType.HOMEWORK_UPDATED, now, expert)
    return build_homework_response(session, homework, expert, now)


def _validate_request(
    session: Session, expert_id: str, request: HomeworkRequest, now: datetime
) -> None:
    if not is_assignable_student(session, expert_id, request.student_id):
        raise InvalidInputError(
            "unknown_student", "Pick a student whose doubt you have solved.", field="studentId"
        )
    if not session.get(Subject, request.subject_id):
        raise InvalidInputError(
            "unknown_subject", "Pick a subject from the list.", field="subjectId"
        )
    _validate_deadline(request.due_at, now)


def _validate_deadline(due_at: datetime, now: datetime) -> None:
    if due_at < now + MIN_LEAD_TIME:
        raise InvalidInputError(
            "deadline_too_soon", "Pick a deadline at least 1 hour from now.", field="dueAt"
        )


def _insert_homework(
    session: Session, expert_id: str, request: HomeworkRequest, now: datetime
) -> Homework:
    attach_media(session, expert_id, request.image_ids, MediaKind.IMAGE, field="imageIds")
    homework = Homework(
        expert_id=expert_id,
        client_id=request.client_id,
        student_id=request.student_id,
        subject_id=request.subject_id,
        title=request.title,
        instructions=request.instructions,
        due_at=request.due_at,
        created_at=now,
    )
    session.add(homework)
    session.flush()
    session.add_all(
        HomeworkImage(homework_id=homework.id, position=position, media_id=media_id)
        for position, media_id in enumerate(request.image_ids)
    )
    return homework
