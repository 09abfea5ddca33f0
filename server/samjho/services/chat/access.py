from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, case, select
from sqlalchemy.orm import Session

from samjho.core.errors import ConflictError, NotFoundError
from samjho.models.chat import Chat
from samjho.models.doubts import Doubt, DoubtStatus
from samjho.models.users import User
from samjho.schemas.chat import ChatClosure, ChatResponse
from samjho.services.authorization.accounts import require_active_user
from samjho.services.authorization.conditions import USER_ID, is_blocked_pair, is_chat_visible

WRITABLE_DURATION_AFTER_SOLVE = timedelta(days=7)

_PARTNER_ID = case((Chat.expert_id == USER_ID, Doubt.student_id), else_=Chat.expert_id)
_VISIBLE_CHAT = (
    select(Chat, Doubt, User, is_blocked_pair(Chat.expert_id, Doubt.student_id))
    .join_from(Chat, Doubt)
    .join(User, User.id == _PARTNER_ID)
    .where(Chat.id == bindparam("chat_id"), is_chat_visible(USER_ID))
)


@dataclass(frozen=True)
class ChatAccess:
    """A chat from the side of `user`. It is writable while `closure` is None."""

    user: User
    partner: User
    doubt: Doubt
    closure: ChatClosure | None


def get_chat(session: Session, user_id: str, chat_id: str, now: datetime) -> ChatResponse:
    access = get_chat_access(session, user_id, chat_id, now)
    return ChatResponse(
        id=chat_id,
        doubt_id=access.doubt.id,
        doubt_title=access.doubt.title,
        subject_id=access.doubt.subject_id,
        partner_id=access.partner.id,
        partner_name=access.partner.display_name,
        closure=access.closure,
    )


def get_chat_access(session: Session, user_id: str, chat_id: str, now: datetime) -> ChatAccess:
    """Raises `NotFoundError` unless `user_id` may read `chat_id`."""
    user = require_active_user(session, user_id)
    row = session.execute(_VISIBLE_CHAT, {"chat_id": chat_id, "user_id": user_id}).one_or_none()
    if row is None:
        raise NotFoundError("chat_not_found", "This chat is no longer available.")
    chat, doubt, partner, is_blocked = row
    if is_blocked or not partner.is_active:
        return ChatAccess(user, partner, doubt, ChatClosure.PARTNER_UNAVAILABLE)
    return ChatAccess(user, partner, doubt, _get_doubt_closure(chat, doubt, now))


def require_writable(access: ChatAccess) -> None:
    if access.closure is not None:
        raise ConflictError("chat_closed", "This chat is closed.")


def get_typing_recipient_id(session: Session, user_id: str, chat_id: str, now: datetime) -> str:
    access = get_chat_access(session, user_id, chat_id, now)
    require_writable(access)
    return access.partner.id


def _get_doubt_closure(chat: Chat, doubt: Doubt, now: datetime) -> ChatClosure | None:
    if doubt.expert_id != chat.expert_id:
        return ChatClosure.RELEASED
    solved_at = doubt.solved_at if doubt.status is DoubtStatus.SOLVED else None
    if solved_at is not None and now >= solved_at + WRITABLE_DURATION_AFTER_SOLVE:
        return ChatClosure.EXPIRED
    return None
