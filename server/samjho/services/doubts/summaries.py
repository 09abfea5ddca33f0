from collections import defaultdict
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from samjho.models.chat import Chat
from samjho.models.doubts import Doubt, DoubtImage
from samjho.models.users import User
from samjho.schemas.doubts import DoubtFields, DoubtSummary
from samjho.services.chat.receipts import count_unread_messages
from samjho.services.doubts.actions import list_allowed_actions
from samjho.services.doubts.queue_positions import get_queue_positions
from samjho.services.subjects import get_subject_names
from samjho.services.users import get_display_names


def build_doubt_summaries(
    session: Session, doubts: list[Doubt], viewer: User, now: datetime
) -> list[DoubtSummary]:
    """Build list rows for `viewer`. The query count does not depend on `len(doubts)`."""
    doubt_ids = [doubt.id for doubt in doubts]
    user_ids = [user_id for doubt in doubts for user_id in (doubt.student_id, doubt.expert_id)]
    user_names = get_display_names(session, user_ids)
    subject_names = get_subject_names(session)
    image_ids = _get_image_ids(session, doubt_ids)
    chat_ids = _get_current_chat_ids(session, doubt_ids)
    unread_counts = count_unread_messages(session, viewer.id, list(chat_ids.values()))
    queue_positions = get_queue_positions(session, viewer.id, doubt_ids)
    return [
        DoubtSummary(
            **dict(DoubtFields.model_validate(doubt)),
            student_name=user_names[doubt.student_id],
            expert_name=user_names[doubt.expert_id] if doubt.expert_id else None,
            subject_name=subject_names[doubt.subject_id],
            image_ids=image_ids[doubt.id],
            chat_id=chat_ids.get(doubt.id),
            unread_message_count=unread_counts[chat_ids[doubt.id]] if doubt.id in chat_ids else 0,
            is_bookmarked=doubt.is_bookmarked and doubt.student_id == viewer.id,
            queue_position=queue_positions.get(doubt.id),
            allowed_actions=list_allowed_actions(doubt, viewer, now),
        )
        for doubt in doubts
    ]


def _get_image_ids(session: Session, doubt_ids: list[str]) -> defaultdict[str, list[str]]:
    rows = session.execute(
        select(DoubtImage.doubt_id, DoubtImage.media_id)
        .where(DoubtImage.doubt_id.in_(doubt_ids))
        .order_by(DoubtImage.position)
    )
    image_ids: defaultdict[str, list[str]] = defaultdict(list)
    for doubt_id, media_id in rows:
        image_ids[doubt_id].append(media_id)
    return image_ids


def _get_current_chat_ids(session: Session, doubt_ids: list[str]) -> dict[str, str]:
    rows = session.execute(
        select(Chat.doubt_id, Chat.id)
        .join(Doubt)
        .where(Doubt.id.in_(doubt_ids), Chat.expert_id == Doubt.expert_id)
    )
    return {row.doubt_id: row.id for row in rows}
