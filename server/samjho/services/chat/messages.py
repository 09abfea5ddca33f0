from datetime import datetime, timedelta
from functools import cache

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload

from samjho.core.errors import ConflictError
from samjho.core.events import queue_event
from samjho.models.chat import Message
from samjho.models.media import MediaKind
from samjho.models.notifications import NotificationTargetType
from samjho.schemas.chat import MessagePage, MessageResponse
from samjho.schemas.events import MessageEvent
from samjho.schemas.frames import MessageFrame
from samjho.schemas.media import ImageResponse
from samjho.services.authorization.conditions import USER_ID
from samjho.services.chat.access import ChatAccess, get_chat_access, require_writable
from samjho.services.media.attachments import attach_media
from samjho.services.notifications.creation import NotificationTarget, notify_about_message
from samjho.services.pagination import PagedQuery
from samjho.services.rate_limits import RateLimit, enforce_rate_limit

MESSAGE_PAGE_SIZE = 50

_MESSAGES = select(Message).options(joinedload(Message.media))
_SENT_MESSAGE = _MESSAGES.filter_by(author_id=USER_ID, client_id=bindparam("client_id"))
_HISTORY = PagedQuery(
    _MESSAGES.filter_by(chat_id=bindparam("chat_id")),
    [Message.id],
    is_descending=True,
    page_size=MESSAGE_PAGE_SIZE,
)


def send_message(
    session: Session,
    author_id: str,
    frame: MessageFrame,
    masked_body: str | None,
    messages_per_minute: int,
    now: datetime,
) -> MessageResponse:
    """Store `frame` with `masked_body` as its text. A repeated client id returns the first."""
    access = get_chat_access(session, author_id, frame.chat_id, now)
    earlier = session.scalar(_SENT_MESSAGE, {"user_id": author_id, "client_id": frame.client_id})
    if earlier is not None:
        if earlier.chat_id != frame.chat_id:
            raise ConflictError("client_id_reused", "This message was sent to another chat.")
        return _build_message_response(earlier, access)
    require_writable(access)
    limit = _build_rate_limit(messages_per_minute)
    enforce_rate_limit(session, limit, author_id, now)

    message = _insert_message(session, author_id, frame, masked_body, now)
    response = _build_message_response(message, access)
    queue_event(session, [access.partner.id], MessageEvent(message=response))
    target = NotificationTarget(NotificationTargetType.CHAT, frame.chat_id, access.doubt.title)
    notify_about_message(session, access.partner.id, target, access.user, now)
    return response


def list_messages(
    session: Session, user_id: str, chat_id: str, cursor: str | None, now: datetime
) -> MessagePage:
    access = get_chat_access(session, user_id, chat_id, now)
    messages, next_cursor = _HISTORY.fetch_page(session, {"chat_id": chat_id}, cursor)
    items = [_build_message_response(message, access) for message in messages]
    return MessagePage(items=items, next_cursor=next_cursor)


@cache
def _build_rate_limit(messages_per_minute: int) -> RateLimit:
    return RateLimit(
        Message.author_id,
        Message.sent_at,
        max_count=messages_per_minute,
        window=timedelta(minutes=1),
        message="You’re sending messages too quickly. Wait a moment.",
    )


def _insert_message(
    session: Session, author_id: str, frame: MessageFrame, masked_body: str | None, now: datetime
) -> Message:
    message = Message(
        chat_id=frame.chat_id,
        author_id=author_id,
        client_id=frame.client_id,
        body=masked_body,
        is_masked=masked_body != frame.body,
        media=None,
        sent_at=now,
    )
    if frame.media_id:
        [message.media] = attach_media(
            session, author_id, [frame.media_id], MediaKind.IMAGE, field="mediaId"
        )
    session.add(message)
    session.flush()
    return message


def _build_message_response(message: Message, access: ChatAccess) -> MessageResponse:
    reader = access.partner if message.author_id == access.user.id else access.user
    is_hidden = message.hidden_at is not None
    media = None if is_hidden else message.media
    return MessageResponse(
        id=message.id,
        client_id=message.client_id,
        chat_id=message.chat_id,
        author_id=message.author_id,
        body=None if is_hidden else message.body,
        media_id=media.id if media else None,
        media=ImageResponse.model_validate(media) if media else None,
        is_masked=message.is_masked,
        is_hidden=is_hidden,
        sent_at=message.sent_at,
        read_by={reader.id: message.read_at} if message.read_at else {},
    )
