from collections import defaultdict
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from samjho.models.chat import Chat
from samjho.models.doubts import Doubt, DoubtImage
from samjho.models.subjects import Subject
from samjho.models.users import User
from samjho.schemas.doubts import DoubtFields, DoubtSummary
from samjho.services.chat.receipts import UNREAD_MESSAGE_COUNT
from samjho.services.doubts.actions import list_allowed_actions
from samjho.services.doubts.queue_positions import QUEUE_POSITION
from samjho.services.users import select_display_name

_SUMMARY_ROWS = (
    select(
        Doubt,
        select_display_name(Doubt.student_id).label("student_name"),
        select_display_name(Doubt.expert_id).label("expert_name"),
        Subject.name.label("subject_name"),
        Chat.id.label("chat_id"),
        UNREAD_MESSAGE_COUNT.label("unread_message_count"),
        QUEUE_POSITION.label("queue_position"),
    )
    .join_from(Doubt, Subject)
    .outerjoin(Chat, (Chat.doubt_id == Doubt.id) & (Chat.expert_id == Doubt.expert_id))
    .where(Doubt.id.in_(bindparam("doubt_ids")))
)
_IMAGE_IDS = (
    select(DoubtImage.doubt_id, DoubtImage.media_id)
    .where(DoubtImage.doubt_id.in_(bindparam("doubt_ids")))
    .order_by(DoubtImage.position)
)


def build_doubt_summaries(
    session: Session, doubt_ids: list[str], viewer: User, now: datetime
) -> list[DoubtSummary]:
    """Build list rows for `viewer`. The query count does not depend on `len(doubt_ids)`."""
    image_ids = _get_image_ids(session, doubt_ids)
    summaries = {}
    for row in session.execute(_SUMMARY_ROWS, {"doubt_ids": doubt_ids, "user_id": viewer.id}):
        doubt = row.Doubt
        summaries[doubt.id] = DoubtSummary(
            **vars(DoubtFields.model_validate(doubt, by_alias=False, by_name=True)),
            student_name=row.student_name,
            expert_name=row.expert_name,
            subject_name=row.subject_name,
            image_ids=image_ids[doubt.id],
            chat_id=row.chat_id,
            unread_message_count=row.unread_message_count,
            is_bookmarked=doubt.is_bookmarked and doubt.student_id == viewer.id,
            queue_position=row.queue_position,
            allowed_actions=list_allowed_actions(doubt, viewer, now),
        )
    return [summaries[doubt_id] for doubt_id in doubt_ids]


def _get_image_ids(session: Session, doubt_ids: list[str]) -> defaultdict[str, list[str]]:
    image_ids: defaultdict[str, list[str]] = defaultdict(list)
    for doubt_id, media_id in session.execute(_IMAGE_IDS, {"doubt_ids": doubt_ids}):
        image_ids[doubt_id].append(media_id)
    return image_ids
