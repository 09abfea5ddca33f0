from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from samjho.core.errors import ConflictError, InvalidInputError
from samjho.models.doubts import Doubt, DoubtEventType, DoubtImage, DoubtStatus
from samjho.models.media import MediaKind
from samjho.models.subjects import Subject
from samjho.models.users import User
from samjho.schemas.doubts import DoubtRequest, DoubtResponse
from samjho.services.authorization.accounts import require_student
from samjho.services.doubts.events import record_doubt_event
from samjho.services.doubts.queries import count_doubts_by_status
from samjho.services.doubts.responses import build_doubt_response
from samjho.services.media.attachments import attach_media
from samjho.services.search import build_search_text

MAX_UNSOLVED_DOUBT_COUNT = 20


def create_doubt(
    session: Session, student_id: str, request: DoubtRequest, now: datetime
) -> DoubtResponse:
    """Submit a doubt. A repeated `request.client_id` returns the first doubt unchanged."""
    student = require_student(session, student_id)
    doubt = session.scalar(
        select(Doubt).filter_by(student_id=student_id, client_id=request.client_id)
    )
    if doubt is None:
        _validate_request(session, student, request)
        doubt = _insert_doubt(session, student, request, now)
        record_doubt_event(session, doubt, DoubtEventType.SUBMITTED, now)
    return build_doubt_response(session, doubt, student, now)


def _validate_request(session: Session, student: User, request: DoubtRequest) -> None:
    subject = session.get(Subject, request.subject_id)
    if subject is None or student.board not in subject.boards:
        raise InvalidInputError(
            "unknown_subject", "Pick a subject that your board teaches.", field="subjectId"
        )
    if not (request.text or request.image_ids or request.voice_id):
        raise InvalidInputError(
            "empty_doubt", "Type your question, or add a photo or a voice note.", field="text"
        )
    counts = count_doubts_by_status(session, student)
    if counts.submitted + counts.assigned >= MAX_UNSOLVED_DOUBT_COUNT:
        raise ConflictError(
            "unsolved_limit_reached",
            f"You already have {MAX_UNSOLVED_DOUBT_COUNT} unsolved doubts."
            " Ask this one when one of them is solved.",
        )


def _insert_doubt(session: Session, student: User, request: DoubtRequest, now: datetime) -> Doubt:
    attach_media(session, student.id, request.image_ids, MediaKind.IMAGE, field="imageIds")
    subject = session.get_one(Subject, request.subject_id)
    doubt = Doubt(
        student_id=student.id,
        client_id=request.client_id,
        subject_id=request.subject_id,
        board=student.board,
        class_level=student.class_level,
        title=request.title,
        text=request.text,
        status=DoubtStatus.SUBMITTED,
        created_at=now,
        search_text=build_search_text([subject.name, request.title, request.text]),
    )
    if request.voice_id:
        [voice] = attach_media(
            session, student.id, [request.voice_id], MediaKind.AUDIO, field="voiceId"
        )
        doubt.voice_id = voice.id
        doubt.voice_seconds = request.voice_seconds or voice.duration_seconds
    session.add(doubt)
    session.flush()
    session.add_all(
        DoubtImage(doubt_id=doubt.id, position=position, media_id=media_id)
        for position, media_id in enumerate(request.image_ids)
    )
    return doubt
