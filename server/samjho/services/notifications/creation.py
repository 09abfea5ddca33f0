from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from samjho.core.events import queue_event
from samjho.models.notifications import Notification, NotificationTargetType, NotificationType
from samjho.models.users import User
from samjho.schemas.events import NotificationEvent
from samjho.services.authorization.conditions import USER_ID
from samjho.services.notifications.preferences import is_category_enabled
from samjho.services.notifications.responses import build_notification_response

_UNREAD_NOTIFICATION = select(Notification).filter_by(
    user_id=USER_ID, is_read=False, target_id=bindparam("target_id")
)


@dataclass(frozen=True)
class NotificationTarget:
    """The record that a notification opens. `body` is the line shown under the title."""

    type: NotificationTargetType
    id: str
    body: str


def create_notification(
    session: Session,
    user_id: str,
    notification_type: NotificationType,
    target: NotificationTarget,
    now: datetime,
    actor: User | None = None,
) -> None:
    notification = Notification(
        user_id=user_id,
        type=notification_type,
        target_type=target.type,
        target_id=target.id,
        body=target.body,
        actor=actor,
        created_at=now,
    )
    session.add(notification)
    session.flush()
    _queue_notification_event(session, notification)


def notify_about_message(
    session: Session, user_id: str, chat: NotificationTarget, author: User, now: datetime
) -> None:
    """Create the chat's one unread `new_message` notification, or count the message into it."""
    notification = session.scalar(_UNREAD_NOTIFICATION, {"user_id": user_id, "target_id": chat.id})
    if notification is None:
        create_notification(session, user_id, NotificationType.NEW_MESSAGE, chat, now, author)
        return
    notification.event_count += 1
    notification.created_at = now
    notification.actor = author
    _queue_notification_event(session, notification)


def _queue_notification_event(session: Session, notification: Notification) -> None:
    user = session.get_one(User, notification.user_id)
    if user.is_active:
        event = NotificationEvent(
            notification=build_notification_response(notification),
            should_alert=user.push_enabled and is_category_enabled(user, notification.target_type),
        )
        queue_event(session, [user.id], event)
