from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from samjho.core.events import queue_event
from samjho.models.chat import Chat
from samjho.models.doubts import Doubt
from samjho.models.users import Role, User, UserBlock
from samjho.schemas.events import Resource, ResourceChangedEvent
from samjho.schemas.moderation import BlockedUserPage, BlockedUserResponse
from samjho.services.authorization.accounts import require_active_user
from samjho.services.authorization.conditions import USER_ID
from samjho.services.authorization.records import get_visible_user
from samjho.services.doubts.unassignment import release_expert_doubts
from samjho.services.homework.closure import close_unreviewed_homework
from samjho.services.pagination import PagedQuery

_BLOCKED_USERS = PagedQuery(
    select(User).where(User.id.in_(select(UserBlock.blocked_id).filter_by(blocker_id=USER_ID))),
    [User.display_name, User.id],
    is_descending=False,
)


def block_user(session: Session, blocker_id: str, blocked_id: str, now: datetime) -> None:
    """Separate two users: release their shared doubts and close their chats and homework."""
    blocker = require_active_user(session, blocker_id)
    if session.get(UserBlock, (blocker_id, blocked_id)):
        return
    blocked = get_visible_user(session, blocker, blocked_id)
    session.add(UserBlock(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now))
    student, expert = (blocker, blocked) if blocker.role is Role.STUDENT else (blocked, blocker)
    release_expert_doubts(session, expert.id, now, student.id)
    close_unreviewed_homework(session, [student.id, expert.id], now)
    _queue_chat_events(session, [blocker_id, blocked_id])


def unblock_user(session: Session, blocker_id: str, blocked_id: str) -> None:
    require_active_user(session, blocker_id)
    session.execute(delete(UserBlock).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))
    _queue_chat_events(session, [blocker_id, blocked_id])


def list_blocked_users(session: Session, blocker_id: str, cursor: str | None) -> BlockedUserPage:
    require_active_user(session, blocker_id)
    users, next_cursor = _BLOCKED_USERS.fetch_page(session, {"user_id": blocker_id}, cursor)
    items = [BlockedUserResponse.model_validate(user) for user in users]
    return BlockedUserPage(items=items, next_cursor=next_cursor)


def _queue_chat_events(session: Session, user_ids: list[str]) -> None:
    shared_chat_ids = (
        select(Chat.id)
        .join(Doubt)
        .where(Doubt.student_id.in_(user_ids), Chat.expert_id.in_(user_ids))
    )
    for chat_id in session.scalars(shared_chat_ids):
        queue_event(session, user_ids, ResourceChangedEvent(resource=Resource.CHAT, id=chat_id))
