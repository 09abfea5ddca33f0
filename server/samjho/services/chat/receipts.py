from collections import Counter
from datetime import datetime

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from samjho.core.errors import NotFoundError
from samjho.core.events import queue_event
from samjho.models.chat import Message
from samjho.schemas.chat import ChatClosure
from samjho.schemas.events import ReadEvent
from samjho.schemas.frames import ReadFrame
from samjho.services.authorization.conditions import Condition
from samjho.services.chat.access import get_chat_access
from samjho.services.notifications.inbox import mark_target_notifications_read


def mark_messages_read(session: Session, user_id: str, frame: ReadFrame, now: datetime) -> None:
    """Mark the partner's messages up to `frame.message_id` as read by `user_id`."""
    chat_id = frame.chat_id
    access = get_chat_access(session, user_id, chat_id, now)
    if not session.scalar(select(Message.id).filter_by(id=frame.message_id, chat_id=chat_id)):
        raise NotFoundError("message_not_found", "This message is no longer available.")
    session.execute(
        update(Message)
        .where(Message.chat_id == chat_id, _is_unread_by(user_id), Message.id <= frame.message_id)
        .values(read_at=now)
    )
    recipient_ids = [user_id]
    if access.closure in (None, ChatClosure.EXPIRED):
        recipient_ids.append(access.partner.id)
    event = ReadEvent(chat_id=chat_id, user_id=user_id, message_id=frame.message_id, read_at=now)
    queue_event(session, recipient_ids, event)
    if count_unread_messages(session, user_id, [chat_id])[chat_id] == 0:
        mark_target_notifications_read(session, user_id, chat_id)


def count_unread_messages(session: Session, user_id: str, chat_ids: list[str]) -> Counter[str]:
    rows = session.execute(
        select(Message.chat_id, func.count().label("unread_count"))
        .where(Message.chat_id.in_(chat_ids), _is_unread_by(user_id))
        .group_by(Message.chat_id)
    )
    return Counter({row.chat_id: row.unread_count for row in rows})


def _is_unread_by(user_id: str) -> Condition:
    return Message.read_at.is_(None) & (Message.author_id != user_id)
