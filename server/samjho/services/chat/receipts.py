from datetime import datetime

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.orm import Session

from samjho.core.errors import NotFoundError
from samjho.core.events import queue_event
from samjho.models.chat import Chat, Message
from samjho.schemas.chat import ChatClosure
from samjho.schemas.events import ReadEvent
from samjho.schemas.frames import ReadFrame
from samjho.services.authorization.conditions import USER_ID
from samjho.services.chat.access import get_chat_access
from samjho.services.notifications.inbox import mark_target_notifications_read

_IS_UNREAD = Message.read_at.is_(None) & (Message.author_id != USER_ID)

# The messages of the `Chat` that the user has not read.
UNREAD_MESSAGE_COUNT = (
    select(func.count()).where(Message.chat_id == Chat.id, _IS_UNREAD).scalar_subquery()
)

_MESSAGE_CHAT_ID = select(Message.chat_id).filter_by(id=bindparam("message_id"))
_CHAT_UNREAD_COUNT = select(UNREAD_MESSAGE_COUNT).where(Chat.id == bindparam("chat_id"))
# An UPDATE reserves the names of its table's columns, `chat_id` among them.
_MARK_READ = (
    update(Message)
    .where(
        Message.chat_id == bindparam("read_chat_id"),
        Message.id <= bindparam("message_id"),
        _IS_UNREAD,
    )
    .values(read_at=bindparam("now"))
    .execution_options(synchronize_session=False)
)


def mark_messages_read(session: Session, user_id: str, frame: ReadFrame, now: datetime) -> None:
    """Mark the partner's messages up to `frame.message_id` as read by `user_id`."""
    chat_id = frame.chat_id
    access = get_chat_access(session, user_id, chat_id, now)
    if session.scalar(_MESSAGE_CHAT_ID, {"message_id": frame.message_id}) != chat_id:
        raise NotFoundError("message_not_found", "This message is no longer available.")
    session.execute(
        _MARK_READ,
        {"read_chat_id": chat_id, "message_id": frame.message_id, "user_id": user_id, "now": now},
    )
    recipient_ids = [user_id]
    if access.closure in (None, ChatClosure.EXPIRED):
        recipient_ids.append(access.partner.id)
    event = ReadEvent(chat_id=chat_id, user_id=user_id, message_id=frame.message_id, read_at=now)
    queue_event(session, recipient_ids, event)
    if session.scalar(_CHAT_UNREAD_COUNT, {"chat_id": chat_id, "user_id": user_id}) == 0:
        mark_target_notifications_read(session, user_id, chat_id)
